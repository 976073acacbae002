import account from './account.json';
import accounting from './accounting.json';
import attention from './attention.json';
import audit from './audit.json';
import billing from './billing.json';
import bills from './bills.json';
import common from './common.json';
import counter from './counter.json';
import credit from './credit.json';
import customers from './customers.json';
import dashboard from './dashboard.json';
import delivery from './delivery.json';
import errors from './errors.json';
import gst from './gst.json';
import importing from './importing.json';
import items from './items.json';
import labels from './labels.json';
import offers from './offers.json';
import orders from './orders.json';
import purchases from './purchases.json';
import reports from './reports.json';
import returns from './returns.json';
import scanner from './scanner.json';
import settings from './settings.json';
import shifts from './shifts.json';
import stock from './stock.json';
import sync from './sync.json';
import validation from './validation.json';
import web from './web.json';

export default {
  account,
  accounting,
  attention,
  audit,
  billing,
  bills,
  common,
  counter,
  credit,
  customers,
  dashboard,
  delivery,
  errors,
  gst,
  importing,
  items,
  labels,
  offers,
  orders,
  purchases,
  reports,
  returns,
  scanner,
  settings,
  shifts,
  stock,
  sync,
  validation,
  web,
};
