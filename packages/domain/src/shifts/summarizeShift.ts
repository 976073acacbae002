import {getBillPayments, sumPaymentsByMode} from '../billing';
import {subtractDecimals, sumMoney, toMoney, type Decimal} from '../money';
import {
  PAYMENT_MODES,
  type BillInput,
  type CreditNoteInput,
  type CustomerEntry,
  type PaymentMode,
  type ShiftEntry,
  type ShiftEntryKind,
} from '../schemas';

/** The records that share one shiftId. */
export interface ShiftRecords {
  shiftEntries: readonly Pick<ShiftEntry, 'kind' | 'amount'>[];
  bills: readonly Pick<
    BillInput,
    'status' | 'paymentMode' | 'payments' | 'grandTotal'
  >[];
  creditNotes: readonly Pick<CreditNoteInput, 'refunds'>[];
  customerEntries: readonly CustomerEntry[];
}

export interface ShiftModeTotals {
  mode: PaymentMode;
  sales: Decimal;
  refunds: Decimal;
  collections: Decimal;
  /** sales − refunds + collections */
  net: Decimal;
}

export interface ShiftSummary {
  billCount: number;
  modeTotals: ShiftModeTotals[];
  openingCash: Decimal;
  cashIn: Decimal;
  cashOut: Decimal;
  expenses: Decimal;
  expectedCash: Decimal;
  /** Null while the shift is open. */
  countedCash: Decimal | null;
  /** countedCash − expectedCash; negative for a shortage. */
  cashDifference: Decimal | null;
}

/** A cancelled bill counts nowhere: its money is taken to have gone back from the same drawer. */
export function summarizeShift({
  shiftEntries,
  bills,
  creditNotes,
  customerEntries,
}: ShiftRecords): ShiftSummary {
  const completedBills = bills.filter(bill => bill.status === 'completed');
  const salePayments = completedBills.flatMap(getBillPayments);
  const refundPayments = creditNotes.flatMap(note => note.refunds);
  const collectedPayments = customerEntries.flatMap(entry =>
    entry.kind === 'payment'
      ? [{mode: entry.paymentMode, amount: entry.amount}]
      : [],
  );

  const sumMode = (mode: PaymentMode): ShiftModeTotals => {
    const sales = sumPaymentsByMode(salePayments, mode);
    const refunds = sumPaymentsByMode(refundPayments, mode);
    const collections = sumPaymentsByMode(collectedPayments, mode);
    return {
      mode,
      sales,
      refunds,
      collections,
      net: toMoney(subtractDecimals(sumMoney([sales, collections]), refunds)),
    };
  };
  const sumEntries = (kind: ShiftEntryKind): Decimal =>
    sumMoney(
      shiftEntries
        .filter(entry => entry.kind === kind)
        .map(entry => entry.amount),
    );

  const openingCash = sumEntries('open');
  const cashIn = sumEntries('cashIn');
  const cashOut = sumEntries('cashOut');
  const expenses = sumEntries('expense');
  const expectedCash = toMoney(
    subtractDecimals(
      sumMoney([openingCash, cashIn, sumMode('cash').net]),
      sumMoney([cashOut, expenses]),
    ),
  );
  const countedCash = shiftEntries.some(entry => entry.kind === 'close')
    ? sumEntries('close')
    : null;
  return {
    billCount: completedBills.length,
    modeTotals: PAYMENT_MODES.map(sumMode),
    openingCash,
    cashIn,
    cashOut,
    expenses,
    expectedCash,
    countedCash,
    cashDifference:
      countedCash && toMoney(subtractDecimals(countedCash, expectedCash)),
  };
}
