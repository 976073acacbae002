import {setImmediate as waitForMicrotasks} from 'node:timers/promises';
import {inspect} from 'node:util';
import {describe, expect, it, vi} from 'vitest';
import {
  addReadyClient,
  createOfflineClient,
  getLocalStockQty,
  reconnectClient,
  sellItem,
  VirtualClock,
} from '../../../../test/support/client';
import {createClient} from '../app';
import {saveCustomer, selectUnsyncedBillCount} from '../features/outbox';
import {selectSyncStatus, syncNow} from '.';

const PUSH = 'POST /sync/push';
const PULL = 'GET /sync/pull';

async function createOnlineClient() {
  const device = await createOfflineClient();
  await reconnectClient(device);
  await waitForMicrotasks();
  return device;
}

/** The stand-in answers in microtasks, so every sync that action causes has ended when this resolves. */
async function countRequests({server}, route, action) {
  const previousCount = server.countRequests(route);
  await action();
  await waitForMicrotasks();
  return server.countRequests(route) - previousCount;
}

function countPullsDuring(device, durationMs) {
  return countRequests(device, PULL, () =>
    device.services.clock.advanceBy(durationMs),
  );
}

describe('a sync starts', () => {
  it('after each bill', async () => {
    const device = await createOnlineClient();

    expect(
      await countRequests(device, PUSH, () =>
        device.dispatch(sellItem(device.items[0])),
      ),
    ).toBe(1);
  });

  it('on reconnect, and not while offline', async () => {
    const device = await createOfflineClient();

    expect(
      await countRequests(device, PUSH, () =>
        device.dispatch(sellItem(device.items[0])),
      ),
    ).toBe(0);
    expect(
      await countRequests(device, PUSH, () =>
        device.services.network.set(true),
      ),
    ).toBe(1);
  });

  it('every 60 seconds in the foreground', async () => {
    const device = await createOnlineClient();

    expect(await countPullsDuring(device, 59_999)).toBe(0);
    expect(await countPullsDuring(device, 1)).toBe(1);
    expect(await countPullsDuring(device, 60_000)).toBe(1);
  });

  it('on return to the foreground, and not from the timer in the background', async () => {
    const device = await createOnlineClient();
    device.services.foreground.set(false);

    expect(await countPullsDuring(device, 60_000)).toBe(0);
    expect(
      await countRequests(device, PULL, () =>
        device.services.foreground.set(true),
      ),
    ).toBe(1);
  });

  it('on store:changed', async () => {
    const device = await createOnlineClient();
    const [item] = device.items;
    const otherDevice = await addReadyClient(device, {
      services: {clock: new VirtualClock()},
    });

    await otherDevice.dispatch(sellItem(item, '3'));
    await waitForMicrotasks();

    expect(getLocalStockQty(device, item)).toBe('7');
  });

  it('every 2 s once store:changed has come 10 times in a burst', async () => {
    const device = await createOnlineClient();
    const [item] = device.items;
    const otherDevice = await addReadyClient(device, {
      services: {clock: new VirtualClock()},
    });
    await countPullsDuring(device, 20_000);

    for (let count = 0; count < 13; count += 1) {
      await otherDevice.dispatch(sellItem(item, '1'));
      await waitForMicrotasks();
    }

    expect(getLocalStockQty(device, item)).toBe('0');
    expect(await countPullsDuring(device, 2000)).toBe(1);
    expect(getLocalStockQty(device, item)).toBe('-3');
  });

  it('once for a delayed store:changed and a sync that starts sooner', async () => {
    const device = await createOnlineClient();
    const [item] = device.items;
    const otherDevice = await addReadyClient(device, {
      services: {clock: new VirtualClock()},
    });
    for (let count = 0; count < 13; count += 1) {
      await otherDevice.dispatch(sellItem(item, '1'));
      await waitForMicrotasks();
    }

    await device.client.syncOnce();

    expect(getLocalStockQty(device, item)).toBe('-3');
    expect(await countPullsDuring(device, 2000)).toBe(0);
  });

  it('from the background task, without timers or a socket', async () => {
    const device = await createOfflineClient();
    const bill = await device.dispatch(sellItem(device.items[0]));
    await device.client.stop();
    const setTimer = vi.spyOn(device.services.clock, 'setTimer');
    const connectSocket = vi.fn();
    const client = createClient({...device.services, connectSocket});

    expect(await client.syncOnce()).toBe(true);

    expect([...device.shop.bills.keys()]).toEqual([bill.id]);
    expect(selectUnsyncedBillCount(client.store.getState())).toBe(0);
    expect(setTimer).not.toHaveBeenCalled();
    expect(connectSocket).not.toHaveBeenCalled();
  });
});

