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

export async function findMemberEmail(
  db: Db,
  storeId: string,
  userId: string,
): Promise<string | undefined> {
  const member = await db
    .selectFrom('member')
    .select('email')
    .where('storeId', '=', storeId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return member?.email;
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

export async function hasSignedInOwner(
  db: Db,
  storeId: string,
): Promise<boolean> {
  const owner = await db
    .selectFrom('member')
    .innerJoin('session', 'session.userId', 'member.userId')
    .select('member.id')
    .where('member.storeId', '=', storeId)
    .where('session.storeId', '=', storeId)
    .where('role', '=', 'owner')
    .where('active', '=', true)
    .limit(1)
    .executeTakeFirst();
  return owner !== undefined;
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
