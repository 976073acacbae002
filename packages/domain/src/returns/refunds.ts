import {getBillPayments, sumPaymentsByMode} from '../billing';
import {
  getMinDecimal,
  isPositive,
  subtractDecimals,
  toMoney,
  type Decimal,
} from '../money';
import type {BillInput, CreditNoteInput, Payment} from '../schemas';

// Credit comes first, so that no money leaves the shop for goods that were not paid for.
const NON_CASH_REFUND_ORDER = ['credit', 'upi', 'card'] as const;

/** Splits refundTotal over the modes in which the bill was paid. Cash takes the remainder. */
export function getDefaultRefunds(
  bill: Pick<BillInput, 'payments' | 'paymentMode' | 'grandTotal'>,
  earlierNotes: readonly Pick<CreditNoteInput, 'refunds'>[],
  refundTotal: Decimal,
): Payment[] {
  const earlierRefunds = earlierNotes.flatMap(note => note.refunds);
  const refunds: Payment[] = [];
  let remainder = refundTotal;
  for (const mode of NON_CASH_REFUND_ORDER) {
    const refundable = subtractDecimals(
      sumPaymentsByMode(getBillPayments(bill), mode),
      sumPaymentsByMode(earlierRefunds, mode),
    );
    const amount = getMinDecimal(refundable, remainder);
    if (isPositive(amount)) {
      refunds.push({mode, amount: toMoney(amount)});
      remainder = subtractDecimals(remainder, amount);
    }
  }
  return isPositive(remainder)
    ? [...refunds, {mode: 'cash', amount: toMoney(remainder)}]
    : refunds;
}
