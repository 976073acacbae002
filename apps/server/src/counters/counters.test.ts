import {randomUUID} from 'node:crypto';
import {afterAll, beforeEach, expect, it} from 'vitest';
import {
  createTestStore,
  createUserClient,
  startTestServer,
} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

let shop;
beforeEach(async () => {
  shop = await createTestStore(server);
});

function claimCounter(installationId, heldSeries = {}) {
  return shop.owner.post(`/counters/${shop.counter.id}/claim`, {
    installationId,
    ...heldSeries,
  });
}

it('gives each counter the next letter, once', async () => {
  const counter = {id: randomUUID(), name: 'Van'};
  await Promise.all([
    shop.owner.post('/counters', counter),
    shop.owner.post('/counters', counter),
  ]);
  expect((await shop.owner.pull()).counters.map(({code}) => code)).toEqual([
    'A',
    'B',
  ]);
});

it('gives installations that claim at once different codes', async () => {
  const series = await Promise.all(
    ['first', 'second', 'third'].map(id => claimCounter(id)),
  );
  expect(series.map(({counterCode}) => counterCode).sort()).toEqual([
    'A',
    'A2',
    'A3',
  ]);
});

it("starts a new series at the store's nextBillSeq", async () => {
  await shop.owner.patch(`/stores/${shop.store.id}`, {nextBillSeq: 500});
  expect(await claimCounter('phone')).toEqual({
    counterCode: 'A',
    nextBillSeq: 500,
    nextCreditNoteSeq: 1,
  });
});

it('returns the same series to a repeated claim, past the numbers it has used', async () => {
  await claimCounter('phone');
  await shop.addSale({
    billNo: 'INV-A-00007',
    lines: [{item: await shop.addItem()}],
  });
  expect(
    await claimCounter('phone', {counterCode: 'A', nextBillSeq: 2}),
  ).toMatchObject({counterCode: 'A', nextBillSeq: 8});
});

it('registers a held series again and never issues its code to another device', async () => {
  const held = {counterCode: 'A2', nextBillSeq: 40, nextCreditNoteSeq: 3};
  expect(await claimCounter('restored', held)).toEqual(held);
  expect((await claimCounter('second')).counterCode).toBe('A');
  expect((await claimCounter('third')).counterCode).toBe('A3');
});

it('issues a new series when the held code belongs to another installation', async () => {
  await claimCounter('first');
  expect(
    await claimCounter('restored', {counterCode: 'A', nextBillSeq: 40}),
  ).toMatchObject({counterCode: 'A2', nextBillSeq: 1});
});

it('refuses a new series on an inactive counter', async () => {
  await shop.owner.patch(`/counters/${shop.counter.id}`, {active: false});
  await expect(claimCounter('phone')).rejects.toMatchObject({
    code: 'COUNTER_INACTIVE',
  });
});

it("updates lastSeenAt when the counter's installation pulls", async () => {
  await claimCounter('phone');
  server.clock.advanceBy(120_000);
  const pullTime = server.clock.now().getTime();
  const getLastSeenTime = async user =>
    Date.parse((await user.pull()).counters[0].lastSeenAt);

  expect(await getLastSeenTime(shop.owner)).toBeLessThan(pullTime);
  const phone = createUserClient(server, shop.owner, {
    'x-installation-id': 'phone',
  });
  expect(await getLastSeenTime(phone)).toBeGreaterThanOrEqual(pullTime);
});
