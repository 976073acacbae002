import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {
  createGstShop,
  DECEMBER,
  editRow,
  getPortalJson,
  getReturn,
  NOVEMBER,
} from '../../../../test/support/gstReturns';
import {createGstin} from '../../../../test/support/months';
import {startTestServer} from '../../../../test/support/server';

const GSTIN = createGstin('33', 'AABCM5678B');
const OTHER_GSTIN = createGstin('33', 'AABCM9999B');

const server = await startTestServer();
afterAll(() => server.close());

let shop, customer, sale;
beforeEach(async () => {
  shop = await createGstShop(server);
  customer = await shop.addCustomer({taxId: 'INVALID'});
  sale = await shop.sellTea('2025-11-10', {customer});
});

function lockPeriod(period) {
  return shop.owner.post('/gst/lock', {period});
}

function setGstin(taxId) {
  return editRow(shop, 'customers', customer, {taxId});
}

describe('a credit note on a bill that was filed as B2C', () => {
  beforeEach(async () => {
    await lockPeriod(NOVEMBER);
    await shop.recorder.addCreditNote('2025-12-03', sale);
  });

  it("stays in b2cs after the customer's GSTIN is corrected", async () => {
    await setGstin(GSTIN);

    const json = await getPortalJson(shop, DECEMBER);

    expect(json.cdnr).toBeUndefined();
    expect(json.b2cs).toMatchObject([{txval: -100}]);
  });

  it('stays in b2cs when its own period is locked', async () => {
    await setGstin(GSTIN);
    await lockPeriod(DECEMBER);

    expect((await getPortalJson(shop, DECEMBER)).b2cs).toMatchObject([
      {txval: -100},
    ]);
  });

  it("leaves the customer's open bills to the corrected GSTIN", async () => {
    await shop.sellTea('2025-12-04', {customer});
    await setGstin(GSTIN);

    expect(await getPortalJson(shop, DECEMBER)).toMatchObject({
      b2b: [{ctin: GSTIN}],
      b2cs: [{txval: -100}],
    });
  });

  it('asks for no correction of the GSTIN', async () => {
    const {findings} = await getReturn(shop, DECEMBER);

    expect(findings.buyerGstin.count).toBe(0);
  });

  it("follows the correction once the bill's period is unlocked", async () => {
    await setGstin(GSTIN);
    await shop.owner.post('/gst/unlock', {period: NOVEMBER});

    expect((await getPortalJson(shop, DECEMBER)).cdnr).toMatchObject([
      {ctin: GSTIN},
    ]);
  });
});

it.each([null, OTHER_GSTIN])(
  "reports a credit note under its bill's filed GSTIN after the customer's becomes %s",
  async taxId => {
    await setGstin(GSTIN);
    await lockPeriod(NOVEMBER);
    await setGstin(taxId);
    await shop.recorder.addCreditNote('2025-12-03', sale);

    expect((await getPortalJson(shop, DECEMBER)).cdnr).toMatchObject([
      {ctin: GSTIN},
    ]);
  },
);

it('reports the credit note of a late bill like the return that filed the bill', async () => {
  await lockPeriod(NOVEMBER);
  const lateSale = await shop.sellTea('2025-11-29', {customer});
  await setGstin(GSTIN);
  await lockPeriod(DECEMBER);
  await setGstin(null);
  await shop.recorder.addCreditNote('2026-01-03', lateSale);

  expect((await getPortalJson(shop, '2026-01')).cdnr).toMatchObject([
    {ctin: GSTIN},
  ]);
});

describe('a credit note on a bill that was filed with a corrected HSN code', () => {
  function correctHsn(period, hsn) {
    return shop.owner.post('/gst/hsn-corrections', {
      period,
      itemId: shop.tea.id,
      hsn,
    });
  }

  beforeEach(async () => {
    await correctHsn(NOVEMBER, '2101');
    await lockPeriod(NOVEMBER);
    await shop.recorder.addCreditNote('2025-12-03', sale);
  });

  it('is deducted from that code', async () => {
    expect((await getPortalJson(shop, DECEMBER)).hsn.hsn_b2c).toMatchObject([
      {hsn_sc: '2101', txval: -100},
    ]);
  });

  it('takes a correction in its own period', async () => {
    await correctHsn(DECEMBER, '2106');

    expect((await getPortalJson(shop, DECEMBER)).hsn.hsn_b2c).toMatchObject([
      {hsn_sc: '2106', txval: -100},
    ]);
  });
});

it('deducts a credit note from the code that its bill took from the item', async () => {
  const soap = await shop.recorder.addItem({name: 'Soap', price: '118'});
  const soapSale = await shop.recorder.addSale('2025-11-10', [{item: soap}]);
  await editRow(shop, 'items', soap, {hsn: '3401'});
  await lockPeriod(NOVEMBER);
  await editRow(shop, 'items', soap, {hsn: '3402'});
  await shop.recorder.addCreditNote('2025-12-03', soapSale);

  expect((await getPortalJson(shop, DECEMBER)).hsn.hsn_b2c).toMatchObject([
    {hsn_sc: '3401', txval: -100},
  ]);
});
