import {afterAll, afterEach, expect} from 'vitest';
import {startWebApp, type WebAppOptions} from './startWebApp';

/** Starts the web app for one test file. After each test it closes the pages, and fails the test on any recorded fault. */
export async function setUpWebApp(options?: WebAppOptions) {
  const webApp = await startWebApp(options);
  afterEach(async () => {
    await Promise.all(
      webApp.browser.contexts().map(context => context.close()),
    );
    expect(webApp.faults.splice(0)).toEqual([]);
  });
  afterAll(() => webApp.close());
  return webApp;
}
