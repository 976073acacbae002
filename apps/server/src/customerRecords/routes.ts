import {mergeCustomerSchema} from '@counterfoil/domain/notices';
import {customerSchema} from '@counterfoil/domain/schemas';
import type {RoutePlugin} from '../context';
import {writeToStore} from '../database';
import {idParamsSchema} from '../http';
import {mergeCustomers} from './mergeCustomers';

export const customerMergeRoutes: RoutePlugin = async (app, {context}) => {
  app.post(
    '/customers/:id/merge',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Merge a customer into another',
        params: idParamsSchema,
        body: mergeCustomerSchema,
        response: {200: customerSchema},
      },
    },
    ({actor, params, body}) =>
      writeToStore(context, actor, transaction =>
        mergeCustomers(transaction, params.id, body.intoCustomerId),
      ),
  );
};
