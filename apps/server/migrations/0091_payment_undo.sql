-- The payment that a refund undoes.
ALTER TABLE customer_entry ADD COLUMN payment_id uuid;

-- A stored undo names its payment only by the receipt number in its note. The first one is linked.
ALTER TABLE customer_entry DISABLE TRIGGER append_only;
UPDATE customer_entry SET payment_id = undo.payment_id
FROM (
  SELECT DISTINCT ON (payment.store_id, payment.id) refund.store_id, refund.id, payment.id AS payment_id
  FROM customer_entry AS refund
  JOIN customer_entry AS payment USING (store_id, customer_id, amount)
  WHERE refund.kind = 'refund' AND payment.kind = 'payment'
    AND strpos(refund.note, 'R-' || upper(right(payment.id::text, 8))) > 0
  ORDER BY payment.store_id, payment.id, refund.received_at, refund.id
) AS undo
WHERE customer_entry.store_id = undo.store_id AND customer_entry.id = undo.id;
ALTER TABLE customer_entry ENABLE TRIGGER append_only;

CREATE UNIQUE INDEX customer_entry_by_payment ON customer_entry (store_id, payment_id) WHERE payment_id IS NOT NULL;
