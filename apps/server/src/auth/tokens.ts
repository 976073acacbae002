import {randomUUID} from 'node:crypto';
import type {Member} from '@counterfoil/domain/schemas';
import {addSeconds} from 'date-fns/addSeconds';
import {jwtVerify, SignJWT, type JWTPayload} from 'jose';
import type {ServerContext} from '../context';
import {HttpError} from '../http/errors';
import type {Session} from './repository';

const ALGORITHM = 'HS256';
const MAX_CACHED_TOKEN_COUNT = 10_000;

export const TOKEN_TTL_SECONDS = {
  accessToken: 15 * 60,
  refreshToken: 180 * 24 * 60 * 60,
};
type TokenKind = keyof typeof TOKEN_TTL_SECONDS;

interface ClaimsByKind {
  accessToken: {sid: string; role?: Member['role']; storeId?: string};
  refreshToken: {sid: string; generation: number};
}

type VerifiedClaims<Kind extends TokenKind> = ClaimsByKind[Kind] & JWTPayload;

/** The claims of the access tokens that this instance has verified, by token. */
export type AccessTokenCache = Map<string, VerifiedClaims<'accessToken'>>;

export interface Credentials {
  accessToken: string;
  refreshToken: string;
  member: Member | null;
}

function signToken<Kind extends TokenKind>(
  {authKeys, clock}: ServerContext,
  kind: Kind,
  userId: string,
  claims: ClaimsByKind[Kind],
): Promise<string> {
  const now = clock.now();
  return new SignJWT(claims)
    .setProtectedHeader({alg: ALGORITHM})
    .setSubject(userId)
    .setJti(randomUUID())
    .setIssuedAt(now)
    .setExpirationTime(addSeconds(now, TOKEN_TTL_SECONDS[kind]))
    .sign(authKeys[kind]);
}

/** The role in the access token is for display; the server reads it from the database. */
export async function issueCredentials(
  context: ServerContext,
  {id: sid, userId, usedGeneration}: Session,
  member: Member | null,
): Promise<Credentials> {
  return {
    accessToken: await signToken(context, 'accessToken', userId, {
      sid,
      role: member?.role,
      storeId: member?.storeId,
    }),
    refreshToken: await signToken(context, 'refreshToken', userId, {
      sid,
      generation: usedGeneration + 1,
    }),
    member,
  };
}

export function createTokenError(kind: TokenKind): HttpError {
  return new HttpError(
    401,
    'UNAUTHORIZED',
    `${kind} is missing, invalid or expired`,
  );
}

/** Returns the claims, or null when token is missing, forged, expired or of the other kind. */
export async function verifyToken<Kind extends TokenKind>(
  {authKeys, clock}: ServerContext,
  kind: Kind,
  token = '',
): Promise<VerifiedClaims<Kind> | null> {
  try {
    const {payload} = await jwtVerify<ClaimsByKind[Kind]>(
      token,
      authKeys[kind],
      {
        algorithms: [ALGORITHM],
        currentDate: clock.now(),
      },
    );
    return payload;
  } catch {
    return null;
  }
}

/** Like verifyToken, but checks a token's signature only once, because that costs a tenth of a push. */
export async function verifyAccessToken(
  context: ServerContext,
  token = '',
): Promise<VerifiedClaims<'accessToken'> | null> {
  const {accessTokenCache, clock} = context;
  const cached = accessTokenCache.get(token);
  if (cached?.exp && clock.now().getTime() < cached.exp * 1000) {
    return cached;
  }
  const claims = await verifyToken(context, 'accessToken', token);
  if (claims) {
    if (accessTokenCache.size >= MAX_CACHED_TOKEN_COUNT) {
      accessTokenCache.clear();
    }
    accessTokenCache.set(token, claims);
  }
  return claims;
}
