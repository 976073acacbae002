import {randomUUID} from 'node:crypto';
import {MAX_STATEMENT_ENTRY_COUNT} from '@counterfoil/domain/credit';
import {afterAll, beforeEach, expect, it} from 'vitest';
import {createCreditAccounts} from '../../../../test/support/creditAccounts';
import {readPdfPages} from '../../../../test/support/readPdfPages';
import {
  createTestStore,
  pullRow,
  pushForRejectionCodes,
  signInAsBiller,
  startTestServer,
} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());
server.clock.setTime('2026-01-31T12:00:00Z');

let shop, customer, accounts;
beforeEach(async () => {
  shop = await createTestStore(server);
  customer = await shop.addCustomer();
  accounts = await createCreditAccounts(shop, server.clock.now());
});

function getStatement({id = customer.id, suffix = '', ...range} = {}) {
  return shop.owner.get(`/customers/${id}/statement${suffix}`, {
    from: '2026-01-21',
    to: '2026-01-31',
    ...range,
  });
}

async function getCsvLines() {
  return (await getStatement({suffix: '/csv'})).trim().split('\r\n');
}

function listRows({entries}) {
  return entries.map(({kind, amount, balance}) => [kind, amount, balance]);
}

function buildOpeningEntry() {
  return {
    id: randomUUID(),
    kind: 'opening',
    customerId: customer.id,
    amount: '1',
    createdAt: '2026-01-30T10:00:00.000Z',
  };
}

it("runs from the balance brought forward to the customer's balance", async () => {
  await accounts.addOpening(40, customer, '1000');
  const sale = await accounts.addSale(5, customer, '500');
  await accounts.addReturn(4, sale, '100');
  await accounts.addPayment(3, customer, '250.25');

  const statement = await getStatement();
  expect(listRows(statement)).toEqual([
    ['sale', '500.00', '1500.00'],
    ['return', '-100.00', '1400.00'],
    ['payment', '-250.25', '1149.75'],
  ]);
  expect(statement).toMatchObject({
    openingBalance: '1000.00',
    closingBalance: (await pullRow(shop, 'customers', customer)).balance,
  });
});

it('includes the first and the last date of the range', async () => {
  for (const ageInDays of [11, 10, 1, 0]) {
    await accounts.addSale(ageInDays, customer, '10');
  }
  expect(await getStatement({to: '2026-01-30'})).toMatchObject({
    openingBalance: '10.00',
    entries: [{date: '2026-01-21'}, {date: '2026-01-30'}],
    closingBalance: '30.00',
  });
});

it('carries the balance through a range without entries', async () => {
  await accounts.addSale(40, customer, '70');
  expect(await getStatement()).toMatchObject({
    openingBalance: '70.00',
    entries: [],
    closingBalance: '70.00',
  });
  expect((await getCsvLines()).slice(1)).toEqual([
    '2026-01-21,Brought forward,,,,,,70.00',
  ]);
});

it('counts only what was sold or refunded on credit', async () => {
  await accounts.addSale(3, customer, '100', {paymentMode: 'cash'});
  const sale = await accounts.addSale(2, customer, '500', {
    splitPayment: () => [
      {mode: 'credit', amount: '300'},
      {mode: 'upi', amount: '200'},
    ],
  });
  await accounts.addReturn(1, sale, '50', {
    refunds: [{mode: 'cash', amount: '50'}],
  });
  expect(listRows(await getStatement())).toEqual([
    ['sale', '300.00', '300.00'],
  ]);
});

it('counts a cancelled bill neither as an entry nor in the opening balance', async () => {
  await accounts.cancelSale(await accounts.addSale(40, customer, '100'));
  await accounts.cancelSale(await accounts.addSale(1, customer, '200'));
  expect(await getStatement()).toMatchObject({
    openingBalance: '0.00',
    entries: [],
    closingBalance: '0.00',
  });
});

it('orders a payment that synced late by when it was collected', async () => {
  await accounts.addSale(1, customer, '500');
  await accounts.addPayment(6, customer, '200');
  expect(listRows(await getStatement())).toEqual([
    ['payment', '-200.00', '-200.00'],
    ['sale', '500.00', '300.00'],
  ]);
});

it("includes a merged customer's entries, also those that sync after the merge", async () => {
  const duplicate = await shop.addCustomer();
  await accounts.addSale(3, duplicate, '100');
  await accounts.addSale(2, customer, '200');
  await accounts.mergeCustomer(duplicate, customer);
  await accounts.addPayment(1, duplicate, '30');

  const statement = await getStatement();
  expect(statement.entries.map(entry => entry.balance)).toEqual([
    '100.00',
    '300.00',
    '270.00',
  ]);
  expect(await getStatement({id: duplicate.id})).toEqual(statement);
});

it('brings the oldest entries forward past the limit, except in the CSV file', async () => {
  const entryCount = MAX_STATEMENT_ENTRY_COUNT + 2;
  for (let batchIndex = 0; batchIndex < 3; batchIndex += 1) {
    await shop.owner.push({
      customerEntries: Array.from({length: entryCount / 3}, buildOpeningEntry),
    });
  }

  const statement = await getStatement();
  expect(statement).toMatchObject({
    isTruncated: true,
    openingBalance: '2.00',
    closingBalance: `${entryCount}.00`,
  });
  expect(statement.entries).toHaveLength(MAX_STATEMENT_ENTRY_COUNT);
  expect((await getCsvLines()).slice(2)).toHaveLength(entryCount);
});

it('writes a CSV file in which a note stays text', async () => {
  await accounts.addSale(2, customer, '105450');
  await accounts.addPayment(1, customer, '450', {
    id: '01943f2a-0000-7000-8000-0000a1b2c3d4',
    note: '=1+1',
  });
  expect(await getCsvLines()).toEqual([
    'Date,Entry,Number,Payment mode,Note,Debit,Credit,Balance',
    '2026-01-21,Brought forward,,,,,,0.00',
    '2026-01-29,Bill,INV-A-00001,,,105450.00,,105450.00',
    `2026-01-30,Payment,R-A1B2C3D4,Cash,"'=1+1",,450.00,105000.00`,
  ]);
});

it('renders a PDF with the entries and the balance due', async () => {
  await accounts.addSale(2, customer, '105450');
  const [{text}] = await readPdfPages(await getStatement({suffix: '/pdf'}));
  expect(text).toMatch(/Asha Raman.*INV-A-00001.*Balance due ₹ ?1,05,450.00/);
});

it('returns 400 when from is after to', async () => {
  await expect(getStatement({from: '2026-02-01'})).rejects.toMatchObject({
    status: 400,
  });
});

it("rejects a biller's opening entry", async () => {
  const biller = await signInAsBiller(server, shop);
  expect(
    await pushForRejectionCodes(biller, {
      customerEntries: [buildOpeningEntry()],
    }),
  ).toEqual(['FORBIDDEN']);
});
