import {randomUUID} from 'node:crypto';
import {expect, it, onTestFinished, vi} from 'vitest';
import {buildSale, buildSalesPush} from '../support/builders';
import {FakeSmsGateway} from '../support/FakeSmsGateway';
import {
  connectSocket,
  createEmail,
  createTestStore,
  holdLock,
  createUserClient,
  FakeClock,
  queryDatabase,
  signIn,
  startTestServer,
  waitUntil,
} from '../support/server';
import {startServerProcess} from '../support/server/startServerProcess';
import {startFakeKannel} from '../support/startFakeKannel';

const COUNTER_COUNT = 4;

async function closeAfterTest(starting) {
  const server = await starting;
  onTestFinished(() => server.close());
  return server;
}

function startAfterLeasesExpire({databaseUrl}, options = {}) {
  const clock = new FakeClock();
  clock.advanceBy(3 * 60_000);
  return closeAfterTest(startTestServer({databaseUrl, clock, ...options}));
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

  const replacement = await startAfterLeasesExpire(server);
  const code = await replacement.mailer.waitForCode(email);
  expect(
    await replacement.client.post('/auth/verify', {email, code}),
  ).toHaveProperty('accessToken');
});

it('finishes on another instance, without a repeated message, an offer whose instance was killed', async () => {
  const kannel = await closeAfterTest(startFakeKannel());
  const server = await closeAfterTest(
    startServerProcess({
      environment: {SMS_GATEWAY_URL: kannel.url, SMS_ALLOWED_COUNTRIES: 'LK'},
    }),
  );
  const shop = await createTestStore(server, {smsEnabled: true});
  // Offers to Indian numbers depend on the time of day.
  const phones = [1, 2, 3, 4].map(digit => `+9471234567${digit}`);
  const customerIds = [];
  for (const phone of phones) {
    customerIds.push((await shop.addCustomer({phone, optInOffers: true})).id);
  }
  kannel.getStatus = ({to}) => (to === phones[2] ? new Promise(() => {}) : 202);
  const {id} = await shop.owner.post('/offers', {
    id: randomUUID(),
    text: '10% off today',
    customerIds,
  });
  await waitUntil(() => kannel.requests.length === 3);
  await server.kill('SIGKILL');

  const smsGateway = new FakeSmsGateway();
  const replacement = await startAfterLeasesExpire(server, {
    smsGateway,
    settings: {smsLimits: {dailySegmentLimit: 100, allowedCountries: ['LK']}},
  });
  const owner = createUserClient(replacement, shop.owner);
  const {recipients} = await waitUntil(async () => {
    const offer = await owner.get(`/offers/${id}`);
    return offer.recipients[3].state === 'sent' && offer;
  });

  expect(recipients.map(({state}) => state)).toEqual([
    'sent',
    'sent',
    'unconfirmed',
    'sent',
  ]);
  expect(
    [...kannel.requests, ...smsGateway.messages].map(({to}) => to),
  ).toEqual(phones);
});

it('keeps running jobs after it loses the connection that was completing one', async () => {
  const server = await closeAfterTest(startServerProcess());
  const {mailer} = server;
  const lockHeld = new Promise(resolve => {
    vi.spyOn(mailer, 'sendMail').mockImplementationOnce(async () =>
      resolve(
        await holdLock(
          server,
          // Holds the running job's row lock. The update itself is rolled back.
          'SELECT graphile_worker.force_unlock_workers(ARRAY(SELECT locked_by FROM graphile_worker.jobs))',
        ),
      ),
    );
  });
  await server.client.post('/auth/code', {email: createEmail()});
  const lock = await lockHeld;
  await queryDatabase(
    server.databaseUrl,
    'SELECT pg_terminate_backend($1, 60000)',
    [await lock.waitForBlockedPid()],
  );
  await lock.release();

  expect(await signIn(server)).toHaveProperty('accessToken');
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
  const lock = await holdLock(server, 'SELECT FROM store_clock FOR UPDATE');

  const push = shop.owner.push(buildSalesPush(sale));
  await lock.waitForBlockedPid();
  const exitCode = server.kill('SIGTERM');
  await waitUntil(() => socket.disconnected);
  await lock.release();

  expect((await push).acceptedIds).toEqual([sale.bill.id]);
  expect(await exitCode).toBe(0);
});
