import {MAX_IMPORT_BYTES} from '@counterfoil/domain/importing';
import {request} from 'node:http';
import {once} from 'node:events';
import {afterAll, beforeEach, expect, it} from 'vitest';
import {
  importFile,
  uploadFile,
  waitForImport,
} from '../../../../test/support/importFile';
import {
  createTestStore,
  startTestServer,
} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

const FULL_FILE = `Item name,Barcode,Sale price,MRP,Purchase price,Category,HSN,Tax rate,Unit,Opening stock
Tea 250 g,054028367911,Rs. 118/-,"₹1,05,450.00",80,Drinks,902,GST@5%,Packet,12`;

let shop;
beforeEach(async () => {
  shop = await createTestStore(server);
});

async function getItems() {
  const {items} = await shop.owner.pull();
  return items.sort((left, right) => left.name.localeCompare(right.name));
}

async function importItems(content, options?) {
  await importFile(shop.owner, content, options);
  return getItems();
}

function createLongFile(rowCount) {
  const rows = Array.from(
    {length: rowCount},
    (_, index) => `Item ${index},10,5`,
  );
  return ['Name,Price,Stock', ...rows].join('\n');
}

it('imports every field, written as people write it', async () => {
  const [item] = await importItems(FULL_FILE);
  expect(item).toMatchObject({
    name: 'Tea 250 g',
    code: '054028367911',
    price: '118',
    mrp: '105450',
    cost: '80',
    category: 'Drinks',
    hsn: '0902',
    unit: 'pack',
    stockQty: '12',
  });
});

it('creates a tax rate that the store lacks', async () => {
  const [item] = await importItems(FULL_FILE);
  const {taxRates} = await shop.owner.pull();
  expect(taxRates.find(rate => rate.id === item.taxRateId)).toMatchObject({
    label: 'GST 5%',
    percent: '5',
  });
});

it('writes nothing before confirmation', async () => {
  const {id, settings} = await uploadFile(shop.owner, FULL_FILE);
  const preview = await shop.owner.post(`/imports/${id}/preview`, settings);
  expect(preview.counts.created).toBe(1);
  expect(await shop.owner.pull()).toMatchObject({
    items: [],
    taxRates: [{percent: '18'}],
  });
});

it('applies the defaults to new items', async () => {
  const [item] = await importItems('Name\nRice', {
    defaultPrice: '60',
    defaultUnit: 'kg',
    defaultTaxPercent: '18',
    defaultPriceIncludesTax: false,
  });
  expect(item).toMatchObject({
    price: '60',
    unit: 'kg',
    taxRateId: shop.taxRate.id,
    priceIncludesTax: false,
  });
});

it('uses the columns that the owner picks, and joins two for the name', async () => {
  const [item] = await importItems('A,B,C\n500 g,Ghee,320', {
    mapping: {name: 1, nameSuffix: 0, price: 2},
  });
  expect(item).toMatchObject({name: 'Ghee 500 g', price: '320'});
});

it('converts paise for amounts and not for stock', async () => {
  const [item] = await importItems(
    'Name,Price,MRP,Stock\nOnion,2150,2500,300',
    {amountUnit: 'minor'},
  );
  expect(item).toMatchObject({price: '21.5', mrp: '25', stockQty: '300'});
});

it('changes nothing when the same file is imported again', async () => {
  const items = await importItems(FULL_FILE);
  const {counts} = await importFile(shop.owner, FULL_FILE);
  expect(counts).toEqual({created: 0, updated: 0, unchanged: 1, skipped: 0});
  expect(await getItems()).toEqual(items);
});

it('does not undo a sale when the file is imported again', async () => {
  const [item] = await importItems(FULL_FILE);
  await shop.addSale({lines: [{item, qty: '2'}]});
  expect(await importItems(FULL_FILE)).toMatchObject([{stockQty: '10'}]);
});

