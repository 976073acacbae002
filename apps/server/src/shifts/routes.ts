import {createPageSchema, pageQuerySchema} from '@counterfoil/domain/paging';
import {
  shiftDetailSchema,
  shiftFilterSchema,
  shiftSchema,
} from '@counterfoil/domain/shifts';
import type {RoutePlugin} from '../context';
import {idParamsSchema} from '../http';
import {getShiftDetail, listShifts} from './service';

export const shiftRoutes: RoutePlugin = async (app, {context: {db}}) => {
  app.get(
    '/shifts',
    {
      config: {access: 'reporting'},
      schema: {
        summary:
          'List shifts with their expected and counted cash, newest first',
        querystring: shiftFilterSchema.extend(pageQuerySchema.shape),
        response: {200: createPageSchema(shiftSchema)},
      },
    },
    ({actor, query: {cursor, ...filter}}) =>
      listShifts(db, actor.storeId, filter, cursor),
  );

  app.get(
    '/shifts/:id',
    {
      config: {access: 'reporting'},
      schema: {
        summary: 'Read a shift with its cash entries and cancelled bills',
        params: idParamsSchema,
        response: {200: shiftDetailSchema},
      },
    },
    ({actor, params}) => getShiftDetail(db, actor.storeId, params.id),
  );
};
