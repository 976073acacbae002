import type {IsoDate} from '@counterfoil/domain/dates';
import type {StockMove} from '@counterfoil/domain/schemas';
import {
  CHANGED_AT,
  formatBulkInsert,
  prepareCombinedWrite,
  STORE_ID,
  type StoreTransaction,
  type WriteStep,
} from '../database';
import {getBusinessDate} from '../stores/businessDate';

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
} satisfies Record<keyof DatedStockMove, string>;

/** Takes moves that have a businessDate. */
export const formatStockMoveWrite: WriteStep = rowsParameter => `
  move AS (
    ${formatBulkInsert('stock_move', STOCK_MOVE_COLUMNS, rowsParameter)}
    RETURNING item_id, delta, batch_no, expiry_date
  ), batch AS (
    INSERT INTO item_batch (store_id, item_id, batch_no, expiry_date, qty)
    SELECT $1, item_id, batch_no, min(expiry_date), trim_scale(sum(delta))
    FROM move WHERE batch_no IS NOT NULL GROUP BY item_id, batch_no
    ON CONFLICT (store_id, item_id, batch_no) DO UPDATE SET
      qty = trim_scale(item_batch.qty + excluded.qty),
      -- A batch number that is reused after its stock ran out takes the new expiry date.
      expiry_date = CASE WHEN item_batch.qty <= 0 AND excluded.qty > 0
        THEN COALESCE(excluded.expiry_date, item_batch.expiry_date)
        ELSE COALESCE(item_batch.expiry_date, excluded.expiry_date) END
  ), updated_item AS (
    UPDATE item SET stock_qty = trim_scale(stock_qty + total.delta), changed_at = ${CHANGED_AT}
    FROM (SELECT item_id, sum(delta) AS delta FROM move GROUP BY item_id) AS total
    WHERE item.store_id = ${STORE_ID} AND item.id = ANY(ARRAY(SELECT item_id FROM move)) AND item.id = total.item_id
    RETURNING 1
  )`;

const applyMoves = prepareCombinedWrite<'moves', {itemCount: number}>(
  {moves: formatStockMoveWrite},
  'SELECT count(*) AS item_count FROM updated_item',
);

/**
 * Inserts new moves and updates stockQty and batch quantities in one statement.
 * The caller must have checked that each itemId exists and that no move id does.
 */
export async function insertStockMoves(
  transaction: StoreTransaction,
  moves: readonly DatedStockMove[],
): Promise<void> {
  if (moves.length === 0) {
    return;
  }
  const rows = moves.map(move =>
    move.businessDate
      ? move
      : {...move, businessDate: getBusinessDate(transaction, move.at)},
  );
  const [result] = await applyMoves(transaction, {moves: rows});
  if (result?.itemCount !== new Set(moves.map(move => move.itemId)).size) {
    throw new Error(
      `moves refer to an itemId that is not in store ${transaction.storeId}`,
    );
  }
}
