import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {getCodeKey} from '@counterfoil/domain/barcodes';
import {
  createInStoreCode,
  LABEL_FORMAT_NAMES,
} from '@counterfoil/domain/labels';
import {extractText, renderPageAsImage} from 'unpdf';
import {afterAll, beforeAll, expect, it} from 'vitest';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import {
  createTestStore,
  startTestServer,
} from '../../../../test/support/server';

const PRINTER_DPI = 203.2;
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
  const wasmPath = createRequire(import.meta.url).resolve(
    'zxing-wasm/reader/zxing_reader.wasm',
  );
  prepareZXingModule({overrides: {wasmBinary: await readFile(wasmPath)}});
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

async function decodeBarcodes(pdf) {
  const {totalPages} = await extractText(new Uint8Array(pdf));
  const codes = [];
  for (let pageNumber = 1; pageNumber <= totalPages; pageNumber += 1) {
    const image = await renderPageAsImage(new Uint8Array(pdf), pageNumber, {
      canvasImport: () => import('@napi-rs/canvas'),
      scale: PRINTER_DPI / 72,
    });
    codes.push(...(await readBarcodes(image)).map(result => result.text));
  }
  return codes;
}

it.each(LABEL_FORMAT_NAMES)(
  'prints %s labels that a decoder reads back',
  async format => {
    const codes = await decodeBarcodes(await requestLabels(format, items));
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
  const {text} = await extractText(
    new Uint8Array(await requestLabels('roll50x25', [item])),
  );
  expect(text).toEqual(['Ghee 1 L\nGHEE\n₹118 (MRP ₹125)']);
});

it('starts a new sheet when one is full', async () => {
  const pdf = await requestLabels('sheet24', [items[0]], 25);
  expect((await extractText(new Uint8Array(pdf))).totalPages).toBe(2);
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
