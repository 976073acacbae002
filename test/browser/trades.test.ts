import {expect, it} from 'vitest';
import {
  captureDownload,
  clickButton,
  PHONE_VIEWPORT,
  scanWithKeyboard,
  setUpWebApp,
} from '../support/browser';
import {
  enterText,
  pressKeys,
  printWithShortcut,
  waitForBills,
  waitForCounterDialogs,
  waitForSearchFocus,
} from '../support/browser/counterActions';
import {buildPurchase} from '../support/purchaseBuilders';
import {readPdfPages} from '../support/readPdfPages';
import {createTestStore, getStockQty, signInAsBiller} from '../support/server';

const IMEI = '490154203237518';

const {server, openPage} = await setUpWebApp();

/** Opens a biller's counter in a store with the capabilities of shopType. An item may have purchaseLines. */
async function openTrade(shopType, itemOverrides, customer = {}) {
  const shop = await createTestStore(server, {shopType});
  await shop.addCustomer(customer);
  const items = [];
  for (const {purchaseLines, ...overrides} of itemOverrides) {
    const item = await shop.addItem(overrides);
    if (purchaseLines) {
      await shop.owner.post(
        '/purchases',
        buildPurchase(purchaseLines.map(line => ({item, ...line}))),
      );
    }
    items.push(item);
  }
  const page = await openPage({
    user: await signInAsBiller(server, shop),
    path: '/counter',
  });
  await page.getByRole('button', {name: shop.counter.name}).click();
  await waitForSearchFocus(page);
  await waitForCounterDialogs(page);

  async function completeBill() {
    await pressKeys(page, 'Enter', 'Enter');
    await page.getByText('Bill done').waitFor();
    await page.context().setOffline(false);
    return (await waitForBills(shop, 1))[0];
  }
  return {
    page,
    completeBill,
    async sellOffline(...codes) {
      await page.context().setOffline(true);
      for (const code of codes) {
        await scanWithKeyboard(page, code);
      }
      return completeBill();
    },
    getStockQuantities: () =>
      Promise.all(
        items.map(async item => Number(await getStockQty(shop, item))),
      ),
  };
}

it('sells by scale label, by any code of an item and earliest expiry first', async () => {
  const {sellOffline, getStockQuantities} = await openTrade('grocery', [
    {name: 'Tomato', code: '00123', unit: 'kg', price: '80', stockQty: '10'},
    {name: 'Cookbook', code: '9781857982183', stockQty: '10'},
    {
      name: 'Curd',
      code: '8901234567890',
      extraCodes: ['012345678905'],
      stockTracking: 'batch',
      purchaseLines: [
        {batchNo: 'LATER', expiryDate: '2099-01-02', qty: '9'},
        {batchNo: 'SOONER', expiryDate: '2099-01-01', qty: '1'},
      ],
    },
  ]);
  const {lines} = await sellOffline(
    '2100123007509',
    '1857982185',
    '012345678905',
    'https://example.com/01/08901234567890',
  );

  expect(lines).toMatchObject([
    {name: 'Tomato', lineTotal: '60.00'},
    {name: 'Cookbook'},
    {batches: [{batchNo: 'SOONER'}, {batchNo: 'LATER'}]},
  ]);
  expect(await getStockQuantities()).toEqual([9.25, 9, 8]);
});

it('sells one variant from its own price and stock', async () => {
  const {page, completeBill, getStockQuantities} = await openTrade(
    'garments',
    Object.entries({M: '899', XL: '949'}).map(([size, price]) => ({
      name: `Oxford shirt ${size}`,
      variant: {productName: 'Oxford shirt', size},
      price,
      stockQty: '5',
    })),
  );
  await enterText(page, 'Scan, or search', 'oxford xl');

  expect((await completeBill()).grandTotal).toBe('949.00');
  expect(await getStockQuantities()).toEqual([5, 4]);
});

it("shows a variant's size in the item list when its name is truncated", async () => {
  const shop = await createTestStore(server, {shopType: 'garments'});
  const productName = 'Oxford slim fit full sleeve formal cotton shirt';
  await shop.addItem({
    name: `${productName} (XL, Navy)`,
    variant: {productName, size: 'XL', colour: 'Navy'},
  });
  const page = await openPage({
    user: shop.owner,
    path: '/items',
    viewport: PHONE_VIEWPORT,
  });

  const overflowPx = await page
    .getByText('XL, Navy')
    .evaluate(element => element.scrollWidth - element.clientWidth);
  expect(overflowPx).toBe(0);
});

