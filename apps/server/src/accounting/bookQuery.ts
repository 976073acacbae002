import {PassThrough} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type {bookFilterSchema} from '@counterfoil/domain/accounting';
import type * as z from 'zod';
import type {Db, StoreRow} from '../database';
import {refreshSummaries} from '../reports/summaries/refreshSummaries';
import {getStoreRow} from '../stores/repository';
import {refreshCosts} from './costs/refreshCosts';

export interface StoreQuery {
  db: Db;
  store: StoreRow;
}

export type BookQuery = StoreQuery & z.output<typeof bookFilterSchema>;
export type RangeQuery = StoreQuery & Pick<BookQuery, 'from' | 'to'>;

export async function prepareStoreQuery(
  db: Db,
  storeId: string,
): Promise<StoreQuery> {
  await refreshSummaries(db, storeId);
  await refreshCosts(db, storeId);
  return {db, store: await getStoreRow(db, storeId)};
}

/** Runs read in one snapshot, so that its rows and totals agree. */
export function readInSnapshot<Query extends StoreQuery, Result>(
  query: Query,
  read: (query: Query) => Promise<Result>,
): Promise<Result> {
  return query.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async db => {
      return read({...query, db});
    });
}

/** Like readInSnapshot, for a stream. The snapshot lasts from the first value until the consumer stops. */
export async function* generateInSnapshot<Query extends StoreQuery, Value>(
  query: Query,
  generate: (query: Query) => AsyncIterable<Value>,
): AsyncGenerator<Value> {
  const values = new PassThrough({objectMode: true});
  readInSnapshot(query, snapshot => pipeline(generate(snapshot), values)).catch(
    error => values.destroy(error),
  );
  yield* values;
}
