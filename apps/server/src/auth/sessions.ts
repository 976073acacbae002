import type {Member} from '@counterfoil/domain/schemas';
import {addSeconds} from 'date-fns/addSeconds';
import type {ServerContext} from '../context';
import {HttpError} from '../http/errors';
import {findActiveMember} from '../members/repository';
import {
  advanceSession,
  deleteSession,
  findSession,
  insertSession,
  upsertUser,
  type Session,
} from './repository';
import {
  createTokenError,
  issueCredentials,
  TOKEN_TTL_SECONDS,
  verifyAccessToken,
  verifyToken,
  type Credentials,
} from './tokens';

/** A signed-in user. member is null until they create or join a store. */
export interface Identity {
  session: Session;
  member: Member | null;
}

function getSessionExpiry({clock}: ServerContext): string {
  return addSeconds(clock.now(), TOKEN_TTL_SECONDS.refreshToken).toISOString();
}

async function findIdentity(
  {db}: ServerContext,
  sessionId: string,
): Promise<Identity | null> {
  const row = await findSession(db, sessionId);
  if (!row) {
    return null;
  }
  const {member, ...session} = row;
  if (member && !member.active) {
    throw new HttpError(
      403,
      'MEMBER_REMOVED',
      `member ${member.id} was removed from the store`,
    );
  }
  return {session, member};
}

/** Throws a 401 for an invalid token or an ended session, and a 403 for a removed member. */
export async function authenticateToken(
  context: ServerContext,
  accessToken: string | undefined,
): Promise<Identity> {
  const claims = await verifyAccessToken(context, accessToken);
  const identity = claims && (await findIdentity(context, claims.sid));
  if (!identity) {
    throw createTokenError('accessToken');
  }
  return identity;
}

export function requireMember({member}: Identity): Member {
  if (!member) {
    throw new HttpError(
      403,
      'STORE_REQUIRED',
      'the user has no store; call POST /stores first',
    );
  }
  return member;
}

export async function startSession(
  context: ServerContext,
  email: string,
): Promise<Credentials> {
  return context.db.transaction().execute(async db => {
    const userId = await upsertUser(db, email);
    const member = await findActiveMember(db, userId);
    const session = await insertSession(db, {
      userId,
      storeId: member?.storeId,
      expiresAt: getSessionExpiry(context),
    });
    return issueCredentials(context, session, member ?? null);
  });
}

/** A refresh token stays valid until its successor is used, so a lost response signs nobody out. */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string | undefined,
): Promise<Credentials> {
  const claims = await verifyToken(context, 'refreshToken', refreshToken);
  const identity =
    claims &&
    (await advanceSession(
      context.db,
      claims.sid,
      claims.generation,
      getSessionExpiry(context),
    )) &&
    (await findIdentity(context, claims.sid));
  if (!identity) {
    throw createTokenError('refreshToken');
  }
  return issueCredentials(context, identity.session, identity.member);
}

export async function endSession(
  context: ServerContext,
  refreshToken: string | undefined,
): Promise<void> {
  const claims = await verifyToken(context, 'refreshToken', refreshToken);
  if (claims) {
    await deleteSession(context.db, claims.sid);
  }
}
