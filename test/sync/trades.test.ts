import {
  addScannedCode,
  completeSale,
  customerChanged,
  selectCartLinesNewestFirst,
} from '@counterfoil/client/features/cart';
import {selectItemById} from '@counterfoil/client/features/catalog';
import {
  adjustStock,
  cancelBill,
  commitCreditNote,
  saveItem,
  selectLocalBillById,
} from '@counterfoil/client/features/outbox';
import {listBatchesInStock} from '@counterfoil/domain/cart';
import {getLocalDate} from '@counterfoil/domain/dates';
import {calculateReturn, createRefunds} from '@counterfoil/domain/returns';
import {CAPABILITIES} from '@counterfoil/domain/schemas';
import {randomUUID} from 'node:crypto';
import {afterAll, expect, it} from 'vitest';
import {buildSalesPush} from '../support/builders';
import {createGstShop, getReturn} from '../support/gstReturns';
import {importFile} from '../support/importFile';
import {buildPurchase, buildPurchaseReturn} from '../support/purchaseBuilders';
import {
  getNoticeDetails,
  pullRow,
  pushForRejectionCodes,
  startTestServer,
} from '../support/server';
import {startReadyDevice, syncDevices} from './devices';

const IMEI = '490154203237518';
const EARLY = {batchNo: 'EARLY', expiryDate: '2098-01-01'};
const LATE = {batchNo: 'LATE', expiryDate: '2099-01-01'};
const CARTON = {unit: 'carton', size: '12', price: '1298', code: 'CARTON'};

const server = await startTestServer();
afterAll(() => server.close());

/** Opens a shop with every capability and one item, code ITEM, at ₹118 including 18%. */
async function openShop(itemFields) {
  const shop = await createGstShop(server, {capabilities: CAPABILITIES});
  const item = await shop.addItem({code: 'ITEM', hsn: '3401', ...itemFields});
  const today = getLocalDate(new Date().toISOString(), shop.store.timeZone);

  async function openCounter() {
    const device = await startReadyDevice(server, shop.owner, shop.counter);
    const {dispatch, getState} = device;
    const getItem = () => selectItemById(getState(), item.id);
    const scanCodes = (...values) =>
      values.forEach(value =>
        dispatch(addScannedCode({value, symbology: 'unknown'})),
      );
    return {
      ...device,
      scanCodes,
      editItem: changes => dispatch(saveItem({...getItem(), ...changes})),
      listBatches: () => listBatchesInStock(getItem()),
      getStockQty: () => getItem().stockQty,
      addAdjustment: (adjustmentReason, delta, batch) =>
        dispatch(
          adjustStock([{itemId: item.id, adjustmentReason, delta, ...batch}]),
        ),
      async sellCodes(...values) {
        scanCodes(...values);
        const {billId} = await dispatch(completeSale());
        return selectLocalBillById(getState(), billId);
      },
      async returnLine({id}, selection) {
        await syncDevices(device);
        const bill = await shop.owner.get(`/bills/${id}`);
        const totals = calculateReturn(
          {
            billLines: bill.lines,
            earlierNotes: bill.creditNotes,
            selections: [{billLineId: bill.lines[0].id, ...selection}],
          },
          randomUUID,
        );
        const refunds = createRefunds(bill, totals.grandTotal, 'cash');
        const selectDraft = () => ({...totals, billId: id, refunds});
        return (await dispatch(commitCreditNote({selectDraft}))).creditNote;
      },
    };
  }

  return {
    ...shop,
    item,
    today,
    openCounter,
    addPurchase: (...lines) =>
      shop.owner.post(
        '/purchases',
        buildPurchase(
          lines.map(line => ({item, ...line})),
          {date: today},
        ),
      ),
    addPurchaseReturn: (purchase, line) =>
      shop.owner.post(
        '/purchases',
        buildPurchaseReturn(purchase, [{item, cost: null, ...line}], {
          date: today,
        }),
      ),
    readRows: async path =>
      (await shop.owner.get(path, {from: today, to: today})).rows,
  };
}

