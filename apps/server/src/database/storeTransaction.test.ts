import {sql} from 'kysely';
import {afterAll, expect, it} from 'vitest';
import {
  buildCustomer,
  buildItem,
  buildSale,
  buildSalesPush,
} from '../../../../test/support/builders';
import {
  createTestStore,
  startTestServer,
} from '../../../../test/support/server';
import {KeyedQueue} from '../scheduling/KeyedQueue';
import {applyParsedPush} from '../sync/push/applyPush';
import {parsePush} from '../sync/push/parsePush';
import {writeToStore} from './storeTransaction';

const server = await startTestServer();
afterAll(() => server.close());
const {owner, counter, taxRate} = await createTestStore(server);

function writeAsOwner(write, {member} = owner) {
  const context = {
    ...server,
    storeWriteQueue: new KeyedQueue(),
    changePublisher: {publishStoreChange() {}},
  };
  return writeToStore(context, member, write);
}

function applyPush(transaction, request) {
  return applyParsedPush(transaction, parsePush(request, 'owner'));
}

async function countPushStatements(billCount) {
  const items = Array.from({length: billCount}, () =>
    buildItem({taxRateId: taxRate.id}),
  );
  const customers = items.map(() => buildCustomer());
  const sales = items.map((item, index) =>
    buildSale({
      counterId: counter.id,
      customerId: customers[index].id,
      lines: [{item}],
    }),
  );
  let statementCount = 0;
  const countingPlugin = {
    transformQuery: ({node}) => node,
    async transformResult({result}) {
      statementCount += 1;
      return result;
    },
  };
  const {acceptedIds} = await writeAsOwner(transaction =>
    applyPush(
      {...transaction, db: transaction.db.withPlugin(countingPlugin)},
      {items, customers, ...buildSalesPush(...sales)},
    ),
  );
  expect(acceptedIds).toHaveLength(3 * billCount);
  return statementCount;
}

it('holds the lock for as many statements with 50 bills as with 1', async () => {
  const statementCount = await countPushStatements(1);
  expect(statementCount).toBeGreaterThan(0);
  expect(await countPushStatements(50)).toBe(statementCount);
});

it('lets PostgreSQL end a transaction that idles with the lock', async () => {
  const {rows} = await writeAsOwner(({db}) =>
    sql`SHOW idle_in_transaction_session_timeout`.execute(db),
  );
  expect(rows).toEqual([{idleInTransactionSessionTimeout: '1min'}]);
});

async function createStoreWithItems(length) {
  const shop = await createTestStore(server);
  const items = Array.from({length}, () =>
    buildItem({taxRateId: shop.taxRate.id}),
  );
  await shop.owner.push({items});
  return {...shop, items};
}

async function countItemReads(db) {
  const {rows} = await sql`
    SELECT seq_tup_read + idx_tup_fetch AS count
    FROM pg_stat_xact_user_tables WHERE relname = 'item'`.execute(db);
  return rows[0].count;
}

it('reads only the sold item in a store that is newer than the statistics', async () => {
  await createStoreWithItems(1000);
  await sql`ANALYZE item`.execute(server.db);
  const shop = await createStoreWithItems(500);
  const sale = buildSale({
    counterId: shop.counter.id,
    lines: [{item: shop.items[0]}],
  });

  const readCount = await writeAsOwner(async transaction => {
    const earlierCount = await countItemReads(transaction.db);
    await applyPush(transaction, buildSalesPush(sale));
    return (await countItemReads(transaction.db)) - earlierCount;
  }, shop.owner);
  expect(readCount).toBe(2);
});
