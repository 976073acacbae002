import {createPageSchema, pageQuerySchema} from '@counterfoil/domain/paging';
import {
  countedItemsQuerySchema,
  createPurchaseSchema,
  itemCountSchema,
  purchaseDetailSchema,
  purchaseFilterSchema,
  purchaseSchema,
} from '@counterfoil/domain/purchases';
import * as z from 'zod';
import type {RoutePlugin} from '../context';
import {writeToStore} from '../database';
import {idParamsSchema} from '../http';
import {readPage} from '../http/readPage';
import {listItemCounts, listPurchases} from './repository';
import {createPurchase, getPurchaseDetail} from './service';

const purchaseKeySchema = purchaseSchema.pick({id: true});

export const purchaseRoutes: RoutePlugin = async (app, {context}) => {
  app.post(
    '/purchases',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Record a purchase or a purchase return',
        body: createPurchaseSchema,
        response: {200: purchaseDetailSchema},
      },
    },
    ({actor, body}) =>
      writeToStore(context, actor, transaction =>
        createPurchase(transaction, body),
      ),
  );

  // A POST, because 1,000 ids exceed the length limit of a URL.
  app.post(
    '/purchases/counted-items',
    {
      config: {access: 'owner'},
      schema: {
        summary:
          "List a purchase's items that were counted on or after its date",
        body: countedItemsQuerySchema,
        response: {200: z.object({rows: z.array(itemCountSchema)})},
      },
    },
    async ({actor, body}) => ({
      rows: await listItemCounts(context.db, actor.storeId, body),
    }),
  );

  app.get(
    '/purchases',
    {
      config: {access: 'reporting'},
      schema: {
        summary: 'List purchases and purchase returns, newest first',
        querystring: purchaseFilterSchema.extend(pageQuerySchema.shape),
        response: {200: createPageSchema(purchaseSchema)},
      },
    },
    ({actor, query}) =>
      readPage(query.cursor, purchaseKeySchema, (lastKey, limit) =>
        listPurchases(context.db, actor.storeId, {
          ...query,
          afterId: lastKey?.id,
          limit,
        }),
      ),
  );

  app.get(
    '/purchases/:id',
    {
      config: {access: 'reporting'},
      schema: {
        summary: 'Get a purchase with its lines and returns',
        params: idParamsSchema,
        response: {200: purchaseDetailSchema},
      },
    },
    ({actor, params}) =>
      getPurchaseDetail(context.db, actor.storeId, params.id),
  );
};
