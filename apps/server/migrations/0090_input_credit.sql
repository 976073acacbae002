-- True when only the supplier's missing GSTIN keeps has_input_credit false. A return copies its purchase's value.
ALTER TABLE purchase ADD COLUMN is_gstin_missing boolean NOT NULL DEFAULT false;

-- The columns that follow from the supplier's GSTIN are set when it is added later.
DROP TRIGGER append_only ON purchase;
CREATE TRIGGER append_only
BEFORE DELETE OR TRUNCATE OR UPDATE OF
  store_id, id, kind, linked_purchase_id, supplier_id, supplier, invoice_no, date, cost_includes_tax, is_total_rounded,
  payment_mode, subtotal, tax_total, round_off, total, request_hash, created_by, received_at
ON purchase EXECUTE FUNCTION reject_change();

-- Withdraws the credit of stored purchases in open periods, and of their returns, whose supplier has no GSTIN.
WITH withdrawn AS (
  UPDATE purchase SET has_input_credit = false, is_gstin_missing = true
  FROM purchase AS original
  JOIN store ON store.id = original.store_id
  JOIN supplier ON supplier.store_id = original.store_id AND supplier.id = original.supplier_id
  WHERE purchase.store_id = original.store_id AND coalesce(purchase.linked_purchase_id, purchase.id) = original.id
    AND store.currency = 'INR' AND original.date > coalesce(store.locked_through, '-infinity')
    AND original.has_input_credit AND original.supplier_tax_id IS NULL AND supplier.tax_id IS NULL
  RETURNING purchase.store_id, purchase.id, purchase.date
)
INSERT INTO cost_summary_queue
SELECT line.store_id, line.item_id, min(withdrawn.date), true
FROM withdrawn JOIN purchase_line AS line ON line.store_id = withdrawn.store_id AND line.purchase_id = withdrawn.id
GROUP BY 1, 2;
