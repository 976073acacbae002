import {randomUUID} from 'node:crypto';
import {BOOK_NAMES} from '@counterfoil/domain/accounting';
import {getLocalDate} from '@counterfoil/domain/dates';
import {sql} from 'kysely';
import {readSheet} from 'read-excel-file/node';
import {afterAll, expect, it} from 'vitest';
import {
  buildAdjustMove,
  buildCustomer,
  buildItem,
} from '../../../../test/support/builders';
import {
  createDocumentRecorder,
  createGstin,
  parseCsv,
  readBook,
  readTallyFile,
} from '../../../../test/support/months';
import {
  createTestStore,
  startTestServer,
} from '../../../../test/support/server';
import {TEST_POOL_SIZE} from '../../../../test/support/server/testSettings';
import {generateInSnapshot} from './bookQuery';

const DATE = '2025-11-10';
const TIME = `${DATE}T06:00:00.000Z`;
const range = {from: '2025-11-01', to: '2025-11-30'};

const server = await startTestServer();
afterAll(() => server.close());

async function createMonth(profile = {}) {
  const shop = await createTestStore(server, profile);
  const recorder = createDocumentRecorder(shop);
  return {shop, range, recorder, item: await recorder.addItem({})};
}

it('returns no rows for a store without documents', async () => {
  const month = await createMonth();

  for (const name of BOOK_NAMES) {
    expect((await readBook(month, name)).rows, name).toEqual([]);
  }
  expect(await readTallyFile(month, 'opening-balances')).toEqual([]);
});

it('refuses a range that ends before it starts', async () => {
  await expect(
    readBook(await createMonth(), 'day-book', {from: '2025-12-01'}),
  ).rejects.toMatchObject({status: 400});
});

it.each(['ledger', 'ledger/export'])(
  "answers %s with 404 for another store's customer",
  async path => {
    const {id: partyId} = await (await createTestStore(server)).addCustomer();

    await expect(
      readBook(await createMonth(), path, {account: 'customers', partyId}),
    ).rejects.toMatchObject({status: 404});
  },
);

it("moves a merged customer's documents to the remaining customer's ledger", async () => {
  const month = await createMonth();
  const {shop, recorder, item} = month;
  const duplicate = await shop.addCustomer({name: 'Asha'});
  const customer = await shop.addCustomer({name: 'Asha Raman'});
  await recorder.addSale(DATE, [{item}], {
    customer: duplicate,
    paymentMode: 'credit',
  });
  await shop.owner.post(`/customers/${duplicate.id}/merge`, {
    intoCustomerId: customer.id,
  });

  const ledger = await readBook(month, 'ledger', {
    account: 'customers',
    partyId: customer.id,
  });
  const balances = await readBook(month, 'customer-balances');

  expect(ledger.rows).toMatchObject([
    {party: {name: 'Asha Raman'}, balance: '118'},
  ]);
  expect(balances.rows).toMatchObject([{id: customer.id, closing: '118'}]);
});

it('posts input UTGST for a purchase within a union territory', async () => {
  const month = await createMonth({state: 'Chandigarh'});
  const supplier = await month.recorder.addSupplier({
    name: 'Sector 17 Agencies',
    taxId: createGstin('04'),
  });
  await month.recorder.addPurchase(DATE, supplier, [{item: month.item}]);

  const {rows} = await readBook(month, 'day-book');

  expect(rows[0].postings).toContainEqual({
    account: 'inputUtgst',
    amount: '90',
  });
});

it("keeps a bill's tax accounts after the store changes its state", async () => {
  const month = await createMonth();
  const {owner, store} = month.shop;
  await month.recorder.addSale(DATE, [{item: month.item}]);
  await owner.patch(`/stores/${store.id}`, {state: 'Kerala'});

  const {rows, totals} = await readBook(month, 'sales-register');

  expect([rows[0].sgstAmount, totals.sgstAmount]).toEqual(['9', '9']);
});

it('counts an item without a cost, and values it once the owner enters one', async () => {
  const month = await createMonth();
  const {shop, recorder, item} = month;
  await recorder.addSale(DATE, [{item, qty: '2'}]);
  expect((await readBook(month, 'profit-by-item')).totals).toMatchObject({
    costOfSales: '0',
    missingCostCount: 1,
    negativeStockCount: 1,
  });

  await shop.owner.push({
    items: [{...item, cost: '60', updatedAt: new Date().toISOString()}],
  });

  expect((await readBook(month, 'profit-by-item')).totals).toMatchObject({
    costOfSales: '120',
    missingCostCount: 0,
  });
});

