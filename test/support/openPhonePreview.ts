import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Browser} from 'playwright-core';
import {startPhonePreview} from '../../dev/phone/startPhonePreview';
import {runViteBuild} from './runViteBuild';

const FIRST_PORT = 15_273;
const ACTION_TIMEOUT_MS = 60_000;

export async function buildPhonePreview() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'counterfoil-phone-'));
  await runViteBuild('dev/phone', outputDirectory);
  return outputDirectory;
}

/** Opens the phone app, rendered through react-native-web, in a new browser profile. */
export async function openPhonePreview(browser: Browser, server) {
  const buildDirectory = await buildPhonePreview();
  const preview = await startPhonePreview({
    apiUrl: server.url,
    port: FIRST_PORT,
    buildDirectory,
  });
  const page = await browser.newPage({
    locale: 'en-IN',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(preview.url);

  const findButton = name => page.getByRole('button', {name}).last();
  const typeText = (name, text) =>
    page
      .getByLabel(name, {exact: true})
      .and(page.locator('input'))
      .filter({visible: true})
      .fill(text);

  return {
    page,
    findButton,
    typeText,
    setOffline: isOffline =>
      page.locator('#offline-switch').setChecked(isOffline),
    async signIn({owner, counter}) {
      await typeText('Email', owner.email);
      await findButton('Send code').click();
      await typeText(
        '6-digit code',
        await server.mailer.waitForCode(owner.email),
      );
      await page.keyboard.press('Enter');
      await page.getByText(counter.name).click();
    },
    async close() {
      await preview.close();
      await rm(buildDirectory, {recursive: true});
    },
  };
}
