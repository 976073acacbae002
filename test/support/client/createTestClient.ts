import {randomUUID} from 'node:crypto';
import {createClient} from '@counterfoil/client/app';
import {selectItemById} from '@counterfoil/client/features/catalog';
import {commitBill} from '@counterfoil/client/features/outbox';
import {
  claimCounter,
  requestCode,
  verifyCode,
} from '@counterfoil/client/features/session';
import {syncNow} from '@counterfoil/client/sync';
import {StandInServer} from '../../standIn';
import {
  buildAdjustMove,
  buildCustomer,
  buildItem,
  buildStore,
} from '../builders';
import {
  FakeStatusSource,
  MemorySecretStore,
  RecordingCrashReporter,
  VirtualClock,
} from './fakes';
import {MemoryStorage} from './MemoryStorage';

export function createTestServices(overrides = {}) {
  return {
    apiUrl: 'http://stand-in.invalid',
    storage: new MemoryStorage(),
    secretStore: new MemorySecretStore(),
    network: new FakeStatusSource(),
    foreground: new FakeStatusSource(),
    crashReporter: new RecordingCrashReporter(),
    ...overrides,
  };
}

export async function startTestClient(services) {
  const client = createClient(services);
  await client.start();
  const {dispatch, getState} = client.store;
  return {client, dispatch, getState, services};
}

/** Starts a new client on what storage holds at the moment of the call, as after the app is killed. */
export async function restartTestClient(device, serviceOverrides = {}) {
  const storage = new MemoryStorage(device.services.storage.values);
  await device.client.stop();
  const services = {...device.services, storage, ...serviceOverrides};
  return {...device, ...(await startTestClient(services))};
}

/** server is a StandInServer or a real test server. It also waits for the first sync. */
export async function signInClient({dispatch}, server, email) {
  await dispatch(requestCode(email));
  const code = await (server.mailer?.waitForCode(email) ??
    server.getCode(email));
  await dispatch(verifyCode({email, code}));
  await dispatch(syncNow());
}

function createStandInShop(server, {store, items = [], customers = []}) {
  const shop = server.addStore(buildStore(store));
  const taxRate = shop.saveRow('taxRates', {
    id: randomUUID(),
    label: 'GST 18%',
    percent: '18',
  });
  const counter = shop.saveRow('counters', {
    id: randomUUID(),
    name: 'Counter 1',
    code: 'A',
    active: true,
    lastSeenAt: null,
  });
  const rows = {
    items: items.map(item => buildItem({...item, taxRateId: taxRate.id})),
    customers: customers.map(customer => buildCustomer(customer)),
  };
  const stockMoves = rows.items.flatMap(item =>
    (item.batches ?? (item.stockQty ? [{qty: item.stockQty}] : [])).map(
      ({qty, ...batch}) => buildAdjustMove(item, qty, batch),
    ),
  );
  const {rejected} = shop.pushRows({...rows, stockMoves}, {role: 'owner'});
  if (rejected.length > 0) {
    throw new Error(`Seed rows were rejected: ${JSON.stringify(rejected)}`);
  }
  return {server, shop, taxRate, counter, ...rows};
}

/** Adds a signed-in device, with the counter claimed, to the store of an earlier createReadyClient. */
export async function addReadyClient(fixture, {role = 'owner', services} = {}) {
  const {server, shop, counter} = fixture;
  const {httpAdapter, connectSocket} = server;
  const email = `${randomUUID()}@example.com`;
  const member = server.addMember(shop.store.id, {email, role});
  const device = await startTestClient(
    createTestServices({httpAdapter, connectSocket, ...services}),
  );
  await signInClient(device, server, email);
  await device.dispatch(claimCounter(counter.id));
  await device.dispatch(syncNow());
  return {...fixture, ...device, member};
}

/**
 * Returns a client that is ready to bill against a new stand-in server. items and
 * customers are overrides for the builders; an item may have stockQty or batches.
 */
export function createReadyClient({role, services, ...rows} = {}) {
  const server = new StandInServer();
  return addReadyClient(createStandInShop(server, rows), {role, services});
}

/** Like createReadyClient, with the network off and services.clock a VirtualClock. */
export async function createOfflineClient({services, ...options} = {}) {
  const device = await createReadyClient({
    items: [{stockQty: '10'}],
    ...options,
    services: {clock: new VirtualClock(), ...services},
  });
  device.services.network.set(false);
  return device;
}

/** Resolves to whether the sync after the reconnect succeeded. */
export function reconnectClient({dispatch, services}) {
  services.network.set(true);
  return dispatch(syncNow());
}

export function getLocalStockQty({getState}, item) {
  return selectItemById(getState(), item.id).stockQty;
}

export function buildLineDraft(item, overrides = {}) {
  return {
    itemId: item.id,
    name: item.name,
    unit: item.unit,
    qty: '1',
    unitPrice: item.price,
    priceIncludesTax: item.priceIncludesTax,
    stockTracking: item.stockTracking,
    taxPercent: '18',
    ...overrides,
  };
}

/** Returns a thunk that completes a cash bill of one line. */
export function sellItem(item, qty = '1', draftOverrides = {}) {
  return commitBill({
    selectDraft: () => ({
      lines: [buildLineDraft(item, {qty})],
      paymentMode: 'cash',
      ...draftOverrides,
    }),
  });
}
