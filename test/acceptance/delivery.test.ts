import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {PrinterError} from '../../apps/mobile/src/platform/types';
import {readPrintedLines} from '../support/decodeEscPos';
import {
  createTestStore,
  expectText,
  press,
  selectOption,
  setUpServer,
  startSignedInPhone,
  typeText,
} from '../support/phone';
import {addItemToBill, makeBill} from '../support/phoneBilling';
import {DLT_SETTINGS} from '../support/smsFixtures';
import {startFakeKannel} from '../support/startFakeKannel';

const ITEM_NAME = 'Tea 250 g';

let kannel;
const server = setUpServer(async () => {
  kannel = await startFakeKannel();
  return {
    environment: {SMS_GATEWAY_URL: kannel.url, SMS_ALLOWED_COUNTRIES: 'IN,LK'},
  };
});
afterAll(() => kannel.close());
beforeEach(() => {
  kannel.requests.length = 0;
  kannel.getStatus = () => 202;
});

async function openShop(profile = {}) {
  const shop = await createTestStore(server, {smsEnabled: true, ...profile});
  await shop.addItem({code: '8901030865278'});
  await shop.addCustomer({phone: '098765-43210'});
  return {shop, phone: await startSignedInPhone(server, shop)};
}

function createCustomerBill() {
  return makeBill(ITEM_NAME, {customerName: 'Asha Raman'});
}

async function pullBills({owner}) {
  return (await owner.pull()).bills;
}

describe('SMS', () => {
  it('acceptance check 9: a gateway failure sets smsState to failed and offers a retry', async () => {
    const {shop} = await openShop();
    await createCustomerBill();
    kannel.getStatus = () => 503;

    await press('Send SMS');
    await expectText('SMS failed. The SMS service did not take the message.');
    expect(await pullBills(shop)).toMatchObject([{smsState: 'failed'}]);

    kannel.getStatus = () => 202;
    await press('Retry SMS');
    await expectText('SMS sent.');
    expect(await pullBills(shop)).toMatchObject([{smsState: 'sent'}]);
  });

  it('sends once for a double tap', async () => {
    await openShop();
    const billNo = await createCustomerBill();
    const button = screen.getByRole('button', {name: 'Send SMS'});

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await press('Resend SMS');

    await expectText('Send this bill again?');
    expect(kannel.requests).toMatchObject([
      {to: '+919876543210', text: expect.stringContaining(billNo)},
    ]);
  });

  it('is queued offline, survives a restart and goes out after the bill syncs', async () => {
    const {shop, phone} = await openShop();
    await phone.setOnline(false);
    await createCustomerBill();

    await press('Send SMS');
    await expectText(/^The SMS is waiting/);
    await phone.restart();
    await phone.setOnline(true);

    await waitFor(async () =>
      expect(await pullBills(shop)).toMatchObject([{smsState: 'sent'}]),
    );
    expect(kannel.requests).toHaveLength(1);
  });

  it.each([
    [false, 'SMS is off. The owner can turn it on in Settings.'],
    [true, 'SMS needs a customer with a phone number.'],
  ])(
    'is disabled for a walk-in sale with smsEnabled %s: "%s"',
    async (smsEnabled, reason) => {
      await openShop({smsEnabled});

      await makeBill(ITEM_NAME);

      await expectText(reason);
      expect(screen.getByRole('button', {name: 'Send SMS'})).toBeDisabled();
    },
  );

  it('is switched on with a DLT registration in Settings', async () => {
    const {shop} = await openShop({smsEnabled: false});
    const {
      senderId,
      entityId,
      templates: {offer},
    } = DLT_SETTINGS;
    await press('Settings');
    await press(/^SMS/);

    await press(/^Send bills and offers by SMS/);
    await press(/^Use my DLT registration/);
    await typeText('Sender ID (header)', senderId);
    await typeText('Entity ID', entityId);
    await typeText('Template ID', offer.id);
    await typeText('Approved text', offer.text);
    await press('Save');

    await expectText('Saved');
    expect((await shop.owner.get('/sms-settings')).dlt).toEqual({
      senderId,
      entityId,
      templates: {offer},
    });
    expect((await shop.owner.pull()).store.smsEnabled).toBe(true);
  });
});

it('opens WhatsApp offline with the bill text and the international number', async () => {
  const {phone} = await openShop();
  await phone.setOnline(false);
  await createCustomerBill();

  await press('WhatsApp');

  expect(phone.platform.sharing.openWhatsApp.mock.calls).toEqual([
    [{phone: '+919876543210', text: expect.stringContaining('Total: ₹118.00')}],
  ]);
});

