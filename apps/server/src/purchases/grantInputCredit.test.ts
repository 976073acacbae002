import {afterAll, beforeEach, expect, it} from 'vitest';
import {
  createGstShop,
  DECEMBER,
  getGstr3bLines,
  NOVEMBER,
} from '../../../../test/support/gstReturns';
import {createGstin} from '../../../../test/support/months';
import {startTestServer} from '../../../../test/support/server';

const RANGE = {from: '2025-11-01', to: '2025-11-30'};
const KARNATAKA_GSTIN = createGstin('29');

const server = await startTestServer();
afterAll(() => server.close());

let shop, supplier, purchase;

async function createShopWithPurchase(profile = {}) {
  shop = await createGstShop(server, profile);
  supplier = await shop.recorder.addSupplier({name: 'Kaveri Traders'});
  purchase = await shop.recorder.addPurchase('2025-11-10', supplier, [
    {item: shop.tea, qty: '20', cost: '50'},
  ]);
}

beforeEach(() => createShopWithPurchase());

function returnHalf(date) {
  return shop.recorder.addPurchaseReturn(date, purchase, [
    {item: shop.tea, qty: '10'},
  ]);
}

function addGstinToSupplier() {
  return shop.owner.put(`/suppliers/${supplier.id}`, {
    name: supplier.name,
    taxId: KARNATAKA_GSTIN,
  });
}

function addGstinOnLaterPurchase() {
  return shop.recorder.addPurchase('2025-12-10', supplier, [{item: shop.tea}], {
    supplierTaxId: KARNATAKA_GSTIN,
  });
}

/** Returns November's figures from GSTR-3B, the ledgers and the stock valuation. */
async function readFigures() {
  const {inputCredit} = await getGstr3bLines(shop);
  const {rows} = await shop.owner.get('/accounts/trial-balance', RANGE);
  const valuation = await shop.owner.get('/accounts/stock-valuation', RANGE);
  return {
    igstCredit: Number(inputCredit.igstAmount),
    cgstCredit: Number(inputCredit.cgstAmount),
    ledgers: Object.fromEntries(
      rows.map(row => [row.account, Number(row.closing)]),
    ),
    stockValue: Number(valuation.rows[0].stockValue),
  };
}

it('adds the tax of a supplier without a GSTIN to the cost', async () => {
  await returnHalf('2025-11-12');

  expect(await readFigures()).toEqual({
    igstCredit: 0,
    cgstCredit: 0,
    ledgers: {purchases: 1180, purchaseReturns: -590, suppliers: -590},
    stockValue: 590,
  });
});

it("keeps that supplier's 0% lines in table 5 of GSTR-3B", async () => {
  await shop.recorder.addPurchase('2025-11-11', supplier, [
    {item: shop.tea, qty: '1', cost: '70', taxPercent: '0'},
    {item: shop.tea},
  ]);

  expect(await getGstr3bLines(shop)).toMatchObject({
    exemptIntraState: {taxableAmount: '70.00'},
    inputCredit: {taxableAmount: '0.00'},
  });
});

it.each([
  ['the supplier', addGstinToSupplier],
  ['a later purchase', addGstinOnLaterPurchase],
])(
  'grants the credit of a purchase and its return when %s gets a GSTIN',
  async (_target, addGstin) => {
    await returnHalf('2025-11-12');
    // Stores the cost summaries that the GSTIN must invalidate.
    await readFigures();
    await addGstin();

    expect(await readFigures()).toEqual({
      igstCredit: 90,
      cgstCredit: 0,
      ledgers: {
        purchases: 1000,
        purchaseReturns: -500,
        inputIgst: 90,
        suppliers: -590,
      },
      stockValue: 500,
    });
    const {rows} = await shop.owner.get('/audit', {
      entity: 'purchase',
      action: 'update',
    });
    expect(rows).toMatchObject([
      {entityId: purchase.id, changes: [{newValue: KARNATAKA_GSTIN}]},
    ]);
  },
);

it('changes neither a purchase in a locked period nor its later return', async () => {
  await shop.owner.post('/gst/lock', {period: NOVEMBER});
  await returnHalf('2025-12-02');
  const filedFigures = await readFigures();
  await addGstinToSupplier();

  expect(await readFigures()).toEqual(filedFigures);
  expect((await getGstr3bLines(shop, DECEMBER)).inputCredit).toMatchObject({
    igstAmount: '0.00',
    cgstAmount: '0.00',
  });
});

it('keeps the credit when the GSTIN is removed again', async () => {
  await addGstinToSupplier();
  await shop.owner.put(`/suppliers/${supplier.id}`, {name: supplier.name});

  expect((await readFigures()).igstCredit).toBe(180);
});

it('needs no tax ID outside India', async () => {
  await createShopWithPurchase({currency: 'AED', state: 'Dubai', taxId: null});

  expect(purchase).toMatchObject({hasInputCredit: true, isGstinMissing: false});
});