it('keeps every report in pieces when a pack of a batch item is resized between its sale and its returns', async () => {
  const shop = await openShop({stockTracking: 'batch', packs: [CARTON]});
  const purchase = await shop.addPurchase(
    {...EARLY, qty: '1', pack: CARTON, cost: '600'},
    {...LATE, qty: '3', pack: CARTON, cost: '600'},
  );
  const counter = await shop.openCounter();

  const bill = await counter.sellCodes('CARTON', 'CARTON');
  await counter.dispatch(cancelBill(await counter.sellCodes('CARTON')));
  await counter.editItem({packs: [{...CARTON, size: '10'}]});
  const notes = [
    await counter.returnLine(bill, {qty: '1', batchNo: 'LATE'}),
    await counter.returnLine(bill, {qty: '5', looseUnit: 'pcs'}),
  ];
  await shop.addPurchaseReturn(purchase, {
    qty: '6',
    purchaseLineId: purchase.lines[1].id,
  });
  await syncDevices(counter);

  expect(notes.map(note => note.grandTotal)).toEqual(['1298.00', '541.00']);
  expect(counter.listBatches()).toEqual([
    {...EARLY, qty: '5'},
    {...LATE, qty: '30'},
  ]);
  expect(await shop.readRows('/reports/top-items')).toMatchObject([
    {qty: '24', returnedQty: '17', netTotal: '757.17', stockQty: '35'},
  ]);
  expect(await shop.readRows('/accounts/profit-by-item')).toMatchObject([
    {soldQty: '7', costOfSales: '350', stockValue: '1750.00'},
  ]);
  const {gstr1} = (await getReturn(shop, shop.today.slice(0, 7))).regular;
  expect(gstr1.hsnB2c).toMatchObject([
    {unitLabel: 'PCS-PIECES', qty: '7.00', taxableAmount: '641.67'},
  ]);
});

it('takes goods that were sold before their purchase was entered out of its batch', async () => {
  const shop = await openShop({stockTracking: 'batch'});
  const counter = await shop.openCounter();
  await counter.sellCodes('ITEM', 'ITEM');
  await shop.addPurchase({...EARLY, qty: '3'}, {...LATE, qty: '5'});
  await syncDevices(counter);

  expect((await counter.sellCodes('ITEM', 'ITEM')).lines[0].batches).toEqual([
    {...EARLY, qty: '1'},
    {...LATE, qty: '1'},
  ]);
  expect(counter.listBatches()).toEqual([{...LATE, qty: '4'}]);
});

it('takes a unit that two offline devices sold from one batch out of the next', async () => {
  const shop = await openShop({stockTracking: 'batch'});
  await shop.addPurchase({...EARLY, qty: '1'}, {...LATE, qty: '5'});
  const [first, second] = [await shop.openCounter(), await shop.openCounter()];
  await first.sellCodes('ITEM');
  await second.sellCodes('ITEM');
  await syncDevices(first, second);

  expect(second.listBatches()).toEqual([{...LATE, qty: '4'}]);
});

it('takes the sales that were made while batches were off out of the earliest batch', async () => {
  const shop = await openShop({stockTracking: 'batch'});
  await shop.addPurchase({...EARLY, qty: '2'}, {...LATE, qty: '5'});
  const counter = await shop.openCounter();
  await counter.editItem({stockTracking: null});
  expect(counter.listBatches()).toEqual([]);
  await counter.sellCodes('ITEM', 'ITEM', 'ITEM');
  await counter.editItem({stockTracking: 'batch'});
  await syncDevices(counter);

  expect(counter.listBatches()).toEqual([{...LATE, qty: '4'}]);
});

it.each([
  ['in stock', {earlierSales: 0, offlineSales: 0}, ['-3', '-3']],
  [
    'partly sold before its purchase',
    {earlierSales: 2, offlineSales: 0},
    ['-1', '-1'],
  ],
  [
    'partly sold by one of them',
    {earlierSales: 0, offlineSales: 1},
    ['-3', '-2'],
  ],
])(
  'writes off once a batch that is %s, on two offline devices',
  async (_case, {earlierSales, offlineSales}, deltas) => {
    const shop = await openShop({stockTracking: 'batch'});
    for (let index = 0; index < earlierSales; index += 1) {
      await shop.addSale({lines: [{item: shop.item}]});
    }
    await shop.addPurchase(
      {...EARLY, qty: '3', cost: '50'},
      {...LATE, qty: '5', cost: '50'},
    );
    const [first, second] = [
      await shop.openCounter(),
      await shop.openCounter(),
    ];
    await first.addAdjustment('expiry', deltas[0], EARLY);
    if (offlineSales > 0) {
      await second.sellCodes('ITEM');
    }
    await second.addAdjustment('expiry', deltas[1], EARLY);
    await syncDevices(first, second);

    expect(second.getStockQty()).toBe('5');
    expect(second.listBatches()).toEqual([{...LATE, qty: '5'}]);
    expect(await shop.readRows('/accounts/stock-valuation')).toMatchObject([
      {stockQty: '5', stockValue: '250.00'},
    ]);
  },
);

