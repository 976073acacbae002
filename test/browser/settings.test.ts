import type {Page} from 'playwright-core';
import {expect, it} from 'vitest';
import {
  findAccessibilityViolations,
  openPath,
  PHONE_VIEWPORT,
  setUpWebApp,
} from '../support/browser';
import {FakeSmsGateway} from '../support/FakeSmsGateway';
import {createEmail, createTestStore} from '../support/server';

const {server, openPage} = await setUpWebApp({
  smsGateway: new FakeSmsGateway(),
});

async function openAsOwner(path: string, options = {}) {
  const {owner} = await createTestStore(server);
  return {owner, page: await openPage({user: owner, path, ...options})};
}

async function saveSettings(page: Page) {
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByText('Saved', {exact: true}).waitFor();
}

it('refuses a GSTIN with a wrong check character, then saves the GST fields', async () => {
  const {owner, page} = await openAsOwner('/settings/store');
  await page.getByLabel('Address').fill('12 Mint Street, Chennai');
  await page.getByLabel('GST registration').selectOption('composition');
  await page.getByLabel('GSTIN').fill('33AAACH7409R1Z9');
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByText('This GSTIN isn’t valid').waitFor();

  await page.getByLabel('GSTIN').fill('33AAACH7409R1Z8');
  await saveSettings(page);

  expect((await owner.pull()).store).toMatchObject({
    address: '12 Mint Street, Chennai',
    registration: 'composition',
    taxId: '33AAACH7409R1Z8',
    timeZone: 'Asia/Kolkata',
  });
});

it('shows no GST or UPI field to a store outside India', async () => {
  const {owner} = await createTestStore(server, {
    currency: 'KES',
    state: 'Nairobi',
    timeZone: 'Africa/Nairobi',
  });
  const page = await openPage({user: owner, path: '/settings/store'});

  const formText = await page.locator('form').textContent();

  expect(formText).toContain('Tax ID');
  expect(formText).not.toMatch(/GST|UPI/);
});

it('switches on the capabilities of a shop type, and lets the owner change them', async () => {
  const {owner, page} = await openAsOwner('/settings/features');
  expect(await page.getByText('Scale label layouts').count()).toBe(0);

  await page.getByLabel('Shop type').selectOption('grocery');
  await page.getByRole('switch', {name: 'Batches and expiry'}).click();
  await page
    .getByRole('group', {name: 'Layout 1'})
    .getByLabel('Starts with')
    .selectOption('27');
  await saveSettings(page);

  const {store} = await owner.pull();
  expect(store).toMatchObject({
    shopType: 'grocery',
    capabilities: ['scaleLabels', 'extraCodes'],
  });
  expect(store.scaleLabelLayouts[0].prefix).toBe('27');
});

it('adds the missing GST rates in one step', async () => {
  const {page} = await openAsOwner('/settings/tax-rates');
  const addButton = page.getByRole('button', {name: 'Add GST rates'});

  await addButton.click();
  await addButton.waitFor({state: 'detached'});

  expect(await page.locator('[data-row-action]').allTextContents()).toEqual([
    'GST 0%',
    'GST 3%',
    'GST 5%',
    'GST 18%',
    'GST 40%',
  ]);
});

it('renames and deactivates a counter, which can then not be picked', async () => {
  const {page} = await openAsOwner('/settings/counters');
  await page.getByRole('button', {name: 'Front counter'}).click();
  await page.getByLabel('Counter name').fill('Old till');
  await page.getByRole('switch', {name: 'Active'}).click();
  await page.getByRole('button', {name: 'Save'}).click();

  expect(
    await page.getByRole('row', {name: 'Old till'}).textContent(),
  ).toContain('Inactive');
  await page.getByRole('link', {name: 'This device'}).click();
  await page.getByText('No counters yet').waitFor();
});

it('switches SMS on', async () => {
  const {owner, page} = await openAsOwner('/settings/sms');

  await page.getByRole('switch', {name: 'Send bills and offers'}).click();
  await saveSettings(page);

  expect((await owner.pull()).store.smsEnabled).toBe(true);
});

