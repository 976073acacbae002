import {getBillPayments, sumPaymentsByMode} from '../billing';
import type {BillDetail} from '../bills';
import {
  addDecimals,
  getMaxDecimal,
  getMinDecimal,
  isPositive,
  subtractDecimals,
  sumMoney,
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

function getExchangeAmount({payments}: Pick<BillInput, 'payments'>): Decimal {
  return sumMoney((payments ?? []).flatMap(part => part.exchangeAmount ?? []));
}

/**
 * Splits refundTotal over the modes in which the bill was paid. Cash takes the remainder.
 * Exchanged goods may have been bought on credit, so their part goes to credit, up to the customer's balance.
 */
export function getDefaultRefunds(
  bill: Pick<BillInput, 'payments' | 'paymentMode' | 'grandTotal'>,
  earlierNotes: readonly Pick<CreditNoteInput, 'refunds'>[],
  refundTotal: Decimal,
  balance: Decimal = '0',
): Payment[] {
  const earlierRefunds = earlierNotes.flatMap(note => note.refunds);
  const refunds: Payment[] = [];
  let remainder = refundTotal;
  for (const mode of NON_CASH_REFUND_ORDER) {
    const unrefunded = subtractDecimals(
      sumPaymentsByMode(getBillPayments(bill), mode),
      sumPaymentsByMode(earlierRefunds, mode),
    );
    const refundable =
      mode === 'credit'
        ? getMinDecimal(
            addDecimals(unrefunded, getExchangeAmount(bill)),
            getMaxDecimal(unrefunded, balance),
          )
        : unrefunded;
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

export function getDefaultRefundMode(
  bill: BillInput,
  balance: Decimal = '0',
): RefundMode {
  const isExchangeUnpaid = isPositive(
    getMinDecimal(getExchangeAmount(bill), balance),
  );
  return getBillPayments(bill).length > 1 || isExchangeUnpaid
    ? 'asPaid'
    : bill.paymentMode;
}

/** Only a bill with a customer has a balance that a refund can be credited to. */
export function listRefundModes(
  bill: BillInput,
  balance?: Decimal,
): RefundMode[] {
  const modes = PAYMENT_MODES.filter(
    mode => mode !== 'credit' || bill.customerId || mode === bill.paymentMode,
  );
  return getDefaultRefundMode(bill, balance) === 'asPaid'
    ? ['asPaid', ...modes]
    : modes;
}

export function createRefunds(
  bill: BillDetail,
  refundTotal: Decimal,
  mode: RefundMode,
  balance?: Decimal,
): Payment[] {
  if (mode === 'asPaid') {
    return getDefaultRefunds(bill, bill.creditNotes, refundTotal, balance);
  }
  return isPositive(refundTotal) ? [{mode, amount: refundTotal}] : [];
}
