import {
  createStoreResponseSchema,
  createStoreSchema,
  storeSchema,
  updateStoreSchema,
} from '@counterfoil/domain/schemas';
import {issueCredentials} from '../auth/tokens';
import {deliverRefreshToken} from '../auth/tokenTransport';
import type {RoutePlugin} from '../context';
import {writeToStore} from '../database';
import {createNotFoundError, idParamsSchema} from '../http';
import {getInstallationId} from '../http/access';
import {toStore} from './repository';
import {createStore, updateStore} from './service';

export const storeRoutes: RoutePlugin = async (app, {context}) => {
  app.post(
    '/stores',
    {
      config: {access: 'user'},
      schema: {
        summary: 'Create a store and become its owner',
        body: createStoreSchema,
        response: {200: createStoreResponseSchema},
      },
    },
    async (request, reply) => {
      const {session} = request.identity;
      const {store, member} = await createStore(
        context,
        {userId: session.userId, installationId: getInstallationId(request)},
        request.body,
      );
      const credentials = await issueCredentials(context, session, member);
      return deliverRefreshToken(context, reply, {
        ...credentials,
        member,
        store: toStore(context, store),
      });
    },
  );

  app.patch(
    '/stores/:id',
    {
      config: {access: 'owner'},
      schema: {
        summary: "Change the store's profile and settings",
        params: idParamsSchema,
        body: updateStoreSchema,
        response: {200: storeSchema},
      },
    },
    async ({actor, params, body}) => {
      if (params.id !== actor.storeId) {
        throw createNotFoundError('store', params.id);
      }
      const store = await writeToStore(context, actor, transaction =>
        updateStore(transaction, body),
      );
      return toStore(context, store);
    },
  );
};
