import {screen} from '@testing-library/react-native';
import {readPrintedLines} from '../support/decodeEscPos';
import {
  createTestStore,
  press,
  setUpServer,
  startSignedInPhone,
  typeText,
} from '../support/phone';
import {addItemToBill, makeBill, runBillCommand} from '../support/phoneBilling';

const server = setUpServer();

async function openShop({shiftsEnabled = true, role = 'owner'} = {}) {
  const shop = await createTestStore(server, {shiftsEnabled});
  const item = await shop.addItem({name: 'Tea', price: '270', stockQty: '10'});
  return {shop, item, phone: await startSignedInPhone(server, shop, {role})};
}

async function enterOpeningCash(amount = '500') {
  await typeText('Opening cash', amount);
  await press('Start shift');
}

async function openShift() {
  await press('Open shift');
  await enterOpeningCash();
}

async function addCashEntry(label, amount, purpose) {
  await press(label);
  await typeText('Amount', amount);
  await typeText('What was it for?', purpose);
  await press('Save');
}

async function closeShift(countedCash) {
  await press('Close shift');
  await typeText('Counted cash', countedCash);
  await press('Save count and close');
}

it('gives change of 230, expects 770 and finds a shortage of 10, offline and across a restart', async () => {
  const {phone} = await openShop();
  await phone.setOnline(false);
  await addItemToBill('Tea');
  await press('Change, split or UPI QR');
  for (const digit of '500') {
    await press(digit);
  }
  await press('Complete');
  await enterOpeningCash();
  await screen.findByText('Bill done');
  expect(screen.getByLabelText('Change: ₹230')).toBeOnTheScreen();

  await phone.restart();
  await runBillCommand('Cash drawer');
  await closeShift('760');
  await screen.findByRole('button', {name: 'Open shift'});
  expect(screen.getByLabelText('Expected cash: ₹770')).toBeOnTheScreen();
  expect(screen.getByText('₹10 short')).toBeOnTheScreen();

  await phone.setOnline(true);
  await press('Past shifts');
  await press(/₹10 short/);
  await screen.findByText('Day summary');
  expect(await screen.findByLabelText('Expected cash: ₹770')).toBeOnTheScreen();
});

it('counts cash entries and a refund, and prints the day summary by payment mode offline', async () => {
  const {phone} = await openShop({role: 'biller'});
  await press('Settings');
  await press(/^Printer/);
  await press(/^Test printer/);
  await press('Back');
  await press('Bill');
  await phone.setOnline(false);
  await openShift();
  const billNo = await makeBill('Tea', {paymentLabel: 'UPI'});
  await press('New bill');
  await press('Bills');
  await press(new RegExp(billNo));
  for (const name of [
    'Return or exchange',
    'Select all',
    'Not needed',
    'Cash',
    'Refund ₹270',
    'New bill',
  ]) {
    await press(name);
  }

  await runBillCommand('Cash drawer');
  await addCashEntry('Cash in', '100', 'Change');
  await addCashEntry('Cash out', '50', 'Bank');
  await addCashEntry('Expense', '20', 'Tea');
  await closeShift('265');
  await screen.findByRole('button', {name: 'Open shift'});
  await press('Print summary');
  await screen.findByText('Sent to the printer.');

  const [, bytes] = phone.platform.printer.writeBytes.mock.calls[0];
  const text = readPrintedLines(bytes).join(' ').replace(/\s+/g, ' ');
  expect(text).toContain('Cash Refunds -270.00 Net -270.00');
  expect(text).toContain('UPI Sales 270.00 Net 270.00');
  expect(text).toContain('Expected cash 260.00 Counted cash 265.00 Extra 5.00');
  expect(screen.queryByLabelText('Past shifts')).toBeNull();
});

it('makes no bill when the question for the opening cash is dismissed', async () => {
  await openShop();
  await addItemToBill('Tea');
  await press('Complete');
  await screen.findByLabelText('Opening cash');
  await press('Close');

  await press('Complete');
  await enterOpeningCash('0');

  expect(await screen.findByText('INV-A-00001')).toBeOnTheScreen();
});

it('asks for the opening cash before a refund', async () => {
  const {shop, item} = await openShop();
  const {bill} = await shop.addSale({lines: [{item}]});
  await runBillCommand('Returns');
  for (const name of [
    'New return',
    new RegExp(bill.billNo),
    'Select all',
    'Not needed',
    'Refund ₹270',
  ]) {
    await press(name);
  }

  await enterOpeningCash();

  await press('New bill');
  await runBillCommand('Cash drawer');
  expect(await screen.findByLabelText('Expected cash: ₹230')).toBeOnTheScreen();
});

it('refuses an expense that is not a number or is more than the drawer holds', async () => {
  await openShop();
  await openShift();
  await runBillCommand('Cash drawer');

  await addCashEntry('Expense', '5,0', 'Tea');
  expect(await screen.findByText(/^Enter a number/)).toBeOnTheScreen();
  await typeText('Amount', '500.01');
  expect(await screen.findByText(/should hold only ₹500/)).toBeOnTheScreen();
});

it('lets an open shift be closed after the owner switches shifts off', async () => {
  const {shop, phone} = await openShop();
  await openShift();
  await shop.owner.patch(`/stores/${shop.store.id}`, {shiftsEnabled: false});
  await phone.client.syncOnce();

  await press('Close shift');
  await closeShift('500');

  await screen.findByText(/ – /);
  await press('Back');
  expect(screen.queryByText(/still open/)).toBeNull();
  expect(await makeBill('Tea')).toBe('INV-A-00001');
});

it('shows nothing about shifts in a store without them', async () => {
  await openShop({shiftsEnabled: false});
  await press('Bill options');
  await screen.findByText('Returns');
  expect(screen.queryByText(/shift|drawer/i)).toBeNull();
});
