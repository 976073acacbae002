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
} from '../../database';
import {BILL_COLUMNS, BILL_LINE_COLUMNS} from '../../sales/billRepository';
import {DERIVED_DOCUMENT_COLUMNS} from '../../sales/columns';
import {getCreditAmount} from '../../sales/creditAmount';
import {formatStockMoveWrite} from '../../stockMoves/insertStockMoves';
import type {NewBill} from './checkBills';
import {listDocumentMoves} from './documentMoves';

const writeSales = prepareCombinedWrite({
  bills: rowsParameter =>
    `new_bill AS (${formatBulkInsert('bill', {...BILL_COLUMNS, ...DERIVED_DOCUMENT_COLUMNS}, rowsParameter)})`,
  lines: rowsParameter =>
    `new_line AS (${formatBulkInsert('bill_line', {...BILL_LINE_COLUMNS, lineIndex: 'integer'}, rowsParameter)})`,
  moves: formatStockMoveWrite,
  figureChanges: formatFigureWrite,
  numbers: formatIssuedNumberWrite,
});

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
  await writeSales(transaction, {
    bills: rows,
    lines: bills.flatMap(bill =>
      bill.lines.map((line, lineIndex) => ({lineIndex, ...line})),
    ),
    moves: listDocumentMoves(bills),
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
  });
}
