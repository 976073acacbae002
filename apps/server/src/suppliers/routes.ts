import {createPageSchema, pageQuerySchema} from '@counterfoil/domain/paging';
import {
  supplierEntrySchema,
  supplierPaymentSchema,
  supplierProfileSchema,
  supplierSchema,
} from '@counterfoil/domain/suppliers';
import * as z from 'zod';
import type {RoutePlugin} from '../context';
import {writeToStore} from '../database';
import {idParamsSchema} from '../http';
import {readPage} from '../http/readPage';
import {listSupplierEntries, listSuppliers} from './repository';
import {createSupplierPayment, getSupplier, saveSupplier} from './service';

const entryKeySchema = z.object({position: z.int()});

export const supplierRoutes: RoutePlugin = async (app, {context}) => {
  app.get(
    '/suppliers',
    {
      config: {access: 'reporting'},
      schema: {
        summary: 'List suppliers with their balances',
        response: {200: z.object({rows: z.array(supplierSchema)})},
      },
    },
    async ({actor}) => ({rows: await listSuppliers(context.db, actor.storeId)}),
  );

  app.get(
    '/suppliers/:id',
    {
      config: {access: 'reporting'},
      schema: {
        summary: 'Get a supplier',
        params: idParamsSchema,
        response: {200: supplierSchema},
      },
    },
    ({actor, params}) => getSupplier(context.db, actor.storeId, params.id),
  );

  app.put(
    '/suppliers/:id',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Create a supplier or replace their details',
        params: idParamsSchema,
        body: supplierProfileSchema,
        response: {200: supplierSchema},
      },
    },
    ({actor, params, body}) =>
      writeToStore(context, actor, transaction =>
        saveSupplier(transaction, params.id, body),
      ),
  );

  app.get(
    '/suppliers/:id/entries',
    {
      config: {access: 'reporting'},
      schema: {
        summary:
          "List a supplier's purchases, returns and payments, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: {200: createPageSchema(supplierEntrySchema)},
      },
    },
    async ({actor, params, query}) => {
      const {id: supplierId} = await getSupplier(
        context.db,
        actor.storeId,
        params.id,
      );
      return readPage(query.cursor, entryKeySchema, (lastKey, limit) =>
        listSupplierEntries(context.db, actor.storeId, {
          supplierId,
          beforePosition: lastKey?.position,
          limit,
        }),
      );
    },
  );

  app.post(
    '/suppliers/:id/payments',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Record a payment to a supplier, or a refund from them',
        params: idParamsSchema,
        body: supplierPaymentSchema,
        response: {200: supplierSchema},
      },
    },
    ({actor, params, body}) =>
      writeToStore(context, actor, transaction =>
        createSupplierPayment(transaction, {...body, supplierId: params.id}),
      ),
  );
};
