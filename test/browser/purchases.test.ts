import {expect, it} from 'vitest';
import {
  captureDownload,
  findAccessibilityViolations,
  scanWithKeyboard,
  setUpWebApp,
} from '../support/browser';
import {decodePdfBarcodes} from '../support/decodePdfBarcodes';
import {buildPurchase} from '../support/purchaseBuilders';
import {createTestStore, getStockQty, pullRow} from '../support/server';

const {server, openPage} = await setUpWebApp();

async function startPurchase(itemFields, capabilities = []) {
  const shop = await createTestStore(server, {capabilities});
  const item = await shop.addItem({code: '8901030865275', ...itemFields});
  const page = await openPage({user: shop.owner, path: '/purchases/new'});
  await page.getByLabel('Supplier', {exact: true}).fill('Kaveri Traders');
  await scanWithKeyboard(page, item.code);
  return {
    shop,
    item,
    page,
    click: name => page.getByRole('button', {name}).click(),
  };
}

it('records an inter-state purchase with IGST, then a return', async () => {
  const {shop, item, page, click} = await startPurchase();
  await page.getByLabel('GSTIN').fill('27AAPFU0939F1ZV');
  await page.getByLabel('Qty').fill('20');
  await click('Save purchase');
  await page.getByText('Check the marked items.').waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await page.locator('[aria-invalid=true]').fill('50');
  await click('Save purchase');
  await page.getByText('IGST 18%').waitFor();

  await click('Return items');
  await page.getByLabel('Qty to return').fill('5');
  await click('Save return');
  await page.getByText('Returned 5 pcs').waitFor();
  expect(await getStockQty(shop, item)).toBe('15');
});

it('saves a purchase once when the response is lost and the page is reloaded', async () => {
  const {shop, item, page, click} = await startPurchase({cost: '50'});
  await page.route(
    '**/purchases',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await click('Save purchase');
  await page.getByText('Can’t reach the server').waitFor();

  await page.reload();
  await click('Save purchase');
  await page.getByRole('button', {name: 'Return items'}).waitFor();
  expect(await getStockQty(shop, item)).toBe('1');
});

it('requires a return to name its serial number, and finds it afterwards', async () => {
  const {page, click} = await startPurchase(
    {cost: '9000', stockTracking: 'serial'},
    ['serialNumbers'],
  );
  await page.getByLabel('Serial number or IMEI').focus();
  await scanWithKeyboard(page, 'SN-000001');
  await scanWithKeyboard(page, 'SN-000002');
  await click('Save purchase');
  await click('Return items');
  await page.getByLabel('Qty to return').fill('1');
  await click('Save return');
  await page.getByText('Tick the serial numbers that go back.').waitFor();
  await page.getByLabel('SN-000002').check();
  await click('Save return');
  await page.getByText('Returned 1 pcs').waitFor();

  await page.goto('/app/items/serial-numbers?q=SN-000002');
  await page.getByText('With the supplier').waitFor();
  expect(
    await page.getByRole('table').getByRole('link').first().textContent(),
  ).toMatch(/^Returned to supplier/);
});

it('prints a label for each purchased piece, with a new code that a decoder reads', async () => {
  const shop = await createTestStore(server);
  const item = await shop.addItem();
  const {id} = await shop.owner.post(
    '/purchases',
    buildPurchase([{item, qty: '2'}]),
  );
  const page = await openPage({user: shop.owner, path: `/purchases/${id}`});
  await page.getByRole('link', {name: 'Barcode labels'}).click();
  await page.getByLabel('Label paper').selectOption('roll50x25');
  const {bytes} = await captureDownload(page, () =>
    page.getByRole('button', {name: 'Make 2 labels'}).click(),
  );

  const {code} = await pullRow(shop, 'items', item);
  expect(await decodePdfBarcodes(bytes)).toEqual([code, code]);
});

it('adds a supplier with an opening balance and records a payment', async () => {
  const {owner} = await createTestStore(server);
  const page = await openPage({user: owner, path: '/suppliers'});
  await page.getByRole('button', {name: 'Add supplier'}).click();
  await page.getByLabel('Name').fill('Kaveri Traders');
  await page.getByLabel('Opening balance').fill('2500');
  await page.keyboard.press('Enter');
  await page.getByRole('link', {name: 'Kaveri Traders'}).click();
  await page.getByRole('button', {name: 'Record payment'}).click();
  await page.getByLabel('Amount').fill('1000');
  await page.keyboard.press('Enter');

  expect(
    await page.getByRole('row', {name: 'Payment'}).textContent(),
  ).toContain('-₹1,000.00₹1,500.00');
});

it('filters the list by date, and shows all dates by default', async () => {
  const shop = await createTestStore(server);
  const lines = [{item: await shop.addItem()}];
  for (const [supplier, date] of [
    ['March Mills', '2025-03-10'],
    ['April Agencies', '2025-04-10'],
  ]) {
    await shop.owner.post('/purchases', buildPurchase(lines, {supplier, date}));
  }
  const page = await openPage({user: shop.owner, path: '/purchases'});
  await page.getByText('March Mills').waitFor();
  await page.getByLabel('Period').selectOption('custom');
  await page.getByLabel('From').fill('2025-04-01');
  await page.waitForURL(/from=2025-04-01/);
  await page.getByText('April Agencies').waitFor();
  await expect.poll(() => page.getByText('March Mills').count()).toBe(0);

  await page.getByLabel('Period').selectOption({label: 'All dates'});
  await page.getByText('March Mills').waitFor();
});
