import {cancelBill} from '@counterfoil/client/features/outbox';
import {act, screen} from '@testing-library/react-native';
import {buildCreditNotePush} from '../support/buildCreditNotePush';
import {sellItem} from '../support/client';
import {
  createTestStore,
  press,
  pressHardwareBack,
  setUpServer,
  startSignedInPhone,
} from '../support/phone';
import {
  addCustomersWithOnePhone,
  addItemsWithOneCode,
} from '../support/server/seedNotices';
import {getNoticeDetails} from '../support/server/records';

const server = setUpServer();

let shop;
beforeEach(async () => {
  shop = await createTestStore(server);
});

async function openAttention() {
  await press(/^Settings/);
  await press(/Needs attention/);
}

function findEmptyState() {
  return screen.findByText(/it shows up here/);
}

it('merges two customers with one phone', async () => {
  await addCustomersWithOnePhone(shop);
  await startSignedInPhone(server, shop);
  await openAttention();
  await press('Merge as Meena');
  await press('Merge customers');

  await findEmptyState();
  const {customers} = await shop.owner.pull();
  expect(customers.filter(customer => !customer.mergedIntoId)).toMatchObject([
    {name: 'Meena', visitCount: 2, balance: '236.00'},
  ]);
});

it('opens the form of the item that lost its code, and resolves the notice', async () => {
  const item = await addItemsWithOneCode(shop);
  await startSignedInPhone(server, shop);
  await openAttention();
  await press('Open item');
  await screen.findByDisplayValue(item.name);
  await pressHardwareBack();
  await press('Mark as done');

  await findEmptyState();
  expect(await getNoticeDetails(shop)).toEqual([]);
});

it("opens a biller's rejected bill from the sync badge, and keeps it when a retry fails", async () => {
  const item = await shop.addItem();
  const phone = await startSignedInPhone(server, shop, {role: 'biller'});
  await phone.setOnline(false);
  const bill = await act(() => phone.dispatch(sellItem(item)));
  await shop.addSale({id: bill.id, lines: [{item, qty: '5'}]});
  await phone.setOnline(true);
  await act(() => phone.client.syncOnce());

  await press(/1 unsynced bill/);
  await screen.findByText(/already has a different copy/);
  await press('Try again');

  await screen.findByText(/refused it again/);
  expect(screen.getByText(`Bill ${bill.billNo}`)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Discard'})).toBeNull();
});

it('explains a cancellation that lost to a return, and discards it', async () => {
  const sale = await shop.addSale({lines: [{item: await shop.addItem()}]});
  const bill = await shop.owner.get(`/bills/${sale.bill.id}`);
  const phone = await startSignedInPhone(server, shop);
  await phone.setOnline(false);
  await act(() => phone.dispatch(cancelBill(bill, 'Billed twice')));
  await shop.owner.push(buildCreditNotePush(sale));
  await phone.setOnline(true);

  await openAttention();
  await screen.findByText(/has a return, so it wasn’t cancelled/);
  await press('Discard');
  await press('Discard change');
  expect(await findEmptyState()).toBeOnTheScreen();
});
