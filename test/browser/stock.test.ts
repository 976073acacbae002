import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {scanWithKeyboard, setUpWebApp} from '../support/browser';
import {buildPurchase} from '../support/purchaseBuilders';
import {createTestStore, getStockQty, pullRow} from '../support/server';

const SYNC_POLLING = {timeout: 30_000};

const {server, openPage} = await setUpWebApp();

it('counts by scanner and by search without losing a sale made meanwhile', async () => {
  const shop = await createTestStore(server);
  const tea = await shop.addItem({code: '8901030865275', stockQty: '4'});
  const rice = await shop.addItem({name: 'Rice', unit: 'kg', stockQty: '50'});
  const page = await openPage({user: shop.owner, path: '/stock-count'});
  await scanWithKeyboard(page, tea.code);
  await page.getByRole('combobox').fill('rice');
  await page.getByRole('option', {name: 'Rice'}).click();
  await page.getByLabel('On the shelf').fill('47.5');
  await page.keyboard.press('Enter');
  await page.getByRole('cell', {name: '-2.5 kg'}).waitFor();

  await shop.addSale({lines: [{item: rice, qty: '5'}]});
  await page.getByRole('button', {name: 'Update stock'}).click();
  await page.getByRole('button', {name: 'Confirm'}).click();

  await expect.poll(() => getStockQty(shop, rice), SYNC_POLLING).toBe('42.5');
  expect(await getStockQty(shop, tea)).toBe('1');
});

it('writes off an expired batch', async () => {
  const shop = await createTestStore(server, {capabilities: ['batches']});
  const item = await shop.addItem({stockTracking: 'batch', stockQty: '3'});
  await shop.owner.post(
    '/purchases',
    buildPurchase([{item, expiryDate: '2020-01-01'}]),
  );
  const page = await openPage({user: shop.owner, path: '/items/expiring'});
  await page.getByRole('button', {name: 'Write off'}).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Write off'})
    .click();

  await expect.poll(() => getStockQty(shop, item), SYNC_POLLING).toBe('3');
});

it('moves every item but the unticked one to a new rate', async () => {
  const shop = await createTestStore(server);
  await shop.owner.post('/tax-rates', {
    id: randomUUID(),
    label: 'GST 5%',
    percent: '5',
  });
  const [keptItem] = await Promise.all(
    ['Perfume', 'Shampoo', 'Soap'].map(name => shop.addItem({name})),
  );
  const page = await openPage({
    user: shop.owner,
    path: '/items/tax-rate-change',
  });
  await page.getByLabel('Old rate').selectOption('GST 18%');
  await page.getByLabel('New rate').selectOption('GST 5%');
  await page.getByLabel('Perfume').uncheck();
  await page.getByRole('button', {name: 'Move 2 items'}).click();
  await page.getByText('2 items moved to the new rate').first().waitFor();

  expect((await pullRow(shop, 'items', keptItem)).taxRateId).toBe(
    shop.taxRate.id,
  );
});
