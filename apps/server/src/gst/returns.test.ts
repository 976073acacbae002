import {createBillParties} from '@counterfoil/domain/billing';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {buildSale, buildSalesPush} from '../../../../test/support/builders';
import {
  createGstShop,
  DECEMBER,
  getGstr3bLines,
  getPortalJson,
  getReturn,
  NOVEMBER,
  readZipTexts,
} from '../../../../test/support/gstReturns';
import {createGstin} from '../../../../test/support/months';
import {startTestServer} from '../../../../test/support/server';

const DATE = '2025-11-10';
const BUYER_GSTIN = createGstin('33', 'AABCM5678B');

const server = await startTestServer();
afterAll(() => server.close());

it('rounds both halves of each B2B row up, and states the difference', async () => {
  const shop = await createGstShop(server);
  const customer = await shop.addCustomer({taxId: BUYER_GSTIN});
  const lines = [{item: shop.tea, unitPrice: '100'}];
  await shop.recorder.addSale(DATE, lines, {customer});
  await shop.recorder.addSale(DATE, lines, {customer});

  // Each bill has halves of 7.625.
  expect((await getReturn(shop)).regular.gstr1).toMatchObject({
    total: {cgstAmount: '15.26', sgstAmount: '15.26'},
    roundingDifference: '0.02',
    hsnB2b: [{cgstAmount: '15.25', sgstAmount: '15.25'}],
  });
});

it.each([
  ['32', '100000', 'b2cs'],
  ['32', '100001', 'b2cl'],
  ['33', '100001', 'b2cs'],
])(
  'reports a bill to state %s of ₹%s in %s',
  async (stateCode, unitPrice, section) => {
    const shop = await createGstShop(server);
    const customer = await shop.addCustomer({stateCode});
    await shop.recorder.addSale(DATE, [{item: shop.tea, unitPrice}], {
      customer,
    });

    expect(
      Object.keys(await getPortalJson(shop)).filter(key =>
        key.startsWith('b2'),
      ),
    ).toEqual([section]);
  },
);

it("follows the bill's place of supply, not the state of the buyer's GSTIN", async () => {
  const shop = await createGstShop(server);
  const customer = await shop.addCustomer({taxId: createGstin('29')});
  await shop.sellTea(DATE, {customer, placeOfSupply: '33'});

  expect((await getPortalJson(shop)).b2b[0].inv).toMatchObject([
    {pos: '33', itms: [{itm_det: {camt: 9, samt: 9}}]},
  ]);
});

it('reports a B2B bill without a taxed line only as a nil supply', async () => {
  const shop = await createGstShop(server);
  const customer = await shop.addCustomer({taxId: BUYER_GSTIN});
  await shop.recorder.addSale(DATE, [{item: shop.tea, taxPercent: '0'}], {
    customer,
  });
  const {b2b, nil} = await getPortalJson(shop);

  expect(b2b).toBeUndefined();
  expect(nil.inv).toEqual([
    {sply_ty: 'INTRAB2B', nil_amt: 118, expt_amt: 0, ngsup_amt: 0},
  ]);
});

it('reports a return in its own month, as a negative amount', async () => {
  const shop = await createGstShop(server);
  await shop.recorder.addCreditNote('2025-12-02', await shop.sellTea(DATE));

  expect(await getPortalJson(shop, DECEMBER)).toMatchObject({
    b2cs: [{txval: -100, camt: -9, samt: -9}],
    hsn: {hsn_b2c: [{qty: -1, txval: -100}]},
  });
});

it("ends a month at midnight in the store's time zone", async () => {
  const shop = await createGstShop(server);
  await shop.sellTea(DATE, {createdAt: '2025-11-30T18:29:59.999Z'});
  await shop.sellTea(DATE, {createdAt: '2025-11-30T18:30:00.000Z'});

  expect((await getPortalJson(shop)).b2cs).toMatchObject([{txval: 100}]);
});

it('keeps the rate of an old bill after its item moves to another rate', async () => {
  const shop = await createGstShop(server);
  await shop.sellTea(DATE);
  const {taxRateId} = await shop.recorder.addItem({taxPercent: '5'});
  await shop.owner.post('/items/tax-rate-changes', {
    fromTaxRateId: shop.tea.taxRateId,
    toTaxRateId: taxRateId,
  });

  expect((await getPortalJson(shop)).b2cs).toMatchObject([{rt: 18, camt: 9}]);
});

it('reports untaxed purchases in table 5 of GSTR-3B', async () => {
  const {recorder, ...shop} = await createGstShop(server);
  const supplier = await recorder.addSupplier({
    name: 'Nandini Dairy',
    taxId: createGstin('29'),
  });
  const milk = await recorder.addItem({taxPercent: '0', zeroTaxKind: 'exempt'});
  await recorder.addPurchase(DATE, supplier, [
    {item: milk, qty: '10', cost: '20'},
  ]);

  expect(await getGstr3bLines(shop)).toMatchObject({
    exemptInterState: {taxableAmount: '200.00'},
    exemptIntraState: {taxableAmount: '0.00'},
    inputCredit: {taxableAmount: '0.00'},
  });
});

