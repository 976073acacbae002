import {gzipSync} from 'node:zlib';
import {expect, it} from 'vitest';
import {setUpWebApp} from '../support/browser';
import {createTestStore} from '../support/server';

const FIRST_PAGE_BUDGET_BYTES = 300_000;

const {server, openPage} = await setUpWebApp();

it('loads at most 300 kB of gzipped JavaScript for the first page', async () => {
  const page = await openPage({path: '/'});
  await page.getByLabel('Email').waitFor();

  const urls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(entry => entry.name),
  );
  let byteCount = 0;
  for (const url of new Set(urls.filter(url => url.endsWith('.js')))) {
    byteCount += gzipSync(await (await fetch(url)).text()).length;
  }

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(FIRST_PAGE_BUDGET_BYTES);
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