it('takes the cost of a bill out again when it is cancelled after a read', async () => {
  const month = await createMonth();
  const {recorder, item} = month;
  await recorder.adjustStock('2025-11-01', item, '5', 'opening', {cost: '60'});
  const sale = await recorder.addSale(DATE, [{item}], {shiftId: randomUUID()});
  await recorder.addShiftEntries(DATE, sale.bill.shiftId, {
    open: '10',
    close: '10',
  });
  expect((await readBook(month, 'profit-by-period')).rows).toHaveLength(1);

  await recorder.cancelSale(sale);

  expect((await readBook(month, 'profit-by-period')).rows).toEqual([]);
  expect(
    (await readBook(month, 'ledger', {account: 'cashDifferences'})).rows,
  ).toEqual([]);
  expect((await readBook(month, 'stock-valuation')).totals.stockValue).toBe(
    '300.00',
  );
});

it('pages, sorts and searches items', async () => {
  const month = await createMonth();
  const items = Array.from({length: 60}, (_value, index) =>
    buildItem({
      name: `Item ${index}`,
      cost: '2',
      taxRateId: month.shop.taxRate.id,
    }),
  );
  await month.shop.owner.push({
    items,
    stockMoves: items.map((item, index) =>
      buildAdjustMove(item, String(index + 1), {at: TIME}),
    ),
  });

  const sorted = await readBook(month, 'stock-valuation', {
    sort: 'stockValue',
    direction: 'desc',
  });
  const found = await readBook(month, 'stock-valuation', {search: 'ITEM 59'});

  expect(sorted.rows.map(({id}) => id)).toEqual(
    items.map(({id}) => id).reverse(),
  );
  expect(sorted.totals.stockValue).toBe('3660.00');
  expect(found.totals.stockValue).toBe('120.00');
});

it('pages customers of one name, past a batch of customers without postings', async () => {
  const month = await createMonth();
  const idle = Array.from({length: 200}, () => buildCustomer({name: 'Anand'}));
  const debtors = Array.from({length: 60}, () => buildCustomer({name: 'Zoya'}));
  await month.shop.owner.push({customers: idle});
  await month.shop.owner.push({
    customers: debtors,
    customerEntries: debtors.map(({id: customerId}) => ({
      id: randomUUID(),
      customerId,
      kind: 'opening',
      amount: '5',
      createdAt: TIME,
    })),
  });

  const {rows} = await readBook(month, 'customer-balances');

  expect(rows.map(({id}) => id)).toEqual(debtors.map(({id}) => id).sort());
});

it("keeps a customer's name as text in every format", async () => {
  const name = '=1+1 <b>"அ" & 🙂</b>';
  const {shop, recorder} = await createMonth();
  const customer = await shop.addCustomer({name});
  await recorder.addCustomerEntry(DATE, customer, {
    kind: 'opening',
    amount: '5',
    note: 'a\u0007b',
  });
  const download = (path, format = undefined) =>
    shop.owner.get(`/accounts/${path}`, {...range, format});

  expect(parseCsv(await download('day-book/export'))[0].Party).toBe(`'${name}`);
  expect(
    (await readSheet(await download('day-book/export', 'xlsx')))[1],
  ).toContain(name);
  expect(await download('tally/vouchers')).toContain(
    '=1+1 &lt;b&gt;&quot;அ&quot; &amp; 🙂&lt;/b&gt;, a b</NARRATION>',
  );
});

it('releases the connection of an export that its reader abandons', async () => {
  const generateNumbers = ({db}) =>
    db
      .selectFrom(sql`generate_series(1, 100000)`.as('number'))
      .selectAll()
      .stream(10);

  for (let count = 0; count <= TEST_POOL_SIZE; count += 1) {
    const rows = generateInSnapshot({db: server.db}, generateNumbers);
    expect((await rows.next()).value).toEqual({number: 1});
    await rows.return(undefined);
  }
});

it("dates a supplier's opening balance in a time zone that PostgreSQL lacks", async () => {
  const timeZone = 'Canada/East-Saskatchewan';
  const {owner} = await createTestStore(server, {timeZone});
  const date = getLocalDate(new Date(), timeZone);
  await owner.put(`/suppliers/${randomUUID()}`, {
    name: 'Kaveri Traders',
    openingBalance: '10',
  });

  const {rows} = await owner.get('/accounts/day-book', {from: date, to: date});

  expect(rows).toMatchObject([{kind: 'supplierOpening', date}]);
});