it('adds a size to a product from the page of its variant', async () => {
  const shop = await createTestStore(server, {shopType: 'garments'});
  const item = await shop.addItem({
    name: 'Shirt (M)',
    variant: {productName: 'Shirt', size: 'M'},
    price: '899',
  });
  const page = await openPage({user: shop.owner, path: `/items/${item.id}`});
  await clickButton(page, 'Add size or colour');
  await page.getByRole('textbox', {name: 'Sizes'}).fill('M, L');
  await page.getByRole('group', {name: 'L', exact: true}).waitFor();
  await clickButton(page, 'Save');

  await expect
    .poll(async () => {
      const {items} = await shop.owner.pull();
      return items.map(({name, price}) => [name, price]).sort();
    })
    .toEqual([
      ['Shirt (L)', '899'],
      ['Shirt (M)', '899'],
    ]);
});

it('sells a phone by its IMEI alone with a repair that has no stock, then warns that the IMEI is sold', async () => {
  const {page, completeBill, getStockQuantities} = await openTrade(
    'mobilePhones',
    [
      {
        name: 'Redmi 13C',
        stockTracking: 'serial',
        purchaseLines: [{qty: '1', serialNumbers: [IMEI]}],
      },
      {name: 'Data transfer', code: '7', stockTracking: 'none'},
    ],
  );
  await scanWithKeyboard(page, '7');
  await scanWithKeyboard(page, IMEI);
  await page.getByLabel('Items on the bill').getByText(IMEI).waitFor();
  expect(await page.getByText('Not enough stock').count()).toBe(0);

  expect((await completeBill()).lines).toMatchObject([
    {name: 'Data transfer'},
    {name: 'Redmi 13C', serialNumbers: [IMEI]},
  ]);
  expect(await getStockQuantities()).toEqual([0, 0]);
  await scanWithKeyboard(page, IMEI);
  await page.getByText('already sold on INV-A-00001').waitFor();
  await page.getByText('…7518 already sold').waitFor();
});

it('keeps the IMEI on a line when the missing one is typed', async () => {
  const {page, completeBill} = await openTrade('mobilePhones', [
    {name: 'Redmi 13C', code: '8901234567890', stockTracking: 'serial'},
  ]);
  for (const code of ['8901234567890', IMEI, '8901234567890']) {
    await scanWithKeyboard(page, code);
  }
  await pressKeys(page, 'Enter');
  await page.getByLabel('IMEI or serial number').waitFor();
  await page.keyboard.insertText('356938035643809');
  await clickButton(page, 'Save');
  await waitForSearchFocus(page);

  expect((await completeBill()).lines).toMatchObject([
    {serialNumbers: [IMEI, '356938035643809']},
  ]);
});

it("shares a quotation for cartons at the customer's price list, and bills it", async () => {
  const {page, completeBill, getStockQuantities} = await openTrade(
    'wholesale',
    [
      {
        name: 'Oil',
        price: '150',
        stockQty: '500',
        packs: [{unit: 'carton', size: '12', code: 'OIL-CARTON'}],
        priceRules: [
          {priceList: 'Dealer', minQty: '0', price: '140'},
          {priceList: 'Dealer', minQty: '24', price: '130'},
        ],
      },
    ],
    {name: 'Kaveri Traders', priceList: 'Dealer'},
  );
  await pressKeys(page, 'F4');
  await enterText(page, 'Customer', 'kaveri');
  await page.getByText('Price list: Dealer').waitFor();
  await scanWithKeyboard(page, 'OIL-CARTON');
  await scanWithKeyboard(page, 'OIL-CARTON');
  await pressKeys(page, 'Alt+q');
  await clickButton(page, 'Make quotation');
  await waitForSearchFocus(page);

  const expectedText = /Quotation.*Kaveri Traders.*Oil.*3,120.*not a bill/is;
  expect(await printWithShortcut(page)).toMatch(expectedText);
  const {bytes} = await captureDownload(page, () => clickButton(page, 'PDF'));
  expect((await readPdfPages(bytes))[0].text).toMatch(expectedText);
  await page.evaluate(
    'void (window.open = url => (globalThis.openedUrl = url))',
  );
  await clickButton(page, 'WhatsApp');
  expect(decodeURIComponent(await page.evaluate('openedUrl'))).toMatch(
    expectedText,
  );

  expect((await completeBill()).grandTotal).toBe('3120.00');
  expect(await getStockQuantities()).toEqual([476]);
});
