import {randomUUID} from 'node:crypto';
import {
  buildAdjustMove,
  buildCustomer,
  buildItem,
  buildSale,
  buildSalesPush,
} from '../builders';
import type {FakeMailer} from './FakeMailer';
import {createHttpClient} from './httpClient';
import {waitForStableDate} from './waitForStableDate';

const PAGED_TABLES = [
  'items',
  'customers',
  'bills',
  'billLines',
  'creditNotes',
];

interface ReachableServer {
  url: string;
  mailer: Pick<FakeMailer, 'waitForCode'>;
}

export function createEmail(prefix = 'user') {
  return `${prefix}-${randomUUID().slice(0, 13)}@example.com`;
}

/** Returns an HTTP client that sends credentials.accessToken, with the credentials, push and pull. */
export function createUserClient(
  server: {url: string},
  credentials,
  headers = {},
) {
  const client = createHttpClient(server.url, {
    authorization: `Bearer ${credentials.accessToken}`,
    ...headers,
  });
  return {
    ...client,
    accessToken: credentials.accessToken,
    refreshToken: credentials.refreshToken,
    member: credentials.member,

    /** Pushes rows, and throws if the server rejects any. */
    async push(rows: object) {
      const result = await client.post('/sync/push', rows);
      if (result.rejected.length > 0) {
        throw new Error(`push rejected ${JSON.stringify(result.rejected)}`);
      }
      return result;
    },

    /** Pulls every page, and returns the last one with the rows of all. */
    async pull(query: object = {}) {
      const pages = [await client.get('/sync/pull', query)];
      while (pages.at(-1).nextCursor) {
        pages.push(
          await client.get('/sync/pull', {
            ...query,
            cursor: pages.at(-1).nextCursor,
          }),
        );
      }
      const tables = PAGED_TABLES.map(table => [
        table,
        pages.flatMap(page => page[table]),
      ]);
      return {...pages.at(-1), ...Object.fromEntries(tables)};
    },
  };
}

export type TestUser = ReturnType<typeof createUserClient> & {email: string};

export async function signIn(
  server: ReachableServer,
  email = createEmail(),
): Promise<TestUser> {
  const client = createHttpClient(server.url);
  await client.post('/auth/code', {email});
  const code = await server.mailer.waitForCode(email);
  const credentials = await client.post('/auth/verify', {email, code});
  return {...createUserClient(server, credentials), email};
}

/** Creates a store with an owner, counter A and an 18% tax rate. profile may hold any store setting. */
export async function createTestStore(server: ReachableServer, profile = {}) {
  const user = await signIn(server, createEmail('owner'));
  const created = await user.post('/stores', {
    name: 'Test Stores',
    state: 'Tamil Nadu',
    currency: 'INR',
    ...profile,
  });
  const owner: TestUser = {
    ...createUserClient(server, created),
    email: user.email,
  };
  const store = await owner.patch(`/stores/${created.store.id}`, profile);
  await waitForStableDate(store.timeZone);
  const counter = await owner.post('/counters', {
    id: randomUUID(),
    name: 'Front counter',
  });
  const taxRate = await owner.post('/tax-rates', {
    id: randomUUID(),
    label: 'GST 18%',
    percent: '18',
  });

  return {
    store,
    owner,
    counter,
    taxRate,

    /** Pushes buildItem(overrides), with an opening move when stockQty is given. */
    async addItem({stockQty = undefined, ...overrides} = {}) {
      const item = buildItem({taxRateId: taxRate.id, ...overrides});
      await owner.push({
        items: [item],
        stockMoves: stockQty ? [buildAdjustMove(item, stockQty)] : [],
      });
      return item;
    },

    async addCustomer(overrides = {}) {
      const customer = buildCustomer(overrides);
      await owner.push({customers: [customer]});
      return customer;
    },

    /** Pushes buildSale(options) on the counter, and returns {bill, lines, moves}. */
    async addSale(options) {
      const sale = buildSale({counterId: counter.id, ...options});
      await owner.push(buildSalesPush(sale));
      return sale;
    },
  };
}

export type TestStore = Awaited<ReturnType<typeof createTestStore>>;

export async function signInAsMember(
  server: ReachableServer,
  {owner}: Pick<TestStore, 'owner'>,
  role: string,
) {
  const email = createEmail(role);
  await owner.post('/members', {email, role});
  return signIn(server, email);
}

export function signInAsBiller(
  server: ReachableServer,
  testStore: Pick<TestStore, 'owner'>,
) {
  return signInAsMember(server, testStore, 'biller');
}
