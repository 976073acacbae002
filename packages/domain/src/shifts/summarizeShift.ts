import {getBillPayments, sumPaymentsByMode} from '../billing';
import {
  compareDecimals,
  getMinDecimal,
  isZero,
  negateDecimal,
  subtractDecimals,
  sumMoney,
  toMoney,
  type Decimal,
} from '../money';
import {
  omitVoidNotes,
  PAYMENT_MODES,
  type BillInput,
  type CreditNote,
  type CustomerEntry,
  type Payment,
  type PaymentMode,
  type SettlementKind,
  type ShiftEntry,
  type ShiftEntryKind,
} from '../schemas';
import type {ShiftModeTotals, ShiftSummary} from './schemas';

type DrawerEntry = Pick<ShiftEntry, 'kind' | 'amount'>;

type ShiftBill = Pick<
  BillInput,
  'id' | 'status' | 'paymentMode' | 'payments' | 'grandTotal'
>;
type ShiftCreditNote = Pick<CreditNote, 'billId' | 'refunds' | 'isVoid'>;

/** The records that share one shiftId. */
export interface ShiftRecords {
  shiftEntries: readonly DrawerEntry[];
  bills: readonly ShiftBill[];
  creditNotes: readonly ShiftCreditNote[];
  customerEntries: readonly CustomerEntry[];
  /** The void credit notes of any shift. Only those of bills count. */
  allVoidNotes?: readonly ShiftCreditNote[];
}

export type PaymentSource =
  | 'sales'
  | 'refunds'
  | 'collections'
  | 'balanceRefunds'
  | 'retainedPayments'
  | 'voidRefunds';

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
    const retainedPayments = sumPaymentsByMode(payments.retainedPayments, mode);
    const voidRefunds = sumPaymentsByMode(payments.voidRefunds, mode);
    return {
      mode,
      sales,
      refunds,
      collections,
      balanceRefunds,
      retainedPayments,
      voidRefunds,
      net: toMoney(
        subtractDecimals(
          sumMoney([sales, collections, retainedPayments]),
          sumMoney([refunds, balanceRefunds, voidRefunds]),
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

/** A void credit note changes no balance, so its refund to credit does not count. */
function listVoidRefunds(notes: readonly ShiftCreditNote[]): Payment[] {
  return notes
    .flatMap(note => (note.isVoid ? note.refunds : []))
    .filter(({mode}) => mode !== 'credit');
}

/** Returns the part of each payment of a cancelled bill that its void credit notes paid back in the same mode. */
function listRetainedPayments(
  bill: ShiftBill,
  notes: readonly ShiftCreditNote[],
): Payment[] {
  const refunds = listVoidRefunds(
    notes.filter(note => note.billId === bill.id),
  );
  return PAYMENT_MODES.map(mode => ({
    mode,
    amount: getMinDecimal(
      sumPaymentsByMode(getBillPayments(bill), mode),
      sumPaymentsByMode(refunds, mode),
    ),
  }));
}

/** A cancelled bill's money is taken to have gone back from the same drawer, unless a void credit note refunded it. */
export function summarizeShift({
  shiftEntries,
  bills,
  creditNotes,
  customerEntries,
  allVoidNotes = [],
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
    refunds: omitVoidNotes(creditNotes).flatMap(note => note.refunds),
    collections: listSettlements('payment'),
    balanceRefunds: listSettlements('refund'),
    retainedPayments: bills
      .filter(bill => bill.status === 'cancelled')
      .flatMap(bill => listRetainedPayments(bill, allVoidNotes)),
    voidRefunds: listVoidRefunds(creditNotes),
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
    ['retainedPayments', totals.retainedPayments],
    ['voidRefunds', negateDecimal(totals.voidRefunds)],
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
