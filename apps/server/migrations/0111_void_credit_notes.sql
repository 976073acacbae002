-- A credit note is void when its bill was already cancelled on arrival. The cancellation reversed the sale.
-- The value never changes, because a bill with a credit note cannot be cancelled.
ALTER TABLE credit_note ADD COLUMN is_void boolean NOT NULL DEFAULT false;

-- The credit notes that count in sums.
CREATE VIEW posted_credit_note AS SELECT * FROM credit_note WHERE NOT is_void;

CREATE OR REPLACE VIEW customer_ledger AS
SELECT store_id, customer_id, id, 'sale' AS kind, business_date AS date, created_at,
  id AS bill_id, bill_no AS document_no, NULL AS payment_mode, NULL AS note, credit_amount::numeric AS amount
FROM bill WHERE status = 'completed' AND credit_amount > 0
UNION ALL
SELECT store_id, customer_id, id, 'return', business_date, created_at,
  bill_id, note_no, NULL, NULL, -credit_amount
FROM posted_credit_note WHERE credit_amount > 0
UNION ALL
SELECT store_id, customer_id, id, kind, business_date, created_at,
  NULL, NULL, payment_mode, note, CASE kind WHEN 'payment' THEN -amount ELSE amount END
FROM customer_entry WHERE amount <> 0;

CREATE OR REPLACE VIEW gst_document AS
SELECT store_id, id, id AS bill_id, false AS is_credit_note, bill_no AS number, status = 'cancelled' AS is_cancelled,
  business_date, created_at, received_at, changed_at, subtotal, tax_total, grand_total,
  grand_total AS bill_total, seller, buyer, customer_id, place_of_supply
FROM bill
UNION ALL
SELECT note.store_id, note.id, note.bill_id, true, note.note_no, note.is_void,
  note.business_date, note.created_at, note.received_at, note.changed_at, note.subtotal, note.tax_total, note.grand_total,
  bill.grand_total, bill.seller, bill.buyer, bill.customer_id, bill.place_of_supply
FROM credit_note AS note
JOIN bill ON bill.store_id = note.store_id AND bill.id = note.bill_id;
