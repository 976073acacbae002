-- The last download of a period's GSTR-1.
CREATE TABLE gst_download (
  store_id uuid NOT NULL REFERENCES store,
  period text NOT NULL,
  downloaded_at timestamptz NOT NULL,
  content_hash text NOT NULL,
  -- The store's newest audit_entry in the download's snapshot, or 0.
  last_audit_id bigint NOT NULL,
  -- The store_clock value of that snapshot.
  received_through timestamptz NOT NULL,
  PRIMARY KEY (store_id, period)
);
