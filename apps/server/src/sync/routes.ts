import {
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@counterfoil/domain/schemas';
import type {RoutePlugin} from '../context';
import {writeToStore} from '../database';
import {KeyedQueue} from '../scheduling/KeyedQueue';
import {pullChanges} from './pull/pullChanges';
import {applyParsedPush} from './push/applyPush';
import {checkPushLimits} from './push/checkPushLimits';
import {parsePush} from './push/parsePush';
import {findSingleSale, pushSingleSale} from './push/pushSingleSale';

export const syncRoutes: RoutePlugin = async (app, {context}) => {
  // The queries select exactly the documented fields, so thousands of rows need not be validated again.
  app.setSerializerCompiler(() => JSON.stringify);
  // A store's devices all pull after the same event. One at a time, they leave room for pushes.
  const pullQueue = new KeyedQueue();

  app.post(
    '/sync/push',
    {
      config: {access: 'billing'},
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Upload rows from a device',
        body: pushRequestSchema,
        response: {200: pushResponseSchema},
      },
      // parsePush validates each row, so that an invalid one is rejected alone.
      validatorCompiler: () => () => true,
    },
    async ({actor, body}) => {
      const push = parsePush(checkPushLimits(body), actor.role);
      const sale = findSingleSale(push);
      if (sale && (await pushSingleSale(context, actor, sale))) {
        return {acceptedIds: [sale.id], rejected: []};
      }
      return writeToStore(context, actor, transaction =>
        applyParsedPush(transaction, push),
      );
    },
  );

  app.get(
    '/sync/pull',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Download the rows that changed after `since`',
        querystring: pullQuerySchema,
        response: {200: pullResponseSchema},
      },
    },
    ({actor, query}) =>
      pullQueue.runTask(actor.storeId, () =>
        pullChanges(context, actor, query),
      ),
  );
};
