import {readPdfPages} from '../readPdfPages';
import {waitUntil} from '../server';
import {capturePrint} from './pageActions';

export async function pressKeys(page, ...keys) {
  for (const key of keys) {
    await page.keyboard.press(key);
  }
}

/** Waits until the control with this label has the focus, then enters text and presses key. */
export async function enterText(page, label, text, key = 'Enter') {
  await page.getByLabel(label).and(page.locator(':focus')).waitFor();
  await page.keyboard.insertText(text);
  await page.keyboard.press(key);
}

export function waitForSearchFocus(page) {
  return page
    .getByLabel('Scan, or search')
    .and(page.locator(':focus'))
    .waitFor();
}

/** Waits until the counter has loaded the code that it requests after its first paint. */
export async function waitForCounterDialogs(page) {
  const url = await page
    .locator('link[href*="/counterDialogs-"]')
    .getAttribute('href');
  // A string, because Vitest rewrites import() in functions.
  await page.evaluate(`import('${url}').then(() => {})`);
}

export function waitForFigure(page, name) {
  return page.getByRole('group', {name, exact: true}).last().waitFor();
}

/** Returns the server's bills, oldest first, once it has billCount of them. */
export async function waitForBills(shop, billCount) {
  const rows = await waitUntil(async () => {
    const page = await shop.owner.get('/bills');
    return page.rows.length >= billCount && page.rows;
  }, `${billCount} bills`);
  return Promise.all(
    rows.toReversed().map(({id}) => shop.owner.get(`/bills/${id}`)),
  );
}

export async function printWithShortcut(page) {
  const [{text}] = await readPdfPages(
    await capturePrint(page, () => pressKeys(page, 'Control+p')),
  );
  return text;
}
