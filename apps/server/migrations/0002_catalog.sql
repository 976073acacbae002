CREATE TABLE tax_rate (
  store_id uuid NOT NULL REFERENCES store,
  id uuid NOT NULL,
  label text NOT NULL,
  percent numeric NOT NULL,
  PRIMARY KEY (store_id, id)
);

CREATE TABLE item (
  store_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  code text,
  unit text NOT NULL,
  price numeric NOT NULL,
  price_includes_tax boolean NOT NULL,
  tax_rate_id uuid NOT NULL,
  reorder_level numeric NOT NULL,
  active boolean NOT NULL,
  mrp numeric,
  cost numeric,
  category text,
  hsn text,
  zero_tax_kind text,
  stock_tracking text,
  warranty_months integer,
  brand text,
  author text,
  extra_codes jsonb,
  variant jsonb,
  packs jsonb,
  price_rules jsonb,
  is_quick_pick boolean,
  stock_qty numeric NOT NULL DEFAULT 0,
  -- The time of the latest move that has a counted_qty.
  counted_at timestamptz,
  updated_at timestamptz NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (store_id, id),
  FOREIGN KEY (store_id, tax_rate_id) REFERENCES tax_rate
);
CREATE INDEX item_by_change ON item (store_id, changed_at, id);

-- One row for each of an item's codes. code_key is the domain's getCodeKey(code).
CREATE TABLE item_code (
  store_id uuid NOT NULL,
  code_key text NOT NULL,
  item_id uuid NOT NULL,
  PRIMARY KEY (store_id, code_key),
  FOREIGN KEY (store_id, item_id) REFERENCES item
);

-- qty is the sum of the batch's stock moves.
CREATE TABLE item_batch (
  store_id uuid NOT NULL,
  item_id uuid NOT NULL,
  batch_no text NOT NULL,
  expiry_date date,
  qty numeric NOT NULL,
  PRIMARY KEY (store_id, item_id, batch_no),
  FOREIGN KEY (store_id, item_id) REFERENCES item
);

-- No foreign key, because its per-row check dominates a push. insertStockMoves checks item_id per set.
CREATE TABLE stock_move (
  store_id uuid NOT NULL,
  id uuid NOT NULL,
  item_id uuid NOT NULL,
  at timestamptz NOT NULL,
  business_date date NOT NULL,
  delta numeric NOT NULL,
  reason text NOT NULL,
  ref_id text,
  adjustment_reason text,
  cost numeric,
  batch_no text,
  expiry_date date,
  counted_qty numeric,
  PRIMARY KEY (store_id, id)
);
CREATE INDEX stock_move_by_item ON stock_move (store_id, item_id, at);

CREATE TABLE customer (
  store_id uuid NOT NULL REFERENCES store,
  id uuid NOT NULL,
  name text NOT NULL,
  phone text,
  -- phone in E.164 form when it is a valid number, else as typed.
  phone_key text,
  opt_in_offers boolean NOT NULL,
  address text,
  tax_id text,
  state_code text,
  credit_limit numeric(30, 2),
  price_list text,
  visit_count integer NOT NULL DEFAULT 0,
  total_spent numeric(30, 2) NOT NULL DEFAULT 0,
  balance numeric(30, 2) NOT NULL DEFAULT 0,
  last_visit_at timestamptz,
  -- Always names a customer that is not itself merged.
  merged_into_id uuid,
  updated_at timestamptz NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (store_id, id),
  FOREIGN KEY (store_id, merged_into_id) REFERENCES customer
);
CREATE INDEX customer_by_change ON customer (store_id, changed_at, id);
CREATE INDEX customer_by_phone ON customer (store_id, phone_key) WHERE phone_key IS NOT NULL;
CREATE INDEX customer_by_merge_target ON customer (store_id, merged_into_id) WHERE merged_into_id IS NOT NULL;
