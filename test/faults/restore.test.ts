import {DAY_MS} from '@counterfoil/domain/dates';
import {afterAll, expect, it} from 'vitest';
import {buildCreditNotePush} from '../support/buildCreditNotePush';
import {
  buildCancelledSale,
  buildSale,
  buildSalesPush,
} from '../support/builders';
import {
  createTestDatabase,
  createTestStore,
  createUserClient,
  dumpDatabase,
  getNoticeDetails,
  restoreDatabase,
  startTestServer,
} from '../support/server';

const REPORT_NAMES = [
  'sales-by-day',
  'sales-by-counter',
  'tax-summary',
  'stock',
  'top-items',
  'slow-items',
  'regular-customers',
];

const getDate = dayOffset =>
  new Date(Date.now() + dayOffset * DAY_MS).toISOString().slice(0, 10);
const range = {from: getDate(-2), to: getDate(2)};

function getReports(user) {
  return Promise.all(
    REPORT_NAMES.map(name => user.get(`/reports/${name}`, range)),
  );
}

const original = await startTestServer();
const shop = await createTestStore(original);
const item = await shop.addItem({stockQty: '10'});
const customer = await shop.addCustomer();
const addSale = () =>
  shop.addSale({lines: [{item, qty: '2'}], customerId: customer.id});
await Promise.all([addSale(), addSale()]);
await shop.owner.push(buildCreditNotePush(await addSale()));
await shop.owner.push(buildSalesPush(buildCancelledSale(await addSale())));
const reportsAtBackup = await getReports(shop.owner);
const backup = await dumpDatabase(original.databaseUrl);
const saleAfterBackup = await addSale();

const restoredDatabase = await createTestDatabase({isEmpty: true});
await restoreDatabase(restoredDatabase.url, backup);
const restored = await startTestServer({databaseUrl: restoredDatabase.url});
const owner = createUserClient(restored, shop.owner);

afterAll(async () => {
  await Promise.all([original.close(), restored.close()]);
  await restoredDatabase.drop();
});

it('gives the same reports from a restored pg_dump', async () => {
  expect(reportsAtBackup.map(report => report.rows.length)).not.toContain(0);
  expect(await getReports(owner)).toEqual(reportsAtBackup);
});

it('changes databaseEpoch on a restore but not on a restart', async () => {
  const {databaseEpoch} = await shop.owner.pull();
  const restarted = await startTestServer({databaseUrl: original.databaseUrl});
  const afterRestart = await createUserClient(restarted, shop.owner)
    .pull()
    .finally(restarted.close);

  expect(afterRestart.databaseEpoch).toBe(databaseEpoch);
  expect((await owner.pull()).databaseEpoch).not.toBe(databaseEpoch);
});

it('stores a sale from after the backup, and flags its number if it was issued again', async () => {
  const {billNo, counterId} = saleAfterBackup.bill;
  await owner.push(
    buildSalesPush(buildSale({billNo, counterId, lines: [{item}]})),
  );
  await owner.push(buildSalesPush(saleAfterBackup));
  expect(await getNoticeDetails({owner})).toMatchObject([
    {kind: 'duplicateBillNumber', billNo},
  ]);
});
