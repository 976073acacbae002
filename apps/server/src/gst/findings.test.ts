import {randomUUID} from 'node:crypto';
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

const DATE = '2025-11-10';
const VALID_GSTIN = createGstin('33', 'AABCM5678B');
const INVALID_GSTIN = VALID_GSTIN.replace('5678', '5687');

const server = await startTestServer();
afterAll(() => server.close());

let shop;
beforeEach(async () => {
  shop = await createGstShop(server);
});

async function listFindings(kind, period = NOVEMBER) {
  return (await getReturn(shop, period)).findings[kind].rows;
}

function updateStore(changes) {
  return shop.owner.patch(`/stores/${shop.store.id}`, changes);
}

describe('a sold item without an HSN code', () => {
  let soap;
  beforeEach(async () => {
    soap = await shop.recorder.addItem({name: 'Soap', price: '236'});
    await shop.recorder.addSale(DATE, [{item: soap}]);
  });

  it('is listed with its sales', async () => {
    expect(await listFindings('missingHsn')).toEqual([
      {id: soap.id, name: 'Soap', taxableAmount: '200.00'},
    ]);
  });

  it('is exported as a sale but not in the HSN table', async () => {
    const {b2cs, hsn} = await getPortalJson(shop);

    expect(b2cs).toMatchObject([{txval: 200}]);
    expect(hsn).toBeUndefined();
  });

  it('gives its old bills the code that it gets later', async () => {
    await editRow(shop, 'items', soap, {hsn: '3401'});

    expect(await listFindings('missingHsn')).toEqual([]);
    expect((await getPortalJson(shop)).hsn.hsn_b2c).toMatchObject([
      {hsn_sc: '3401', txval: 200},
    ]);
  });
});

it("keeps the HSN code of a bill when its item's changes", async () => {
  await shop.sellTea(DATE);
  await editRow(shop, 'items', shop.tea, {hsn: '2101'});

  expect((await getPortalJson(shop)).hsn.hsn_b2c).toMatchObject([
    {hsn_sc: '0902'},
  ]);
});

describe("a bill with an invalid buyer's GSTIN", () => {
  let customer;
  beforeEach(async () => {
    customer = await shop.addCustomer({name: 'Meena', taxId: INVALID_GSTIN});
    await shop.sellTea(DATE, {customer});
  });

  it('is listed, and reported as a sale to a consumer', async () => {
    expect(await listFindings('buyerGstin')).toEqual([
      {customerId: customer.id, name: 'Meena', taxId: INVALID_GSTIN},
    ]);
    expect((await getPortalJson(shop)).b2cs).toMatchObject([{txval: 100}]);
  });

  it("moves to b2b when the customer's GSTIN is corrected", async () => {
    await editRow(shop, 'customers', customer, {taxId: VALID_GSTIN});
    const {b2b, b2cs} = await getPortalJson(shop);

    expect(await listFindings('buyerGstin')).toEqual([]);
    expect(b2b).toMatchObject([{ctin: VALID_GSTIN}]);
    expect(b2cs).toBeUndefined();
  });

  it("is no longer listed when the customer's GSTIN is removed", async () => {
    await editRow(shop, 'customers', customer, {taxId: null});

    expect(await listFindings('buyerGstin')).toEqual([]);
  });
});

it.each([
  ['missing', null],
  ['invalid', INVALID_GSTIN],
  ['of another state', createGstin('29')],
])("refuses the export while the store's GSTIN is %s", async (_case, taxId) => {
  await updateStore({taxId});

  expect(await listFindings('storeGstin')).toEqual([{taxId}]);
  await expect(getPortalJson(shop)).rejects.toMatchObject({
    code: 'GSTIN_REQUIRED',
  });
});

it('exports the bills made before the store had a GSTIN', async () => {
  shop = await createGstShop(server, {taxId: null});
  await shop.sellTea(DATE);
  await updateStore({taxId: VALID_GSTIN});

  expect(await listFindings('otherSeller')).toEqual([]);
  expect(await getPortalJson(shop)).toMatchObject({
    gstin: VALID_GSTIN,
    b2cs: [{txval: 100, camt: 9}],
  });
});

it('lists a bill that the store made under another GSTIN', async () => {
  const {bill} = await shop.sellTea(DATE);
  await updateStore({taxId: VALID_GSTIN});

  expect(await listFindings('otherSeller')).toEqual([
    {billId: bill.id, state: 'Tamil Nadu', taxId: shop.store.taxId},
  ]);
});

