-- An uploaded file. It changes none of the store's records until it is confirmed.
CREATE TABLE import_file (
  store_id uuid NOT NULL REFERENCES store,
  id uuid NOT NULL,
  kind text NOT NULL,
  state text NOT NULL,
  headers jsonb NOT NULL,
  inferred_separator text,
  row_count integer NOT NULL,
  settings jsonb NOT NULL,
  summary jsonb NOT NULL,
  applied_chunk_count integer NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (store_id, id)
);

CREATE TABLE import_chunk (
  store_id uuid NOT NULL,
  import_id uuid NOT NULL,
  chunk_index integer NOT NULL,
  rows jsonb NOT NULL,
  skipped_rows jsonb NOT NULL DEFAULT '[]',
  PRIMARY KEY (store_id, import_id, chunk_index),
  FOREIGN KEY (store_id, import_id) REFERENCES import_file ON DELETE CASCADE
);
