import {REPORT_NAMES} from '@counterfoil/domain/reports';
import type {Page} from 'playwright-core';
import {matchPath} from 'react-router';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {PAGE_ROUTES} from '../../apps/web/src/routing/pageRoutes';
import {
  DESKTOP_VIEWPORT,
  findAccessibilityViolations,
  openPath,
  PHONE_VIEWPORT,
  startWebApp,
} from '../support/browser';
import {createMarkupStore, MARKUP} from '../support/browser/createMarkupStore';
import {FakeSmsGateway} from '../support/FakeSmsGateway';
import {signInAsMember} from '../support/server';

const RESIZE_TIMEOUT_MS = 20_000;

const webApp = await startWebApp({smsGateway: new FakeSmsGateway()});
afterAll(() => webApp.close());
const shop = await createMarkupStore(webApp.server);

function listPatterns(role: string) {
  return PAGE_ROUTES.filter(({roles}) => roles.includes(role)).flatMap(
    ({path}) =>
      path.includes(':reportName')
        ? REPORT_NAMES.map(name => path.replace(':reportName', name))
        : path,
  );
}

async function findLinkedPath(page: Page, pattern: string) {
  await openPath(page, pattern.split('/:')[0]);
  const linkedPaths = await page
    .locator('main a')
    .evaluateAll(links => links.map(link => link.pathname.replace('/app', '')));
  return linkedPaths.find(
    path =>
      matchPath(pattern, path) &&
      !PAGE_ROUTES.some(route => route.path === path),
  );
}

/** Fills a route's parameters from recordIds, else from a link on its parent page. */
async function resolvePath(page: Page, pattern: string) {
  const path = pattern.replace(
    /:(\w+)/g,
    (parameter, name) => shop.recordIds[name] ?? parameter,
  );
  const resolvedPath = path.includes(':')
    ? await findLinkedPath(page, path)
    : path;
  if (!resolvedPath) {
    throw new Error(`no record for ${pattern}; add one to createMarkupStore`);
  }
  return resolvedPath;
}

async function expectPageWithoutErrors(page: Page) {
  expect
    .soft(await page.locator('h1').allTextContents())
    .toEqual([expect.not.stringContaining('Page not found')]);
  expect
    .soft((await page.getByRole('alert').allTextContents()).join(''))
    .toBe('');
  expect.soft(await page.locator('img[src=x]').count()).toBe(0);
  expect.soft(webApp.faults.splice(0)).toEqual([]);
}

it('serves the app with a policy that allows no inline code, eval or other host', async () => {
  const {headers} = await webApp.server.client.request('GET', '/app/bills');
  const policy = headers.get('content-security-policy');

  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/'unsafe-|https?:|\*/);
});

describe('owner', () => {
  let page: Page;
  beforeAll(async () => {
    page = await webApp.openPage({
      user: shop.owner,
      counter: shop.counter,
      theme: 'system',
    });
    return () => page.context().close();
  });

  it.each(listPatterns('owner'))(
    'sees %s without axe violations in both themes or overflow at 360 px',
    async pattern => {
      await page.setViewportSize(DESKTOP_VIEWPORT);
      await page.emulateMedia({colorScheme: 'dark'});
      await openPath(page, await resolvePath(page, pattern));

      expect.soft(await findAccessibilityViolations(page), 'dark').toEqual([]);
      await page.emulateMedia({colorScheme: 'light'});
      expect
        .soft(
          await findAccessibilityViolations(page, {
            runOnly: ['color-contrast', 'link-in-text-block'],
          }),
          'light',
        )
        .toEqual([]);
      await expectPageWithoutErrors(page);
      if (/:(item|customer|supplier|bill|purchase)Id$/.test(pattern)) {
        expect
          .soft(await page.getByRole('main').textContent())
          .toContain(MARKUP);
      }

      await page.setViewportSize(PHONE_VIEWPORT);
      await expect
        .poll(() => page.evaluate(() => document.documentElement.scrollWidth), {
          timeout: RESIZE_TIMEOUT_MS,
        })
        .toBeLessThanOrEqual(PHONE_VIEWPORT.width);
    },
  );
});

describe.each([
  {role: 'biller', counter: shop.counter},
  {role: 'accountant', counter: undefined},
])('$role', ({role, counter}) => {
  let page: Page;
  const refusedUrls: string[] = [];
  beforeAll(async () => {
    const user = await signInAsMember(webApp.server, shop, role);
    page = await webApp.openPage({user, counter});
    page.on('response', response => {
      if (response.status() === 403) {
        refusedUrls.push(response.url());
      }
    });
    return () => page.context().close();
  });

  it.each(listPatterns(role))(
    'opens %s without a refused request',
    async pattern => {
      await openPath(page, await resolvePath(page, pattern));

      await expectPageWithoutErrors(page);
      expect(refusedUrls.splice(0)).toEqual([]);
    },
  );
});
