CREATE TABLE audit_entry (
  store_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  at timestamptz NOT NULL,
  user_id uuid NOT NULL,
  user_email text NOT NULL,
  installation_id text,
  entity text NOT NULL,
  entity_id text NOT NULL,
  entity_name text NOT NULL,
  action text NOT NULL,
  old_values jsonb,
  new_values jsonb,
  -- The updatedAt that the device sent with an item or customer. It identifies a replay.
  edited_at timestamptz,
  PRIMARY KEY (store_id, id)
);
CREATE INDEX audit_entry_by_entity ON audit_entry (store_id, entity_id);

CREATE TABLE notice (
  store_id uuid NOT NULL REFERENCES store,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  resolved_at timestamptz,
  resolved_by uuid,
  PRIMARY KEY (store_id, id)
);
CREATE INDEX notice_unresolved ON notice (store_id, created_at, id) WHERE resolved_at IS NULL;

CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'table % is append-only; % is not allowed', TG_TABLE_NAME, TG_OP;
END
$$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entry EXECUTE FUNCTION reject_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON stock_move EXECUTE FUNCTION reject_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON bill_line EXECUTE FUNCTION reject_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON credit_note EXECUTE FUNCTION reject_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON credit_note_line EXECUTE FUNCTION reject_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON customer_entry EXECUTE FUNCTION reject_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON shift_entry EXECUTE FUNCTION reject_change();
CREATE TRIGGER append_only
BEFORE DELETE OR TRUNCATE OR UPDATE OF
  store_id, id, counter_id, shift_id, customer_id, created_by, uploaded_by, created_at, received_at,
  business_date, bill_no, subtotal, tax_total, round_off, grand_total, payment_mode, payments,
  credit_amount, cash_tendered, seller, buyer, place_of_supply
ON bill EXECUTE FUNCTION reject_change();
