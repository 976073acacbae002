import type {
  ItemDay,
  ItemMovement,
  ItemPosition,
} from '@counterfoil/domain/accounting';
import type {IsoDate} from '@counterfoil/domain/dates';
import type {Decimal} from '@counterfoil/domain/money';
import {formatBulkInsert, prepareStatement, STORE_ID} from '../../database';

declare module '../../database/tables' {
  interface Tables {
    costSummary: {storeId: string; date: IsoDate; costOfSales: Decimal};
    costSummaryQueue: {storeId: string};
  }
}

interface StaleItem {
  itemId: string;
  listCost: Decimal | null;
  /** A date, or "-infinity" when earlierPosition is null. */
  fromDate: string;
  earlierPosition: ItemPosition | null;
}

/** A purchase row has the amounts of its lines in place of cost. */
export interface MovementRow extends ItemMovement {
  itemId: string;
  purchase: {
    kind: 'purchase' | 'purchaseReturn';
    subtotal: Decimal;
    taxTotal: Decimal;
    total: Decimal;
    hasInputCredit: boolean;
  } | null;
}

/** An item whose changes are recent needs so few rows that a batch counts it as a tenth. */
const ITEM_WEIGHT = `CASE WHEN bool_or(changes_cost) OR min(from_date) < current_date - 7 THEN 1 ELSE 0.1 END`;

/** Removes items with a total weight of $2 from the queue of store $1. An estimated cost is not kept when it may have changed. */
export const dequeueStaleItems = prepareStatement<StaleItem>(`
  WITH candidate AS (
    SELECT item_id, sum(${ITEM_WEIGHT}) OVER (ORDER BY item_id) AS total_weight
    FROM cost_summary_queue WHERE store_id = ${STORE_ID}
    GROUP BY item_id ORDER BY item_id LIMIT 10 * $2::integer
  ), entry AS (
    DELETE FROM cost_summary_queue
    WHERE store_id = ${STORE_ID} AND item_id = ANY(ARRAY(SELECT item_id FROM candidate WHERE total_weight <= $2))
    RETURNING *
  ), stale AS (
    SELECT item_id, min(from_date) AS from_date, bool_or(changes_cost) AS changes_cost FROM entry GROUP BY item_id
  )
  SELECT item_id, earlier_position,
    (SELECT cost FROM item WHERE store_id = ${STORE_ID} AND id = item_id) AS list_cost,
    CASE WHEN earlier_position IS NULL THEN '-infinity' ELSE from_date END AS from_date
  FROM stale LEFT JOIN LATERAL (
    SELECT is_cost_estimated, json_build_object(
      'isCostEstimated', is_cost_estimated, 'unitCost', unit_cost::text,
      'stockQty', stock_qty::text, 'stockValue', stock_value::text,
      'openingValue', opening_value::text, 'purchaseValue', purchase_value::text,
      'adjustmentValue', adjustment_value::text, 'soldQty', sold_qty::text,
      'salesAmount', sales_amount::text, 'costOfSales', cost_of_sales::text) AS earlier_position
    FROM item_cost_summary
    WHERE store_id = ${STORE_ID} AND item_id = stale.item_id AND date < from_date
    ORDER BY date DESC LIMIT 1
  ) AS earlier ON NOT (is_cost_estimated AND changes_cost)`);

const STALE_ITEMS = `unnest($2::uuid[], $3::date[]) AS stale (item_id, from_date)`;

const ADJUSTMENTS = `
  SELECT business_date AS date,
    CASE adjustment_reason WHEN 'opening' THEN 'opening' ELSE 'adjustment' END AS kind,
    sum(delta) AS qty, sum(round(delta * cost, 2)) FILTER (WHERE delta > 0) AS cost,
    0 AS sales_amount, true AS is_stocked, NULL::json AS purchase
  FROM stock_move
  WHERE store_id = ${STORE_ID} AND item_id = stale.item_id AND reason = 'adjust' AND business_date >= from_date
  GROUP BY 1, 2, delta > 0 AND cost IS NOT NULL`;

