import {prepareStatement, type StoreTransaction} from '../../database';
import {addNotices} from '../../notices/repository';
import type {NewBill} from './checkBills';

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
    SELECT store_id, item_id, jsonb_array_elements_text(serial_numbers) AS serial_number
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
  WHERE bill_ids[1] = ANY($3::uuid[]) AND sale_count > (
    SELECT greatest(sum(CASE WHEN purchase_line_id IS NULL THEN 1 ELSE -1 END), 1) FROM purchased
    WHERE store_id = $1 AND item_id = unit.item_id AND serial_number = unit.serial_number
  ) + (
    SELECT count(*) FROM returned
    WHERE store_id = $1 AND item_id = unit.item_id AND serial_number = unit.serial_number)`);

/** Adds a notice for each serial number on newBills that has been sold twice without a return or a second purchase. */
export async function flagSerialNumbers(
  transaction: StoreTransaction,
  newBills: NewBill[],
): Promise<void> {
  const serialNumbers = newBills.flatMap(bill =>
    bill.lines.flatMap(line => line.serialNumbers ?? []),
  );
  if (serialNumbers.length === 0) {
    return;
  }
  const sales = await selectDuplicateSales(transaction.db, [
    transaction.storeId,
    serialNumbers,
    newBills.map(bill => bill.id),
  ]);
  await addNotices(
    transaction,
    sales.map(sale => ({kind: 'duplicateSerialNumber', ...sale})),
  );
}
