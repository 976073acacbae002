import Big from 'big.js';
import {sumPaymentsByMode} from '../billing';
import {
  addDecimals,
  compareDecimals,
  getMaxDecimal,
  getMinDecimal,
  isPositive,
  subtractDecimals,
  sumMoney,
  toDecimal,
  toMoney,
  type Decimal,
} from '../money';
import {
  PAYMENT_MODES,
  type BillInput,
  type Payment,
  type PaymentMode,
} from '../schemas';

const BANKNOTE_STEPS = ['10', '50', '100', '500', '1000'];
const MAX_CASH_SUGGESTIONS = 3;

export interface Tender {
  mode: PaymentMode | 'split';
  /** The cash amount is what the customer handed over. Without a split, the other amounts are ignored. */
  amounts: Partial<Record<PaymentMode, Decimal>>;
}

export interface Settlement {
  /** The part of the bill that an exchange's returned goods pay for. */
  offsetAmount: Decimal;
  amountDue: Decimal;
  refundDue: Decimal;
  /** How amountDue is paid. */
  payments: Payment[];
  cashTendered: Decimal | null;
  change: Decimal;
  shortfall: Decimal;
  /** The overpayment that cannot be given back as change. */
  excess: Decimal;
}

function subtractToZero(left: Decimal, right: Decimal): Decimal {
  return toMoney(getMaxDecimal(subtractDecimals(left, right), '0'));
}

/** Returns one payment for each mode with a positive total. */
function mergePayments(payments: readonly Payment[]): Payment[] {
  return PAYMENT_MODES.map(mode => ({
    mode,
    amount: sumPaymentsByMode(payments, mode),
  })).filter(payment => isPositive(payment.amount));
}

function listNonCashPayments(tender: Tender, amountDue: Decimal): Payment[] {
  const payments =
    tender.mode === 'split'
      ? PAYMENT_MODES.map(mode => ({mode, amount: tender.amounts[mode] ?? '0'}))
      : [{mode: tender.mode, amount: amountDue}];
  return payments.filter(payment => payment.mode !== 'cash');
}

/** Cash pays whatever the other modes leave. Without a split, no cash amount means the exact amount. */
export function calculateSettlement(
  grandTotal: Decimal,
  returnTotal: Decimal,
  tender: Tender,
): Settlement {
  const amountDue = subtractToZero(grandTotal, returnTotal);
  const nonCashPayments = listNonCashPayments(tender, amountDue);
  const nonCashTotal = sumMoney(nonCashPayments.map(({amount}) => amount));
  const cashDue = subtractToZero(amountDue, nonCashTotal);
  const isSplit = tender.mode === 'split';
  const cashAmount = tender.amounts.cash ?? (isSplit ? '0' : null);
  const cashTendered = isPositive(cashDue) ? cashAmount : null;
  const unusedCash = isSplit && cashTendered === null ? cashAmount : null;
  return {
    offsetAmount: toMoney(getMinDecimal(grandTotal, returnTotal)),
    amountDue,
    refundDue: subtractToZero(returnTotal, grandTotal),
    payments: mergePayments([
      {mode: 'cash', amount: cashDue},
      ...nonCashPayments,
    ]),
    cashTendered,
    change: subtractToZero(cashTendered ?? cashDue, cashDue),
    shortfall: subtractToZero(cashDue, cashTendered ?? cashDue),
    excess: subtractToZero(
      addDecimals(nonCashTotal, unusedCash ?? '0'),
      amountDue,
    ),
  };
}

/** offsetAmount is recorded as cash on both documents of an exchange, so it cancels out in the drawer. */
function addOffset(
  payments: readonly Payment[],
  offsetAmount: Decimal,
): Payment[] {
  return mergePayments([...payments, {mode: 'cash', amount: offsetAmount}]).map(
    payment =>
      payment.mode === 'cash' && isPositive(offsetAmount)
        ? {...payment, exchangeAmount: offsetAmount}
        : payment,
  );
}

export function getBillPaymentFields({
  payments,
  offsetAmount,
  cashTendered,
}: Settlement): Pick<BillInput, 'paymentMode' | 'payments' | 'cashTendered'> {
  const billPayments = addOffset(payments, offsetAmount);
  const [largestPayment] = [...billPayments].sort((left, right) =>
    compareDecimals(right.amount, left.amount),
  );
  return {
    paymentMode: largestPayment?.mode ?? 'cash',
    payments:
      billPayments.length > 1 || isPositive(offsetAmount)
        ? billPayments
        : undefined,
    cashTendered:
      cashTendered === null
        ? undefined
        : sumMoney([cashTendered, offsetAmount]),
  };
}

/** Returns the money that goes back to the customer: the first refundDue of a plain return's refunds. */
export function limitRefunds(
  refunds: readonly Payment[],
  refundDue: Decimal,
): Payment[] {
  let remainder = refundDue;
  return mergePayments(
    refunds.map(refund => {
      const amount = getMinDecimal(refund.amount, remainder);
      remainder = subtractDecimals(remainder, amount);
      return {mode: refund.mode, amount};
    }),
  );
}

/** Returns the refunds of an exchange's credit note. */
export function getExchangeRefunds(
  refunds: readonly Payment[],
  {offsetAmount, refundDue}: Settlement,
): Payment[] {
  return addOffset(limitRefunds(refunds, refundDue), offsetAmount);
}

/** Returns the round amounts above cashDue that a customer is likely to hand over. */
export function suggestCashAmounts(cashDue: Decimal): Decimal[] {
  const amounts = BANKNOTE_STEPS.map(step =>
    toDecimal(new Big(cashDue).div(step).round(0, Big.roundUp).times(step)),
  ).filter(amount => compareDecimals(amount, cashDue) > 0);
  return [...new Set(amounts)].slice(0, MAX_CASH_SUGGESTIONS);
}