it('asks for a connection for the PDF of an unsynced bill, then shows and shares it', async () => {
  const {phone} = await openShop();
  await phone.setOnline(false);
  const uri = `file:///cache/${await makeBill(ITEM_NAME)}.pdf`;

  await press('Share PDF');
  await expectText(/^The PDF needs a connection/);
  await phone.setOnline(true);
  await press('Retry');
  expect(await screen.findByTestId('pdf-view')).toHaveTextContent(uri);
  await press('Share');

  expect(phone.platform.sharing.shareFile).toHaveBeenCalledWith({
    uri,
    mimeType: 'application/pdf',
  });
  expect(
    Buffer.from(phone.platform.files.contentByUri.get(uri)).toString('latin1'),
  ).toMatch(/^%PDF-.*%%EOF\n$/s);
});

it('shows a UPI QR code for the amount to pay', async () => {
  await openShop({upiId: 'shop@okbank'});
  await addItemToBill(ITEM_NAME);

  await selectOption('Payment mode', 'UPI');
  await press('Show QR');

  expect(await screen.findByLabelText('Scan to pay ₹118')).toBeOnTheScreen();
});

describe('printing', () => {
  async function openShopWithPrinter() {
    const {shop, phone} = await openShop();
    await press('Settings');
    await press(/^Printer/);
    await press(/^Test printer/);
    await press('80 mm');
    await press('Print every new bill');
    return {shop, phone, writeBytes: phone.platform.printer.writeBytes};
  }

  it('sends a test page to the chosen printer, transliterated when text cannot be drawn', async () => {
    const {writeBytes} = await openShopWithPrinter();

    await press('Test print');

    await expectText('Sent to the printer.');
    const [[address, bytes]] = writeBytes.mock.calls;
    expect(address).toBe('00:11:22:33:44:55');
    expect(readPrintedLines(bytes)).toContain(
      'hindi'.padEnd(38) + '1234567890',
    );
  });

  it('prints a new bill automatically and reprints it, offline', async () => {
    const {phone, writeBytes} = await openShopWithPrinter();
    await phone.setOnline(false);
    await phone.restart();

    await makeBill(ITEM_NAME);
    await expectText('Sent to the printer.');
    await press('Print');

    await waitFor(() => expect(writeBytes).toHaveBeenCalledTimes(2));
    const [receipt, reprint] = writeBytes.mock.calls.map(([, bytes]) =>
      readPrintedLines(bytes),
    );
    expect(receipt).toContain('Total'.padEnd(39) + 'Rs 118.00');
    expect(reprint).toEqual(receipt);
  });

  it('reports a printer fault and keeps the sale', async () => {
    const {shop, writeBytes} = await openShopWithPrinter();
    writeBytes.mockRejectedValue(new PrinterError('bluetoothOff'));
    await press('Back');
    await press('Bill');

    const billNo = await makeBill(ITEM_NAME);

    await expectText('Bluetooth is off. Turn it on and try again.');
    await expectText('Synced');
    expect(await pullBills(shop)).toMatchObject([{billNo}]);
  });
});

it('sends an offer to an audience, retries after a gateway failure and lists it', async () => {
  const shop = await createTestStore(server, {smsEnabled: true});
  // The server has the real clock, and Sri Lankan numbers have no promotional hours.
  const buyer = await shop.addCustomer({
    phone: '+94712345670',
    optInOffers: true,
  });
  await shop.addCustomer({
    name: 'Bala',
    phone: '+94712345671',
    optInOffers: true,
  });
  await shop.addSale({
    customerId: buyer.id,
    lines: [{item: await shop.addItem()}],
  });
  const message =
    'Test Stores: 10% off rice\nTo stop offers, tell us at the shop.';
  await startSignedInPhone(server, shop);
  await press('Settings');
  await press(/^SMS/);
  await press('Offers');
  await press('New offer');
  await press('Highest spend');
  await press('Continue');
  await typeText('Your offer', '10% off rice');
  await expectText(message);
  kannel.getStatus = () => (kannel.requests.length === 1 ? 503 : 202);

  await press('Send to 1 customer');
  await press('Retry 1 failed message');
  await expectText('Sent 1');
  await press('Back');

  await expectText('10% off rice');
  expect(kannel.requests).toMatchObject(
    Array(2).fill({to: buyer.phone, text: message}),
  );
});
