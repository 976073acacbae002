import {randomUUID} from 'node:crypto';
import {appendFile, cp, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Page} from 'playwright-core';
import {afterAll, expect, it} from 'vitest';
import {
  openPath,
  scanWithKeyboard,
  setUpWebApp,
  waitForLockRequest,
  waitForServiceWorker,
  waitUntilLoaded,
} from '../support/browser';
import {createTestStore, waitUntil} from '../support/server';

const ITEM_CODE = '8901030865275';

// The tests change sw.js, so they serve a copy of the build.
const webAppDirectory = await mkdtemp(join(tmpdir(), 'counterfoil-update-'));
await cp(process.env.TEST_WEB_APP_DIRECTORY, webAppDirectory, {
  recursive: true,
});
afterAll(() => rm(webAppDirectory, {recursive: true}));
const {server, openPage} = await setUpWebApp({settings: {webAppDirectory}});

async function openInstalledApp(path: string) {
  const {owner, counter, addItem} = await createTestStore(server);
  await addItem({name: 'Tea 250 g', code: ITEM_CODE});
  const page = await openPage({
    user: owner,
    counter,
    path,
    serviceWorkers: 'allow',
  });
  await waitForServiceWorker(page);
  return page;
}

function hasWaitingVersion(page: Page) {
  return page.evaluate(
    async () => (await navigator.serviceWorker.ready).waiting !== null,
  );
}

async function releaseNewVersion(page: Page) {
  await appendFile(join(webAppDirectory, 'sw.js'), `\n// ${randomUUID()}`);
  await page.evaluate(async () => {
    await (await navigator.serviceWorker.ready).update();
  });
  await waitUntil(() => hasWaitingVersion(page));
}

function getUpdateButton(page: Page) {
  return page.getByRole('button', {name: 'Update', exact: true});
}

async function scanItem(page: Page) {
  await scanWithKeyboard(page, ITEM_CODE);
  await page.getByRole('main').getByText('Tea 250 g').first().waitFor();
}

it('offers no update while a form has unsaved text, then applies it', async () => {
  const page = await openInstalledApp('/settings/store');
  await page.getByLabel('Store name').fill('Meena Stores');

  await releaseNewVersion(page);
  await waitForLockRequest(page, 'counterfoil:update');
  expect(await getUpdateButton(page).count()).toBe(0);

  await page.getByRole('button', {name: 'Save'}).click();
  await Promise.all([page.waitForEvent('load'), getUpdateButton(page).click()]);
  await waitUntilLoaded(page);
  expect(await hasWaitingVersion(page)).toBe(false);
  expect(await page.getByLabel('Store name').inputValue()).toBe('Meena Stores');
});

it('refuses an update from any tab while a bill is open', async () => {
  const counterTab = await openInstalledApp('/counter');
  const managerTab = await counterTab.context().newPage();
  await openPath(managerTab, '/settings/team');
  await releaseNewVersion(counterTab);
  await getUpdateButton(counterTab).waitFor();
  await getUpdateButton(managerTab).waitFor();

  await scanItem(counterTab);
  for (const tab of [managerTab, counterTab]) {
    await getUpdateButton(tab).click();
    await tab.getByText('Finish the open bill or form').waitFor();
  }

  expect(await hasWaitingVersion(counterTab)).toBe(true);
  expect(await counterTab.getByRole('main').textContent()).toContain(
    'Tea 250 g',
  );
});
