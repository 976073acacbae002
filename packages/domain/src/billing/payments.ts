import {
  getMaxDecimal,
  getMinDecimal,
  isPositive,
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

export interface PaymentPart {
  mode: PaymentMode | 'exchange';
  amount: Decimal;
}

/** Returns payments or refunds as the customer saw them: an exchange's offset is not cash. */
export function listPaymentParts(payments: readonly Payment[]): PaymentPart[] {
  return payments.flatMap(({mode, amount, exchangeAmount}) => {
    if (mode !== 'cash' || !exchangeAmount) {
      return {mode, amount};
    }
    const offsetAmount = toMoney(getMinDecimal(exchangeAmount, amount));
    const parts: PaymentPart[] = [
      {mode: 'exchange', amount: offsetAmount},
      {mode, amount: toMoney(subtractDecimals(amount, offsetAmount))},
    ];
    return parts.filter(part => isPositive(part.amount));
  });
}

/** Returns the cash that the customer handed over. cashTendered also includes an exchange's offset. */
export function calculateCashReceived(bill: PaidBill): Decimal {
  const cashParts = listPaymentParts(getBillPayments(bill)).filter(
    ({mode}) => mode === 'cash',
  );
  return sumMoney([
    ...cashParts.map(part => part.amount),
    calculateChange(bill),
  ]);
}
