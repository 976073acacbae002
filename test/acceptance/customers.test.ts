import {randomUUID} from 'node:crypto';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createCreditAccounts} from '../support/creditAccounts';
import {createGstin} from '../support/months/createDocumentRecorder';
import {
  createTestStore,
  expectLabels,
  expectText,
  pickDate,
  press,
  selectOption,
  setUpServer,
  startSignedInPhone,
  typeText,
} from '../support/phone';
import {getSyncedBill, makeBill} from '../support/phoneBilling';
import {startFakeKannel} from '../support/startFakeKannel';

let kannel;
const server = setUpServer(async () => {
  kannel = await startFakeKannel();
  return {environment: {SMS_GATEWAY_URL: kannel.url}};
});
afterAll(() => kannel.close());

/** Asha owes ₹500 from a sale 40 days ago. */
async function createShop(profile = {}) {
  const shop = await createTestStore(server, profile);
  const asha = await shop.addCustomer({
    phone: '+919876543210',
    optInOffers: true,
    creditLimit: '1000',
  });
  const accounts = await createCreditAccounts(shop);
  await accounts.addSale(40, asha, '500');
  return {shop, asha, accounts};
}

async function openCustomers(shop, role = 'owner') {
  const phone = await startSignedInPhone(server, shop, {role});
  await press('Customers');
  return phone;
}

async function openAsha(shop, role = 'owner') {
  const phone = await openCustomers(shop, role);
  await press(/^Asha Raman/);
  return phone;
}

function expectListedNames(...names) {
  return waitFor(() =>
    expect(
      screen
        .queryAllByText(/^(Asha Raman|Bala|Chitra)$/)
        .map(text => text.props.children),
    ).toEqual(names),
  );
}

async function pullCustomers(phone, shop) {
  await phone.client.syncOnce();
  return (await shop.owner.pull()).customers;
}

async function readSharedFile({platform: {sharing, files}}) {
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  const [{uri}] = sharing.shareFile.mock.calls.pop();
  return Buffer.from(files.contentByUri.get(uri)).toString();
}

function expectWhatsAppText(phone, pattern) {
  expect(phone.platform.sharing.openWhatsApp).toHaveBeenLastCalledWith({
    phone: '+919876543210',
    text: expect.stringMatching(pattern),
  });
}

describe('list', () => {
  it('searches by phone, and filters by dues, visits and consent', async () => {
    const {shop, accounts} = await createShop();
    const bala = await shop.addCustomer({name: 'Bala'});
    await shop.addCustomer({name: 'Chitra', phone: '+919000012345'});
    for (const ageInDays of [1, 2, 3]) {
      await accounts.addSale(ageInDays, bala, '400');
    }
    await openCustomers(shop);
    await expectListedNames('Asha Raman', 'Bala', 'Chitra');

    await press('With dues');
    await expectListedNames('Bala', 'Asha Raman');
    await press('Regular');
    await expectListedNames('Bala');
    await press('Opted in');
    await expectListedNames('Asha Raman');
    await press('All');
    await typeText('Search by name or phone', '90000');
    await expectListedNames('Chitra');
  });

  it('leads the owner to the offers, and to an offer for one customer', async () => {
    const {shop} = await createShop({smsEnabled: true});
    await openCustomers(shop);
    await press('Offers');
    await press('Back');
    await press(/^Asha Raman/);
    await press('Send offer');
    await expectText('Send to 1 customer');
  });
});

