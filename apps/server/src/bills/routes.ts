import {
  billDetailSchema,
  billFilterSchema,
  billPageSchema,
} from '@counterfoil/domain/bills';
import * as z from 'zod';
import type {RoutePlugin} from '../context';
import {idParamsSchema} from '../http';
import {getBillDetail, listBills} from './service';

const billListQuerySchema = billFilterSchema.extend({
  cursor: z.string().optional(),
  includeTotals: z
    .stringbool()
    .default(false)
    .describe(
      'Adds the totals of the whole filter. It has no effect for a biller.',
    ),
});

export const billRoutes: RoutePlugin = async (app, {context}) => {
  app.get(
    '/bills',
    {
      config: {access: 'member'},
      schema: {
        summary: 'List bills, newest first',
        querystring: billListQuerySchema,
        response: {200: billPageSchema},
      },
    },
    ({actor, query}) =>
      listBills(context.db, actor.storeId, {
        ...query,
        includeTotals: query.includeTotals && actor.role !== 'biller',
      }),
  );

  app.get(
    '/bills/:id',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Read a bill with its lines and credit notes',
        params: idParamsSchema,
        response: {200: billDetailSchema},
      },
    },
    ({actor, params}) => getBillDetail(context.db, actor.storeId, params.id),
  );
};
