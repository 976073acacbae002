import {TOKEN_TRANSPORT_HEADER} from '@counterfoil/domain/schemas';
import type {CookieSerializeOptions} from '@fastify/cookie';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {ServerContext} from '../context';
import {TOKEN_TTL_SECONDS} from './tokens';

const COOKIE_NAME = 'counterfoil_refresh';
const COOKIE_OPTIONS: CookieSerializeOptions = {
  path: '/auth',
  httpOnly: true,
  sameSite: 'strict',
};

// Another site cannot set a custom header, so requiring it also prevents request forgery.
function usesCookie(request: FastifyRequest): boolean {
  return request.headers[TOKEN_TRANSPORT_HEADER] === 'cookie';
}

export function readRefreshToken(
  request: FastifyRequest,
  body: {refreshToken?: string} | null | undefined,
): string | undefined {
  return usesCookie(request)
    ? request.cookies[COOKIE_NAME]
    : body?.refreshToken;
}

/** Returns the response body. For the cookie transport, refreshToken moves from the body to a cookie. */
export function deliverRefreshToken<Body extends {refreshToken?: string}>(
  {settings}: ServerContext,
  reply: FastifyReply,
  body: Body,
): Body {
  if (!body.refreshToken || !usesCookie(reply.request)) {
    return body;
  }
  reply.setCookie(COOKIE_NAME, body.refreshToken, {
    ...COOKIE_OPTIONS,
    maxAge: TOKEN_TTL_SECONDS.refreshToken,
    secure: settings.publicUrl?.startsWith('https:') || 'auto',
  });
  return {...body, refreshToken: undefined};
}

export function clearRefreshCookie(reply: FastifyReply): void {
  if (usesCookie(reply.request)) {
    reply.clearCookie(COOKIE_NAME, COOKIE_OPTIONS);
  }
}
