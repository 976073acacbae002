CREATE TABLE sms_settings (
  store_id uuid PRIMARY KEY REFERENCES store,
  dlt jsonb
);

CREATE TABLE sms_usage (
  store_id uuid NOT NULL REFERENCES store,
  date date NOT NULL,
  segment_count integer NOT NULL,
  PRIMARY KEY (store_id, date)
);

-- One row per bill or daily reminder, so that a repeated request sends nothing.
CREATE TABLE sms_request (
  store_id uuid NOT NULL REFERENCES store,
  key text NOT NULL,
  resend_id uuid,
  state text NOT NULL CHECK (state IN ('queued', 'sent', 'failed')),
  attempted_at timestamptz NOT NULL,
  PRIMARY KEY (store_id, key)
);

CREATE TABLE offer (
  store_id uuid NOT NULL REFERENCES store,
  id uuid NOT NULL,
  text text NOT NULL,
  message text NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  pause_reason text,
  -- When any instance may start a job for the offer: the end of a pause, or of the
  -- running job's lease. Null once every recipient has a result.
  resume_at timestamptz,
  PRIMARY KEY (store_id, id)
);
CREATE INDEX offer_by_time ON offer (store_id, created_at, id);
CREATE INDEX offer_by_resume_time ON offer (resume_at) WHERE resume_at IS NOT NULL;

CREATE TABLE offer_recipient (
  store_id uuid NOT NULL,
  offer_id uuid NOT NULL,
  recipient_index integer NOT NULL,
  customer_id uuid NOT NULL,
  state text NOT NULL
    CHECK (state IN ('queued', 'sending', 'sent', 'failed', 'skipped', 'unconfirmed')),
  error_code text,
  attempted_at timestamptz,
  PRIMARY KEY (store_id, offer_id, recipient_index),
  FOREIGN KEY (store_id, offer_id) REFERENCES offer,
  FOREIGN KEY (store_id, customer_id) REFERENCES customer
);
CREATE INDEX offer_recipient_by_state
  ON offer_recipient (store_id, offer_id, state, attempted_at NULLS FIRST, recipient_index);
