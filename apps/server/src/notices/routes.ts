import {noticeListSchema} from '@counterfoil/domain/notices';
import type {RoutePlugin} from '../context';
import {writeToStore} from '../database';
import {createNotFoundError, idParamsSchema, NO_CONTENT} from '../http';
import {
  countUnresolvedNotices,
  listUnresolvedNotices,
  resolveNotice,
} from './repository';

export const noticeRoutes: RoutePlugin = async (app, {context}) => {
  app.get(
    '/notices',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'List the unresolved notices',
        response: {200: noticeListSchema},
      },
    },
    async ({actor}) => ({
      rows: await listUnresolvedNotices(context.db, actor.storeId),
      totalCount: await countUnresolvedNotices(context.db, actor.storeId),
    }),
  );

  app.post(
    '/notices/:id/resolve',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Mark a notice as resolved',
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({actor, params}, reply) => {
      const isFound = await writeToStore(context, actor, transaction =>
        resolveNotice(transaction, params.id),
      );
      if (!isFound) {
        throw createNotFoundError('notice', params.id);
      }
      return reply.status(204).send();
    },
  );
};
