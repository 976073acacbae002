-- Finds INV-A-00042 from "42".
CREATE INDEX bill_by_sequence ON bill (store_id, ltrim(split_part(bill_no, '-', -1), '0'));
CREATE INDEX bill_cancelled ON bill (store_id, business_date, created_at, id) WHERE status = 'cancelled';