describe('a number series', () => {
  const GAP = {
    isCreditNote: false,
    firstNumber: 'INV-A-00009',
    lastNumber: 'INV-A-00010',
  };

  async function sellAroundGap(secondDate = DATE) {
    await shop.sellTea(DATE, {billNo: 'INV-A-00008'});
    await shop.sellTea(secondDate, {billNo: 'INV-A-00011'});
  }

  function voidGap(overrides = {}) {
    return shop.owner.post('/gst/void-numbers', {
      ...GAP,
      period: NOVEMBER,
      reason: 'Phone lost',
      ...overrides,
    });
  }

  async function listSeries() {
    return (await getPortalJson(shop)).doc_issue.doc_det[0].docs;
  }

  it('has its missing numbers listed', async () => {
    await sellAroundGap();

    expect(await listFindings('numberGap')).toEqual([{...GAP, numberCount: 2}]);
  });

  it('has a gap between two months listed in both', async () => {
    await sellAroundGap('2025-12-01');

    expect(await listFindings('numberGap')).toMatchObject([GAP]);
    expect(await listFindings('numberGap', DECEMBER)).toMatchObject([GAP]);
  });

  it('of credit notes is checked too', async () => {
    for (const noteNo of ['CN-A-00001', 'CN-A-00003']) {
      await shop.recorder.addCreditNote(DATE, await shop.sellTea(DATE), {
        noteNo,
      });
    }

    expect(await listFindings('numberGap')).toMatchObject([
      {isCreditNote: true, firstNumber: 'CN-A-00002', numberCount: 1},
    ]);
  });

  it('has no gap where the prefix changed and changed back', async () => {
    for (const billNo of ['INV-A-00001', 'LS-A-00002', 'INV-A-00003']) {
      await shop.sellTea(DATE, {billNo});
    }

    expect(await listFindings('numberGap')).toEqual([]);
  });

  it('continues from 5 digits to 6', async () => {
    await shop.sellTea(DATE, {billNo: 'INV-A-99999'});
    await shop.sellTea(DATE, {billNo: 'INV-A-100000'});

    expect(await listSeries()).toMatchObject([
      {from: 'INV-A-99999', to: 'INV-A-100000', totnum: 2},
    ]);
  });

  it('counts voided numbers as cancelled, which closes the gap in both months', async () => {
    await sellAroundGap('2025-12-01');
    await voidGap();

    expect(await listFindings('numberGap')).toEqual([]);
    expect(await listFindings('numberGap', DECEMBER)).toEqual([]);
    expect(await listSeries()).toMatchObject([
      {from: 'INV-A-00008', to: 'INV-A-00010', totnum: 3, cancel: 2},
    ]);
  });

  it('counts a voided number as issued when its bill arrives', async () => {
    await sellAroundGap();
    await voidGap();
    await shop.sellTea(DATE, {billNo: GAP.firstNumber});

    expect(await listSeries()).toMatchObject([{totnum: 4, cancel: 1}]);
  });

  it('voids nothing in a retry, or in a range that is not a gap', async () => {
    await sellAroundGap();

    expect(await voidGap({lastNumber: 'INV-A-00099'})).toEqual({
      voidedCount: 0,
    });
    expect(await voidGap()).toEqual({voidedCount: 2});
    expect(await voidGap()).toEqual({voidedCount: 0});
  });

  it('cannot have numbers voided in a locked period', async () => {
    await sellAroundGap();
    await shop.owner.post('/gst/lock', {period: NOVEMBER});

    await expect(voidGap()).rejects.toMatchObject({code: 'PERIOD_LOCKED'});
  });

  it('has a duplicate number listed until one of its bills is cancelled', async () => {
    const {bill} = await shop.sellTea(DATE);
    const duplicate = await shop.sellTea(DATE, {billNo: bill.billNo});
    expect(await listFindings('duplicateNumber')).toEqual([
      {number: bill.billNo},
    ]);

    await shop.recorder.cancelSale(duplicate);

    expect(await listFindings('duplicateNumber')).toEqual([]);
  });
});

it.each([
  ['2025-11-30T18:29:00.000Z', true, 1],
  ['2025-11-30T18:30:00.000Z', true, 0],
  ['2025-11-30T18:29:00.000Z', false, 0],
  [null, true, 0],
])(
  'with lastSeenAt %s and active %s, lists %i unsynced counters',
  async (lastSeenAt, active, expectedCount) => {
    await server.db
      .updateTable('counter')
      .set({lastSeenAt, active})
      .where('id', '=', shop.counter.id)
      .execute();

    expect(await listFindings('unsyncedCounter')).toHaveLength(expectedCount);
  },
);

it('lists a bill with a rate that the portal does not accept', async () => {
  const {bill} = await shop.recorder.addSale(DATE, [
    {item: shop.tea, taxPercent: '9'},
    {item: shop.tea, taxPercent: '18.00'},
  ]);

  expect(await listFindings('unsupportedRate')).toEqual([
    {billId: bill.id, number: bill.billNo, taxPercent: '9'},
  ]);
});

it('lists a supplier who charged tax until they have a GSTIN', async () => {
  const path = `/suppliers/${randomUUID()}`;
  const supplier = await shop.owner.put(path, {name: 'Kaveri Traders'});
  await shop.recorder.addPurchase(DATE, supplier, [
    {item: shop.tea, qty: '1', cost: '50'},
  ]);
  expect(await listFindings('supplierGstin')).toEqual([
    {id: supplier.id, name: supplier.name, taxAmount: '9.00'},
  ]);

  await shop.owner.put(path, {name: supplier.name, taxId: VALID_GSTIN});

  expect(await listFindings('supplierGstin')).toEqual([]);
});
