import type {
  Buyer,
  Counter,
  Item,
  Role,
  StockMove,
} from '@counterfoil/domain/schemas';
import {
  indexById,
  prepareStatement,
  type Arrival,
  type StoreTransaction,
} from '../../database';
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
  items: Pick<Item, 'id' | 'active'>;
  /** The stored moves whose ids the records use. */
  moves: {id: string};
  /** The stored bills that have a record's id or billNo. */
  bills: {id: string; billNo: string};
}

export type References = {
  [Table in keyof ReferencedRows]: Map<string, ReferencedRows[Table]>;
};

const selectReferences = prepareStatement<{
  [Table in keyof ReferencedRows]: ReferencedRows[Table][] | null;
}>(`
  SELECT
    (SELECT json_agg(found) FROM (
      SELECT id, name, active FROM counter WHERE store_id = $1 AND id = ANY($2::uuid[])
    ) AS found) AS counters,
    (SELECT json_agg(found) FROM (
      SELECT user_id AS id, role FROM member WHERE store_id = $1 AND user_id = ANY($3::uuid[])
    ) AS found) AS members,
    (SELECT json_agg(found) FROM (
      SELECT id, name, phone, address, tax_id AS "taxId", state_code AS "stateCode"
      FROM customer WHERE store_id = $1 AND id = ANY($4::uuid[])
    ) AS found) AS customers,
    (SELECT json_agg(found) FROM (
      SELECT id, active FROM item WHERE store_id = $1 AND id = ANY($5::uuid[])
    ) AS found) AS items,
    (SELECT json_agg(found) FROM (
      SELECT id FROM stock_move WHERE store_id = $1 AND id = ANY($6::uuid[])
    ) AS found) AS moves,
    (SELECT json_agg(found) FROM (
      SELECT id, bill_no AS "billNo" FROM bill WHERE store_id = $1 AND id = ANY($7::uuid[])
      UNION ALL
      SELECT id, bill_no FROM bill WHERE store_id = $1 AND bill_no = ANY($8::text[])
    ) AS found) AS bills`);

/** Reads everything that records refer to, in one statement. */
export async function loadReferences(
  {db, storeId, actor}: StoreTransaction,
  records: readonly CounterRecord[],
): Promise<References> {
  const collectKeys = (
    getKeys: (record: CounterRecord) => string | string[] | null | undefined,
  ): string[] => [...new Set(records.flatMap(record => getKeys(record) ?? []))];
  const [found] = await selectReferences(db, [
    storeId,
    collectKeys(record => record.counterId),
    [actor.userId, ...collectKeys(record => record.createdBy)],
    collectKeys(record => record.customerId),
    collectKeys(({lines = [], moves = []}) =>
      [...lines, ...moves].map(row => row.itemId),
    ),
    collectKeys(record => record.moves?.map(move => move.id)),
    collectKeys(record => record.billNo && record.id),
    collectKeys(record => record.billNo),
  ]);
  return {
    counters: indexById(found?.counters ?? []),
    members: indexById(found?.members ?? []),
    customers: indexById(found?.customers ?? []),
    items: indexById(found?.items ?? []),
    moves: indexById(found?.moves ?? []),
    bills: indexById(found?.bills ?? []),
  };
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
