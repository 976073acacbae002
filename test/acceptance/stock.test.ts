import {randomUUID} from 'node:crypto';
import {screen, waitFor} from '@testing-library/react-native';
import {buildCreditNotePush} from '../support/buildCreditNotePush';
import {
  createTestStore,
  press,
  selectOption,
  setUpServer,
  startSignedInPhone,
  typeText,
} from '../support/phone';
import {buildPurchase} from '../support/purchaseBuilders';
import {getStockQty, pullRow} from '../support/server/records';

const server = setUpServer();

async function openTool(name) {
  await press('Items');
  await press('Stock tools');
  await press(name);
}

async function confirmStockUpdate(phone, confirmLabel) {
  await press(confirmLabel);
  await screen.findByText('Stock updated');
  await phone.setOnline(true);
  await phone.client.syncOnce();
}

it('keeps a sale that is made during a count, across a restart and offline', async () => {
  const shop = await createTestStore(server);
  const item = await shop.addItem({code: 'TEA', stockQty: '5'});
  const phone = await startSignedInPhone(server, shop);
  await openTool('Stock count');
  await press('Scan');
  for (let scanCount = 0; scanCount < 3; scanCount += 1) {
    await phone.scan('TEA');
  }
  await press('Done');
  await shop.addSale({lines: [{item, qty: '1'}]});
  await phone.client.syncOnce();

  await phone.setOnline(false);
  await phone.restart();
  await openTool('Stock count');
  await press('Update stock');
  await confirmStockUpdate(phone, 'Confirm');

  expect(screen.getByText('Scan or add items')).toBeOnTheScreen();
  expect(await getStockQty(shop, item)).toBe('2');
});

it('subtracts a sale once when it was made before a count and synced after it', async () => {
  const shop = await createTestStore(server);
  const item = await shop.addItem({stockQty: '10'});
  const createdAt = new Date().toISOString();
  const phone = await startSignedInPhone(server, shop);
  await press('Items');
  await press(/Tea 250 g/);
  await press('Adjust stock');
  await typeText('On the shelf', '7');
  await press('Save');
  await screen.findByText(/7 pcs on the shelf/);
  await shop.addSale({lines: [{item, qty: '2'}], createdAt});
  await phone.client.syncOnce();

  expect(
    await screen.findByText('Automatic count correction'),
  ).toBeOnTheScreen();
  expect(screen.getByText('7 pcs')).toBeOnTheScreen();
});

it("lists damage among the item's stock moves", async () => {
  const shop = await createTestStore(server);
  await shop.addItem({stockQty: '10'});
  await startSignedInPhone(server, shop);
  await press('Items');
  await press(/Tea 250 g/);
  await press('Adjust stock');
  await selectOption('Reason', 'Damage');
  await typeText('Damaged', '2');
  await press('Save');

  expect(await screen.findByText('-2 pcs')).toBeOnTheScreen();
  expect(screen.getByText('8 pcs')).toBeOnTheScreen();
});

it('writes off an expired batch and leaves the fresh one', async () => {
  const shop = await createTestStore(server, {capabilities: ['batches']});
  const item = await shop.addItem({stockTracking: 'batch'});
  const freshBatch = {batchNo: 'NEW', expiryDate: '2099-01-01', qty: '6'};
  await shop.owner.post(
    '/purchases',
    buildPurchase([
      {item, batchNo: 'OLD', expiryDate: '2020-01-01'},
      {item, ...freshBatch},
    ]),
  );
  const phone = await startSignedInPhone(server, shop);
  await phone.setOnline(false);
  await openTool('Expiring soon');
  await press('Write off');
  await confirmStockUpdate(phone, 'Write off');

  expect(screen.getByText('Nothing expires soon')).toBeOnTheScreen();
  expect((await pullRow(shop, 'items', item)).batches).toEqual([freshBatch]);
});

it('shows a biller the sale and warranty of a scanned IMEI', async () => {
  const shop = await createTestStore(server, {capabilities: ['serialNumbers']});
  const item = await shop.addItem({stockTracking: 'serial'});
  const {bill} = await shop.addSale({
    lines: [{item, serialNumbers: ['490154203237518'], warrantyMonths: 12}],
  });
  const phone = await startSignedInPhone(server, shop, {role: 'biller'});
  await openTool('Serial number lookup');
  await press('Scan');
  await phone.scan('490154203237518');

  expect(await screen.findByText(/^Warranty until/)).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(bill.billNo))).toBeOnTheScreen();
});

it("finds a serial number among the device's bills and returns while offline, and says so", async () => {
  const shop = await createTestStore(server, {capabilities: ['serialNumbers']});
  const item = await shop.addItem({stockTracking: 'serial'});
  const lines = [{item, serialNumbers: ['SN-1'], warrantyMonths: 12}];
  await shop.owner.push(
    buildCreditNotePush(await shop.addSale({lines}), {serialNumbers: ['SN-1']}),
  );
  await shop.addSale({lines});
  const phone = await startSignedInPhone(server, shop);
  await phone.setOnline(false);
  await openTool('Serial number lookup');
  await press('Scan');
  await phone.scan('SN-1');

  expect(await screen.findByText(/^Warranty until/)).toBeOnTheScreen();
  expect(screen.getByText('Returned by customer')).toBeOnTheScreen();
  expect(
    screen.getByText(/Only recent bills and returns on this device/),
  ).toBeOnTheScreen();
});

it('moves the items of one HSN heading to a new rate', async () => {
  const shop = await createTestStore(server);
  const newRate = await shop.owner.post('/tax-rates', {
    id: randomUUID(),
    label: 'GST 5%',
    percent: '5',
  });
  const soap = await shop.addItem({name: 'Soap', hsn: '340111'});
  const detergent = await shop.addItem({name: 'Detergent', hsn: '3402'});
  await startSignedInPhone(server, shop);
  await openTool('Change a tax rate');
  await selectOption('Old rate', 'GST 18%');
  await selectOption('New rate', 'GST 5%');
  await typeText('Name, category or HSN', '3401');
  await press('Move 1 item');
  await screen.findByText('1 item moved to the new rate');

  expect((await pullRow(shop, 'items', soap)).taxRateId).toBe(newRate.id);
  expect((await pullRow(shop, 'items', detergent)).taxRateId).toBe(
    shop.taxRate.id,
  );
});

it('gives an item an in-store code and shares its labels', async () => {
  const shop = await createTestStore(server);
  const item = await shop.addItem();
  const {platform} = await startSignedInPhone(server, shop);
  await openTool('Barcode labels');
  await press('Add items without a code');
  await typeText('Labels', '3');
  await press('Make 3 labels');
  await waitFor(() => expect(platform.sharing.shareFile).toHaveBeenCalled());

  const [{uri}] = platform.sharing.shareFile.mock.calls[0];
  expect(Buffer.from(platform.files.contentByUri.get(uri)).toString()).toMatch(
    /^%PDF/,
  );
  expect((await pullRow(shop, 'items', item)).code).toMatch(/^04\d{11}$/);
});
