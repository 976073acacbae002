import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildCreditNotePush} from '../support/buildCreditNotePush';
import {
  createTestStore,
  expectText,
  press,
  setUpServer,
  startSignedInPhone,
  typeText,
} from '../support/phone';
import {
  addItemToBill,
  completeBill,
  getSyncedBill,
  makeBill,
  openLine,
  runBillCommand,
} from '../support/phoneBilling';
import {
  getNoticeDetails,
  getStockQty,
  pullRow,
} from '../support/server/records';

const OLD_SALE_TIME = '2025-03-10T05:00:00.000Z';

const server = setUpServer();

let shop, tea;
beforeEach(async () => {
  shop = await createTestStore(server);
  tea = await shop.addItem({name: 'Tea', price: '100', stockQty: '10'});
});

async function addTeaSale(overrides = {}) {
  return shop.addSale({lines: [{item: tea, qty: '2'}], ...overrides});
}

async function openReturn(billNo) {
  await runBillCommand('Returns');
  await press('New return');
  await press(new RegExp(billNo));
}

async function refund(amount) {
  await press('Not needed');
  await press(`Refund ${amount}`);
  await screen.findByText('Return done');
}

async function expectLabel(label) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

describe('refunds', () => {
  it('refunds 360.00 with tax of 17.14 for the ₹400 line of a bill with ₹100 off', async () => {
    await shop.owner.patch(`/tax-rates/${shop.taxRate.id}`, {percent: '5'});
    await shop.addItem({name: 'Rice', price: '600'});
    const oil = await shop.addItem({name: 'Oil', price: '400', stockQty: '5'});
    const phone = await startSignedInPhone(server, shop);
    await addItemToBill('Rice');
    await addItemToBill('Oil');
    await runBillCommand('Discount');
    await press('₹');
    await typeText('Discount', '100');
    await press('Apply');
    const billNo = await completeBill();
    await press('New bill');

    await openReturn(billNo);
    await press(/^Oil/);
    await refund('₹360');

    await expectLabel('Refund in cash: ₹360.00');
    await expectLabel('Tax: ₹17.14');
    expect(
      (await getSyncedBill(phone, shop, billNo)).creditNotes,
    ).toMatchObject([
      {
        noteNo: 'CN-A-00001',
        grandTotal: '360.00',
        taxTotal: '17.14',
        reason: 'Not needed',
      },
    ]);
    expect(await getStockQty(shop, oil)).toBe('5');
  });

  it('refunds a line of ₹82.50 at 15% off as 70.13', async () => {
    await shop.addItem({name: 'Pen', price: '82.50'});
    const phone = await startSignedInPhone(server, shop);
    await addItemToBill('Pen');
    await openLine('Pen');
    await typeText('Discount', '15');
    await press('Save');
    const billNo = await completeBill();
    await press('New bill');

    await openReturn(billNo);
    await press('Select all');
    await refund('₹70');

    const lines = [{lineTotal: '70.13'}];
    expect(await getSyncedBill(phone, shop, billNo)).toMatchObject({
      lines,
      creditNotes: [{lines}],
    });
  });

  it('refuses the third return of two sold units', async () => {
    const {bill} = await addTeaSale();
    await startSignedInPhone(server, shop, {role: 'biller'});
    await openReturn(bill.billNo);
    await press(/^Tea/);
    await press('Decrease Tea');
    await refund('₹100');
    await press('Back');
    await press(new RegExp(bill.billNo));
    await press(/^Tea/);
    await refund('₹100');
    await press('Back');

    await press(new RegExp(bill.billNo));

    await expectText('Nothing is left to return');
  });

  it('makes one credit note for a double tap, after which the bill cannot be cancelled', async () => {
    const {bill} = await addTeaSale();
    const phone = await startSignedInPhone(server, shop);
    await press('Bills');
    await press(new RegExp(bill.billNo));
    await press('Return or exchange');
    await press(/^Tea/);
    await press('Decrease Tea');
    await press('Not needed');

    const button = screen.getByRole('button', {name: 'Refund ₹100'});
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await expectText('Return done');
    await press('Back');
    expect(
      await screen.findByRole('button', {name: 'Cancel bill'}),
    ).toBeDisabled();
    expect(
      (await getSyncedBill(phone, shop, bill.billNo)).creditNotes,
    ).toHaveLength(1);
  });

  it('refunds a split payment as it was paid, and clears the credit first', async () => {
    const customer = await shop.addCustomer();
    const {bill} = await addTeaSale({
      customerId: customer.id,
      paymentMode: 'upi',
      payments: [
        {mode: 'upi', amount: '170'},
        {mode: 'credit', amount: '30'},
      ],
    });
    const phone = await startSignedInPhone(server, shop);
    await openReturn(bill.billNo);
    await press(/^Tea/);
    await press('Decrease Tea');

    await refund('₹100');

    await expectLabel('Credited to account: ₹30.00');
    await expectLabel('Refund by UPI: ₹70.00');
    await phone.client.syncOnce();
    expect((await pullRow(shop, 'customers', customer)).balance).toBe('0.00');
  });

  it('needs an item and a reason, and keeps both when the save fails', async () => {
    const {bill} = await addTeaSale();
    const phone = await startSignedInPhone(server, shop);
    await openReturn(bill.billNo);
    await press('Refund ₹0');
    await expectText('Select the items that came back.');
    await press('Select all');
    await press('Refund ₹200');
    await expectText('Fill this in.');
    await typeText('Reason', 'Stale');

    phone.platform.storage.failsWrites = true;
    await press('Refund ₹200');
    await expectText(/couldn’t be saved on the device/);
    phone.platform.storage.failsWrites = false;
    await press('Refund ₹200');

    await expectText('CN-A-00001');
    await expectLabel('Reason: Stale');
  });
});