describe('form', () => {
  it('adds a business with an opening balance offline', async () => {
    const shop = await createTestStore(server);
    const phone = await openCustomers(shop);
    await phone.setOnline(false);
    await press('Add customer');
    await typeText('Name', 'Kaveri Traders');
    await typeText('Phone', '98765 43210');
    await typeText('Opening balance', '1250.50');
    await typeText('Credit limit', '1000');
    await typeText('GSTIN', createGstin('29'));
    await typeText('Address', '4 Market Road');
    await selectOption('State', 'Karnataka');
    await press('Save');
    await expectText('₹250.50 over the limit');

    await phone.setOnline(true);
    expect(await pullCustomers(phone, shop)).toMatchObject([
      {
        name: 'Kaveri Traders',
        phone: '+919876543210',
        balance: '1250.50',
        creditLimit: '1000.00',
        taxId: createGstin('29'),
        address: '4 Market Road',
        stateCode: '29',
      },
    ]);
  });

  it("refuses another customer's phone number and an invalid GSTIN, and asks before discarding", async () => {
    await openCustomers((await createShop()).shop);
    await press('Add customer');
    await typeText('Phone', '098765 43210');
    await typeText('GSTIN', '29AAACL1234A1Z0');
    await press('Save');
    await expectText('Asha Raman already has this phone number.');
    await expectText(/This GSTIN isn’t valid/);
    await press('Back');
    await expectText('Discard your changes?');
  });

  it("lets a biller edit a customer, without the owner's fields", async () => {
    const {shop} = await createShop();
    const phone = await openAsha(shop, 'biller');
    expect(screen.queryByText(/Opening balance|Send offer/)).toBeNull();
    await press('Edit customer');
    expect(screen.queryByLabelText('Credit limit')).toBeNull();
    await typeText('Phone', '');
    await press('Agrees to get offers by SMS');
    await press('Save');

    await expectLabels('Offers by SMS: Not agreed', 'Credit limit: ₹1,000');
    const [customer] = await pullCustomers(phone, shop);
    expect(customer).toMatchObject({
      optInOffers: false,
      creditLimit: '1000.00',
    });
    expect(customer.phone).toBeFalsy();
  });

  it("applies the price list that the owner chose to the customer's next bill", async () => {
    const {shop} = await createShop({
      capabilities: ['packUnits'],
      billPrefix: 'W',
    });
    await shop.addItem({
      priceRules: [{priceList: 'Wholesale', minQty: '0', price: '100'}],
    });
    const phone = await openAsha(shop);
    await press('Edit customer');
    await selectOption('Price list', 'Wholesale');
    await press('Save');
    await expectLabels('Price list: Wholesale');
    await press('Back');
    await press('Bill');

    const billNo = await makeBill('Tea 250 g', {customerName: 'Asha Raman'});
    expect(await getSyncedBill(phone, shop, billNo)).toMatchObject({
      grandTotal: '100.00',
    });
  });

  it('shows no GST fields outside India', async () => {
    await openCustomers(
      await createTestStore(server, {currency: 'GBP', state: 'Kent'}),
    );
    await press('Add customer');
    await expectLabels('Tax ID');
    expect(screen.queryByText(/GSTIN|State|Price list/)).toBeNull();
  });
});

describe('credit', () => {
  it('syncs once a payment that a biller collected offline with a double tap before a restart', async () => {
    const {shop} = await createShop();
    const phone = await openAsha(shop, 'biller');
    await phone.setOnline(false);
    await press('Collect payment');
    await typeText('Amount', '200');
    const button = screen.getByRole('button', {name: 'Collect ₹200'});
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await expectText('Saved, not synced yet');
    await press('WhatsApp');
    expectWhatsAppText(phone, /Received: ₹200.00\nBalance due: ₹300.00/);

    await phone.restart();
    await phone.setOnline(true);
    await phone.client.syncOnce();
    expect(await pullCustomers(phone, shop)).toMatchObject([
      {balance: '300.00'},
    ]);
  });

  it('keeps an overpayment as an advance', async () => {
    await openAsha((await createShop()).shop);
    await press('Collect payment');
    await press('Full dues ₹500');
    await expectLabels('After this payment: ₹0');
    await typeText('Amount', '600');
    await press('UPI');
    await press('Collect ₹600');
    await expectLabels('Paid by: UPI', 'After this payment: Advance ₹100');
    await press('Done');
    await expectText('Advance');
    expect(screen.queryByText('Remind on WhatsApp')).toBeNull();
  });

  it('lets the owner take an amount off the opening balance', async () => {
    const {shop} = await createShop();
    const phone = await openAsha(shop);
    await press(/^Opening balance/);
    await selectOption('Change', 'Take off their dues');
    await typeText('Amount', '120');
    await expectLabels('New balance: ₹380');
    await press('Save');
    await waitFor(() => expect(screen.queryByLabelText('Amount')).toBeNull());
    expect(await pullCustomers(phone, shop)).toMatchObject([
      {balance: '380.00'},
    ]);
  });

  it('counts a cancelled bill nowhere', async () => {
    const {shop, asha, accounts} = await createShop();
    await accounts.addSale(1, asha, '300');
    await openAsha(shop);
    await expectLabels('Visits: 2', 'Total spent: ₹800');
    const lastVisitLabel =
      screen.getByLabelText(/^Last visit/).props['aria-label'];
    await press('Statement');
    await press(/^Credit sale/);
    for (const label of ['Cancel bill', 'Billed twice', 'Yes, cancel bill']) {
      await press(label);
    }
    await expectText(/is cancelled$/);

    await press('Back');
    await expectLabels('Added: ₹0', 'Closing balance: ₹500');
    await press('Back');
    await expectLabels('Visits: 1', 'Total spent: ₹500');
    await waitFor(() =>
      expect(screen.queryByLabelText(lastVisitLabel)).toBeNull(),
    );
    await press('Back');
    await press(/^Dues by age/);
    await expectLabels('To collect: ₹500');
  });

  it('reminds by WhatsApp and by SMS', async () => {
    const phone = await openAsha(
      (await createShop({smsEnabled: true})).shop,
      'biller',
    );
    await press('Remind on WhatsApp');
    expectWhatsAppText(phone, /500/);

    await press('Remind by SMS');
    await press('Send reminder');
    await expectText('Reminder sent.');
    expect(kannel.requests).toHaveLength(1);
  });

  it('shows the ageing and shares it as a CSV file', async () => {
    const phone = await openCustomers((await createShop()).shop);
    await press(/^Dues by age/);
    await expectText('31–60 days: ₹500');
    await press('Export CSV');
    expect(await readSharedFile(phone)).toContain(
      '0.00,500.00,0.00,0.00,0.00,500.00',
    );
    await press('Over 90 days');
    await expectText('No customers in this group');
  });
});

