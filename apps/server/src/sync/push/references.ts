import type {
  Buyer,
  Counter,
  Item,
  Role,
  StockMove,
} from '@counterfoil/domain/schemas';
import {
  formatJsonArray,
  formatJsonValue,
  indexById,
  prepareJsonQuery,
  STORE_ID,
  type Arrival,
  type StoreTransaction,
} from '../../database';
import type {Actor} from '../../http';
import {COUNTED_AT} from '../../stockMoves/insertStockMoves';
import {getBusinessDate} from '../../stores/businessDate';
import {requireReference, RowError} from './rejections';

/** A bill, credit note, customer entry or shift entry. */
export interface CounterRecord {
  id: string;
  createdAt: string;
  createdBy?: string | null;
  counterId?: string | null;
  customerId?: string | null;
  billNo?: string;
  lines?: {itemId: string}[];
  moves?: StockMove[];
}

interface ReferencedRows {
  counters: Pick<Counter, 'id' | 'name' | 'active'>;
  /** id is the userId. */
  members: {id: string; role: Role};
  customers: Buyer & {id: string};
  /** countedAt is the item's COUNTED_AT. */
  items: Pick<Item, 'id' | 'active' | 'unit'> & {countedAt: string | null};
  /** The stored moves whose ids the records use. */
  moves: {id: string};
  /** The stored bills that have a record's id or billNo. */
  bills: {id: string; billNo: string};
}

export type ReferencedRowLists = {
  [Table in keyof ReferencedRows]: ReferencedRows[Table][];
};

export type References = {
  [Table in keyof ReferencedRows]: Map<string, ReferencedRows[Table]>;
};

/** The subquery hides the number of keys and OFFSET 0 keeps one index lookup per key, so one cached plan fits every push. */
function formatLookup(
  table: string,
  columns: string,
  keyColumn: string,
  keysParameter: string,
): string {
  return `
    SELECT found.* FROM unnest((SELECT ${keysParameter})) AS key, LATERAL (
      SELECT ${columns} FROM ${table} WHERE store_id = ${STORE_ID} AND ${keyColumn} = key OFFSET 0
    ) AS found`;
}

const LOOKUPS: Record<keyof ReferencedRows, string> = {
  counters: formatLookup('counter', 'id, name, active', 'id', '$2::uuid[]'),
  members: formatLookup(
    'member',
    'user_id AS id, role',
    'user_id',
    '$3::uuid[]',
  ),
  customers: formatLookup(
    'customer',
    'id, name, phone, address, tax_id AS "taxId", state_code AS "stateCode"',
    'id',
    '$4::uuid[]',
  ),
  items: formatLookup(
    'item',
    `id, active, unit, ${formatJsonValue(COUNTED_AT, 'timestamptz')} AS "countedAt"`,
    'id',
    '$5::uuid[]',
  ),
  moves: formatLookup('stock_move', 'id', 'id', '$6::uuid[]'),
  bills: `${formatLookup('bill', 'id, bill_no AS "billNo"', 'id', '$7::uuid[]')}
    UNION ALL ${formatLookup('bill', 'id, bill_no', 'bill_no', '$8::text[]')}`,
};

/** Selects ReferencedRowLists with the parameters from listReferenceParameters. */
export const REFERENCE_COLUMNS = Object.entries(LOOKUPS)
  .map(([name, query]) => `${formatJsonArray(query)} AS ${name}`)
  .join(', ');

const selectReferences = prepareJsonQuery<ReferencedRowLists>(
  `SELECT ${REFERENCE_COLUMNS}`,
);

export function listReferenceParameters(
  {storeId, userId}: Actor,
  records: readonly CounterRecord[],
): unknown[] {
  const collectKeys = (keys: (string | null | undefined)[]): unknown[] =>
    [...new Set(keys)].filter(Boolean);
  const lines = records.flatMap(record => record.lines ?? []);
  const moves = records.flatMap(record => record.moves ?? []);
  return [
    storeId,
    collectKeys(records.map(record => record.counterId)),
    collectKeys([userId, ...records.map(record => record.createdBy)]),
    collectKeys(records.map(record => record.customerId)),
    collectKeys([...lines, ...moves].map(row => row.itemId)),
    collectKeys(moves.map(move => move.id)),
    collectKeys(records.map(record => record.billNo && record.id)),
    collectKeys(records.map(record => record.billNo)),
  ];
}

export function indexReferences(found?: ReferencedRowLists): References {
  return {
    counters: indexById(found?.counters ?? []),
    members: indexById(found?.members ?? []),
    customers: indexById(found?.customers ?? []),
    items: indexById(found?.items ?? []),
    moves: indexById(found?.moves ?? []),
    bills: indexById(found?.bills ?? []),
  };
}

/** Reads everything that records refer to, in one statement. */
export async function loadReferences(
  {db, actor}: StoreTransaction,
  records: readonly CounterRecord[],
): Promise<References> {
  return indexReferences(
    await selectReferences(db, listReferenceParameters(actor, records)),
  );
}

/** The last check of a new record. It reserves the move ids against the records that follow in the push. */
export function claimReferences(
  references: References,
  {counterId, customerId, lines = [], moves = []}: CounterRecord,
): void {
  if (counterId) {
    requireReference(references.counters, 'counterId', counterId);
  }
  if (customerId) {
    requireReference(references.customers, 'customerId', customerId);
  }
  for (const {itemId} of [...lines, ...moves]) {
    requireReference(references.items, 'itemId', itemId);
  }
  const reusedMove = moves.find(move => references.moves.has(move.id));
  if (reusedMove) {
    throw new RowError(
      'ID_CONFLICT',
      `stock move id ${reusedMove.id} is already used by another document`,
    );
  }
  moves.forEach(move => references.moves.set(move.id, move));
}

/** Returns createdBy if it names a past or present member. One who joined after a restored backup is unknown. */
export function findKnownCreator(
  {members}: References,
  {createdBy}: CounterRecord,
): string | undefined {
  return createdBy && members.has(createdBy) ? createdBy : undefined;
}

export function describeArrival(
  transaction: StoreTransaction,
  references: References,
  record: CounterRecord,
): Arrival {
  const {userId} = transaction.actor;
  return {
    createdBy: findKnownCreator(references, record) ?? userId,
    uploadedBy: userId,
    receivedAt: transaction.changedAt,
    businessDate: getBusinessDate(transaction, record.createdAt),
  };
}
