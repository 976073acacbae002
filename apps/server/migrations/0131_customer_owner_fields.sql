-- The time of the edit that last set credit_limit and price_list. Null stands for updated_at.
ALTER TABLE customer ADD COLUMN owner_fields_updated_at timestamptz;
