import {readdir} from 'node:fs/promises';
import {sql} from 'kysely';
import {describe, expect, it, onTestFinished} from 'vitest';
import {createDatabase} from '../../apps/server/src/database';
import {migrateDatabase} from '../../apps/server/src/database/migrate';
import {MIGRATIONS_DIRECTORY} from '../../apps/server/src/paths';
import {KannelSmsGateway} from '../../apps/server/src/sms/KannelSmsGateway';
import {
  createEmail,
  createTestDatabase,
  createTestStore,
  getDatabaseUrl,
  queryDatabase,
  startTestServer,
  waitUntil,
} from '../support/server';
import {
  spawnServer,
  startServerProcess,
} from '../support/server/startServerProcess';
import {startFakeKannel} from '../support/startFakeKannel';
import {buildRequest, listRoutes, sendRequest} from './routeTable';
import {
  createSeededStore,
  findRowId,
  readStoreRows,
  SEEDED_TEXT,
} from './seededStore';

async function startServer(options) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

async function startLoggingServer(options) {
  const entries = [];
  const stream = {write: line => entries.push(JSON.parse(line))};
  return {
    ...(await startServer({...options, log: {level: 'debug', stream}})),
    entries,
  };
}

it('stops start-up with one line that names each missing or invalid setting', async () => {
  const {exitCode, getOutput} = spawnServer({
    JWT_SECRET: 'too-short',
    MAIL_FROM: 'shop@example.com',
    TRUST_PROXY: 'true',
  });
  expect(await exitCode).toBe(1);
  expect(getOutput()).toContain(
    'DATABASE_URL is required; JWT_SECRET: must have at least 32 characters; SMTP_URL is required; TRUST_PROXY: must be addresses',
  );
});

it('names DATABASE_URL, but not its password, when the database refuses start-up', async () => {
  const url = new URL(getDatabaseUrl('counterfoil_missing'));
  url.password = 'database-secret';
  const error = await startServerProcess({databaseUrl: url.href}).catch(String);
  expect(error).toContain('cannot migrate the database at DATABASE_URL');
  expect(error).not.toContain(url.password);
});

it('applies each migration once when instances start together', async () => {
  const {url, drop} = await createTestDatabase({isEmpty: true});
  onTestFinished(drop);
  await Promise.all(
    [1, 2, 3].map(() => {
      const database = createDatabase(url);
      return migrateDatabase(database).finally(() => database.close());
    }),
  );
  expect(
    await queryDatabase(url, 'SELECT name FROM kysely_migration'),
  ).toHaveLength((await readdir(MIGRATIONS_DIRECTORY)).length);
});

it('answers /health with 503 only while the database refuses connections', async () => {
  const server = await startServer({log: {level: 'silent'}});
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const getHealthStatus = async () =>
    (await server.client.request('GET', '/health')).status;
  await createTestStore(server);

  await queryDatabase(
    getDatabaseUrl(),
    `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`,
  );
  await queryDatabase(
    getDatabaseUrl(),
    'SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
  expect(await getHealthStatus()).toBe(503);

  await queryDatabase(
    getDatabaseUrl(),
    `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`,
  );
  expect(await getHealthStatus()).toBe(204);
});

describe('logs', () => {
  it("carry the request id that the response names, or a proxy's", async () => {
    const server = await startLoggingServer();
    const {headers} = await server.client.request('GET', '/health');
    await server.client.request('GET', '/health', undefined, {
      'x-request-id': 'from-proxy',
    });
    await waitUntil(() =>
      server.entries.some(entry => entry.reqId === 'from-proxy'),
    );

    expect(server.entries).toContainEqual(
      expect.objectContaining({
        reqId: headers.get('x-request-id'),
        route: '/health',
        statusCode: 204,
        clientAddress: '127.0.0.1',
      }),
    );
  });

  it('hold no names, phones or gateway password after a call to every route with a failing gateway', async () => {
    const kannel = await startFakeKannel();
    onTestFinished(kannel.close);
    const server = await startLoggingServer({
      smsGateway: new KannelSmsGateway(kannel.url),
    });
    const {owner, store} = await createSeededStore(server);
    const storeRows = await readStoreRows(server, store.id);
    kannel.getStatus = () => 403;
    for (const route of listRoutes(server)) {
      await sendRequest(
        owner,
        route,
        buildRequest(route, name => findRowId(storeRows, name)),
      );
    }

    const output = JSON.stringify(server.entries);
    expect(output).toContain('SMS_GATEWAY_FAILED');
    for (const secret of [SEEDED_TEXT, '9876543210', 'gateway-secret']) {
      expect(output).not.toContain(secret);
    }
  });

  it('hold no codes, tokens or customer data, also when a statement fails', async () => {
    const server = await startLoggingServer();
    const {owner, addCustomer} = await createTestStore(server);
    const customer = await addCustomer({
      name: 'Meenakshi',
      phone: '+919876543210',
    });
    await owner.get('/sync/pull', {search: customer.name});
    await owner.request('GET', `/unknown/${owner.refreshToken}`);
    await owner.request('POST', '/sync/push', `{"name": ${customer.name}`);
    await sql`ALTER TABLE customer ADD CHECK (false) NOT VALID`.execute(
      server.db,
    );
    await expect(
      addCustomer({name: customer.name, phone: customer.phone}),
    ).rejects.toMatchObject({status: 500});

    const output = JSON.stringify(
      server.entries.map(({pid, ...entry}) => entry),
    );
    expect(output).toContain('violates check constraint');
    expect(output).not.toMatch(
      new RegExp(`\\b${/\d{6}/.exec(server.mailer.messages[0].text)}\\b`),
    );
    for (const secret of [
      owner.accessToken,
      owner.refreshToken,
      owner.email,
      customer.name,
      customer.phone,
    ]) {
      expect(output).not.toContain(secret);
    }
  });
});

it.each([
  ['a trusted proxy', '127.0.0.1', 2],
  ['an untrusted client', undefined, 1],
])(
  'limits sign-in codes by the right address when X-Forwarded-For comes from %s',
  async (_source, trustProxy, codeCount) => {
    const server = await startServer({
      settings: {trustProxy, signInLimitPerAddress: 1},
    });
    // The proxy appends the real address; what precedes it is the client's own claim.
    for (const forwardedFor of [
      '192.0.2.1',
      '192.0.2.2',
      '198.51.100.9, 192.0.2.2',
    ]) {
      await server.client.request(
        'POST',
        '/auth/code',
        {email: createEmail()},
        {'x-forwarded-for': forwardedFor},
      );
    }
    expect(
      await server.db.selectFrom('authCode').selectAll().execute(),
    ).toHaveLength(codeCount);
  },
);
