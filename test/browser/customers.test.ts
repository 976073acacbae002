import {beforeEach, expect, it} from 'vitest';
import {
  captureDownload,
  capturePrint,
  clickButton,
  findAccessibilityViolations,
  setUpWebApp,
} from '../support/browser';
import {buildCustomer} from '../support/builders';
import {createCreditAccounts} from '../support/creditAccounts';
import {FakeSmsGateway} from '../support/FakeSmsGateway';
import {readPdfPages} from '../support/readPdfPages';
import {createTestStore, pullRow, signInAsMember} from '../support/server';

const smsGateway = new FakeSmsGateway();
const {server, openPage} = await setUpWebApp({smsGateway});

let shop, customer, accounts;
beforeEach(async () => {
  shop = await createTestStore(server, {smsEnabled: true});
  customer = await shop.addCustomer({
    name: 'Zara Begum',
    phone: '+919876543210',
  });
  accounts = await createCreditAccounts(shop);
  await accounts.addSale(40, customer, '500');
});

function openCustomer(user = shop.owner) {
  return openPage({user, path: `/customers/${customer.id}`});
}

async function readDownload(page, control) {
  return (await captureDownload(page, () => control.click())).bytes;
}

async function downloadStatement(page, name) {
  await clickButton(page, 'Share');
  return readDownload(page, page.getByRole('menuitem', {name}));
}

function expectStoredCustomer(expected) {
  return expect
    .poll(() => pullRow(shop, 'customers', customer))
    .toMatchObject(expected);
}

it('sorts all customers, not only the first page, and keeps the order after a reload', async () => {
  await shop.owner.push({
    customers: Array.from({length: 120}, () => buildCustomer()),
  });
  const page = await openPage({user: shop.owner, path: '/customers'});
  const firstRow = page.getByRole('row').nth(1);
  await firstRow.getByText('Asha Raman').waitFor();

  await clickButton(page, 'Balance');
  await firstRow.getByText('Zara Begum').waitFor();
  await page.reload();
  await expect.poll(() => firstRow.innerText()).toContain('Zara Begum');
});

it('lists a new customer with their opening balance', async () => {
  const page = await openPage({
    user: shop.owner,
    path: '/customers?filter=dues',
  });
  await clickButton(page, 'Add customer');
  await page.getByLabel('Name', {exact: true}).fill('Bala');
  await page.getByLabel('Opening balance').fill('1250');
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await clickButton(page, 'Save');
  await page.getByRole('row', {name: /Bala.*₹1,250/}).waitFor();
  await page.getByText('2 customers · To collect ₹1,750').waitFor();
});

it('changes the credit limit and the opening balance', async () => {
  const page = await openCustomer();
  await clickButton(page, 'Edit customer');
  await page.getByLabel('Credit limit').fill('400');
  await clickButton(page, 'Save');
  await page.getByText('₹100 over the limit').waitFor();
  await clickButton(page, 'Opening balance');
  await page.getByLabel('Amount').fill('25');
  await clickButton(page, 'Save');
  await expectStoredCustomer({creditLimit: '400.00', balance: '525.00'});
});

it('collects a payment offline, prints its receipt and syncs it', async () => {
  const page = await openCustomer(await signInAsMember(server, shop, 'biller'));
  await page.context().setOffline(true);
  await clickButton(page, 'Collect payment');
  await page.getByLabel('Amount').fill('200');
  await page.keyboard.press('Enter');
  await page.getByText('Saved, not synced yet').waitFor();
  const [{text}] = await readPdfPages(
    await capturePrint(page, () => clickButton(page, 'Print')),
  );
  expect(text).toMatch(/Zara Begum.*Received ₹ ?200.00 Balance due ₹ ?300.00/);

  await page.context().setOffline(false);
  await expectStoredCustomer({balance: '300.00'});
});

it("opens a payment's receipt from the statement, and lists the bills", async () => {
  await accounts.addPayment(2, customer, '150');
  const page = await openCustomer();
  await page.getByRole('row', {name: /Payment.*₹350.00/}).click();
  expect(await page.getByRole('dialog').innerText()).toMatch(
    /₹150.*After this payment\s+₹350/s,
  );
  await page.keyboard.press('Escape');
  await page.getByRole('tab', {name: 'Bills'}).click();
  await page.getByRole('row', {name: /INV-A-00001/}).waitFor();
});

it('pays an advance back', async () => {
  await accounts.addPayment(2, customer, '650');
  const page = await openCustomer();
  await clickButton(page, 'Pay back');
  await clickButton(page, 'Full advance ₹150');
  await clickButton(page, 'Pay back ₹150');
  await page.getByRole('dialog', {name: 'Paid back'}).waitFor();
  await expectStoredCustomer({balance: '0.00'});
});

it("undoes a payment from the statement's row", async () => {
  await accounts.addPayment(2, customer, '150');
  const page = await openCustomer();
  await page.getByRole('row', {name: /Payment/}).click();
  await clickButton(page, 'Undo this payment');
  await clickButton(page, 'Pay back ₹150');
  await expectStoredCustomer({balance: '500.00'});

  await page.keyboard.press('Escape');
  await page.getByRole('row', {name: /Payment/}).click();
  const receipt = page.getByRole('dialog', {name: 'Payment undone'});
  expect(await receipt.innerText()).not.toContain('Undo this payment');
});

it('sends a reminder by SMS', async () => {
  const page = await openCustomer();
  await clickButton(page, 'Send reminder');
  await clickButton(page, 'Remind by SMS');
  await expect
    .poll(() => smsGateway.messages)
    .toMatchObject([{text: expect.stringContaining('500')}]);
});

it('lets an accountant download a statement and change nothing', async () => {
  const page = await openCustomer(
    await signInAsMember(server, shop, 'accountant'),
  );
  expect(String(await downloadStatement(page, 'Export CSV'))).toContain(
    'Brought forward,,,,,,500.00',
  );
  const [{text}] = await readPdfPages(
    await downloadStatement(page, 'Download PDF'),
  );
  expect(text).toMatch(/Balance due ₹ ?500.00/);
  expect(
    await page
      .getByRole('button', {name: /Edit|Collect|Opening|reminder/})
      .count(),
  ).toBe(0);
});

it('updates the ageing when a payment arrives, and exports it', async () => {
  await accounts.addSale(1, customer, '70');
  const page = await openPage({user: shop.owner, path: '/customers'});
  await page.getByRole('link', {name: 'Dues by age'}).click();
  await page.getByRole('row', {name: /Zara Begum.*₹70 ₹500 ₹570/}).waitFor();

  await accounts.addPayment(0, customer, '100');
  await page.getByRole('row', {name: /Zara Begum.*₹70 ₹400 ₹470/}).waitFor();
  const file = await readDownload(
    page,
    page.getByRole('button', {name: 'Export CSV'}),
  );
  expect(String(file)).toContain('70.00,400.00,0.00,0.00,0.00,470.00');
});
