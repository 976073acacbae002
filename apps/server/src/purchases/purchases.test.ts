import {randomUUID} from 'node:crypto';
import {getLocalDate} from '@counterfoil/domain/dates';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {buildCreditNotePush} from '../../../../test/support/buildCreditNotePush';
import {
  buildPurchase,
  buildPurchaseReturn,
} from '../../../../test/support/purchaseBuilders';
import {
  createTestStore,
  signInAsBiller,
  startTestServer,
} from '../../../../test/support/server';

const MAHARASHTRA_GSTIN = '27AAPFU0939F1ZV';

let server;
let shop;

beforeAll(async () => {
  server = await startTestServer();
  shop = await createTestStore(server);
});
afterAll(() => server.close());

const postPurchase = body => shop.owner.post('/purchases', body);
const requestPurchase = body => shop.owner.request('POST', '/purchases', body);

async function pullItem({id}) {
  return (await shop.owner.pull()).items.find(item => item.id === id);
}

describe('a purchase', () => {
  it('adds stock and sets the cost from the required fields alone', async () => {
    const item = await shop.addItem();
    const purchase = await postPurchase(
      buildPurchase([{item, qty: 20, cost: 50}]),
    );
    expect(purchase).toMatchObject({
      kind: 'purchase',
      supplier: 'Kaveri Traders',
      taxTotal: '0.00',
      total: '1000.00',
    });
    expect(await pullItem(item)).toMatchObject({stockQty: '20', cost: '50'});
  });

  it('keeps the unit that a pack held after the item changes its unit', async () => {
    const item = await shop.addItem({unit: 'kg'});
    const pack = {unit: 'bag', size: '25'};
    const purchase = await postPurchase(buildPurchase([{item, pack}]));
    const updatedAt = new Date(Date.now() + 1000).toISOString();
    await shop.owner.push({items: [{...item, unit: 'g', updatedAt}]});

    expect(
      (await postPurchase(buildPurchaseReturn(purchase, [{item}]))).lines,
    ).toMatchObject([{unit: 'kg'}]);
    expect(
      (await shop.owner.get(`/purchases/${purchase.id}`)).lines,
    ).toMatchObject([{unit: 'bag', stockUnit: 'kg'}]);
  });

  it('applies concurrent retries once', async () => {
    const item = await shop.addItem();
    const body = buildPurchase([{item}]);
    const [first, second] = await Promise.all([
      postPurchase(body),
      postPurchase(body),
    ]);
    expect(second).toEqual(first);
    expect((await pullItem(item)).stockQty).toBe('20');
  });

  it('refuses a known id with other content', async () => {
    const body = buildPurchase([{item: await shop.addItem()}]);
    await postPurchase(body);
    expect(await requestPurchase({...body, invoiceNo: 'KT-102'})).toMatchObject(
      {status: 409, body: {code: 'ID_CONFLICT'}},
    );
  });

  it("stores nothing when a line has another store's item", async () => {
    const item = await shop.addItem();
    const otherItem = await (await createTestStore(server)).addItem();
    const {status} = await requestPurchase(
      buildPurchase([{item}, {item: otherItem}]),
    );
    expect(status).toBe(404);
    expect((await pullItem(item)).stockQty).toBe('0');
  });

  it('is hidden from a biller', async () => {
    const biller = await signInAsBiller(server, shop);
    expect((await biller.request('GET', '/purchases')).status).toBe(403);
  });

  it('adds packs to stock in the unit of the item', async () => {
    const item = await shop.addItem();
    await postPurchase(
      buildPurchase([
        {item, qty: '2', cost: '600', pack: {unit: 'carton', size: '12'}},
      ]),
    );
    expect(await pullItem(item)).toMatchObject({stockQty: '24', cost: '50'});
  });

  it('keeps the cost of an item that arrives free', async () => {
    const item = await shop.addItem({cost: '40'});
    await postPurchase(buildPurchase([{item, cost: '0'}]));
    expect((await pullItem(item)).cost).toBe('40');
  });

  it('keeps the cost of a later invoice, unless that was returned in full', async () => {
    const item = await shop.addItem();
    const addPurchase = (date, cost) =>
      postPurchase(buildPurchase([{item, cost}], {date}));
    const later = await addPurchase('2026-01-05', '60');

    await addPurchase('2026-01-02', '50');
    expect(Number((await pullItem(item)).cost)).toBe(60);

    await postPurchase(buildPurchaseReturn(later, [{item, cost: null}]));
    await addPurchase('2026-01-02', '55');
    expect(Number((await pullItem(item)).cost)).toBe(55);
  });

  it('writes no stock move for an item without stock', async () => {
    const item = await shop.addItem({stockTracking: 'none'});
    await postPurchase(buildPurchase([{item}]));
    expect(
      (await shop.owner.get(`/items/${item.id}/stock-moves`)).rows,
    ).toEqual([]);
  });

  it('refuses a serial number that is in stock, until it has been returned', async () => {
    const line = {
      item: await shop.addItem({stockTracking: 'serial'}),
      qty: '1',
      serialNumbers: ['SN-1'],
    };
    const purchase = await postPurchase(buildPurchase([line]));
    expect((await requestPurchase(buildPurchase([line]))).body.code).toBe(
      'SERIAL_NUMBER_IN_STOCK',
    );
    await postPurchase(buildPurchaseReturn(purchase, [line]));
    expect((await requestPurchase(buildPurchase([line]))).status).toBe(200);
  });

  it('refuses a date in a filed period', async () => {
    const lockedShop = await createTestStore(server);
    await server.db
      .updateTable('store')
      .set({lockedThrough: '2026-12-31'})
      .where('id', '=', lockedShop.store.id)
      .execute();
    const body = buildPurchase([{item: await lockedShop.addItem()}], {
      date: '2026-12-31',
    });
    expect(
      (await lockedShop.owner.request('POST', '/purchases', body)).body.code,
    ).toBe('PERIOD_LOCKED');
  });
});

