import pg from 'pg';
import {expect, it, onTestFinished} from 'vitest';
import {buildSale, buildSalesPush} from '../support/builders';
import {
  connectSocket,
  createEmail,
  createTestStore,
  createUserClient,
  FakeClock,
  queryDatabase,
  signIn,
  startTestServer,
  waitUntil,
} from '../support/server';
import {startServerProcess} from '../support/server/startServerProcess';

const COUNTER_COUNT = 4;

async function closeAfterTest(starting) {
  const server = await starting;
  onTestFinished(() => server.close());
  return server;
}

/** Pushes sales from several counters until stop is called. */
async function startSelling(server) {
  const shop = await createTestStore(server);
  const item = await shop.addItem();
  const run = {shop, sales: [], acknowledgedIds: [], statuses: new Set()};
  let isStopped = false;
  const counters = Array.from({length: COUNTER_COUNT}, async () => {
    while (!isStopped) {
      const sale = buildSale({
        counterId: shop.counter.id,
        lines: [{item}, {item}],
      });
      run.sales.push(sale);
      const response = await shop.owner
        .request('POST', '/sync/push', buildSalesPush(sale))
        .catch(() => null);
      run.statuses.add(response?.status);
      run.acknowledgedIds.push(...(response?.body.acceptedIds ?? []));
    }
  });
  return {
    ...run,
    waitForAcknowledgements(count) {
      const targetCount = run.acknowledgedIds.length + count;
      return waitUntil(() => run.acknowledgedIds.length >= targetCount);
    },
    stop() {
      isStopped = true;
      return Promise.all(counters);
    },
  };
}

async function expectEverySaleOnce(server, {shop, sales, acknowledgedIds}) {
  const owner = createUserClient(server, shop.owner);
  expect((await owner.pull()).bills.map(bill => bill.id)).toEqual(
    expect.arrayContaining(acknowledgedIds),
  );

  for (const sale of sales.filter(
    ({bill}) => !acknowledgedIds.includes(bill.id),
  )) {
    await owner.push(buildSalesPush(sale));
  }
  const {bills, billLines, items} = await owner.pull();
  expect([bills.length, billLines.length, items[0].stockQty]).toEqual([
    sales.length,
    2 * sales.length,
    String(-2 * sales.length),
  ]);
}

it('loses no acknowledged bill and stores no partial one when it is killed during pushes', async () => {
  const server = await closeAfterTest(startServerProcess());
  const selling = await startSelling(server);
  await selling.waitForAcknowledgements(30);
  await Promise.all([server.kill('SIGKILL'), selling.stop()]);

  await expectEverySaleOnce(
    await closeAfterTest(startTestServer({databaseUrl: server.databaseUrl})),
    selling,
  );
});

it('runs on another instance the job that a killed instance held', async () => {
  const server = await closeAfterTest(startServerProcess());
  const email = createEmail();
  const sendStarted = new Promise(resolve => {
    server.mailer.sendMail = () => new Promise(() => resolve());
  });
  await server.client.post('/auth/code', {email});
  await sendStarted;
  await server.kill('SIGKILL');

  const clock = new FakeClock();
  clock.advanceBy(3 * 60_000);
  const replacement = await closeAfterTest(
    startTestServer({databaseUrl: server.databaseUrl, clock}),
  );
  const code = await replacement.mailer.waitForCode(email);
  expect(
    await replacement.client.post('/auth/verify', {email, code}),
  ).toHaveProperty('accessToken');
});

it('recovers pushes, jobs and live updates after its database connections are dropped', async () => {
  const server = await closeAfterTest(startServerProcess());
  const selling = await startSelling(server);
  const connection = await connectSocket(server, selling.shop.owner);
  // More rounds than the pool has connections, so that leaking one per round would exhaust it.
  for (let round = 0; round < 6; round += 1) {
    await queryDatabase(
      server.databaseUrl,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`,
    );
    await selling.waitForAcknowledgements(10);
  }
  await selling.stop();

  expect(
    [...selling.statuses].filter(status => status !== 200 && status !== 503),
  ).toEqual([]);
  await expectEverySaleOnce(server, selling);
  expect(await signIn(server)).toHaveProperty('accessToken');
  const {changeCount} = connection;
  await selling.shop.addItem();
  await waitUntil(() => connection.changeCount > changeCount);
});

it('finishes a push in flight and exits with code 0 on SIGTERM', async () => {
  const server = await closeAfterTest(startServerProcess());
  const shop = await createTestStore(server);
  const sale = buildSale({
    counterId: shop.counter.id,
    lines: [{item: await shop.addItem()}],
  });
  const {socket} = await connectSocket(server, shop.owner);
  const lockHolder = new pg.Client(server.databaseUrl);
  await lockHolder.connect();
  await lockHolder.query('BEGIN; SELECT FROM store_clock FOR UPDATE');

  const push = shop.owner.push(buildSalesPush(sale));
  await waitUntil(async () => {
    const waiting = await queryDatabase(
      server.databaseUrl,
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return waiting.length > 0;
  });
  const exitCode = server.kill('SIGTERM');
  await waitUntil(() => socket.disconnected);
  await lockHolder.end();

  expect((await push).acceptedIds).toEqual([sale.bill.id]);
  expect(await exitCode).toBe(0);
});
