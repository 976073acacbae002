import {sql} from 'kysely';
import type {RoutePlugin} from '../context';
import {HttpError} from './errors';
import {NO_CONTENT} from './schemas';
import {WEB_APP_PREFIX} from './webApp';

export const rootRoutes: RoutePlugin = async (app, {context}) => {
  app.get(
    '/',
    {config: {access: 'public'}, schema: {summary: 'Redirect to the web app'}},
    (_request, reply) => reply.redirect(`${WEB_APP_PREFIX}/`),
  );

  app.get(
    '/health',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Check that the database answers',
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      try {
        await sql`SELECT 1`.execute(context.db);
      } catch (error) {
        request.log.warn({err: error}, 'health check failed');
        throw new HttpError(503, 'UNAVAILABLE', 'the database does not answer');
      }
      return reply.status(204).send();
    },
  );
};
