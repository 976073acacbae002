import {describe, expect, it} from 'vitest';
import {
  capturePrint,
  clickButton,
  findAccessibilityViolations,
  openPath,
  PHONE_VIEWPORT,
  scanWithKeyboard,
  setUpWebApp,
  waitForServiceWorker,
} from '../support/browser';
import {
  enterText,
  pressKeys,
  printWithShortcut,
  waitForBills,
  waitForCounterDialogs,
  waitForFigure,
  waitForSearchFocus,
} from '../support/browser/counterActions';
import {readPdfPages} from '../support/readPdfPages';
import {createTestStore, signInAsBiller} from '../support/server';

const TEA = '8901234567890';
const SOAP = '8901030865275';
/** Above the scanner's maximum interval. Machine load can only lengthen it. */
const TYPING_DELAY_MS = 130;

const {server, openPage, camera} = await setUpWebApp();

async function openCounter({
  store = {},
  tea = {},
  soap = {},
  customer = {},
  isBiller = false,
  ...pageOptions
} = {}) {
  const shop = await createTestStore(server, store);
  await shop.addItem({name: 'Tea', code: TEA, stockQty: '100', ...tea});
  await shop.addItem({
    name: 'Soap',
    code: SOAP,
    price: '40',
    stockQty: '100',
    ...soap,
  });
  await shop.addCustomer(customer);
  const page = await openPage({
    user: isBiller ? await signInAsBiller(server, shop) : shop.owner,
    path: '/counter',
    ...pageOptions,
  });
  await page.getByRole('button', {name: shop.counter.name}).click();
  await page.getByLabel('Scan, or search').waitFor();
  await waitForCounterDialogs(page);
  return {shop, page};
}

async function sellByScan(page, code, expectedBillNo) {
  await scanWithKeyboard(page, code);
  await pressKeys(page, 'Enter', 'Enter');
  await page.getByText(expectedBillNo).waitFor();
}

describe('keyboard scanner', () => {
  it('completes a scanned cash sale with two keys, and starts the next bill with the next scan', async () => {
    const {shop, page} = await openCounter({isBiller: true});
    await sellByScan(page, TEA, 'INV-A-00001');
    await sellByScan(page, SOAP, 'INV-A-00002');

    expect(await waitForBills(shop, 2)).toMatchObject([
      {grandTotal: '118.00', paymentMode: 'cash'},
      {grandTotal: '40.00', paymentMode: 'cash'},
    ]);
  });

  it('adds A, B, A as A × 2 and B × 1, and leaves the bill open', async () => {
    const {page} = await openCounter();
    for (const code of [TEA, SOAP, TEA]) {
      await scanWithKeyboard(page, code);
    }

    await waitForFigure(page, 'To pay: ₹276');
    expect(
      await page
        .getByLabel('Items on the bill')
        .getByRole('listitem')
        .allTextContents(),
    ).toEqual([
      expect.stringMatching(/^Tea2\spcs/),
      expect.stringMatching(/^Soap1\spcs/),
    ]);
    expect(await page.getByRole('dialog').count()).toBe(0);
  });

  it('adds only the item with the longer code when it is typed slowly', async () => {
    const {page} = await openCounter({soap: {code: '890'}});
    await page.keyboard.type(TEA, {delay: TYPING_DELAY_MS});
    await pressKeys(page, 'Enter');

    await waitForFigure(page, 'To pay: ₹118');
    expect(await page.getByRole('dialog').count()).toBe(0);
  });

  it('keeps digits that are typed at the speed of a scanner without an Enter', async () => {
    const {page} = await openCounter();
    await pressKeys(page, ...'89012', 'Backspace', '0');
    await page.getByRole('option', {name: 'Soap'}).waitFor();
    expect(await page.getByLabel('Scan, or search').first().inputValue()).toBe(
      '89010',
    );

    await pressKeys(page, 'Escape', ...'89012');
    await page.getByRole('option', {name: 'Tea'}).waitFor();
  });

  it('adds a scan made in the customer field, and keeps the typed text', async () => {
    const {page} = await openCounter();
    const field = page.getByRole('combobox', {name: 'Customer'});
    await field.fill('Ash');
    await scanWithKeyboard(page, TEA);

    await waitForFigure(page, 'To pay: ₹118');
    expect(await field.inputValue()).toBe('Ash');
  });

  it('never completes the bill for a scanner that sends Enter twice', async () => {
    const {page} = await openCounter();
    for (const code of [TEA, SOAP, SOAP]) {
      await scanWithKeyboard(page, code);
      await pressKeys(page, 'Enter');
    }

    await waitForFigure(page, 'To pay: ₹198');
    expect(await page.getByLabel('Cash received').inputValue()).toBe('');
  });

  it('adds the item of a short code that is scanned in the payment step', async () => {
    const {page} = await openCounter({soap: {code: '890'}});
    await scanWithKeyboard(page, TEA);
    await pressKeys(page, 'Enter');
    await scanWithKeyboard(page, '890');

    await waitForFigure(page, 'To pay: ₹158');
    await pressKeys(page, 'Enter');
    expect(await page.getByLabel('Cash received').inputValue()).toBe('');
  });

  it('drops both Enters of a slow scanner in the payment step', async () => {
    const {shop, page} = await openCounter();
    await scanWithKeyboard(page, TEA);
    await pressKeys(page, 'Enter');
    await scanWithKeyboard(page, '890', {intervalMs: 60, enterCount: 2});
    await pressKeys(page, 'ArrowDown');
    await page.getByRole('button', {name: 'Complete'}).click();

    expect(await waitForBills(shop, 1)).toMatchObject([{paymentMode: 'card'}]);
  });

  it('names a new item after search text that matched nothing', async () => {
    const {page} = await openCounter();
    await enterText(page, /^Scan, or search/, 'Rock Salt');
    await page.getByText('Not found').waitFor();
    await pressKeys(page, 'Alt+n');
    expect(await page.getByLabel('Item name').inputValue()).toBe('Rock Salt');
  });

  it('lets an owner create an item for an unknown code, and puts it on the bill', async () => {
    const {page} = await openCounter();
    await scanWithKeyboard(page, '8904043901015');
    await page.getByText('Not found').waitFor();
    await pressKeys(page, 'Alt+n');
    expect(await page.getByLabel('Code', {exact: true}).inputValue()).toBe(
      '8904043901015',
    );

    await page.getByLabel('Item name').fill('Salt');
    await page.getByLabel('Selling price').fill('28');
    await pressKeys(page, 'Enter');
    await waitForFigure(page, 'To pay: ₹28');
  });

  it('asks for a missing IMEI before the payment step', async () => {
    const {shop, page} = await openCounter({
      store: {shopType: 'mobilePhones'},
      tea: {stockTracking: 'serial'},
    });
    await scanWithKeyboard(page, TEA);
    await pressKeys(page, 'Enter');
    await page.getByLabel('IMEI or serial number').waitFor();
    await scanWithKeyboard(page, '490154203237518');
    await pressKeys(page, 'Enter');
    await waitForSearchFocus(page);
    await pressKeys(page, 'Enter', 'Enter');

    expect(await waitForBills(shop, 1)).toMatchObject([
      {lines: [{serialNumbers: ['490154203237518']}]},
    ]);
  });
});

