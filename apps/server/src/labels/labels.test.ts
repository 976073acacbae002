import {randomUUID} from 'node:crypto';
import {getCodeKey} from '@counterfoil/domain/barcodes';
import {
  createInStoreCode,
  LABEL_FORMAT_NAMES,
} from '@counterfoil/domain/labels';
import {afterAll, beforeAll, expect, it} from 'vitest';
import {decodePdfBarcodes} from '../../../../test/support/decodePdfBarcodes';
import {readPdfPages} from '../../../../test/support/readPdfPages';
import {
  createTestStore,
  startTestServer,
} from '../../../../test/support/server';

const CODES = [
  createInStoreCode('00000000-0000-4000-8000-123456789abc', () => false),
  '012345678905',
  '96385074',
  'PEN-12',
  '00123',
  'SHIRT-OXFORD-NAVY-XL-2027',
];

let server;
let shop;
let items;

beforeAll(async () => {
  server = await startTestServer();
  shop = await createTestStore(server);
  items = await Promise.all(CODES.map(code => shop.addItem({code})));
});
afterAll(() => server.close());

function requestLabels(format, labelledItems, count = 1) {
  return shop.owner.post('/labels/pdf', {
    format,
    entries: labelledItems.map(item => ({itemId: item.id, count})),
  });
}

it.each(LABEL_FORMAT_NAMES)(
  'prints %s labels that a decoder reads back',
  async format => {
    const codes = await decodePdfBarcodes(await requestLabels(format, items));
    expect(codes.map(getCodeKey).sort()).toEqual(CODES.map(getCodeKey).sort());
  },
);

it('prints the name, the price with tax and the MRP', async () => {
  const item = await shop.addItem({
    name: 'Ghee 1 L',
    code: 'GHEE',
    price: '100',
    priceIncludesTax: false,
    mrp: '125',
  });
  expect(
    await readPdfPages(await requestLabels('roll50x25', [item])),
  ).toMatchObject([{widthMm: 50, text: 'Ghee 1 L GHEE ₹118 (MRP ₹125)'}]);
});

it.each([
  ['Oxford (XL / Navy)', 'XL / Navy · Oxford'],
  ['Linen (XXL / Navy)', 'Linen (XXL / Navy)'],
])('prints the variant named %s as %s', async (name, expected) => {
  const item = await shop.addItem({
    name,
    code: name.slice(0, 5),
    variant: {productName: 'Oxford', size: 'XL', colour: 'Navy'},
  });
  const [{text}] = await readPdfPages(await requestLabels('roll50x25', [item]));
  expect(text).toContain(expected);
});

it('starts a new sheet when one is full', async () => {
  const pdf = await requestLabels('sheet24', [items[0]], 25);
  expect(await readPdfPages(pdf)).toHaveLength(2);
});

it('refuses an item without a code, an unknown item and too many labels', async () => {
  await expect(
    requestLabels('sheet65', [await shop.addItem()]),
  ).rejects.toMatchObject({code: 'ITEM_HAS_NO_CODE'});
  await expect(
    requestLabels('sheet65', [{id: randomUUID()}]),
  ).rejects.toMatchObject({status: 404});
  await expect(requestLabels('sheet65', items, 400)).rejects.toMatchObject({
    status: 400,
  });
});