it('deducts both of two write-offs that the batch can supply', async () => {
  const shop = await openShop({stockTracking: 'batch'});
  await shop.addPurchase({...EARLY, qty: '5'});
  const [first, second] = [await shop.openCounter(), await shop.openCounter()];
  await first.addAdjustment('expiry', '-2', EARLY);
  await second.addAdjustment('expiry', '-2', EARLY);
  await syncDevices(first, second);

  expect(second.listBatches()).toEqual([{...EARLY, qty: '1'}]);
});

it.each([
  ['a purchase', shop => shop.addPurchase({qty: '10', cost: '50'})],
  [
    'an adjustment',
    (_shop, counter) => counter.addAdjustment('production', '10'),
  ],
])(
  'does not refill a used-up batch from %s without a batch',
  async (_source, addStock) => {
    const shop = await openShop({stockTracking: 'batch'});
    const counter = await shop.openCounter();
    await counter.sellCodes('ITEM', 'ITEM', 'ITEM');
    await shop.addPurchase(
      {...EARLY, qty: '2', cost: '50'},
      {...LATE, qty: '5', cost: '50'},
    );
    await syncDevices(counter);
    await addStock(shop, counter);
    await syncDevices(counter);

    expect(counter.listBatches()).toEqual([{...LATE, qty: '4'}]);
    expect(await shop.readRows('/accounts/stock-valuation')).toMatchObject([
      {stockQty: '14', stockValue: '700.00'},
    ]);
  },
);

it('reports packs in the unit of their sale after the item changes its unit', async () => {
  const shop = await openShop({unit: 'kg', packs: [CARTON]});
  const [counter, offlineCounter] = [
    await shop.openCounter(),
    await shop.openCounter(),
  ];
  const bill = await counter.sellCodes('CARTON', 'CARTON');
  await offlineCounter.sellCodes('CARTON');
  const saleWithoutStockUnit = await shop.addSale({
    lines: [{item: shop.item, unit: 'carton', packSize: '12'}],
  });
  await syncDevices(counter);
  await counter.editItem({unit: 'g'});
  await counter.returnLine(bill, {qty: '1'});
  await syncDevices(counter, offlineCounter);

  const {gstr1} = (await getReturn(shop, shop.today.slice(0, 7))).regular;
  expect(gstr1.hsnB2c).toMatchObject([
    {unitLabel: 'KGS-KILOGRAMS', qty: '36.00'},
  ]);
  expect(
    await pushForRejectionCodes(
      shop.owner,
      buildSalesPush(saleWithoutStockUnit),
    ),
  ).toEqual([]);
});

it.each([
  ['a device', (_shop, counter) => counter.editItem({stockTracking: 'none'})],
  ['an import', shop => importFile(shop.owner, 'Barcode,Track stock\nITEM,No')],
])(
  'leaves no stock value when %s stops an item from keeping stock',
  async (_source, stopTracking) => {
    const shop = await openShop({});
    await shop.addPurchase({qty: '10', cost: '50'});
    const counter = await shop.openCounter();
    await counter.sellCodes('ITEM');
    await stopTracking(shop, counter);
    await syncDevices(counter);
    await counter.sellCodes('ITEM');
    await syncDevices(counter);

    expect(await shop.readRows('/accounts/stock-valuation')).toMatchObject([
      {stockQty: '0', stockValue: '0.00', costOfSales: '100'},
    ]);
  },
);

