import {describe, expect, it} from 'vitest';
import {
  captureDownload,
  findAccessibilityViolations,
  openPath,
  setUpWebApp,
} from '../support/browser';
import {
  createGstShop,
  getPortalJson,
  NOVEMBER,
  readZipTexts,
} from '../support/gstReturns';
import {createGstin, seedWorkedMonth} from '../support/months';
import {pullRow, signInAsMember} from '../support/server';

const DATE = '2025-11-10';
const PATH = `/gst?period=${NOVEMBER}`;

const {server, openPage} = await setUpWebApp();

function clickButton(scope, name) {
  return scope.getByRole('button', {name}).click();
}

function downloadFile(page, buttonName) {
  return captureDownload(page, () => clickButton(page, buttonName));
}

async function readRow(page, hasText) {
  const row = page.getByRole('row').filter({hasText});
  return (await row.innerText()).replace(/\s+/g, ' ').trim();
}

async function applyFix(page, buttonName, value) {
  await clickButton(page, buttonName);
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(value);
  await dialog.locator('[type=submit]').click();
  await dialog.waitFor({state: 'detached'});
}

describe('an accountant', async () => {
  const {shop} = await seedWorkedMonth(server);
  const openAsAccountant = async () =>
    openPage({
      user: await signInAsMember(server, shop, 'accountant'),
      path: PATH,
    });

  it('follows GSTR-1 from its total to a bill', async () => {
    const page = await openAsAccountant();
    expect(await readRow(page, 'Total')).toBe(
      'Total 53,624.50 9,071.05 111.25 111.25',
    );

    await clickButton(page, 'Sales to businesses');
    expect(await readRow(page, 'INV-A-00002')).toContain(
      '2,900.00 0.00 105.00 105.00',
    );
    await page.getByRole('link', {name: 'INV-A-00002'}).click();

    await page.getByRole('heading', {name: 'INV-A-00002'}).waitFor();
  });

  it('downloads the files of the month, and cannot lock it', async () => {
    const page = await openAsAccountant();

    const json = await downloadFile(page, 'Portal JSON');
    const zip = await downloadFile(page, 'CSV files');
    await page.getByRole('tab', {name: 'GSTR-3B'}).click();
    const csv = await downloadFile(page, 'Export CSV');

    expect(json.fileName).toBe(`GSTR1_${shop.store.taxId}_112025.json`);
    expect(JSON.parse(json.bytes)).toEqual(await getPortalJson(shop));
    expect(Object.keys(readZipTexts(zip.bytes))).toHaveLength(9);
    expect(String(csv.bytes)).toContain(
      '3.1 Sales,(a) Taxable,53454.50,9071.05,111.25,111.25',
    );
    expect(await page.getByRole('button', {name: 'Lock period'}).count()).toBe(
      0,
    );
    expect(await findAccessibilityViolations(page)).toEqual([]);
  });

  it('switches from the month to its quarter', async () => {
    const page = await openAsAccountant();

    await page.getByRole('radio', {name: 'Quarter'}).click();
    await page
      .getByRole('option', {name: 'October – December 2025', selected: true})
      .waitFor({state: 'attached'});

    expect((await downloadFile(page, 'Portal JSON')).fileName).toContain(
      '_122025.json',
    );
  });
});

it('warns before a download, and lets the owner fix each finding on the page', async () => {
  const shop = await createGstShop(server);
  const gstin = createGstin('33', 'AABCM5678B');
  const soap = await shop.recorder.addItem({name: 'Soap'});
  const customer = await shop.addCustomer({taxId: '33AABCM5678B'});
  await shop.sellTea(DATE);
  await shop.recorder.addSale(DATE, [{item: soap}], {
    customer,
    billNo: 'INV-A-00003',
  });
  const page = await openPage({user: shop.owner, path: PATH});

  await clickButton(page, 'Portal JSON');
  await clickButton(
    page.getByRole('alertdialog', {name: '3 things to fix'}),
    'See what to fix',
  );
  await applyFix(page, 'Add HSN code', '3401');
  await applyFix(page, 'Correct GSTIN', gstin);
  await applyFix(page, 'Report as cancelled', 'Phone lost');
  await page.getByRole('heading', {name: 'Nothing to fix'}).waitFor();

  expect(
    JSON.parse((await downloadFile(page, 'Portal JSON')).bytes),
  ).toMatchObject({
    b2b: [{ctin: gstin}],
    hsn: {hsn_b2b: [{hsn_sc: '3401'}]},
    doc_issue: {doc_det: [{docs: [{totnum: 3, cancel: 1}]}]},
  });
});

