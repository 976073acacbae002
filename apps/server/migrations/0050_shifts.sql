-- A shift has no row of its own: its "open" entry stands for it in the list of shifts.
CREATE INDEX shift_by_date ON shift_entry (store_id, business_date, created_at, shift_id) WHERE kind = 'open';
