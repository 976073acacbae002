import {afterAll, beforeEach, expect, it} from 'vitest';
import {buildCreditNotePush} from '../../../../../test/support/buildCreditNotePush';
import {
  buildCancelledSale,
  buildSale,
  buildSalesPush,
} from '../../../../../test/support/builders';
import {
  createTestStore,
  getStockQty,
  pullRow,
  pushForRejectionCodes,
  signInAsBiller,
  startTestServer,
} from '../../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

let shop, item, customer, sale;
beforeEach(async () => {
  shop = await createTestStore(server);
  item = await shop.addItem({stockQty: '10'});
  customer = await shop.addCustomer();
  sale = buildSale({
    counterId: shop.counter.id,
    customerId: customer.id,
    paymentMode: 'credit',
    lines: [{item, qty: '3'}],
  });
});

function pushCancellation(
  user = shop.owner,
  cancelledSale = buildCancelledSale(sale),
) {
  return pushForRejectionCodes(user, buildSalesPush(cancelledSale));
}

async function getSaleState() {
  return {
    status: (await pullRow(shop, 'bills', sale.bill)).status,
    stockQty: await getStockQty(shop, item),
  };
}

it.each([
  [['sale', 'cancel']],
  [['cancel']],
  [['cancel', 'sale']],
  [['sale', 'cancel', 'cancel', 'sale']],
])('restores stock once for arrival order %j', async steps => {
  for (const step of steps) {
    await shop.owner.push(
      buildSalesPush(step === 'sale' ? sale : buildCancelledSale(sale)),
    );
  }
  expect(await getSaleState()).toEqual({status: 'cancelled', stockQty: '10'});
  expect(await pullRow(shop, 'customers', customer)).toMatchObject({
    visitCount: 0,
    totalSpent: '0.00',
    balance: '0.00',
    lastVisitAt: null,
  });
});

it('cancels a pulled bill that has only its cancel moves', async () => {
  await shop.owner.push(buildSalesPush(sale));
  const {bills, billLines, nextSince} = await shop.owner.pull();
  await pushCancellation(
    shop.owner,
    buildCancelledSale({
      bill: {...bills[0], cancelReason: 'Wrong item'},
      lines: billLines,
      moves: [],
    }),
  );

  expect(await shop.owner.pull({since: nextSince})).toMatchObject({
    bills: [{status: 'cancelled', cancelReason: 'Wrong item'}],
    items: [{stockQty: '10'}],
  });
});

it("moves lastVisitAt back to the customer's previous bill", async () => {
  const createdAt = new Date(Date.now() - 86_400_000).toISOString();
  await shop.addSale({lines: [{item}], customerId: customer.id, createdAt});
  await pushCancellation();
  expect(await pullRow(shop, 'customers', customer)).toMatchObject({
    visitCount: 1,
    lastVisitAt: createdAt,
  });
});

it("refuses a biller's cancellation but stores the sale", async () => {
  expect(await pushCancellation(await signInAsBiller(server, shop))).toEqual([
    'FORBIDDEN',
  ]);
  expect(await getSaleState()).toEqual({status: 'completed', stockQty: '7'});
});

it('refuses a cancellation of a stored sale in a locked period', async () => {
  sale.bill.createdAt = '2025-11-10T06:00:00.000Z';
  await shop.owner.push(buildSalesPush(sale));
  await shop.owner.post('/gst/lock', {period: '2025-11'});
  expect(await pushCancellation()).toEqual(['PERIOD_LOCKED']);
  expect(await getSaleState()).toEqual({status: 'completed', stockQty: '7'});
});

it('refuses a cancellation without cancel moves', async () => {
  expect(
    await pushCancellation(shop.owner, {
      ...buildCancelledSale(sale),
      moves: sale.moves,
    }),
  ).toEqual(['MOVES_MISMATCH']);
  expect(await getSaleState()).toEqual({status: 'completed', stockQty: '7'});
});

it('refuses to cancel a bill that has a return', async () => {
  await shop.owner.push(buildSalesPush(sale));
  await shop.owner.push(buildCreditNotePush(sale));
  expect(await pushCancellation()).toEqual(['BILL_HAS_RETURN']);
  expect(await getSaleState()).toEqual({status: 'completed', stockQty: '8'});
});
