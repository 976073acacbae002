import billing from '../billing.json';
import bills from '../bills.json';
import counter from '../counter.json';
import customers from '../customers.json';
import dashboard from '../dashboard.json';
import delivery from '../delivery.json';
import items from '../items.json';
import orders from '../orders.json';
import reports from '../reports.json';
import returns from '../returns.json';
import scanner from '../scanner.json';
import shifts from '../shifts.json';
import startup from '../startup';
import sync from '../sync.json';

/** The namespaces that the web app's shell, dashboard and counter need. */
export default {
  ...startup,
  billing,
  bills,
  counter,
  customers,
  dashboard,
  delivery,
  items,
  orders,
  reports,
  returns,
  scanner,
  shifts,
  sync,
};
