import type {IsoDate} from '@counterfoil/domain/dates';
import type {StockMove} from '@counterfoil/domain/schemas';
import {
  calculateWriteOffCorrections,
  type WriteOff,
} from '@counterfoil/domain/stock';
import {v7 as createId} from 'uuid';
import {
  groupBy,
  prepareStatement,
  STORE_ID,
  type StoreTransaction,
} from '../database';
import type {CountedItem} from './countCorrections';

interface StoredWriteOff extends WriteOff {
  id: string;
  itemId: string;
  at: string;
  expiryDate: IsoDate | null;
}

// The sums subtract the later moves from the current qty, so that no move before firstMoveAt is read.
const selectWriteOffs = prepareStatement<StoredWriteOff>(`
  SELECT write_off.id, item_id, at, batch_no, expiry_date,
    -write_off.delta - later.corrected_qty AS loss_qty,
    (SELECT qty FROM item_batch WHERE store_id = ${STORE_ID} AND item_id = changed.item_id AND batch_no = write_off.batch_no)
      - later.batch_qty AS batch_qty,
    (SELECT stock_qty FROM item WHERE store_id = ${STORE_ID} AND id = changed.item_id) - later.qty AS stock_qty
  FROM unnest($2::uuid[], $3::timestamptz[]) AS changed (item_id, first_move_at),
    LATERAL (
      SELECT id, at, delta, batch_no, expiry_date FROM stock_move
      WHERE store_id = ${STORE_ID} AND item_id = changed.item_id AND at >= first_move_at
        AND is_whole_batch AND batch_no IS NOT NULL
      OFFSET 0
    ) AS write_off,
    LATERAL (
      SELECT coalesce(sum(delta) FILTER (WHERE at > write_off.at), 0) AS qty,
        coalesce(sum(delta) FILTER (WHERE at > write_off.at AND batch_no = write_off.batch_no), 0) AS batch_qty,
        coalesce(sum(delta) FILTER (
          WHERE ref_id = write_off.id::text AND batch_no = write_off.batch_no AND delta > 0), 0) AS corrected_qty
      FROM stock_move WHERE store_id = ${STORE_ID} AND item_id = changed.item_id AND at >= write_off.at
    ) AS later
  ORDER BY at, write_off.id`);

/** Returns the moves that reduce each whole-batch write-off to what was left of its batch at its time. */
export async function createWriteOffCorrections(
  {db, storeId}: StoreTransaction,
  countedItems: readonly CountedItem[],
): Promise<StockMove[]> {
  const writeOffs = await selectWriteOffs(db, [
    storeId,
    countedItems.map(row => row.itemId),
    countedItems.map(row => row.firstMoveAt),
  ]);
  return [...groupBy(writeOffs, row => row.itemId).values()]
    .flatMap(calculateWriteOffCorrections)
    .map(({id: refId, itemId, at, batchNo, expiryDate, delta}) => ({
      id: createId(),
      itemId,
      delta,
      reason: 'adjust',
      adjustmentReason: 'batchCorrection',
      refId,
      at,
      batchNo,
      expiryDate,
    }));
}
