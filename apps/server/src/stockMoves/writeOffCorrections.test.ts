import {afterAll, beforeEach, expect, it} from 'vitest';
import {
  buildAdjustMove,
  buildSale,
  buildSalesPush,
} from '../../../../test/support/builders';
import {
  createTestStore,
  pullRow,
  startTestServer,
} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

const OLD = {batchNo: 'OLD', expiryDate: '2025-11-03'};
const NEW = {batchNo: 'NEW', expiryDate: '2099-01-01'};
const getTime = hour => `2025-11-03T${hour}:00:00.000Z`;

let shop;
let item;

beforeEach(async () => {
  shop = await createTestStore(server);
  item = await shop.addItem({stockTracking: 'batch'});
  const opening = {adjustmentReason: 'opening', at: getTime(10), cost: '50'};
  await shop.owner.push({
    stockMoves: [
      buildAdjustMove(item, '3', {...opening, ...OLD}),
      buildAdjustMove(item, '5', {...opening, ...NEW}),
    ],
  });
});

const buildAdjustmentPush = (delta, hour, fields) => ({
  stockMoves: [buildAdjustMove(item, delta, {at: getTime(hour), ...fields})],
});

const buildWriteOffPush = (delta, hour, fields = {}) =>
  buildAdjustmentPush(delta, hour, {
    adjustmentReason: 'expiry',
    isWholeBatch: true,
    ...OLD,
    ...fields,
  });

const buildCountPush = (countedQty, delta, hour, batch = {}) =>
  buildAdjustmentPush(delta, hour, {
    adjustmentReason: 'count',
    countedQty,
    ...batch,
  });

const buildSalePush = (qty, hour, batches = [{...OLD, qty}]) =>
  buildSalesPush(
    buildSale({
      counterId: shop.counter.id,
      createdAt: getTime(hour),
      lines: [{item, qty, batches}],
    }),
  );

/** Returns the item after the pushes. */
async function pushInOrder(...pushes) {
  for (const push of pushes) {
    await shop.owner.push(push);
  }
  return pullRow(shop, 'items', item);
}

const ONLY_NEW_BATCH = {stockQty: '5', batches: [{...NEW, qty: '5'}]};

it.each([
  ['writeOff', 'sale'],
  ['sale', 'writeOff'],
  ['writeOff', 'sale', 'writeOff', 'sale'],
])(
  'writes off only what an earlier sale left, when they arrive as %s, %s',
  async (...names) => {
    const pushes = {
      sale: buildSalePush('2', 11),
      writeOff: buildWriteOffPush('-3', 12),
    };

    expect(await pushInOrder(...names.map(name => pushes[name]))).toMatchObject(
      ONLY_NEW_BATCH,
    );
    const {rows} = await shop.owner.get('/accounts/stock-valuation', {
      from: '2025-11-01',
      to: '2025-11-30',
    });
    expect(
      ['stockValue', 'adjustmentValue', 'costOfSales'].map(field =>
        Number(rows[0][field]),
      ),
    ).toEqual([250, -50, 100]);
  },
);

it('subtracts a sale that was made after the write-off', async () => {
  expect(
    await pushInOrder(buildSalePush('1', 13), buildWriteOffPush('-3', 12)),
  ).toMatchObject({stockQty: '4'});
});

it('restores no more than was written off', async () => {
  expect(
    await pushInOrder(
      buildWriteOffPush('-3', 12),
      buildSalePush('2', 11),
      buildSalePush('2', 11),
    ),
  ).toMatchObject({stockQty: '4'});
});

it('keeps the loss of an entered qty', async () => {
  expect(
    await pushInOrder(
      buildWriteOffPush('-3', 12, {isWholeBatch: undefined}),
      buildSalePush('1', 11),
    ),
  ).toMatchObject({stockQty: '4'});
});

it('restores the last stock for an earlier sale that names no batch', async () => {
  expect(
    await pushInOrder(
      buildSalePush('5', 11, [{...NEW, qty: '5'}]),
      buildWriteOffPush('-3', 12),
      buildSalePush('1', 11, null),
    ),
  ).toMatchObject({stockQty: '0'});
});

it.each([
  ['earlier', 'later', 'sale'],
  ['later', 'earlier', 'sale'],
  ['later', 'sale', 'earlier'],
])(
  'empties a batch once for two write-offs and a sale that arrive as %s, %s, %s',
  async (...names) => {
    const pushes = {
      sale: buildSalePush('1', 11),
      earlier: buildWriteOffPush('-3', 12),
      later: buildWriteOffPush('-3', 13),
    };
    expect(await pushInOrder(...names.map(name => pushes[name]))).toMatchObject(
      ONLY_NEW_BATCH,
    );
  },
);

it('makes no correction for a sale that a count before the write-off includes', async () => {
  expect(
    await pushInOrder(
      buildCountPush('7', '-1', 12, OLD),
      buildWriteOffPush('-2', 13),
      buildSalePush('1', 11),
    ),
  ).toMatchObject(ONLY_NEW_BATCH);
});

it('keeps a count that follows the write-off', async () => {
  expect(
    await pushInOrder(
      buildWriteOffPush('-3', 12),
      buildCountPush('5', '0', 13),
      buildSalePush('1', 11),
    ),
  ).toMatchObject(ONLY_NEW_BATCH);
});

it('restores a repeated write-off once when its push also holds a count and a later write-off', async () => {
  const offlinePushes = [
    buildWriteOffPush('-3', 12),
    buildCountPush('5', '0', 13),
    buildWriteOffPush('-1', 14, {...NEW, isWholeBatch: undefined}),
  ];
  expect(
    await pushInOrder(buildWriteOffPush('-3', 11), {
      stockMoves: offlinePushes.flatMap(push => push.stockMoves),
    }),
  ).toMatchObject({stockQty: '4'});
});

it('records a correction in the audit log', async () => {
  await pushInOrder(buildWriteOffPush('-3', 12), buildSalePush('2', 11));
  const {rows} = await shop.owner.get('/audit');
  expect(rows[0].changes).toEqual(
    expect.arrayContaining([
      {field: 'stockQty', oldValue: '3', newValue: '5'},
      {field: 'adjustmentReason', oldValue: null, newValue: 'batchCorrection'},
    ]),
  );
});
