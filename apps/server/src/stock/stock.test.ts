import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {
  buildAdjustMove,
  buildCancelledSale,
  buildSalesPush,
} from '../../../../test/support/builders';
import {buildPurchase} from '../../../../test/support/purchaseBuilders';
import {
  createTestStore,
  signInAsBiller,
  startTestServer,
} from '../../../../test/support/server';

let server;
let shop;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  shop = await createTestStore(server);
});
afterAll(() => server.close());

describe("an item's stock moves", () => {
  it('name the document of each move, newest first', async () => {
    const item = await shop.addItem();
    await shop.owner.push({
      stockMoves: [
        buildAdjustMove(item, '3', {
          refId: 'shelf 4',
          at: '2020-01-01T00:00:00Z',
        }),
      ],
    });
    const {bill} = await shop.addSale({
      lines: [{item}],
      createdAt: '2020-01-02T00:00:00.000Z',
    });
    const purchase = await shop.owner.post(
      '/purchases',
      buildPurchase([{item}]),
    );
    expect(
      (await shop.owner.get(`/items/${item.id}/stock-moves`)).rows,
    ).toMatchObject([
      {
        reason: 'purchase',
        delta: '20',
        purchaseId: purchase.id,
        reference: 'Kaveri Traders',
      },
      {reason: 'sale', delta: '-1', billId: bill.id, reference: bill.billNo},
      {reason: 'adjust', delta: '3', reference: null},
    ]);
  });

  it('page through moves that share one time', async () => {
    const item = await shop.addItem();
    const stockMoves = Array.from({length: 60}, () =>
      buildAdjustMove(item, '1', {at: '2020-01-01T00:00:00Z'}),
    );
    await shop.owner.push({stockMoves});
    const path = `/items/${item.id}/stock-moves`;
    const firstPage = await shop.owner.get(path);
    const lastPage = await shop.owner.get(path, {cursor: firstPage.nextCursor});
    expect(
      [...firstPage.rows, ...lastPage.rows].map(row => row.id).sort(),
    ).toEqual(stockMoves.map(move => move.id).sort());
  });
});

describe('a tax rate change', () => {
  async function moveItems(itemIds?) {
    const {id: toTaxRateId} = await shop.owner.post('/tax-rates', {
      id: randomUUID(),
      label: 'GST 5%',
      percent: '5',
    });
    const result = await shop.owner.post('/items/tax-rate-changes', {
      fromTaxRateId: shop.taxRate.id,
      toTaxRateId,
      itemIds,
    });
    return {...result, toTaxRateId};
  }

  it('reaches devices for the chosen items only', async () => {
    const [selectedItem] = [await shop.addItem(), await shop.addItem()];
    const {nextSince} = await shop.owner.pull();
    const {toTaxRateId} = await moveItems([selectedItem.id]);
    expect((await shop.owner.pull({since: nextSince})).items).toMatchObject([
      {id: selectedItem.id, taxRateId: toTaxRateId},
    ]);
  });

  it('moves every item and leaves old bills as they were', async () => {
    const [item] = [await shop.addItem(), await shop.addItem()];
    await shop.addSale({lines: [{item}]});
    expect((await moveItems()).movedItemCount).toBe(2);
    expect((await shop.owner.pull()).billLines).toMatchObject([
      {taxPercent: '18', taxAmount: '18.00'},
    ]);
  });

  it("survives a replay of the item's last edit", async () => {
    const item = await shop.addItem({updatedAt: '2020-01-01T00:00:00.000Z'});
    const {toTaxRateId} = await moveItems();
    await shop.owner.push({items: [item]});
    expect((await shop.owner.pull()).items).toMatchObject([
      {taxRateId: toTaxRateId},
    ]);
  });

  it('logs the old and new rate of each item', async () => {
    const item = await shop.addItem();
    await moveItems();
    const entries = await server.db
      .selectFrom('auditEntry')
      .selectAll()
      .where('entityId', '=', item.id)
      .where('action', '=', 'update')
      .execute();
    expect(entries).toMatchObject([
      {oldValues: {taxPercent: '18'}, newValues: {taxPercent: '5'}},
    ]);
  });
});

describe('a serial number lookup', () => {
  const serialNumber = '490154203237518';
  let sale;

  beforeEach(async () => {
    const item = await shop.addItem({stockTracking: 'serial'});
    await shop.owner.post(
      '/purchases',
      buildPurchase([{item, qty: '2', serialNumbers: [serialNumber, 'SN-2']}], {
        date: '2020-01-01',
      }),
    );
    sale = await shop.addSale({
      lines: [
        {
          item,
          stockTracking: 'serial',
          serialNumbers: [serialNumber],
          warrantyMonths: 12,
        },
      ],
    });
  });

  it('lists the purchase, then the sale with its warranty', async () => {
    expect(
      (await shop.owner.get('/serial-numbers', {serialNumber})).rows,
    ).toMatchObject([
      {kind: 'purchase', partyName: 'Kaveri Traders'},
      {kind: 'sale', documentId: sale.bill.id, warrantyMonths: 12},
    ]);
  });

  it('omits a cancelled sale', async () => {
    await shop.owner.push(buildSalesPush(buildCancelledSale(sale)));
    expect(
      (await shop.owner.get('/serial-numbers', {serialNumber})).rows,
    ).toMatchObject([{kind: 'purchase'}]);
  });

  it('hides the supplier from a biller', async () => {
    const biller = await signInAsBiller(server, shop);
    expect(
      (await biller.get('/serial-numbers', {serialNumber})).rows,
    ).toMatchObject([
      {kind: 'purchase', partyName: null, documentNo: ''},
      {kind: 'sale', documentNo: sale.bill.billNo},
    ]);
  });
});
