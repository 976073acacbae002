import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {buildCreditNotePush} from '../../../../test/support/buildCreditNotePush';
import {
  buildAdjustMove,
  buildSale,
  buildSalesPush,
} from '../../../../test/support/builders';
import {
  buildPurchase,
  buildPurchaseReturn,
} from '../../../../test/support/purchaseBuilders';
import {
  createTestStore,
  getStockQty,
  pullRow,
  startTestServer,
} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

const getTime = hour => `2025-11-03T${hour}:00:00.000Z`;
const FUTURE_TIME = '2099-01-01T00:00:00.000Z';

let shop;
let item;

beforeEach(async () => {
  shop = await createTestStore(server);
  item = await shop.addItem();
  await shop.owner.push({
    stockMoves: [buildAdjustMove(item, '10', {at: getTime(10)})],
  });
});

const buildCountPush = (countedQty, delta, at, overrides = {}) => ({
  stockMoves: [
    buildAdjustMove(item, delta, {
      adjustmentReason: 'count',
      countedQty,
      at,
      ...overrides,
    }),
  ],
});

const buildSalePush = (qty, createdAt, line = {}) =>
  buildSalesPush(
    buildSale({
      counterId: shop.counter.id,
      createdAt,
      lines: [{item, qty, ...line}],
    }),
  );

async function pushInOrder(...pushes) {
  for (const push of pushes) {
    await shop.owner.push(push);
  }
}

async function listCorrections() {
  const {rows} = await shop.owner.get(`/items/${item.id}/stock-moves`);
  return rows.filter(row => row.adjustmentReason === 'countCorrection');
}

it.each([
  ['earlierSale', 'count', 'laterSale'],
  ['count', 'earlierSale', 'laterSale'],
  ['laterSale', 'count', 'earlierSale'],
  ['laterSale', 'earlierSale', 'count'],
])(
  'subtracts only the sale after a count when they arrive as %s, %s, %s',
  async (...names) => {
    const pushes = {
      earlierSale: buildSalePush('2', getTime(11)),
      count: buildCountPush('8', '-2', getTime(12)),
      laterSale: buildSalePush('3', getTime(13)),
    };
    await pushInOrder(...names.map(name => pushes[name]), pushes.count);
    expect(await getStockQty(shop, item)).toBe('5');
    expect(await listCorrections()).toMatchObject([
      {delta: '2', at: getTime(12)},
    ]);
  },
);

it.each([
  ['earlier', 'later'],
  ['later', 'earlier'],
])(
  "keeps the later of two devices' counts when they arrive as %s, %s",
  async (...names) => {
    const pushes = {
      earlier: buildCountPush('8', '-2', getTime(11)),
      later: buildCountPush('7', '-3', getTime(12)),
    };
    await pushInOrder(...names.map(name => pushes[name]));
    expect(await getStockQty(shop, item)).toBe('7');
  },
);

it('keeps a count that matched the records when an earlier return arrives', async () => {
  const sale = await shop.addSale({lines: [{item}], createdAt: getTime(11)});
  await pushInOrder(
    buildCountPush('9', '0', getTime(13)),
    buildCreditNotePush(sale, {createdAt: getTime(12)}),
  );
  expect(await getStockQty(shop, item)).toBe('9');
});

it('writes no correction for a sale that is pushed with its count', async () => {
  const push = buildSalePush('2', getTime(11));
  push.stockMoves.push(...buildCountPush('7', '-1', getTime(12)).stockMoves);
  await shop.owner.push(push);
  expect(await getStockQty(shop, item)).toBe('7');
  expect(await listCorrections()).toEqual([]);
});

it('returns a correction to the batch that the count reduced', async () => {
  item = await shop.addItem({stockTracking: 'batch'});
  const batch = {batchNo: 'B1', expiryDate: '2099-01-01'};
  await pushInOrder(
    {stockMoves: [buildAdjustMove(item, '10', {at: getTime(10), ...batch})]},
    buildCountPush('8', '-2', getTime(12), batch),
    buildSalePush('2', getTime(11), {batches: [{...batch, qty: '2'}]}),
  );
  expect(await pullRow(shop, 'items', item)).toMatchObject({
    stockQty: '8',
    batches: [{...batch, qty: '8'}],
  });
});

