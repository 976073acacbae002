import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {beforeEach, describe, expect, it} from 'vitest';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import {
  captureDownload,
  capturePrint,
  clickButton,
  openPath,
  scanWithKeyboard,
  setUpWebApp,
} from '../support/browser';
import {MARKUP} from '../support/browser/createMarkupStore';
import {FakeSmsGateway} from '../support/FakeSmsGateway';
import {readPdfPages} from '../support/readPdfPages';
import {createTestStore} from '../support/server';
import {DLT_SETTINGS} from '../support/smsFixtures';

const BARCODE = '8901030865278';

const gateway = new FakeSmsGateway();
const {server, openPage} = await setUpWebApp({
  smsGateway: gateway,
  log: {level: 'silent'},
});
beforeEach(() => gateway.reset());

async function openBill({
  lineCount = 1,
  itemName = 'Tea 250 g',
  phone = '98765 43210',
} = {}) {
  const shop = await createTestStore(server, {smsEnabled: true});
  const {bill} = await shop.addSale({
    customerId: (await shop.addCustomer({phone})).id,
    lines: Array(lineCount).fill({item: await shop.addItem({name: itemName})}),
  });
  return {
    shop,
    bill,
    page: await openPage({user: shop.owner, path: `/bills/${bill.id}`}),
  };
}

async function openPayment({prepareSettings = async _page => {}} = {}) {
  const shop = await createTestStore(server, {upiId: 'shop@okbank'});
  await shop.addItem({code: BARCODE});
  const page = await openPage({user: shop.owner, counter: shop.counter});
  await prepareSettings(page);
  await page.getByRole('link', {name: 'Counter', exact: true}).click();
  await page.getByRole('button', {name: 'Take payment'}).waitFor();
  await scanWithKeyboard(page, BARCODE);
  await page.getByRole('button', {name: 'Take payment'}).click();
  return page;
}

describe('SMS', () => {
  it('offers a retry after a gateway failure', async () => {
    const {page, bill} = await openBill();
    gateway.isFailing = true;
    await clickButton(page, 'Send SMS');
    await page.getByText('SMS failed.').waitFor();

    gateway.isFailing = false;
    await clickButton(page, 'Retry SMS');

    await page.getByText('SMS sent.').waitFor();
    expect(gateway.messages).toMatchObject([
      {text: expect.stringContaining(bill.billNo)},
    ]);
  });

  it('is queued offline and sent on reconnect', async () => {
    const {page} = await openBill();
    await page.context().setOffline(true);
    await clickButton(page, 'Send SMS');
    await page.getByText('The SMS is waiting.').waitFor();

    await page.context().setOffline(false);

    await page.getByText('SMS sent.').waitFor();
    expect(gateway.messages).toHaveLength(1);
  });

  it('fails offline in a second tab, which stores no queue', async () => {
    const {page, bill} = await openBill();
    const secondTab = await page.context().newPage();
    await openPath(secondTab, `/bills/${bill.id}`);
    await page.context().setOffline(true);

    await clickButton(secondTab, 'Send SMS');

    expect(
      await secondTab.getByRole('button', {name: 'Retry SMS'}).isEnabled(),
    ).toBe(true);
  });

  it('refuses a DLT template with an unnamed variable, then saves the corrected one', async () => {
    const {owner} = await createTestStore(server);
    const page = await openPage({user: owner, path: '/settings/sms'});
    const {
      senderId,
      entityId,
      templates: {bill},
    } = DLT_SETTINGS;
    await page.getByRole('switch', {name: 'Use my DLT registration'}).click();
    await page.getByLabel('Sender ID').fill(senderId);
    await page.getByLabel('Entity ID').fill(entityId);
    await page.getByLabel('Template ID').first().fill(bill.id);
    await page
      .getByLabel('Approved text')
      .first()
      .fill('Your bill is Rs {#var#}');

    await clickButton(page, 'Save');
    await page.locator('textarea[aria-invalid=true]').fill(bill.text);
    await clickButton(page, 'Save');

    await page.getByText('Saved', {exact: true}).waitFor();
    expect((await owner.get('/sms-settings')).dlt).toEqual({
      senderId,
      entityId,
      templates: {bill},
    });
  });
});

it('opens the WhatsApp click-to-chat link with the bill text', async () => {
  const {page} = await openBill({itemName: 'Tea & rusk #1'});
  await page.evaluate(
    'void (window.open = url => { globalThis.openedUrl = url; })',
  );

  await clickButton(page, 'WhatsApp');

  const url = new URL(await page.evaluate('openedUrl'));
  expect(url.origin + url.pathname).toBe('https://wa.me/919876543210');
  expect(url.searchParams.get('text')).toMatch(
    /Tea & rusk #1.*Total: ₹118.00/s,
  );
});

it('downloads the PDF under the bill number', async () => {
  const {page, bill} = await openBill();

  const {fileName, bytes} = await captureDownload(page, () =>
    clickButton(page, 'Download PDF'),
  );

  expect(fileName).toBe(`${bill.billNo}.pdf`);
  const [{text}] = await readPdfPages(bytes);
  expect(text).toContain('Total ₹118.00');
});

describe('receipts', () => {
  async function printOnPaper(page, paperLabel) {
    await clickButton(page, 'Paper');
    return readPdfPages(
      await capturePrint(page, () =>
        page.getByRole('menuitem', {name: paperLabel}).click(),
      ),
    );
  }

  it.each([
    ['58 mm', 58],
    ['80 mm', 80],
    ['A4', 210],
  ])(
    'print offline on one %s page, with markup as plain text',
    async (paperLabel, widthMm) => {
      const {page} = await openBill({itemName: MARKUP, lineCount: 10});
      await page.context().setOffline(true);

      const pages = await printOnPaper(page, paperLabel);

      expect(pages).toEqual([
        {
          widthMm,
          text: expect.stringMatching(/^Test Stores.*Total ₹ ?1,180.00/),
        },
      ]);
      expect(pages[0].text).toContain(MARKUP);
    },
  );

  it('repeat the column headers on each A4 page', async () => {
    const {page} = await openBill({lineCount: 45});

    expect(await printOnPaper(page, 'A4')).toMatchObject(
      Array(2).fill({text: expect.stringContaining('Item Qty Price')}),
    );
  });

  it('print automatically when a bill is completed', async () => {
    const page = await openPayment({
      prepareSettings: settingsPage =>
        settingsPage
          .getByRole('switch', {name: 'Print every new bill'})
          .click(),
    });

    const pdf = await capturePrint(page, () =>
      page.getByRole('button', {name: 'Complete'}).click(),
    );

    expect(await readPdfPages(pdf)).toEqual([
      {widthMm: 80, text: expect.stringContaining('INV-A-00001')},
    ]);
  });
});

it('shows a UPI QR code that decodes to the exact amount', async () => {
  const wasmPath = createRequire(import.meta.url).resolve(
    'zxing-wasm/reader/zxing_reader.wasm',
  );
  prepareZXingModule({overrides: {wasmBinary: await readFile(wasmPath)}});
  const page = await openPayment();

  await page.getByRole('radio', {name: 'UPI'}).click();

  const [{text}] = await readBarcodes(
    await page
      .getByRole('img', {name: 'Scan to pay ₹118'})
      .screenshot({caret: 'initial'}),
  );
  expect(text).toMatch(
    /^upi:\/\/pay\?pa=shop@okbank&pn=Test%20Stores&am=118\.00&cu=INR&tr=\w{32}&tn=INV-A-00001$/,
  );
});
