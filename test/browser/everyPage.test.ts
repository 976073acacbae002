import {randomUUID} from 'node:crypto';
import {CAPABILITIES} from '@counterfoil/domain/schemas';
import {matchPath} from 'react-router';
import {afterAll, expect, it} from 'vitest';
import {PAGE_ROUTES} from '../../apps/web/src/routing/pageRoutes';
import {
  DESKTOP_VIEWPORT,
  findAccessibilityViolations,
  openPath,
  PHONE_VIEWPORT,
  startWebApp,
} from '../support/browser';
import {createTestStore} from '../support/server';

const MARKUP = '<img src=x onerror=alert(1)>';
const RESIZE_TIMEOUT_MS = 20_000;

const webApp = await startWebApp();
afterAll(() => webApp.close());

const shop = await createTestStore(webApp.server, {
  name: MARKUP,
  taxId: '33AAACH7409R1Z8',
  shiftsEnabled: true,
  capabilities: CAPABILITIES,
});
const item = await shop.addItem({
  name: MARKUP,
  stockQty: '3',
  reorderLevel: '50',
});
const customer = await shop.addCustomer({
  name: MARKUP,
  phone: '+919876543210',
  optInOffers: true,
});
const {bill} = await shop.addSale({
  customerId: customer.id,
  lines: [{item, qty: '2'}],
});
const page = await webApp.openPage({
  user: shop.owner,
  counter: shop.counter,
  theme: 'system',
});

const routePaths = PAGE_ROUTES.map(route => route.path);
const parameterValues = {
  itemId: item.id,
  customerId: customer.id,
  billId: bill.id,
};

/** Fills a route's parameters from the seeded rows, else from a link on its parent page, else with an unknown id. */
async function resolvePath(pattern: string) {
  const path = pattern.replace(
    /:(\w+)/g,
    (parameter, name) => parameterValues[name] ?? parameter,
  );
  if (!path.includes(':')) {
    return path;
  }
  await openPath(page, path.split('/:')[0]);
  const linkedPaths = await page
    .locator('main a')
    .evaluateAll(links => links.map(link => link.pathname.replace('/app', '')));
  return (
    linkedPaths.find(
      linkedPath =>
        matchPath(pattern, linkedPath) && !routePaths.includes(linkedPath),
    ) ?? path.replace(/:\w+\??/g, randomUUID())
  );
}

it.each(routePaths)(
  'renders %s accessibly in both themes and at 360 px, under the CSP',
  async pattern => {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await openPath(page, await resolvePath(pattern));

    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({colorScheme});
      expect
        .soft(await findAccessibilityViolations(page), colorScheme)
        .toEqual([]);
    }
    expect.soft(await page.locator('img[src=x]').count()).toBe(0);
    expect
      .soft(await page.locator('h1').allTextContents())
      .toEqual([expect.not.stringContaining('Page not found')]);
    expect.soft(webApp.faults.splice(0)).toEqual([]);

    await page.setViewportSize(PHONE_VIEWPORT);
    await expect
      .poll(() => page.evaluate(() => document.documentElement.scrollWidth), {
        timeout: RESIZE_TIMEOUT_MS,
      })
      .toBeLessThanOrEqual(PHONE_VIEWPORT.width);
  },
);
