import {screen} from '@testing-library/react-native';
import {press, selectOption, typeText} from './phone';

const BILL_NUMBER = /^[A-Z\d]{1,3}-[A-Z]+\d*-\d{5,}$/;

function matchPrefix(text: string) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** On the Bill screen, opens the editor of the line with this item name. */
export function openLine(name: string) {
  return press(matchPrefix(name));
}

/** On the Bill screen, searches for the item and adds it. qty replaces the line's quantity. */
export async function addItemToBill(name: string, qty?: string) {
  await typeText('Search items', name);
  await press(matchPrefix(name));
  if (qty) {
    await openLine(name);
    await typeText('Qty', qty);
    await press('Save');
  }
}

export async function chooseCustomer(name: string) {
  await press('Customer');
  await typeText('Search by name or phone', name);
  await press(matchPrefix(name));
}

/** Presses Complete and returns the bill number. Bill done stays open. */
export async function completeBill(): Promise<string> {
  await press('Complete');
  return (await screen.findByText(BILL_NUMBER)).props.children;
}

/** Bills one item from the Bill screen and returns the bill number. Bill done stays open. */
export async function makeBill(
  itemName: string,
  {qty = undefined, customerName = undefined, paymentLabel = undefined} = {},
) {
  await addItemToBill(itemName, qty);
  if (customerName) {
    await chooseCustomer(customerName);
  }
  if (paymentLabel) {
    await selectOption('Payment mode', paymentLabel);
  }
  return completeBill();
}

/** Opens the scanner from the Bill screen, shows it each code and returns. */
export async function scanOntoBill(phone, ...codes: string[]) {
  await press('Scan');
  for (const code of codes) {
    await phone.scan(code);
  }
  await press('Done');
}

/** Runs Discount, Hold, Table, Quotation or Clear bill. */
export async function runBillCommand(label: string) {
  await press('Bill options');
  await press(label);
}

/** Syncs the phone and returns the bill as the server stores it. */
export async function getSyncedBill(phone, shop, billNo: string) {
  await phone.client.syncOnce();
  const {rows} = await shop.owner.get('/bills');
  return shop.owner.get(`/bills/${rows.find(row => row.billNo === billNo).id}`);
}