it('locks the version that was filed, and lists the later bill as not yet filed', async () => {
  const shop = await createGstShop(server);
  await shop.sellTea(DATE);
  await shop.sellTea(DATE);
  const page = await openPage({user: shop.owner, path: PATH});

  await clickButton(page, 'Lock period');
  await page.getByLabel('What was filed').selectOption({index: 1});
  await clickButton(page.getByRole('dialog'), 'Lock period');
  await page.getByRole('tab', {name: 'Late bills'}).click();

  expect(await readRow(page, 'INV-A-00002')).toContain('Not yet filed');
});

it('warns in the lock dialog about a bill that was cancelled after the download', async () => {
  const shop = await createGstShop(server);
  const sale = await shop.sellTea(DATE);
  await shop.sellTea(DATE);
  const page = await openPage({user: shop.owner, path: PATH});
  await downloadFile(page, 'Portal JSON');

  await shop.recorder.cancelSale(sale);
  await page.getByText('GSTR-1 differs from the download').waitFor();
  await clickButton(page, 'Lock period');

  await page
    .getByRole('dialog')
    .getByRole('link', {name: sale.bill.billNo})
    .waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

it('corrects the HSN code of an old bill and of its item', async () => {
  const shop = await createGstShop(server);
  await shop.sellTea(DATE);
  const page = await openPage({
    user: shop.owner,
    path: `${PATH}&section=hsnB2c`,
  });

  await page.getByRole('combobox', {name: 'Item to correct'}).fill('Tea');
  await page.getByRole('option', {name: /Tea/}).click();
  await page.getByRole('textbox', {name: 'HSN code'}).fill('2101');
  await page.keyboard.press('Enter');

  expect(await readRow(page, '2101')).toContain('100.00');
  await expect
    .poll(() => pullRow(shop, 'items', shop.tea), {timeout: 30_000})
    .toMatchObject({hsn: '2101'});
});

it('offers no cancellation of a filed bill until its period is unlocked', async () => {
  const shop = await createGstShop(server);
  const {bill} = await shop.sellTea(DATE);
  await shop.owner.post('/gst/lock', {period: NOVEMBER});
  const page = await openPage({user: shop.owner, path: `/bills/${bill.id}`});
  const cancelButton = page.getByRole('button', {
    name: 'Cancel bill',
    disabled: false,
  });
  await page.getByText('The tax return for this period is filed').waitFor();
  expect(await cancelButton.count()).toBe(0);

  await openPath(page, PATH);
  await clickButton(page, 'Unlock');
  await clickButton(page.getByRole('alertdialog'), 'Unlock');
  await page.getByRole('button', {name: 'Lock period'}).waitFor();
  await openPath(page, `/bills/${bill.id}`);

  await cancelButton.waitFor();
});

it('shows a composition store the tax on its turnover instead of GSTR-1', async () => {
  const shop = await createGstShop(server, {registration: 'composition'});
  await shop.recorder.addSale(DATE, [{item: shop.tea, qty: '100'}]);
  const page = await openPage({user: shop.owner, path: '/gst?period=2025-Q3'});

  await page.getByRole('radio', {name: 'Restaurant, 5%'}).click();

  expect(await page.getByRole('tabpanel').innerText()).toMatch(
    /Tax to pay\s+₹590.00/,
  );
  expect(await page.getByRole('tab').allInnerTexts()).toEqual([
    'CMP-08',
    'Check',
  ]);
});

it('tells an unregistered store that it files no return', async () => {
  const shop = await createGstShop(server, {registration: 'unregistered'});
  const page = await openPage({user: shop.owner, path: '/gst'});

  await page.getByText('No GST return to file').waitFor();

  expect(await page.getByRole('tab').count()).toBe(0);
});

it('has no GST page in a store outside India', async () => {
  const shop = await createGstShop(server, {currency: 'AED', state: 'Dubai'});
  const page = await openPage({user: shop.owner, path: '/gst'});

  await page.getByRole('link', {name: 'Reports'}).waitFor();

  expect(await page.getByText('GST returns').count()).toBe(0);
});
