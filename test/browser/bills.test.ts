import {expect, it} from 'vitest';
import {openPath, setUpWebApp} from '../support/browser';
import {buildCreditNotePush} from '../support/buildCreditNotePush';
import {buildSale, buildSalesPush} from '../support/builders';
import {createTestStore, getStockQty, waitUntil} from '../support/server';

const {server, openPage} = await setUpWebApp();

async function createShopWithSale(itemOverrides = {}) {
  const shop = await createTestStore(server);
  const item = await shop.addItem({stockQty: '10', ...itemOverrides});
  return {shop, item, sale: await shop.addSale({lines: [{item, qty: '3'}]})};
}

function waitForRow(page, name) {
  return page.getByRole('row', {name}).waitFor();
}

it('adds an arriving bill to the open list and its total', async () => {
  const {shop, item} = await createShopWithSale();
  const page = await openPage({user: shop.owner, path: '/bills'});
  await waitForRow(page, '1 bill ₹354');

  const {bill} = await shop.addSale({lines: [{item}]});

  await waitForRow(page, '2 bills ₹472');
  expect(await page.getByRole('row').nth(1).innerText()).toContain(bill.billNo);
});

it('keeps its filters through a reload, a bill detail and Back', async () => {
  const {shop, item} = await createShopWithSale();
  const {bill} = await shop.addSale({paymentMode: 'upi', lines: [{item}]});
  const page = await openPage({user: shop.owner, path: '/bills'});

  await page.getByLabel('Payment').selectOption('upi');
  await page.waitForURL(/paymentMode=upi/);
  await page.reload();
  await page.getByRole('link', {name: bill.billNo}).click();
  await page.getByRole('button', {name: 'Back'}).click();
  await waitForRow(page, '1 bill · UPI ₹118');

  await page.goBack();
  await waitForRow(page, '2 bills ₹472');
  expect(await page.getByLabel('Payment').inputValue()).toBe('');
});

it("finds an old bill by its customer's name", async () => {
  const {shop, item} = await createShopWithSale();
  const customer = await shop.addCustomer({name: 'Asha Raman'});
  await shop.addSale({
    customerId: customer.id,
    createdAt: '2025-03-10T05:00:00.000Z',
    lines: [{item}],
  });
  const page = await openPage({user: shop.owner, path: '/bills'});

  await page.getByLabel('Bill number or customer').fill('raman');

  await waitForRow(page, '1 bill ₹118');
  expect(new URL(page.url()).search).toBe('?q=raman');
});

it('totals every page, and loads older bills on scrolling', async () => {
  const {shop, item, sale} = await createShopWithSale();
  const sales = Array.from({length: 69}, () =>
    buildSale({counterId: shop.counter.id, lines: [{item}]}),
  );
  await shop.owner.push(buildSalesPush(...sales));
  const page = await openPage({user: shop.owner, path: '/bills'});
  await waitForRow(page, '70 bills ₹8,496');

  await page.getByRole('row').nth(2).hover();
  await waitUntil(async () => {
    await page.mouse.wheel(0, 2000);
    return page.getByRole('link', {name: sale.bill.billNo}).isVisible();
  });

  expect(await page.locator('tfoot').innerText()).toMatch(/70 bills\s+₹8,496/);
});

it('requires a reason to cancel a bill, then stores it and restores stock', async () => {
  const {shop, item, sale} = await createShopWithSale();
  const path = `/bills/${sale.bill.id}`;
  const page = await openPage({user: shop.owner, path});

  await page.getByRole('button', {name: 'Cancel bill'}).click();
  await page.getByRole('button', {name: 'Yes, cancel bill'}).click();
  await page
    .locator('[name=cancelReason][aria-invalid=true]')
    .fill('Wrong customer');
  await page.getByRole('button', {name: 'Yes, cancel bill'}).click();
  await page.getByText('Cancelled', {exact: true}).waitFor();
  await page.getByText('Not synced yet').waitFor({state: 'hidden'});

  expect(await shop.owner.get(path)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Wrong customer',
  });
  expect(Number(await getStockQty(shop, item))).toBe(10);
});

it('shows an arriving return and then refuses cancellation', async () => {
  const {shop, sale} = await createShopWithSale();
  const page = await openPage({
    user: shop.owner,
    path: `/bills/${sale.bill.id}`,
  });

  await shop.owner.push(buildCreditNotePush(sale));

  await page.getByText('1 pcs returned').waitFor();
  expect(
    await page.getByRole('button', {name: 'Cancel bill'}).isDisabled(),
  ).toBe(true);
  await openPath(page, '/bills');
  await waitForRow(page, 'Has a return');
});

it('shows markup in an item name as text', async () => {
  const name = '<img src=x onerror=alert(1)>';
  const {shop, sale} = await createShopWithSale({name});
  const page = await openPage({
    user: shop.owner,
    path: `/bills/${sale.bill.id}`,
  });

  await page.getByText(name).waitFor();
  expect(await page.locator('img[src=x]').count()).toBe(0);
});
