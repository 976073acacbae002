import type {Decimal} from '@counterfoil/domain/money';
import type {StockMove} from '@counterfoil/domain/schemas';
import {
  calculateBatchCorrections,
  needsBatchCorrection,
  type RecordedBatch,
} from '@counterfoil/domain/stock';
import {v7 as createId} from 'uuid';
import {
  formatJsonArray,
  groupBy,
  prepareStatement,
  STORE_ID,
  type StoreTransaction,
} from '../database';

// Only the batches in $3 need writtenOffQty, which reads the item's moves.
const selectItemBatches = prepareStatement<{
  id: string;
  stockQty: Decimal;
  batches: RecordedBatch[];
}>(`
  SELECT item.*, ${formatJsonArray(`
    SELECT batch_no AS "batchNo", expiry_date AS "expiryDate", qty::text, (
      SELECT coalesce(-sum(delta), 0)::text FROM stock_move
      WHERE batch.batch_no = ANY($3::text[])
        AND store_id = ${STORE_ID} AND item_id = item.id AND batch_no = batch.batch_no
        AND (adjustment_reason = 'expiry' OR adjustment_reason = 'batchCorrection' AND delta > 0)
    ) AS "writtenOffQty"
    FROM item_batch AS batch
    WHERE store_id = ${STORE_ID} AND item_id = item.id AND (qty <> 0 OR batch_no = ANY($3::text[]))
    ORDER BY expiry_date, batch_no`)} AS batches
  FROM unnest($2::uuid[]) AS changed (item_id),
    LATERAL (SELECT id, stock_qty FROM item WHERE store_id = ${STORE_ID} AND id = changed.item_id OFFSET 0) AS item`);

/** Returns the corrections to insert with moves. */
export async function createBatchCorrections(
  {db, storeId}: StoreTransaction,
  moves: readonly StockMove[],
): Promise<StockMove[]> {
  const causes = moves.filter(needsBatchCorrection);
  if (causes.length === 0) {
    return [];
  }
  const movesByItemId = groupBy(moves, move => move.itemId);
  const items = await selectItemBatches(db, [
    storeId,
    [...new Set(causes.map(move => move.itemId))],
    causes.flatMap(
      move => (move.adjustmentReason === 'expiry' && move.batchNo) || [],
    ),
  ]);
  return items.flatMap(({id: itemId, stockQty, batches}) =>
    calculateBatchCorrections(
      stockQty,
      batches,
      movesByItemId.get(itemId) ?? [],
    ).map<StockMove>(change => ({
      ...change,
      id: createId(),
      itemId,
      reason: 'adjust',
      adjustmentReason: 'batchCorrection',
    })),
  );
}
