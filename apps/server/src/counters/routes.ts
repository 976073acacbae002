import {
  claimCounterSchema,
  counterSchema,
  counterSeriesSchema,
  createCounterSchema,
  updateCounterSchema,
} from '@counterfoil/domain/schemas';
import type {RoutePlugin} from '../context';
import {writeToStore} from '../database';
import {idParamsSchema} from '../http';
import {claimSeries} from './claimSeries';
import {createCounter, updateCounter} from './service';

export const counterRoutes: RoutePlugin = async (app, {context}) => {
  app.post(
    '/counters',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Create a counter',
        body: createCounterSchema,
        response: {200: counterSchema},
      },
    },
    ({actor, body}) =>
      writeToStore(context, actor, transaction =>
        createCounter(transaction, body),
      ),
  );

  app.patch(
    '/counters/:id',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Rename, deactivate or reactivate a counter',
        params: idParamsSchema,
        body: updateCounterSchema,
        response: {200: counterSchema},
      },
    },
    ({actor, params, body}) =>
      writeToStore(context, actor, transaction =>
        updateCounter(transaction, params.id, body),
      ),
  );

  app.post(
    '/counters/:id/claim',
    {
      config: {access: 'billing'},
      schema: {
        summary: 'Claim a bill number series for an installation',
        params: idParamsSchema,
        body: claimCounterSchema,
        response: {200: counterSeriesSchema},
      },
    },
    ({actor, params, body}) =>
      writeToStore(context, actor, transaction =>
        claimSeries(transaction, params.id, body),
      ),
  );
};
