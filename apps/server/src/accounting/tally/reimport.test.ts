import {randomUUID} from 'node:crypto';
import {afterAll, beforeEach, expect, it} from 'vitest';
import {createGstShop} from '../../../../../test/support/gstReturns';
import {
  readTallyFile,
  sumTallyLedgers,
} from '../../../../../test/support/months';
import {startTestServer} from '../../../../../test/support/server';

const DATE = '2025-11-10';
const NOVEMBER_RANGE = {from: '2025-11-01', to: '2025-11-30'};
const FULL_RANGE = {from: '2025-11-01', to: '2099-12-31'};

const server = await startTestServer();
afterAll(() => server.close());

let shop, vouchersByRemoteId;
beforeEach(async () => {
  shop = await createGstShop(server);
  vouchersByRemoteId = new Map();
});

/** Applies the vouchers file to vouchersByRemoteId as Tally would, and returns the ledger balances. */
async function importVouchers(range = NOVEMBER_RANGE) {
  for (const voucher of await readTallyFile({shop, range}, 'vouchers')) {
    if (voucher['@ACTION'] === 'Delete') {
      vouchersByRemoteId.delete(voucher['@REMOTEID']);
    } else {
      vouchersByRemoteId.set(voucher['@REMOTEID'], voucher);
    }
  }
  return sumTallyLedgers([...vouchersByRemoteId.values()]);
}

async function addClosedShift(close) {
  const shiftId = randomUUID();
  await shop.recorder.addShiftEntries(DATE, shiftId, {open: '0', close});
  return shiftId;
}

it('deletes a cash difference that a late bill made zero', async () => {
  const shiftId = await addClosedShift('118');
  expect(await importVouchers()).toHaveProperty('Cash Short or Over', '-118');

  await shop.sellTea(DATE, {shiftId});

  expect(await importVouchers()).not.toHaveProperty('Cash Short or Over');
});

it('repeats a deletion, since a download may never be imported', async () => {
  const shiftId = await addClosedShift('118');
  await importVouchers();
  await shop.sellTea(DATE, {shiftId});
  await readTallyFile({shop, range: NOVEMBER_RANGE}, 'vouchers');

  expect(await importVouchers()).not.toHaveProperty('Cash Short or Over');
});

it('creates a deleted cash difference again when it returns', async () => {
  const shiftId = await addClosedShift('118');
  await importVouchers();
  const sale = await shop.sellTea(DATE, {shiftId});
  await importVouchers();

  await shop.recorder.cancelSale(sale);

  expect(await importVouchers()).toHaveProperty('Cash Short or Over', '-118');
});

it('has no deletion for a shift that was never exported with a difference', async () => {
  await addClosedShift('0');
  await importVouchers();

  expect(
    await readTallyFile({shop, range: NOVEMBER_RANGE}, 'vouchers'),
  ).toEqual([]);
});

it("deletes a supplier's opening balance that was cleared", async () => {
  const {id, name} = await shop.recorder.addSupplier({
    name: 'Kaveri',
    openingBalance: '10',
  });
  expect(await importVouchers(FULL_RANGE)).toHaveProperty('Opening Balances');

  await shop.owner.put(`/suppliers/${id}`, {name, openingBalance: '0'});

  expect(await importVouchers(FULL_RANGE)).toEqual({});
});

it("keeps a supplier's opening balance that moved to an earlier period", async () => {
  const laterRange = {...FULL_RANGE, from: '2025-12-01'};
  const supplier = await shop.recorder.addSupplier({
    name: 'Kaveri',
    openingBalance: '10',
  });
  await importVouchers(laterRange);

  await shop.recorder.addPurchase(DATE, supplier, [{item: shop.tea}]);

  expect(await importVouchers(laterRange)).toHaveProperty(
    'Opening Balances',
    '10',
  );
});

it('deletes an opening stock that was taken out again', async () => {
  const item = await shop.recorder.addItem({cost: '60'});
  await shop.recorder.adjustStock(DATE, item, '5', 'opening');
  expect(await importVouchers()).toHaveProperty('Opening Stock', '300');

  await shop.recorder.adjustStock(DATE, item, '-5', 'opening');

  expect(await importVouchers()).toEqual({});
});
