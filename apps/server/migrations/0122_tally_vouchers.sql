-- The vouchers that a Tally export held and that can later cease to exist.
-- It has no unique or foreign key, so that concurrent exports never wait for each other or for a push.
CREATE TABLE tally_voucher (
  store_id uuid NOT NULL,
  date date NOT NULL,
  voucher_id uuid NOT NULL,
  kind text NOT NULL
);
CREATE INDEX tally_voucher_by_date ON tally_voucher (store_id, date);
