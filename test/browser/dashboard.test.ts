import {expect, it} from 'vitest';
import {findAccessibilityViolations, setUpWebApp} from '../support/browser';
import {createTestStore} from '../support/server';

const {server, openPage} = await setUpWebApp();

// 3:30 pm in the store's time zone.
server.clock.setTime('2025-03-31T10:00:00Z');

function getCard(page, name) {
  return page.locator('section', {has: page.getByRole('heading', {name})});
}

async function readCard(page, name) {
  return (await getCard(page, name).innerText()).replace(/\s+/g, ' ');
}

it('guides a new store, and shows the figures when its first bill arrives', async () => {
  const shop = await createTestStore(server);
  const page = await openPage({user: shop.owner, path: '/dashboard'});
  await page.getByText('2 of 4 done').waitFor();

  const item = await shop.addItem({stockQty: '1'});
  await page.getByText('3 of 4 done').waitFor();
  const {bill} = await shop.addSale({
    createdAt: '2025-03-31T09:00:00.000Z',
    paymentMode: 'upi',
    lines: [{item, qty: '3'}],
  });

  await getCard(page, 'Newest bills').getByText(bill.billNo).waitFor();
  expect(await readCard(page, 'Sales today')).toContain('₹354');
  expect(await readCard(page, 'Payment modes')).toContain('UPI ₹354 100%');
  expect(await readCard(page, 'Top items')).toContain('Tea 250 g 3 pcs');
  expect(await readCard(page, 'Low and negative stock')).toContain(
    'Tea 250 g -2 pcs',
  );
  expect(await readCard(page, 'Counters')).toMatch(
    /Front counter Last sync 3:\d\d pm ₹354 1 bill/,
  );
  await getCard(page, 'Sales by hour').getByText('9 am').waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

it('compares today with the same day last week up to the same time', async () => {
  const shop = await createTestStore(server);
  const item = await shop.addItem({price: '100'});
  const addSale = (createdAt, qty) =>
    shop.addSale({createdAt, lines: [{item, qty}]});
  await addSale('2025-03-24T05:00:00.000Z', '4');
  await addSale('2025-03-24T14:00:00.000Z', '6');
  await addSale('2025-03-31T05:00:00.000Z', '3');
  const page = await openPage({user: shop.owner, path: '/dashboard'});
  expect(await readCard(page, 'Sales today')).toContain(
    '₹300 Down 25% Last week, by now ₹400 Last week, whole day ₹1,000',
  );

  await addSale('2025-03-31T09:00:00.000Z', '2');

  await getCard(page, 'Sales today').getByText('Up 25%').waitFor();
  expect(await readCard(page, 'Bills today')).toContain('2 Up 100%');
  expect(await readCard(page, 'Average bill')).toContain('₹250 Down 38%');
});

it('shows the newest bills and opens a report while the charts download', async () => {
  const shop = await createTestStore(server);
  const {bill} = await shop.addSale({
    createdAt: '2025-03-31T09:00:00.000Z',
    lines: [{item: await shop.addItem(), qty: '1'}],
  });
  const page = await openPage({user: shop.owner});
  await page.route('**/charts-*.js', () => {});
  const menu = page.getByRole('navigation', {name: 'Menu'});

  await Promise.all([
    page.waitForRequest('**/charts-*.js'),
    menu.getByRole('link', {name: 'Dashboard'}).click(),
  ]);
  await getCard(page, 'Newest bills').getByText(bill.billNo).waitFor();

  await menu.getByRole('link', {name: 'Reports'}).click();
  await page.getByRole('link', {name: 'Stock position'}).click();
  await page.getByRole('table', {name: 'Stock position'}).waitFor();
  expect(await menu.locator('[aria-current=page]').innerText()).toBe('Reports');
});
