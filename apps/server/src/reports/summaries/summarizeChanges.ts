import {CompiledQuery} from 'kysely';
import {STORE_ID, type Db} from '../../database';
import {GRAINS} from './periods';

/** Returns an INSERT that groups source by keyColumns and adds each aggregate to its column in table. */
function formatAccumulation(
  table: string,
  keyColumns: string,
  aggregates: Record<string, string>,
  source: string,
): string {
  const columns = Object.keys(aggregates);
  const assignments = columns.map(
    column => `${column} = ${table}.${column} + excluded.${column}`,
  );
  // ORDER BY stores the rows of one period together, so that a report reads few pages.
  return `
    INSERT INTO ${table} (store_id, ${keyColumns}, ${columns.join(', ')})
    SELECT $1, ${keyColumns}, ${Object.values(aggregates).join(', ')}
    FROM ${source}
    GROUP BY ${keyColumns}
    ORDER BY ${keyColumns}
    ON CONFLICT (store_id, ${keyColumns}) DO UPDATE SET ${assignments.join(', ')}`;
}

const SUPPLY_COLUMNS = 'currency, seller_state, seller_tax_id, place_of_supply';
const BILL_SUPPLY = `
  seller->>'currency' AS currency,
  coalesce(seller->>'state', '') AS seller_state,
  coalesce(seller->>'taxId', '') AS seller_tax_id,
  coalesce(place_of_supply, '') AS place_of_supply`;

// sign is whether the bill counts now minus whether it counted at the watermark: 1, 0 or -1.
const CHANGED_DOCUMENTS = `
  SELECT id, false AS is_return, sign, business_date, counter_id, shift_id, subtotal, tax_total, grand_total,
    coalesce(
      nullif(nullif(payments, '[]'), 'null'),
      jsonb_build_array(jsonb_build_object('mode', payment_mode, 'amount', grand_total))
    ) AS payments,
    ${BILL_SUPPLY}
  FROM bill, LATERAL (
    SELECT (status = 'completed')::int
      - (received_at <= $2 AND coalesce(cancelled_at > $2, status = 'completed'))::int AS sign
  ) AS change
  WHERE store_id = ${STORE_ID} AND changed_at > $2 AND sign <> 0
  UNION ALL
  SELECT id, true, 1, business_date, counter_id, shift_id, subtotal, tax_total, grand_total, refunds, supply.*
  FROM posted_credit_note AS note, LATERAL (
    SELECT ${BILL_SUPPLY} FROM bill WHERE bill.store_id = ${STORE_ID} AND bill.id = note.bill_id
  ) AS supply
  WHERE store_id = ${STORE_ID} AND changed_at > $2`;

// Equals the domain's calculateLineDiscount.
const LINE_DISCOUNT = `
  round(unit_price * qty, 2) - round(greatest(
    unit_price * qty * (100 - coalesce(discount_percent, 0)) * 0.01
      - coalesce(discount_amount, 0) - coalesce(bill_discount_amount, 0),
    0), 2)`;

const CHANGED_LINES = `
  SELECT is_return, business_date, counter_id, item_id, ${SUPPLY_COLUMNS},
    trim_scale(tax_percent) AS tax_percent,
    stock_tracking IS DISTINCT FROM 'none' AS is_stocked,
    sign * round(qty * coalesce(pack_size, 1), 3) AS qty,
    sign * tax_amount AS tax_amount,
    sign * line_total AS line_total,
    sign * discount AS discount
  FROM document, LATERAL (
    SELECT item_id, qty, pack_size, stock_tracking, tax_percent, tax_amount, line_total, ${LINE_DISCOUNT} AS discount
    FROM bill_line
    WHERE NOT is_return AND store_id = ${STORE_ID} AND bill_id = document.id
    UNION ALL
    SELECT item_id, qty, pack_size, stock_tracking, tax_percent, tax_amount, line_total, 0
    FROM credit_note_line
    WHERE is_return AND store_id = ${STORE_ID} AND credit_note_id = document.id
  ) AS document_line`;

const PAYMENTS_BY_MODE = `LATERAL (
  SELECT mode, sum(amount) AS amount
  FROM jsonb_to_recordset(payments) AS part (mode text, amount numeric(30, 2))
  GROUP BY mode) AS payment`;

const ACCUMULATIONS = [
  formatAccumulation(
    'sales_summary',
    'business_date, counter_id, is_return',
    {
      document_count: 'sum(sign)',
      subtotal: 'sum(sign * subtotal)',
      tax_total: 'sum(sign * tax_total)',
      grand_total: 'sum(sign * grand_total)',
      discount_total: 'sum(discount)',
      round_up_total:
        'sum(sign * greatest(grand_total - subtotal - tax_total, 0))',
    },
    `(SELECT business_date, counter_id, is_return, sign, subtotal, tax_total, grand_total, 0 AS discount
      FROM document
      UNION ALL
      SELECT business_date, counter_id, is_return, 0, 0, 0, 0, discount
      FROM line WHERE discount <> 0) AS entry`,
  ),
  formatAccumulation(
    'payment_summary',
    'business_date, counter_id, is_return, mode',
    {document_count: 'sum(sign)', amount: 'sum(sign * amount)'},
    `document, ${PAYMENTS_BY_MODE}`,
  ),
  formatAccumulation(
    'shift_cash_summary',
    'shift_id',
    {amount: 'sum(CASE WHEN is_return THEN -amount ELSE sign * amount END)'},
    `document, ${PAYMENTS_BY_MODE} WHERE shift_id IS NOT NULL AND mode = 'cash'`,
  ),
  formatAccumulation(
    'tax_summary',
    `business_date, is_return, tax_percent, ${SUPPLY_COLUMNS}`,
    {
      taxable_amount: 'sum(line_total - tax_amount)',
      tax_amount: 'sum(tax_amount)',
    },
    'line',
  ),
  formatAccumulation(
    'item_summary',
    'grain, period_start, item_id, is_return',
    {
      qty: 'sum(qty)',
      stocked_qty: 'coalesce(sum(qty) FILTER (WHERE is_stocked), 0)',
      line_total: 'sum(line_total)',
      tax_amount: 'sum(tax_amount)',
    },
    `line, unnest('{${GRAINS.join(',')}}'::text[]) AS grain,
      LATERAL (SELECT date_trunc(grain, business_date::timestamp)::date AS period_start) AS period`,
  ),
];

// One statement has one snapshot, so the store_clock value covers exactly the documents that it read.
const SUMMARIZE_CHANGES = `
  WITH document AS (${CHANGED_DOCUMENTS}),
    line AS (${CHANGED_LINES}),
    ${ACCUMULATIONS.map((text, index) => `accumulation_${index} AS (${text})`).join(', ')}
  UPDATE summary_watermark
  SET summarized_through = (SELECT changed_at FROM store_clock WHERE store_id = ${STORE_ID})
  WHERE store_id = ${STORE_ID}`;

/** Adds the documents that changed after watermark to every summary. The caller holds the watermark's row lock. */
export async function summarizeChanges(
  db: Db,
  storeId: string,
  watermark: string,
): Promise<void> {
  await db.executeQuery(
    CompiledQuery.raw(SUMMARIZE_CHANGES, [storeId, watermark]),
  );
}
