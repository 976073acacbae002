import type {StockChange} from '@counterfoil/domain/billing';
import type {Decimal} from '@counterfoil/domain/money';
import type {StockMove} from '@counterfoil/domain/schemas';
import {splitCountCorrection} from '@counterfoil/domain/stock';
import {v7 as createId} from 'uuid';
import {
  formatJsonArray,
  groupBy,
  prepareStatement,
  STORE_ID,
  type StoreTransaction,
} from '../database';
import {attachBatches, findItems} from '../items/repository';

/** An item whose earliest new move, at firstMoveAt, is not later than its latest count or whole-batch write-off. */
export interface CountedItem {
  itemId: string;
  firstMoveAt: string;
}

interface CountMismatch {
  /** The id of the move that has the countedQty. */
  id: string;
  itemId: string;
  at: string;
  delta: Decimal;
  countChanges: Omit<StockChange, 'itemId'>[];
}

// shortfall subtracts the later moves from stock_qty, so that no move before firstMoveAt is read.
// The correction of one count also changes the sums of the later ones, hence lag.
const selectCountMismatches = prepareStatement<CountMismatch>(`
  WITH mismatch AS (
    SELECT counted.id, item.id AS item_id, counted.at,
      trim_scale(shortfall - lag(shortfall, 1, 0) OVER (PARTITION BY item.id ORDER BY counted.at)) AS delta
    FROM unnest($2::uuid[], $3::timestamptz[]) AS changed (item_id, first_move_at),
      LATERAL (SELECT id, stock_qty FROM item WHERE store_id = ${STORE_ID} AND id = changed.item_id OFFSET 0) AS item,
      LATERAL (
        SELECT DISTINCT ON (at) id, at, counted_qty FROM stock_move
        WHERE store_id = ${STORE_ID} AND item_id = item.id AND at >= first_move_at AND counted_qty IS NOT NULL
        ORDER BY at, id DESC
      ) AS counted,
      LATERAL (
        SELECT counted.counted_qty - item.stock_qty + coalesce(sum(delta), 0) AS shortfall FROM stock_move
        WHERE store_id = ${STORE_ID} AND item_id = item.id AND at > counted.at
      ) AS later
  )
  SELECT *, ${formatJsonArray(`
    SELECT batch_no AS "batchNo", min(expiry_date) AS "expiryDate", sum(delta)::text AS delta FROM stock_move
    WHERE store_id = ${STORE_ID} AND item_id = mismatch.item_id AND at = mismatch.at
      AND adjustment_reason IN ('count', 'countCorrection')
    GROUP BY batch_no ORDER BY 2, 1`)} AS count_changes
  FROM mismatch WHERE delta <> 0 ORDER BY at`);

/** Returns the moves that make each count equal the sum of its item's moves up to its time. */
export async function createCountCorrections(
  transaction: StoreTransaction,
  countedItems: readonly CountedItem[],
): Promise<StockMove[]> {
  const {db, storeId} = transaction;
  const mismatchesByItemId = groupBy(
    await selectCountMismatches(db, [
      storeId,
      countedItems.map(row => row.itemId),
      countedItems.map(row => row.firstMoveAt),
    ]),
    mismatch => mismatch.itemId,
  );
  const items = await findItems(db, storeId, [...mismatchesByItemId.keys()]);
  return (await attachBatches(db, storeId, items)).flatMap(item =>
    (mismatchesByItemId.get(item.id) ?? []).flatMap(
      ({id: refId, at, delta, countChanges}) =>
        splitCountCorrection(item, delta, countChanges).map<StockMove>(
          change => ({
            ...change,
            id: createId(),
            reason: 'adjust',
            adjustmentReason: 'countCorrection',
            refId,
            at,
          }),
        ),
    ),
  );
}