const PURCHASES = `
  SELECT date, 'purchase',
    sum(round(qty * coalesce(pack_size, 1), 3)) * CASE kind WHEN 'purchase' THEN 1 ELSE -1 END,
    NULL, 0,
    EXISTS (
      SELECT FROM stock_move
      WHERE store_id = ${STORE_ID} AND item_id = stale.item_id AND business_date = date
        AND reason IN ('purchase', 'return') AND ref_id = purchase_id::text),
    json_build_object(
      'kind', CASE kind WHEN 'purchase' THEN kind ELSE 'purchaseReturn' END,
      'subtotal', sum(line_total - tax_amount)::text, 'taxTotal', sum(tax_amount)::text,
      'total', sum(line_total)::text, 'hasInputCredit', has_input_credit)
  FROM purchase_line AS line
    JOIN purchase ON purchase.store_id = ${STORE_ID} AND purchase.id = purchase_id
  WHERE line.store_id = ${STORE_ID} AND line.item_id = stale.item_id AND date >= from_date
  GROUP BY date, kind, has_input_credit, 6`;

const SALES = `
  SELECT period_start, 'sale', sum(-sign * part.qty), NULL, sum(sign * part.amount), part.is_stocked, NULL
  FROM item_summary,
    LATERAL (SELECT CASE WHEN is_return THEN -1 ELSE 1 END AS sign) AS direction,
    LATERAL (VALUES (true, stocked_qty, line_total - tax_amount), (false, qty - stocked_qty, 0))
      AS part (is_stocked, qty, amount)
  WHERE store_id = ${STORE_ID} AND item_id = stale.item_id AND grain = 'day' AND period_start >= from_date
    AND (part.qty <> 0 OR part.amount <> 0)
  GROUP BY period_start, part.is_stocked`;

/** Lists the movements of store $1 for the items $2, each from its date in $3. */
export const listMovementRows = prepareStatement<MovementRow>(`
  SELECT stale.item_id, movement.*
  FROM ${STALE_ITEMS}, LATERAL (${ADJUSTMENTS} UNION ALL ${PURCHASES} UNION ALL ${SALES}) AS movement`);

/** Runs write, and adds the day_ columns of its rows, times sign, to cost_summary. */
function formatItemDayWrite(write: string, sign: 1 | -1): string {
  return `
    WITH item_day AS (${write} RETURNING date, day_opening_value, day_cost_of_sales)
    INSERT INTO cost_summary
    SELECT $1, date, ${sign} * sum(day_opening_value), ${sign} * sum(day_cost_of_sales) FROM item_day GROUP BY date
    ON CONFLICT (store_id, date) DO UPDATE SET
      opening_value = cost_summary.opening_value + excluded.opening_value,
      cost_of_sales = cost_summary.cost_of_sales + excluded.cost_of_sales`;
}

/** Takes the parameters of listMovementRows. */
export const deleteItemDays = prepareStatement(
  formatItemDayWrite(
    `DELETE FROM item_cost_summary AS summary USING ${STALE_ITEMS}
    WHERE store_id = ${STORE_ID} AND summary.item_id = ANY($2) AND summary.item_id = stale.item_id AND date >= from_date`,
    -1,
  ),
);

const ITEM_DAY_COLUMNS = {
  itemId: 'uuid',
  date: 'date',
  isCostEstimated: 'boolean',
  unitCost: 'numeric',
  stockQty: 'numeric',
  stockValue: 'numeric',
  openingValue: 'numeric',
  purchaseValue: 'numeric',
  adjustmentValue: 'numeric',
  soldQty: 'numeric',
  salesAmount: 'numeric',
  costOfSales: 'numeric',
  dayOpeningValue: 'numeric',
  dayCostOfSales: 'numeric',
} satisfies Record<keyof ItemDay | 'itemId', string>;

/** Inserts the JSON array $2 for store $1. */
export const insertItemDays = prepareStatement(
  formatItemDayWrite(
    formatBulkInsert('item_cost_summary', ITEM_DAY_COLUMNS),
    1,
  ),
);
