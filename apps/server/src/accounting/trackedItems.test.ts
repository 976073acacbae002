import {afterAll, beforeEach, expect, it} from 'vitest';
import {
  createGstShop,
  editRow,
  getPortalJson,
} from '../../../../test/support/gstReturns';
import {readBook} from '../../../../test/support/months';
import {getStockQty, startTestServer} from '../../../../test/support/server';

const range = {from: '2025-11-01', to: '2025-11-30'};
const BOX = {unit: 'box', size: '12', price: '1180'};

const server = await startTestServer();
afterAll(() => server.close());

let shop, recorder, supplier;
beforeEach(async () => {
  shop = await createGstShop(server);
  recorder = shop.recorder;
  supplier = await recorder.addSupplier({name: 'Kaveri'});
});

function addPurchase(date, item, qty, cost) {
  return recorder.addPurchase(date, supplier, [
    {item, qty, cost, taxPercent: '0'},
  ]);
}

async function readTotals(name) {
  return (await readBook({shop, range}, name)).totals;
}

it('costs a late sale of packs from two batches, and its partial return, at the average of their days', async () => {
  const item = await recorder.addItem({hsn: '3004', stockTracking: 'batch'});
  const batches = [
    {batchNo: 'A', qty: '20'},
    {batchNo: 'B', qty: '4'},
  ];
  for (const {batchNo} of batches) {
    await recorder.adjustStock('2025-11-01', item, '24', 'opening', {
      batchNo,
      cost: '50',
    });
  }
  await recorder.adjustStock('2025-11-10', item, '24', 'opening', {
    batchNo: 'C',
    cost: '80',
  });
  expect((await readTotals('stock-valuation')).stockValue).toBe('4320.00');

  const sale = await recorder.addSale('2025-11-05', [
    {item, pack: BOX, qty: '2', batches},
  ]);
  await recorder.addCreditNote('2025-11-12', sale);

  // 24 sold at 50, then 12 returned at (24 × 50 + 24 × 80) / 48 = 65.
  expect(await readTotals('profit-by-item')).toMatchObject({
    salesAmount: '1000',
    costOfSales: '420',
  });
  expect((await readTotals('stock-valuation')).stockValue).toBe('3900.00');
  expect((await getPortalJson(shop)).hsn.hsn_b2c).toMatchObject([
    {uqc: 'PCS', qty: 12, txval: 1000},
  ]);
});

it('adds no stock for the return of a sale from before the item kept stock', async () => {
  const item = await recorder.addItem({stockTracking: 'none'});
  await addPurchase('2025-11-01', item, '5', '60');
  const sale = await recorder.addSale('2025-11-02', [{item, qty: '2'}]);
  await editRow(shop, 'items', item, {stockTracking: null});
  await addPurchase('2025-11-03', item, '10', '60');

  await recorder.addCreditNote('2025-11-04', sale);

  expect(await getStockQty(shop, item)).toBe('10');
  expect((await readTotals('stock-valuation')).stockValue).toBe('600.00');
  expect((await readTotals('profit-by-item')).costOfSales).toBe('60');
});

it('values the stock once when a sale of packs is cancelled and then returned', async () => {
  await addPurchase('2025-11-01', shop.tea, '24', '50');
  const sale = await recorder.addSale('2025-11-02', [
    {item: shop.tea, pack: BOX},
  ]);
  expect((await readTotals('stock-valuation')).stockValue).toBe('600.00');

  await recorder.cancelSale(sale);
  await recorder.addCreditNote('2025-11-03', sale);

  expect((await readTotals('stock-valuation')).stockValue).toBe('1200.00');
});

it('keeps the valued quantity equal to a count that a late sale of packs precedes', async () => {
  await addPurchase('2025-11-01', shop.tea, '24', '50');
  await recorder.adjustStock('2025-11-10', shop.tea, '-12', 'count', {
    countedQty: '12',
  });
  await readTotals('stock-valuation');

  await recorder.addSale('2025-11-05', [{item: shop.tea, pack: BOX}]);

  expect(await getStockQty(shop, shop.tea)).toBe('12');
  expect((await readTotals('stock-valuation')).stockValue).toBe('600.00');
});
