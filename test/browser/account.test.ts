import type {Page} from 'playwright-core';
import {expect, it} from 'vitest';
import {
  findAccessibilityViolations,
  openPath,
  setUpWebApp,
  signInThroughForm,
  waitForLockRequest,
  waitUntilLoaded,
} from '../support/browser';
import {
  createEmail,
  createTestStore,
  signInAsMember,
  waitUntil,
} from '../support/server';

const {server, openPage} = await setUpWebApp();

function listSidebarPaths(page: Page) {
  return page
    .locator('aside a')
    .evaluateAll(links => links.map(link => link.pathname.replace('/app', '')));
}

async function signOut(page: Page) {
  for (const role of ['main', 'alertdialog'] as const) {
    await page.getByRole(role).getByRole('button', {name: 'Sign out'}).click();
  }
  await page.getByRole('heading', {name: 'Sign in'}).waitFor();
}

it('takes a new user from sign-in to a store with a picked counter', async () => {
  const page = await openPage();
  await page.getByLabel('Email').waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await signInThroughForm(page, server, createEmail());

  await page.getByLabel('Store name').fill('Lakshmi Stores');
  await page.getByLabel('State').selectOption('Kerala');
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', {name: 'Create store'}).click();

  await page.getByRole('button', {name: 'Add counter'}).click();
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: /^Counter 1/}).click();
  await page.getByText('Owner · Counter 1').waitFor();
});

it('refuses a wrong code, then accepts the right one', async () => {
  const {owner} = await createTestStore(server);
  const page = await openPage({path: '/settings/team'});
  await page.getByLabel('Email').fill(owner.email);
  await page.keyboard.press('Enter');
  const code = await server.mailer.waitForCode(owner.email);

  await page
    .getByLabel('6-digit code')
    .fill(code === '000000' ? '111111' : '000000');
  await page.keyboard.press('Enter');
  await page.getByText('That code is wrong').waitFor();
  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('button', {name: 'Sign in'}).click();

  await waitUntilLoaded(page);
  expect(page.url()).toBe(`${server.url}/app/settings/team`);
});

it('keeps the session across a reload, in a cookie that scripts cannot read', async () => {
  const {owner} = await createTestStore(server);
  const page = await openPage({user: owner});

  await openPath(page, '/settings/team');

  expect(await page.getByRole('table').textContent()).toContain(owner.email);
  expect(await page.context().cookies()).toMatchObject([
    {httpOnly: true, sameSite: 'Strict'},
  ]);
});

it('signs out while offline, and ends the server session on reconnect', async () => {
  const {owner} = await createTestStore(server);
  const page = await openPage({user: owner});
  await page.context().setOffline(true);

  await signOut(page);
  await page.context().setOffline(false);

  await waitUntil(async () => (await page.context().cookies()).length === 0);
  await page.reload();
  expect(await page.locator('h1').textContent()).toBe('Sign in');
});

it('refreshes the session in one tab at a time when several tabs start together', async () => {
  const {owner} = await createTestStore(server);
  const context = (await openPage({user: owner})).context();
  const tabs = [await context.newPage(), await context.newPage()];
  const heldRoutes = [];
  await context.route('**/auth/refresh', route => void heldRoutes.push(route));

  const loading = Promise.all(tabs.map(tab => openPath(tab, '/settings/team')));
  await waitUntil(() => heldRoutes.length > 0);
  await waitForLockRequest(context.pages()[0], 'counterfoil:refresh');
  expect(heldRoutes).toHaveLength(1);
  await heldRoutes[0].continue();
  await (await waitUntil(() => heldRoutes[1])).continue();
  await loading;

  for (const tab of tabs) {
    expect(await tab.getByRole('table').textContent()).toContain(owner.email);
  }
});

it('signs every tab out and in together', async () => {
  const {owner} = await createTestStore(server);
  const firstTab = await openPage({user: owner});
  const secondTab = await firstTab.context().newPage();
  await openPath(secondTab, '/settings');

  await signOut(secondTab);
  await firstTab.getByRole('heading', {name: 'Sign in'}).waitFor();
  await signInThroughForm(secondTab, server, owner.email);

  for (const tab of [firstTab, secondTab]) {
    expect(await tab.locator('aside').textContent()).toContain('Test Stores');
  }
});

it('signs a removed member out and says why', async () => {
  const shop = await createTestStore(server);
  const biller = await signInAsMember(server, shop, 'biller');
  const page = await openPage({user: biller});

  await shop.owner.delete(`/members/${biller.member.id}`);

  await page.getByText('no longer on the store’s team').waitFor();
  expect(await page.locator('h1').textContent()).toBe('Sign in');
});

it.each([
  {
    role: 'biller',
    homePath: '/counter',
    refusedPaths: ['/dashboard', '/reports', '/purchases', '/settings/team'],
  },
  {
    role: 'accountant',
    homePath: '/dashboard',
    refusedPaths: ['/counter', '/offers', '/settings/store'],
  },
])(
  'hides and refuses pages outside the $role role',
  async ({role, homePath, refusedPaths}) => {
    const user = await signInAsMember(
      server,
      await createTestStore(server),
      role,
    );
    const page = await openPage({user, path: '/'});
    const sidebarPaths = await listSidebarPaths(page);

    expect(page.url()).toBe(`${server.url}/app${homePath}`);
    for (const path of refusedPaths) {
      expect(sidebarPaths).not.toContain(path);
      await openPath(page, path);
      expect(await page.locator('h1').textContent()).toBe('Page not found');
    }
  },
);

it.each([
  ['an accountant', 'no longer on the store’s team', 1],
  ['the last owner', 'A store needs an owner', 2],
])(
  'answers %s who leaves the store with "%s"',
  async (user, text, memberCount) => {
    const shop = await createTestStore(server);
    const accountant = await signInAsMember(server, shop, 'accountant');
    const page = await openPage({
      user: user === 'an accountant' ? accountant : shop.owner,
      path: '/settings',
    });
    await page.getByRole('button', {name: 'Leave store'}).click();
    await page.getByRole('button', {name: 'Leave', exact: true}).click();
    await page.getByText(text).first().waitFor();

    expect((await shop.owner.get('/members')).rows).toHaveLength(memberCount);
  },
);
