import {expect, it} from 'vitest';
import {
  findAccessibilityViolations,
  openPath,
  scanWithKeyboard,
  setUpWebApp,
} from '../support/browser';
import {buildItem} from '../support/builders';
import {createTestStore, signInAsBiller} from '../support/server';

const {server, openPage} = await setUpWebApp();

it('adds an item with a scanned code, a pack and a price list, and shows its opening move', async () => {
  const {owner} = await createTestStore(server, {capabilities: ['packUnits']});
  const page = await openPage({user: owner, path: '/items'});
  await page.getByRole('button', {name: 'Add first item'}).click();
  await page.getByLabel('Item name').fill('Gel Pen');
  await scanWithKeyboard(page, '8901030865275');
  await page.getByLabel('Selling price').fill('10');
  await page.getByLabel('Opening stock').fill('240');
  await page.getByRole('button', {name: 'More details'}).click();
  await page.getByRole('button', {name: 'Add a pack'}).click();
  await page.getByLabel('Holds (pcs)').fill('120');
  await page.getByLabel('Pack code').focus();
  await scanWithKeyboard(page, 'PEN-CARTON');
  await page.getByRole('button', {name: 'Add a special price'}).click();
  await page.getByLabel('Price list', {exact: true}).fill('Schools');
  await page.getByLabel('Special price').fill('8');
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('link', {name: 'Gel Pen'}).click();
  await page.getByRole('row', {name: /Opening stock.*\+240 pcs/}).waitFor();

  expect((await owner.pull()).items).toMatchObject([
    {
      name: 'Gel Pen',
      code: '8901030865275',
      packs: [{unit: 'carton', size: '120', code: 'PEN-CARTON'}],
      priceRules: [{priceList: 'Schools', minQty: '0', price: '8'}],
    },
  ]);
});

it('renders only the visible rows of a catalog, and keeps its filter across a reload', async () => {
  const {owner, taxRate} = await createTestStore(server);
  await owner.push({
    items: Array.from({length: 1000}, (_, index) =>
      buildItem({
        name: `Notebook ${index}`,
        taxRateId: taxRate.id,
        active: index !== 777,
      }),
    ),
  });
  const page = await openPage({user: owner, path: '/items'});
  await page.getByText('1,000 items').waitFor();
  expect(await page.getByRole('row').count()).toBeLessThan(40);

  await page.getByRole('radio', {name: 'Not for sale'}).click();
  await page.waitForURL(/status=inactive/);
  await page.reload();
  expect(await page.getByRole('table').getByRole('link').innerText()).toBe(
    'Notebook 777',
  );
});

it('fills the view after a long scroll, and tabs through rows beyond it', async () => {
  const {owner, taxRate} = await createTestStore(server);
  await owner.push({
    items: Array.from({length: 90}, (_, index) =>
      buildItem({name: `Notebook ${100 + index}`, taxRateId: taxRate.id}),
    ),
  });
  const page = await openPage({user: owner, path: '/items?sort=name'});
  const getLink = name => page.getByRole('link', {name});
  const scroller = page.getByRole('group', {name: 'Items'});

  await scroller.evaluate(element => element.scrollTo(0, element.scrollHeight));
  await getLink('Notebook 189').focus();
  expect(await getLink('Notebook 159').count()).toBe(0);

  for (let number = 188; number >= 159; number -= 1) {
    await getLink(`Notebook ${number}`).waitFor();
    await page.keyboard.press('Shift+Tab');
  }
  expect(await page.locator(':focus').innerText()).toBe('Notebook 159');
});

it('lets a biller read an item, and nothing more', async () => {
  const shop = await createTestStore(server);
  const item = await shop.addItem({cost: '80'});
  const page = await openPage({
    user: await signInAsBiller(server, shop),
    path: `/items/${item.id}`,
  });
  await page.getByRole('heading', {name: item.name}).waitFor();
  expect(await page.locator('body').textContent()).not.toMatch(
    /Cost|Edit item|Stock moves|Purchases|Suppliers/,
  );

  await openPath(page, '/purchases');
  expect(await page.locator('h1').textContent()).toBe('Page not found');
});

it('sorts all items by a column, and keeps the order after a reload', async () => {
  const shop = await createTestStore(server);
  await shop.owner.push({
    items: Array.from({length: 120}, (_, index) =>
      buildItem({
        name: `Item ${1000 + index}`,
        price: String(index),
        taxRateId: shop.taxRate.id,
      }),
    ),
  });
  const page = await openPage({user: shop.owner, path: '/items'});
  const readFirstRow = () => page.getByRole('row').nth(1).innerText();
  await page.getByRole('button', {name: 'Price'}).click();
  await expect.poll(readFirstRow).toContain('Item 1119');
  await page.reload();
  await expect.poll(readFirstRow).toContain('Item 1119');
});
