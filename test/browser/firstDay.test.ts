import {expect, it} from 'vitest';
import {
  scanWithKeyboard,
  setUpWebApp,
  signInThroughForm,
} from '../support/browser';
import {createEmail} from '../support/server';

const BARCODE = '8901030865275';

const {server, openPage} = await setUpWebApp();

it("takes an owner from sign-up to a first bill and the day's tax", async () => {
  const page = await openPage({path: '/'});
  const clickButton = name => page.getByRole('button', {name}).last().click();
  const clickLink = name => page.getByRole('link', {name}).first().click();

  await signInThroughForm(page, server, createEmail());
  await page.getByLabel('Store name').fill('Lakshmi Stores');
  await page.getByLabel('State').selectOption('Kerala');
  await clickButton('Create store');

  await clickLink('Settings');
  await clickLink('Tax rates');
  await clickButton('Add GST rates');
  await page.getByText('GST 18%').waitFor();

  await clickLink('Items');
  await clickButton('Add first item');
  await page.getByLabel('Item name').fill('Detergent 1 kg');
  await scanWithKeyboard(page, BARCODE);
  await page.getByLabel('Selling price').fill('118');
  await page.getByLabel('Tax rate').selectOption('GST 18%');
  await page.getByLabel('Opening stock').fill('10');
  await clickButton('Save');
  await page.getByRole('row', {name: /Detergent 1 kg.*10 pcs/}).waitFor();

  await clickLink('Counter');
  await clickButton('Add counter');
  await clickButton('Save');
  await clickButton(/^Counter 1/);
  await page.getByPlaceholder('Scan, or search').waitFor();
  await scanWithKeyboard(page, BARCODE);
  await clickButton('Take payment');
  await clickButton('Complete');
  await clickButton('New bill');

  await clickLink('Dashboard');
  await page.getByRole('link', {name: 'INV-A-00001'}).waitFor();
  await clickLink('Items');
  await page.getByRole('row', {name: /Detergent 1 kg.*9 pcs/}).waitFor();
  await clickLink('Reports');
  await clickLink('Tax summary');
  expect(await page.getByRole('row', {name: /18%/}).textContent()).toMatch(
    /^18%₹100₹18/,
  );
});