describe('without a mouse', () => {
  it('edits lines, gives a discount and shows the change', async () => {
    const {shop, page} = await openCounter();
    await enterText(page, 'Scan, or search', 'tea');
    await enterText(page, 'Scan, or search', 'soap');
    await pressKeys(page, 'ArrowDown', 'ArrowRight');
    await waitForFigure(page, 'To pay: ₹276');
    await pressKeys(page, 'Delete', 'F3');
    await enterText(page, 'Qty', '7.5');
    await waitForSearchFocus(page);
    await pressKeys(page, 'F6');
    await enterText(page, 'Discount', '10');
    await waitForSearchFocus(page);
    await pressKeys(page, 'Enter');
    await enterText(page, 'Cash received', '500');

    await page.getByText('Bill done').waitFor();
    await waitForFigure(page, 'Change: ₹230');
    expect(await waitForBills(shop, 1)).toMatchObject([
      {grandTotal: '270.00', lines: [{name: 'Soap'}]},
    ]);
  });

  it('adds a customer for a credit sale in the payment step', async () => {
    const {shop, page} = await openCounter();
    await scanWithKeyboard(page, TEA);
    await pressKeys(page, 'Enter', 'ArrowUp', 'ArrowUp');
    await enterText(page, 'Customer', 'Vikram');
    await enterText(page, 'Name', 'Vikram Iyer');
    await page.locator('button:focus', {hasText: 'Complete'}).waitFor();
    await pressKeys(page, 'Enter');

    expect(await waitForBills(shop, 1)).toMatchObject([
      {paymentMode: 'credit', buyer: {name: 'Vikram Iyer'}},
    ]);
  });

  it('closes the customer list with Escape before the payment step', async () => {
    const {page} = await openCounter();
    await scanWithKeyboard(page, TEA);
    await pressKeys(page, 'Enter', 'ArrowUp', 'ArrowUp');
    await enterText(page, 'Customer', 'Ash', 'Escape');
    expect(await page.getByRole('listbox').count()).toBe(0);
    expect(await page.getByRole('dialog').count()).toBe(1);

    await pressKeys(page, 'Escape');
    expect(await page.getByRole('dialog').count()).toBe(0);
  });

  it('completes a split only when its parts cover the bill', async () => {
    const {shop, page} = await openCounter();
    await scanWithKeyboard(page, TEA);
    await pressKeys(page, 'Enter', 'ArrowUp');
    await enterText(page, 'Cash', '18');
    await page.getByText('₹100 is still to be paid.').waitFor();
    await pressKeys(page, 'Tab');
    await enterText(page, 'Card', '100');

    expect(await waitForBills(shop, 1)).toMatchObject([
      {
        payments: [
          {mode: 'cash', amount: '18.00'},
          {mode: 'card', amount: '100.00'},
        ],
      },
    ]);
  });

  it('stays in the payment step while Enter is held down', async () => {
    const {shop, page} = await openCounter();
    await scanWithKeyboard(page, TEA);
    await page.keyboard.down('Enter');
    await page.keyboard.down('Enter');
    await page.keyboard.up('Enter');
    await pressKeys(page, 'ArrowDown', 'Enter');

    expect(await waitForBills(shop, 1)).toMatchObject([{paymentMode: 'card'}]);
  });

  it('holds a table for another sale, then prints only its new lines for the kitchen', async () => {
    const {page} = await openCounter({store: {shopType: 'hotel'}});
    await pressKeys(page, 'Alt+o');
    await enterText(page, 'Table number or name', '4');
    await waitForSearchFocus(page);
    await scanWithKeyboard(page, TEA);
    expect(await printWithShortcut(page)).toMatch(/Table 4.*Tea/);
    await page.getByText('Nothing new for the kitchen').waitFor();
    await pressKeys(page, 'F7');
    await sellByScan(page, SOAP, 'INV-A-00001');

    await pressKeys(page, 'F8', 'Enter');
    await waitForFigure(page, 'To pay: ₹118');
    await scanWithKeyboard(page, SOAP);
    const ticket = await printWithShortcut(page);
    expect(ticket).toContain('Soap');
    expect(ticket).not.toContain('Tea');
  });
});

