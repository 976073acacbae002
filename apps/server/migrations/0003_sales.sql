CREATE TABLE bill (
  store_id uuid NOT NULL,
  id uuid NOT NULL,
  counter_id uuid NOT NULL,
  shift_id uuid,
  customer_id uuid,
  created_by uuid NOT NULL,
  uploaded_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  changed_at timestamptz NOT NULL,
  business_date date NOT NULL,
  -- Not unique: a number that was issued twice after a restore is stored and flagged.
  bill_no text NOT NULL,
  status text NOT NULL,
  cancel_reason text,
  cancelled_at timestamptz,
  sms_state text NOT NULL DEFAULT 'none',
  subtotal numeric(30, 2) NOT NULL,
  tax_total numeric(30, 2) NOT NULL,
  round_off numeric(30, 2) NOT NULL,
  grand_total numeric(30, 2) NOT NULL,
  payment_mode text NOT NULL,
  payments jsonb,
  -- The part of grand_total that was sold on credit.
  credit_amount numeric(30, 2) NOT NULL DEFAULT 0,
  cash_tendered numeric(30, 2),
  seller jsonb NOT NULL,
  buyer jsonb,
  place_of_supply text,
  PRIMARY KEY (store_id, id),
  FOREIGN KEY (store_id, counter_id) REFERENCES counter,
  FOREIGN KEY (store_id, customer_id) REFERENCES customer
);
CREATE INDEX bill_by_change ON bill (store_id, changed_at, id);
CREATE INDEX bill_by_date ON bill (store_id, business_date, created_at, id);
CREATE INDEX bill_by_number ON bill (store_id, bill_no text_pattern_ops);
CREATE INDEX bill_by_customer ON bill (store_id, customer_id, created_at) WHERE customer_id IS NOT NULL;
CREATE INDEX bill_by_shift ON bill (store_id, shift_id) WHERE shift_id IS NOT NULL;

-- No foreign keys, because their per-row checks dominate a push, which checks references per set.
CREATE TABLE bill_line (
  store_id uuid NOT NULL,
  bill_id uuid NOT NULL,
  line_index integer NOT NULL,
  id uuid NOT NULL,
  item_id uuid NOT NULL,
  name text NOT NULL,
  unit text NOT NULL,
  qty numeric NOT NULL,
  unit_price numeric NOT NULL,
  price_includes_tax boolean NOT NULL,
  tax_percent numeric NOT NULL,
  tax_amount numeric(30, 2) NOT NULL,
  line_total numeric(30, 2) NOT NULL,
  mrp numeric,
  discount_percent numeric,
  discount_amount numeric(30, 2),
  bill_discount_amount numeric(30, 2),
  hsn text,
  zero_tax_kind text,
  stock_tracking text,
  warranty_months integer,
  pack_size numeric,
  batches jsonb,
  serial_numbers jsonb,
  PRIMARY KEY (store_id, bill_id, line_index)
);
CREATE INDEX bill_line_by_serial_number ON bill_line USING gin (serial_numbers) WHERE serial_numbers IS NOT NULL;

CREATE TABLE credit_note (
  store_id uuid NOT NULL,
  id uuid NOT NULL,
  bill_id uuid NOT NULL,
  counter_id uuid NOT NULL,
  shift_id uuid,
  customer_id uuid,
  created_by uuid NOT NULL,
  uploaded_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  changed_at timestamptz NOT NULL,
  business_date date NOT NULL,
  note_no text NOT NULL,
  reason text,
  subtotal numeric(30, 2) NOT NULL,
  tax_total numeric(30, 2) NOT NULL,
  round_off numeric(30, 2) NOT NULL,
  grand_total numeric(30, 2) NOT NULL,
  refunds jsonb NOT NULL,
  -- The part of grand_total that was refunded to the customer's balance.
  credit_amount numeric(30, 2) NOT NULL DEFAULT 0,
  PRIMARY KEY (store_id, id),
  FOREIGN KEY (store_id, bill_id) REFERENCES bill,
  FOREIGN KEY (store_id, counter_id) REFERENCES counter,
  FOREIGN KEY (store_id, customer_id) REFERENCES customer
);
CREATE INDEX credit_note_by_change ON credit_note (store_id, changed_at, id);
CREATE INDEX credit_note_by_date ON credit_note (store_id, business_date, created_at, id);
CREATE INDEX credit_note_by_number ON credit_note (store_id, note_no);
CREATE INDEX credit_note_by_bill ON credit_note (store_id, bill_id);
CREATE INDEX credit_note_by_customer ON credit_note (store_id, customer_id, created_at) WHERE customer_id IS NOT NULL;
CREATE INDEX credit_note_by_shift ON credit_note (store_id, shift_id) WHERE shift_id IS NOT NULL;

CREATE TABLE credit_note_line (
  store_id uuid NOT NULL,
  credit_note_id uuid NOT NULL,
  line_index integer NOT NULL,
  id uuid NOT NULL,
  bill_line_id uuid NOT NULL,
  item_id uuid NOT NULL,
  name text NOT NULL,
  unit text NOT NULL,
  qty numeric NOT NULL,
  tax_percent numeric NOT NULL,
  tax_amount numeric(30, 2) NOT NULL,
  line_total numeric(30, 2) NOT NULL,
  hsn text,
  zero_tax_kind text,
  stock_tracking text,
  pack_size numeric,
  batches jsonb,
  serial_numbers jsonb,
  PRIMARY KEY (store_id, credit_note_id, line_index),
  FOREIGN KEY (store_id, credit_note_id) REFERENCES credit_note,
  FOREIGN KEY (store_id, item_id) REFERENCES item
);
CREATE INDEX credit_note_line_by_serial_number ON credit_note_line USING gin (serial_numbers) WHERE serial_numbers IS NOT NULL;

CREATE TABLE customer_entry (
  store_id uuid NOT NULL,
  id uuid NOT NULL,
  customer_id uuid NOT NULL,
  counter_id uuid,
  shift_id uuid,
  created_by uuid NOT NULL,
  uploaded_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  business_date date NOT NULL,
  kind text NOT NULL,
  amount numeric(30, 2) NOT NULL,
  payment_mode text,
  note text,
  PRIMARY KEY (store_id, id),
  FOREIGN KEY (store_id, counter_id) REFERENCES counter,
  FOREIGN KEY (store_id, customer_id) REFERENCES customer
);
CREATE INDEX customer_entry_by_customer ON customer_entry (store_id, customer_id, created_at);
CREATE INDEX customer_entry_by_date ON customer_entry (store_id, business_date, created_at, id);
CREATE INDEX customer_entry_by_shift ON customer_entry (store_id, shift_id) WHERE shift_id IS NOT NULL;

CREATE TABLE shift_entry (
  store_id uuid NOT NULL,
  id uuid NOT NULL,
  shift_id uuid NOT NULL,
  counter_id uuid NOT NULL,
  created_by uuid NOT NULL,
  uploaded_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  business_date date NOT NULL,
  kind text NOT NULL,
  amount numeric(30, 2) NOT NULL,
  note text,
  PRIMARY KEY (store_id, id),
  FOREIGN KEY (store_id, counter_id) REFERENCES counter
);
CREATE INDEX shift_entry_by_shift ON shift_entry (store_id, shift_id);
CREATE INDEX shift_entry_by_date ON shift_entry (store_id, business_date, created_at, id);
