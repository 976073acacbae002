import {screen} from '@testing-library/react-native';
import {buildAdjustMove} from '../support/builders';
import {
  createTestStore,
  pickDate,
  press,
  setUpServer,
  startSignedInPhone,
  typeText,
} from '../support/phone';
import {buildPurchase} from '../support/purchaseBuilders';
import {getStockQty, pullRow} from '../support/server/records';

const IMEIS = ['490154203237518', '356938035643809'];

const server = setUpServer();

async function openNewPurchase() {
  await press('Items');
  await press('Purchases');
  await press('New purchase');
}

async function startPurchase(shop) {
  const phone = await startSignedInPhone(server, shop);
  await openNewPurchase();
  await typeText('Supplier', 'Kaveri Traders');
  return phone;
}

async function savePurchase() {
  await press('Save purchase');
  await screen.findByLabelText('Return items');
}

it('raises stock by 15 after a purchase of 20 and a return of 5', async () => {
  const shop = await createTestStore(server);
  const item = await shop.addItem({stockQty: '10'});
  await startPurchase(shop);
  await typeText('Invoice number', 'KT-101');
  await press('Add item');
  await press(/Tea 250 g/);
  await typeText('Qty', '20');
  await typeText('Cost', '50');
  await press('Done');
  await savePurchase();
  expect(screen.getByLabelText('CGST 9%: ₹90.00')).toBeOnTheScreen();

  await press('Return items');
  await typeText('Qty to return', '21');
  await press('Save return');
  await screen.findByText('That is more than is left of this purchase.');
  await typeText('Qty to return', '5');
  await press('Save return');
  await screen.findByText('Returned 5 pcs');
  await press('Back');
  await screen.findByText('-₹295.00');
  await press('Back');

  expect(await screen.findByText('25 pcs')).toBeOnTheScreen();
  expect(await getStockQty(shop, item)).toBe('25');
});

it('asks whether the goods were counted today, and warns about a missing GSTIN', async () => {
  const shop = await createTestStore(server);
  const item = await shop.addItem({cost: '50'});
  await shop.owner.push({
    stockMoves: [
      buildAdjustMove(item, '1', {
        adjustmentReason: 'count',
        countedQty: '1',
        at: new Date().toISOString(),
      }),
    ],
  });
  await startPurchase(shop);
  await press('Add item');
  await press(/Tea 250 g/);
  await press('Done');
  await screen.findByText(/this tax gives no input credit/);
  await press('Before the count');
  await savePurchase();

  expect(
    screen.getByLabelText('Input credit: None without a GSTIN'),
  ).toBeOnTheScreen();
  expect(await getStockQty(shop, item)).toBe('1');
});

it('keeps scanned cartons and their batch across a restart', async () => {
  const shop = await createTestStore(server, {
    capabilities: ['batches', 'packUnits'],
  });
  const item = await shop.addItem({
    cost: '10',
    stockTracking: 'batch',
    packs: [{unit: 'carton', size: '24', code: 'TEA-24'}],
  });
  const phone = await startPurchase(shop);
  await press('Scan');
  await phone.scan('TEA-24');
  await phone.scan('TEA-24');
  expect(screen.getByLabelText('1 item: ₹566.40')).toBeOnTheScreen();
  await press('Done');
  await press(/Tea 250 g/);
  await typeText('Batch number', 'B7');
  await pickDate('Expiry date', '2099-03-31');
  await press('Done');

  await phone.restart();
  await openNewPurchase();
  await savePurchase();
  expect((await pullRow(shop, 'items', item)).batches).toEqual([
    {batchNo: 'B7', expiryDate: '2099-03-31', qty: '48'},
  ]);
});

it('scans IMEIs in, and refuses a repeat and a wrong check digit', async () => {
  const shop = await createTestStore(server, {capabilities: ['serialNumbers']});
  const item = await shop.addItem({
    code: 'PHONE',
    cost: '9000',
    stockTracking: 'serial',
  });
  const phone = await startPurchase(shop);
  await press('Scan');
  for (const code of ['PHONE', ...IMEIS, IMEIS[0]]) {
    await phone.scan(code);
  }
  expect(screen.getByText(/already on the purchase/)).toBeOnTheScreen();
  await phone.scan('490154203237519');
  expect(screen.getByText(/Check every digit/)).toBeOnTheScreen();
  await press('Done');
  await savePurchase();

  expect(screen.getByText(new RegExp(IMEIS.join(', ')))).toBeOnTheScreen();
  expect(await getStockQty(shop, item)).toBe('2');
});

it('creates an item for an unknown code and continues the purchase with it', async () => {
  const shop = await createTestStore(server);
  const phone = await startPurchase(shop);
  await press('Add item');
  await press('Scan');
  await phone.scan('JAGGERY-1');
  await press('Create item with this code');
  await typeText('Item name', 'Jaggery');
  await typeText('Selling price', '70');
  await press('Save');
  await typeText('Cost', '50');
  await press('Done');
  await savePurchase();

  expect((await shop.owner.pull()).items).toMatchObject([
    {code: 'JAGGERY-1', cost: '50', stockQty: '1'},
  ]);
});

it('warns about an invoice that was already entered', async () => {
  const shop = await createTestStore(server);
  await shop.owner.post(
    '/purchases',
    buildPurchase([{item: await shop.addItem()}], {invoiceNo: 'KT-7'}),
  );
  await startPurchase(shop);
  await typeText('Invoice number', 'kt-7');

  expect(await screen.findByText(/already entered/)).toBeOnTheScreen();
});

it("reduces a supplier's balance by a payment", async () => {
  const shop = await createTestStore(server);
  await shop.owner.post(
    '/purchases',
    buildPurchase([{item: await shop.addItem()}]),
  );
  await startSignedInPhone(server, shop);
  await press('Items');
  await press('Stock tools');
  await press('Suppliers');
  await press(/Kaveri Traders/);
  await press('Record payment');
  await typeText('Amount', '400');
  await press('Save');

  expect(await screen.findByLabelText('You owe: ₹600')).toBeOnTheScreen();
});