it('prints a cancellation for the kitchen when a table is discarded', async () => {
  const {page} = await openCounter({store: {shopType: 'hotel'}});
  await pressKeys(page, 'Alt+o');
  await enterText(page, 'Table number or name', '4');
  await waitForSearchFocus(page);
  await scanWithKeyboard(page, TEA);
  await printWithShortcut(page);
  await page.getByText('Nothing new for the kitchen').waitFor();
  await pressKeys(page, 'F7', 'F8');
  await clickButton(page, 'Discard Table 4');

  const [{text}] = await readPdfPages(
    await capturePrint(page, () => clickButton(page, 'Discard')),
  );
  expect(text).toMatch(/Table 4.*CANCEL Tea/);
});

it('discards a held bill after confirmation', async () => {
  const {page} = await openCounter();
  await scanWithKeyboard(page, TEA);
  await pressKeys(page, 'F7');
  await enterText(page, 'Name', 'Blue shirt');
  await waitForSearchFocus(page);
  await pressKeys(page, 'F8');
  await clickButton(page, 'Discard Blue shirt');
  await clickButton(page, 'Discard');

  await page.getByText('Nothing is on hold').waitFor();
});

it('starts offline, keeps two bills across a reload, and syncs them on reconnect', async () => {
  const {shop, page} = await openCounter({serviceWorkers: 'allow'});
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  await openPath(page, '/counter');
  await waitForSearchFocus(page);
  await sellByScan(page, TEA, 'INV-A-00001');
  await sellByScan(page, SOAP, 'INV-A-00002');
  expect(await printWithShortcut(page)).toContain('INV-A-00002');

  await page.reload();
  await page.getByRole('button', {name: '2 to sync'}).waitFor();
  expect((await shop.owner.get('/bills')).rows).toEqual([]);

  await page.context().setOffline(false);
  await page.getByRole('button', {name: 'Synced'}).waitFor();
  expect(await waitForBills(shop, 2)).toMatchObject([
    {billNo: 'INV-A-00001'},
    {billNo: 'INV-A-00002'},
  ]);
});

it('picks a customer, gives a discount and prints offline on the first visit, before a service worker is active', async () => {
  const {page} = await openCounter({customer: {phone: '+919876543210'}});
  await page.context().setOffline(true);

  await pressKeys(page, 'F4');
  await page.keyboard.insertText('asha');
  await page.getByRole('option', {name: '+91 98765 43210'}).click();
  await scanWithKeyboard(page, TEA);
  await pressKeys(page, 'F6');
  await enterText(page, 'Discount', '10');
  await waitForSearchFocus(page);
  await pressKeys(page, 'Enter', 'Enter');
  await page.getByText('INV-A-00001').waitFor();

  expect(await printWithShortcut(page)).toMatch(/INV-A-00001.*Discount/s);
});

