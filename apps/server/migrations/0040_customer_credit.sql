-- Statements and ageing read only these few of a store's rows.
CREATE INDEX credit_sale_by_customer ON bill (store_id, customer_id, business_date) INCLUDE (credit_amount)
  WHERE status = 'completed' AND credit_amount > 0;
CREATE INDEX credit_sale_by_date ON bill (store_id, business_date) INCLUDE (id, customer_id, credit_amount)
  WHERE status = 'completed' AND credit_amount > 0;
CREATE INDEX credit_refund_by_bill ON credit_note (store_id, bill_id) INCLUDE (credit_amount) WHERE credit_amount > 0;
CREATE INDEX opening_entry_by_customer ON customer_entry (store_id, customer_id) WHERE kind = 'opening';
CREATE INDEX refund_entry_by_date ON customer_entry (store_id, business_date) WHERE kind = 'refund';

-- Everything that changes a customer's balance. A positive amount increases what the customer owes.
-- The rows of a merged customer keep their customer_id.
CREATE VIEW customer_ledger AS
SELECT store_id, customer_id, id, 'sale' AS kind, business_date AS date, created_at,
  id AS bill_id, bill_no AS document_no, NULL AS payment_mode, NULL AS note, credit_amount::numeric AS amount
FROM bill WHERE status = 'completed' AND credit_amount > 0
UNION ALL
SELECT store_id, customer_id, id, 'return', business_date, created_at,
  bill_id, note_no, NULL, NULL, -credit_amount
FROM credit_note WHERE credit_amount > 0
UNION ALL
SELECT store_id, customer_id, id, kind, business_date, created_at,
  NULL, NULL, payment_mode, note, CASE kind WHEN 'payment' THEN -amount ELSE amount END
FROM customer_entry WHERE amount <> 0;
