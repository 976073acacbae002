import {sql, type Generated} from 'kysely';
import type {ServerContext} from '../../context';
import type {Db} from '../../database';
import {summarizeChanges} from './summarizeChanges';

declare module '../../database/tables' {
  interface Tables {
    summaryWatermark: {storeId: string; summarizedThrough: Generated<string>};
  }
}

/** Lists the stores that were written to after their last refresh: all of them, or only storeId. */
function listStaleStores(
  db: Db,
  storeId?: string,
): Promise<{storeId: string}[]> {
  const query = db
    .selectFrom('storeClock')
    .leftJoin(
      'summaryWatermark',
      'summaryWatermark.storeId',
      'storeClock.storeId',
    )
    .select('storeClock.storeId')
    .whereRef('changedAt', 'is distinct from', 'summarizedThrough');
  return (
    storeId ? query.where('storeClock.storeId', '=', storeId) : query
  ).execute();
}

/** Brings a store's summaries up to date. It does not take the store's lock, so it never delays a push. */
export async function refreshSummaries(db: Db, storeId: string): Promise<void> {
  if ((await listStaleStores(db, storeId)).length === 0) {
    return;
  }
  await db.transaction().execute(async transaction => {
    // The update changes nothing; its row lock makes concurrent refreshes run one after another.
    const {watermark} = await transaction
      .insertInto('summaryWatermark')
      .values({storeId})
      .onConflict(conflict => conflict.column('storeId').doUpdateSet({storeId}))
      // As text, because a Date drops the microseconds.
      .returning(sql<string>`summarized_through::text`.as('watermark'))
      .executeTakeFirstOrThrow();
    await summarizeChanges(transaction, storeId, watermark);
  });
}

/** Refreshes every stale store, so that no report request meets a large backlog. */
export async function refreshAllSummaries({
  db,
  log,
}: ServerContext): Promise<void> {
  for (const {storeId} of await listStaleStores(db)) {
    await refreshSummaries(db, storeId).catch(error =>
      log.warn({err: error, storeId}, 'refreshSummaries failed'),
    );
  }
}
