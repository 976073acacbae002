import {readSheet} from 'read-excel-file/node';
import {expect, it} from 'vitest';
import {captureDownload, readRowCells, setUpWebApp} from '../support/browser';
import {parseCsv, seedWorkedMonth} from '../support/months';
import {createTestStore, signInAsMember} from '../support/server';

const {server, openPage} = await setUpWebApp();
const month = await seedWorkedMonth(server);

async function openAsAccountant(tab) {
  return openPage({
    user: await signInAsMember(server, month.shop, 'accountant'),
    path: `/accounts/${tab}?${new URLSearchParams(month.range)}`,
  });
}

async function chooseExport(page, name) {
  await page.getByRole('button', {name: 'Export'}).click();
  await page.getByRole('menuitem', {name}).click();
}

it("leads from the trial balance through a customer's ledger to their bill", async () => {
  const page = await openAsAccountant('trial-balance');
  const table = page.getByRole('table');
  expect((await readRowCells(page, 'Total')).slice(-2)).toEqual([
    '2,62,796.79',
    '2,62,796.79',
  ]);

  await table.getByRole('link', {name: 'Customers'}).click();
  await table.getByRole('link', {name: 'Meena Caterers'}).click();
  expect((await readRowCells(page, 'CN-A-00001')).slice(-2)).toEqual([
    '118.00',
    '2,992.00 Dr',
  ]);

  await table.getByRole('link', {name: 'INV-A-00002'}).click();
  await page.getByRole('heading', {name: 'INV-A-00002'}).waitFor();
});

it('keeps the dates between tabs, and exports the open book as XLSX', async () => {
  const page = await openAsAccountant('day-book');
  await page.getByRole('link', {name: 'Purchase register'}).click();
  await page.getByRole('table', {name: 'Purchase register'}).waitFor();

  const {fileName, bytes} = await captureDownload(page, () =>
    chooseExport(page, 'Excel'),
  );

  expect(fileName).toBe('purchase-register_2025-11-01_2025-11-30.xlsx');
  expect((await readSheet(bytes)).map(row => row.at(-1))).toEqual([
    'Total',
    5144,
    141600,
    -1050,
  ]);
});

it('exports only the searched items of the stock valuation', async () => {
  const page = await openAsAccountant('stock-valuation');
  await page.getByRole('searchbox').fill('tea');
  await page.getByRole('row', {name: /^Total.* 840\.00$/}).waitFor();

  const {bytes} = await captureDownload(page, () => chooseExport(page, 'CSV'));

  expect(parseCsv(bytes.toString())).toMatchObject([
    {Item: 'Tea 250 g', 'Average cost': '70'},
  ]);
});

it('shows gross profit by month with its margin', async () => {
  const page = await openAsAccountant('gross-profit');

  await page.getByText('By month').click();

  expect(await readRowCells(page, 'November 2025')).toEqual([
    'November 2025',
    '53,624.50',
    '42,890.00',
    '10,734.50',
    '20.0%',
  ]);
});

it('downloads Tally vouchers for the typed company', async () => {
  const page = await openAsAccountant('day-book');
  await chooseExport(page, 'Tally');
  await page.getByLabel('Company name in Tally').fill('Lakshmi & Co');

  const {bytes} = await captureDownload(page, () =>
    page.getByRole('button', {name: 'Download Vouchers'}).click(),
  );

  expect(bytes.toString()).toContain('<SVCURRENTCOMPANY>Lakshmi &amp; Co<');
  expect(bytes.toString()).toContain('<VOUCHERNUMBER>INV-A-00001<');
});

it('shows no GST columns to a store outside India', async () => {
  const shop = await createTestStore(server, {
    currency: 'KES',
    state: 'Nairobi',
  });
  await shop.addSale({
    createdAt: '2025-11-10T10:00:00Z',
    lines: [{item: await shop.addItem()}],
  });
  const page = await openPage({
    user: shop.owner,
    path: `/accounts/sales-register?${new URLSearchParams(month.range)}`,
  });

  expect((await readRowCells(page, 'Walk-in')).slice(2)).toEqual([
    '100.00',
    '18.00',
    '',
    '118.00',
  ]);
  expect(await page.getByRole('main').textContent()).not.toContain('GST');
});