it('runs one sync at a time, and one more for all the triggers during it', async () => {
  const device = await createOnlineClient();
  const releaseResponse = device.server.delayNextResponse(PULL);
  const triggerSync = () => void device.dispatch(syncNow());

  expect(await countRequests(device, PULL, triggerSync)).toBe(1);
  expect(await countRequests(device, PULL, triggerSync)).toBe(0);
  expect(await countRequests(device, PULL, triggerSync)).toBe(0);
  expect(await countRequests(device, PULL, releaseResponse)).toBe(1);
});

it('completes a sale while the server is slow', async () => {
  const {dispatch, items, server} = await createOnlineClient();
  server.delayNextResponse(PUSH);
  await dispatch(sellItem(items[0]));
  await waitForMicrotasks();

  expect(await dispatch(sellItem(items[0]))).toMatchObject({
    billNo: 'INV-A-00002',
  });
});

it('pulls between pushes when a bill is completed during each push', async () => {
  const {dispatch, getState, items, server} = await createOnlineClient();
  const releaseResponse = server.delayNextResponse(PUSH);
  const requestCount = server.requests.length;
  await dispatch(sellItem(items[0]));
  await waitForMicrotasks();
  await dispatch(sellItem(items[0]));

  releaseResponse();
  await waitForMicrotasks();

  const routes = server.requests.slice(requestCount).map(({route}) => route);
  expect(routes.slice(0, 3)).toEqual([PUSH, PULL, PUSH]);
  expect(selectUnsyncedBillCount(getState())).toBe(0);
});

describe('after a failure', () => {
  it('waits 5 s, 30 s, then 5 min, and 60 s again after a success', async () => {
    const device = await createOnlineClient();
    const delaysMs = [5000, 30_000, 300_000, 300_000];
    delaysMs.forEach(() => device.server.failNextRequest(PULL, 503));
    await device.dispatch(syncNow());

    for (const delayMs of [...delaysMs, 60_000]) {
      expect(await countPullsDuring(device, delayMs - 1)).toBe(0);
      expect(await countPullsDuring(device, 1)).toBe(1);
    }
  });

  it('tells an unreachable server from a failing one', async () => {
    const {dispatch, getState, server} = await createOnlineClient();
    server.failNextRequest(PULL, 500);
    await dispatch(syncNow());
    expect(selectSyncStatus(getState())).toBe('failed');

    server.isUnreachable = true;
    await dispatch(syncNow());
    expect(selectSyncStatus(getState())).toBe('offline');
  });

  it('backs off although its own push causes store:changed', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => {});
    const device = await createOfflineClient();
    await device.dispatch(sellItem(device.items[0]));
    device.services.storage.failsWrites = true;

    expect(
      await countRequests(device, PUSH, () =>
        device.services.network.set(true),
      ),
    ).toBe(2);
  });
});

it('retries an UNKNOWN_REFERENCE bill on the timer, not on the store:changed of its own push', async () => {
  const device = await createOnlineClient();
  const {dispatch, getState, items, services, shop} = device;
  shop.findRejectionCode = () => 'UNKNOWN_REFERENCE';
  expect(
    await countRequests(device, PUSH, () => dispatch(sellItem(items[0]))),
  ).toBe(1);

  shop.findRejectionCode = () => null;
  expect(
    await countRequests(device, PUSH, () => services.clock.advanceBy(60_000)),
  ).toBe(1);
  expect(selectUnsyncedBillCount(getState())).toBe(0);
});

describe('crash reports', () => {
  it('carry the user id', async () => {
    const {member, services} = await createOnlineClient();

    expect(services.crashReporter.userId).toBe(member.userId);
  });

  it('record a repeated sync failure once', async () => {
    const {dispatch, server, services} = await createOnlineClient();
    server.failNextRequest(PULL, 503);
    server.failNextRequest(PULL, 503);

    await dispatch(syncNow());
    await dispatch(syncNow());

    expect(services.crashReporter.errors).toMatchObject([
      {message: expect.stringContaining('status 503')},
    ]);
  });

  it.each([
    ['a network failure', ({server}) => (server.isUnreachable = true)],
    ['a 500', ({server}) => server.failNextRequest(PUSH, 500)],
    [
      'an error that quotes a row',
      ({shop}) =>
        (shop.findRejectionCode = (_table, row) => {
          throw new TypeError(`Cannot read ${JSON.stringify(row)}`);
        }),
    ],
  ])('hold no customer data or token after %s', async (_name, injectFault) => {
    const device = await createOfflineClient();
    await device.dispatch(
      saveCustomer({name: 'Meena Iyer', phone: '+919876543210'}),
    );
    injectFault(device);

    await reconnectClient(device);

    const {errors} = device.services.crashReporter;
    expect(errors).toHaveLength(1);
    expect(inspect(errors, {depth: null, showHidden: true})).not.toMatch(
      /Meena|9876543210|Bearer|@example/,
    );
  });
});
