import {randomUUID} from 'node:crypto';
import {screen, waitFor} from '@testing-library/react-native';
import {buildCreditNotePush} from '../support/buildCreditNotePush';
import {
  createTestStore,
  pickDate,
  press,
  setUpServer,
  startSignedInPhone,
  typeText,
} from '../support/phone';
import {makeBill} from '../support/phoneBilling';
import {getStockQty} from '../support/server/records';

const OLD_SALE_TIME = '2025-03-10T05:00:00.000Z';
const DEVICE_ONLY_MESSAGE = /only the bills on this device/;

const server = setUpServer();

async function createShop() {
  const shop = await createTestStore(server);
  const item = await shop.addItem({stockQty: '10'});
  const addSale = (overrides = {}) =>
    shop.addSale({lines: [{item}], ...overrides});
  return {shop, item, addSale};
}

function expectListedBills(...billNumbers) {
  return waitFor(() =>
    expect(
      screen.queryAllByText(/^\w+-\w+-\d{5}$/).map(text => text.props.children),
    ).toEqual(billNumbers),
  );
}

async function openBill(billNo) {
  await press('Bills');
  await press(new RegExp(billNo));
}

async function cancelOpenBill() {
  await press('Cancel bill');
  await press('Billed twice');
  await press('Yes, cancel bill');
  await screen.findByText(/is cancelled$/);
}

it('lowers stock from 10 to 7 with a sale of 3, and restores it when the bill is cancelled', async () => {
  const {shop, item} = await createShop();
  async function expectStock(expectedQty) {
    await press('Items');
    expect(
      await screen.findByText(new RegExp(`\\b${expectedQty} pcs`)),
    ).toBeOnTheScreen();
    await waitFor(async () =>
      expect(Number(await getStockQty(shop, item))).toBe(expectedQty),
    );
    await press('Bill');
  }
  await startSignedInPhone(server, shop);

  const billNo = await makeBill(item.name, {qty: '3'});
  await press('New bill');
  await expectStock(7);

  await openBill(billNo);
  await cancelOpenBill();
  await press('Back');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  await press('Back');
  await expectStock(10);
});

it('filters bills by counter and date, and searches all dates', async () => {
  const {shop, addSale} = await createShop();
  const van = await shop.owner.post('/counters', {
    id: randomUUID(),
    name: 'Van',
  });
  const {bill: oldBill} = await addSale({createdAt: OLD_SALE_TIME});
  const {bill: frontBill} = await addSale();
  const {bill: vanBill} = await addSale({counterId: van.id});
  await startSignedInPhone(server, shop);

  await press('Bills');
  await expectListedBills(vanBill.billNo, frontBill.billNo);
  expect(await screen.findByLabelText('2 bills: ₹236')).toBeOnTheScreen();

  await typeText('Bill number or customer', oldBill.billNo);
  await expectListedBills(oldBill.billNo);
  await typeText('Bill number or customer', '');

  await press('Pick dates');
  await pickDate('From', '2025-03-01');
  await expectListedBills(vanBill.billNo, frontBill.billNo, oldBill.billNo);

  await press('Filters');
  await press('Van');
  await press('Done');
  await expectListedBills(vanBill.billNo);
  expect(await screen.findByLabelText('1 bill: ₹118')).toBeOnTheScreen();
});

it("lists only the device's bills offline and says so, then all bills after reconnecting", async () => {
  const {shop, item, addSale} = await createShop();
  const {bill: oldBill} = await addSale({createdAt: OLD_SALE_TIME});
  const phone = await startSignedInPhone(server, shop);
  await phone.setOnline(false);
  const billNo = await makeBill(item.name);
  await press('New bill');

  await press('Bills');
  await press('Pick dates');
  await pickDate('From', '2025-03-01');
  await expectListedBills(billNo);
  expect(screen.getByText(DEVICE_ONLY_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();

  await phone.setOnline(true);
  await expectListedBills(billNo, oldBill.billNo);
  await waitFor(() => expect(screen.queryByText('Not synced yet')).toBeNull());
  expect(screen.queryByText(DEVICE_ONLY_MESSAGE)).toBeNull();
  expect(await screen.findByLabelText('2 bills: ₹236')).toBeOnTheScreen();
});

it('reverts an offline cancellation of a bill that was returned elsewhere, and says why', async () => {
  const {shop, addSale} = await createShop();
  const sale = await addSale();
  const phone = await startSignedInPhone(server, shop);
  await phone.setOnline(false);
  await openBill(sale.bill.billNo);
  await cancelOpenBill();
  await shop.owner.push(buildCreditNotePush(sale));

  await phone.setOnline(true);

  expect(
    await screen.findByRole('alert', {
      name: new RegExp(`${sale.bill.billNo}.*return`),
    }),
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByRole('button', {name: 'Cancel bill'})).toBeDisabled(),
  );
  expect(screen.queryByText('Cancelled')).toBeNull();
});

it('shows a biller the bills without their total or a cancel button', async () => {
  const {shop, addSale} = await createShop();
  const {bill} = await addSale();
  await startSignedInPhone(server, shop, {role: 'biller'});

  await openBill(bill.billNo);
  expect(await screen.findByLabelText('Total: ₹118.00')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel bill')).toBeNull();
  await press('Back');
  await expectListedBills(bill.billNo);
  expect(screen.queryByText('1 bill')).toBeNull();
});

it('shows who made a bill', async () => {
  const {shop, addSale} = await createShop();
  const {bill} = await addSale();
  await startSignedInPhone(server, shop, {role: 'biller'});
  await openBill(bill.billNo);

  expect(
    await screen.findByLabelText(`Billed by: ${shop.owner.email}`),
  ).toBeOnTheScreen();
});
