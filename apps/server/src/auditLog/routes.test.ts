import {randomUUID} from 'node:crypto';
import {addDaysToDate, getLocalDate} from '@counterfoil/domain/dates';
import {afterAll, expect, it} from 'vitest';
import {buildItem} from '../../../../test/support/builders';
import {parseCsv, readAllPages} from '../../../../test/support/months';
import {seedAuditedChanges} from '../../../../test/support/seedAuditedChanges';
import {
  createTestStore,
  startTestServer,
} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());
const shop = await createTestStore(server);
await seedAuditedChanges(server, shop);

async function listEntries(filter, {owner} = shop) {
  return (await readAllPages(owner, '/audit', filter)).rows;
}

it.each([
  ['item', 'update', 'price', '118', '125'],
  ['item', 'lostEdit', 'price', '125', '99'],
  ['item', 'update', 'taxRate', 'GST 18%', 'GST 5%'],
  ['item', 'update', 'code', 'TEA-1', null],
  ['item', 'adjust', 'stockQty', '10', '8'],
  ['item', 'adjust', 'adjustmentReason', null, 'damage'],
  ['taxRate', 'update', 'percent', '12', '5'],
  ['bill', 'cancel', 'cancelReason', null, 'Wrong customer'],
  ['customer', 'update', 'creditLimit', null, '5000'],
  ['customer', 'adjust', 'openingBalance', null, '750'],
  ['customer', 'merge', 'mergedInto', null, 'Asha Raman'],
  ['supplier', 'update', 'openingBalance', '0.00', '1200'],
  ['purchase', 'create', 'invoiceNo', null, 'P-1'],
  ['member', 'update', 'role', 'biller', 'accountant'],
  ['member', 'remove', 'role', 'accountant', null],
  ['store', 'update', 'billPrefix', 'INV', 'LS'],
])(
  'logs %s %s with the old and new %s',
  async (entity, action, field, oldValue, newValue) => {
    const entries = await listEntries({entity, action});

    expect(entries.flatMap(entry => entry.changes)).toContainEqual({
      field,
      oldValue,
      newValue,
    });
    expect(
      new Set(entries.map(entry => `${entry.entity} ${entry.action}`)).size,
    ).toBe(1);
  },
);

it('names the user, and the device by its counter', async () => {
  expect(await listEntries({action: 'lostEdit'})).toMatchObject([
    {
      userEmail: shop.owner.email,
      installationId: 'phone-1',
      counterLabel: 'Front counter (A)',
    },
  ]);
});

it('searches values, ignoring letter case and wildcards', async () => {
  expect(await listEntries({search: 'WRONG cust'})).toMatchObject([
    {action: 'cancel'},
  ]);
  expect(await listEntries({search: 'Wrong_'})).toEqual([]);
});

it("filters by days of the store's time zone", async () => {
  const [{at}] = await listEntries({action: 'cancel'});
  const date = getLocalDate(at, shop.store.timeZone);
  const countEntries = async dates =>
    (await listEntries({action: 'cancel', ...dates})).length;

  expect(await countEntries({from: date, to: date})).toBe(1);
  expect(await countEntries({to: addDaysToDate(date, -1)})).toBe(0);
  expect(await countEntries({from: addDaysToDate(date, 1)})).toBe(0);
});

it('exports one CSV row for each changed field', async () => {
  const rows = parseCsv(
    await shop.owner.get('/audit/export', {action: 'cancel'}),
  );

  expect(rows).toMatchObject([
    {
      User: shop.owner.email,
      'Record type': 'Bill',
      Field: 'Status',
      'Old value': 'completed',
      'New value': 'cancelled',
    },
    {Field: 'Cancel reason', 'New value': 'Wrong customer'},
  ]);
});

it('pages through entries of one transaction, newest first, and shows no other store', async () => {
  const otherShop = await createTestStore(server);
  const items = Array.from({length: 60}, () =>
    buildItem({name: randomUUID(), taxRateId: otherShop.taxRate.id}),
  );
  await otherShop.owner.push({items});

  const entries = await listEntries({entity: 'item'}, otherShop);

  expect(entries.map(entry => entry.entityName)).toEqual(
    items.map(item => item.name).reverse(),
  );
});
