import {AGE_BUCKETS} from '@counterfoil/domain/credit';
import {sumMoney} from '@counterfoil/domain/money';
import {afterAll, beforeEach, expect, it} from 'vitest';
import {Random} from '../../../../test/simulation/Random';
import {buildCustomer} from '../../../../test/support/builders';
import {createCreditAccounts} from '../../../../test/support/creditAccounts';
import {seedGeneratedMonth} from '../../../../test/support/months';
import {
  createTestStore,
  startTestServer,
} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());
// In India it is already the next day.
server.clock.setTime('2026-01-31T19:00:00Z');

let shop, customer, accounts;
beforeEach(async () => {
  shop = await createTestStore(server);
  customer = await shop.addCustomer();
  accounts = await createCreditAccounts(shop, server.clock.now());
});

async function getBucketAmounts() {
  const totals = await shop.owner.get('/customers/ageing/totals');
  return AGE_BUCKETS.map(bucket => Number(totals[bucket]));
}

it("divides debts after 30, 60 and 90 days in the store's time zone", async () => {
  for (const [index, ageInDays] of [0, 30, 31, 60, 61, 90, 91].entries()) {
    await accounts.addSale(ageInDays, customer, String(2 ** index));
  }
  expect(await getBucketAmounts()).toEqual([1 + 2, 4 + 8, 16 + 32, 64]);
});

it('settles the oldest debt first', async () => {
  await accounts.addOpening(100, customer, '1000');
  await accounts.addSale(45, customer, '500');
  await accounts.addSale(5, customer, '200');
  await accounts.addPayment(1, customer, '1100.50');
  expect(await getBucketAmounts()).toEqual([200, 399.5, 0, 0]);
});

it('takes a return off its own bill', async () => {
  await accounts.addSale(100, customer, '1000');
  await accounts.addReturn(
    1,
    await accounts.addSale(2, customer, '500'),
    '400',
  );
  expect(await getBucketAmounts()).toEqual([100, 0, 0, 1000]);
});

it('treats a cash sale that is refunded to the account as a payment', async () => {
  await accounts.addSale(100, customer, '1000');
  const sale = await accounts.addSale(2, customer, '500', {
    paymentMode: 'cash',
  });
  await accounts.addReturn(1, sale, '400', {
    refunds: [{mode: 'credit', amount: '400'}],
  });
  expect(await getBucketAmounts()).toEqual([0, 0, 0, 600]);
});

it('gives debts their old age again when a payment is paid back', async () => {
  await accounts.addSale(100, customer, '1000');
  await accounts.addSale(45, customer, '500');
  await accounts.addPayment(2, customer, '5000');
  await accounts.addRefund(1, customer, '5000');
  expect(await getBucketAmounts()).toEqual([0, 500, 0, 1000]);
});

it('dates only the part of a refund that exceeds all payments on its own day', async () => {
  const duplicate = await shop.addCustomer({phone: null});
  await accounts.addSale(100, customer, '1000');
  await accounts.addPayment(50, duplicate, '100');
  await accounts.mergeCustomer(duplicate, customer);
  await accounts.addRefund(1, customer, '130');
  expect(await getBucketAmounts()).toEqual([30, 0, 0, 1000]);
});

it('ignores a cancelled bill', async () => {
  await accounts.addSale(70, customer, '300');
  await accounts.cancelSale(await accounts.addSale(1, customer, '500'));
  expect(await getBucketAmounts()).toEqual([0, 0, 300, 0]);
});

it('keeps the age of a corrected opening balance', async () => {
  await accounts.addOpening(70, customer, '300');
  await accounts.addOpening(1, customer, '50');
  expect(await getBucketAmounts()).toEqual([0, 0, 350, 0]);
});

it('ages merged customers as one account', async () => {
  const duplicate = await shop.addCustomer();
  await accounts.addSale(70, customer, '300');
  await accounts.addOpening(40, duplicate, '80');
  await accounts.addSale(2, duplicate, '100');
  await accounts.mergeCustomer(duplicate, customer);
  await accounts.addPayment(1, duplicate, '100');
  expect((await shop.owner.get('/customers/ageing')).rows).toMatchObject([
    {
      customerId: customer.id,
      days0To30: '100.00',
      days31To60: '80.00',
      days61To90: '200.00',
    },
  ]);
});

it.each([1, 2, 3])(
  'equals a replay of random sales and payments (seed %i)',
  async seed => {
    const random = new Random(seed);
    const unpaidAmounts = [0, 0, 0, 0];
    let paidAmount = 0;
    for (let index = 0; index < 12; index += 1) {
      const [ageInDays, saleAmount, paymentAmount] = [120, 900, 300 * seed].map(
        max => random.getInteger(1, max),
      );
      await accounts.addSale(ageInDays, customer, String(saleAmount));
      await accounts.addPayment(
        random.getInteger(0, 120),
        customer,
        String(paymentAmount),
      );
      unpaidAmounts[Math.ceil(ageInDays / 30) - 1] += saleAmount;
      paidAmount += paymentAmount;
    }
    for (const bucketIndex of [3, 2, 1, 0]) {
      const settledAmount = Math.min(paidAmount, unpaidAmounts[bucketIndex]);
      unpaidAmounts[bucketIndex] -= settledAmount;
      paidAmount -= settledAmount;
    }
    expect(await getBucketAmounts()).toEqual(unpaidAmounts);
  },
);

it('agrees with every balance and statement of a generated month', async () => {
  const month = await seedGeneratedMonth(server, {seed: 7});
  const {owner} = month.shop;
  const {customers} = await owner.pull();
  const {balance, ...parts} = await owner.get('/customers/ageing/totals');

  expect(balance).toBe(sumMoney(customers.map(row => row.balance)));
  expect(balance).toBe(sumMoney(Object.values(parts)));
  for (const row of customers) {
    expect(
      await owner.get(`/customers/${row.id}/statement`, month.fullRange),
    ).toMatchObject({closingBalance: row.balance});
  }
});

it('lists only the customers with an amount in the requested column', async () => {
  await accounts.addSale(100, customer, '10');
  await accounts.addSale(1, await shop.addCustomer(), '900');
  expect(
    (await shop.owner.get('/customers/ageing', {column: 'daysOver90'})).rows,
  ).toMatchObject([{customerId: customer.id}]);
});

it('pages through equal balances without a gap or a repeat', async () => {
  const customers = Array.from({length: 60}, () => buildCustomer());
  await shop.owner.push({
    customers,
    customerEntries: customers.map(({id}) => ({
      id,
      customerId: id,
      kind: 'opening',
      amount: '5',
      createdAt: server.clock.now(),
    })),
  });
  const first = await shop.owner.get('/customers/ageing');
  const second = await shop.owner.get('/customers/ageing', {
    cursor: first.nextCursor,
  });
  expect(
    [...first.rows, ...second.rows].map(row => row.customerId).sort(),
  ).toEqual(customers.map(({id}) => id).sort());
});

it('writes a CSV file with debts and advances, and without settled accounts', async () => {
  await shop.addCustomer({name: 'Settled'});
  await accounts.addSale(45, customer, '105450');
  await accounts.addPayment(1, await shop.addCustomer({name: '@Bala'}), '20');
  expect(
    (await shop.owner.get('/customers/ageing/csv')).trim().split('\r\n'),
  ).toEqual([
    'Customer,Phone,0-30 days,31-60 days,61-90 days,Over 90 days,Advance,Balance',
    'Asha Raman,,0.00,105450.00,0.00,0.00,0.00,105450.00',
    `"'@Bala",,0.00,0.00,0.00,0.00,-20.00,-20.00`,
  ]);
});
