-- The domain's ItemDay: an item's stock and running totals at the end of each day on which it moved.
CREATE TABLE item_cost_summary (
  store_id uuid NOT NULL,
  item_id uuid NOT NULL,
  date date NOT NULL,
  is_cost_estimated boolean NOT NULL,
  unit_cost numeric,
  stock_qty numeric NOT NULL,
  stock_value numeric NOT NULL,
  opening_value numeric NOT NULL,
  purchase_value numeric NOT NULL,
  adjustment_value numeric NOT NULL,
  sold_qty numeric NOT NULL,
  sales_amount numeric NOT NULL,
  cost_of_sales numeric NOT NULL,
  day_opening_value numeric NOT NULL,
  day_cost_of_sales numeric NOT NULL,
  PRIMARY KEY (store_id, item_id, date)
);

-- The day_ columns of item_cost_summary, summed over items.
CREATE TABLE cost_summary (
  store_id uuid NOT NULL,
  date date NOT NULL,
  opening_value numeric NOT NULL,
  cost_of_sales numeric NOT NULL,
  PRIMARY KEY (store_id, date)
);

-- The items whose item_cost_summary rows are stale from from_date on.
-- It has no unique key, so that a push never waits for a refresh that is deleting rows.
CREATE TABLE cost_summary_queue (
  store_id uuid NOT NULL,
  item_id uuid NOT NULL,
  from_date date NOT NULL,
  -- True when the change can also replace an estimated cost before from_date.
  changes_cost boolean NOT NULL
);
CREATE INDEX cost_summary_queue_by_item ON cost_summary_queue (store_id, item_id);

CREATE INDEX item_summary_by_item ON item_summary (store_id, item_id, period_start) WHERE grain = 'day';
CREATE INDEX purchase_line_by_item ON purchase_line (store_id, item_id);
CREATE INDEX stock_move_without_bill ON stock_move (store_id, item_id, business_date)
WHERE reason IN ('purchase', 'return', 'adjust');

CREATE FUNCTION enqueue_sold_items() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO cost_summary_queue
  SELECT store_id, item_id, min(period_start), false FROM new_row WHERE grain = 'day' GROUP BY 1, 2;
  RETURN NULL;
END
$$;
CREATE TRIGGER enqueue_on_insert AFTER INSERT ON item_summary
REFERENCING NEW TABLE AS new_row EXECUTE FUNCTION enqueue_sold_items();
CREATE TRIGGER enqueue_on_update AFTER UPDATE ON item_summary
REFERENCING NEW TABLE AS new_row EXECUTE FUNCTION enqueue_sold_items();

CREATE FUNCTION enqueue_purchased_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO cost_summary_queue
  SELECT store_id, NEW.item_id, date, true FROM purchase WHERE store_id = NEW.store_id AND id = NEW.purchase_id;
  RETURN NULL;
END
$$;
CREATE TRIGGER enqueue_on_insert AFTER INSERT ON purchase_line
FOR EACH ROW EXECUTE FUNCTION enqueue_purchased_item();

CREATE FUNCTION enqueue_adjusted_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO cost_summary_queue VALUES (NEW.store_id, NEW.item_id, NEW.business_date, true);
  RETURN NULL;
END
$$;
CREATE TRIGGER enqueue_on_insert AFTER INSERT ON stock_move
FOR EACH ROW WHEN (NEW.reason = 'adjust') EXECUTE FUNCTION enqueue_adjusted_item();

CREATE FUNCTION enqueue_item_with_new_cost() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO cost_summary_queue VALUES (NEW.store_id, NEW.id, 'infinity', true);
  RETURN NULL;
END
$$;
CREATE TRIGGER enqueue_on_update AFTER UPDATE OF cost ON item
FOR EACH ROW WHEN (NEW.cost IS DISTINCT FROM OLD.cost) EXECUTE FUNCTION enqueue_item_with_new_cost();
