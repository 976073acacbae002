import {expect, it} from 'vitest';
import {captureDownload, readRowCells, setUpWebApp} from '../support/browser';
import {parseCsv} from '../support/months';
import {seedAuditedChanges} from '../support/seedAuditedChanges';
import {createTestStore, signInAsMember} from '../support/server';

const {server, openPage} = await setUpWebApp();
const shop = await createTestStore(server);
await seedAuditedChanges(server, shop);

async function openAsAccountant() {
  return openPage({
    user: await signInAsMember(server, shop, 'accountant'),
    path: '/audit',
  });
}

it("describes a change of settings in the shop's words", async () => {
  const cells = await readRowCells(await openAsAccountant(), 'Bill prefix');

  expect(cells[2]).toContain('Shop features: none → Batches and expiry');
  expect(cells[3]).toContain(shop.owner.email);
});

it('filters to an edit that lost, and shows its device and both prices', async () => {
  const page = await openAsAccountant();
  await page.getByLabel('Kind of change').selectOption('Not applied');

  await page.getByRole('row', {name: 'kept ₹125, not ₹99'}).click();

  const dialog = page.getByRole('dialog');
  expect(await readRowCells(dialog, 'Price')).toEqual(['₹125', '₹99']);
  expect(await dialog.textContent()).toContain('Front counter (A)');
});

it('finds a cancellation by its reason, and exports only that', async () => {
  const page = await openAsAccountant();
  await page.getByRole('searchbox').fill('wrong customer');
  await page.locator('table[aria-rowcount="2"]').waitFor();

  const {bytes} = await captureDownload(page, () =>
    page.getByRole('button', {name: 'Export CSV'}).click(),
  );

  expect(parseCsv(bytes.toString()).map(row => row['New value'])).toEqual([
    'cancelled',
    'Wrong customer',
  ]);
});
