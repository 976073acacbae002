import {randomUUID} from 'node:crypto';
import fastify from 'fastify';
import {afterAll, describe, expect, it} from 'vitest';
import {enforceAccessRules} from '../../apps/server/src/http/access';
import {FakeSmsGateway} from '../support/FakeSmsGateway';
import {
  connectSocket,
  createTestStore,
  createUserClient,
  signIn,
  signInAsBiller,
  signInAsMember,
  startTestServer,
} from '../support/server';
import {buildRequest, getBodyText, listRoutes, sendRequest} from './routeTable';
import {
  createSeededStore,
  findRowId,
  readStoreRows,
  SEEDED_COST,
} from './seededStore';

const server = await startTestServer({smsGateway: new FakeSmsGateway()});
afterAll(() => server.close());

const expired = (await createTestStore(server)).owner;
server.clock.advanceBy(16 * 60_000);
const shop = await createSeededStore(server);
const biller = await signInAsBiller(server, shop);
const accountant = await signInAsMember(server, shop, 'accountant');
const removedOwner = await signInAsMember(server, shop, 'owner');
await shop.owner.delete(`/members/${removedOwner.member.id}`);
const userWithoutStore = await signIn(server);

const [header, claims] = shop.owner.accessToken.split('.');
const unsignedHeader = Buffer.from('{"alg":"none"}').toString('base64url');
const createTokenClient = accessToken =>
  createUserClient(server, {accessToken});

const REFUSED_CALLERS = [
  ['no token', 401, 'UNAUTHORIZED', server.client],
  ['an expired token', 401, 'UNAUTHORIZED', expired],
  [
    'a refresh token',
    401,
    'UNAUTHORIZED',
    createTokenClient(shop.owner.refreshToken),
  ],
  [
    'an unsigned token',
    401,
    'UNAUTHORIZED',
    createTokenClient(`${unsignedHeader}.${claims}.`),
  ],
  [
    'a wrong signature',
    401,
    'UNAUTHORIZED',
    createTokenClient(
      `${header}.${claims}.${biller.accessToken.split('.')[2]}`,
    ),
  ],
  ['a removed member', 403, 'MEMBER_REMOVED', removedOwner],
] as const;

const routes = listRoutes(server);
const routesThatKeepMembership = routes.filter(
  route => route.title !== 'DELETE /membership',
);

async function callRoute(client, route) {
  const {status, body} = await sendRequest(
    client,
    route,
    buildRequest(route, () => randomUUID()),
  );
  return {status, code: body?.code};
}

describe.each(routes.filter(route => route.access !== 'public'))(
  '$title',
  route => {
    it.each(REFUSED_CALLERS)(
      'answers %s with %i %s',
      async (_caller, status, code, client) => {
        expect(await callRoute(client, route)).toEqual({status, code});
      },
    );
  },
);

describe.each(
  routes.filter(route => !['public', 'user'].includes(route.access)),
)('$title', route => {
  it('admits exactly the roles of its rule, and an accountant only to read', async () => {
    const isAuthorized = async client =>
      ![401, 403].includes((await callRoute(client, route)).status);
    expect(
      await Promise.all(
        [shop.owner, biller, accountant, userWithoutStore].map(isAuthorized),
      ),
    ).toEqual([
      true,
      ['member', 'billing'].includes(route.access),
      ['member', 'reporting'].includes(route.access) && route.method === 'GET',
      false,
    ]);
  });
});

/** Calls the routes with the ids of the shop's own rows, and returns the titles of those that answer with a cost. */
async function listRoutesWithCosts(client, calledRoutes) {
  const storeRows = await readStoreRows(server, shop.store.id);
  const titles = [];
  for (const route of calledRoutes) {
    const request = buildRequest(route, name => findRowId(storeRows, name));
    const {body} = await sendRequest(client, route, request);
    if (getBodyText(body).includes(SEEDED_COST)) {
      titles.push(route.title);
    }
  }
  return titles;
}

it('sends a biller no cost from any route', async () => {
  expect(await listRoutesWithCosts(biller, routesThatKeepMembership)).toEqual(
    [],
  );
});

it('lets an accountant read costs, and change no row through any route', async () => {
  const rowsBefore = await readStoreRows(server, shop.store.id);
  expect(
    await listRoutesWithCosts(accountant, routesThatKeepMembership),
  ).toEqual(expect.arrayContaining(['GET /sync/pull', 'GET /purchases/{id}']));
  expect(await readStoreRows(server, shop.store.id)).toEqual(rowsBefore);
});

it('opens only sign-in, the health check and the redirect to the public', () => {
  expect(
    routes.filter(route => route.access === 'public').map(route => route.title),
  ).toEqual([
    'GET /',
    'GET /health',
    'POST /auth/code',
    'POST /auth/verify',
    'POST /auth/refresh',
    'POST /auth/logout',
  ]);
});

it('keeps settings, purchases, offers and reports from billers', () => {
  const ownerPath =
    /^\/(stores\/|members\b|tax-rates|counters(\/\{id\})?$|purchases|suppliers|offers|reports|notices|dashboard|imports|exports|gst|account|audit)/;
  const billerRoutes = routes.filter(
    route => !['owner', 'reporting'].includes(route.access),
  );
  expect(
    billerRoutes.map(route => route.path).filter(path => ownerPath.test(path)),
  ).toEqual([]);
});

it('refuses to register a route without an access rule', () => {
  const app = fastify();
  enforceAccessRules(app, {});
  expect(() => app.get('/unguarded', () => '')).toThrow(
    'route GET /unguarded must set config.access',
  );
});

it.each([
  ...REFUSED_CALLERS,
  ['a user without a store', 403, 'STORE_REQUIRED', userWithoutStore],
])('refuses a socket with %s', async (_caller, _status, code, client) => {
  await expect(connectSocket(server, client)).rejects.toThrow(code);
});
