import {randomUUID} from 'node:crypto';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {
  buildCustomer,
  buildItem,
  buildSale,
  buildSalesPush,
} from '../../../../../test/support/builders';
import {
  createTestStore,
  getStockQty,
  pullRow,
  pushForRejectionCodes,
  signInAsBiller,
  startTestServer,
} from '../../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

let shop, item;
beforeEach(async () => {
  shop = await createTestStore(server);
  item = await shop.addItem({stockQty: '10'});
});

function buildShopSale(overrides = {}) {
  return buildSale({
    counterId: shop.counter.id,
    lines: [{item, qty: '2'}],
    ...overrides,
  });
}

it('stores an item, a customer and their bill from one push, and fills in the parties', async () => {
  const newItem = buildItem({taxRateId: shop.taxRate.id});
  const customer = buildCustomer({stateCode: '29'});
  const sale = buildShopSale({
    lines: [{item: newItem}],
    customerId: customer.id,
  });
  const {acceptedIds} = await shop.owner.push({
    items: [newItem],
    customers: [customer],
    ...buildSalesPush(sale),
  });

  expect(acceptedIds).toEqual([newItem.id, customer.id, sale.bill.id]);
  expect(await shop.owner.pull()).toMatchObject({
    bills: [
      {
        ...sale.bill,
        createdBy: shop.owner.member.userId,
        seller: {name: 'Test Stores'},
        buyer: {name: customer.name},
        placeOfSupply: '29',
        syncState: 'synced',
        smsState: 'none',
      },
    ],
    billLines: sale.lines,
    customers: [
      {visitCount: 1, totalSpent: '118.00', lastVisitAt: sale.bill.createdAt},
    ],
  });
  expect(await getStockQty(shop, newItem)).toBe('-1');
});

it.each([
  [
    {unitPrice: '24900', taxPercent: '28'},
    {taxTotal: '5446.88', subtotal: '19453.12', grandTotal: '24900.00'},
  ],
  [
    {unitPrice: '69', qty: '0.145', taxPercent: '0'},
    {subtotal: '10.01', roundOff: '-0.01', grandTotal: '10.00'},
  ],
  [{unitPrice: '1300', discountPercent: '100'}, {grandTotal: '0.00'}],
])('stores exact totals for %o', async (line, totals) => {
  const {bill} = await shop.addSale({lines: [{item, ...line}]});
  expect(await pullRow(shop, 'bills', bill)).toMatchObject(totals);
});

it("dates a bill in the store's time zone", async () => {
  const {bill} = await shop.addSale({
    lines: [{item}],
    createdAt: '2020-03-31T18:30:00.000Z',
  });
  expect((await pullRow(shop, 'bills', bill)).businessDate).toBe('2020-04-01');
});

it("keeps a removed member's createdBy and records the uploader", async () => {
  const {member} = await signInAsBiller(server, shop);
  await shop.owner.delete(`/members/${member.id}`);
  const {bill} = await shop.addSale({
    lines: [{item}],
    createdBy: member.userId,
  });

  expect(
    await server.db
      .selectFrom('bill')
      .select(['createdBy', 'uploadedBy'])
      .where('id', '=', bill.id)
      .execute(),
  ).toEqual([{createdBy: member.userId, uploadedBy: shop.owner.member.userId}]);
});

it('applies every sale when counters push at once', async () => {
  await Promise.all(
    Array.from({length: 16}, () => shop.addSale({lines: [{item}]})),
  );
  expect(await getStockQty(shop, item)).toBe('-6');
});

