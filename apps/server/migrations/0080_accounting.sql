CREATE FUNCTION sum_payments(payments jsonb, payment_mode text) RETURNS numeric
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT coalesce(sum(amount), 0)
  FROM jsonb_to_recordset(payments) AS payment (mode text, amount numeric)
  WHERE mode = payment_mode
);

CREATE INDEX bill_on_credit_by_customer ON bill (store_id, customer_id) WHERE credit_amount <> 0;
CREATE INDEX audit_entry_by_time ON audit_entry (store_id, at, id);
