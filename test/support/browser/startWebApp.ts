import type {BrowserContextOptions} from 'playwright-core';
import {startTestServer} from '../server';
import {createFakeCamera} from './fakeCamera';
import {launchChromium} from './launchChromium';
import {openPath, signInThroughForm, waitUntilLoaded} from './pageActions';
import {recordFaults} from './recordFaults';

export const DESKTOP_VIEWPORT = {width: 1366, height: 768};
export const PHONE_VIEWPORT = {width: 360, height: 640};
const ACTION_TIMEOUT_MS = 60_000;

export type WebAppOptions = NonNullable<Parameters<typeof startTestServer>[0]>;

interface PageOptions extends BrowserContextOptions {
  /** Without it, the page stays signed out. */
  user?: {email: string};
  path?: string;
  /** Picks this counter, so that the page can bill. */
  counter?: {name: string};
  language?: 'en' | 'hi' | 'ta';
  theme?: 'dark' | 'light' | 'system';
}

/** Starts the real server with the production build of the web app, and Chromium. */
export async function startWebApp({
  settings,
  ...serverOptions
}: WebAppOptions = {}) {
  const server = await startTestServer({
    ...serverOptions,
    settings: {
      webAppDirectory: process.env.TEST_WEB_APP_DIRECTORY,
      ...settings,
    },
  });
  const camera = await createFakeCamera();
  const browser = await launchChromium(camera.chromiumArgs);
  const faults: string[] = [];

  /** Opens a page in a new browser profile. `page.context().newPage()` opens a second tab. */
  async function openPage({
    user,
    path = '/settings',
    counter,
    language = 'en',
    theme,
    ...contextOptions
  }: PageOptions = {}) {
    const context = await browser.newContext({
      baseURL: server.url,
      locale: `${language}-IN`,
      viewport: DESKTOP_VIEWPORT,
      reducedMotion: 'reduce',
      serviceWorkers: 'block',
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await recordFaults(context, server.url, faults);
    const page = await context.newPage();
    const firstPath = counter || theme ? '/settings' : path;
    await page.goto(`/app${firstPath}`);
    if (user) {
      await signInThroughForm(page, server, user.email);
      await waitUntilLoaded(page);
    }
    if (theme) {
      await page.locator(`[role=radiogroup] [value=${theme}]`).click();
    }
    if (counter) {
      await page.locator('[aria-pressed]', {hasText: counter.name}).click();
      await page
        .locator('[aria-pressed=true]:enabled', {hasText: counter.name})
        .waitFor();
    }
    if (path !== firstPath) {
      await openPath(page, path);
    }
    return page;
  }

  return {
    server,
    browser,
    camera,
    faults,
    openPage,
    async close() {
      await browser.close();
      await camera.close();
      await server.close();
    },
  };
}
