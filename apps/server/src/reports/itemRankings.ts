import type {ReportRow} from '@counterfoil/domain/reports';
import {sql, type RawBuilder, type Streamable} from 'kysely';
import {toJsonb} from '../database';
import type {ReportQuery} from './reportQuery';
import {splitIntoPeriods} from './summaries/periods';

type ItemSalesRow = ReportRow<'top-items'>;
type RankingQuery = Streamable<ItemSalesRow> & {
  execute(): Promise<ItemSalesRow[]>;
};

/** Selects the signed periods that make up the range, without those that have no sales. */
function selectPeriods({
  storeId,
  from,
  to,
  today,
}: ReportQuery): RawBuilder<unknown> {
  return sql`
    SELECT period.*
    FROM jsonb_to_recordset(${toJsonb(splitIntoPeriods({from, to}, today))})
      AS period (grain text, start date, sign integer),
    LATERAL (
      SELECT FROM item_summary
      WHERE store_id = ${storeId} AND grain = period.grain AND period_start = period.start
      ORDER BY item_id LIMIT 1
    ) AS first_row`;
}

/** Selects the summary rows of each period. The figures of a row to subtract are negated. */
function selectEntries(
  {storeId}: ReportQuery,
  condition = sql`true`,
): RawBuilder<unknown> {
  // OFFSET 0 keeps one index range scan per period, whatever the planner's statistics say.
  return sql`
    SELECT item_id, is_return,
      CASE WHEN is_return = (sign < 0) THEN qty ELSE -qty END AS qty,
      CASE WHEN is_return = (sign < 0) THEN line_total ELSE -line_total END AS line_total
    FROM period, LATERAL (
      SELECT item_id, is_return, qty, line_total FROM item_summary
      WHERE store_id = ${storeId} AND grain = period.grain AND period_start = period.start AND ${condition}
      OFFSET 0
    ) AS summary`;
}

/** Adds each item's details and figures to ranking, which selects item_id, net_qty and tie_breaker. */
function selectRankedItems(
  query: ReportQuery,
  ranking: RawBuilder<unknown>,
  direction: 'ASC' | 'DESC',
): RankingQuery {
  const order = sql`net_qty ${sql.raw(direction)}, tie_breaker DESC, item_id`;
  // The subquery around storeId keeps one key lookup per item; see STORE_ID.
  // In the order of item_id, consecutive lookups share index pages.
  const rows = sql<ItemSalesRow>`
    WITH period AS MATERIALIZED (${selectPeriods(query)})
    SELECT item_id, trim_scale(net_qty) AS net_qty, details.*, figures.*
    FROM (SELECT * FROM (${ranking} ORDER BY ${order} LIMIT ${query.limit}) AS ranked ORDER BY item_id) AS ranked,
    LATERAL (
      SELECT name, code, unit,
        CASE WHEN stock_tracking IS DISTINCT FROM 'none' THEN trim_scale(stock_qty) END AS stock_qty
      FROM item WHERE store_id = (SELECT ${query.storeId}::uuid) AND id = ranked.item_id
      OFFSET 0
    ) AS details,
    LATERAL (
      SELECT trim_scale(coalesce(sum(qty) FILTER (WHERE NOT is_return), 0)) AS qty,
        trim_scale(coalesce(-sum(qty) FILTER (WHERE is_return), 0)) AS returned_qty,
        coalesce(sum(line_total), 0.00) AS net_total
      FROM (${selectEntries(query, sql`item_id = ranked.item_id`)}) AS entry
    ) AS figures
    ORDER BY ${order}`;
  return query.db
    .selectFrom(sql<ItemSalesRow>`(${rows})`.as('ranking'))
    .selectAll();
}

/** Selects item_id, net_qty and net_total of each item with an entry. */
function selectNetSales(query: ReportQuery): RawBuilder<unknown> {
  // Sorted rows are summed one item at a time. A hash table with the sums of 50,000 items would spill to disk.
  return sql`
    SELECT item_id, sum(qty) AS net_qty, sum(line_total) AS net_total
    FROM (${selectEntries(query)} ORDER BY item_id) AS entry
    GROUP BY item_id`;
}

/** Ranks the items that sold more than was returned. Among equal quantities, the largest total comes first. */
export function selectTopItems(query: ReportQuery): RankingQuery {
  const ranking = sql`
    SELECT item_id, net_qty, net_total AS tie_breaker
    FROM (${selectNetSales(query)}) AS sales WHERE net_qty > 0`;
  return selectRankedItems(query, ranking, 'DESC');
}

export function listTopItems(query: ReportQuery): Promise<ItemSalesRow[]> {
  return selectTopItems(query).execute();
}

/** Ranks all active items. Among equal quantities, the largest stock comes first. */
export function selectSlowItems(query: ReportQuery): RankingQuery {
  // A full join is never a nested loop, which for a store without statistics would sum all entries once per item.
  const ranking = sql`
    SELECT id AS item_id, coalesce(net_qty, 0) AS net_qty, stock_qty AS tie_breaker
    FROM (SELECT id, stock_qty, active FROM item WHERE store_id = ${query.storeId}) AS item
      FULL JOIN (${selectNetSales(query)}) AS sales ON sales.item_id = item.id
    WHERE coalesce(active, false)`;
  return selectRankedItems(query, ranking, 'ASC');
}
