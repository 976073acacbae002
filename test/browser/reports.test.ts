import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {captureDownload, openPath, setUpWebApp} from '../support/browser';
import {buildCreditNotePush} from '../support/buildCreditNotePush';
import {
  buildCancelledSale,
  buildItem,
  buildSalesPush,
} from '../support/builders';
import {createTestStore} from '../support/server';

const MARCH_QUERY = '?from=2025-03-01&to=2025-03-31';
const createdAt = '2025-03-10T05:00:00.000Z';

const {server, openPage} = await setUpWebApp();

/** Completed bills of ₹270 and ₹2,400, a return of ₹90 and a cancelled bill. */
async function createShopWithMarchSales() {
  const shop = await createTestStore(server);
  const van = await shop.owner.post('/counters', {
    id: randomUUID(),
    name: 'Van',
  });
  const soap = await shop.addItem({name: '=Soap', price: '99.99'});
  const pen = await shop.addItem({name: 'Pen', stockQty: '100'});
  const discountedSale = await shop.addSale({
    createdAt,
    lines: [{item: soap, qty: '3', taxPercent: '5', discountPercent: '10'}],
  });
  await shop.owner.push(buildCreditNotePush(discountedSale, {createdAt}));
  await shop.addSale({
    createdAt: '2025-03-11T05:00:00.000Z',
    counterId: van.id,
    paymentMode: 'upi',
    payments: [
      {mode: 'upi', amount: '2000.00'},
      {mode: 'cash', amount: '400.00'},
    ],
    lines: [
      {item: pen, qty: '2', unit: 'box', packSize: '12', unitPrice: '1200'},
    ],
  });
  const cancelledSale = await shop.addSale({createdAt, lines: [{item: pen}]});
  await shop.owner.push(buildSalesPush(buildCancelledSale(cancelledSale)));
  return {shop, pen};
}

async function openMarchReport(name) {
  const {shop, pen} = await createShopWithMarchSales();
  const page = await openPage({
    user: shop.owner,
    path: `/reports/${name}${MARCH_QUERY}`,
  });
  return {shop, pen, page};
}

async function readTotals(page, tableName) {
  const totalsRow = page.getByRole('table', {name: tableName}).locator('tfoot');
  return (await totalsRow.innerText()).replace(/\s+/g, ' ');
}

it('shows the same totals in every sales report and in the bill list', async () => {
  const {page} = await openMarchReport('sales-by-day');
  const salesTotals = 'Total 2 ₹30 ₹2,291.01 ₹378.96 ₹0.03 ₹2,670 ₹90 ₹2,580';

  for (const [name, expectedTotals] of [
    ['Sales by day', salesTotals],
    ['Sales by counter', salesTotals],
    ['Payment modes', 'Total 3 ₹2,670 ₹90 ₹2,580'],
    [
      'Tax summary',
      'Total ₹2,291.01 ₹378.96 ₹85.70 ₹4.29 ₹2,205.31 ₹374.67 ₹187.335 ₹187.335',
    ],
  ]) {
    await page.getByRole('link', {name}).click();
    expect(await readTotals(page, name)).toBe(expectedTotals);
  }
  await openPath(page, `/bills${MARCH_QUERY}`);
  expect(await readTotals(page, 'Bills')).toBe('2 bills ₹2,670');
});

it("opens a payment mode's bills, counting only that part of a split payment", async () => {
  const {page} = await openMarchReport('payment-modes');
  await page.getByRole('row', {name: 'Cash 2 ₹670'}).click();
  expect(await readTotals(page, 'Bills')).toBe('2 bills · Cash ₹670');
});

it('opens an item from the stock report, filtered to negative stock', async () => {
  const {page} = await openMarchReport('stock');
  await page.getByRole('radio', {name: 'Negative'}).click();
  await page
    .getByRole('link', {name: 'Pen', exact: true})
    .waitFor({state: 'hidden'});
  expect(page.url()).toContain('status=negative');

  await page.getByRole('row', {name: '=Soap Negative -2 pcs'}).click();
  await page.getByRole('heading', {name: '=Soap'}).waitFor();
});

it('keeps the dates and the sort order through a reload', async () => {
  const {page} = await openMarchReport('top-items');
  const firstRow = page.getByRole('row').nth(1);
  expect(await firstRow.innerText()).toContain('Pen');

  await page.getByLabel('To', {exact: true}).fill('2025-03-20');
  await page.getByRole('button', {name: 'Item', exact: true}).click();
  await page.waitForURL(/sort=name/);
  await page.reload();

  expect(await firstRow.innerText()).toContain('=Soap');
  expect(await page.getByLabel('To', {exact: true}).inputValue()).toBe(
    '2025-03-20',
  );
});

it('adds a bill that syncs late to the open report', async () => {
  const {shop, pen, page} = await openMarchReport('payment-modes');
  await shop.addSale({createdAt, paymentMode: 'card', lines: [{item: pen}]});

  await page.getByRole('row', {name: 'Card'}).waitFor();
  expect(await readTotals(page, 'Payment modes')).toBe(
    'Total 4 ₹2,788 ₹90 ₹2,698',
  );
});

async function exportCsv(page) {
  const {fileName, bytes} = await captureDownload(page, () =>
    page.getByRole('button', {name: 'Export CSV'}).click(),
  );
  return {fileName, lines: bytes.toString().trim().split('\r\n')};
}

it.each([
  ['top-items', 'Item 1,'],
  ['slow-items', 'Item 105,'],
])(
  'exports every row of %s, beyond the 100 that the page shows',
  async (name, lastRowText) => {
    const shop = await createTestStore(server);
    const lines = Array.from({length: 105}, (_, index) => ({
      item: buildItem({name: `Item ${index + 1}`, taxRateId: shop.taxRate.id}),
      qty: String(index + 1),
    }));
    await shop.owner.push({items: lines.map(line => line.item)});
    await shop.addSale({lines, createdAt});
    const page = await openPage({
      user: shop.owner,
      path: `/reports/${name}${MARCH_QUERY}`,
    });
    await page.getByRole('table').waitFor();
    const [, ...rows] = (await exportCsv(page)).lines;

    expect(rows).toHaveLength(105);
    expect(rows.at(-1)).toContain(lastRowText);
  },
);

it('exports packs in stock units, and a formula-like name as text', async () => {
  const {page} = await openMarchReport('top-items');
  const {fileName, lines} = await exportCsv(page);

  expect(fileName).toBe('top-items-2025-03-01-to-2025-03-31.csv');
  expect(lines).toEqual([
    'Item,Code,Unit,In stock,Sold,Returned,Net sold,Net sales',
    'Pen,,pcs,76,24,0,24,2400.00',
    `"'=Soap",,pcs,-2,3,1,2,179.98`,
  ]);
});
