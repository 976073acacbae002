import type {Counter} from '@counterfoil/domain/schemas';
import {sql} from 'kysely';
import type {Db, Tables} from '../database';

export type SeriesRow = Tables['counterSeries'];

const COUNTER_FIELDS = ['id', 'name', 'code', 'active', 'lastSeenAt'] as const;

/** Returns the counters in the order of their creation. */
export function listCounters(db: Db, storeId: string): Promise<Counter[]> {
  return db
    .selectFrom('counter')
    .select(COUNTER_FIELDS)
    .where('storeId', '=', storeId)
    .orderBy(sql`length(code)`)
    .orderBy('code')
    .execute();
}

export function findCounter(
  db: Db,
  storeId: string,
  id: string,
): Promise<Counter | undefined> {
  return db
    .selectFrom('counter')
    .select(COUNTER_FIELDS)
    .where('storeId', '=', storeId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function upsertCounter(
  db: Db,
  storeId: string,
  {id, code, ...fields}: Counter,
): Promise<void> {
  await db
    .insertInto('counter')
    .values({storeId, id, code, ...fields})
    .onConflict(conflict =>
      conflict.columns(['storeId', 'id']).doUpdateSet(fields),
    )
    .execute();
}

export function listSeries(db: Db, storeId: string): Promise<SeriesRow[]> {
  return db
    .selectFrom('counterSeries')
    .selectAll()
    .where('storeId', '=', storeId)
    .execute();
}

export async function upsertSeries(db: Db, series: SeriesRow): Promise<void> {
  await db
    .insertInto('counterSeries')
    .values(series)
    .onConflict(conflict =>
      conflict.columns(['storeId', 'counterCode']).doUpdateSet(series),
    )
    .execute();
}
