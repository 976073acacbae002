import axe from 'axe-core';
import type {Locator, Page} from 'playwright-core';
import {waitUntil, type TestServer} from '../server';

export function clickButton(parent: Page | Locator, name: string) {
  return parent.getByRole('button', {name, exact: true}).click();
}

/** Completes the sign-in form, in any language. */
export async function signInThroughForm(
  page: Page,
  server: Pick<TestServer, 'mailer'>,
  email: string,
) {
  await page.locator('[name=email]').fill(email);
  await page.locator('[type=submit]').click();
  await page
    .locator('[name=code]')
    .fill(await server.mailer.waitForCode(email));
  await page.locator('[type=submit]').click();
}

/** Waits until the page has its heading and nothing on it is loading. */
export async function waitUntilLoaded(page: Page) {
  await page.waitForFunction(
    () =>
      document.querySelector('#content :is(h1, [role=alert])') &&
      !document.querySelector('[aria-busy=true], [data-skeleton]'),
  );
}

/** Loads a path of the app, such as "/bills?q=A". */
export async function openPath(page: Page, path: string) {
  await page.goto(`/app${path}`);
  await waitUntilLoaded(page);
}

/** Sends code and Enter as a keyboard scanner does. The timestamps are explicit, so machine load cannot change the timing. */
export async function scanWithKeyboard(
  page: Page,
  code: string,
  {intervalMs = 5, enterCount = 1} = {},
) {
  const session = await page.context().newCDPSession(page);
  const keys = [
    ...Array.from(code, key => ({key, text: key})),
    ...Array(enterCount).fill({
      key: 'Enter',
      text: '\r',
      windowsVirtualKeyCode: 13,
    }),
  ];
  const startSeconds = Date.now() / 1000;
  for (const [index, key] of keys.entries()) {
    const timestamp = startSeconds + (index * intervalMs) / 1000;
    await session.send('Input.dispatchKeyEvent', {
      type: 'keyDown',
      timestamp,
      ...key,
    });
    await session.send('Input.dispatchKeyEvent', {
      type: 'keyUp',
      timestamp,
      ...key,
    });
  }
  await session.detach();
}

/** Runs triggerPrint with the print dialog suppressed, and returns the printed pages as a PDF. */
export async function capturePrint(
  page: Page,
  triggerPrint: () => Promise<unknown>,
) {
  await page.evaluate(
    'globalThis.isPrintRequested = false; void (window.print = () => { globalThis.isPrintRequested = true; })',
  );
  await triggerPrint();
  await page.waitForFunction(() => globalThis.isPrintRequested);
  return page.pdf({preferCSSPageSize: true});
}

/** Returns one line for each element with a serious or critical axe violation. */
export async function findAccessibilityViolations(
  page: Page,
  options: axe.RunOptions = {},
) {
  if (await page.evaluate(() => !globalThis.axe)) {
    await page.evaluate(axe.source);
  }
  const violations: axe.Result[] = await page.evaluate(async runOptions => {
    // A color in mid-transition would fail the contrast rule.
    document
      .getAnimations()
      .filter(animation => animation instanceof CSSTransition)
      .forEach(transition => transition.finish());
    return (
      await globalThis.axe.run({
        resultTypes: ['violations'],
        preload: false,
        ...runOptions,
      })
    ).violations;
  }, options);
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

/** Waits until the service worker has cached the app and controls the page. Needs `serviceWorkers: 'allow'`. */
export async function waitForServiceWorker(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

/** Waits until a tab of page's profile is queued for the Web Lock lockName. */
export async function waitForLockRequest(page: Page, lockName: string) {
  await waitUntil(async () => {
    const {pending} = await page.evaluate(() => navigator.locks.query());
    return pending.some(lock => lock.name === lockName);
  }, `a request for the lock ${lockName}`);
}
