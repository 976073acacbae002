import {
  MAX_LISTED_NOTICES,
  type Notice,
  type NoticeDetails,
} from '@counterfoil/domain/notices';
import {sql} from 'kysely';
import {prepareBulkInsert, type Db, type StoreTransaction} from '../database';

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

/** Returns false when the store has no such notice. Resolving twice keeps the first resolution. */
export async function resolveNotice(
  {db, storeId, actor, now}: StoreTransaction,
  id: string,
): Promise<boolean> {
  const {numUpdatedRows} = await db
    .updateTable('notice')
    .set({
      resolvedAt: sql`COALESCE(resolved_at, ${now})`,
      resolvedBy: sql`COALESCE(resolved_by, ${actor.userId})`,
    })
    .where('storeId', '=', storeId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
