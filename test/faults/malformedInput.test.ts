import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {afterAll, describe, expect, it} from 'vitest';
import {buildCreditNotePush} from '../support/buildCreditNotePush';
import {
  buildAdjustMove,
  buildCustomer,
  buildItem,
  buildSale,
  buildSalesPush,
} from '../support/builders';
import {FakeSmsGateway} from '../support/FakeSmsGateway';
import {createTestStore, startTestServer} from '../support/server';
import {buildRequest, listRoutes, sendRequest} from './routeTable';
import {createSeededStore, findRowId, readStoreRows} from './seededStore';

const SEED = 20_270_107;
const CORRUPTED_PUSH_COUNT = 200;

const MALFORMED_VALUES = [
  null,
  true,
  -1,
  1e308,
  '',
  'a\0b',
  '\ud800',
  '\'"\\%_;{}',
  '9'.repeat(24),
  'x'.repeat(5000),
  '0000-01-01',
  '9998-12-31T23:59:59-23:59',
  [[]],
  {toString: 1},
];

const server = await startTestServer({smsGateway: new FakeSmsGateway()});
afterAll(() => server.close());
const shop = await createSeededStore(server);
const storeRows = await readStoreRows(server, shop.store.id);
const routes = listRoutes(server);

/** Lists the path of every value inside value. */
function listPaths(value) {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listPaths(child).map(path => [key, ...path]),
      ])
    : [];
}

function replaceValue(root, path, value) {
  const copy = structuredClone(root);
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] =
    value;
  return copy;
}

it.each(routes)(
  '$title never answers 5xx to a malformed value in any field',
  async route => {
    // A create with a known id would be answered as a retry, so each request gets new ids.
    const buildValidRequest = () =>
      buildRequest(route, name => findRowId(storeRows, name));
    const request = buildValidRequest();
    const paths = Object.entries(route.schemas).flatMap(([part, schema]) =>
      listPaths({
        ...Object.fromEntries(
          Object.keys(schema?.properties ?? {}).map(name => [name, null]),
        ),
        ...request[part],
      }).map(path => [part, ...path]),
    );
    const failures = [];
    for (const path of paths) {
      for (const value of MALFORMED_VALUES) {
        const {status} = await sendRequest(
          shop.owner,
          route,
          replaceValue(buildValidRequest(), path, value),
        );
        if (status >= 500) {
          failures.push(
            `${path.join('.')} = ${JSON.stringify(value).slice(0, 40)}`,
          );
        }
      }
    }
    expect(failures).toEqual([]);
  },
);

describe.each(routes.filter(route => route.schemas.body))('$title', route => {
  it.each([
    ['truncated JSON', '{"id":', /JSON/],
    ['a body that is not an object', '42', /object/],
    [
      '100,000 levels of nesting',
      `{"id":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
      /nested/,
    ],
    ['a prototype key', '{"__proto__":{"role":"owner"}}', /JSON/],
  ])('answers 400 to %s', async (_title, body, cause) => {
    expect(
      await sendRequest(shop.owner, route, {
        ...buildRequest(route, () => randomUUID()),
        body,
      }),
    ).toMatchObject({
      status: 400,
      body: {code: 'INVALID_REQUEST', message: expect.stringMatching(cause)},
    });
  });
});

it.each([
  [
    '5,001 items',
    {items: Array(5001).fill({})},
    /items must have at most 5000/,
  ],
  [
    '5,001 customers',
    {customers: Array(5001).fill({})},
    /customers must have at most 5000/,
  ],
  [
    'a million array elements in one row',
    {items: [{extraCodes: Array(1e6).fill(0)}]},
    /array elements/,
  ],
])('answers 413 to a push of %s', async (_title, body, cause) => {
  expect(await shop.owner.request('POST', '/sync/push', body)).toMatchObject({
    status: 413,
    body: {code: 'PAYLOAD_TOO_LARGE', message: expect.stringMatching(cause)},
  });
});

it.each([
  ['/sync/push', 10],
  ['/auth/code', 1],
])('answers 413 when %s gets more than %i MB', async (path, megabytes) => {
  const response = await shop.owner.request('POST', path, {
    padding: 'x'.repeat(megabytes * 2 ** 20),
  });
  expect(response).toMatchObject({
    status: 413,
    body: {code: 'PAYLOAD_TOO_LARGE'},
  });
});

it('stores the valid bill of a push in which any one value is corrupted', async () => {
  const {owner, counter, taxRate, addItem} = await createTestStore(server);
  const storedItem = await addItem();

  function buildFullPush() {
    const item = buildItem({
      taxRateId: taxRate.id,
      packs: [{unit: 'box', size: '2', price: '9'}],
    });
    const customer = buildCustomer({phone: '9876543210'});
    const batches = [{batchNo: 'B1', expiryDate: '2030-01-01', qty: '1'}];
    const sale = buildSale({
      counterId: counter.id,
      customerId: customer.id,
      lines: [{item, batches, serialNumbers: ['S1']}],
    });
    const {creditNotes, stockMoves} = buildCreditNotePush(sale);
    const entry = {
      id: randomUUID(),
      counterId: counter.id,
      createdAt: sale.bill.createdAt,
      amount: '5',
    };
    return {
      ...buildSalesPush(sale),
      items: [item],
      customers: [customer],
      creditNotes,
      stockMoves: [...sale.moves, ...stockMoves, buildAdjustMove(item, '5')],
      customerEntries: [
        {
          ...entry,
          kind: 'payment',
          customerId: customer.id,
          paymentMode: 'cash',
        },
      ],
      shiftEntries: [{...entry, kind: 'open', shiftId: randomUUID()}],
    };
  }

  const rowPaths = listPaths(buildFullPush()).filter(path => path.length > 1);
  const values = fc.oneof(
    fc.constantFrom(...MALFORMED_VALUES),
    fc.jsonValue(),
    fc.string({unit: 'binary'}),
    fc.double(),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...rowPaths),
      values,
      async (path, value) => {
        const push = replaceValue(buildFullPush(), path, value);
        const validSale = buildSale({
          counterId: counter.id,
          lines: [{item: storedItem}],
        });
        for (const [table, rows] of Object.entries(buildSalesPush(validSale))) {
          push[table].push(...rows);
        }
        expect((await owner.post('/sync/push', push)).acceptedIds).toContain(
          validSale.bill.id,
        );
      },
    ),
    {seed: SEED, numRuns: CORRUPTED_PUSH_COUNT},
  );
  expect(
    (await owner.pull()).items.find(({id}) => id === storedItem.id).stockQty,
  ).toBe(String(-CORRUPTED_PUSH_COUNT));
});
