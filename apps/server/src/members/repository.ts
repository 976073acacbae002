import type {Member} from '@counterfoil/domain/schemas';
import type {Db} from '../database';

export function findActiveMember(
  db: Db,
  userId: string,
): Promise<Member | undefined> {
  return db
    .selectFrom('member')
    .selectAll()
    .where('userId', '=', userId)
    .where('active', '=', true)
    .executeTakeFirst();
}

export function findMember(
  db: Db,
  storeId: string,
  id: string,
): Promise<Member | undefined> {
  return db
    .selectFrom('member')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function listActiveMembers(db: Db, storeId: string): Promise<Member[]> {
  return db
    .selectFrom('member')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('active', '=', true)
    .orderBy('email')
    .execute();
}

export function saveMember(
  db: Db,
  member: Omit<Member, 'id'>,
): Promise<Member> {
  const {role, active} = member;
  return db
    .insertInto('member')
    .values(member)
    .onConflict(conflict =>
      conflict.columns(['userId', 'storeId']).doUpdateSet({role, active}),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}
