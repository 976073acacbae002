import {
  describeIssuedNumber,
  formatIssuedNumberWrite,
} from '../../counters/activity';
import {
  formatFigureWrite,
  type FigureChange,
} from '../../customerRecords/figures';
import {
  formatBulkInsert,
  prepareCombinedWrite,
  prepareConditionalWrite,
  type RowsByStep,
  type StoreSnapshot,
  type StoreTransaction,
  type WriteStep,
} from '../../database';
import {BILL_COLUMNS, BILL_LINE_COLUMNS} from '../../sales/billRepository';
import {DERIVED_DOCUMENT_COLUMNS} from '../../sales/columns';
import {getCreditAmount} from '../../sales/creditAmount';
import {clampMoveTimes} from '../../stockMoves/clampMoveTimes';
import type {CountedItem} from '../../stockMoves/countCorrections';
import {
  correctCounts,
  findCountedItems,
  listStockMoveRows,
  STOCK_MOVE_STEPS,
} from '../../stockMoves/insertStockMoves';
import type {NewBill} from './checkBills';
import {listDocumentMoves} from './documentMoves';
import type {References} from './references';

const SALE_STEPS = {
  bills: rowsParameter =>
    `new_bill AS (${formatBulkInsert('bill', {...BILL_COLUMNS, ...DERIVED_DOCUMENT_COLUMNS}, rowsParameter)})`,
  lines: rowsParameter =>
    `new_line AS (${formatBulkInsert('bill_line', {...BILL_LINE_COLUMNS, lineIndex: 'integer'}, rowsParameter)})`,
  ...STOCK_MOVE_STEPS,
  figureChanges: formatFigureWrite,
  numbers: formatIssuedNumberWrite,
} satisfies Record<string, WriteStep>;

const writeSales = prepareCombinedWrite(SALE_STEPS);
const writeSalesIfUnchanged = prepareConditionalWrite(SALE_STEPS);

function listSaleRows(
  {changedAt, now}: StoreTransaction,
  bills: NewBill[],
): RowsByStep<keyof typeof SALE_STEPS> {
  const rows = bills.map(({lines, moves, ...bill}) =>
    Object.assign(bill, {changedAt, creditAmount: getCreditAmount(bill)}),
  );
  return {
    bills: rows,
    lines: bills.flatMap(bill =>
      bill.lines.map((line, lineIndex) => Object.assign({lineIndex}, line)),
    ),
    figureChanges: rows
      .filter(row => row.customerId)
      .map<FigureChange>(row => ({
        customerId: row.customerId,
        visitCount: 1,
        totalSpent: row.grandTotal,
        balance: row.creditAmount,
        lastVisitAt: row.createdAt,
      })),
    numbers: bills.map(describeIssuedNumber),
    ...listStockMoveRows(clampMoveTimes(listDocumentMoves(bills), now)),
  };
}

/** Returns the items that were counted after one of the bills sold them. */
export function listCountedItems(
  {now}: StoreTransaction,
  {items}: References,
  bills: NewBill[],
): CountedItem[] {
  const moves = bills.flatMap(bill => bill.moves);
  return findCountedItems(items, clampMoveTimes(moves, now));
}

/** Stores the bills with their lines, and their effects on stock, customers and number series. */
export async function saveBills(
  transaction: StoreTransaction,
  references: References,
  bills: NewBill[],
): Promise<void> {
  await writeSales(transaction, listSaleRows(transaction, bills));
  await correctCounts(
    transaction,
    listCountedItems(transaction, references, bills),
  );
}

/** Like saveBills, without count corrections. Returns false if the store changed after the snapshot. */
export function saveBillsIfUnchanged(
  snapshot: StoreSnapshot,
  bills: NewBill[],
): Promise<boolean> {
  return writeSalesIfUnchanged(snapshot, listSaleRows(snapshot, bills));
}
