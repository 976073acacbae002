import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, beforeEach, expect, it} from 'vitest';
import {buildCreditNotePush} from '../../../../test/support/buildCreditNotePush';
import {
  buildCancelledSale,
  buildSalesPush,
} from '../../../../test/support/builders';
import {
  createTestStore,
  startTestServer,
} from '../../../../test/support/server';

let server;
let shop;
let item;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.setTime('2025-03-10T12:30:00+05:30');
  shop = await createTestStore(server, {timeZone: 'Asia/Calcutta'});
  item = await shop.addItem({price: '100', stockQty: '100'});
});
afterAll(() => server.close());

function addSale(localTime, qty) {
  return shop.addSale({
    createdAt: new Date(`${localTime}:00+05:30`).toISOString(),
    lines: [{item, qty}],
  });
}

it('reports zeros for a store without bills', async () => {
  expect(await shop.owner.get('/dashboard')).toMatchObject({
    hasBills: false,
    today: {billCount: 0, averageBill: '0.00', hours: []},
    topItems: [],
  });
});

it("adds up today's completed bills by local hour, with returns apart", async () => {
  const sale = await addSale('2025-03-10T09:59', '2');
  await addSale('2025-03-10T10:00', '1');
  await addSale('2025-03-10T10:45', '1');
  await shop.owner.push(
    buildSalesPush(buildCancelledSale(await addSale('2025-03-10T11:00', '5'))),
  );
  await shop.owner.push(buildCreditNotePush(sale));

  expect(await shop.owner.get('/dashboard')).toMatchObject({
    currentHour: 12,
    today: {
      date: '2025-03-10',
      billCount: 3,
      grandTotal: '400.00',
      averageBill: '133.33',
      returnTotal: '100.00',
      netTotal: '300.00',
      hours: [
        {hour: 9, grandTotal: '200.00'},
        {hour: 10, billCount: 2},
      ],
    },
    paymentModes: [{mode: 'cash', amount: '400.00'}],
    topItems: [{itemId: item.id, netQty: '3'}],
  });
});

it('gives the same day last week in full and up to the present time', async () => {
  await addSale('2025-03-03T12:29', '1');
  await addSale('2025-03-03T12:50', '2');
  await addSale('2025-03-04T10:00', '4');

  expect(await shop.owner.get('/dashboard')).toMatchObject({
    hasBills: true,
    lastWeek: {date: '2025-03-03', grandTotal: '300.00'},
    lastWeekUntilNow: {billCount: 1, grandTotal: '100.00'},
  });
});

it('lists each active counter, also without a sale', async () => {
  await shop.owner.post('/counters', {id: randomUUID(), name: 'Van'});
  const retired = await shop.owner.post('/counters', {
    id: randomUUID(),
    name: 'Retired',
  });
  await shop.owner.patch(`/counters/${retired.id}`, {active: false});
  await addSale('2025-03-10T10:00', '1');

  expect((await shop.owner.get('/dashboard')).counters).toMatchObject([
    {name: 'Front counter', grandTotal: '100.00'},
    {name: 'Van', billCount: 0, lastSeenAt: null},
  ]);
});

it('alerts on the same items that the stock report flags', async () => {
  await addSale('2025-03-10T10:00', '101');
  await shop.addItem({stockQty: '5', reorderLevel: '5'});
  await shop.addItem({stockQty: '6', reorderLevel: '5'});
  await shop.addItem();
  await shop.addItem({active: false});
  await shop.addItem({stockTracking: 'none'});

  const {rows} = await shop.owner.get('/reports/stock');
  expect((await shop.owner.get('/dashboard')).stockAlerts).toEqual({
    negativeCount: 1,
    lowCount: 2,
    rows: rows.filter(row => row.isBelowReorderLevel),
  });
});
