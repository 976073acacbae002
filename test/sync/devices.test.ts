import {randomUUID} from 'node:crypto';
import {
  selectAllCustomers,
  selectItemById,
} from '@counterfoil/client/features/catalog';
import {
  cancelBill,
  saveCustomer,
  saveItem,
  selectUnsyncedBillCount,
} from '@counterfoil/client/features/outbox';
import {
  claimCounter,
  createStore,
  selectSeries,
  selectSessionStage,
  selectSignOutReason,
} from '@counterfoil/client/features/session';
import {syncNow} from '@counterfoil/client/sync';
import {DAY_MS} from '@counterfoil/domain/dates';
import {afterAll, beforeEach, describe, expect, it, vi} from 'vitest';
import {
  getLocalStockQty,
  sellItem,
  signInClient,
  VirtualClock,
} from '../support/client';
import {
  createEmail,
  createTestStore,
  getNoticeDetails,
  getStockQty,
  pullRow,
  signInAsBiller,
  startTestServer,
  waitUntil,
} from '../support/server';
import {
  Connection,
  startDevice,
  startReadyDevice,
  syncDevices,
} from './devices';

const server = await startTestServer();
let shop;
let item;

beforeEach(async () => {
  shop = await createTestStore(server);
  item = await shop.addItem({stockQty: '10'});
});
afterAll(server.close);

function startOwnerDevice(serviceOverrides) {
  return startReadyDevice(server, shop.owner, shop.counter, serviceOverrides);
}

async function startTwoDevices() {
  return [await startOwnerDevice(), await startOwnerDevice()];
}

async function getServerBills() {
  return (await shop.owner.pull()).bills;
}

it('shows an offline sale on a second device through HTTP and socket.io', async () => {
  const services = {
    apiUrl: server.url,
    httpAdapter: undefined,
    connectSocket: undefined,
  };
  // The clock never moves, so no timer can cause the second device's sync.
  const watcher = await startOwnerDevice({
    ...services,
    clock: new VirtualClock(),
  });
  const seller = await startOwnerDevice(services);
  watcher.services.network.set(true);

  for (const expectedQty of ['9', '8']) {
    seller.services.network.set(false);
    await seller.dispatch(sellItem(item));
    seller.services.network.set(true);
    await waitUntil(() => getLocalStockQty(watcher, item) === expectedQty);
  }

  expect(await getServerBills()).toHaveLength(2);
});

it('stores one bill when two triggers fire together and a response is lost', async () => {
  const clock = new VirtualClock();
  const device = await startOwnerDevice({clock});
  await device.dispatch(sellItem(item, '2'));
  device.connection.lostResponsePath = '/sync/push';

  device.services.network.set(true);
  clock.advanceBy(60_000);
  await waitUntil(() => device.connection.lostResponsePath === null);
  await syncDevices(device);

  expect(await getServerBills()).toHaveLength(1);
  expect(await getStockQty(shop, item)).toBe('8');
  expect(getLocalStockQty(device, item)).toBe('8');
  expect(selectUnsyncedBillCount(device.getState())).toBe(0);
});

describe('bill numbers', () => {
  it('differ on two devices that pick one counter and bill offline', async () => {
    const devices = await startTwoDevices();
    await Promise.all(devices.map(({dispatch}) => dispatch(sellItem(item))));

    await syncDevices(...devices);

    expect(await getServerBills()).toMatchObject([
      {billNo: 'INV-A-00001'},
      {billNo: 'INV-A2-00001'},
    ]);
    expect(await getStockQty(shop, item)).toBe('8');
  });

  it('are new after a reinstall that keeps the keychain', async () => {
    const {dispatch, services} = await startOwnerDevice();
    await Promise.all([1, 2, 3, 4, 5].map(() => dispatch(sellItem(item))));

    const reinstalled = await startOwnerDevice({
      secretStore: services.secretStore,
    });

    expect((await reinstalled.dispatch(sellItem(item))).billNo).toBe(
      'INV-A2-00001',
    );
  });

  it('continue when a device returns to an earlier counter', async () => {
    const {dispatch} = await startOwnerDevice();
    const other = await shop.owner.post('/counters', {
      id: randomUUID(),
      name: 'Field',
    });
    const billNos = [];

    for (const counter of [shop.counter, other, shop.counter]) {
      await dispatch(claimCounter(counter.id));
      billNos.push((await dispatch(sellItem(item))).billNo);
    }

    expect(billNos).toEqual(['INV-A-00001', 'INV-B-00001', 'INV-A-00002']);
  });

  it('use one series when the response to a claim is lost', async () => {
    const device = await startDevice(new Connection(server));
    await signInClient(device, server, shop.owner.email);
    device.connection.lostResponsePath = `/counters/${shop.counter.id}/claim`;

    await expect(
      device.dispatch(claimCounter(shop.counter.id)),
    ).rejects.toMatchObject({code: 'NETWORK'});
    await device.dispatch(claimCounter(shop.counter.id));

    expect(selectSeries(device.getState()).counterCode).toBe('A');
  });
});

