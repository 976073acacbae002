import {gzipSync} from 'node:zlib';
import {expect, it} from 'vitest';
import {
  openPath,
  setUpWebApp,
  signInThroughForm,
  waitForServiceWorker,
  waitUntilLoaded,
} from '../support/browser';
import {createTestStore} from '../support/server';

const FIRST_PAGE_BUDGET_BYTES = 300_000;
const MAX_COUNTER_SCRIPT_COUNT = 16;

const {server, openPage} = await setUpWebApp();

async function listScriptUrls(page) {
  const urls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(entry => entry.name),
  );
  return [...new Set(urls.filter(url => url.endsWith('.js')))];
}

async function getScriptByteCount(page) {
  let byteCount = 0;
  for (const url of await listScriptUrls(page)) {
    byteCount += gzipSync(await (await fetch(url)).text()).length;
  }
  return byteCount;
}

it.each(['en', 'hi', 'ta'])(
  'loads at most 300 kB of gzipped JavaScript for the first page in %s',
  async language => {
    const page = await openPage({path: '/', language});
    await page.locator(`html[lang=${language}] [name=email]`).waitFor();

    const byteCount = await getScriptByteCount(page);

    expect(byteCount).toBeGreaterThan(0);
    expect(byteCount).toBeLessThanOrEqual(FIRST_PAGE_BUDGET_BYTES);
  },
);

it('shows the dashboard with at most 300 kB of gzipped JavaScript', async () => {
  const shop = await createTestStore(server);
  await shop.addSale({lines: [{item: await shop.addItem()}]});
  const page = await openPage({user: shop.owner});
  // The cards that load after the figures stay pending.
  await page.route(/\/(charts|tables|virtualizer)-/, () => {});

  await page.goto('/app/dashboard');
  await page.getByRole('heading', {name: 'Sales today'}).waitFor();

  expect(await getScriptByteCount(page)).toBeLessThanOrEqual(
    FIRST_PAGE_BUDGET_BYTES,
  );
});

it("loads the counter in a few files, and the dashboard without the counter's chunk", async () => {
  const {owner} = await createTestStore(server);
  const page = await openPage({user: owner});
  await openPath(page, '/dashboard');
  expect((await listScriptUrls(page)).join()).not.toContain('/counter-');

  await openPath(page, '/counter');
  const urls = await listScriptUrls(page);
  expect(urls.join()).toContain('/counter-');
  expect(urls.join()).not.toMatch(/\/(dashboard|shared|tables)-/);
  expect(urls.length).toBeLessThanOrEqual(MAX_COUNTER_SCRIPT_COUNT);
});

it("keeps the phone number formats out of the counter's chunk", async () => {
  const {owner} = await createTestStore(server);
  const page = await openPage({user: owner});
  await openPath(page, '/counter');
  const urls = await listScriptUrls(page);

  const response = await fetch(urls.find(url => url.includes('/counter-')));

  expect(await response.text()).not.toContain('country_calling_codes');
});

it('translates the pages behind the sign-in into a language chosen before it', async () => {
  const {owner} = await createTestStore(server);
  const page = await openPage({path: '/bills'});
  await page.getByRole('radio', {name: 'தமிழ்'}).click();
  await page.locator('html[lang=ta]').waitFor();

  await signInThroughForm(page, server, owner.email);
  await waitUntilLoaded(page);

  expect(await page.locator('h1').textContent()).toMatch(/\p{Script=Tamil}/u);
});

it('starts offline from the service worker, on a page that it has never shown', async () => {
  const {owner} = await createTestStore(server);
  const page = await openPage({user: owner, serviceWorkers: 'allow'});
  await waitForServiceWorker(page);
  await page.context().setOffline(true);

  await openPath(page, '/settings/tax-rates');

  expect(await page.getByRole('table').textContent()).toContain('GST 18%');
});

it('has a manifest for a standalone desktop app', async () => {
  const page = await openPage();
  const session = await page.context().newCDPSession(page);

  const {errors, data} = await session.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({
    name: 'Counterfoil',
    display: 'standalone',
    start_url: '/app/',
  });
});

it('keeps the sidebar and offers a reload when a page fails to load', async () => {
  const {owner} = await createTestStore(server);
  const page = await openPage({user: owner});
  await page.route('**/TeamPage-*.js', route => route.abort());

  await page.getByRole('link', {name: 'Team'}).click();
  await page.getByText('Something went wrong').waitFor();
  expect(await page.getByRole('navigation', {name: 'Menu'}).isVisible()).toBe(
    true,
  );

  await page.unrouteAll();
  await page.getByRole('button', {name: 'Reload'}).click();
  await page.getByRole('table', {name: 'Team'}).waitFor();
});

it('reports unreadable storage, and keeps the stored session for the retry', async () => {
  const {owner} = await createTestStore(server);
  const page = await openPage({user: owner});
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('simulated failure', 'UnknownError');
    };
  });

  await page.reload();
  await page.getByText('Could not open your saved data').waitFor();
  await page.evaluate(() => delete indexedDB.open);
  await page.getByRole('button', {name: 'Retry'}).click();

  expect(await page.locator('h1').textContent()).toBe('Settings');
});
