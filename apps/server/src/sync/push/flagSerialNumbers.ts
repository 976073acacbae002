import {prepareStatement, type StoreTransaction} from '../../database';
import {addNotices, resolveNotices} from '../../notices/repository';
import type {StoredBill} from './checkBills';

interface DuplicateSale {
  serialNumber: string;
  itemName: string;
  billId: string;
  billNo: string;
  otherBillId: string;
  otherBillNo: string;
}

// The lookups are materialized without store_id so that they always use the serial number indexes.
const selectDuplicateSales = prepareStatement<DuplicateSale>(`
  WITH sold AS MATERIALIZED (
    SELECT store_id, bill_id, item_id, name, jsonb_array_elements_text(serial_numbers) AS serial_number
    FROM bill_line WHERE serial_numbers ?| $2::text[]
  ), returned AS MATERIALIZED (
    SELECT store_id, credit_note_id, item_id, jsonb_array_elements_text(serial_numbers) AS serial_number
    FROM credit_note_line WHERE serial_numbers ?| $2::text[]
  ), purchased AS MATERIALIZED (
    SELECT store_id, item_id, purchase_line_id, jsonb_array_elements_text(serial_numbers) AS serial_number
    FROM purchase_line WHERE serial_numbers ?| $2::text[]
  ), unit AS (
    SELECT item_id, serial_number, min(name) AS item_name, count(*) AS sale_count,
      array_agg(bill.id ORDER BY received_at DESC, created_at DESC, bill.id) AS bill_ids,
      array_agg(bill_no ORDER BY received_at DESC, created_at DESC, bill.id) AS bill_nos
    FROM sold JOIN bill ON bill.store_id = sold.store_id AND bill.id = sold.bill_id
    WHERE sold.store_id = $1 AND status = 'completed' AND serial_number = ANY($2::text[])
    GROUP BY item_id, serial_number
    HAVING count(*) > 1
  )
  SELECT serial_number, item_name, bill_ids[1] AS bill_id, bill_nos[1] AS bill_no,
    bill_ids[2] AS other_bill_id, bill_nos[2] AS other_bill_no
  FROM unit
  WHERE sale_count > (
    SELECT greatest(sum(CASE WHEN purchase_line_id IS NULL THEN 1 ELSE -1 END), 1) FROM purchased
    WHERE store_id = $1 AND item_id = unit.item_id AND serial_number = unit.serial_number
  ) + (
    SELECT count(*) FROM returned
    JOIN posted_credit_note AS note ON note.store_id = returned.store_id AND note.id = credit_note_id
    WHERE returned.store_id = $1 AND item_id = unit.item_id AND serial_number = unit.serial_number)`);

const selectOpenNotices = prepareStatement<{id: string}>(`
  SELECT id FROM notice
  WHERE store_id = $1 AND resolved_at IS NULL
    AND details->>'kind' = 'duplicateSerialNumber' AND details->>'serialNumber' = ANY($2::text[])`);

function listSerialNumbers(bills: StoredBill[]): string[] {
  return bills.flatMap(bill =>
    bill.lines.flatMap(line => line.serialNumbers ?? []),
  );
}

/** Adds a notice for each serial number on newBills that has been sold twice without a return or a second purchase. */
export async function flagSerialNumbers(
  transaction: StoreTransaction,
  newBills: StoredBill[],
): Promise<void> {
  const serialNumbers = listSerialNumbers(newBills);
  if (serialNumbers.length === 0) {
    return;
  }
  const {db, storeId} = transaction;
  const sales = await selectDuplicateSales(db, [storeId, serialNumbers]);
  await addNotices(
    transaction,
    sales
      .filter(sale => newBills.some(bill => bill.id === sale.billId))
      .map(sale => ({kind: 'duplicateSerialNumber', ...sale})),
  );
}

/** Resolves the notices of the serial numbers that are no longer sold twice without cancelledBills. */
export async function resolveSerialNumberNotices(
  transaction: StoreTransaction,
  cancelledBills: StoredBill[],
): Promise<void> {
  const serialNumbers = listSerialNumbers(cancelledBills);
  if (serialNumbers.length === 0) {
    return;
  }
  const {db, storeId} = transaction;
  const sales = await selectDuplicateSales(db, [storeId, serialNumbers]);
  const notices = await selectOpenNotices(db, [
    storeId,
    serialNumbers.filter(serialNumber =>
      sales.every(sale => sale.serialNumber !== serialNumber),
    ),
  ]);
  await resolveNotices(
    transaction,
    notices.map(notice => notice.id),
  );
}
