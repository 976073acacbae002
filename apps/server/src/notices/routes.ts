import {
  noticeListSchema,
  resolveNoticesSchema,
} from '@counterfoil/domain/notices';
import type {RoutePlugin} from '../context';
import {writeToStore} from '../database';
import {NO_CONTENT} from '../http';
import {
  countUnresolvedNotices,
  listUnresolvedNotices,
  resolveNotices,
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
    '/notices/resolve',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Mark notices as resolved',
        body: resolveNoticesSchema,
        response: NO_CONTENT,
      },
    },
    async ({actor, body}, reply) => {
      await writeToStore(context, actor, transaction =>
        resolveNotices(transaction, body.noticeIds),
      );
      return reply.status(204).send();
    },
  );
};
