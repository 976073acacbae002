import {setImmediate as waitForMicrotasks} from 'node:timers/promises';
import {describe, expect, it} from 'vitest';
import {buildStore} from '../../../../../test/support/builders';
import {
  createOfflineClient,
  MemorySecretStore,
  MemoryStorage,
  restartTestClient,
  sellItem,
  signInClient,
} from '../../../../../test/support/client';
import {sendRequest} from '../../services';
import {syncNow} from '../../sync';
import {selectItemById, selectItemCount} from '../catalog';
import {saveItem, selectLocalBills, selectUnsyncedCount} from '../outbox';
import {
  claimCounter,
  selectSessionStage,
  selectSignOutReason,
  signOut,
} from '.';

const REFRESH = 'POST /auth/refresh';

async function createClientWithBill(options) {
  const device = await createOfflineClient(options);
  return {...device, bill: await device.dispatch(sellItem(device.items[0]))};
}

async function switchMember(device, role, storeId = device.shop.store.id) {
  const email = `${role}@example.com`;
  device.server.addMember(storeId, {email, role});
  await device.dispatch(signOut());
  await signInClient(device, device.server, email);
}

describe('token refresh', () => {
  it('runs once for parallel requests that get a 401, and repeats them', async () => {
    const {dispatch, server} = await createOfflineClient();
    server.expireAccessTokens();

    await Promise.all(
      [1, 2, 3].map(() => dispatch(sendRequest({url: '/bills'}))),
    );

    expect(server.countRequests(REFRESH)).toBe(1);
  });

  it('runs before a request once the lifetime has passed', async () => {
    const {dispatch, server, services} = await createOfflineClient();
    services.clock.advanceBy(15 * 60_000);

    await dispatch(sendRequest({url: '/bills'}));

    expect(server.requests.slice(-2)).toMatchObject([
      {route: REFRESH},
      {route: 'GET /bills'},
    ]);
  });

  it('keeps the rotated token in the secret store and not in storage', async () => {
    const {
      dispatch,
      server,
      services: {secretStore, storage},
    } = await createOfflineClient();
    const previousToken = await secretStore.get('refreshToken');
    server.expireAccessTokens();

    await dispatch(syncNow());

    const refreshToken = await secretStore.get('refreshToken');
    expect(refreshToken).not.toBe(previousToken);
    expect([...storage.values.values()].join()).not.toContain(refreshToken);
  });

  it.each([
    ['a lost response', server => server.dropNextResponse(REFRESH)],
    ['a 403 from a proxy', server => server.failNextRequest(REFRESH, 403)],
    ['a 429', server => server.failNextRequest(REFRESH, 429)],
    ['a 503', server => server.failNextRequest(REFRESH, 503)],
  ])('signs nobody out after %s', async (_name, injectFault) => {
    const {dispatch, server} = await createOfflineClient();
    server.expireAccessTokens();
    injectFault(server);

    expect(await dispatch(syncNow())).toBe(false);
    expect(await dispatch(syncNow())).toBe(true);
  });
});

describe('the queue', () => {
  it.each([
    ['a sign-out', null, ({dispatch}) => dispatch(signOut())],
    [
      'a 401 from the refresh route',
      'expired',
      ({server}) => {
        server.expireAccessTokens();
        server.failNextRequest(REFRESH, 401);
      },
    ],
    [
      'MEMBER_REMOVED',
      'removed',
      ({server, member}) => server.removeMember(member.id),
    ],
  ])(
    'survives %s, which ends the session',
    async (_name, reason, endSession) => {
      const device = await createClientWithBill();

      await endSession(device);
      await device.dispatch(syncNow());
      expect(selectSessionStage(device.getState())).toBe('signedOut');
      expect(selectSignOutReason(device.getState())).toBe(reason);
      expect(selectLocalBills(device.getState())).toEqual([]);

      await switchMember(await restartTestClient(device), 'biller');
      expect([...device.shop.bills.keys()]).toEqual([device.bill.id]);
    },
  );

  it("holds an owner's changes until an owner signs in", async () => {
    const device = await createOfflineClient();
    const {
      dispatch,
      getState,
      items: [item],
      shop,
    } = device;
    await dispatch(saveItem({...item, name: 'Edited'}));

    await switchMember(device, 'biller');
    expect(selectUnsyncedCount(getState())).toBe(1);

    await switchMember(device, 'owner');
    expect(shop.items.get(item.id).name).toBe('Edited');
  });

  it('is neither shown to nor sent by a member of another store', async () => {
    const device = await createClientWithBill();
    const {store} = device.server.addStore(buildStore());

    await switchMember(device, 'owner', store.id);

    expect(selectLocalBills(device.getState())).toEqual([]);
    expect(selectItemCount(device.getState())).toBe(0);
    expect(device.server.countRequests('POST /sync/push')).toBe(0);
  });
});

it("discards a response that arrives after another store's member has signed in", async () => {
  const device = await createOfflineClient();
  const releaseResponse = device.server.delayNextResponse('GET /bills');
  const request = device.dispatch(sendRequest({url: '/bills'}));
  await waitForMicrotasks();
  await switchMember(
    device,
    'owner',
    device.server.addStore(buildStore()).store.id,
  );

  releaseResponse();

  await expect(request).rejects.toMatchObject({code: 'SIGNED_OUT'});
});

it("drops the costs when a biller signs in on an owner's device", async () => {
  const device = await createOfflineClient({items: [{cost: '70'}]});
  const getCost = () =>
    selectItemById(device.getState(), device.items[0].id).cost;
  expect(getCost()).toBe('70');

  await switchMember(device, 'biller');

  expect(getCost()).toBeUndefined();
});

it('deletes the keychain token of an earlier install on first launch', async () => {
  const {getState, services} = await restartTestClient(
    await createOfflineClient(),
    {storage: new MemoryStorage()},
  );

  expect(selectSessionStage(getState())).toBe('signedOut');
  expect(await services.secretStore.get('refreshToken')).toBeNull();
});

describe('the number series', () => {
  async function claimAndSell({counter, dispatch, items}) {
    await dispatch(claimCounter(counter.id));
    return (await dispatch(sellItem(items[0]))).billNo;
  }

  it('starts at the nextBillSeq of the store', async () => {
    const {bill} = await createClientWithBill({store: {nextBillSeq: 42}});

    expect(bill.billNo).toBe('INV-A-00042');
  });

  it('is not lowered by a repeated claim while bills are unsynced', async () => {
    expect(await claimAndSell(await createClientWithBill())).toBe(
      'INV-A-00002',
    );
  });

  it('is new when the stored state was copied to another phone', async () => {
    const copy = await restartTestClient(await createClientWithBill(), {
      secretStore: new MemorySecretStore(),
    });
    await signInClient(copy, copy.server, copy.member.email);

    expect(await claimAndSell(copy)).toBe('INV-A2-00001');
    expect(copy.shop.bills.has(copy.bill.id)).toBe(true);
  });
});
