import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, expect, it} from 'vitest';
import {
  buildPurchase,
  buildPurchaseReturn,
} from '../../../../test/support/purchaseBuilders';
import {
  createTestStore,
  startTestServer,
} from '../../../../test/support/server';

let server;
let owner;
let item;

beforeAll(async () => {
  server = await startTestServer();
  const shop = await createTestStore(server);
  owner = shop.owner;
  item = await shop.addItem();
});
afterAll(() => server.close());

function addSupplier(profile) {
  return owner.put(`/suppliers/${randomUUID()}`, profile);
}

function buildPayment(overrides = {}) {
  return {
    id: randomUUID(),
    amount: '300',
    paymentMode: 'upi',
    date: '2026-01-06',
    ...overrides,
  };
}

it("finds a purchase's supplier by name in any letter case", async () => {
  const {id} = await addSupplier({name: 'Anand Agencies'});
  const purchase = await owner.post(
    '/purchases',
    buildPurchase([{item}], {supplier: ' anand AGENCIES '}),
  );
  expect(purchase).toMatchObject({supplierId: id, supplier: 'Anand Agencies'});
});

it('sums the opening balance, purchases, returns and payments', async () => {
  const {id, name} = await addSupplier({
    name: 'Balaji Foods',
    openingBalance: '100',
  });
  const purchase = await owner.post(
    '/purchases',
    buildPurchase([{item}], {supplier: name}),
  );
  await owner.post(
    '/purchases',
    buildPurchaseReturn(purchase, [{item, qty: '5'}]),
  );
  await owner.post(`/suppliers/${id}/payments`, buildPayment());

  expect((await owner.get('/suppliers')).rows).toContainEqual(
    expect.objectContaining({id, balance: '550.00'}),
  );
  expect((await owner.get(`/suppliers/${id}/entries`)).rows).toMatchObject([
    {kind: 'payment', amount: '-300.00', balance: '550.00'},
    {kind: 'return', amount: '-250.00', balance: '850.00'},
    {kind: 'purchase', amount: '1000.00', balance: '1100.00'},
  ]);
});

it('owes nothing for a purchase and a return that were settled at once', async () => {
  const purchase = await owner.post(
    '/purchases',
    buildPurchase([{item}], {supplier: 'Cash Mart', paymentMode: 'cash'}),
  );
  await owner.post(
    '/purchases',
    buildPurchaseReturn(purchase, [{item, qty: '5'}], {paymentMode: 'cash'}),
  );
  expect(
    (await owner.get(`/suppliers/${purchase.supplierId}/entries`)).rows,
  ).toMatchObject([
    {kind: 'refund', balance: '0.00'},
    {kind: 'return', balance: '-250.00'},
    {kind: 'payment', balance: '0.00'},
    {kind: 'purchase', balance: '1000.00'},
  ]);
});

it('applies a retried payment once and refuses its id with another amount', async () => {
  const path = `/suppliers/${(await addSupplier({name: 'Devi Stores'})).id}/payments`;
  const payment = buildPayment();
  await owner.post(path, payment);
  expect((await owner.post(path, payment)).balance).toBe('-300.00');
  await expect(
    owner.post(path, {...payment, amount: '1'}),
  ).rejects.toMatchObject({code: 'ID_CONFLICT'});
});

it("refuses another supplier's name", async () => {
  await addSupplier({name: 'Everest Spices'});
  await expect(addSupplier({name: 'everest spices'})).rejects.toMatchObject({
    code: 'SUPPLIER_NAME_TAKEN',
  });
});

it('refuses a GSTIN with a wrong check character', async () => {
  await expect(
    addSupplier({name: 'Fine Oils', taxId: '27AAPFU0939F1ZW'}),
  ).rejects.toMatchObject({status: 400});
});

it("answers 404 for another store's supplier", async () => {
  const {id} = await addSupplier({name: 'Ganga Dairy'});
  const {owner: otherOwner} = await createTestStore(server);
  await expect(
    otherOwner.get(`/suppliers/${id}/entries`),
  ).rejects.toMatchObject({status: 404});
  await expect(
    otherOwner.post(`/suppliers/${id}/payments`, buildPayment()),
  ).rejects.toMatchObject({status: 404});
});

it('writes each change to the audit log', async () => {
  const name = 'Hari Traders';
  const {supplierId} = await owner.post(
    '/purchases',
    buildPurchase([{item}], {supplier: name, paymentMode: 'bank'}),
  );
  await owner.put(`/suppliers/${supplierId}`, {name, openingBalance: '75'});
  const entries = await server.db
    .selectFrom('auditEntry')
    .selectAll()
    .where('storeId', '=', owner.member.storeId)
    .where('entityName', '=', name)
    .orderBy('id')
    .execute();
  expect(entries).toMatchObject([
    {entity: 'supplier', action: 'create'},
    {entity: 'purchase', newValues: {total: '1000.00'}},
    {entity: 'supplierPayment', newValues: {amount: '1000.00'}},
    {
      entity: 'supplier',
      oldValues: {openingBalance: '0.00'},
      newValues: {openingBalance: '75'},
    },
  ]);
});
