-- The item's own unit at the time of the purchase, which pack_size counts.
ALTER TABLE purchase_line ADD COLUMN stock_unit text;

-- The first change of unit after the purchase has the earlier unit in its old_values.
ALTER TABLE purchase_line DISABLE TRIGGER append_only;
UPDATE purchase_line SET stock_unit = coalesce((
    SELECT old_values ->> 'unit' FROM audit_entry
    WHERE audit_entry.store_id = item.store_id AND entity_id = item.id::text
      AND action = 'update' AND old_values ? 'unit' AND at > purchase.received_at
    ORDER BY audit_entry.id LIMIT 1
  ), item.unit)
FROM item, purchase
WHERE purchase_line.pack_size IS NOT NULL
  AND item.store_id = purchase_line.store_id AND item.id = purchase_line.item_id
  AND purchase.store_id = purchase_line.store_id AND purchase.id = purchase_line.purchase_id;
ALTER TABLE purchase_line ENABLE TRIGGER append_only;
