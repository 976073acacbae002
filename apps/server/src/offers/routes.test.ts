import {randomUUID} from 'node:crypto';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {buildCustomer} from '../../../../test/support/builders';
import {FakeSmsGateway} from '../../../../test/support/FakeSmsGateway';
import {
  createTestStore,
  signIn,
  startTestServer,
  waitUntil,
} from '../../../../test/support/server';
import {
  DLT_SETTINGS,
  PROMOTIONAL_TIME,
  waitForOfferResult,
} from '../../../../test/support/smsFixtures';

const PHONES = ['+919876543210', '+919876543211', '+919876543212'];
const LATE_EVENING = '2026-01-07T21:30+05:30';
const NEXT_MORNING = '2026-01-08T10:00+05:30';

const gateway = new FakeSmsGateway();
const server = await startTestServer({
  smsGateway: gateway,
  log: {level: 'silent'},
  settings: {smsLimits: {dailySegmentLimit: 10, allowedCountries: ['IN']}},
});
afterAll(() => server.close());
beforeEach(() => {
  gateway.reset();
  server.clock.setTime(PROMOTIONAL_TIME);
});

async function prepareOffer(
  customerOverrides = PHONES.map(phone => ({phone})),
) {
  const {owner} = await createTestStore(server, {smsEnabled: true});
  const customers = customerOverrides.map(overrides =>
    buildCustomer({
      optInOffers: true,
      updatedAt: '2026-01-01T00:00:00.000Z',
      ...overrides,
    }),
  );
  await owner.push({customers});
  const offer = {
    id: randomUUID(),
    text: '10% off rice',
    customerIds: customers.map(({id}) => id),
  };
  return {owner, customers, offer};
}

function getSentPhones() {
  return gateway.messages.map(message => message.to);
}

function getRecipientResults({recipients}) {
  return recipients.map(({state, errorCode}) => errorCode ?? state);
}

async function waitForResultNextMorning(owner, offer) {
  gateway.onMessage = () => {};
  server.clock.setTime(NEXT_MORNING);
  return waitForOfferResult(await signIn(server, owner.email), offer);
}

it('sends the message to each customer and records the results', async () => {
  const {owner, offer} = await prepareOffer();
  const text =
    'Test Stores: 10% off rice\nTo stop offers, tell us at the shop.';

  await owner.post('/offers', offer);

  expect(await waitForOfferResult(owner, offer)).toMatchObject({
    ...offer,
    message: text,
    state: 'sent',
    sentAt: expect.stringContaining('2026-01-07'),
    recipientCounts: {sent: 3},
  });
  expect(gateway.messages).toEqual(PHONES.map(to => ({to, text})));
});

it('sends once for concurrent and repeated requests', async () => {
  const {owner, offer} = await prepareOffer();

  await Promise.all([
    owner.post('/offers', offer),
    owner.post('/offers', offer),
  ]);
  await waitForOfferResult(owner, offer);
  await owner.post('/offers', offer);

  expect(getSentPhones()).toEqual(PHONES);
});

it('fills the DLT template', async () => {
  const {owner, offer} = await prepareOffer([{phone: PHONES[0]}]);
  await owner.put('/sms-settings', {dlt: DLT_SETTINGS});
  const text = '10% off on rice, oil and sugar this weekend';

  await owner.post('/offers', {...offer, text});

  expect(gateway.messages).toMatchObject([
    {
      text: `Test Stores: ${text}. Call us to opt out.`,
      dlt: {templateId: DLT_SETTINGS.templates.offer.id},
    },
  ]);
});

describe('recipients', () => {
  it('are skipped, with the reason, when they cannot be sent offers', async () => {
    const {owner, offer} = await prepareOffer([
      {phone: '+14155552671'},
      {phone: PHONES[1], optInOffers: false},
      {phone: null},
      {phone: PHONES[0]},
      {phone: '098765-43210'},
    ]);

    await owner.post('/offers', offer);

    expect(getRecipientResults(await waitForOfferResult(owner, offer))).toEqual(
      [
        'SMS_COUNTRY_NOT_ALLOWED',
        'SMS_NOT_OPTED_IN',
        'SMS_NO_PHONE',
        'sent',
        'SMS_DUPLICATE_PHONE',
      ],
    );
    expect(getSentPhones()).toEqual([PHONES[0]]);
  });

  it('are skipped when they opt out while the offer is being sent', async () => {
    const {owner, customers, offer} = await prepareOffer();
    gateway.onMessage = () =>
      owner.push({
        customers: [
          {...customers[2], optInOffers: false, updatedAt: PROMOTIONAL_TIME},
        ],
      });

    await owner.post('/offers', offer);

    expect(getRecipientResults(await waitForOfferResult(owner, offer))).toEqual(
      ['sent', 'sent', 'SMS_NOT_OPTED_IN'],
    );
    expect(getSentPhones()).toEqual(PHONES.slice(0, 2));
  });

  it('must include one who opted in', async () => {
    const {owner, offer} = await prepareOffer([
      {phone: PHONES[0], optInOffers: false},
    ]);

    await expect(owner.post('/offers', offer)).rejects.toMatchObject({
      code: 'SMS_NO_RECIPIENTS',
    });
    expect((await owner.get('/offers')).rows).toEqual([]);
  });
});