it('shows a field error, then saves the corrected billing settings', async () => {
  const {owner, page} = await openAsOwner('/settings/billing');
  await page.getByLabel('Bill prefix').fill('TOOLONG');
  await page.getByLabel('First bill number').fill('500');
  await page.getByRole('button', {name: 'Save'}).click();
  await page.locator('[name=billPrefix][aria-invalid=true]').fill('ls');
  await page.getByRole('switch', {name: 'Cash register shifts'}).click();
  await saveSettings(page);

  expect((await owner.pull()).store).toMatchObject({
    billPrefix: 'LS',
    nextBillSeq: 500,
    shiftsEnabled: true,
  });
});

it('keeps the typed store profile when saving fails, and saves it on retry', async () => {
  const {page} = await openAsOwner('/settings/store');
  await page.getByLabel('Store name').fill('Meena Stores');
  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('alert').waitFor();
  expect(await page.getByLabel('Store name').inputValue()).toBe('Meena Stores');

  await page.context().setOffline(false);
  await page.getByRole('button', {name: 'Save'}).click();
  await page.locator('aside').getByText('Meena Stores').waitFor();
});

it('asks before a link discards typed text', async () => {
  const {page} = await openAsOwner('/settings/store');
  await page.getByLabel('Store name').fill('Meena Stores');

  await page.getByRole('link', {name: 'Team'}).click();
  await page.getByRole('button', {name: 'Keep editing'}).click();
  expect(await page.getByLabel('Store name').inputValue()).toBe('Meena Stores');

  await page.getByRole('link', {name: 'Team'}).click();
  await page.getByRole('button', {name: 'Discard'}).click();
  await page.waitForURL('**/settings/team');
});

it('asks before Escape discards a dialog, and lists the tax rate once it is saved', async () => {
  const {page} = await openAsOwner('/settings/tax-rates');
  await page.getByRole('button', {name: 'Add tax rate'}).click();
  await page.getByLabel('Name').fill('Gold');
  await page.getByLabel('Rate (%)').fill('3');
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await page.keyboard.press('Escape');
  await page.getByRole('button', {name: 'Keep editing'}).click();
  await page.getByRole('button', {name: 'Save'}).click();

  expect(await page.getByRole('row', {name: 'Gold'}).textContent()).toBe(
    'Gold3%',
  );
});

it('invites and removes an accountant', async () => {
  const {owner, page} = await openAsOwner('/settings/team');
  const email = createEmail();
  await page.getByRole('button', {name: 'Invite someone'}).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Role').selectOption('accountant');
  await page.getByRole('button', {name: 'Send invitation'}).click();
  expect(await page.getByRole('row', {name: email}).textContent()).toContain(
    'Accountant',
  );

  await page.getByRole('button', {name: `Remove ${email}`}).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Remove'})
    .click();
  await page.locator('tr', {hasText: email}).waitFor({state: 'detached'});

  expect((await owner.get('/members')).rows).toMatchObject([
    {email: owner.email},
  ]);
});

it('keeps the theme and language across a reload', async () => {
  const {page} = await openAsOwner('/settings');
  await page.getByRole('radio', {name: 'Light'}).click();
  await page.getByRole('radio', {name: 'हिन्दी'}).click();
  await page.locator('html[lang=hi]').waitFor();

  await openPath(page, '/settings');

  expect(await page.locator('h1').textContent()).toMatch(
    /\p{Script=Devanagari}/u,
  );
  expect(
    await page.evaluate(() => getComputedStyle(document.body).colorScheme),
  ).toBe('light');
});

it('navigates through the drawer on a narrow screen', async () => {
  const {page} = await openAsOwner('/settings/team', {
    viewport: PHONE_VIEWPORT,
  });
  await page.getByRole('button', {name: 'Menu'}).click();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await page.getByRole('dialog').getByRole('link', {name: 'Settings'}).click();

  await page.waitForURL('**/settings');
  expect(await page.getByRole('dialog').count()).toBe(0);
});
