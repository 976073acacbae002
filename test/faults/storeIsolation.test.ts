import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {afterAll, expect, it} from 'vitest';
import {
  buildAdjustMove,
  buildCancelledSale,
  buildSalesPush,
} from '../support/builders';
import {FakeSmsGateway} from '../support/FakeSmsGateway';
import {
  buildReturnPush,
  connectSocket,
  createTestStore,
  pushForRejectionCodes,
  startTestServer,
  waitUntil,
} from '../support/server';
import {buildRequest, listRoutes, sendRequest} from './routeTable';

/** Every name in the other store holds this text. */
const MARKER = 'Confidential';

const server = await startTestServer({smsGateway: new FakeSmsGateway()});
afterAll(() => server.close());

const shop = await createTestStore(server, {smsEnabled: true});
const otherShop = await createTestStore(server, {
  name: MARKER,
  smsEnabled: true,
});
const item = await otherShop.addItem({
  name: MARKER,
  stockQty: '5',
  active: false,
});
const customer = await otherShop.addCustomer({
  name: MARKER,
  phone: '+919876543210',
  optInOffers: true,
});
const shiftId = randomUUID();
const sale = await otherShop.addSale({
  lines: [{item, qty: '2', serialNumbers: ['1', '2']}],
  customerId: customer.id,
  paymentMode: 'credit',
  shiftId,
});
const returnPush = buildReturnPush(sale, {reason: MARKER});
const {createdAt, counterId} = sale.bill;
await otherShop.owner.push({
  ...returnPush,
  shiftEntries: [
    {
      id: shiftId,
      shiftId,
      counterId,
      createdAt,
      kind: 'open',
      amount: '1',
      note: MARKER,
    },
  ],
});
await otherShop.owner.post('/purchases', {
  id: randomUUID(),
  kind: 'purchase',
  supplier: MARKER,
  invoiceNo: MARKER,
  date: createdAt.slice(0, 10),
  lines: [{id: randomUUID(), itemId: item.id, qty: '1', cost: '1'}],
});

/** Reads the other store's rows from every table of entities. */
async function readOtherStoreRows() {
  const {rows: tables} = await sql`
    SELECT table_name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name IN ('store_id', 'id')
    GROUP BY 1 HAVING count(*) = 2 ORDER BY 1`.execute(server.db);
  const rows = await server.db
    .selectFrom('store')
    .selectAll()
    .where('id', '=', otherShop.store.id)
    .execute();
  for (const {tableName} of tables) {
    rows.push(
      ...(await server.db
        .selectFrom(tableName)
        .selectAll()
        .where('storeId', '=', otherShop.store.id)
        .orderBy('id')
        .execute()),
    );
  }
  return rows;
}

const otherStoreRows = await readOtherStoreRows();
const otherStoreIds = otherStoreRows
  .map(row => row.id)
  .filter(id => typeof id === 'string');

it.each(listRoutes(server).filter(route => route.access !== 'public'))(
  "$title neither reads nor changes another store's rows",
  async route => {
    // PUT creates the row in the caller's own store.
    const addressesRow =
      /\{(id|\w+Id)\}/.test(route.path) && route.method !== 'PUT';
    for (const id of otherStoreIds) {
      const {status, body} = await sendRequest(
        shop.owner,
        route,
        buildRequest(route, id),
      );
      expect(status, JSON.stringify(body)).toBeLessThan(500);
      expect(JSON.stringify(body ?? '')).not.toContain(MARKER);
      if (addressesRow) {
        expect(status, JSON.stringify(body)).toBe(404);
      }
    }
    expect(await readOtherStoreRows()).toEqual(otherStoreRows);
  },
);

it("treats another store's ids in a push as unknown", async () => {
  for (const push of [
    buildSalesPush(buildCancelledSale(sale)),
    returnPush,
    {items: [item]},
    {stockMoves: [buildAdjustMove(item, '1')]},
  ]) {
    const {owner} = await createTestStore(server);
    expect(await pushForRejectionCodes(owner, push)).toEqual([
      'UNKNOWN_REFERENCE',
    ]);
  }
  expect(await readOtherStoreRows()).toEqual(otherStoreRows);
});

it("does not send a store's events to another store's sockets", async () => {
  const [idleShop, busyShop] = [
    await createTestStore(server),
    await createTestStore(server),
  ];
  const busy = await connectSocket(server, busyShop.owner);
  const changeBusyShop = async () => {
    const {changeCount} = busy;
    await busyShop.addItem();
    await waitUntil(() => busy.changeCount > changeCount);
  };
  // Events arrive in order, so these two follow any that creating the idle store caused.
  await changeBusyShop();
  await changeBusyShop();

  const idle = await connectSocket(server, idleShop.owner);
  await changeBusyShop();
  await changeBusyShop();
  expect(idle.changeCount).toBe(0);
});