it('records a correction in the audit log', async () => {
  await pushInOrder(
    buildCountPush('8', '-2', getTime(12)),
    buildSalePush('2', getTime(11)),
  );
  const {rows} = await shop.owner.get('/audit');
  expect(rows[0].changes).toEqual(
    expect.arrayContaining([
      {field: 'stockQty', oldValue: '6', newValue: '8'},
      {field: 'adjustmentReason', oldValue: null, newValue: 'countCorrection'},
    ]),
  );
});

it('applies a count from a fast clock once, and subtracts the sales after it', async () => {
  const count = buildCountPush('8', '-2', FUTURE_TIME);
  await pushInOrder(count, buildSalePush('3', new Date().toISOString()), count);
  expect(await getStockQty(shop, item)).toBe('5');
});

it('includes in a count the sale from a fast clock that arrived before it', async () => {
  await shop.owner.push(buildSalePush('2', FUTURE_TIME));
  await shop.owner.push(buildCountPush('8', '0', new Date().toISOString()));
  expect(await getStockQty(shop, item)).toBe('8');
});

describe('a purchase of 20 that is entered after a count on 3 November', () => {
  const postPurchase = overrides =>
    shop.owner.post('/purchases', buildPurchase([{item}], overrides));

  it.each([
    ['2025-11-02', undefined, '30'],
    ['2025-11-02', false, '50'],
    ['2025-11-03', undefined, '50'],
    ['2025-11-03', true, '30'],
    ['2025-11-04', true, '50'],
  ])(
    'with date %s and isBeforeCount %s leaves a stock of %s',
    async (date, isBeforeCount, expectedQty) => {
      await shop.owner.push(buildCountPush('30', '20', getTime(12)));
      await postPurchase({date, isBeforeCount});
      const {rows} = await shop.owner.get('/accounts/stock-valuation', {
        from: '2025-11-01',
        to: '2025-11-30',
      });

      expect(await getStockQty(shop, item)).toBe(expectedQty);
      expect(Number(rows[0].stockValue)).toBe(Number(expectedQty) * 50);
    },
  );

  it('is included in that count when the count syncs later', async () => {
    await postPurchase({date: '2025-11-02'});
    await shop.owner.push(buildCountPush('30', '20', getTime(12)));

    expect(await getStockQty(shop, item)).toBe('30');
  });

  it('has its back-dated return included in the count too', async () => {
    await shop.owner.push(buildCountPush('25', '15', getTime(12)));
    const purchase = await postPurchase({date: '2025-11-01'});
    await shop.owner.post(
      '/purchases',
      buildPurchaseReturn(purchase, [{item, qty: '5'}], {date: '2025-11-02'}),
    );

    expect(await getStockQty(shop, item)).toBe('25');
  });

  it("keeps its batch, and takes back the count's surplus", async () => {
    item = await shop.addItem({stockTracking: 'batch'});
    const batch = {batchNo: 'B1', expiryDate: '2099-01-01'};
    await shop.owner.push(buildCountPush('20', '20', getTime(12)));
    await shop.owner.post(
      '/purchases',
      buildPurchase([{item, ...batch}], {date: '2025-11-02'}),
    );

    expect(await pullRow(shop, 'items', item)).toMatchObject({
      stockQty: '20',
      batches: [{...batch, qty: '20'}],
    });
  });

  it.each([
    ['2025-11-04', 1],
    ['2025-11-05', 0],
  ])(
    'with date %s has %i items counted at 00:30 on 4 November, local time',
    async (date, expectedCount) => {
      await shop.owner.push(buildCountPush('30', '20', getTime(19)));
      const {rows} = await shop.owner.post('/purchases/counted-items', {
        date,
        itemIds: [item.id],
      });

      expect(rows).toHaveLength(expectedCount);
    },
  );
});
