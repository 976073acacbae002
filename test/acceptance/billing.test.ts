import {randomUUID} from 'node:crypto';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createTestStore,
  press,
  selectOption,
  setUpServer,
  startSignedInPhone,
  typeText,
} from '../support/phone';
import {
  addItemToBill,
  chooseCustomer,
  completeBill,
  getSyncedBill,
  makeBill,
  openLine,
  runBillCommand,
  scanOntoBill,
} from '../support/phoneBilling';
import {signIn} from '../support/server/accounts';
import {getStockQty} from '../support/server/records';

const server = setUpServer();

async function createStoreWithoutTaxRates() {
  const user = await signIn(server);
  await user.post('/stores', {
    name: 'Test Stores',
    state: 'Tamil Nadu',
    currency: 'INR',
  });
  const owner = await signIn(server, user.email);
  const counter = await owner.post('/counters', {
    id: randomUUID(),
    name: 'Front counter',
  });
  return {owner, counter};
}

async function openShop({
  store = {},
  item = {},
  customer = {},
  role = 'owner',
} = {}) {
  const shop = await createTestStore(server, store);
  const tea = await shop.addItem({
    name: 'Tea',
    code: '8901052000817',
    stockQty: '10',
    ...item,
  });
  await shop.addItem({
    name: 'Soap',
    code: '8901030865275',
    price: '40',
    stockQty: '10',
  });
  await shop.addCustomer({
    name: 'Asha Raman',
    phone: '+919876543210',
    ...customer,
  });
  return {shop, tea, phone: await startSignedInPhone(server, shop, {role})};
}

