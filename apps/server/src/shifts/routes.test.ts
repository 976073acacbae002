import {randomUUID} from 'node:crypto';
import {summarizeShift} from '@counterfoil/domain/shifts';
import {afterAll, beforeEach, expect, it} from 'vitest';
import {buildCreditNotePush} from '../../../../test/support/buildCreditNotePush';
import {
  buildCancelledSale,
  buildSalesPush,
} from '../../../../test/support/builders';
import {buildShift} from '../../../../test/support/buildShift';
import {
  createTestStore,
  startTestServer,
} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

let shop, item;
beforeEach(async () => {
  shop = await createTestStore(server, {shiftsEnabled: true});
  item = await shop.addItem({price: '270'});
});

async function addShift(
  entries = [
    ['open', '500'],
    ['close', '760'],
  ],
  options = {},
) {
  const shift = buildShift(shop, entries, options);
  await shop.owner.push({shiftEntries: shift.entries});
  return {
    ...shift,
    addSale: (overrides = {}) =>
      shop.addSale({shiftId: shift.id, lines: [{item}], ...overrides}),
    getDetail: () => shop.owner.get(`/shifts/${shift.id}`),
  };
}

it('lists each shift with its own shortage, newest first', async () => {
  const closedShift = await addShift(undefined, {
    openedAt: '2025-03-10T05:00:00.000Z',
  });
  await closedShift.addSale({cashTendered: '500'});
  const openShift = await addShift([['open', '0']]);
  await shop.addSale({lines: [{item}]});

  expect((await shop.owner.get('/shifts')).rows).toMatchObject([
    {
      id: openShift.id,
      closedAt: null,
      expectedCash: '0.00',
      cashDifference: null,
    },
    {
      id: closedShift.id,
      openedByEmail: shop.owner.email,
      closedAt: '2025-03-10T05:00:00.001Z',
      expectedCash: '770.00',
      cashDifference: '-10.00',
    },
  ]);
});

it("equals the device's summary of the same records", async () => {
  const shift = await addShift([
    ['open', '500'],
    ['cashIn', '100'],
    ['cashOut', '20'],
    ['expense', '3.50'],
    ['close', '1000'],
  ]);
  const {id: customerId} = await shop.addCustomer();
  const payments = [
    {mode: 'upi', amount: '200'},
    {mode: 'cash', amount: '70'},
  ];
  const sales = await Promise.all(
    [
      {},
      {payments: []},
      {paymentMode: 'upi', payments},
      {paymentMode: 'upi', payments},
      {paymentMode: 'credit', customerId},
    ].map(shift.addSale),
  );
  const returnPush = buildCreditNotePush(sales[2], {
    shiftId: shift.id,
    refunds: payments,
  });
  const customerEntries = [
    ['payment', 'cash', '40'],
    ['payment', 'card', '40'],
    ['refund', 'cash', '15'],
  ].map(([kind, paymentMode, amount]) => ({
    ...shift.entries[0],
    id: randomUUID(),
    kind,
    amount,
    customerId,
    paymentMode,
  }));
  await shop.owner.push({...returnPush, customerEntries});

  const detail = await shift.getDetail();

  expect(detail).toMatchObject({
    billCount: 5,
    salesTotal: '1350.00',
    expectedCash: '1211.50',
  });
  expect(detail).toMatchObject(
    summarizeShift({
      shiftEntries: shift.entries,
      bills: sales.map(({bill}) => bill),
      creditNotes: returnPush.creditNotes,
      customerEntries,
    }),
  );
});

it('counts a bill that arrives after the closing count', async () => {
  const shift = await addShift();
  expect((await shift.getDetail()).cashDifference).toBe('260.00');
  await shift.addSale();
  expect((await shift.getDetail()).cashDifference).toBe('-10.00');
});

it('leaves out and names a bill that is cancelled after closing', async () => {
  const shift = await addShift();
  await shift.addSale();
  const duplicate = await shift.addSale();
  expect((await shift.getDetail()).cashDifference).toBe('-280.00');

  await shop.owner.push(buildSalesPush(buildCancelledSale(duplicate)));

  expect(await shift.getDetail()).toMatchObject({
    billCount: 1,
    cashDifference: '-10.00',
    cancelledBills: [{billNo: duplicate.bill.billNo, grandTotal: '270.00'}],
  });
});

it("filters by counter, and by the opening day in the store's time zone", async () => {
  const van = await shop.owner.post('/counters', {
    id: randomUUID(),
    name: 'Van',
  });
  const nightShift = await addShift(undefined, {
    openedAt: '2025-03-09T19:00:00.000Z',
  });
  const vanShift = await addShift(undefined, {counterId: van.id});
  const listShifts = async filter =>
    (await shop.owner.get('/shifts', filter)).rows;

  expect(
    await listShifts({from: '2025-03-10', to: '2025-03-10'}),
  ).toMatchObject([{id: nightShift.id}]);
  expect(await listShifts({counterId: van.id})).toMatchObject([
    {id: vanShift.id},
  ]);
});

it('pages through shifts with one opening time, each once', async () => {
  const options = {openedAt: '2025-03-10T05:00:00.000Z'};
  const shifts = Array.from({length: 55}, () =>
    buildShift(shop, [['open', '0']], options),
  );
  await shop.owner.push({shiftEntries: shifts.flatMap(({entries}) => entries)});

  const first = await shop.owner.get('/shifts');
  const second = await shop.owner.get('/shifts', {cursor: first.nextCursor});

  expect([...first.rows, ...second.rows].map(({id}) => id).sort()).toEqual(
    shifts.map(({id}) => id).sort(),
  );
});
