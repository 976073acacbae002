-- The return whose period includes to_date reports every line of the item under hsn.
CREATE TABLE gst_hsn_correction (
  store_id uuid NOT NULL,
  to_date date NOT NULL,
  item_id uuid NOT NULL,
  hsn text NOT NULL,
  PRIMARY KEY (store_id, to_date, item_id),
  FOREIGN KEY (store_id, item_id) REFERENCES item
);