describe('offline', () => {
  it('keeps a return of an unsynced bill through a restart, and syncs both', async () => {
    const phone = await startSignedInPhone(server, shop);
    await phone.setOnline(false);
    const billNo = await makeBill('Tea');
    await press('New bill');
    await openReturn(billNo);
    await press('Select all');
    await refund('₹100');

    await phone.restart();
    await runBillCommand('Returns');
    await expectText('Not synced yet');
    await press(/^CN-A-00001/);
    await phone.setOnline(true);

    await expectText('Synced');
    expect(await getStockQty(shop, tea)).toBe('10');
  });

  it('says that an older bill needs a connection, and returns it once there is one', async () => {
    const {bill} = await addTeaSale({createdAt: OLD_SALE_TIME});
    const phone = await startSignedInPhone(server, shop);
    await phone.setOnline(false);
    await runBillCommand('Returns');
    await press('New return');
    await typeText('Bill number or customer', bill.billNo);
    await expectText(/only the bills on this device/);
    await expectText('No bill found');

    await phone.setOnline(true);
    await press(new RegExp(bill.billNo));
    await press('Select all');
    await refund('₹200');
  });

  it('keeps a return that another counter also made, and tells the owner', async () => {
    const sale = await addTeaSale();
    const phone = await startSignedInPhone(server, shop);
    await phone.setOnline(false);
    await shop.owner.push(buildCreditNotePush(sale, {qty: '2'}));
    await openReturn(sale.bill.billNo);
    await press('Select all');
    await refund('₹200');

    await phone.setOnline(true);

    await expectText('Synced');
    expect(await getNoticeDetails(shop)).toMatchObject([
      {kind: 'overReturn', noteNo: 'CN-A-00001'},
    ]);
  });
});

