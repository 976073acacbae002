import {taxRateSchema, updateTaxRateSchema} from '@counterfoil/domain/schemas';
import type {RoutePlugin} from '../context';
import {writeToStore} from '../database';
import {idParamsSchema} from '../http';
import {createTaxRate, updateTaxRate} from './service';

export const taxRateRoutes: RoutePlugin = async (app, {context}) => {
  app.post(
    '/tax-rates',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Create a tax rate',
        body: taxRateSchema,
        response: {200: taxRateSchema},
      },
    },
    ({actor, body}) =>
      writeToStore(context, actor, transaction =>
        createTaxRate(transaction, body),
      ),
  );

  app.patch(
    '/tax-rates/:id',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Change a tax rate; existing bills keep theirs',
        params: idParamsSchema,
        body: updateTaxRateSchema,
        response: {200: taxRateSchema},
      },
    },
    ({actor, params, body}) =>
      writeToStore(context, actor, transaction =>
        updateTaxRate(transaction, params.id, body),
      ),
  );
};
