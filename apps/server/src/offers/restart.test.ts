import {randomUUID} from 'node:crypto';
import {expect, it, onTestFinished} from 'vitest';
import {buildCustomer} from '../../../../test/support/builders';
import {FakeSmsGateway} from '../../../../test/support/FakeSmsGateway';
import {
  createTestStore,
  createUserClient,
  startTestServer,
  waitUntil,
} from '../../../../test/support/server';
import {startServerProcess} from '../../../../test/support/server/startServerProcess';
import {waitForOfferResult} from '../../../../test/support/smsFixtures';
import {startFakeKannel} from '../../../../test/support/startFakeKannel';
import {SMS_ATTEMPT_LEASE_MS} from '../sms/SmsGateway';

// The child process has the real clock, and Sri Lankan numbers have no promotional hours.
const PHONES = ['+94712345670', '+94712345671', '+94712345672', '+94712345673'];

it('finishes an offer after the server is killed, and sends to nobody twice', async () => {
  const kannel = await startFakeKannel();
  onTestFinished(() => kannel.close());
  kannel.getStatus = ({to}) => (to === PHONES[1] ? new Promise(() => {}) : 202);
  const firstServer = await startServerProcess({
    environment: {SMS_GATEWAY_URL: kannel.url, SMS_ALLOWED_COUNTRIES: 'LK'},
  });
  onTestFinished(() => firstServer.close());
  const {owner} = await createTestStore(firstServer, {smsEnabled: true});
  const customers = PHONES.map(phone =>
    buildCustomer({phone, optInOffers: true}),
  );
  await owner.push({customers});
  const offer = await owner.post('/offers', {
    id: randomUUID(),
    text: 'Sale',
    customerIds: customers.map(({id}) => id),
  });
  await waitUntil(() => kannel.requests.length === 2);

  await firstServer.kill('SIGKILL');
  const smsGateway = new FakeSmsGateway();
  const secondServer = await startTestServer({
    databaseUrl: firstServer.databaseUrl,
    smsGateway,
    settings: {smsLimits: {dailySegmentLimit: 100, allowedCountries: ['LK']}},
  });
  onTestFinished(() => secondServer.close());
  secondServer.clock.advanceBy(SMS_ATTEMPT_LEASE_MS);

  const {recipients} = await waitForOfferResult(
    createUserClient(secondServer, owner),
    offer,
  );
  expect(recipients.map(({state}) => state)).toEqual([
    'sent',
    'unconfirmed',
    'sent',
    'sent',
  ]);
  expect(smsGateway.messages.map(({to}) => to)).toEqual(PHONES.slice(2));
});
