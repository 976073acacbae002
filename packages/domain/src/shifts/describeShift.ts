import {negateDecimal, subtractDecimals, type Decimal} from '../money';
import {
  describeSeller,
  formatDocumentTime,
  formatFigure,
  removeEmpty,
  type DocumentContent,
  type DocumentRow,
  type DocumentSection,
} from '../receipt';
import type {PaymentMode, ShiftEntryKind, Store} from '../schemas';
import {getSignedEntryAmount, isCashCount} from './entries';
import type {ShiftDetail, ShiftModeTotals} from './schemas';
import {
  classifyCashDifference,
  listDrawerFigures,
  listModeFigures,
  listUsedModes,
  type CountResult,
  type ShiftFigure,
  type ShiftFigureName,
} from './summarizeShift';

type AmountFormatter = (amount: Decimal) => string;

const MODE_LABELS: Record<PaymentMode, string> = {
  cash: 'Cash',
  card: 'Card',
  upi: 'UPI',
  credit: 'Credit',
};

const FIGURE_LABELS: Record<ShiftFigureName, string> = {
  openingCash: 'Opening cash',
  sales: 'Sales',
  collections: 'Dues collected',
  refunds: 'Refunds',
  balanceRefunds: 'Paid back',
  retainedPayments: 'Taken for cancelled bills',
  voidRefunds: 'Refunds on cancelled bills',
  cashIn: 'Cash in',
  cashOut: 'Cash out',
  expenses: 'Expenses',
};

const ENTRY_LABELS: Record<ShiftEntryKind, string> = {
  open: 'Opening cash',
  cashIn: 'Cash in',
  cashOut: 'Cash out',
  expense: 'Expense',
  close: 'Counted cash',
};

const COUNT_RESULT_LABELS: Record<CountResult['kind'], string> = {
  shortage: 'Short',
  exact: 'Difference',
  excess: 'Extra',
};

function describeSales(
  {billCount, salesTotal, refundTotal}: ShiftDetail,
  formatAmount: AmountFormatter,
): DocumentSection {
  return {
    heading: 'Sales',
    rows: [
      {label: 'Bills', value: String(billCount)},
      {label: 'Billed', value: formatAmount(salesTotal)},
      {label: 'Returns', value: formatAmount(negateDecimal(refundTotal))},
      {
        label: 'Net sales',
        value: formatAmount(subtractDecimals(salesTotal, refundTotal)),
      },
    ],
  };
}

function describeFigures(
  figures: ShiftFigure[],
  formatAmount: AmountFormatter,
): DocumentRow[] {
  return figures.map(([name, amount]) => ({
    label: FIGURE_LABELS[name],
    value: formatAmount(amount),
  }));
}

function describeMode(
  totals: ShiftModeTotals,
  formatAmount: AmountFormatter,
): DocumentSection {
  return {
    heading: MODE_LABELS[totals.mode],
    rows: [
      ...describeFigures(listModeFigures(totals), formatAmount),
      {label: 'Net', value: formatAmount(totals.net)},
    ],
  };
}

function describeDrawer(
  shift: ShiftDetail,
  formatAmount: AmountFormatter,
): DocumentSection {
  const {expectedCash, countedCash, cashDifference} = shift;
  const createRow = (label: string, amount: Decimal): DocumentRow => ({
    label,
    value: formatAmount(amount),
  });
  const result = cashDifference && classifyCashDifference(cashDifference);
  return {
    heading: 'Cash drawer',
    rows: removeEmpty([
      ...describeFigures(listDrawerFigures(shift), formatAmount),
      createRow('Expected cash', expectedCash),
      countedCash && createRow('Counted cash', countedCash),
      result && {
        ...createRow(COUNT_RESULT_LABELS[result.kind], result.amount),
        isEmphasized: true,
      },
    ]),
  };
}

function describeEntries(
  {entries}: ShiftDetail,
  formatAmount: AmountFormatter,
): DocumentSection {
  return {
    heading: 'Cash entries',
    rows: entries
      .filter(({kind, note}) => note || !isCashCount(kind))
      .map(entry => ({
        label: ENTRY_LABELS[entry.kind],
        value: formatAmount(getSignedEntryAmount(entry)),
        notes: removeEmpty([entry.note]),
      })),
  };
}

/** Describes the day summary of a shift, open or closed. */
export function describeShift(
  shift: ShiftDetail,
  store: Store,
  counterName: string,
): DocumentContent {
  const {openedAt, openedByEmail, closedAt, cancelledBills} = shift;
  const formatAmount: AmountFormatter = amount =>
    formatFigure(amount, store.currency);
  return {
    title: 'Day Summary',
    issuer: describeSeller(store),
    stamp: closedAt ? undefined : 'SHIFT STILL OPEN',
    fields: removeEmpty([
      {label: 'Counter', value: counterName},
      {label: 'Opened', value: formatDocumentTime(openedAt, store.timeZone)},
      closedAt && {
        label: 'Closed',
        value: formatDocumentTime(closedAt, store.timeZone),
      },
      openedByEmail && {label: 'Opened by', value: openedByEmail},
    ]),
    sections: [
      describeSales(shift, formatAmount),
      ...listUsedModes(shift).map(totals => describeMode(totals, formatAmount)),
      describeDrawer(shift, formatAmount),
      describeEntries(shift, formatAmount),
      {
        heading: 'Cancelled bills (not in sales)',
        rows: cancelledBills.map(({billNo, grandTotal}) => ({
          label: billNo,
          value: formatAmount(grandTotal),
        })),
      },
    ].filter(section => section.rows.length > 0),
  };
}
