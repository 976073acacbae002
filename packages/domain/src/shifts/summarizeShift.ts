import {getBillPayments, sumPaymentsByMode} from '../billing';
import {
  compareDecimals,
  isZero,
  negateDecimal,
  subtractDecimals,
  sumMoney,
  toMoney,
  type Decimal,
} from '../money';
import {
  PAYMENT_MODES,
  type BillInput,
  type CreditNoteInput,
  type CustomerEntry,
  type Payment,
  type PaymentMode,
  type SettlementKind,
  type ShiftEntry,
  type ShiftEntryKind,
} from '../schemas';
import type {ShiftModeTotals, ShiftSummary} from './schemas';

type DrawerEntry = Pick<ShiftEntry, 'kind' | 'amount'>;

/** The records that share one shiftId. */
export interface ShiftRecords {
  shiftEntries: readonly DrawerEntry[];
  bills: readonly Pick<
    BillInput,
    'status' | 'paymentMode' | 'payments' | 'grandTotal'
  >[];
  creditNotes: readonly Pick<CreditNoteInput, 'refunds'>[];
  customerEntries: readonly CustomerEntry[];
}

export type PaymentSource =
  'sales' | 'refunds' | 'collections' | 'balanceRefunds';

/** The payments of a shift, one by one or already summed by mode. */
export interface ShiftPayments extends Record<PaymentSource, Payment[]> {
  billCount: number;
}

export function summarizeShiftPayments(
  entries: readonly DrawerEntry[],
  payments: ShiftPayments,
): ShiftSummary {
  const sumMode = (mode: PaymentMode): ShiftModeTotals => {
    const sales = sumPaymentsByMode(payments.sales, mode);
    const refunds = sumPaymentsByMode(payments.refunds, mode);
    const collections = sumPaymentsByMode(payments.collections, mode);
    const balanceRefunds = sumPaymentsByMode(payments.balanceRefunds, mode);
    return {
      mode,
      sales,
      refunds,
      collections,
      balanceRefunds,
      net: toMoney(
        subtractDecimals(
          sumMoney([sales, collections]),
          sumMoney([refunds, balanceRefunds]),
        ),
      ),
    };
  };
  const sumEntries = (kind: ShiftEntryKind): Decimal =>
    sumMoney(
      entries.filter(entry => entry.kind === kind).map(entry => entry.amount),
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
  const countedCash = entries.some(entry => entry.kind === 'close')
    ? sumEntries('close')
    : null;
  return {
    billCount: payments.billCount,
    salesTotal: sumMoney(payments.sales.map(({amount}) => amount)),
    refundTotal: sumMoney(payments.refunds.map(({amount}) => amount)),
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

/** A cancelled bill counts nowhere: its money is taken to have gone back from the same drawer. */
export function summarizeShift({
  shiftEntries,
  bills,
  creditNotes,
  customerEntries,
}: ShiftRecords): ShiftSummary {
  const completedBills = bills.filter(bill => bill.status === 'completed');
  const listSettlements = (kind: SettlementKind): Payment[] =>
    customerEntries.flatMap(entry =>
      entry.kind === kind
        ? [{mode: entry.paymentMode, amount: entry.amount}]
        : [],
    );
  return summarizeShiftPayments(shiftEntries, {
    billCount: completedBills.length,
    sales: completedBills.flatMap(getBillPayments),
    refunds: creditNotes.flatMap(note => note.refunds),
    collections: listSettlements('payment'),
    balanceRefunds: listSettlements('refund'),
  });
}

export type ShiftFigureName =
  PaymentSource | 'openingCash' | 'cashIn' | 'cashOut' | 'expenses';

/** amount is negative for money that left the shop. */
export type ShiftFigure = [name: ShiftFigureName, amount: Decimal];

function omitZeroFigures(figures: ShiftFigure[]): ShiftFigure[] {
  return figures.filter(([, amount]) => !isZero(amount));
}

/** Lists the figures that sum to the mode's net. */
export function listModeFigures(totals: ShiftModeTotals): ShiftFigure[] {
  return omitZeroFigures([
    ['sales', totals.sales],
    ['collections', totals.collections],
    ['refunds', negateDecimal(totals.refunds)],
    ['balanceRefunds', negateDecimal(totals.balanceRefunds)],
  ]);
}

/** Lists the figures that sum to expectedCash. */
export function listDrawerFigures(summary: ShiftSummary): ShiftFigure[] {
  return [
    ['openingCash', summary.openingCash],
    ...summary.modeTotals
      .filter(({mode}) => mode === 'cash')
      .flatMap(listModeFigures),
    ...omitZeroFigures([
      ['cashIn', summary.cashIn],
      ['cashOut', negateDecimal(summary.cashOut)],
      ['expenses', negateDecimal(summary.expenses)],
    ]),
  ];
}

export function listUsedModes({modeTotals}: ShiftSummary): ShiftModeTotals[] {
  return modeTotals.filter(totals => listModeFigures(totals).length > 0);
}

export interface CountResult {
  kind: 'shortage' | 'exact' | 'excess';
  /** Never negative. */
  amount: Decimal;
}

export function classifyCashDifference(cashDifference: Decimal): CountResult {
  const sign = compareDecimals(cashDifference, '0');
  return sign < 0
    ? {kind: 'shortage', amount: negateDecimal(cashDifference)}
    : {kind: sign > 0 ? 'excess' : 'exact', amount: cashDifference};
}
