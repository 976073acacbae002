import {
  getMaxDecimal,
  subtractDecimals,
  sumMoney,
  toMoney,
  type Decimal,
} from '../money';
import type {BillInput, Payment, PaymentMode} from '../schemas';

type PaidBill = Pick<
  BillInput,
  'payments' | 'paymentMode' | 'grandTotal' | 'cashTendered'
>;

export function getBillPayments(bill: PaidBill): Payment[] {
  return bill.payments?.length
    ? bill.payments
    : [{mode: bill.paymentMode, amount: bill.grandTotal}];
}

export function sumPaymentsByMode(
  payments: readonly Payment[],
  mode: PaymentMode,
): Decimal {
  return sumMoney(
    payments
      .filter(payment => payment.mode === mode)
      .map(payment => payment.amount),
  );
}

export function calculateChange(bill: PaidBill): Decimal {
  const cashDue = sumPaymentsByMode(getBillPayments(bill), 'cash');
  return toMoney(
    getMaxDecimal(subtractDecimals(bill.cashTendered ?? cashDue, cashDue), '0'),
  );
}
