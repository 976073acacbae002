import {authRoutes} from './auth/routes';
import type {JobFactory, RoutePlugin} from './context';
import {counterRoutes} from './counters/routes';
import {customerMergeRoutes} from './customerRecords/routes';
import {rootRoutes} from './http/rootRoutes';
import {createMailJobs} from './mail/jobs';
import {memberRoutes} from './members/routes';
import {noticeRoutes} from './notices/routes';
import {createOfferJobs} from './offers/jobs';
import {offerRoutes} from './offers/routes';
import {receiptRoutes} from './receipt/routes';
import {smsRoutes} from './sms/routes';
import {storeRoutes} from './stores/routes';
import {syncRoutes} from './sync/routes';
import {taxRateRoutes} from './taxRates/routes';

export const ROUTE_PLUGINS: RoutePlugin[] = [
  rootRoutes,
  authRoutes,
  storeRoutes,
  memberRoutes,
  taxRateRoutes,
  counterRoutes,
  syncRoutes,
  noticeRoutes,
  customerMergeRoutes,
  smsRoutes,
  receiptRoutes,
  offerRoutes,
];

export const JOB_FACTORIES: JobFactory[] = [createMailJobs, createOfferJobs];
