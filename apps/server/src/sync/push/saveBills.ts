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
  COUNTED_ITEMS_QUERY,
  formatStockMoveWrite,
} from '../../stockMoves/insertStockMoves';
import type {NewBill} from './checkBills';
import {listDocumentMoves} from './documentMoves';

const SALE_STEPS = {
  bills: rowsParameter =>
    `new_bill AS (${formatBulkInsert('bill', {...BILL_COLUMNS, ...DERIVED_DOCUMENT_COLUMNS}, rowsParameter)})`,
  lines: rowsParameter =>
    `new_line AS (${formatBulkInsert('bill_line', {...BILL_LINE_COLUMNS, lineIndex: 'integer'}, rowsParameter)})`,
  moves: formatStockMoveWrite,
  figureChanges: formatFigureWrite,
  numbers: formatIssuedNumberWrite,
} satisfies Record<string, WriteStep>;

const writeSales = prepareCombinedWrite<keyof typeof SALE_STEPS, CountedItem>(
  SALE_STEPS,
  COUNTED_ITEMS_QUERY,
);

/** Stores the bills with their lines, and their effects on stock, customers and number series. */
export async function saveBills(
  transaction: StoreTransaction,
  bills: NewBill[],
): Promise<void> {
  const {changedAt} = transaction;
  const rows = bills.map(({lines, moves, ...bill}) => ({
    changedAt,
    creditAmount: getCreditAmount(bill),
    ...bill,
  }));
  const countedItems = await writeSales(transaction, {
    bills: rows,
    lines: bills.flatMap(bill =>
      bill.lines.map((line, lineIndex) => ({lineIndex, ...line})),
    ),
    moves: clampMoveTimes(listDocumentMoves(bills), transaction.now),
    figureChanges: rows.map<FigureChange>(row => ({
      customerId: row.customerId,
      visitCount: 1,
      totalSpent: row.grandTotal,
      balance: row.creditAmount,
      lastVisitAt: row.createdAt,
    })),
    numbers: bills.map(describeIssuedNumber),
  });
  await correctCounts(transaction, countedItems);
}
