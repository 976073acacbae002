import {setImmediate as waitForMicrotasks} from 'node:timers/promises';
import {DAY_MS} from '@counterfoil/domain/dates';
import {describe, expect, it} from 'vitest';
import {
  buildAdjustMove,
  buildCancelledSale,
  buildItem,
  buildSale,
  buildSalesPush,
} from '../../../../test/support/builders';
import {
  addReadyClient,
  createOfflineClient,
  getLocalStockQty,
  restartTestClient,
  sellItem,
  VirtualClock,
} from '../../../../test/support/client';
import {selectItemById, selectItemCount} from '../features/catalog';
import {addShiftEntry, saveItem, selectLocalBills} from '../features/outbox';
import {syncNow} from '.';

const PULL = 'GET /sync/pull';
const OWNER = {role: 'owner'};

function advanceDays({server, services: {clock}}, dayCount) {
  clock.advanceBy(dayCount * DAY_MS);
  server.now = () => clock.now();
}

function pushSaleFromOtherDevice({counter, items, shop}) {
  const sale = buildSale({counterId: counter.id, lines: [{item: items[0]}]});
  shop.pushRows(buildSalesPush(sale), OWNER);
  return sale;
}

it('sends the nextSince that the server issued, also after a restart', async () => {
  const {dispatch, server, shop} = await restartTestClient(
    await createOfflineClient(),
  );

  await dispatch(syncNow());

  expect(server.requests.at(-1).query.since).toBe(
    shop.pullRows({}, OWNER).nextSince,
  );
});

it('applies a pull only once every page has arrived', async () => {
  const {dispatch, getState, server, shop, taxRate} =
    await createOfflineClient();
  const items = Array.from({length: 2500}, () =>
    buildItem({taxRateId: taxRate.id}),
  );
  shop.pushRows({items}, OWNER);
  const releaseFirstPage = server.delayNextResponse(PULL);
  server.dropNextResponse(PULL);
  releaseFirstPage();

  await dispatch(syncNow());
  expect(selectItemCount(getState())).toBe(1);

  await dispatch(syncNow());
  expect(selectItemCount(getState())).toBe(2501);
});

it('updates only the stock of an item that has an unsynced edit and sale', async () => {
  const {
    dispatch,
    getState,
    items: [item],
    server,
    shop,
  } = await createOfflineClient();
  const updatedAt = new Date(Date.now() + 1000).toISOString();
  shop.pushRows(
    {
      items: [{...item, name: 'Remote', updatedAt}],
      stockMoves: [buildAdjustMove(item, '5')],
    },
    OWNER,
  );
  const releaseResponse = server.delayNextResponse(PULL);
  const sync = dispatch(syncNow());
  await waitForMicrotasks();

  await dispatch(saveItem({...item, name: 'Local'}));
  await dispatch(sellItem(item, '2'));
  releaseResponse();
  await sync;

  expect(selectItemById(getState(), item.id)).toMatchObject({
    name: 'Local',
    stockQty: '13',
  });
});

it('counts a sale exactly once in every state between its push and the next complete pull', async () => {
  const device = await createOfflineClient();
  const {client, dispatch, items, server} = device;
  await dispatch(sellItem(items[0], '2'));
  const observedQtys = new Set();
  client.store.subscribe(() =>
    observedQtys.add(getLocalStockQty(device, items[0])),
  );
  server.dropNextResponse('POST /sync/push');
  server.failNextRequest(PULL, 500);

  for (const isSuccessful of [false, false, true]) {
    expect(await dispatch(syncNow())).toBe(isSuccessful);
  }

  expect([...observedQtys]).toEqual(['8']);
});

describe('held bills', () => {
  it('are pruned three days after they sync, and never before they sync', async () => {
    const device = await createOfflineClient();
    const {dispatch, getState, items, shop} = device;
    await dispatch(sellItem(items[0]));
    const rejectedBill = await dispatch(sellItem(items[0]));
    shop.findRejectionCode = (_table, {id}) =>
      id === rejectedBill.id && 'INVALID_ROW';
    await dispatch(syncNow());

    advanceDays(device, 2);
    await dispatch(syncNow());
    expect(selectLocalBills(getState())).toHaveLength(2);

    advanceDays(device, 2);
    await dispatch(syncNow());
    expect(selectLocalBills(getState())).toEqual([rejectedBill]);
  });

  it.each(['owner', 'biller'])(
    'show a cancellation from two days ago when the next sync has the role %s',
    async role => {
      const device = await createOfflineClient();
      const sale = pushSaleFromOtherDevice(device);
      await device.dispatch(syncNow());
      device.shop.pushRows(buildSalesPush(buildCancelledSale(sale)), OWNER);
      device.member.role = role;

      advanceDays(device, 2);
      await device.dispatch(syncNow());

      expect(selectLocalBills(device.getState())).toMatchObject([
        {status: 'cancelled'},
      ]);
    },
  );

  it('show the cancellation of a bill that a slow clock dated before its open shift', async () => {
    const device = await createOfflineClient();
    const {dispatch, getState, items, services, shop} = device;
    await dispatch(addShiftEntry({kind: 'open', amount: '500'}));
    services.clock.advanceBy(-2 * DAY_MS);
    const {lines, ...bill} = await dispatch(sellItem(items[0]));
    await dispatch(syncNow());
    shop.pushRows(
      buildSalesPush(buildCancelledSale({bill, lines, moves: []})),
      OWNER,
    );

    advanceDays(device, 7);
    await dispatch(syncNow());

    expect(selectLocalBills(getState())).toMatchObject([{status: 'cancelled'}]);
  });

  it("include today's bills on a new device whose clock is two days fast", async () => {
    const fixture = await createOfflineClient();
    const {bill} = pushSaleFromOtherDevice(fixture);

    const {getState} = await addReadyClient(fixture, {
      services: {clock: new VirtualClock(Date.now() + 2 * DAY_MS)},
    });

    expect(selectLocalBills(getState())).toMatchObject([{id: bill.id}]);
  });
});
