-- The unit that pack_size counts.
ALTER TABLE bill_line ADD COLUMN stock_unit text;

-- A filed line keeps the unit in gst_filing_item, so that its return does not change.
ALTER TABLE bill_line DISABLE TRIGGER append_only;
UPDATE bill_line SET stock_unit = item.unit
FROM item, bill
WHERE bill_line.pack_size IS NOT NULL
  AND item.store_id = bill_line.store_id AND item.id = bill_line.item_id
  AND bill.store_id = bill_line.store_id AND bill.id = bill_line.bill_id
  AND NOT EXISTS (
    SELECT FROM gst_filing
    WHERE gst_filing.store_id = bill.store_id AND bill.business_date <= to_date AND bill.received_at <= received_through);
ALTER TABLE bill_line ENABLE TRIGGER append_only;
