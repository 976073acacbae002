import {findBillTotalsMismatch} from '@counterfoil/domain/billing';
import {
  billInputSchema,
  billLineSchema,
  creditNoteInputSchema,
  customerEntrySchema,
  customerEditSchema,
  isOwnerOnlyEntry,
  itemInputSchema,
  MAX_LINES_PER_BILL,
  shiftEntrySchema,
  stockMoveSchema,
  type BillInput,
  type BillLine,
  type CreditNoteInput,
  type CustomerEntry,
  type CustomerEdit,
  type ItemInput,
  type PushTable,
  type Rejection,
  type Role,
  type ShiftEntry,
  type StockMove,
} from '@counterfoil/domain/schemas';
import * as z from 'zod';
import {groupBy} from '../../database';
import {parseChildRows, parseRow, readTextField} from './parseRows';
import {checkRows, rejectOnMismatch, RowError} from './rejections';

export type RawPush = Partial<Record<PushTable, readonly unknown[] | null>>;

export type PushedBill = BillInput & {lines: BillLine[]; moves: StockMove[]};
export type PushedCreditNote = CreditNoteInput & {moves: StockMove[]};

/** The rows of a push that are valid in themselves. Each document holds its lines and moves. */
export interface PushedRows {
  items: ItemInput[];
  customers: CustomerEdit[];
  /** Adjustments only. */
  stockMoves: StockMove[];
  bills: PushedBill[];
  creditNotes: PushedCreditNote[];
  customerEntries: CustomerEntry[];
  shiftEntries: ShiftEntry[];
}

export interface ParsedPush {
  rows: PushedRows;
  rejections: Rejection[];
}

// A full push holds thousands of these rows.
const compiledBillSchema = z.compile(billInputSchema);
const compiledLineSchema = z.compile(billLineSchema);
const compiledMoveSchema = z.compile(stockMoveSchema);

function readId(row: unknown, field = 'id'): string {
  return readTextField(row, field).toLowerCase();
}

/** Groups lines or moves by document id. Rows whose document is not in the request go under null. */
function groupByDocument(
  rows: readonly unknown[],
  documents: readonly unknown[],
  getDocumentId: (row: unknown) => string,
): Map<string | null, unknown[]> {
  const documentIds = new Set(documents.map(document => readId(document)));
  return groupBy(rows, row => {
    const id = getDocumentId(row);
    return id && documentIds.has(id) ? id : null;
  });
}

function parseMoves(
  rows: unknown[],
  reasons: StockMove['reason'][],
): StockMove[] {
  const moves = parseChildRows(compiledMoveSchema, rows, 'moves');
  if (moves.some(move => !reasons.includes(move.reason))) {
    throw new RowError(
      'MOVES_MISMATCH',
      `the reason of each move must be ${reasons.join(' or ')}`,
    );
  }
  return moves;
}

function parseBill(
  row: unknown,
  lineRows: unknown[] = [],
  moveRows: unknown[] = [],
): PushedBill {
  const bill = parseRow(compiledBillSchema, row);
  if (lineRows.length > MAX_LINES_PER_BILL) {
    throw new RowError(
      'INVALID_ROW',
      `a bill must have at most ${MAX_LINES_PER_BILL} lines; received ${lineRows.length}`,
    );
  }
  const lines = parseChildRows(compiledLineSchema, lineRows, 'lines');
  // A bill that the server already has may be sent without its lines.
  if (lines.length > 0) {
    rejectOnMismatch('TOTALS_MISMATCH', findBillTotalsMismatch(bill, lines));
  }
  const moves = parseMoves(
    moveRows,
    bill.status === 'cancelled' ? ['sale', 'cancel'] : ['sale'],
  );
  return Object.assign(bill, {lines, moves});
}

function requireOwner(role: Role, subject: string): void {
  if (role !== 'owner') {
    throw new RowError('FORBIDDEN', `role "${role}" may not push ${subject}`);
  }
}

function parseItem(row: unknown, role: Role): ItemInput {
  requireOwner(role, 'items');
  return parseRow(itemInputSchema, row);
}

function parseAdjustment(row: unknown, role: Role): StockMove {
  if (readTextField(row, 'reason') !== 'adjust') {
    throw new RowError(
      'INVALID_ROW',
      'reason must be "adjust" unless refId names a bill or credit note in the same request',
    );
  }
  requireOwner(role, 'stock adjustments');
  return parseRow(stockMoveSchema, row);
}

function parseCustomerEntry(row: unknown, role: Role): CustomerEntry {
  const entry = parseRow(customerEntrySchema, row);
  if (isOwnerOnlyEntry(entry)) {
    requireOwner(role, 'opening balances and refunds');
  }
  return entry;
}

/** Runs every check that needs no database, so that the store's lock is not held meanwhile. */
export function parsePush(request: RawPush, role: Role): ParsedPush {
  const bills = request.bills ?? [];
  const lines = groupByDocument(request.billLines ?? [], bills, row =>
    readId(row, 'billId'),
  );
  const moves = groupByDocument(
    request.stockMoves ?? [],
    [...bills, ...(request.creditNotes ?? [])],
    row =>
      readTextField(row, 'reason') === 'adjust' ? '' : readId(row, 'refId'),
  );
  let rejections = (lines.get(null) ?? []).map<Rejection>(row => ({
    table: 'billLines',
    id: readId(row),
    code: 'INVALID_ROW',
    message: 'billId must name a bill in the same request',
  }));

  function parseTable<Row>(
    table: PushTable,
    parse: (row: unknown, id: string) => Row,
    rawRows = request[table] ?? [],
  ): Row[] {
    const checked = checkRows(
      table,
      rawRows.map(row => ({row, id: readId(row)})),
      ({row, id}) => parse(row, id),
    );
    rejections = rejections.concat(checked.rejections);
    return checked.results;
  }

  const rows = {
    items: parseTable('items', row => parseItem(row, role)),
    customers: parseTable('customers', row =>
      parseRow(customerEditSchema, row),
    ),
    stockMoves: parseTable(
      'stockMoves',
      row => parseAdjustment(row, role),
      moves.get(null) ?? [],
    ),
    bills: parseTable('bills', (row, id) =>
      parseBill(row, lines.get(id), moves.get(id)),
    ),
    creditNotes: parseTable('creditNotes', (row, id) => ({
      ...parseRow(creditNoteInputSchema, row),
      moves: parseMoves(moves.get(id) ?? [], ['saleReturn']),
    })),
    customerEntries: parseTable('customerEntries', row =>
      parseCustomerEntry(row, role),
    ),
    shiftEntries: parseTable('shiftEntries', row =>
      parseRow(shiftEntrySchema, row),
    ),
  };
  return {rows, rejections};
}
