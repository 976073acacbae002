import {selectItemById} from '@counterfoil/client/features/catalog';
import {saveItem} from '@counterfoil/client/features/outbox';
import {writeOffBatch} from '@counterfoil/client/features/stock';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {buildCreditNotePush} from '../support/buildCreditNotePush';
import {buildAdjustMove} from '../support/builders';
import {sellItem} from '../support/client';
import {buildPurchase, buildPurchaseReturn} from '../support/purchaseBuilders';
import {
  createTestStore,
  getStockQty,
  pullRow,
  startTestServer,
} from '../support/server';
import {startReadyDevice, syncDevices} from './devices';

const EARLY = {batchNo: 'EARLY', expiryDate: '2098-01-01'};
const LATE = {batchNo: 'LATE', expiryDate: '2099-01-01'};

const server = await startTestServer();
afterAll(() => server.close());

let shop;
beforeEach(async () => {
  shop = await createTestStore(server);
});

const openDevice = () => startReadyDevice(server, shop.owner, shop.counter);

const addPurchase = (line, date = '2025-11-01') =>
  shop.owner.post('/purchases', buildPurchase([line], {date}));

const addPurchaseReturn = (purchase, line, date) =>
  shop.owner.post('/purchases', buildPurchaseReturn(purchase, [line], {date}));

const editItem = ({dispatch, getState}, {id}, changes) =>
  dispatch(saveItem({...selectItemById(getState(), id), ...changes}));

it('writes off a batch less an earlier sale that syncs after the write-off', async () => {
  const item = await shop.addItem({stockTracking: 'batch'});
  await addPurchase({item, qty: '3', ...EARLY});
  const device = await openDevice();
  await device.dispatch(writeOffBatch(item.id, EARLY.batchNo));
  await syncDevices(device);
  await shop.addSale({
    createdAt: '2025-11-02T10:00:00.000Z',
    lines: [{item, qty: '1', batches: [{...EARLY, qty: '1'}]}],
  });
  await syncDevices(device);

  expect(selectItemById(device.getState(), item.id).stockQty).toBe('0');
});

describe("an item's cost", () => {
  it('stays as a purchase set it when an offline edit of the price syncs later', async () => {
    const item = await shop.addItem({cost: '40'});
    const device = await openDevice();
    await editItem(device, item, {price: '130'});
    expect(selectItemById(device.getState(), item.id).cost).toBe('40');
    await addPurchase({item, cost: '55'});
    await syncDevices(device);

    expect(await pullRow(shop, 'items', item)).toMatchObject({
      price: '130',
      cost: '55',
    });
  });

  it.each([['45'], [null]])(
    'keeps an offline change to %s through the next edit',
    async cost => {
      const item = await shop.addItem({cost: '40'});
      const device = await openDevice();
      await editItem(device, item, {cost});
      await editItem(device, item, {price: '130', cost: cost ?? undefined});
      await syncDevices(device);

      expect((await pullRow(shop, 'items', item)).cost ?? null).toBe(cost);
    },
  );
});

describe('an item that stops keeping stock', () => {
  let item;
  beforeEach(async () => {
    item = await shop.addItem({stockQty: '10'});
  });

  async function stopKeepingStock() {
    const device = await openDevice();
    await editItem(device, item, {stockTracking: 'none'});
    await syncDevices(device);
  }

  it('has none after a later sale on an offline device', async () => {
    const device = await openDevice();
    await stopKeepingStock();
    await device.dispatch(sellItem(item));
    await syncDevices(device);

    expect(await getStockQty(shop, item)).toBe('0');
  });

  it('has none after a count from a clock that is slightly fast', async () => {
    await stopKeepingStock();
    const at = new Date(Date.now() + 5000).toISOString();
    const count = {adjustmentReason: 'count', countedQty: '8', at};
    await shop.owner.push({stockMoves: [buildAdjustMove(item, '-2', count)]});

    expect(await getStockQty(shop, item)).toBe('0');
  });

  it('has none after a return of an earlier sale', async () => {
    const sale = await shop.addSale({lines: [{item}]});
    await stopKeepingStock();
    await shop.owner.push(buildCreditNotePush(sale));

    expect(await getStockQty(shop, item)).toBe('0');
  });
});

describe('a purchase that is returned in full and entered again', () => {
  it('leaves the other batches alone when some of its batch was sold', async () => {
    const item = await shop.addItem({stockTracking: 'batch'});
    await addPurchase({item, qty: '5', ...LATE});
    const line = {item, qty: '10', ...EARLY};
    const purchase = await addPurchase(line);
    await shop.addSale({
      lines: [{item, qty: '4', batches: [{...EARLY, qty: '4'}]}],
    });
    await addPurchaseReturn(purchase, line, '2025-11-05');
    await addPurchase(line);

    expect((await pullRow(shop, 'items', item)).batches).toEqual([
      {...EARLY, qty: '6'},
      {...LATE, qty: '5'},
    ]);
  });

  it('has its serial number in stock, although the return has a later date', async () => {
    const item = await shop.addItem({stockTracking: 'serial'});
    const line = {item, qty: '1', serialNumbers: ['SN-1']};
    await addPurchaseReturn(await addPurchase(line), line, '2025-11-05');

    expect((await addPurchase(line)).lines).toMatchObject([
      {soldSerialNumbers: []},
    ]);
  });

  it('includes a sale of its serial number that was made between the two', async () => {
    const item = await shop.addItem({stockTracking: 'serial'});
    const line = {item, qty: '1', serialNumbers: ['SN-1']};
    await addPurchaseReturn(await addPurchase(line), line, '2025-11-05');
    await shop.addSale({lines: [line]});

    expect((await addPurchase(line)).lines).toMatchObject([
      {soldSerialNumbers: ['SN-1']},
    ]);
  });
});

it("takes a serial number out of stock when its purchase return is dated before the customer's return", async () => {
  const item = await shop.addItem({stockTracking: 'serial'});
  const line = {item, qty: '1', serialNumbers: ['SN-1']};
  const purchase = await addPurchase(line);
  const sale = await shop.addSale({lines: [line]});
  await shop.owner.push(buildCreditNotePush(sale, {serialNumbers: ['SN-1']}));
  await addPurchaseReturn(purchase, line, '2025-11-01');

  const {rows} = await shop.owner.get('/serial-numbers', {
    serialNumber: 'SN-1',
  });
  expect(rows.at(-1).kind).toBe('return');
});
