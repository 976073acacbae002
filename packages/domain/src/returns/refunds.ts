import {getBillPayments, sumPaymentsByMode} from '../billing';
import type {BillDetail} from '../bills';
import {
  getMinDecimal,
  isPositive,
  subtractDecimals,
  toMoney,
  type Decimal,
} from '../money';
import {
  PAYMENT_MODES,
  type BillInput,
  type CreditNoteInput,
  type Payment,
  type PaymentMode,
} from '../schemas';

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

/** "asPaid" splits the refund over the modes of a split payment. */
export type RefundMode = PaymentMode | 'asPaid';

export function getDefaultRefundMode(bill: BillInput): RefundMode {
  return getBillPayments(bill).length > 1 ? 'asPaid' : bill.paymentMode;
}

/** Only a bill with a customer has a balance that a refund can be credited to. */
export function listRefundModes(bill: BillInput): RefundMode[] {
  const modes = PAYMENT_MODES.filter(
    mode => mode !== 'credit' || bill.customerId || mode === bill.paymentMode,
  );
  return getDefaultRefundMode(bill) === 'asPaid' ? ['asPaid', ...modes] : modes;
}

export function createRefunds(
  bill: BillDetail,
  refundTotal: Decimal,
  mode: RefundMode,
): Payment[] {
  if (mode === 'asPaid') {
    return getDefaultRefunds(bill, bill.creditNotes, refundTotal);
  }
  return isPositive(refundTotal) ? [{mode, amount: refundTotal}] : [];
}
