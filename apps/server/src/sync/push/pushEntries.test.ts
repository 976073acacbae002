import {randomUUID} from 'node:crypto';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {
  createTestStore,
  pullRow,
  pushForRejectionCodes,
  signInAsBiller,
  startTestServer,
} from '../../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

let shop, biller, customer;
beforeEach(async () => {
  shop = await createTestStore(server);
  biller = await signInAsBiller(server, shop);
  customer = await shop.addCustomer();
});

function buildEntry(fields) {
  return {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    amount: '500',
    ...fields,
  };
}

it('derives a balance from the opening entry, credit sales and payments, each counted once', async () => {
  const customerId = customer.id;
  const payment = buildEntry({
    customerId,
    kind: 'payment',
    paymentMode: 'upi',
    amount: '200',
  });
  await biller.push({customerEntries: [payment, payment]});
  await shop.owner.push({
    customerEntries: [buildEntry({customerId, kind: 'opening'}), payment],
  });
  await shop.addSale({
    customerId,
    lines: [{item: await shop.addItem()}],
    payments: [
      {mode: 'cash', amount: '100'},
      {mode: 'credit', amount: '18'},
    ],
  });
  expect((await pullRow(shop, 'customers', customer)).balance).toBe('318.00');
});

it.each(['opening', 'refund'])("refuses a biller's %s entry", async kind => {
  const customerEntries = [
    buildEntry({customerId: customer.id, kind, paymentMode: 'cash'}),
  ];
  expect(await pushForRejectionCodes(biller, {customerEntries})).toEqual([
    'FORBIDDEN',
  ]);
});

it('adds a refund to the balance once, and records it in the audit log', async () => {
  const refund = buildEntry({
    customerId: customer.id,
    kind: 'refund',
    paymentMode: 'cash',
  });
  await shop.owner.push({customerEntries: [refund, refund]});

  expect((await pullRow(shop, 'customers', customer)).balance).toBe('500.00');
  const {rows} = await shop.owner.get('/audit', {action: 'adjust'});
  expect(rows).toMatchObject([
    {
      changes: expect.arrayContaining([
        {field: 'refundAmount', oldValue: null, newValue: '500'},
      ]),
    },
  ]);
});

describe('the undo of a payment', () => {
  let payment;
  beforeEach(() => {
    payment = buildEntry({
      customerId: customer.id,
      kind: 'payment',
      paymentMode: 'cash',
    });
  });

  const buildUndo = (overrides = {}) => ({
    ...payment,
    id: randomUUID(),
    kind: 'refund',
    paymentId: payment.id,
    ...overrides,
  });
  const pushEntries = (...customerEntries) =>
    pushForRejectionCodes(shop.owner, {customerEntries});

  it('is accepted once, also in a replay', async () => {
    const undo = buildUndo();
    await pushEntries(payment);

    expect(await pushEntries(undo)).toEqual([]);
    expect(await pushEntries(undo, buildUndo())).toEqual(['PAYMENT_UNDONE']);
    expect((await pullRow(shop, 'customers', customer)).balance).toBe('0.00');
  });

  it("is accepted once in the payment's own push", async () => {
    expect(await pushEntries(payment, buildUndo(), buildUndo())).toEqual([
      'PAYMENT_UNDONE',
    ]);
  });

  it.each([
    [{amount: '501'}, 'INVALID_ROW'],
    [{paymentId: '00000000-0000-4000-8000-000000000001'}, 'UNKNOWN_REFERENCE'],
  ])(
    'with %j is rejected as %s, and blocks no valid one',
    async (overrides, code) => {
      expect(
        await pushEntries(payment, buildUndo(overrides), buildUndo()),
      ).toEqual([code]);
    },
  );
});

it('rejects an entry for an unknown customer', async () => {
  const customerEntries = [
    buildEntry({customerId: randomUUID(), kind: 'opening'}),
  ];
  expect(await pushForRejectionCodes(shop.owner, {customerEntries})).toEqual([
    'UNKNOWN_REFERENCE',
  ]);
});

it('stores a shift entry once and refuses to change it', async () => {
  const entry = buildEntry({
    kind: 'open',
    shiftId: randomUUID(),
    counterId: shop.counter.id,
  });
  await biller.push({shiftEntries: [entry]});
  await shop.owner.push({shiftEntries: [entry]});

  expect(
    await pushForRejectionCodes(biller, {
      shiftEntries: [{...entry, amount: '1'}],
    }),
  ).toEqual(['ID_CONFLICT']);
  expect(
    await server.db
      .selectFrom('shiftEntry')
      .select(['amount', 'createdBy'])
      .where('id', '=', entry.id)
      .execute(),
  ).toEqual([{amount: '500.00', createdBy: biller.member.userId}]);
});
