import {randomUUID} from 'node:crypto';
import {
  calculateBillListTotals,
  matchesBillFilter,
} from '@counterfoil/domain/bills';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {buildCreditNotePush} from '../../../../test/support/buildCreditNotePush';
import {
  buildCancelledSale,
  buildSale,
  buildSalesPush,
} from '../../../../test/support/builders';
import {
  createEmail,
  createTestStore,
  signInAsBiller,
  startTestServer,
} from '../../../../test/support/server';
import {PAGE_SIZE} from '../http/readPage';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const getBillNumbers = rows => rows.map(bill => bill.billNo);

describe('GET /bills filters', () => {
  const vanId = randomUUID();
  const ashaId = randomUUID();
  let shop;

  beforeAll(async () => {
    shop = await createTestStore(server);
    await shop.owner.post('/counters', {id: vanId, name: 'Van'});
    await shop.addCustomer({
      id: ashaId,
      name: 'Asha Raman',
      phone: '+919876543210',
    });
    const item = await shop.addItem({price: '100'});
    const addSale = (billNo, createdAt, qty, fields = {}) =>
      shop.addSale({billNo, createdAt, lines: [{item, qty}], ...fields});
    await addSale('INV-A-00007', '2025-03-01T18:29:59.999Z', '1');
    await addSale('INV-A-00042', '2025-03-01T18:30:00.000Z', '2', {
      customerId: ashaId,
      paymentMode: 'upi',
    });
    await addSale('INV-B-00042', '2025-03-02T05:00:00.000Z', '3', {
      counterId: vanId,
      payments: [
        {mode: 'cash', amount: '250'},
        {mode: 'upi', amount: '50'},
      ],
    });
    await shop.owner.push(
      buildSalesPush(
        buildCancelledSale(
          await addSale('INV-A-00142', '2025-03-03T05:00:00.000Z', '4', {
            customerId: ashaId,
          }),
        ),
      ),
    );
  });

  it.each([
    [
      'nothing',
      {},
      ['INV-A-00142', 'INV-B-00042', 'INV-A-00042', 'INV-A-00007'],
      3,
      '600.00',
    ],
    [
      "a day in the store's time zone",
      {from: '2025-03-02', to: '2025-03-02'},
      ['INV-B-00042', 'INV-A-00042'],
      2,
      '500.00',
    ],
    ['counter', {counterId: vanId}, ['INV-B-00042'], 1, '300.00'],
    [
      'customer',
      {customerId: ashaId},
      ['INV-A-00142', 'INV-A-00042'],
      1,
      '200.00',
    ],
    ['status', {status: 'cancelled'}, ['INV-A-00142'], 1, '400.00'],
    [
      'a part of a split payment',
      {paymentMode: 'upi'},
      ['INV-B-00042', 'INV-A-00042'],
      2,
      '250.00',
    ],
    [
      'payment mode and search',
      {paymentMode: 'upi', search: '42'},
      ['INV-B-00042', 'INV-A-00042'],
      2,
      '250.00',
    ],
    [
      'a whole number in lowercase',
      {search: 'inv-a-00042'},
      ['INV-A-00042'],
      1,
      '200.00',
    ],
    [
      'a counter code and sequence',
      {search: 'b-42'},
      ['INV-B-00042'],
      1,
      '300.00',
    ],
    [
      'a sequence',
      {search: '0042'},
      ['INV-B-00042', 'INV-A-00042'],
      2,
      '500.00',
    ],
    [
      'part of a name',
      {search: 'RAMAN'},
      ['INV-A-00142', 'INV-A-00042'],
      1,
      '200.00',
    ],
    [
      'part of a phone number',
      {search: '98765 43'},
      ['INV-A-00142', 'INV-A-00042'],
      1,
      '200.00',
    ],
    ['a literal percent sign', {search: '%'}, [], 0, '0.00'],
  ])(
    'filters and totals by %s, as the device does',
    async (_title, filter, billNumbers, billCount, amount) => {
      const page = await shop.owner.get('/bills', {
        ...filter,
        includeTotals: true,
      });
      const {rows: allBills} = await shop.owner.get('/bills');

      expect(getBillNumbers(page.rows)).toEqual(billNumbers);
      expect(page.totals).toEqual({billCount, amount});
      expect(allBills.filter(bill => matchesBillFilter(bill, filter))).toEqual(
        page.rows,
      );
      expect(calculateBillListTotals(allBills, filter)).toEqual(page.totals);
    },
  );

  it('gives a biller the bills without totals', async () => {
    const biller = await signInAsBiller(server, shop);
    const page = await biller.get('/bills', {includeTotals: true});
    expect(page.rows).toHaveLength(4);
    expect(page.totals).toBeNull();
  });

  it.each([
    'cursor=invalid',
    'from=2025-02-30',
    'counterId=1',
    'status=open',
    'search=%00',
  ])('returns 400 for %s', async query => {
    expect((await shop.owner.request('GET', `/bills?${query}`)).status).toBe(
      400,
    );
  });
});

