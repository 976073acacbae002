import {
  addScannedCode,
  completeSale,
  selectCartLinesNewestFirst,
} from '@counterfoil/client/features/cart';
import {
  cancelBill,
  selectLocalBillById,
} from '@counterfoil/client/features/outbox';
import {afterAll, expect, it} from 'vitest';
import {buildPurchase, buildPurchaseReturn} from '../support/purchaseBuilders';
import {createTestStore, startTestServer} from '../support/server';
import {startReadyDevice, syncDevices} from './devices';

const IMEI = '490154203237518';
const UNPURCHASED_IMEI = '356938035643809';

const server = await startTestServer();
afterAll(() => server.close());

async function openPhoneShop() {
  const shop = await createTestStore(server, {shopType: 'mobilePhones'});
  const item = await shop.addItem({
    name: 'Redmi',
    code: 'REDMI',
    stockTracking: 'serial',
  });
  await shop.addItem({name: 'Nokia', code: 'NOKIA', stockTracking: 'serial'});
  await shop.addItem({name: 'Charger', code: 'CHARGER'});
  const purchase = await shop.owner.post(
    '/purchases',
    buildPurchase([{item, qty: '2', serialNumbers: [IMEI, 'SN-12345']}]),
  );
  const device = await startReadyDevice(server, shop.owner, shop.counter);
  device.services.network.set(true);
  await syncDevices(device);
  const {dispatch, getState} = device;
  return {
    ...device,
    shop,
    purchase,
    imeiLine: {item, qty: '1', serialNumbers: [IMEI]},
    scanCode: value => dispatch(addScannedCode({value, symbology: 'unknown'})),
    getLines: () => selectCartLinesNewestFirst(getState()),
    /** Delays each request to path until the returned function is called. */
    delayRequests(path) {
      let releaseRequests;
      const delay = new Promise(resolve => (releaseRequests = resolve));
      const inject = async request => {
        await (request.url.startsWith(path) ? delay : null);
        return server.app.inject(request);
      };
      device.connection.server = {app: {inject}};
      return releaseRequests;
    },
  };
}

it.each([IMEI, 'SN-12345'])(
  'adds the item that was purchased with %s',
  async serialNumber => {
    const {scanCode, getLines} = await openPhoneShop();
    expect((await scanCode(serialNumber).update).code).toBe('added');
    expect(getLines()).toMatchObject([
      {name: 'Redmi', qty: '1', serialNumbers: [serialNumber]},
    ]);
  },
);

it('adds one unit for an IMEI that is scanned twice during its lookup', async () => {
  const {scanCode, getLines} = await openPhoneShop();
  await Promise.all([scanCode(IMEI).update, scanCode(IMEI).update]);
  expect(getLines()).toMatchObject([{qty: '1', serialNumbers: [IMEI]}]);
});

it.each([
  [UNPURCHASED_IMEI, 'imeiNotFound'],
  ['SKU-999', 'unknown'],
])('reports %s, which no document names, as %s', async (code, expected) => {
  const {scanCode} = await openPhoneShop();
  expect((await scanCode(code).update).code).toBe(expected);
});

it.each([
  ['REDMI', UNPURCHASED_IMEI, 'notPurchased'],
  ['NOKIA', IMEI, 'otherItem'],
  ['REDMI', IMEI, undefined],
])(
  'after %s, a scan of %s gives the warning %s',
  async (itemCode, imei, expected) => {
    const {scanCode} = await openPhoneShop();
    scanCode(itemCode);
    expect((await scanCode(imei).update)?.warning).toBe(expected);
  },
);

it('names the bill on which another counter sold the IMEI', async () => {
  const {shop, imeiLine, scanCode} = await openPhoneShop();
  const {bill} = await shop.addSale({lines: [imeiLine]});
  expect(await scanCode(IMEI).update).toMatchObject({
    warning: 'sold',
    lastEvent: {documentNo: bill.billNo},
  });
});

it('warns of an IMEI that went back to the supplier', async () => {
  const {shop, purchase, imeiLine, scanCode} = await openPhoneShop();
  await shop.owner.post(
    '/purchases',
    buildPurchaseReturn(purchase, [imeiLine]),
  );
  expect((await scanCode(IMEI).update).warning).toBe('returnedToSupplier');
});

it('counts an unsynced sale', async () => {
  const {scanCode, dispatch, delayRequests} = await openPhoneShop();
  const releaseRequests = delayRequests('/sync/push');
  await scanCode(IMEI).update;
  await dispatch(completeSale());
  const {warning} = await scanCode(IMEI).update;
  releaseRequests();
  expect(warning).toBe('sold');
});

it('counts an unsynced cancellation', async () => {
  const device = await openPhoneShop();
  const {scanCode, dispatch, getState} = device;
  await scanCode(IMEI).update;
  const {billId} = await dispatch(completeSale());
  await syncDevices(device);
  const releaseRequests = device.delayRequests('/sync/push');
  await dispatch(
    cancelBill(selectLocalBillById(getState(), billId), 'Wrong price'),
  );
  const {code} = await scanCode(IMEI).update;
  releaseRequests();
  expect(code).toBe('added');
});

it('completes a sale during a lookup, and keeps the late answer off the next bill', async () => {
  const {scanCode, getLines, dispatch, delayRequests} = await openPhoneShop();
  const releaseRequests = delayRequests('/serial-numbers');
  const {update} = scanCode(IMEI);
  scanCode('CHARGER');
  expect(await dispatch(completeSale())).not.toBeNull();
  releaseRequests();
  expect((await update).code).toBe('lookupOutdated');
  expect(getLines()).toEqual([]);
});

it('does not call an IMEI unpurchased when the lookup fails', async () => {
  const {scanCode, connection} = await openPhoneShop();
  connection.isUnreachable = true;
  expect((await scanCode(IMEI).update).code).toBe('lookupFailed');
});
