import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@counterfoil/domain/dates';
import {
  afterAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import {
  buildCancelledSale,
  buildSalesPush,
} from '../../../../test/support/builders';
import {FakeSmsGateway} from '../../../../test/support/FakeSmsGateway';
import {
  createTestStore,
  pullRow,
  signIn,
  signInAsBiller,
  startTestServer,
} from '../../../../test/support/server';
import {
  DLT_SETTINGS,
  PROMOTIONAL_TIME,
} from '../../../../test/support/smsFixtures';

const gateway = new FakeSmsGateway();
const server = await startTestServer({
  smsGateway: gateway,
  log: {level: 'silent'},
  settings: {smsLimits: {dailySegmentLimit: 4, allowedCountries: ['IN']}},
});
afterAll(() => server.close());
beforeEach(() => {
  gateway.reset();
  server.clock.setTime(PROMOTIONAL_TIME);
});

/** The bill's SMS has 2 segments. */
async function createSale({
  store = {},
  phone = '98765 43210',
  paymentMode = 'cash',
  targetServer = server,
} = {}) {
  const shop = await createTestStore(targetServer, {
    smsEnabled: true,
    ...store,
  });
  const customer = await shop.addCustomer({phone});
  const sale = await shop.addSale({
    lines: [{item: await shop.addItem()}],
    billNo: 'INV-A-00001',
    createdAt: PROMOTIONAL_TIME,
    customerId: customer.id,
    paymentMode,
  });
  return {
    shop,
    sale,
    sendBill: (query = '', user = shop.owner) =>
      user.request('POST', `/bills/${sale.bill.id}/sms${query}`),
    sendReminder: () =>
      shop.owner.request('POST', `/customers/${customer.id}/reminder`),
    getSmsState: async () => (await pullRow(shop, 'bills', sale.bill)).smsState,
  };
}

function createResendQuery() {
  return `?resendId=${randomUUID()}`;
}

describe('a bill', () => {
  it("is sent by a biller to the customer's number", async () => {
    const {shop, sendBill, getSmsState} = await createSale();

    const {body} = await sendBill('', await signInAsBiller(server, shop));

    expect(body).toEqual({smsState: 'sent'});
    expect(await getSmsState()).toBe('sent');
    expect(gateway.messages).toEqual([
      {to: '+919876543210', text: expect.stringContaining('Total: Rs 118.00')},
    ]);
  });

  it('gives 502 and smsState failed when the gateway fails, until a retry succeeds', async () => {
    const {sendBill, getSmsState} = await createSale();
    gateway.isFailing = true;
    expect(await sendBill()).toMatchObject({
      status: 502,
      body: {code: 'SMS_GATEWAY_FAILED'},
    });
    expect(await getSmsState()).toBe('failed');

    gateway.isFailing = false;
    await sendBill();

    expect(await getSmsState()).toBe('sent');
  });

  it('is sent once for concurrent and repeated requests', async () => {
    const {sendBill} = await createSale();

    await Promise.all([sendBill(), sendBill(), sendBill()]);
    const {body} = await sendBill();

    expect(body).toEqual({smsState: 'sent'});
    expect(gateway.messages).toHaveLength(1);
  });

  it('is sent again once for each resendId', async () => {
    const {sendBill} = await createSale();
    const query = createResendQuery();
    await sendBill();

    await sendBill(query);
    const {status} = await sendBill(query);

    expect(status).toBe(200);
    expect(gateway.messages).toHaveLength(2);
  });

  it.each([
    ['SMS_DISABLED', {store: {smsEnabled: false}}],
    ['SMS_NO_PHONE', {phone: null}],
    ['SMS_COUNTRY_NOT_ALLOWED', {phone: '+14155552671'}],
  ])('is refused with %s', async (code, options) => {
    const {sendBill} = await createSale(options);

    expect(await sendBill()).toMatchObject({status: 409, body: {code}});
    expect(gateway.messages).toEqual([]);
  });

  it('is refused once it is cancelled', async () => {
    const {shop, sale, sendBill} = await createSale();
    await shop.owner.push(buildSalesPush(buildCancelledSale(sale)));

    expect((await sendBill()).body.code).toBe('SMS_BILL_CANCELLED');
  });

  it('is refused by a server without a gateway, which tells its devices', async () => {
    const targetServer = await startTestServer();
    onTestFinished(() => targetServer.close());
    const {shop, sendBill} = await createSale({targetServer});

    expect((await sendBill()).body.code).toBe('SMS_UNAVAILABLE');
    expect((await shop.owner.pull()).store.smsAvailable).toBe(false);
  });
});

describe('the daily limit', () => {
  async function createSaleAtLimit() {
    const fixture = await createSale();
    await fixture.sendBill();
    await fixture.sendBill(createResendQuery());
    return fixture;
  }

  it('refuses further messages until the next day', async () => {
    const {shop, sendBill} = await createSaleAtLimit();
    expect(await sendBill(createResendQuery())).toMatchObject({
      status: 429,
      body: {code: 'SMS_DAILY_LIMIT'},
    });

    server.clock.advanceBy(DAY_MS);
    await sendBill(createResendQuery(), await signIn(server, shop.owner.email));

    expect(gateway.messages).toHaveLength(3);
  });

  it('applies to each store separately', async () => {
    await createSaleAtLimit();
    const {sendBill} = await createSale();

    expect((await sendBill()).status).toBe(200);
  });

  it('counts only the segments that the gateway accepted', async () => {
    const {shop, sendBill} = await createSale();
    await sendBill();
    gateway.isFailing = true;
    await sendBill(createResendQuery());

    expect(await shop.owner.get('/sms-settings')).toMatchObject({
      segmentCountToday: 2,
      dailySegmentLimit: 4,
    });
  });
});

describe('a store with DLT settings', () => {
  it('fills the approved template of each kind and sends its ids', async () => {
    const {shop, sendBill, sendReminder} = await createSale({
      paymentMode: 'credit',
    });
    await shop.owner.put('/sms-settings', {dlt: DLT_SETTINGS});
    const {templates, ...ids} = DLT_SETTINGS;

    await sendBill();
    await sendReminder();

    expect(gateway.messages).toMatchObject([
      {
        text: 'Dear Asha Raman, bill INV-A-00001 of 7 Jan 2026 is Rs 118. Test Stores',
        dlt: {...ids, templateId: templates.bill.id},
      },
      {
        text: 'Rs 118 is due at Test Stores.',
        dlt: {...ids, templateId: templates.reminder.id},
      },
    ]);
  });

  it('sends no free text when the template is missing', async () => {
    const {shop, sendBill} = await createSale();
    await shop.owner.put('/sms-settings', {
      dlt: {...DLT_SETTINGS, templates: {}},
    });

    expect((await sendBill()).body.code).toBe('SMS_TEMPLATE_MISSING');
  });
});

describe('a dues reminder', () => {
  it('is sent once a day', async () => {
    const {sendReminder} = await createSale({paymentMode: 'credit'});

    await sendReminder();
    const {body} = await sendReminder();

    expect(body).toEqual({smsState: 'sent', isRepeat: true});
    expect(gateway.messages).toMatchObject([
      {text: 'Dear Asha Raman, Rs 118 is due at Test Stores. Thank you.'},
    ]);
  });

  it('is refused when nothing is due', async () => {
    const {sendReminder} = await createSale();

    expect((await sendReminder()).body.code).toBe('SMS_NOTHING_DUE');
  });
});