it('completes bills when the dialogs fail to load', async () => {
  const {shop, page} = await openCounter();
  await page.route('**/counterDialogs-*.js', route => route.abort());
  await openPath(page, '/counter');
  await waitForSearchFocus(page);

  await sellByScan(page, TEA, 'INV-A-00001');
  await sellByScan(page, SOAP, 'INV-A-00002');

  expect(await waitForBills(shop, 2)).toHaveLength(2);
});

it('moves the queue, the open bill and the sequence to a second tab', async () => {
  const {shop, page: firstTab} = await openCounter();
  await firstTab.context().route('**/sync/push', route => route.abort());
  const secondTab = await firstTab.context().newPage();
  await openPath(secondTab, '/counter');
  await sellByScan(firstTab, TEA, 'INV-A-00001');
  await scanWithKeyboard(firstTab, SOAP);

  await secondTab.getByRole('button', {name: 'Bill in this tab'}).click();
  await firstTab.getByRole('button', {name: 'Bill in this tab'}).waitFor();
  await waitForSearchFocus(secondTab);
  await waitForFigure(secondTab, 'To pay: ₹40');
  await sellByScan(secondTab, SOAP, 'INV-A-00002');
  await firstTab.context().unrouteAll();
  await secondTab.getByRole('button', {name: /sync/i}).click();

  expect(await waitForBills(shop, 2)).toMatchObject([
    {billNo: 'INV-A-00001', grandTotal: '118.00'},
    {billNo: 'INV-A-00002', grandTotal: '80.00'},
  ]);
});

it.each([
  ['EAN13', TEA],
  ['QRCode', `https://example.com/01/0${TEA}`],
])('adds the item of a %s symbol in the camera video', async (format, text) => {
  await camera.showCode({format, text});
  const {page} = await openCounter({permissions: ['camera']});
  await pressKeys(page, 'Alt+c');

  expect(await page.getByRole('dialog').getByRole('status').textContent()).toBe(
    'Tea: 1 pcs',
  );
  await page.getByRole('button', {name: 'Done'}).click();
  await waitForFigure(page, 'To pay: ₹118');
});

it('shows markup in an item name as text on the page and the receipt', async () => {
  const name = '<img src=x onerror=alert(1)>';
  const {page} = await openCounter({tea: {name, isQuickPick: true}});
  await page.keyboard.insertText('img');
  await page.getByRole('option', {name}).click();
  await page.getByLabel('Items on the bill').getByText(name).waitFor();
  expect(await page.locator('img[src=x]').count()).toBe(0);

  await pressKeys(page, 'Enter', 'Enter');
  await page.getByText('Bill done').waitFor();
  expect(await printWithShortcut(page)).toContain(name);
});

it('sells a loose item by amount by touch at 360 px', async () => {
  const {shop, page} = await openCounter({
    tea: {code: null, unit: 'kg', price: '80'},
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
  });
  await page.getByRole('button', {name: 'Quick pick'}).tap();
  await page.getByRole('button', {name: 'Tea'}).tap();
  await page.getByRole('textbox', {name: 'Or amount'}).fill('20');
  await page.getByRole('button', {name: 'Save'}).tap();
  await page.getByRole('button', {name: 'Take payment'}).tap();
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    PHONE_VIEWPORT.width,
  );
  await page.getByRole('button', {name: 'Complete'}).tap();

  const [{lines}] = await waitForBills(shop, 1);
  expect(Number(lines[0].qty)).toBe(0.25);
  expect((await page.getByText('Bill done').boundingBox()).y).toBeGreaterThan(
    0,
  );
});

it('has no serious accessibility violation in any step of a sale, in either theme', async () => {
  const {page} = await openCounter({
    theme: 'system',
    tea: {mrp: '125', stockQty: undefined},
    customer: {creditLimit: '500'},
  });
  async function expectNoViolations() {
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({colorScheme});
      expect(await findAccessibilityViolations(page)).toEqual([]);
    }
  }
  await scanWithKeyboard(page, TEA);
  await scanWithKeyboard(page, 'UNKNOWN');
  await pressKeys(page, 'F4');
  await enterText(page, 'Customer', 'asha');
  await expectNoViolations();
  await pressKeys(page, 'Enter');
  await page.getByLabel('Cash received').fill('200');
  await expectNoViolations();
  await pressKeys(page, 'Enter');
  await page.getByText('Bill done').waitFor();
  await expectNoViolations();
});
