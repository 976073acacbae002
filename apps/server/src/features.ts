import {authRoutes} from './auth/routes';
import type {JobFactory, RoutePlugin} from './context';
import {counterRoutes} from './counters/routes';
import {rootRoutes} from './http/rootRoutes';
import {createMailJobs} from './mail/jobs';
import {memberRoutes} from './members/routes';
import {storeRoutes} from './stores/routes';
import {taxRateRoutes} from './taxRates/routes';

export const ROUTE_PLUGINS: RoutePlugin[] = [
  rootRoutes,
  authRoutes,
  storeRoutes,
  memberRoutes,
  taxRateRoutes,
  counterRoutes,
];

export const JOB_FACTORIES: JobFactory[] = [createMailJobs];
