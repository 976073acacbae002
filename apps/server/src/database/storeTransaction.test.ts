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
import {applyPush} from '../sync/push/applyPush';
import {writeToStore} from './storeTransaction';

const server = await startTestServer();
afterAll(() => server.close());
const {owner, counter, taxRate} = await createTestStore(server);

function writeAsOwner(write) {
  const context = {...server, changePublisher: {publishStoreChange() {}}};
  return writeToStore(context, owner.member, write);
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