it.each([-2, 2])(
  "dates a bill by the server when the device's clock is off by %i days",
  async dayCount => {
    const serverTime = new Date();
    const getServerTime = vi
      .spyOn(server.clock, 'now')
      .mockReturnValue(serverTime);
    const device = await startOwnerDevice({
      clock: new VirtualClock(serverTime.getTime() + dayCount * DAY_MS),
    });
    getServerTime.mockRestore();

    const bill = await device.dispatch(sellItem(item));
    await syncDevices(device);

    expect(await getServerBills()).toMatchObject([
      {createdAt: serverTime.toISOString(), businessDate: bill.businessDate},
    ]);
  },
);

describe('a cancellation', () => {
  it('wins before the first sync', async () => {
    const device = await startOwnerDevice();
    await device.dispatch(
      cancelBill(await device.dispatch(sellItem(item, '3'))),
    );

    await syncDevices(device);

    expect(await getServerBills()).toMatchObject([{status: 'cancelled'}]);
    expect(getLocalStockQty(device, item)).toBe('10');
  });

  it('from two devices restores the stock once', async () => {
    const [first, second] = await startTwoDevices();
    const bill = await first.dispatch(sellItem(item, '3'));
    await syncDevices(first, second);
    await first.dispatch(cancelBill(bill));
    await second.dispatch(
      cancelBill(await shop.owner.get(`/bills/${bill.id}`)),
    );

    await syncDevices(second, first);

    expect(
      [first, second].map(device => getLocalStockQty(device, item)),
    ).toEqual(['10', '10']);
  });
});

describe('offline changes on two devices', () => {
  it('keep the later edit of an item, although it arrives first', async () => {
    const clock = new VirtualClock();
    const first = await startOwnerDevice({clock});
    const second = await startOwnerDevice({clock});
    await first.dispatch(saveItem({...item, name: 'Earlier'}));
    [clock, server.clock].forEach(each => each.advanceBy(300_000));
    await second.dispatch(saveItem({...item, name: 'Later'}));

    await syncDevices(second, first);

    expect(selectItemById(first.getState(), item.id).name).toBe('Later');
  });

  it('keep two items with one code, and both sales', async () => {
    const devices = await startTwoDevices();
    const items = [];
    for (const {dispatch} of devices) {
      items.push(
        await dispatch(saveItem({...item, id: undefined, code: 'C1'})),
      );
      await dispatch(sellItem(items.at(-1)));
    }

    await syncDevices(...devices);

    expect(
      items.map(({id}) => selectItemById(devices[1].getState(), id)),
    ).toMatchObject([
      {code: 'C1', stockQty: '-1'},
      {code: null, stockQty: '-1'},
    ]);
    expect(await getNoticeDetails(shop)).toHaveLength(1);
  });

  it('keep two customers with one phone', async () => {
    const devices = await startTwoDevices();
    const customer = {name: 'Meena', phone: '+919876543210'};
    await Promise.all(
      devices.map(({dispatch}) => dispatch(saveCustomer(customer))),
    );

    await syncDevices(...devices);

    expect(selectAllCustomers(devices[1].getState())).toHaveLength(2);
    expect(await getNoticeDetails(shop)).toHaveLength(1);
  });
});

it("signs a removed biller out, and uploads their bill under the next member's session", async () => {
  const biller = await signInAsBiller(server, shop);
  const device = await startReadyDevice(server, biller, shop.counter);
  const bill = await device.dispatch(sellItem(item));
  await shop.owner.delete(`/members/${biller.member.id}`);

  await device.dispatch(syncNow());
  expect(selectSignOutReason(device.getState())).toBe('removed');

  await signInClient(
    device,
    server,
    (await signInAsBiller(server, shop)).email,
  );
  expect((await pullRow(shop, 'bills', bill)).createdBy).toBe(
    biller.member.userId,
  );
});

it('stays signed in when the response to a refresh is lost', async () => {
  const device = await startOwnerDevice();
  server.clock.advanceBy(20 * 60_000);
  device.connection.lostResponsePath = '/auth/refresh';

  expect(await device.dispatch(syncNow())).toBe(false);
  expect(await device.dispatch(syncNow())).toBe(true);
});

it('opens a new store when the response to its creation is lost', async () => {
  const device = await startDevice(new Connection(server));
  await signInClient(device, server, createEmail());
  device.connection.lostResponsePath = '/stores';

  await device.dispatch(
    createStore({name: 'New', state: 'Kerala', currency: 'INR'}),
  );

  expect(selectSessionStage(device.getState())).toBe('needsCounter');
});
