import {beforeEach, expect, it} from 'vitest';
import {setUpWebApp} from '../support/browser';
import {FakeSmsGateway} from '../support/FakeSmsGateway';
import {createTestStore} from '../support/server';
import {PROMOTIONAL_TIME} from '../support/smsFixtures';

const gateway = new FakeSmsGateway();
const {server, openPage} = await setUpWebApp({smsGateway: gateway});
beforeEach(() => gateway.reset());

/** Asha is a regular, Bala last came in November, Chitra has bought nothing and Dev has not opted in. */
async function openNewOffer(time = PROMOTIONAL_TIME) {
  server.clock.setTime(time);
  const shop = await createTestStore(server, {smsEnabled: true});
  const item = await shop.addItem();
  const recentVisits = Array(3).fill('2026-01-06T06:30:00.000Z');
  const visitsByName = {
    Asha: recentVisits,
    Bala: ['2025-11-01T06:30:00.000Z'],
    Chitra: [],
    Dev: recentVisits,
  };
  for (const [index, [name, visits]] of Object.entries(
    visitsByName,
  ).entries()) {
    const customer = await shop.addCustomer({
      name,
      phone: `+91987654321${index}`,
      optInOffers: name !== 'Dev',
    });
    for (const createdAt of visits) {
      await shop.addSale({customerId: customer.id, createdAt, lines: [{item}]});
    }
  }
  return openPage({user: shop.owner, path: '/offers/new'});
}

async function sendToAllCustomers(page) {
  await page.getByRole('radio', {name: 'Everyone'}).click();
  await page.getByLabel('Your offer').fill('₹50 off rice');
  await page
    .getByText(
      'Test Stores: Rs 50 off rice To stop offers, tell us at the shop.',
    )
    .waitFor();
  await page.getByRole('button', {name: 'Send to 3 customers'}).click();
}

it('selects the customers of each audience who opted in', async () => {
  const page = await openNewOffer();
  const namesByAudience = {
    Regular: ['Asha'],
    'Highest spend': ['Asha', 'Bala'],
    'Not seen lately': ['Bala'],
    Everyone: ['Asha', 'Bala', 'Chitra'],
  };
  const selectedRows = page
    .getByRole('row')
    .filter({has: page.getByRole('checkbox', {checked: true})});

  for (const [name, customerNames] of Object.entries(namesByAudience)) {
    await page.getByRole('radio', {name}).click();

    await expect
      .poll(() => selectedRows.allTextContents(), {timeout: 30_000})
      .toEqual(
        customerNames.map(customerName =>
          expect.stringContaining(customerName),
        ),
      );
  }
});

it('sends an offer, retries the recipient that failed and lists the result', async () => {
  const page = await openNewOffer();
  gateway.onMessage = () => (gateway.isFailing = gateway.messages.length === 2);
  await sendToAllCustomers(page);
  await page.getByText('Sent 2 · Failed 1').waitFor();
  await page.getByText('Partly sent').waitFor();
  gateway.reset();

  await page.getByRole('button', {name: 'Retry 1 failed message'}).click();
  await page.getByText('Sent 3').waitFor();
  await page.getByRole('link', {name: 'Offers'}).click();

  await page.getByRole('row', {name: /₹50 off rice.*Sent 3/}).waitFor();
  expect(gateway.messages).toHaveLength(1);
});

it('holds an evening offer until the morning and lets the owner stop it', async () => {
  const page = await openNewOffer('2026-01-07T22:00+05:30');
  await sendToAllCustomers(page);
  await page.getByText('Waiting 3').waitFor();
  await page.getByText('This one will go out by itself at 10 am.').waitFor();

  await page.getByRole('button', {name: 'Stop sending'}).click();
  await page
    .getByLabel('Stop this offer?')
    .getByRole('button', {name: 'Stop sending'})
    .click();

  await page.getByText('Skipped 3').waitFor();
  await page.getByText('Not sent').waitFor();
  expect(gateway.messages).toEqual([]);
});