describe('replays', () => {
  it('stores one bill when a push is repeated in parallel or within a request', async () => {
    const sale = buildShopSale();
    const results = await Promise.all(
      [1, 2, 3].map(() => shop.owner.push(buildSalesPush(sale, sale))),
    );

    expect(results.map(result => result.acceptedIds)).toEqual(
      Array(3).fill([sale.bill.id]),
    );
    expect((await shop.owner.pull()).bills).toHaveLength(1);
    expect(await getStockQty(shop, item)).toBe('8');
  });

  it('accepts a replay from another member with decimals in another form', async () => {
    const {bill, lines, moves} = await shop.addSale({lines: [{item}]});
    const replay = {
      bill: {...bill, grandTotal: 118},
      lines: [{...lines[0], qty: '1.000', mrp: null}],
      moves,
    };
    expect(
      await pushForRejectionCodes(
        await signInAsBiller(server, shop),
        buildSalesPush(replay),
      ),
    ).toEqual([]);
  });

  it('rejects a known id with different content', async () => {
    const {bill} = await shop.addSale({lines: [{item}]});
    expect(
      await pushForRejectionCodes(
        shop.owner,
        buildSalesPush(buildShopSale({id: bill.id})),
      ),
    ).toEqual(['ID_CONFLICT']);
    expect(await pullRow(shop, 'bills', bill)).toMatchObject(bill);
    expect(await getStockQty(shop, item)).toBe('9');
  });
});

describe('an invalid bill', () => {
  it.each([
    [
      'TOTALS_MISMATCH',
      /grandTotal must be 236.00/,
      sale => (sale.bill.grandTotal = '1'),
    ],
    [
      'TOTALS_MISMATCH',
      /lines.0.taxAmount/,
      sale => (sale.lines[0].taxAmount = '0'),
    ],
    [
      'TOTALS_MISMATCH',
      /payments/,
      sale => (sale.bill.payments = [{mode: 'cash', amount: '1'}]),
    ],
    ['MOVES_MISMATCH', /differ from the lines by 2/, sale => (sale.moves = [])],
    [
      'MOVES_MISMATCH',
      /must be sale/,
      sale => (sale.moves[0].reason = 'purchase'),
    ],
    [
      'INVALID_ROW',
      /lines.0.qty must have at most 3/,
      sale => (sale.lines[0].qty = '1.2345'),
    ],
    ['INVALID_ROW', /NUL/, sale => (sale.lines[0].name = 'a\0b')],
    ['INVALID_ROW', /at least 1 line/, sale => (sale.lines = [])],
    [
      'INVALID_ROW',
      /at most 1000 lines/,
      sale => (sale.lines = Array(1001).fill(sale.lines[0])),
    ],
    [
      'UNKNOWN_REFERENCE',
      /counterId/,
      sale => (sale.bill.counterId = randomUUID()),
    ],
    [
      'UNKNOWN_REFERENCE',
      /customerId/,
      sale => (sale.bill.customerId = randomUUID()),
    ],
    [
      'UNKNOWN_REFERENCE',
      /itemId/,
      sale => (sale.lines[0].itemId = sale.moves[0].itemId = randomUUID()),
    ],
    [
      'ID_CONFLICT',
      /stock move id/,
      (sale, earlier) => (sale.moves[0].id = earlier.moves[0].id),
    ],
  ])(
    'is rejected alone with %s and a message matching %s',
    async (code, message, corruptSale) => {
      const [first, second, third] = [
        buildShopSale(),
        buildShopSale(),
        buildShopSale(),
      ];
      corruptSale(second, first);

      expect(
        await shop.owner.post(
          '/sync/push',
          buildSalesPush(first, second, third),
        ),
      ).toEqual({
        acceptedIds: [first.bill.id, third.bill.id],
        rejected: [
          {
            table: 'bills',
            id: second.bill.id,
            code,
            message: expect.stringMatching(message),
          },
        ],
      });
      expect(await getStockQty(shop, item)).toBe('6');
    },
  );
});

it('rejects lines and moves that are sent without their bill', async () => {
  const {lines, moves} = await shop.addSale({lines: [{item}]});
  const extraRows = {
    billLines: lines,
    stockMoves: [{...moves[0], id: randomUUID()}],
  };
  expect(await pushForRejectionCodes(shop.owner, extraRows)).toEqual([
    'INVALID_ROW',
    'INVALID_ROW',
  ]);
  expect(await getStockQty(shop, item)).toBe('9');
});

it('accepts 500 bills in one push and answers 413 to 501', async () => {
  const sales = Array.from({length: 501}, () => buildShopSale());
  await expect(shop.owner.push(buildSalesPush(...sales))).rejects.toMatchObject(
    {status: 413},
  );
  expect(
    (await shop.owner.push(buildSalesPush(...sales.slice(1)))).acceptedIds,
  ).toHaveLength(500);
});
