import {
  getSerialNumberStatus,
  type SerialNumberEvent,
  type SerialNumberStatus,
} from '@counterfoil/domain/stock';
import {sql} from 'kysely';
import type {Db} from '../database';

type EventRow = SerialNumberEvent & {serialNumber: string};

/**
 * Returns the oldest events first. Within a day, a number's first purchase precedes its sales,
 * because a purchase is often recorded after its goods have started to sell. A purchase
 * return follows the events before its entry, and a purchase that re-enters it follows it directly.
 */
export async function listSerialNumberEvents(
  db: Db,
  storeId: string,
  serialNumbers: readonly string[],
): Promise<EventRow[]> {
  const hasSerialNumber = sql`line.store_id = ${storeId} AND line.serial_numbers ?| ${serialNumbers}`;
  const {rows} = await sql<EventRow>`
    WITH event AS (
      SELECT purchase.kind, purchase.date, purchase.received_at AS at, purchase.id AS document_id,
        purchase.invoice_no AS document_no, purchase.supplier AS party_name, NULL::integer AS warranty_months,
        line.item_id, line.name AS item_name, line.serial_numbers
      FROM purchase_line line
      JOIN purchase ON purchase.store_id = line.store_id AND purchase.id = line.purchase_id
      WHERE ${hasSerialNumber}
      UNION ALL
      SELECT 'sale', bill.business_date, bill.created_at, bill.id,
        bill.bill_no, bill.buyer ->> 'name', line.warranty_months,
        line.item_id, line.name, line.serial_numbers
      FROM bill_line line
      JOIN bill ON bill.store_id = line.store_id AND bill.id = line.bill_id
      WHERE ${hasSerialNumber} AND bill.status = 'completed'
      UNION ALL
      SELECT 'saleReturn', note.business_date, note.created_at, note.bill_id,
        note.note_no, NULL, NULL,
        line.item_id, line.name, line.serial_numbers
      FROM credit_note_line line
      JOIN posted_credit_note note ON note.store_id = line.store_id AND note.id = line.credit_note_id
      WHERE ${hasSerialNumber}
    ), unit_event AS (
      SELECT event.*, serial_number,
        CASE kind WHEN 'return' THEN max(date) OVER (PARTITION BY item_id, serial_number ORDER BY at) ELSE date END AS sort_date
      FROM event, jsonb_array_elements_text(serial_numbers) AS serial_number
      WHERE serial_number = ANY(${serialNumbers})
    ), linked_event AS (
      SELECT *, lag(sort_date) OVER supplier_events AS previous_date, lag(at) OVER supplier_events AS previous_at,
        lag(kind) OVER supplier_events = 'return' AND date <= lag(sort_date) OVER supplier_events AS is_re_entry
      FROM unit_event
      WINDOW supplier_events AS (PARTITION BY item_id, serial_number, kind IN ('purchase', 'return') ORDER BY at)
    )
    SELECT serial_number, kind, date, document_id, document_no, party_name, warranty_months, item_id, item_name
    FROM linked_event
    ORDER BY CASE WHEN is_re_entry THEN previous_date ELSE sort_date END,
      at IS DISTINCT FROM min(at) FILTER (WHERE kind = 'purchase') OVER (PARTITION BY item_id, serial_number),
      CASE WHEN is_re_entry THEN previous_at ELSE at END, at`.execute(db);
  return rows;
}

/** Returns a lookup for the serial numbers of lines. A number that no document names has no status. */
export async function loadSerialNumberStatuses(
  db: Db,
  storeId: string,
  lines: readonly {serialNumbers?: string[] | null}[],
): Promise<
  (itemId: string, serialNumber: string) => SerialNumberStatus | undefined
> {
  const serialNumbers = lines.flatMap(line => line.serialNumbers ?? []);
  const events =
    serialNumbers.length > 0
      ? await listSerialNumberEvents(db, storeId, serialNumbers)
      : [];
  const statuses = new Map(
    events.map(event => [
      event.itemId + event.serialNumber,
      getSerialNumberStatus(event),
    ]),
  );
  return (itemId, serialNumber) => statuses.get(itemId + serialNumber);
}
