import {
  MAX_LISTED_NOTICES,
  type Notice,
  type NoticeDetails,
} from '@counterfoil/domain/notices';
import {
  matchAny,
  prepareBulkInsert,
  type Db,
  type StoreTransaction,
} from '../database';

const insertNotices = prepareBulkInsert('notice', {
  details: 'jsonb',
  createdAt: 'timestamptz',
});

/** Adds notices to the owner's "Needs attention" list. */
export function addNotices(
  transaction: StoreTransaction,
  notices: readonly NoticeDetails[],
): Promise<void> {
  return insertNotices(
    transaction,
    notices.map(details => ({details, createdAt: transaction.now})),
  );
}

export function listUnresolvedNotices(
  db: Db,
  storeId: string,
): Promise<Notice[]> {
  return db
    .selectFrom('notice')
    .select(['id', 'createdAt', 'details'])
    .where('storeId', '=', storeId)
    .where('resolvedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_LISTED_NOTICES)
    .execute();
}

export async function countUnresolvedNotices(
  db: Db,
  storeId: string,
): Promise<number> {
  const {noticeCount} = await db
    .selectFrom('notice')
    .select(db.fn.countAll<number>().as('noticeCount'))
    .where('storeId', '=', storeId)
    .where('resolvedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return noticeCount;
}

/** Ignores the ids of notices that are unknown or already resolved. */
export async function resolveNotices(
  {db, storeId, actor, now}: StoreTransaction,
  ids: readonly string[],
): Promise<void> {
  await db
    .updateTable('notice')
    .set({resolvedAt: now, resolvedBy: actor.userId})
    .where('storeId', '=', storeId)
    .where('id', '=', matchAny(ids))
    .where('resolvedAt', 'is', null)
    .execute();
}
