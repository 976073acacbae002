-- A locked period. A document is filed by the first row with business_date <= to_date and
-- received_at <= received_through, which is a store_clock value.
CREATE TABLE gst_filing (
  store_id uuid NOT NULL REFERENCES store,
  to_date date NOT NULL,
  from_date date NOT NULL,
  period text NOT NULL,
  -- Before from_date when the return includes late documents of earlier periods.
  earliest_date date NOT NULL,
  received_through timestamptz NOT NULL,
  gstin text,
  locked_at timestamptz NOT NULL,
  locked_by text NOT NULL,
  PRIMARY KEY (store_id, to_date)
);

-- A return takes a missing HSN and the unit of a pack's contents from the item, and replaces an
-- invalid GSTIN with the customer's. These two tables keep those values as they were at the lock.
CREATE TABLE gst_filing_item (
  store_id uuid NOT NULL,
  to_date date NOT NULL,
  item_id uuid NOT NULL,
  hsn text,
  unit text NOT NULL,
  PRIMARY KEY (store_id, to_date, item_id)
);

CREATE TABLE gst_filing_customer (
  store_id uuid NOT NULL,
  to_date date NOT NULL,
  customer_id uuid NOT NULL,
  tax_id text NOT NULL,
  PRIMARY KEY (store_id, to_date, customer_id)
);

-- A number whose document never arrived. The return that holds business_date counts it as cancelled.
CREATE TABLE gst_void_number (
  store_id uuid NOT NULL,
  is_credit_note boolean NOT NULL,
  number text NOT NULL,
  business_date date NOT NULL,
  PRIMARY KEY (store_id, is_credit_note, number)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON gst_void_number EXECUTE FUNCTION reject_change();

CREATE INDEX credit_note_by_number_pattern ON credit_note (store_id, note_no text_pattern_ops);

-- INV-A-00042 has the series 'INV-A-' and the sequence 42.
CREATE FUNCTION get_number_series(number text) RETURNS text IMMUTABLE PARALLEL SAFE LANGUAGE sql
RETURN rtrim(number, '0123456789');

CREATE FUNCTION get_number_sequence(number text) RETURNS bigint IMMUTABLE PARALLEL SAFE LANGUAGE sql
RETURN ('0' || substr(number, length(get_number_series(number)) + 1))::bigint;

-- The result has as many digits as number.
CREATE FUNCTION add_to_number(number text, increment bigint) RETURNS text IMMUTABLE PARALLEL SAFE LANGUAGE sql
RETURN get_number_series(number)
  || lpad((get_number_sequence(number) + increment)::text, length(number) - length(get_number_series(number)), '0');

-- Bills and credit notes. A credit note has the parties of its bill.
CREATE VIEW gst_document AS
SELECT store_id, id, id AS bill_id, false AS is_credit_note, bill_no AS number, status = 'cancelled' AS is_cancelled,
  business_date, created_at, received_at, changed_at, subtotal, tax_total, grand_total,
  grand_total AS bill_total, seller, buyer, customer_id, place_of_supply
FROM bill
UNION ALL
SELECT note.store_id, note.id, note.bill_id, true, note.note_no, false,
  note.business_date, note.created_at, note.received_at, note.changed_at, note.subtotal, note.tax_total, note.grand_total,
  bill.grand_total, bill.seller, bill.buyer, bill.customer_id, bill.place_of_supply
FROM credit_note AS note
JOIN bill ON bill.store_id = note.store_id AND bill.id = note.bill_id;
