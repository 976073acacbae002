import {afterAll, describe, expect, it} from 'vitest';
import {buildSale, buildSalesPush} from '../support/builders';
import {
  createTestStore,
  createUserClient,
  getStockQty,
  holdLock,
  startTestServer,
} from '../support/server';
import {TEST_POOL_SIZE} from '../support/server/testSettings';

const first = await startTestServer();
const second = await startTestServer({
  databaseUrl: first.databaseUrl,
  mailer: first.mailer,
});
afterAll(async () => {
  await second.close();
  await first.close();
});

async function createShop() {
  const shop = await createTestStore(first);
  const item = await shop.addItem({stockQty: '100'});
  const buildShopSale = (overrides = {}) =>
    buildSale({counterId: shop.counter.id, lines: [{item}], ...overrides});
  return {...shop, item, buildShopSale};
}

function holdStoreLock({store}) {
  return holdLock(
    first,
    `SELECT FROM store_clock WHERE store_id = '${store.id}' FOR UPDATE`,
  );
}

/** Sends one push to each instance. Both have started before either may write. */
async function pushConcurrently(shop, firstPush, secondPush) {
  const lock = await holdStoreLock(shop);
  const responses = Promise.all([
    shop.owner.push(firstPush),
    createUserClient(second, shop.owner).push(secondPush),
  ]);
  await lock.waitForBlockedPid(2);
  await lock.release();
  return responses;
}

describe.each([1, 2])('two instances with %i bills per push', length => {
  it('store a push and its replay once', async () => {
    const shop = await createShop();
    const push = buildSalesPush(
      ...Array.from({length}, () => shop.buildShopSale()),
    );
    const acceptedIds = push.bills.map(bill => bill.id);

    expect(await pushConcurrently(shop, push, push)).toEqual([
      {acceptedIds, rejected: []},
      {acceptedIds, rejected: []},
    ]);
    expect(await getStockQty(shop, shop.item)).toBe(String(100 - length));
  });

  it('flag a bill number that both receive', async () => {
    const shop = await createShop();
    const buildPush = () =>
      buildSalesPush(
        ...Array.from({length}, (_, index) =>
          shop.buildShopSale({billNo: `INV-A-0000${index + 1}`}),
        ),
      );
    await pushConcurrently(shop, buildPush(), buildPush());

    const {bills, noticeCount} = await shop.owner.pull();
    expect(bills).toHaveLength(2 * length);
    expect(noticeCount).toBe(length);
  });
});

it("serves other stores while more pushes than connections wait for one store's lock", async () => {
  const lockedShop = await createShop();
  const otherShop = await createShop();
  const lock = await holdStoreLock(lockedShop);
  const waitingPushes = Array.from({length: 2 * TEST_POOL_SIZE}, () =>
    lockedShop.owner.push(buildSalesPush(lockedShop.buildShopSale())),
  );
  await lock.waitForBlockedPid();

  const sale = otherShop.buildShopSale();
  const {acceptedIds} = await otherShop.owner.push(buildSalesPush(sale));
  await lock.release();
  await Promise.all(waitingPushes);
  expect(acceptedIds).toEqual([sale.bill.id]);
});
