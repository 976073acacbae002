import {afterAll, expect, it} from 'vitest';
import {
  createTestStore,
  holdLock,
  startTestServer,
} from '../../../../test/support/server';

const POOL_SIZE = 4;
const SLOT_COUNT = POOL_SIZE / 2;
const EXPORT_PATH = '/exports/list?kind=suppliers';

const server = await startTestServer({poolSize: POOL_SIZE});
afterAll(() => server.close());
const shop = await createTestStore(server);

/** Starts more downloads than the pool has connections. Each waits for the returned lock. */
async function startBlockedDownloads(signal) {
  const lock = await holdLock(server, 'LOCK TABLE supplier');
  const downloads = Array.from({length: 2 * POOL_SIZE}, async () => {
    const response = await fetch(server.url + EXPORT_PATH, {
      headers: {authorization: `Bearer ${shop.owner.accessToken}`},
      signal,
    });
    return response.text();
  });
  await lock.waitForBlockedPid(SLOT_COUNT);
  return {lock, results: Promise.allSettled(downloads)};
}

it('stores a sale while more downloads are pending than the pool has connections', async () => {
  const item = await shop.addItem();
  const {lock, results} = await startBlockedDownloads();

  const {bill} = await shop.addSale({lines: [{item}]});
  const response = await shop.owner.request('GET', `/bills/${bill.id}`);
  await lock.release();
  await results;

  expect(response.status).toBe(200);
});

it('completes the queued downloads', async () => {
  const {lock, results} = await startBlockedDownloads();

  await lock.release();

  expect((await results).map(({value}) => value)).toEqual(
    Array(2 * POOL_SIZE).fill(expect.stringContaining('Name')),
  );
});

it('frees the slots of clients that disconnect', async () => {
  const controller = new AbortController();
  const {lock, results} = await startBlockedDownloads(controller.signal);

  controller.abort();
  await results;
  await lock.release();

  expect(await shop.owner.get(EXPORT_PATH)).toContain('Name');
});
