import {expect, it, onTestFinished} from 'vitest';
import {openPath, setUpWebApp} from '../support/browser';
import {openPhonePreview} from '../support/openPhonePreview';
import {createTestStore} from '../support/server';

const TIMEOUT_MS = 300_000;
const PRODUCTS = [
  'Toor Dal',
  'Basmati Rice',
  'Green Tea',
  'Cashews',
  'Jaggery',
];
const PACK_SIZES = ['250 gm', '500 gm', '1 kg', '5 kg'];
const BRAND_COUNT = 250;

const {server, browser, openPage} = await setUpWebApp();

/** 5,000 items, then one row without a name and one without a price. */
function generateCatalog() {
  const names = Array.from({length: BRAND_COUNT}).flatMap((_, index) =>
    PRODUCTS.map(product => `Brand${index} ${product}`),
  );
  const rows = names.flatMap(name =>
    PACK_SIZES.map(size => `${name},120,105,${size}`),
  );
  return [
    'Name,Price,DiscountedPrice,Quantity',
    ...rows,
    ',89,69,1 U',
    'Loose Sugar,,,1 kg',
  ].join('\r\n');
}

async function importCatalog(page) {
  await page.locator('input[type=file]').setInputFiles({
    name: 'catalog.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(generateCatalog()),
  });
  await page.getByText('Before you import').waitFor();
  await page.getByLabel('Default tax rate').selectOption('5%');
  await page.getByRole('button', {name: 'Import 5,000 rows'}).click();
  await page.getByRole('row', {name: /^5002 Name is empty/}).waitFor();
  await page.getByRole('row', {name: /^5003 Price is empty/}).waitFor();
}

it(
  'shows bills made offline on the phone on the open web page, and lowers stock',
  {timeout: TIMEOUT_MS},
  async () => {
    const shop = await createTestStore(server);
    const manager = await openPage({user: shop.owner, path: '/import'});
    await importCatalog(manager);
    await openPath(manager, '/bills');

    const phone = await openPhonePreview(browser, server);
    onTestFinished(() => phone.close());
    await phone.signIn(shop);
    await phone.typeText('Search items', 'brand249 jag 5 kg');
    await phone.findButton(/^Brand249 Jaggery 5 kg/).waitFor();
    await phone.setOffline(true);
    for (const qty of [1, 2]) {
      for (let count = 0; count < qty; count += 1) {
        await phone.typeText('Search items', 'brand137 toor 500');
        await phone.findButton(/^Brand137 Toor Dal 500 gm/).click();
      }
      await phone.findButton('Complete').click();
      await phone.findButton('New bill').click();
    }
    await phone.findButton('2 unsynced bills').waitFor();
    await phone.page.reload();
    await phone.findButton('2 unsynced bills').waitFor();
    expect((await shop.owner.get('/bills')).rows).toEqual([]);

    await phone.setOffline(false);
    await phone.findButton('All bills are synced').waitFor();
    await manager.getByRole('row', {name: /INV-A-00001.*₹105/}).waitFor();
    await manager.getByRole('row', {name: /INV-A-00002.*₹210/}).waitFor();
    await openPath(manager, '/items?q=brand137+toor+500');
    expect(
      await manager
        .getByRole('row', {name: /Brand137 Toor Dal 500 gm/})
        .textContent(),
    ).toMatch(/[-−]3 pcs/);
  },
);
