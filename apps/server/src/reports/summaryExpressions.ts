import {sql, type RawBuilder} from 'kysely';
import type {ReportQuery} from './reportQuery';

export function sumSales(column: string): RawBuilder<unknown> {
  return sql`coalesce(sum(${sql.ref(column)}) FILTER (WHERE NOT is_return), 0.00)`;
}

export function sumReturns(column: string): RawBuilder<unknown> {
  return sql`coalesce(sum(${sql.ref(column)}) FILTER (WHERE is_return), 0.00)`;
}

export function sumNet(column: string): RawBuilder<unknown> {
  return sql`${sumSales(column)} - ${sumReturns(column)}`;
}

export function matchRange({
  storeId,
  from,
  to,
}: ReportQuery): RawBuilder<unknown> {
  return sql`store_id = ${storeId} AND business_date BETWEEN ${from} AND ${to}`;
}
