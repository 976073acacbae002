import type {StockHistoryRow} from '@counterfoil/domain/stock';
import {MAX as MAX_UUID} from 'uuid';
import {prepareStatement, type Db} from '../database';

interface StockHistoryQuery {
  itemId: string;
  before: Pick<StockHistoryRow, 'at' | 'id'> | undefined;
  limit: number;
}

// Only an adjustment can have a ref_id that is not a uuid.
const selectStockHistory = prepareStatement<StockHistoryRow>(`
  WITH move AS (
    SELECT id, at, delta, reason, adjustment_reason, batch_no, counted_qty,
      CASE WHEN reason <> 'adjust' THEN ref_id::uuid END AS document_id
    FROM stock_move
    WHERE store_id = $1 AND item_id = $2 AND (at, id) < ($3, $4)
    ORDER BY at DESC, id DESC
    LIMIT $5
  )
  SELECT move.*, COALESCE(bill.id, note.bill_id) AS bill_id, purchase.id AS purchase_id,
    COALESCE(bill.bill_no, note.note_no, purchase.supplier) AS reference
  FROM move
  LEFT JOIN bill ON bill.store_id = $1 AND bill.id = move.document_id
  LEFT JOIN credit_note note ON note.store_id = $1 AND note.id = move.document_id
  LEFT JOIN purchase ON purchase.store_id = $1 AND purchase.id = move.document_id
  ORDER BY move.at DESC, move.id DESC`);

/** Returns the newest moves first. */
export function listStockHistory(
  db: Db,
  storeId: string,
  {itemId, before = {at: 'infinity', id: MAX_UUID}, limit}: StockHistoryQuery,
): Promise<StockHistoryRow[]> {
  return selectStockHistory(db, [storeId, itemId, before.at, before.id, limit]);
}
