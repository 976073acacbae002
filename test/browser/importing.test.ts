import {beforeEach, expect, it} from 'vitest';
import {
  captureDownload,
  findAccessibilityViolations,
  setUpWebApp,
} from '../support/browser';
import {createTestStore} from '../support/server';

const {server, openPage} = await setUpWebApp();

let shop;
let page;
beforeEach(async () => {
  shop = await createTestStore(server);
  page = await openPage({user: shop.owner, path: '/import'});
});

function chooseFile(content) {
  return page.locator('input[type=file]').setInputFiles({
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

async function confirmImport(name) {
  await page.getByRole('button', {name}).click();
  await page.getByText('The import is finished').waitFor();
}

async function downloadText(name) {
  const {bytes} = await captureDownload(page, () =>
    page.getByRole('button', {name}).click(),
  );
  return bytes.toString();
}

it('waits for the unit of the prices and the tax rate when the file leaves them open', async () => {
  const rows = Array.from({length: 20}, (_, index) => `Item ${index},2500`);
  await chooseFile(['Name,Price', ...rows].join('\n'));
  const confirmButton = page.getByRole('button', {name: 'Import 20 rows'});
  expect(await confirmButton.isDisabled()).toBe(true);
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await page.getByLabel('Amounts are in').selectOption('Paise');
  await page.getByLabel('Default tax rate').selectOption('18%');
  await confirmImport('Import 20 rows');

  expect((await shop.owner.pull()).items[0]).toMatchObject({
    price: '25',
    taxRateId: shop.taxRate.id,
  });
});

it('previews the default tax rate only after it is chosen', async () => {
  await chooseFile('Name,Price,GST\nTea,118,5\nRice,60,');
  const rateCells = page.getByRole('cell', {name: /^\d+%$/});
  await page.getByRole('cell', {name: '₹60'}).waitFor();
  expect(await rateCells.allTextContents()).toEqual(['5%']);

  await page.getByLabel('Default tax rate').selectOption('18%');
  await page.getByRole('cell', {name: '18%'}).waitFor();
  expect(await rateCells.allTextContents()).toEqual(['5%', '18%']);
});

it('lets the owner change a match and shows the effect in the preview', async () => {
  await chooseFile('Name,Price,Festival rate,GST\nTea,118,99,5');
  await page.getByLabel('Price', {exact: true}).selectOption('Festival rate');
  await page.getByRole('cell', {name: '₹99'}).waitFor();
  expect((await shop.owner.pull()).items).toEqual([]);
});

it('imports skipped rows after they are downloaded and corrected', async () => {
  await chooseFile('Name,Price,GST\nTea,118,5\nRice,ask,0');
  await confirmImport('Import 1 row');
  const skippedRows = await downloadText('Download skipped rows');
  expect(skippedRows).toContain('Row 3: Price “ask” is not a number.');

  await page.getByRole('button', {name: 'Import another file'}).click();
  await chooseFile(skippedRows.replace('ask', '60'));
  await confirmImport('Import 1 row');

  expect((await shop.owner.pull()).items).toContainEqual(
    expect.objectContaining({name: 'Rice', price: '60'}),
  );
});

it('says which row makes a file unreadable', async () => {
  await chooseFile('Name,Price\n"Tea,118\nRice,60');
  expect(await page.getByText(/quotation mark/).textContent()).toMatch(
    /^Row 2 /,
  );
});

it('downloads the item list', async () => {
  await shop.addItem({name: 'Tea 250 g', price: '105450'});
  expect(await downloadText('Download: Item list')).toContain(
    'Tea 250 g,,105450.00',
  );
});
