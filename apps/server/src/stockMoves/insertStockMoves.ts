import type {IsoDate} from '@counterfoil/domain/dates';
import type {StockMove} from '@counterfoil/domain/schemas';
import {recordAudit} from '../audit/recordAudit';
import {
  CHANGED_AT,
  formatBulkInsert,
  formatKeyCondition,
  groupBy,
  indexById,
  prepareCombinedWrite,
  STORE_ID,
  type RowsByStep,
  type StoreTransaction,
  type WriteStep,
} from '../database';
import {getBusinessDate} from '../stores/businessDate';
import {createBatchCorrections} from './batchCorrections';
import {clampMoveTimes} from './clampMoveTimes';
import {createCountCorrections, type CountedItem} from './countCorrections';
import {describeCorrections} from './describeCorrections';
import {createUnstockedItemCorrections} from './unstockedItemCorrections';
import {createWriteOffCorrections} from './writeOffCorrections';

/** businessDate defaults to the day of `at`. A document's moves take the document's date. */
export type DatedStockMove = StockMove & {businessDate?: IsoDate};

const STOCK_MOVE_COLUMNS = {
  id: 'uuid',
  itemId: 'uuid',
  at: 'timestamptz',
  businessDate: 'date',
  delta: 'numeric',
  reason: 'text',
  refId: 'text',
  adjustmentReason: 'text',
  cost: 'numeric',
  batchNo: 'text',
  expiryDate: 'date',
  countedQty: 'numeric',
  isWholeBatch: 'boolean',
} satisfies Record<keyof DatedStockMove, string>;

/**
 * The time of an item's latest count or whole-batch write-off, which is a count of one batch.
 * An item that keeps no stock is counted to 0 after any move.
 */
export const COUNTED_AT = `CASE item.stock_tracking WHEN 'none' THEN '9999-01-01'
  ELSE GREATEST(item.counted_at, item.written_off_at) END`;

/** Both steps take rows from listStockMoveRows. */
export const STOCK_MOVE_STEPS = {
  moves: rowsParameter => `
    move AS (
      ${formatBulkInsert('stock_move', STOCK_MOVE_COLUMNS, rowsParameter)}
      RETURNING item_id, delta, at, counted_qty, is_whole_batch
    ), updated_item AS (
      UPDATE item SET stock_qty = trim_scale(stock_qty + total.delta), changed_at = ${CHANGED_AT},
        counted_at = GREATEST(item.counted_at, total.counted_at),
        written_off_at = GREATEST(item.written_off_at, total.written_off_at)
      FROM (
        SELECT item_id, sum(delta) AS delta, max(at) FILTER (WHERE counted_qty IS NOT NULL) AS counted_at,
          max(at) FILTER (WHERE is_whole_batch) AS written_off_at
        FROM move WHERE ${formatKeyCondition('item_id')} GROUP BY item_id
      ) AS total
      WHERE item.store_id = ${STORE_ID} AND item.id = total.item_id
      RETURNING item.id, ${COUNTED_AT} AS counted_at
    )`,
  batchMoves: rowsParameter => `
    batch AS (
      INSERT INTO item_batch (store_id, item_id, batch_no, expiry_date, qty)
      SELECT $1, "itemId", "batchNo", min("expiryDate"), trim_scale(sum(delta))
      FROM json_to_recordset(${rowsParameter}) AS move ("itemId" uuid, "batchNo" text, "expiryDate" date, delta numeric)
      GROUP BY "itemId", "batchNo"
      ON CONFLICT (store_id, item_id, batch_no) DO UPDATE SET
        qty = trim_scale(item_batch.qty + excluded.qty),
        -- A batch number that is reused after its stock ran out takes the new expiry date.
        expiry_date = CASE WHEN item_batch.qty <= 0 AND excluded.qty > 0
          THEN COALESCE(excluded.expiry_date, item_batch.expiry_date)
          ELSE COALESCE(item_batch.expiry_date, excluded.expiry_date) END
    )`,
} satisfies Record<string, WriteStep>;

/** Takes the result of clampMoveTimes, with businessDate set. */
export function listStockMoveRows(
  moves: readonly DatedStockMove[],
): RowsByStep<keyof typeof STOCK_MOVE_STEPS> {
  return {moves, batchMoves: moves.filter(move => move.batchNo)};
}

/** Returns the items for correctCounts: those with a move that is not later than their COUNTED_AT. */
export function findCountedItems(
  items: ReadonlyMap<string, {countedAt: string | null}>,
  moves: readonly StockMove[],
): CountedItem[] {
  const earlyMoves = moves.filter(
    ({itemId, at}) => at <= (items.get(itemId)?.countedAt ?? ''),
  );
  return Array.from(
    groupBy(earlyMoves, move => move.itemId),
    ([itemId, itemMoves]) => ({
      itemId,
      firstMoveAt: itemMoves
        .map(move => move.at)
        .reduce((first, at) => (at < first ? at : first)),
    }),
  );
}

const applyMoves = prepareCombinedWrite<
  keyof typeof STOCK_MOVE_STEPS,
  {id: string; countedAt: string | null}
>(STOCK_MOVE_STEPS, 'SELECT * FROM updated_item');

/** Inserts the moves with their batch corrections, and returns the items for correctCounts. */
async function writeMoves(
  transaction: StoreTransaction,
  moves: readonly DatedStockMove[],
): Promise<CountedItem[]> {
  if (moves.length === 0) {
    return [];
  }
  const corrections = await createBatchCorrections(transaction, moves);
  const rows = clampMoveTimes<DatedStockMove>(
    [...moves, ...corrections],
    transaction.now,
  ).map(move =>
    move.businessDate
      ? move
      : {...move, businessDate: getBusinessDate(transaction, move.at)},
  );
  const items = await applyMoves(transaction, listStockMoveRows(rows));
  if (items.length !== new Set(moves.map(move => move.itemId)).size) {
    throw new Error(
      `moves refer to an itemId that is not in store ${transaction.storeId}`,
    );
  }
  return findCountedItems(indexById(items), rows);
}

/**
 * Inserts new moves, with their corrections, and updates stockQty and batch quantities.
 * The caller must have checked that each itemId exists and that no move id does.
 */
export async function insertStockMoves(
  transaction: StoreTransaction,
  moves: readonly DatedStockMove[],
): Promise<void> {
  await correctCounts(transaction, await writeMoves(transaction, moves));
}

async function writeCorrections(
  transaction: StoreTransaction,
  corrections: readonly StockMove[],
): Promise<CountedItem[]> {
  if (corrections.length > 0) {
    const events = await describeCorrections(transaction, corrections);
    await recordAudit(transaction, events);
  }
  return writeMoves(transaction, corrections);
}

/** Keeps each count and whole-batch write-off true after moves that are not later than it have been inserted. */
export async function correctCounts(
  transaction: StoreTransaction,
  items: readonly CountedItem[],
): Promise<void> {
  if (items.length === 0) {
    return;
  }
  // Counts go first: a write-off's correction is never reversed, and an earlier count can make it unnecessary.
  await writeCorrections(
    transaction,
    await createCountCorrections(transaction, items),
  );
  const restoredItems = await writeCorrections(
    transaction,
    await createWriteOffCorrections(transaction, items),
  );
  // A later count already includes the stock that a write-off gave back.
  await correctCounts(transaction, restoredItems);
  await writeCorrections(
    transaction,
    await createUnstockedItemCorrections(transaction, items),
  );
}