it('updates an item by its code and keeps what the file leaves blank', async () => {
  const [item] = await importItems(FULL_FILE);
  expect(
    await importItems('Barcode,Price,Category\n0054028367911,120,'),
  ).toEqual([{...item, price: '120', updatedAt: expect.any(String)}]);
});

it.each([
  ['Name,Price\n,10\nTea,5', {code: 'missingValue', field: 'name'}],
  ['Name,Price\nRice,\nTea,5', {code: 'missingValue', field: 'price'}],
  ['Name,Price\nRice,variable', {code: 'notANumber', value: 'variable'}],
  ['Name,Price\nRice,-5', {code: 'negativeNumber', field: 'price'}],
  [
    'Name,Price\nRice,"1,250"',
    {code: 'ambiguousNumber', detail: '1250 / 1.25'},
  ],
  ['Name,Price\nRice,1,250', {code: 'extraCells'}],
  ['Name,Price\nTotal,500', {code: 'totalRow'}],
  ['Name,Price,MRP\nRice,60,55', {code: 'priceAboveMrp', detail: '55'}],
  [
    'Name,Price,GST\nRice,60,standard',
    {code: 'invalidValue', field: 'taxPercent'},
  ],
  [
    'Name,Price,Barcode\nNovel,299,9.78E+12',
    {code: 'scientificNotation', value: '9.78E+12'},
  ],
  [
    'Name,Price,Barcode\nTea,5,T1\nRice,60,T1',
    {code: 'duplicateKey', value: 'T1', detail: '2'},
  ],
  ['Name,Price\nTea,5\nTEA,6', {code: 'duplicateRow', detail: '2'}],
  [
    'Name,Price,Unit,Stock\nGhee,320,pcs,500 ml',
    {code: 'packSize', value: '500 ml'},
  ],
])('skips the bad row of %j and names the cause', async (content, issue) => {
  const {skippedRows} = await importFile(shop.owner, content);
  expect(skippedRows).toMatchObject([{issues: [issue]}]);
});

it.each([
  ['.', '1250'],
  [',', '1.25'],
])(
  'reads 1,250 with the separator %s as %s',
  async (decimalSeparator, price) => {
    expect(
      await importItems('Name;Price\nRice;1,250', {decimalSeparator}),
    ).toMatchObject([{price}]);
  },
);

it('imports an ISBN-10 that lost its leading zero as its ISBN-13', async () => {
  const [item] = await importItems(
    'Title,Price,ISBN,ISBN13\nNovel,299,306406152,9.78031E+12',
  );
  expect(item.code).toBe('9780306406157');
});

it("imports a product's rows as variants and skips its picture rows", async () => {
  const items = await importItems(
    'Handle,Title,Option1 Value,Variant SKU,Variant Price\nkurta,Kurta,L,K-L,900\nkurta,,M,K-M,850\nkurta,,,,',
  );
  expect(items).toMatchObject([
    {name: 'Kurta L', code: 'K-L', variant: {productName: 'Kurta', size: 'L'}},
    {name: 'Kurta M', price: '850', variant: {productName: 'Kurta', size: 'M'}},
  ]);
});

it('applies each row once when one file is confirmed twice at the same time', async () => {
  const content = createLongFile(3000);
  const uploads = [
    await uploadFile(shop.owner, content),
    await uploadFile(shop.owner, content),
  ];
  for (const {id, settings} of uploads) {
    await shop.owner.post(`/imports/${id}/confirm`, settings);
  }
  await waitForImport(shop.owner, uploads[1].id);
  const items = await getItems();
  expect(items.map(item => item.stockQty)).toEqual(Array(3000).fill('5'));
});

it('refuses a file above the size limit before its body is sent', async () => {
  const upload = request(`${server.url}/imports?kind=items`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${shop.owner.accessToken}`,
      'content-type': 'text/csv',
      'content-length': MAX_IMPORT_BYTES + 1,
    },
  });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(413);
});