it('applies a price list whose name was imported in another letter case', async () => {
  const priceRules = [{priceList: 'Dealer', minQty: '0', price: '100'}];
  const shop = await openShop({priceRules});
  await importFile(shop.owner, 'Name,Price list\nRavi,DEALER', {
    kind: 'customers',
  });
  const counter = await shop.openCounter();
  counter.scanCodes('ITEM');
  counter.dispatch(customerChanged((await shop.owner.pull()).customers[0].id));

  expect(selectCartLinesNewestFirst(counter.getState())).toMatchObject([
    {unitPrice: '100'},
  ]);
});

it.each([
  ['the code of a pack', 'CARTON,Soap carton,1200,', 'keyInUse'],
  ['an MRP below the price of a pack', 'ITEM,Soap,100,100', 'priceAboveMrp'],
])('skips an imported row with %s', async (_case, row, expectedCode) => {
  const shop = await openShop({packs: [CARTON]});
  const {skippedRows} = await importFile(
    shop.owner,
    `Barcode,Name,Price,MRP\n${row}`,
  );

  expect(skippedRows).toMatchObject([{issues: [{code: expectedCode}]}]);
  expect((await pullRow(shop, 'items', shop.item)).price).toBe('118');
});

it('carries exempt and non-GST items to another store in the item list', async () => {
  const [source, target] = [await openShop({}), await openShop({})];
  await importFile(
    source.owner,
    'Name,Price,Tax rate\nMilk,30,Exempt\nPetrol,100,Non-GST',
  );
  await importFile(
    target.owner,
    await source.owner.get('/exports/list', {kind: 'items'}),
  );

  const {items} = await target.owner.pull();
  expect(
    Object.fromEntries(items.map(item => [item.name, item.zeroTaxKind])),
  ).toMatchObject({Milk: 'exempt', Petrol: 'nonGst'});
});

it('does not report a phone that an offline device cancelled and sold again', async () => {
  const shop = await openShop({stockTracking: 'serial'});
  const counter = await shop.openCounter();
  await counter.dispatch(cancelBill(await counter.sellCodes('ITEM', IMEI)));
  await counter.sellCodes('ITEM', IMEI);
  await syncDevices(counter);

  expect((await pullRow(shop, 'items', shop.item)).stockQty).toBe('-1');
  expect(await getNoticeDetails(shop)).toEqual([]);
});

it('reports a phone that was sold three times until two of its bills are cancelled', async () => {
  const shop = await openShop({stockTracking: 'serial'});
  const counter = await shop.openCounter();
  const bills = [
    await counter.sellCodes('ITEM', IMEI),
    await counter.sellCodes('ITEM', IMEI),
    await counter.sellCodes('ITEM', IMEI),
  ];
  await counter.dispatch(cancelBill(bills[2]));
  await syncDevices(counter);
  expect(await getNoticeDetails(shop)).toMatchObject([{serialNumber: IMEI}]);

  await counter.dispatch(cancelBill(bills[0]));
  await syncDevices(counter);
  expect(await getNoticeDetails(shop)).toEqual([]);
});

async function buyBackSoldPhone() {
  const shop = await openShop({stockTracking: 'serial'});
  const line = {qty: '1', serialNumbers: [IMEI]};
  const firstPurchase = await shop.addPurchase(line);
  const counter = await shop.openCounter();
  await counter.sellCodes('ITEM', IMEI);
  await syncDevices(counter);
  const secondPurchase = await shop.addPurchase(line);
  return {shop, counter, line, firstPurchase, secondPurchase};
}

it('reports a phone that was bought back only when it is then sold twice', async () => {
  const {shop, counter} = await buyBackSoldPhone();
  await counter.sellCodes('ITEM', IMEI);
  await syncDevices(counter);
  expect(await getNoticeDetails(shop)).toEqual([]);

  await counter.sellCodes('ITEM', IMEI);
  await syncDevices(counter);
  expect(await getNoticeDetails(shop)).toMatchObject([
    {kind: 'duplicateSerialNumber'},
  ]);
});

it('returns a phone that is in two purchases to one supplier only', async () => {
  const {shop, line, firstPurchase, secondPurchase} = await buyBackSoldPhone();
  await shop.addPurchaseReturn(secondPurchase, line);

  await expect(
    shop.addPurchaseReturn(firstPurchase, line),
  ).rejects.toMatchObject({code: 'RETURN_EXCEEDS_PURCHASE'});
});