async function expectLabels(...labels) {
  for (const label of labels) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('tax', () => {
  it('bills 118 including 18% as net 100.00 and tax 18.00', async () => {
    const {shop, phone} = await openShop({item: {price: '118'}});
    const billNo = await makeBill('Tea');

    await expectLabels(
      'Before tax: ₹100.00',
      'CGST 9%: ₹9.00',
      'Total tax: ₹18.00',
      'Total: ₹118',
    );
    expect(await getSyncedBill(phone, shop, billNo)).toMatchObject({
      subtotal: '100.00',
      taxTotal: '18.00',
      grandTotal: '118.00',
    });
  });

  it('bills 2 × 100 excluding 18% as tax 36.00 and total 236', async () => {
    const {shop, phone} = await openShop({
      item: {price: '100', priceIncludesTax: false},
    });
    const billNo = await makeBill('Tea', {qty: '2'});

    await expectLabels('Total tax: ₹36.00', 'Total: ₹236');
    expect(await getSyncedBill(phone, shop, billNo)).toMatchObject({
      taxTotal: '36.00',
      grandTotal: '236.00',
    });
  });

  it('charges IGST to a new customer with a valid GSTIN of another state', async () => {
    const {shop, phone} = await openShop();
    await addItemToBill('Tea');
    await press('Customer');
    await typeText('Search by name or phone', 'Kaveri Traders');
    await press('Add new customer');
    await typeText('GSTIN', '29AAACH7409R1Z0');
    await press('Add');
    await expectText(/This GSTIN isn’t valid/);
    await typeText('GSTIN', '29aaach7409r1zx');
    await press('Add');

    await expectLabels('IGST 18%: ₹18.00');
    expect(
      await getSyncedBill(phone, shop, await completeBill()),
    ).toMatchObject({
      placeOfSupply: '29',
      buyer: {name: 'Kaveri Traders', taxId: '29AAACH7409R1ZX'},
    });
  });

  it('asks for an address on a large bill until the customer has one', async () => {
    await openShop({item: {price: '59000'}});
    await addItemToBill('Tea');
    await expectText(/GST rules need/);
    await press('Customer');
    await press('Add new customer');
    await typeText('Name', 'Vikram Iyer');
    await typeText('Address', '4 Car Street, Salem');
    await press('Add');
    await expectLabels('Place of supply');
    expect(screen.queryByText(/GST rules need/)).toBeNull();
  });

  it('shows plain tax and no GST field outside India', async () => {
    await openShop({store: {currency: 'USD', state: 'Ohio'}});
    await addItemToBill('Tea');
    await expectLabels('Tax 18%: $18.00');
    await press('Customer');
    await press('Add new customer');
    await expectLabels('Phone');
    expect(screen.queryByText(/GST/)).toBeNull();
  });
});

describe('offline', () => {
  it('counts 2 unsynced bills, then 0 after reconnecting, and shows them on a second device', async () => {
    const {shop, phone} = await openShop();
    await phone.setOnline(false);
    for (const name of ['Tea', 'Soap']) {
      await makeBill(name);
      await press('New bill');
    }
    await expectLabels('2 unsynced bills');
    await phone.restart();
    await expectLabels('2 unsynced bills');

    await phone.setOnline(true);
    await expectLabels('All bills are synced');
    await phone.close();

    await startSignedInPhone(server, shop, {role: 'biller'});
    await press('Bills');
    await expectText(/INV-A-00001/);
    await expectText(/INV-A-00002/);
  });

  it('lowers stock by the sales of two counters and gives their bills different numbers', async () => {
    const {shop, tea, phone: firstPhone} = await openShop();
    await firstPhone.setOnline(false);
    await makeBill('Tea', {qty: '2'});
    await firstPhone.close();
    const counter = await shop.owner.post('/counters', {
      id: randomUUID(),
      name: 'Street cart',
    });
    const secondPhone = await startSignedInPhone(server, shop, {
      role: 'biller',
      counter,
    });
    await secondPhone.setOnline(false);
    await makeBill('Tea', {qty: '3'});
    await secondPhone.close();

    for (const phone of [firstPhone, secondPhone]) {
      await phone.open();
      await expectLabels('1 unsynced bill');
      await phone.setOnline(true);
      await expectLabels('All bills are synced');
      await phone.close();
    }
    const {rows} = await shop.owner.get('/bills');
    expect(rows.map(row => row.billNo).sort()).toEqual([
      'INV-A-00001',
      'INV-B-00001',
    ]);
    expect(Number(await getStockQty(shop, tea))).toBe(5);
  });
});

describe('durability', () => {
  it('makes one bill for a double tap on Complete', async () => {
    await openShop();
    await addItemToBill('Tea');
    const button = await screen.findByRole('button', {name: 'Complete'});
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await press('New bill');
    expect(await makeBill('Soap')).toBe('INV-A-00002');
  });

  it('keeps the open cart and a held bill across a restart', async () => {
    const {phone} = await openShop();
    await addItemToBill('Tea');
    await runBillCommand('Hold');
    await typeText('Name', 'Blue shirt');
    await press('Hold this bill');
    await addItemToBill('Soap');
    await phone.restart();

    await expectLabels('To pay: ₹40');
    await press('Held bills');
    await press(/^Blue shirt/);
    await expectLabels('To pay: ₹118');
  });

  it('discards a held bill only after confirmation', async () => {
    await openShop();
    await addItemToBill('Tea');
    await runBillCommand('Hold');
    await press('Hold this bill');
    await press('Held bills');
    await press('Discard Held bill');
    await press('Cancel');
    await press('Discard Held bill');
    await press('Discard');
    await expectText('Nothing is on hold');
  });

  it('clears the bill only after confirmation', async () => {
    await openShop();
    await addItemToBill('Tea');
    await runBillCommand('Clear bill');
    await press('Cancel');
    await expectLabels('To pay: ₹118');
    await runBillCommand('Clear bill');
    await press('Discard');
    await expectLabels('To pay: ₹0');
  });

  it('keeps the cart and the bill number when the storage write fails', async () => {
    const {phone} = await openShop();
    await addItemToBill('Tea');
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    phone.platform.storage.failsWrites = true;
    await press('Complete');
    await expectText(/The bill was not saved/);
    await expectLabels('To pay: ₹118');

    phone.platform.storage.failsWrites = false;
    errorLog.mockRestore();
    expect(await completeBill()).toBe('INV-A-00001');
  });
});

describe('lines', () => {
  it('opens the item form with an unknown code filled in, and returns with the item on the bill', async () => {
    const {phone} = await openShop();
    await press('Scan');
    await phone.scan('8901234567890');
    await press('Create item with this code');
    expect(await screen.findByLabelText('Code')).toHaveDisplayValue(
      '8901234567890',
    );

    await typeText('Item name', 'Ghee 200 ml');
    await typeText('Selling price', '165');
    await press('Save');
    await expectLabels('Increase Ghee 200 ml', 'To pay: ₹165');
  });

  it.each([
    ['Rock salt', 'Item name'],
    ['8904043901015', 'Code'],
  ])(
    'creates an item from the unmatched search "%s", and bills it',
    async (query, label) => {
      await openShop();
      await typeText('Search items', query);
      await press('Create a new item');
      expect(await screen.findByLabelText(label)).toHaveDisplayValue(query);
      await typeText('Item name', 'Rock salt');
      await typeText('Selling price', '28');
      await press('Save');
      await expectLabels('To pay: ₹28');
    },
  );

  it('flags a line that exceeds the stock, and still sells it', async () => {
    await openShop({item: {stockQty: '1'}});
    await addItemToBill('Tea');
    expect(screen.queryByText('Not enough stock')).toBeNull();
    await press('Increase Tea');
    await expectText('Not enough stock');
    expect(await completeBill()).toBe('INV-A-00001');
  });

  it('refuses a qty of 0 or with 4 decimal places, and removes the line', async () => {
    await openShop();
    await addItemToBill('Tea', '0');
    await expectText('Enter more than 0.');
    await typeText('Qty', '1.2345');
    await expectText('Use at most 3 digits after the point.');
    await press('Remove');
    await expectLabels('To pay: ₹0');
  });

  it('sells a loose item by amount from its tile', async () => {
    await openShop({item: {code: null, unit: 'kg', price: '80'}});
    await press(/^Tea/);
    await typeText('Or amount', '20');
    await press('Save');
    await expectText('× 0.25');
    await expectLabels('To pay: ₹20');
  });

  it('adds nothing when the quantity of a loose item is not confirmed, and keeps a confirmed one', async () => {
    await openShop({item: {code: null, unit: 'kg', price: '80'}});
    for (const [label, expectedTotal] of [
      ['Close', 0],
      ['Save', 80],
      ['Close', 80],
    ]) {
      await press(/^Tea/);
      await press(label);
      await expectLabels(`To pay: ₹${expectedTotal}`);
    }
  });

  it('does not render an unchanged line again', async () => {
    const {phone} = await openShop();
    await scanOntoBill(phone, '8901052000817', '8901030865275');
    // AppText creates its style array on every render.
    const {style} = (await screen.findByText('Tea')).props;
    await press('Increase Soap');
    await expectLabels('To pay: ₹198');
    expect(screen.getByText('Tea').props.style).toBe(style);
  });

  it('guides a new owner through a tax rate, an item and the first bill', async () => {
    const shop = await createStoreWithoutTaxRates();
    await startSignedInPhone(server, shop);
    await press('Add a tax rate');
    await press('Add GST rates');
    await expectText('GST 5%');
    await press('Next: add first item');
    await typeText('Item name', 'Salt');
    await typeText('Code', '8904043901015');
    await typeText('Selling price', '28');
    await selectOption('Tax rate', 'GST 5%');
    await press('Save');
    await expectText('Step 3 of 3: make your first bill');
    await makeBill('Salt');
    await press('New bill');
    await expectText('Ready for the next customer');
  });

  it('guides an owner without items to the item form', async () => {
    await startSignedInPhone(server, await createTestStore(server));
    await expectText('Step 2 of 3: add an item');
    await press('Add first item');
    await typeText('Item name', 'Bun');
    await typeText('Selling price', '10');
    await press('Save');
    await press(/^Bun/);
    expect(await completeBill()).toBe('INV-A-00001');
  });
});

describe('discounts', () => {
  it('refuses a price above the MRP and shows the savings of a lower one', async () => {
    await openShop({item: {mrp: '125'}});
    await addItemToBill('Tea');
    await openLine('Tea');
    await typeText('Price', '126');
    await press('Save');
    await expectText('Tea cannot be sold above its MRP of ₹125.');
    await typeText('Price', '110');
    await press('Save');
    await expectLabels('Total: ₹110', 'Customer saves: ₹15.00');
  });

  it("refuses a bill discount above the biller's limit and applies one at the limit", async () => {
    await openShop({
      role: 'biller',
      store: {maxBillerDiscountPercent: '10'},
      item: {price: '99.99'},
    });
    await addItemToBill('Tea', '3');
    await runBillCommand('Discount');
    await typeText('Discount', '11');
    await press('Apply');
    await expectText(/You can give at most 10% off/);
    await typeText('Discount', '10');
    await press('Apply');
    await expectLabels('Round-off: +₹0.03', 'Total: ₹270');
  });
});

describe('payment', () => {
  async function openPayment() {
    await addItemToBill('Tea');
    await press('Change, split or UPI QR');
  }

  async function pressKeys(digits) {
    for (const digit of digits) {
      await press(digit);
    }
  }

  it('shows change of 230 for 500 tendered on a bill of 270', async () => {
    await openShop({item: {price: '270'}});
    await openPayment();
    await pressKeys('500');
    await expectLabels('Change: ₹230');
    await completeBill();
    await expectLabels('Change: ₹230');
  });

  it('completes a split only when its parts cover the bill, after a QR code for the UPI part', async () => {
    const {shop, phone} = await openShop({store: {upiId: 'shop@okbank'}});
    await openPayment();
    await press('Split');
    await pressKeys('18');
    await press('Complete');
    await expectText('₹100 is still to be paid.');
    await press('UPI: ₹0');
    await press('₹100');
    await press('Show QR');
    await expectLabels('Scan to pay ₹100');

    expect(
      (await getSyncedBill(phone, shop, await completeBill())).payments,
    ).toEqual([
      {mode: 'cash', amount: '18.00'},
      {mode: 'upi', amount: '100.00'},
    ]);
  });

  it('asks for a customer on credit, then shows their dues and holds a biller to their limit', async () => {
    await openShop({role: 'biller', customer: {creditLimit: '200'}});
    await addItemToBill('Tea');
    await selectOption('Payment mode', 'Credit');
    await press('Complete');
    await typeText('Search by name or phone', '98765');
    await press(/^Asha Raman/);
    await completeBill();
    await press('New bill');

    await addItemToBill('Tea');
    await chooseCustomer('Asha Raman');
    await expectText('Owes ₹118 · Limit ₹200');
    await selectOption('Payment mode', 'Credit');
    await press('Complete');
    await expectText(/₹36 over the customer.s credit limit/);
    await selectOption('Payment mode', 'Cash');
    expect(await completeBill()).toBe('INV-A-00002');
  });
});

it('offers the existing customer when quick add gets a known phone number', async () => {
  await openShop();
  await press('Customer');
  await press('Add new customer');
  await typeText('Phone', '098765-43210');
  await press('Use Asha Raman');
  await expectLabels('Remove customer');
  await expectText('Asha Raman');
});
