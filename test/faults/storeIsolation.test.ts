import {afterAll, expect, it} from 'vitest';
import {
  buildAdjustMove,
  buildCancelledSale,
  buildSalesPush,
} from '../support/builders';
import {FakeSmsGateway} from '../support/FakeSmsGateway';
import {
  connectSocket,
  createTestStore,
  pushForRejectionCodes,
  startTestServer,
  waitUntil,
} from '../support/server';
import {buildRequest, getBodyText, listRoutes, sendRequest} from './routeTable';
import {
  createSeededStore,
  findRowId,
  readStoreRows,
  SEEDED_TEXT,
} from './seededStore';

const NON_ZERO_AMOUNT = /[",>]-?[1-9]\d*\.\d\d[",<]/;

const server = await startTestServer({smsGateway: new FakeSmsGateway()});
afterAll(() => server.close());

const {store, item, sale, returnPush} = await createSeededStore(server);
const readOtherStoreRows = () => readStoreRows(server, store.id);
const otherStoreRows = await readOtherStoreRows();

const createEmptyStore = () =>
  createTestStore(server, {taxId: store.taxId, smsEnabled: true});
const emptyShop = await createEmptyStore();

/** Returns a request whose ids match their fields, and one for an id of each table, without repeats. */
function buildForeignRequests(route) {
  const ids = Object.values(otherStoreRows)
    .map(rows => rows[0]?.id)
    .filter(id => typeof id === 'string');
  const requests = [
    buildRequest(route, name => findRowId(otherStoreRows, name)),
    ...ids.map(id => buildRequest(route, () => id)),
  ];
  return new Map(
    requests.map(request => [JSON.stringify(request), request]),
  ).values();
}

it.each(listRoutes(server).filter(route => route.access !== 'public'))(
  "$title neither reads nor changes another store's rows",
  async route => {
    const isRead = route.method === 'GET';
    // A write may create a row under the foreign id in the caller's own store.
    const {owner} = isRead ? emptyShop : await createEmptyStore();
    const addressesRow =
      /\{(id|\w+Id)\}/.test(route.path) && route.method !== 'PUT';
    for (const request of buildForeignRequests(route)) {
      const {status, body} = await sendRequest(owner, route, request);
      const text = getBodyText(body);
      expect(status, text).toBeLessThan(500);
      expect(text).not.toContain(SEEDED_TEXT);
      if (isRead) {
        expect(text).not.toMatch(NON_ZERO_AMOUNT);
      }
      if (addressesRow) {
        expect(status, text).toBe(404);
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
