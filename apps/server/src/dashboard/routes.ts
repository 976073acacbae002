import {dashboardSchema} from '@counterfoil/domain/dashboard';
import type {RoutePlugin} from '../context';
import {getDashboard} from './service';

export const dashboardRoutes: RoutePlugin = async (app, {context}) => {
  app.get(
    '/dashboard',
    {
      config: {access: 'reporting'},
      schema: {
        summary: "Read today's figures and those of the same day last week",
        response: {200: dashboardSchema},
      },
    },
    ({actor}) => getDashboard(context, actor.storeId),
  );
};