describe('GET /bills', () => {
  it('pages through bills with one createdAt without a gap or a repeat while new bills arrive', async () => {
    const shop = await createTestStore(server);
    const lines = [{item: await shop.addItem()}];
    const sales = Array.from({length: 2 * PAGE_SIZE}, () =>
      buildSale({
        counterId: shop.counter.id,
        createdAt: '2025-03-01T05:00:00.000Z',
        lines,
      }),
    );
    await shop.owner.push(buildSalesPush(...sales));

    const firstPage = await shop.owner.get('/bills');
    await shop.addSale({lines});
    const secondPage = await shop.owner.get('/bills', {
      cursor: firstPage.nextCursor,
    });

    expect(secondPage.nextCursor).toBeNull();
    expect(
      getBillNumbers([...firstPage.rows, ...secondPage.rows]).sort(),
    ).toEqual(sales.map(sale => sale.bill.billNo));
  });

  it('marks the bills that have a return', async () => {
    const shop = await createTestStore(server);
    const lines = [{item: await shop.addItem()}];
    const returnedSale = await shop.addSale({lines});
    await shop.addSale({lines});
    await shop.owner.push(buildCreditNotePush(returnedSale));

    const {rows} = await shop.owner.get('/bills');
    expect(getBillNumbers(rows.filter(bill => bill.hasReturn))).toEqual([
      returnedSale.bill.billNo,
    ]);
  });

  it('includes the bills of a customer that was merged into the filtered one', async () => {
    const shop = await createTestStore(server);
    const [survivor, duplicate] = [
      await shop.addCustomer(),
      await shop.addCustomer(),
    ];
    const {bill} = await shop.addSale({
      customerId: duplicate.id,
      lines: [{item: await shop.addItem()}],
    });
    await shop.owner.post(`/customers/${duplicate.id}/merge`, {
      intoCustomerId: survivor.id,
    });

    const {rows} = await shop.owner.get('/bills', {customerId: survivor.id});
    expect(getBillNumbers(rows)).toEqual([bill.billNo]);
  });
});

describe('GET /bills/:id', () => {
  it('returns the lines in order, with the credit notes', async () => {
    const shop = await createTestStore(server);
    const sale = await shop.addSale({
      lines: [
        {item: await shop.addItem({name: 'Tea'}), qty: '2'},
        {item: await shop.addItem({name: 'Coffee'})},
      ],
    });
    await shop.owner.push(buildCreditNotePush(sale));

    expect(await shop.owner.get(`/bills/${sale.bill.id}`)).toMatchObject({
      grandTotal: '354.00',
      syncState: 'synced',
      lines: [{name: 'Tea'}, {name: 'Coffee'}],
      creditNotes: [{grandTotal: '118.00', lines: [{name: 'Tea', qty: '1'}]}],
    });
  });

  it('names the biller, also after they have left', async () => {
    const shop = await createTestStore(server);
    const {id, userId, email} = await shop.owner.post('/members', {
      email: createEmail(),
      role: 'biller',
    });
    const {bill} = await shop.addSale({
      lines: [{item: await shop.addItem()}],
      createdBy: userId,
    });
    await shop.owner.delete(`/members/${id}`);

    expect((await shop.owner.get(`/bills/${bill.id}`)).createdByEmail).toBe(
      email,
    );
  });

  it("hides another store's bill", async () => {
    const [shop, otherShop] = [
      await createTestStore(server),
      await createTestStore(server),
    ];
    const {bill} = await shop.addSale({lines: [{item: await shop.addItem()}]});

    expect(
      (await otherShop.owner.request('GET', `/bills/${bill.id}`)).status,
    ).toBe(404);
    expect(
      (await otherShop.owner.get('/bills', {search: bill.billNo})).rows,
    ).toEqual([]);
  });
});
