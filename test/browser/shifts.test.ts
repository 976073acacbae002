import {expect, it} from 'vitest';
import {
  capturePrint,
  scanWithKeyboard,
  setUpWebApp,
  waitForServiceWorker,
} from '../support/browser';
import {buildCancelledSale, buildSalesPush} from '../support/builders';
import {buildShift} from '../support/buildShift';
import {readPdfPages} from '../support/readPdfPages';
import {
  createTestStore,
  signInAsBiller,
  signInAsMember,
  waitUntil,
} from '../support/server';

const TEA_CODE = '8901234567890';

const {server, openPage} = await setUpWebApp();

async function createShop() {
  const shop = await createTestStore(server, {shiftsEnabled: true});
  return {shop, item: await shop.addItem({code: TEA_CODE, price: '270'})};
}

async function submitField(page, label, text) {
  const field = page.getByRole('textbox', {name: label});
  await field.fill(text);
  await field.press('Enter');
}

it('asks for the opening cash at the first sale, and closes and prints the shift offline', async () => {
  const {shop} = await createShop();
  const page = await openPage({
    user: await signInAsBiller(server, shop),
    counter: shop.counter,
    path: '/counter',
    serviceWorkers: 'allow',
  });
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  await page.getByText('Count the cash before the first sale.').waitFor();
  await scanWithKeyboard(page, TEA_CODE);
  await page.keyboard.press('Enter');
  await submitField(page, 'Cash received', '500');
  await submitField(page, 'Opening cash', '500');
  await page.getByText('Bill done').waitFor();
  await page.getByRole('group', {name: 'Change: ₹230'}).waitFor();

  await page.keyboard.press('Alt+s');
  await page.getByRole('button', {name: 'Close shift'}).click();
  await submitField(page, 'Counted cash', '760');
  await page.getByRole('button', {name: 'Open shift'}).waitFor();
  const pdf = await capturePrint(page, () =>
    page.getByRole('button', {name: 'Print summary'}).click(),
  );

  expect((await readPdfPages(pdf))[0].text).toContain(
    'Expected cash 770.00 Counted cash 760.00 Short 10.00',
  );
  await page.context().setOffline(false);
  await waitUntil(
    async () =>
      (await shop.owner.get('/shifts')).rows[0]?.cashDifference === '-10.00',
  );
});

it('updates a closed shift on screen when a bill arrives late and when it is cancelled', async () => {
  const {shop, item} = await createShop();
  const shift = buildShift(shop, [
    ['open', '500'],
    ['close', '500'],
  ]);
  await shop.owner.push({shiftEntries: shift.entries});
  const page = await openPage({user: shop.owner, path: '/shifts'});
  await page.getByRole('row', {name: 'Cash matches'}).waitFor();

  const sale = await shop.addSale({shiftId: shift.id, lines: [{item}]});
  await page.getByRole('row', {name: '₹270 short'}).getByRole('link').click();
  await shop.owner.push(buildSalesPush(buildCancelledSale(sale)));

  await page.getByRole('link', {name: sale.bill.billNo}).waitFor();
  expect(await page.getByRole('main').innerText()).toContain('Cash matches');
});

it('lets an accountant print a day summary, and offers no PDF that the server would refuse', async () => {
  const {shop} = await createShop();
  const shift = buildShift(shop, [['open', '500']]);
  await shop.owner.push({shiftEntries: shift.entries});
  const page = await openPage({
    user: await signInAsMember(server, shop, 'accountant'),
    path: `/shifts/${shift.id}`,
  });

  await page.getByRole('button', {name: 'Print summary'}).waitFor();
  expect(await page.getByRole('button', {name: 'PDF'}).count()).toBe(0);
});
