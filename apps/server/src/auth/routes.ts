import {
  authResponseSchema,
  refreshRequestSchema,
  requestCodeSchema,
  verifyCodeSchema,
} from '@counterfoil/domain/schemas';
import type {RoutePlugin} from '../context';
import {HttpError, NO_CONTENT} from '../http';
import {endSession, refreshSession, startSession} from './sessions';
import {SignInCodes} from './SignInCodes';
import {
  clearRefreshCookie,
  deliverRefreshToken,
  readRefreshToken,
} from './tokenTransport';

export const authRoutes: RoutePlugin = async (app, {context}) => {
  const signInCodes = new SignInCodes(context);

  app.post(
    '/auth/code',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Email a sign-in code',
        body: requestCodeSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await signInCodes.sendCode(request.body.email, request.ip);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Exchange a sign-in code for tokens',
        body: verifyCodeSchema,
        response: {200: authResponseSchema},
      },
    },
    async (request, reply) => {
      const {email, code} = request.body;
      if (!(await signInCodes.redeemCode(email, code, request.ip))) {
        throw new HttpError(
          401,
          'INVALID_CODE',
          'code is wrong, used, expired or past its attempt limit',
        );
      }
      return deliverRefreshToken(
        context,
        reply,
        await startSession(context, email),
      );
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshRequestSchema.nullish(),
        response: {200: authResponseSchema},
      },
    },
    async (request, reply) => {
      const credentials = await refreshSession(
        context,
        readRefreshToken(request, request.body),
      );
      return deliverRefreshToken(context, reply, credentials);
    },
  );

  app.post(
    '/auth/logout',
    {
      config: {access: 'public'},
      schema: {
        summary: 'End the session of a refresh token',
        body: refreshRequestSchema.nullish(),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await endSession(context, readRefreshToken(request, request.body));
      clearRefreshCookie(reply);
      return reply.status(204).send();
    },
  );
};
