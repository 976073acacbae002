import {addDaysToDate} from '@counterfoil/domain/dates';

const REPORT_NAMES = [
  'sales-by-day',
  'sales-by-counter',
  'payment-modes',
  'tax-summary',
  'top-items',
  'slow-items',
  'stock',
];
/** Wider than the clocks of a run can drift. */
const REPORT_RANGE_DAYS = 120;

export async function readReport({server, requestAsOwner}, name) {
  const today = server.clock.now().toISOString().slice(0, 10);
  const range = new URLSearchParams({
    from: addDaysToDate(today, -REPORT_RANGE_DAYS),
    to: addDaysToDate(today, REPORT_RANGE_DAYS),
  });
  return (await requestAsOwner('GET', `/reports/${name}?${range}`)).rows;
}

/** Reads the store's rows, through the API where a route returns them all. */
export async function readServerState(world) {
  const {server, store, requestAsOwner} = world;
  const readTable = table =>
    server.db
      .selectFrom(table)
      .selectAll()
      .where('storeId', '=', store.id)
      .execute();
  const pulled = await requestAsOwner('GET', '/sync/pull');
  const reports = {};
  for (const name of REPORT_NAMES) {
    reports[name] = await readReport(world, name);
  }
  return {
    ...pulled,
    bills: pulled.bills.map(bill => ({
      ...bill,
      lines: pulled.billLines.filter(line => line.billId === bill.id),
    })),
    stockMoves: await readTable('stockMove'),
    customerEntries: await readTable('customerEntry'),
    shiftEntries: await readTable('shiftEntry'),
    notices: (await readTable('notice')).map(notice => notice.details),
    reports,
  };
}