describe('statement', () => {
  it('shows and shares the chosen dates', async () => {
    const {shop, asha, accounts} = await createShop();
    await accounts.addPayment(2, asha, '150');
    const phone = await openAsha(shop);
    await press('Statement');
    await expectLabels('Brought forward: ₹500', 'Closing balance: ₹350');
    await press('Pick dates');
    await pickDate('From', accounts.getDate(60));
    await expectLabels(
      'Brought forward: ₹0',
      'Added: ₹500',
      'Paid or returned: ₹150',
    );

    await press('WhatsApp');
    expectWhatsAppText(phone, /INV-A-00001.*Balance due: ₹350.00/s);
    await press('Export CSV');
    expect(await readSharedFile(phone)).toContain('Bill,INV-A-00001');
    await press('Share PDF');
    expect(await readSharedFile(phone)).toMatch(/^%PDF/);
  });

  it("shows the device's entries offline, and all entries after reconnecting", async () => {
    const phone = await openAsha((await createShop()).shop);
    await phone.setOnline(false);
    await press('Collect payment');
    await typeText('Amount', '50');
    await press('Collect ₹50');
    await press('Done');
    await press('Statement');
    await expectText(/The full statement needs a connection/);
    await expectText('Payment · Cash');
    await expectLabels('Balance now: ₹450');
    expect(screen.queryByText('Share PDF')).toBeNull();

    await phone.setOnline(true);
    await expectLabels('Closing balance: ₹450');
  });
});

it("undoes a mistyped payment from the statement's row", async () => {
  const {shop, asha, accounts} = await createShop();
  await accounts.addPayment(1, asha, '5000', {paymentMode: 'upi'});
  const phone = await openAsha(shop);
  await press('Statement');
  await press(/Payment/);
  await press('Undo this payment');
  await press('Pay back ₹5,000');
  expect(
    await screen.findByLabelText('After this payment: ₹500'),
  ).toBeOnTheScreen();
  await phone.client.syncOnce();

  const {entries} = await shop.owner.get(`/customers/${asha.id}/statement`, {
    from: accounts.getDate(0),
    to: accounts.getDate(-1),
  });
  expect(entries).toMatchObject([
    {kind: 'refund', paymentMode: 'upi', amount: '5000.00', balance: '500.00'},
  ]);
});

it('undoes a payment once when another device undid it first', async () => {
  const {shop, asha, accounts} = await createShop();
  await accounts.addPayment(1, asha, '200');
  const {entries} = await shop.owner.get(`/customers/${asha.id}/statement`, {
    from: accounts.getDate(1),
    to: accounts.getDate(1),
  });
  const phone = await openAsha(shop);
  await press('Statement');
  await press(/Payment/);
  await phone.setOnline(false);
  await press('Undo this payment');
  await press('Pay back ₹200');
  await press('Done');
  await shop.owner.push({
    customerEntries: [
      {
        id: randomUUID(),
        createdAt: new Date().toISOString(),
        customerId: asha.id,
        kind: 'refund',
        amount: '200',
        paymentMode: 'cash',
        paymentId: entries[0].id,
      },
    ],
  });

  await phone.setOnline(true);
  await phone.client.syncOnce();
  await expectLabels('Closing balance: ₹500');
  await press(/Payment/);
  await expectText('Payment undone');
  expect(screen.queryByText('Undo this payment')).toBeNull();

  await press('Done');
  await phone.setOnline(false);
  await expectLabels('Balance now: ₹500');
  expect(screen.queryByText(/Paid back/)).toBeNull();

  await press('Back');
  await press('Back');
  await press('Settings');
  await press(/Needs attention/);
  await expectText(/This payment has already been undone/);
  await expectText(/^₹200 · /);
});
