import type {PullQuery} from '@counterfoil/domain/schemas';
import {idSchema} from '@counterfoil/domain/validation';
import {sql} from 'kysely';
import {MAX as MAX_UUID} from 'uuid';
import * as z from 'zod';
import {formatClockValue, getFieldNames, type Db} from '../../database';

const EARLIEST_SINCE = '1970-01-01T00:00:00Z';

export const PAGE_SIZES = {
  items: 1000,
  customers: 1000,
  bills: 500,
  creditNotes: 500,
};
export type PulledTable = keyof typeof PAGE_SIZES;
const PULLED_TABLES = getFieldNames(PAGE_SIZES);

/** A position in a table's (changed_at, id) order. */
const positionSchema = z.object({
  changedAt: z.iso.datetime({offset: true}),
  id: idSchema,
});
export type Position = z.infer<typeof positionSchema>;

export const positionsSchema = z.record(z.enum(PULLED_TABLES), positionSchema);
export type Positions = z.infer<typeof positionsSchema>;

/** A scan from before billsFrom would read the whole history, so the date index finds where to start. */
async function skipOldDocuments(
  db: Db,
  storeId: string,
  table: 'bill' | 'creditNote',
  start: Position,
  billsFrom: string | undefined,
): Promise<Position> {
  if (!billsFrom || start.changedAt >= billsFrom) {
    return start;
  }
  const {changedAt} = await db
    .selectFrom('storeClock')
    .select(
      formatClockValue(sql`GREATEST(${start.changedAt}::timestamptz, (
        WITH recent AS MATERIALIZED (
          SELECT changed_at FROM ${sql.table(table)}
          WHERE store_id = store_clock.store_id AND business_date >= ${billsFrom}::date - 1
        )
        SELECT coalesce(min(changed_at) - interval '1 microsecond', store_clock.changed_at) FROM recent
      ))`).as('changedAt'),
    )
    .where('storeId', '=', storeId)
    .executeTakeFirstOrThrow();
  return {...start, changedAt};
}

export async function findFirstPositions(
  db: Db,
  storeId: string,
  {since = EARLIEST_SINCE, billsFrom}: PullQuery,
): Promise<Positions> {
  const start = {changedAt: since, id: MAX_UUID};
  return {
    items: start,
    customers: start,
    bills: await skipOldDocuments(db, storeId, 'bill', start, billsFrom),
    creditNotes: await skipOldDocuments(
      db,
      storeId,
      'creditNote',
      start,
      billsFrom,
    ),
  };
}

/**
 * Returns the positions after page, or null when no table has filled its page. There is no
 * upper bound: a row that changes during a pull moves to a later page instead of going missing.
 */
export function findNextPositions(
  positions: Positions,
  page: Record<PulledTable, Position[]>,
): Positions | null {
  if (PULLED_TABLES.every(table => page[table].length < PAGE_SIZES[table])) {
    return null;
  }
  return positionsSchema.parse(
    Object.fromEntries(
      PULLED_TABLES.map(table => [
        table,
        page[table].at(-1) ?? positions[table],
      ]),
    ),
  );
}
