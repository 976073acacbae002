import {randomUUID} from 'node:crypto';
import {countSmsSegments, MAX_SMS_SEGMENTS} from '@counterfoil/domain/sms';
import {afterAll, beforeAll, expect, it} from 'vitest';
import {KannelSmsGateway} from '../../apps/server/src/sms/KannelSmsGateway';
import {createTestStore, startTestServer, waitUntil} from '../support/server';
import {DLT_SETTINGS, PROMOTIONAL_TIME} from '../support/smsFixtures';
import {readReceivedMessage} from './readReceivedMessage';
import {startKannel} from './startKannel';

let kannel;
let server;
let lastPhoneNumber = 9876543210;

beforeAll(async () => {
  kannel = await startKannel();
  server = await startTestServer({
    smsGateway: new KannelSmsGateway(kannel.url),
  });
  server.clock.setTime(PROMOTIONAL_TIME);
});
afterAll(async () => {
  await kannel?.close();
  await server?.close();
});

async function createShopWithCustomer() {
  const shop = await createTestStore(server, {smsEnabled: true});
  lastPhoneNumber += 1;
  const customer = await shop.addCustomer({
    phone: `+91${lastPhoneNumber}`,
    optInOffers: true,
  });
  return {
    shop,
    customer,
    sendOffer: text =>
      shop.owner.post('/offers', {
        id: randomUUID(),
        text,
        customerIds: [customer.id],
      }),
  };
}

function waitForMessage({phone}, encoding) {
  return waitUntil(() =>
    readReceivedMessage(kannel.getSmscLog(), phone, encoding),
  );
}

it('delivers a bill', async () => {
  const {shop, customer} = await createShopWithCustomer();
  const {bill} = await shop.addSale({
    lines: [{item: await shop.addItem({name: 'Tea & rusk [1+1]'})}],
    billNo: 'INV-A-00042',
    createdAt: PROMOTIONAL_TIME,
    customerId: customer.id,
  });

  expect(await shop.owner.post(`/bills/${bill.id}/sms`)).toEqual({
    smsState: 'sent',
  });

  expect(await waitForMessage(customer, 'utf-8')).toEqual({
    from: 'Counterfoil',
    segmentCount: 2,
    text: `Test Stores
Tax Invoice INV-A-00042, 7 Jan 2026
Tea & rusk [1+1] (1 pcs): 118.00
Total before tax: 100.00
CGST 9%: 9.00
SGST 9%: 9.00
Total: Rs 118.00
Paid in cash: 118.00`,
  });
});

it('delivers a Hindi offer', async () => {
  const {customer, sendOffer} = await createShopWithCustomer();

  await sendOffer('इस रविवार चावल और तेल पर ₹50 की छूट!');

  expect(await waitForMessage(customer, 'utf-16be')).toMatchObject({
    segmentCount: 2,
    text: 'Test Stores: इस रविवार चावल और तेल पर Rs 50 की छूट!\nऑफ़र बंद करने के लिए दुकान पर बताएँ।',
  });
});

it.each([
  ['Tamil', 'utf-16be', 'அரிசி தள்ளுபடி '.repeat(41)],
  ['GSM extension', 'utf-8', '[]'.repeat(360)],
])(
  'delivers the longest offer in %s characters uncut',
  async (_script, encoding, text) => {
    const {customer, sendOffer} = await createShopWithCustomer();

    const {message} = await sendOffer(text);

    expect(countSmsSegments(message)).toBe(MAX_SMS_SEGMENTS);
    expect(await waitForMessage(customer, encoding)).toMatchObject({
      text: message,
      segmentCount: MAX_SMS_SEGMENTS,
    });
  },
);

it("delivers a DLT template from the store's sender id", async () => {
  const {shop, customer, sendOffer} = await createShopWithCustomer();
  await shop.owner.put('/sms-settings', {dlt: DLT_SETTINGS});

  const {message} = await sendOffer('10% off rice');

  await expect
    .poll(kannel.getSmscLog, {timeout: 60_000})
    .toContain(`<TSTSTR ${customer.phone} text ${message}>`);
});