describe('exchanges', () => {
  it.each([
    [
      '250',
      'To pay: ₹50',
      [{mode: 'cash', amount: '200.00', exchangeAmount: '200.00'}],
    ],
    [
      '120',
      'Refund (UPI): ₹80',
      [
        {mode: 'cash', amount: '120.00', exchangeAmount: '120.00'},
        {mode: 'upi', amount: '80.00'},
      ],
    ],
  ])(
    'exchanges goods of ₹200 for ₹%s and shows "%s"',
    async (price, expectedLabel, refunds) => {
      const coffee = await shop.addItem({name: 'Coffee', price, stockQty: '5'});
      const {bill} = await addTeaSale({paymentMode: 'upi'});
      const phone = await startSignedInPhone(server, shop);
      await openReturn(bill.billNo);
      await press('Select all');
      await press('Wrong item or size');
      await press('An exchange');
      await press('Add the new items');

      await addItemToBill('Coffee');
      await expectLabel(expectedLabel);
      await completeBill();
      await press('Credit note CN-A-00001');

      await expectLabel('Reason: Wrong item or size');
      expect(
        (await getSyncedBill(phone, shop, bill.billNo)).creditNotes,
      ).toMatchObject([{refunds}]);
      expect([
        await getStockQty(shop, tea),
        await getStockQty(shop, coffee),
      ]).toEqual(['10', '4']);
    },
  );
});

describe('capabilities', () => {
  /** Sells the line and opens its return. The result reads the item after a sync. */
  async function openReturnOfLine(itemOverrides, line) {
    const item = await shop.addItem({
      name: 'Goods',
      price: '100',
      ...itemOverrides,
    });
    const {stockTracking} = item;
    const {bill} = await shop.addSale({
      lines: [{item, stockTracking, ...line}],
    });
    const phone = await startSignedInPhone(server, shop);
    await openReturn(bill.billNo);
    return async () => {
      await phone.client.syncOnce();
      return pullRow(shop, 'items', item);
    };
  }

  it('returns part of a weighed line, but not more than was sold', async () => {
    const getItem = await openReturnOfLine(
      {unit: 'kg', stockQty: '5'},
      {qty: '0.75'},
    );
    await press(/^Goods/);
    await typeText('Qty to return: Goods', '0.751');
    await expectText('Only 0.75 kg can be returned.');
    await typeText('Qty to return: Goods', '.25');
    await refund('₹25');
    expect(Number((await getItem()).stockQty)).toBe(4.5);
  });

  it('returns a carton, then loose pieces, to one stock figure', async () => {
    const getItem = await openReturnOfLine(
      {stockQty: '100'},
      {qty: '2', unit: 'carton', packSize: '24', unitPrice: '240'},
    );
    await press(/^Goods/);
    await press('Decrease Goods');
    await refund('₹240');
    expect((await getItem()).stockQty).toBe('76');

    await press('Back');
    await press(/^T-A-/);
    await press(/^Goods/);
    await press('pcs');
    await typeText('Qty to return: Goods', '5');
    await refund('₹50');
    expect((await getItem()).stockQty).toBe('81');
    await press(/^Original bill/);
    await expectText('1 carton + 5 pcs returned');
  });

  it('returns stock to the chosen batch', async () => {
    const batches = [
      {batchNo: 'B1', qty: '1'},
      {batchNo: 'B2', qty: '1'},
    ];
    const getItem = await openReturnOfLine(
      {stockTracking: 'batch'},
      {qty: '2', batches},
    );
    await press(/^Goods/);
    await press('Decrease Goods');
    await press('B2');
    await refund('₹100');

    const {rows} = await shop.owner.get(
      `/items/${(await getItem()).id}/stock-moves`,
    );
    expect(rows.filter(({reason}) => reason === 'saleReturn')).toMatchObject([
      {batchNo: 'B2', delta: '1'},
    ]);
  });

  it('returns the chosen serial number', async () => {
    const serialNumbers = ['SN-1001', 'SN-1002'];
    const getItem = await openReturnOfLine(
      {stockTracking: 'serial', stockQty: '2'},
      {qty: '2', serialNumbers},
    );
    await press('SN-1002');
    await refund('₹100');

    expect((await getItem()).stockQty).toBe('1');
    const {rows} = await shop.owner.get('/serial-numbers', {
      serialNumber: 'SN-1002',
    });
    expect(rows.map(({kind}) => kind)).toEqual(['sale', 'saleReturn']);
  });

  it('refunds an item without stock and writes no stock move', async () => {
    const getItem = await openReturnOfLine({stockTracking: 'none'}, {});
    await press(/^Goods/);
    await refund('₹100');
    await expectText('Synced');
    expect((await getItem()).stockQty).toBe('0');
  });
});
