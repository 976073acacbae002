import {afterAll, beforeEach, expect, it} from 'vitest';
import {importFile} from '../../../../test/support/importFile';
import {
  createTestStore,
  startTestServer,
} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

let owner;
beforeEach(async () => {
  ({owner} = await createTestStore(server));
});

async function importCustomers(content) {
  await importFile(owner, content, {kind: 'customers'});
  return (await owner.pull()).customers;
}

it('imports a customer with an opening balance, not opted in to offers', async () => {
  expect(
    await importCustomers(
      'Party Name,Mobile,Balance\nAsha,098765-43210,"₹1,200.50"',
    ),
  ).toMatchObject([
    {
      name: 'Asha',
      phone: '+919876543210',
      balance: '1200.50',
      optInOffers: false,
    },
  ]);
});

it('opts a customer in when the file says so', async () => {
  expect(
    await importCustomers('Name,Accepts SMS Marketing\nAsha,yes'),
  ).toMatchObject([{optInOffers: true}]);
});

it("reads Tally's Cr balance of a customer as an advance", async () => {
  expect(
    await importCustomers('Particulars,Closing Balance\nAsha,300.00 Cr'),
  ).toMatchObject([{balance: '-300.00'}]);
});

it('adds the opening balance once', async () => {
  await importCustomers('Name,Phone,Balance\nAsha,9876543210,500');
  expect(
    await importCustomers('Name,Phone,Balance\nAsha R,+91 98765 43210,500'),
  ).toMatchObject([{name: 'Asha R', balance: '500.00'}]);
});

it.each([
  ['Name,Phone\nAsha,12345', {code: 'invalidValue', field: 'phone'}],
  [
    'Name,Phone\nAsha,9.19877E+11',
    {code: 'scientificNotation', field: 'phone'},
  ],
  ['Name,GSTIN\nAsha,33AAAAA0000A1Z0', {code: 'invalidValue', field: 'taxId'}],
])('skips the customer of %j and names the cause', async (content, issue) => {
  const {skippedRows} = await importFile(owner, content, {kind: 'customers'});
  expect(skippedRows).toMatchObject([{issues: [issue]}]);
});

it('imports a supplier once, with the opening balance', async () => {
  const content =
    'Vendor Name,State,Opening Balance\nKaveri Traders,32-Kerala,8000';
  await importFile(owner, content, {kind: 'suppliers'});
  await importFile(owner, content, {kind: 'suppliers'});
  expect((await owner.get('/suppliers')).rows).toMatchObject([
    {name: 'Kaveri Traders', stateCode: '32', balance: '8000.00'},
  ]);
});
