import {beforeEach, expect, it} from 'vitest';
import {
  capturePrint,
  findAccessibilityViolations,
  openPath,
  scanWithKeyboard,
  setUpWebApp,
  waitForServiceWorker,
} from '../support/browser';
import {buildCreditNotePush} from '../support/buildCreditNotePush';
import {readPdfPages} from '../support/readPdfPages';
import {createTestStore, getStockQty, signInAsMember} from '../support/server';

const COFFEE_CODE = '8901234567890';

const {server, openPage} = await setUpWebApp();

let shop, tea, sale;
beforeEach(async () => {
  shop = await createTestStore(server);
  tea = await shop.addItem({name: 'Tea', price: '100', stockQty: '10'});
  sale = await shop.addSale({lines: [{item: tea, qty: '3'}]});
});

function openAtCounter(path, options = {}) {
  return openPage({user: shop.owner, counter: shop.counter, path, ...options});
}

it('finds a bill, refunds part of it once for a double click, prints the credit note and lists it', async () => {
  const page = await openAtCounter('/returns');
  await page.getByRole('link', {name: 'New return'}).click();
  await page.getByLabel('Bill number or customer').fill(sale.bill.billNo);
  await page.getByRole('link', {name: sale.bill.billNo}).click();
  await page.getByRole('checkbox', {name: 'Tea'}).check();
  await page.getByRole('button', {name: 'Not needed'}).click();
  await page.getByLabel('Qty to return').press('Enter');
  await page.getByLabel('Qty to return').fill('4');
  await page.getByText('Only 3 pcs can be returned.').waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await page.getByLabel('Qty to return').fill('1');

  await page.getByRole('button', {name: 'Refund ₹100'}).dblclick();

  await page.getByRole('main').getByText('Synced', {exact: true}).waitFor();
  const [{text}] = await readPdfPages(
    await capturePrint(page, () =>
      page.getByRole('button', {name: 'Print'}).click(),
    ),
  );
  expect(text).toMatch(/Credit Note.*CN-A-00001.*Refunded in cash 100.00/i);
  expect(await getStockQty(shop, tea)).toBe('8');
  await openPath(page, '/returns');
  await page
    .getByRole('row', {name: /CN-A-00001.*Not needed Cash ₹100/})
    .waitFor();
});

it.each([
  ['350', 'To pay: ₹50'],
  ['250', 'Refund (Cash): ₹50'],
])(
  'exchanges goods of ₹300 for ₹%s and shows "%s"',
  async (price, expectedLabel) => {
    await shop.addItem({name: 'Coffee', price, code: COFFEE_CODE});
    const page = await openAtCounter(`/bills/${sale.bill.id}`);
    await page.getByRole('link', {name: 'Return or exchange'}).click();
    await page.getByRole('button', {name: 'Select all'}).click();
    await page.getByRole('radio', {name: 'An exchange'}).check();
    await page.getByLabel('Reason').fill('Wrong brand');
    await page.keyboard.press('Enter');
    await page.getByText('Exchange: ₹300 returned').waitFor();

    await scanWithKeyboard(page, COFFEE_CODE);
    await page.getByRole('group', {name: expectedLabel}).waitFor();
    await page.keyboard.press('Enter');
    await page.getByRole('button', {name: 'Complete'}).click();
    await page.getByRole('link', {name: 'Credit note CN-A-00001'}).click();

    await page.getByText('Wrong brand').waitFor();
    await page.getByText('Used in exchange').waitFor();
    await page.getByRole('main').getByText('Synced', {exact: true}).waitFor();
    expect(await getStockQty(shop, tea)).toBe('10');
  },
);

it('returns a held bill offline, and says that an older bill needs a connection', async () => {
  const {bill: oldBill} = await shop.addSale({
    lines: [{item: tea}],
    createdAt: '2025-03-10T05:00:00.000Z',
  });
  const page = await openAtCounter('/returns', {serviceWorkers: 'allow'});
  await waitForServiceWorker(page);
  await page.context().setOffline(true);

  await openPath(page, `/returns/new/${oldBill.id}`);
  await page.getByText('This bill is not on this device').waitFor();
  await openPath(page, `/returns/new/${sale.bill.id}`);
  for (const name of ['Select all', 'Not needed', 'Refund ₹300']) {
    await page.getByRole('button', {name}).click();
  }
  await page.getByText('Saved on this device').waitFor();

  await page.context().setOffline(false);
  await page.getByText('Saved on this device').waitFor({state: 'hidden'});
  expect(await getStockQty(shop, tea)).toBe('9');
});

it('lets an accountant read a credit note but not start a return', async () => {
  await shop.owner.push(buildCreditNotePush(sale, {noteNo: 'CN-A-00009'}));
  const page = await openPage({
    user: await signInAsMember(server, shop, 'accountant'),
    path: '/returns',
  });
  const returnLinks = page.getByRole('link', {
    name: /New return|Return or exchange/,
  });
  await page.getByRole('link', {name: 'CN-A-00009'}).waitFor();
  expect(await returnLinks.count()).toBe(0);

  await page.getByRole('link', {name: 'CN-A-00009'}).click();
  await page.getByRole('link', {name: 'Original bill'}).click();

  await page.getByText('1 pcs returned').waitFor();
  expect(await returnLinks.count()).toBe(0);
});
