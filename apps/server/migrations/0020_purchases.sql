CREATE TABLE supplier (
  store_id uuid NOT NULL REFERENCES store,
  id uuid NOT NULL,
  name text NOT NULL,
  phone text,
  tax_id text,
  state_code text,
  address text,
  opening_balance numeric(30, 2) NOT NULL,
  PRIMARY KEY (store_id, id)
);
CREATE UNIQUE INDEX supplier_by_name ON supplier (store_id, lower(name));

-- Holds purchases and purchase returns. Amounts are positive in both.
CREATE TABLE purchase (
  store_id uuid NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL,
  linked_purchase_id uuid,
  supplier_id uuid NOT NULL,
  supplier text NOT NULL,
  supplier_tax_id text,
  supplier_state_code text,
  invoice_no text NOT NULL,
  date date NOT NULL,
  is_inter_state boolean NOT NULL,
  has_input_credit boolean NOT NULL,
  cost_includes_tax boolean NOT NULL,
  is_total_rounded boolean NOT NULL,
  payment_mode text NOT NULL,
  subtotal numeric(30, 2) NOT NULL,
  tax_total numeric(30, 2) NOT NULL,
  round_off numeric(30, 2) NOT NULL,
  total numeric(30, 2) NOT NULL,
  -- Tells a retry from another request with the same id.
  request_hash text NOT NULL,
  created_by uuid NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (store_id, id),
  FOREIGN KEY (store_id, supplier_id) REFERENCES supplier,
  FOREIGN KEY (store_id, linked_purchase_id) REFERENCES purchase
);
CREATE INDEX purchase_by_date ON purchase (store_id, date, received_at, id);
CREATE INDEX purchase_by_supplier ON purchase (store_id, supplier_id);
CREATE INDEX purchase_by_linked_purchase ON purchase (store_id, linked_purchase_id) WHERE linked_purchase_id IS NOT NULL;

CREATE TABLE purchase_line (
  store_id uuid NOT NULL,
  purchase_id uuid NOT NULL,
  line_index integer NOT NULL,
  id uuid NOT NULL,
  item_id uuid NOT NULL,
  purchase_line_id uuid,
  name text NOT NULL,
  hsn text,
  zero_tax_kind text,
  unit text NOT NULL,
  pack_size numeric,
  qty numeric NOT NULL,
  cost numeric NOT NULL,
  tax_percent numeric NOT NULL,
  tax_amount numeric(30, 2) NOT NULL,
  line_total numeric(30, 2) NOT NULL,
  batch_no text,
  expiry_date date,
  serial_numbers jsonb NOT NULL,
  PRIMARY KEY (store_id, purchase_id, line_index),
  FOREIGN KEY (store_id, purchase_id) REFERENCES purchase,
  FOREIGN KEY (store_id, item_id) REFERENCES item
);
CREATE INDEX purchase_line_by_serial_number ON purchase_line USING gin (serial_numbers);

CREATE TABLE supplier_payment (
  store_id uuid NOT NULL,
  id uuid NOT NULL,
  supplier_id uuid NOT NULL,
  -- Set when the purchase or return was settled as it was recorded.
  purchase_id uuid,
  kind text NOT NULL,
  amount numeric(30, 2) NOT NULL,
  payment_mode text NOT NULL,
  date date NOT NULL,
  note text,
  created_by uuid NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (store_id, id),
  FOREIGN KEY (store_id, supplier_id) REFERENCES supplier,
  FOREIGN KEY (store_id, purchase_id) REFERENCES purchase
);
CREATE INDEX supplier_payment_by_date ON supplier_payment (store_id, date, received_at, id);
CREATE INDEX supplier_payment_by_supplier ON supplier_payment (store_id, supplier_id);

-- Everything that changes a supplier's balance. A positive amount increases what the store owes.
CREATE VIEW supplier_entry AS
SELECT store_id, supplier_id, id, kind, date, received_at, NULLIF(invoice_no, '') AS reference,
  NULL AS payment_mode, CASE kind WHEN 'purchase' THEN total ELSE -total END AS amount
FROM purchase
UNION ALL
SELECT store_id, supplier_id, id, kind, date, received_at, note,
  payment_mode, CASE kind WHEN 'refund' THEN amount ELSE -amount END
FROM supplier_payment;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON purchase EXECUTE FUNCTION reject_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON purchase_line EXECUTE FUNCTION reject_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON supplier_payment EXECUTE FUNCTION reject_change();
