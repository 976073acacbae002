import {expect, it} from 'vitest';
import {
  findAccessibilityViolations,
  openPath,
  PHONE_VIEWPORT,
  setUpWebApp,
} from '../support/browser';
import {createEmail, createTestStore} from '../support/server';

const {server, openPage} = await setUpWebApp();

async function openAsOwner(path: string, options = {}) {
  const {owner} = await createTestStore(server);
  return {owner, page: await openPage({user: owner, path, ...options})};
}

it('shows a field error, then saves the corrected billing settings', async () => {
  const {owner, page} = await openAsOwner('/settings/billing');
  await page.getByLabel('Bill prefix').fill('TOOLONG');
  await page.getByLabel('First bill number').fill('500');
  await page.getByRole('button', {name: 'Save'}).click();
  await page.locator('[name=billPrefix][aria-invalid=true]').fill('ls');
  await page.getByRole('switch', {name: 'Cash register shifts'}).click();
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByText('Saved', {exact: true}).waitFor();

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

it('invites and removes a member', async () => {
  const {owner, page} = await openAsOwner('/settings/team');
  const email = createEmail();
  await page.getByRole('button', {name: 'Invite someone'}).click();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', {name: 'Send invitation'}).click();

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
