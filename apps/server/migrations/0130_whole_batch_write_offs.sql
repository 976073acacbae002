ALTER TABLE stock_move ADD COLUMN is_whole_batch boolean;

-- The time of the latest move that has is_whole_batch.
ALTER TABLE item ADD COLUMN written_off_at timestamptz;