describe('input tax', () => {
  it('is inter-state for a GSTIN of another state, also on a return after the supplier moved', async () => {
    const item = await shop.addItem();
    const purchase = await postPurchase(
      buildPurchase([{item, taxPercent: '18'}], {
        supplier: 'Pune Mills',
        supplierTaxId: MAHARASHTRA_GSTIN,
      }),
    );
    await shop.owner.put(`/suppliers/${purchase.supplierId}`, {
      name: 'Salem Mills',
      stateCode: '33',
    });
    const purchaseReturn = await postPurchase(
      buildPurchaseReturn(purchase, [{item, qty: '5'}]),
    );

    const expected = {
      supplier: 'Pune Mills',
      supplierStateCode: '27',
      isInterState: true,
      hasInputCredit: true,
    };
    expect(purchase).toMatchObject({
      ...expected,
      taxTotal: '180.00',
      total: '1180.00',
    });
    expect(purchaseReturn).toMatchObject({
      ...expected,
      taxTotal: '45.00',
      total: '295.00',
    });
  });

  it('is part of the stock value in a composition store', async () => {
    const {owner, addItem} = await createTestStore(server, {
      registration: 'composition',
    });
    const purchase = await owner.post(
      '/purchases',
      buildPurchase([{item: await addItem(), taxPercent: '18'}]),
    );
    const {rows} = await owner.get('/accounts/stock-valuation', {
      from: purchase.date,
      to: purchase.date,
    });
    expect(purchase).toMatchObject({
      hasInputCredit: false,
      isGstinMissing: false,
      isInterState: false,
    });
    expect(rows).toMatchObject([{stockValue: '1180.00'}]);
  });
});

describe('a purchase return', () => {
  it('reduces the stock of the purchased batch', async () => {
    const item = await shop.addItem({stockTracking: 'batch'});
    const batch = {batchNo: 'B7', expiryDate: '2027-06-30'};
    const purchase = await postPurchase(buildPurchase([{item, ...batch}]));
    await postPurchase(buildPurchaseReturn(purchase, [{item, qty: '5'}]));

    expect(await pullItem(item)).toMatchObject({
      stockQty: '15',
      batches: [{...batch, qty: '15'}],
    });
    expect(await shop.owner.get(`/purchases/${purchase.id}`)).toMatchObject({
      lines: [{returnedQty: '5'}],
      returns: [{total: '250.00'}],
    });
  });

  it('cannot exceed what is left when returns arrive together', async () => {
    const item = await shop.addItem();
    const purchase = await postPurchase(buildPurchase([{item}]));
    const responses = await Promise.all(
      Array.from({length: 4}, () =>
        requestPurchase(buildPurchaseReturn(purchase, [{item, qty: '8'}])),
      ),
    );
    expect(responses.map(({body}) => body.code ?? body.kind).sort()).toEqual([
      'RETURN_EXCEEDS_PURCHASE',
      'RETURN_EXCEEDS_PURCHASE',
      'return',
      'return',
    ]);
    expect((await pullItem(item)).stockQty).toBe('4');
  });

  it('accepts a retry after nothing is left', async () => {
    const item = await shop.addItem();
    const body = buildPurchaseReturn(
      await postPurchase(buildPurchase([{item}])),
      [{item}],
    );
    await postPurchase(body);
    expect((await requestPurchase(body)).status).toBe(200);
  });

  it('must be linked to a purchase', async () => {
    const line = {item: await shop.addItem(), qty: '1'};
    const purchase = await postPurchase(buildPurchase([line]));
    const purchaseReturn = await postPurchase(
      buildPurchaseReturn(purchase, [line]),
    );
    const responses = await Promise.all(
      [{}, {id: randomUUID()}, purchaseReturn].map(linked =>
        requestPurchase(buildPurchaseReturn(linked, [line])),
      ),
    );
    expect(responses.map(response => response.status)).toEqual([400, 404, 404]);
  });
});

