import {
  itemAmountsSchema,
  type BookPage,
  type BookRow,
  type ItemBookName,
} from '@counterfoil/domain/accounting';
import {idSchema} from '@counterfoil/domain/validation';
import {sql, type RawBuilder} from 'kysely';
import * as z from 'zod';
import {EXPORT_FETCH_SIZE} from '../../exports/download';
import {readPage} from '../../http/readPage';
import type {BookQuery} from '../bookQuery';

type ItemRow = BookRow<ItemBookName>;
type ItemTotals = BookPage<ItemBookName>['totals'];

const AMOUNT_FIELDS = itemAmountsSchema.keyof().options;

const EMPTY_TOTALS: ItemTotals = {
  openingValue: '0',
  purchaseValue: '0',
  adjustmentValue: '0',
  soldValue: '0',
  stockValue: '0',
  salesAmount: '0',
  costOfSales: '0',
  grossProfit: '0',
  missingCostCount: 0,
  negativeStockCount: 0,
};

const ROW_CONDITIONS: Record<ItemBookName, RawBuilder<unknown>> = {
  'stock-valuation': sql`(stock_qty, opening_value, purchase_value, adjustment_value, sold_value) <> (0, 0, 0, 0, 0)`,
  'profit-by-item': sql`(sold_qty, sales_amount, cost_of_sales) <> (0, 0, 0)`,
};

function selectLastPosition(
  isInRange: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    SELECT * FROM item_cost_summary
    WHERE store_id = item.store_id AND item_id = item.id AND ${isInRange}
    ORDER BY date DESC LIMIT 1`;
}

/** Returns the change of a running total during the period. */
function selectChange(column: string): RawBuilder<unknown> {
  return sql.raw(`(closing.${column} - coalesce(earlier.${column}, 0))`);
}

/** Opening stock that was entered during the period counts in opening_value. */
function selectItemRows(
  name: ItemBookName,
  {store, from, to, search}: BookQuery,
): RawBuilder<ItemRow> {
  // In the order of id, consecutive lookups share index pages. OFFSET 0 keeps the caller's sort after them.
  return sql`(
    SELECT * FROM (
      SELECT id, name, code, unit, closing.stock_qty, closing.stock_value,
        trim_scale(round(closing.unit_cost, 4)) AS unit_cost,
        coalesce(earlier.stock_value, 0) + ${selectChange('opening_value')} AS opening_value,
        ${selectChange('purchase_value')} AS purchase_value,
        ${selectChange('adjustment_value')} AS adjustment_value,
        ${selectChange('sold_qty')} AS sold_qty,
        ${selectChange('sales_amount')} AS sales_amount,
        ${selectChange('cost_of_sales')} AS cost_of_sales
      FROM (
        SELECT store_id, id, name, code, unit FROM item
        WHERE store_id = ${store.id} AND (strpos(lower(name), lower(${search})) > 0 OR code = ${search})
        ORDER BY id
      ) AS item
        CROSS JOIN LATERAL (${selectLastPosition(sql`date <= ${to}`)}) AS closing
        LEFT JOIN LATERAL (${selectLastPosition(sql`date < ${from}`)}) AS earlier ON true
      OFFSET 0
    ) AS figures, LATERAL (
      SELECT opening_value + purchase_value + adjustment_value - stock_value AS sold_value,
        sales_amount - cost_of_sales AS gross_profit
    ) AS derived
    WHERE ${ROW_CONDITIONS[name]})`;
}

/** A missing cost sorts below a cost of 0. */
function selectOrder({sort, direction}: BookQuery): RawBuilder<unknown> {
  const value =
    sort === 'name' ? sql`lower(name)` : sql`coalesce(${sql.ref(sort)}, -1)`;
  return sql`${value} ${sql.raw(direction)}, id`;
}

/** One statement calculates every item once, for both the page and the totals. */
export async function readItemPage(
  name: ItemBookName,
  query: BookQuery,
  cursor: string | undefined,
): Promise<BookPage<ItemBookName>> {
  const sums = AMOUNT_FIELDS.map(
    field => sql`${sql.lit(field)}, sum(${sql.ref(field)})::text`,
  );
  const page = await readPage(
    cursor,
    z.object({id: idSchema}),
    async (lastKey, limit) => {
      const {rows} = await sql<ItemRow & {totals: ItemTotals}>`
      WITH item_row AS (
        SELECT *, row_number() OVER (ORDER BY ${selectOrder(query)}) FROM ${selectItemRows(name, query)} AS item
      )
      SELECT *, (
        SELECT json_build_object(${sql.join(sums)},
          'missingCostCount', count(*) FILTER (WHERE unit_cost IS NULL),
          'negativeStockCount', count(*) FILTER (WHERE stock_qty < 0))
        FROM item_row) AS totals
      FROM item_row
      WHERE row_number > ${lastKey ? sql`(SELECT row_number FROM item_row WHERE id = ${lastKey.id})` : 0}
      ORDER BY row_number LIMIT ${limit}`.execute(query.db);
      return rows;
    },
  );
  return {...page, totals: page.rows[0]?.totals ?? EMPTY_TOTALS};
}

export function generateItemRows(
  name: ItemBookName,
  query: BookQuery,
): AsyncIterable<ItemRow> {
  return query.db
    .selectFrom(selectItemRows(name, query).as('itemRow'))
    .selectAll()
    .orderBy(selectOrder(query))
    .stream(EXPORT_FETCH_SIZE);
}
