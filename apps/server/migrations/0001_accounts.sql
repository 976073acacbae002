CREATE TABLE store (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  tax_id text,
  state text NOT NULL,
  currency text NOT NULL,
  time_zone text NOT NULL,
  sms_enabled boolean NOT NULL,
  bill_prefix text NOT NULL,
  next_bill_seq integer NOT NULL,
  address text,
  phone text,
  upi_id text,
  registration text NOT NULL,
  max_biller_discount_percent numeric NOT NULL,
  shifts_enabled boolean NOT NULL,
  shop_type text,
  capabilities text[] NOT NULL,
  scale_label_layouts jsonb NOT NULL,
  locked_through date,
  created_at timestamptz NOT NULL
);

-- Every write to a store locks its row here first, so changed_at order equals commit order.
CREATE TABLE store_clock (
  store_id uuid PRIMARY KEY REFERENCES store,
  changed_at timestamptz NOT NULL DEFAULT clock_timestamp()
) WITH (fillfactor = 20);

CREATE TABLE app_user (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE
);

CREATE TABLE member (
  store_id uuid NOT NULL REFERENCES store,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES app_user,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'biller', 'accountant')),
  active boolean NOT NULL,
  PRIMARY KEY (store_id, id),
  UNIQUE (user_id, store_id)
);
CREATE UNIQUE INDEX member_active_user ON member (user_id) WHERE active;

CREATE TABLE auth_code (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE session (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES app_user,
  -- Null until the user has a store. It never changes afterwards.
  store_id uuid REFERENCES store,
  -- The generation of the newest refresh token that has been used. Older ones are invalid.
  used_generation integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX session_by_user ON session (user_id);

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limit (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE counter (
  store_id uuid NOT NULL REFERENCES store,
  id uuid NOT NULL,
  name text NOT NULL,
  code text NOT NULL,
  active boolean NOT NULL,
  last_seen_at timestamptz,
  PRIMARY KEY (store_id, id),
  UNIQUE (store_id, code)
);

CREATE TABLE counter_series (
  store_id uuid NOT NULL,
  counter_code text NOT NULL,
  counter_id uuid NOT NULL,
  installation_id text NOT NULL,
  next_bill_seq integer NOT NULL,
  next_credit_note_seq integer NOT NULL,
  claimed_at timestamptz NOT NULL,
  PRIMARY KEY (store_id, counter_code),
  UNIQUE (store_id, installation_id, counter_id),
  FOREIGN KEY (store_id, counter_id) REFERENCES counter
);
