-- Sums of completed bills (is_return false) and credit notes (is_return true). They hold derived
-- data only: after TRUNCATE of all six tables, the next refresh rebuilds them.

-- The summaries include each write transaction whose store_clock value is at most summarized_through.
CREATE TABLE summary_watermark (
  store_id uuid PRIMARY KEY,
  summarized_through timestamptz NOT NULL DEFAULT '-infinity'
);

CREATE TABLE sales_summary (
  store_id uuid NOT NULL,
  business_date date NOT NULL,
  counter_id uuid NOT NULL,
  is_return boolean NOT NULL,
  document_count integer NOT NULL,
  subtotal numeric NOT NULL,
  tax_total numeric NOT NULL,
  grand_total numeric NOT NULL,
  discount_total numeric NOT NULL,
  -- The sum of the positive round-offs.
  round_up_total numeric NOT NULL,
  PRIMARY KEY (store_id, business_date, counter_id, is_return)
);

CREATE TABLE payment_summary (
  store_id uuid NOT NULL,
  business_date date NOT NULL,
  counter_id uuid NOT NULL,
  is_return boolean NOT NULL,
  mode text NOT NULL,
  document_count integer NOT NULL,
  amount numeric NOT NULL,
  PRIMARY KEY (store_id, business_date, counter_id, is_return, mode)
);

-- Cash from a shift's bills, less its cash refunds.
CREATE TABLE shift_cash_summary (
  store_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  amount numeric NOT NULL,
  PRIMARY KEY (store_id, shift_id)
);

-- The four text columns decide between CGST with SGST or UTGST, and IGST. An absent value is ''.
CREATE TABLE tax_summary (
  store_id uuid NOT NULL,
  business_date date NOT NULL,
  is_return boolean NOT NULL,
  tax_percent numeric NOT NULL,
  currency text NOT NULL,
  seller_state text NOT NULL,
  seller_tax_id text NOT NULL,
  place_of_supply text NOT NULL,
  taxable_amount numeric NOT NULL,
  tax_amount numeric NOT NULL,
  PRIMARY KEY (store_id, business_date, is_return, tax_percent, currency, seller_state, seller_tax_id, place_of_supply)
);

-- Each line counts once per grain: 'day', 'month' and 'year'. qty is in the item's own unit.
CREATE TABLE item_summary (
  store_id uuid NOT NULL,
  grain text NOT NULL,
  period_start date NOT NULL,
  item_id uuid NOT NULL,
  is_return boolean NOT NULL,
  qty numeric NOT NULL,
  -- The part of qty that moved stock.
  stocked_qty numeric NOT NULL,
  line_total numeric NOT NULL,
  tax_amount numeric NOT NULL,
  PRIMARY KEY (store_id, grain, period_start, item_id, is_return)
);
