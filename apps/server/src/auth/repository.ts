import type {Member} from '@counterfoil/domain/schemas';
import {sql, type Insertable, type Selectable} from 'kysely';
import {prepareStatement} from '../database/statements';
import type {Db, Tables} from '../database/tables';

export type Session = Omit<Selectable<Tables['session']>, 'expiresAt'>;

export async function saveAuthCode(
  db: Db,
  authCode: Tables['authCode'],
): Promise<void> {
  await db
    .insertInto('authCode')
    .values(authCode)
    .onConflict(conflict => conflict.column('email').doUpdateSet(authCode))
    .execute();
}

/** Counts an attempt atomically. Returns false when email has no live code with attempts left. */
export async function recordCodeAttempt(
  db: Db,
  email: string,
  now: Date,
  maxAttempts: number,
): Promise<boolean> {
  const {numUpdatedRows} = await db
    .updateTable('authCode')
    .set({attemptCount: sql`attempt_count + 1`})
    .where('email', '=', email)
    .where('attemptCount', '<', maxAttempts)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Returns true for exactly one caller with the right codeHash. */
export async function deleteMatchingCode(
  db: Db,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const {numDeletedRows} = await db
    .deleteFrom('authCode')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Returns the id of the user with email. The row stays locked until the transaction ends. */
export async function upsertUser(db: Db, email: string): Promise<string> {
  const {id} = await db
    .insertInto('appUser')
    .values({email})
    .onConflict(conflict => conflict.column('email').doUpdateSet({email}))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Serializes changes to the user's membership until the transaction ends. */
export function lockUser(db: Db, userId: string): Promise<{email: string}> {
  return db
    .selectFrom('appUser')
    .select('email')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function insertSession(
  db: Db,
  session: Insertable<Tables['session']>,
): Promise<Session> {
  return db
    .insertInto('session')
    .values(session)
    .returningAll()
    .executeTakeFirstOrThrow();
}

const selectSession = prepareStatement<Session & {member: Member | null}>(`
  SELECT id, user_id, store_id, used_generation, (
    SELECT json_build_object(
      'id', id, 'storeId', store_id, 'userId', user_id, 'email', email, 'role', role, 'active', active)
    FROM member
    WHERE user_id = session.user_id AND COALESCE(store_id = session.store_id, active)
  ) AS member
  FROM session WHERE id = $1`);

/** Returns the session with its store's member or, before it has a store, the user's active one. */
export async function findSession(
  db: Db,
  sessionId: string,
): Promise<(Session & {member: Member | null}) | undefined> {
  const [session] = await selectSession(db, [sessionId]);
  return session;
}

export async function bindSessionsToStore(
  db: Db,
  userId: string,
  storeId: string,
): Promise<void> {
  await db
    .updateTable('session')
    .set({storeId})
    .where('userId', '=', userId)
    .where('storeId', 'is', null)
    .execute();
}

/** Records the use of a refresh token. Returns false when a newer one has been used. */
export async function advanceSession(
  db: Db,
  sessionId: string,
  generation: number,
  expiresAt: string,
): Promise<boolean> {
  const {numUpdatedRows} = await db
    .updateTable('session')
    .set({usedGeneration: generation, expiresAt})
    .where('id', '=', sessionId)
    .where('usedGeneration', '<=', generation)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function deleteSession(db: Db, sessionId: string): Promise<void> {
  await db.deleteFrom('session').where('id', '=', sessionId).execute();
}

export async function deleteStoreSessions(
  db: Db,
  userId: string,
  storeId: string,
): Promise<void> {
  await db
    .deleteFrom('session')
    .where('userId', '=', userId)
    .where('storeId', '=', storeId)
    .execute();
}
