CREATE INDEX credit_note_void ON credit_note (store_id, bill_id) WHERE is_void;

-- The money that a void credit note paid out, by payment mode. A refund to credit moved none.
CREATE VIEW void_refund AS
SELECT store_id, md5(id || payment_mode)::uuid AS id, bill_id, shift_id, customer_id, business_date, created_at,
  note_no AS number, payment_mode, amount
FROM credit_note, LATERAL (
  SELECT mode AS payment_mode, sum(amount) AS amount
  FROM jsonb_to_recordset(refunds) AS refund (mode text, amount numeric)
  WHERE mode <> 'credit' GROUP BY mode
) AS refund
WHERE is_void;

-- The part of a cancelled bill's payments that void_refund paid back, and its cancellation therefore did not.
-- Equals the domain's listRetainedPayments. OFFSET 0 keeps the planner from reading all the bills of a shift.
CREATE VIEW retained_payment AS
SELECT store_id, md5(bill_id || payment_mode)::uuid AS id, shift_id, customer_id, business_date, created_at,
  bill_no AS number, payment_mode, least(paid_amount, refunded_amount) AS amount
FROM (
  SELECT store_id, bill_id, payment_mode, sum(amount) AS refunded_amount FROM void_refund GROUP BY 1, 2, 3
) AS refund, LATERAL (
  SELECT shift_id, customer_id, business_date, created_at, bill_no,
    CASE WHEN payments @? '$[*].mode' THEN sum_payments(payments, refund.payment_mode)
      WHEN bill.payment_mode = refund.payment_mode THEN grand_total ELSE 0 END AS paid_amount
  FROM bill WHERE bill.store_id = refund.store_id AND bill.id = refund.bill_id
  OFFSET 0
) AS bill
WHERE paid_amount > 0;
