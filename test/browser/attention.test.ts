import {expect, it} from 'vitest';
import {
  clickButton,
  findAccessibilityViolations,
  setUpWebApp,
} from '../support/browser';
import {
  createTestStore,
  getNoticeDetails,
  signInAsBiller,
} from '../support/server';
import {
  addCustomersWithOnePhone,
  addItemsWithOneCode,
  seedNotices,
} from '../support/server/seedNotices';

const {server, openPage} = await setUpWebApp();

function getSidebarLink(page, name) {
  return page.getByRole('link', {name, exact: true});
}

it('describes every notice, with no value missing', async () => {
  const shop = await createTestStore(server);
  await seedNotices(shop);
  const page = await openPage({user: shop.owner, path: '/attention'});

  await getSidebarLink(page, 'Needs attention 11').waitFor();
  expect(await page.locator('main li').count()).toBe(11);
  expect(await page.locator('main h2').count()).toBe(11);
  expect(await page.locator('main').innerText()).not.toMatch(/\{\{|notices\./);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

it('lists a new pair of customers without a reload, and merges them under the chosen name', async () => {
  const shop = await createTestStore(server);
  const page = await openPage({user: shop.owner, path: '/attention'});
  await page.getByText('Nothing to fix').waitFor();

  await addCustomersWithOnePhone(shop);
  await page.getByText('Meenakshi Sundaram: 1 visit · balance ₹118').waitFor();
  await clickButton(page, 'Merge as Meenakshi Sundaram');
  await clickButton(page, 'Merge customers');

  await page.getByText('Nothing to fix').waitFor();
  await getSidebarLink(page, 'Needs attention').waitFor();
  const {customers} = await shop.owner.pull();
  expect(customers.filter(customer => !customer.mergedIntoId)).toMatchObject([
    {name: 'Meenakshi Sundaram', visitCount: 2, balance: '236.00'},
  ]);
});

it('opens the item that lost its code', async () => {
  const shop = await createTestStore(server);
  const item = await addItemsWithOneCode(shop);
  const page = await openPage({user: shop.owner, path: '/attention'});
  await clickButton(page, 'Open item');
  await page.getByRole('heading', {name: item.name}).waitFor();
  expect(page.url()).toContain(item.id);
});

it('keeps notices while offline, and resolves a whole group on reconnection', async () => {
  const shop = await createTestStore(server);
  const item = await shop.addItem({active: false});
  await Promise.all([1, 2, 3, 4].map(() => shop.addSale({lines: [{item}]})));
  const page = await openPage({user: shop.owner, path: '/attention'});
  await clickButton(page, 'Show more');

  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Mark as done'}).first().click();
  await page.getByText('Can’t reach the server').first().waitFor();
  expect(await page.locator('main li').count()).toBe(4);

  await page.context().setOffline(false);
  await clickButton(page, 'Mark all 4 as done');
  await clickButton(page, 'Mark all as done');
  await page.getByText('Nothing to fix').waitFor();
  expect(await getNoticeDetails(shop)).toEqual([]);
});

it('lists a rejected cancellation and syncs it on retry', async () => {
  const shop = await createTestStore(server);
  const {bill} = await shop.addSale({lines: [{item: await shop.addItem()}]});
  const page = await openPage({user: shop.owner, path: `/bills/${bill.id}`});
  await page.route(
    '**/sync/push',
    route =>
      route.continue({
        postData: {...route.request().postDataJSON(), stockMoves: []},
      }),
    {times: 1},
  );
  await clickButton(page, 'Cancel bill');
  await page.locator('[name=cancelReason]').fill('Billed twice');
  await page.locator('[name=cancelReason]').press('Enter');

  await getSidebarLink(page, 'Needs attention 1').click();
  await page.getByText(`Cancelling bill ${bill.billNo}`).waitFor();
  await clickButton(page, 'Try again');
  await page.getByText('Saved on the server').first().waitFor();
  expect((await shop.owner.get(`/bills/${bill.id}`)).status).toBe('cancelled');
});

it("shows a biller none of the owner's notices", async () => {
  const shop = await createTestStore(server);
  await addItemsWithOneCode(shop);
  const page = await openPage({
    user: await signInAsBiller(server, shop),
    path: '/attention',
  });
  expect(await page.locator('main').innerText()).toContain('Nothing to fix');
});
