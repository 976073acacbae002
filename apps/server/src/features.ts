import {accountingRoutes} from './accounting/routes';
import {auditLogRoutes} from './auditLog/routes';
import {authRoutes} from './auth/routes';
import {billRoutes} from './bills/routes';
import type {JobFactory, RoutePlugin} from './context';
import {counterRoutes} from './counters/routes';
import {ageingRoutes, statementRoutes} from './credit/routes';
import {customerMergeRoutes} from './customerRecords/routes';
import {dashboardRoutes} from './dashboard/routes';
import {exportRoutes} from './exports/routes';
import {gstRoutes} from './gst/routes';
import {rootRoutes} from './http/rootRoutes';
import {createImportJobs} from './importing/jobs';
import {importRoutes} from './importing/routes';
import {labelRoutes} from './labels/routes';
import {createMailJobs} from './mail/jobs';
import {memberRoutes} from './members/routes';
import {noticeRoutes} from './notices/routes';
import {createOfferJobs} from './offers/jobs';
import {offerRoutes} from './offers/routes';
import {purchaseRoutes} from './purchases/routes';
import {receiptRoutes} from './receipt/routes';
import {reportRoutes} from './reports/routes';
import {returnRoutes} from './returns/routes';
import {shiftRoutes} from './shifts/routes';
import {smsRoutes} from './sms/routes';
import {stockRoutes} from './stock/routes';
import {storeRoutes} from './stores/routes';
import {supplierRoutes} from './suppliers/routes';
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
  billRoutes,
  reportRoutes,
  dashboardRoutes,
  purchaseRoutes,
  supplierRoutes,
  stockRoutes,
  labelRoutes,
  auditLogRoutes,
  statementRoutes,
  ageingRoutes,
  accountingRoutes,
  shiftRoutes,
  returnRoutes,
  gstRoutes,
  importRoutes,
  exportRoutes,
];

export const JOB_FACTORIES: JobFactory[] = [
  createMailJobs,
  createOfferJobs,
  createImportJobs,
];