describe('a store that is not regular', () => {
  it('gives a composition store its turnover and no GSTR-1', async () => {
    const shop = await createGstShop(server, {registration: 'composition'});
    const sale = await shop.recorder.addSale(DATE, [
      {item: shop.tea, qty: '3'},
      {item: shop.tea, unitPrice: '30', zeroTaxKind: 'exempt'},
    ]);
    await shop.recorder.addCreditNote(DATE, sale);

    expect(await getReturn(shop, '2025-Q3')).toMatchObject({
      regular: null,
      composition: {sales: '384.00', returns: '118.00', untaxed: '30.00'},
    });
    await expect(getPortalJson(shop)).rejects.toMatchObject({
      code: 'GST_NOT_APPLICABLE',
    });
  });

  it('gives an unregistered store no return', async () => {
    const shop = await createGstShop(server, {registration: 'unregistered'});
    await shop.sellTea(DATE);

    expect(await getReturn(shop)).toMatchObject({
      regular: null,
      composition: null,
    });
  });

  it('reports each bill under the registration that it was made with', async () => {
    const shop = await createGstShop(server);
    await shop.sellTea(DATE);
    Object.assign(
      shop.store,
      await shop.owner.patch(`/stores/${shop.store.id}`, {
        registration: 'composition',
      }),
    );
    await shop.sellTea(DATE);

    expect(await getReturn(shop)).toMatchObject({
      regular: {gstr1: {total: {taxableAmount: '100.00'}, nil: []}},
      composition: {sales: '118.00'},
    });
  });

  it('refuses a store outside India', async () => {
    const shop = await createGstShop(server, {currency: 'AED', state: 'Dubai'});

    await expect(getReturn(shop)).rejects.toMatchObject({
      code: 'GST_NOT_APPLICABLE',
    });
  });
});

describe('a return with 1,010 B2B bills of 10 rates', () => {
  const BILL_COUNT = 1010;
  const PUSH_SIZE = 500;
  let shop, billNumbers;

  beforeAll(async () => {
    shop = await createGstShop(server);
    const lines = '0.25 1 1.5 3 5 6 12 18 28 40'
      .split(' ')
      .map(taxPercent => ({item: shop.tea, taxPercent, stockTracking: 'none'}));
    const sales = Array.from({length: BILL_COUNT}, () =>
      buildSale({
        counterId: shop.counter.id,
        createdAt: `${DATE}T05:00:00.000Z`,
        ...createBillParties(shop.store, {name: '=Buyer', taxId: BUYER_GSTIN}),
        lines,
      }),
    );
    for (let index = 0; index < BILL_COUNT; index += PUSH_SIZE) {
      await shop.owner.push(
        buildSalesPush(...sales.slice(index, index + PUSH_SIZE)),
      );
    }
    billNumbers = sales.map(({bill}) => bill.billNo);
  });

  it('lists them in pages', async () => {
    const query = {period: NOVEMBER, section: 'b2b'};
    const firstPage = await shop.owner.get('/gst/documents', query);
    const secondPage = await shop.owner.get('/gst/documents', {
      ...query,
      cursor: firstPage.nextCursor,
    });
    const rows = [...firstPage.rows, ...secondPage.rows];

    expect(new Set(rows.map(row => row.number)).size).toBe(100);
  });

  it('splits the JSON into files that hold each bill once and the summaries once', async () => {
    const parts = Object.values(readZipTexts(await getPortalJson(shop))).map(
      text => JSON.parse(text),
    );

    expect(parts.map(part => 'hsn' in part)).toEqual([false, false, true]);
    expect(
      parts.flatMap(({b2b}) => b2b?.[0].inv.map(({inum}) => inum) ?? []).sort(),
    ).toEqual(billNumbers);
  });

  it('splits the CSV file, and keeps a name from becoming a formula', async () => {
    const files = readZipTexts(
      await shop.owner.get('/gst/export', {period: NOVEMBER, format: 'csv'}),
    );
    const countRows = fileName => files[fileName].match(/'=Buyer/g).length;

    expect(countRows('b2b,sez,de_part1.csv')).toBe(10_000);
    expect(countRows('b2b,sez,de_part2.csv')).toBe(100);
  });
});

it("reports a credit note from a slow clock on its bill's date", async () => {
  const shop = await createGstShop(server);
  const customer = await shop.addCustomer({taxId: createGstin('29')});
  const sale = await shop.sellTea('2025-11-10', {customer});

  await shop.recorder.addCreditNote('2020-01-01', sale);

  expect((await getPortalJson(shop)).cdnr).toMatchObject([
    {nt: [{nt_dt: '10-11-2025'}]},
  ]);
});