describe('a gateway failure', () => {
  it('gives 502 on the first message and keeps the offer for a retry', async () => {
    const {owner, offer} = await prepareOffer();
    gateway.isFailing = true;

    await expect(owner.post('/offers', offer)).rejects.toMatchObject({
      status: 502,
    });

    expect(await owner.get(`/offers/${offer.id}`)).toMatchObject({
      state: 'failed',
      recipientCounts: {failed: 3},
    });
  });

  it('is retried only for the recipients that failed', async () => {
    const {owner, offer} = await prepareOffer();
    gateway.onMessage = ({to}) => (gateway.isFailing = to === PHONES[1]);
    await owner.post('/offers', offer);
    expect(getRecipientResults(await waitForOfferResult(owner, offer))).toEqual(
      ['sent', 'SMS_GATEWAY_FAILED', 'sent'],
    );
    gateway.reset();

    await owner.post(`/offers/${offer.id}/retry`);

    expect((await waitForOfferResult(owner, offer)).state).toBe('sent');
    expect(getSentPhones()).toEqual([PHONES[1]]);
  });
});

describe('promotional hours', () => {
  it('delay an evening offer until 10:00', async () => {
    server.clock.setTime(LATE_EVENING);
    const {owner, offer} = await prepareOffer();

    expect(await owner.post('/offers', offer)).toMatchObject({
      state: 'queued',
      pauseReason: 'promotionalHours',
    });
    expect(getSentPhones()).toEqual([]);

    expect(await waitForResultNextMorning(owner, offer)).toMatchObject({
      state: 'sent',
      pauseReason: null,
    });
    expect(getSentPhones().sort()).toEqual(PHONES);
  });

  it('pause an offer that is being sent at 21:00', async () => {
    server.clock.setTime('2026-01-07T20:57+05:30');
    const {owner, offer} = await prepareOffer();
    gateway.onMessage = () => server.clock.setTime('2026-01-07T21:00+05:30');

    await owner.post('/offers', offer);
    await waitUntil(
      async () => (await owner.get(`/offers/${offer.id}`)).pauseReason,
    );

    expect(getSentPhones()).toEqual([PHONES[0]]);
    expect((await waitForResultNextMorning(owner, offer)).state).toBe('sent');
  });
});

it('leaves a tenth of the daily limit for bills and continues the next day', async () => {
  const {owner, offer} = await prepareOffer(
    Array.from({length: 10}, (_customer, index) => ({
      phone: `+91987654321${index}`,
    })),
  );

  await owner.post('/offers', offer);
  const pauseReason = await waitUntil(
    async () => (await owner.get(`/offers/${offer.id}`)).pauseReason,
  );
  expect(pauseReason).toBe('dailyLimit');
  expect(getSentPhones()).toHaveLength(9);

  await waitForResultNextMorning(owner, offer);
  expect(getSentPhones()).toHaveLength(10);
});

it('skips the queued recipients of a stopped offer', async () => {
  server.clock.setTime(LATE_EVENING);
  const {owner, offer} = await prepareOffer();
  await owner.post('/offers', offer);

  const stopped = await owner.post(`/offers/${offer.id}/stop`);

  expect(stopped).toMatchObject({
    pauseReason: null,
    recipientCounts: {queued: 0, skipped: 3},
  });
});

it('lists past offers in pages, newest first', async () => {
  const {owner, offer} = await prepareOffer([{phone: PHONES[0]}]);
  const ids = Array.from({length: 51}, () => randomUUID());
  gateway.isFailing = true;
  for (const id of ids) {
    await owner.request('POST', '/offers', {...offer, id});
  }

  const firstPage = await owner.get('/offers');
  const lastPage = await owner.get('/offers', {cursor: firstPage.nextCursor});

  expect([...firstPage.rows, ...lastPage.rows].map(({id}) => id)).toEqual(
    ids.reverse(),
  );
  expect(lastPage.nextCursor).toBeNull();
});