describe('GET /purchases', () => {
  it('pages through the matches of a search, newest first', async () => {
    const item = await shop.addItem();
    const invoiceNumbers = Array.from({length: 52}, (_, index) => `P%${index}`);
    for (const invoiceNo of invoiceNumbers) {
      await postPurchase(buildPurchase([{item}], {invoiceNo}));
    }
    const firstPage = await shop.owner.get('/purchases', {search: 'p%'});
    const lastPage = await shop.owner.get('/purchases', {
      search: 'p%',
      cursor: firstPage.nextCursor,
    });
    expect(
      [...firstPage.rows, ...lastPage.rows].map(row => row.invoiceNo),
    ).toEqual(invoiceNumbers.toReversed());
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('dates', () => {
  it('refuses a purchase, a return and a payment that are dated in the future', async () => {
    const lines = [{item: await shop.addItem()}];
    const purchase = await postPurchase(buildPurchase(lines));
    const date = '2099-01-01';
    const responses = [
      await requestPurchase(buildPurchase(lines, {date})),
      await requestPurchase(buildPurchaseReturn(purchase, lines, {date})),
      await shop.owner.request(
        'POST',
        `/suppliers/${purchase.supplierId}/payments`,
        {
          id: randomUUID(),
          amount: '1',
          paymentMode: 'cash',
          date,
        },
      ),
    ];
    expect(responses).toMatchObject(
      Array(3).fill({status: 400, body: {code: 'FUTURE_DATE'}}),
    );
  });

  it('refuses a return that is dated before its purchase', async () => {
    const lines = [{item: await shop.addItem()}];
    const purchase = await postPurchase(
      buildPurchase(lines, {date: '2025-11-02'}),
    );
    expect(
      await requestPurchase(
        buildPurchaseReturn(purchase, lines, {date: '2025-11-01'}),
      ),
    ).toMatchObject({
      status: 400,
      body: {message: expect.stringContaining('2025-11-02')},
    });
  });
});

describe('a return of serial numbers', () => {
  async function sellOneOfTwoUnits() {
    const item = await shop.addItem({stockTracking: 'serial'});
    const date = getLocalDate(
      server.clock.now().toISOString(),
      shop.store.timeZone,
    );
    const purchase = await postPurchase(
      buildPurchase([{item, qty: '2', serialNumbers: ['SOLD', 'KEPT']}], {
        date,
      }),
    );
    const sale = await shop.addSale({lines: [{item, serialNumbers: ['SOLD']}]});
    const returnUnits = (qty, serialNumbers) =>
      requestPurchase(
        buildPurchaseReturn(purchase, [{item, qty, serialNumbers}], {date}),
      );
    return {purchase, sale, returnUnits};
  }

  it.each([
    ['a sold unit', '1', ['SOLD']],
    ['a qty that includes a sold unit', '2', ['KEPT']],
    ['a unit without its number', '1', []],
  ])('refuses %s', async (_subject, qty, serialNumbers) => {
    const {returnUnits} = await sellOneOfTwoUnits();
    expect((await returnUnits(qty, serialNumbers)).body.code).toBe(
      'RETURN_EXCEEDS_PURCHASE',
    );
  });

  it('credits an unsold unit at its own cost', async () => {
    const {returnUnits} = await sellOneOfTwoUnits();
    expect((await returnUnits('1', ['KEPT'])).body.total).toBe('50.00');
  });

  it('accepts a unit that its customer returned on the same day', async () => {
    const {sale, returnUnits} = await sellOneOfTwoUnits();
    await shop.owner.push(buildCreditNotePush(sale, {serialNumbers: ['SOLD']}));
    const {body} = await returnUnits('1', ['SOLD']);
    const {rows} = await shop.owner.get('/serial-numbers', {
      serialNumber: 'SOLD',
    });
    expect(rows.at(-1)).toMatchObject({kind: 'return', documentId: body.id});
  });
});
