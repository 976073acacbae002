import {afterAll, beforeEach, expect, it} from 'vitest';
import {importFile, uploadFile} from '../../../../test/support/importFile';
import {
  createTestStore,
  pullRow,
  startTestServer,
} from '../../../../test/support/server';
import {findChangedFields} from '../audit/compareValues';

const BOX = {unit: 'box', size: '6'};
const CARTON = {
  unit: 'carton',
  size: '12',
  price: '1298',
  code: '054028367911',
};
const DEALER_RULE = {priceList: 'Dealer', minQty: '0', price: '100'};
const BULK_RULE = {minQty: '1.125', price: '110'};
const PACK_HEADERS =
  'Barcode,Pack 1 unit,Pack 1 quantity,Pack 1 price,Pack 1 code';

const server = await startTestServer();
afterAll(() => server.close());

let shop;
let soap;
beforeEach(async () => {
  shop = await createTestStore(server);
  soap = await shop.addItem({
    name: 'Soap',
    code: 'SOAP',
    stockQty: '50',
    stockTracking: 'batch',
    isQuickPick: true,
    extraCodes: ['0306406152', 'S, "2"'],
    packs: [BOX, CARTON],
    priceRules: [DEALER_RULE, BULK_RULE],
  });
  await shop.addItem({
    name: 'Phone',
    code: 'PHONE',
    stockTracking: 'serial',
    warrantyMonths: 12,
  });
});

const exportItems = () => shop.owner.get('/exports/list', {kind: 'items'});

it('gives an empty store the same items', async () => {
  const target = await createTestStore(server);
  await importFile(target.owner, await exportItems());

  const copies = (await target.owner.pull()).items;
  const changedFields = (await shop.owner.pull()).items.map(item =>
    findChangedFields(
      item,
      copies.find(copy => copy.name === item.name),
    ).sort(),
  );
  const ownFields = ['id', 'taxRateId', 'updatedAt'];
  expect(changedFields).toEqual([ownFields, ownFields]);
});

it.each([
  ['its own export', content => content],
  [
    'an export whose pack code lost its zero',
    content => content.replace('054028367911', '54028367911'),
  ],
  [
    'an export whose pack code lost its digits',
    content => content.replace('054028367911', '5.40284E+10'),
  ],
  [
    'an export without the trade columns',
    () => 'Name,Barcode,Track stock\nSoap,SOAP,Yes\nPhone,PHONE,Yes',
  ],
])('changes nothing on importing %s', async (_case, editContent) => {
  const {counts} = await importFile(
    shop.owner,
    editContent(await exportItems()),
  );
  expect(counts).toEqual({created: 0, updated: 0, unchanged: 2, skipped: 0});
});

it('updates a pack by its unit and a rule by its list and quantity, whatever their numbers', async () => {
  await importFile(
    shop.owner,
    `${PACK_HEADERS},Special price 3 list,Special price 3,Special price 4 list,Special price 4\nSOAP,CTN,10,"₹1,100",,dealer,95,Hotel,105`,
  );

  expect(await pullRow(shop, 'items', soap)).toMatchObject({
    packs: [BOX, {...CARTON, size: '10', price: '1100'}],
    priceRules: [
      {...DEALER_RULE, price: '95'},
      BULK_RULE,
      {priceList: 'Hotel', minQty: '0', price: '105'},
    ],
  });
});

it.each([
  [`${PACK_HEADERS}\nSOAP,bag,,,`, {code: 'missingValue', field: 'packQty'}],
  [
    `${PACK_HEADERS}\nSOAP,bag,0,,`,
    {code: 'invalidValue', field: 'packQty', value: '0'},
  ],
  [`${PACK_HEADERS}\nSOAP,bag,5,,SOAP`, {code: 'repeatedCode', value: 'SOAP'}],
  [
    'Barcode,Pack 2 unit,Pack 2 quantity,Pack 2 price\nSOAP,bag,5,free',
    {code: 'notANumber', field: 'packPrice', value: 'free'},
  ],
  [
    'Barcode,Name,Price,Other code 2\nNEW,Tea,10,PHONE',
    {code: 'keyInUse', field: 'extraCode', value: 'PHONE', detail: 'Phone'},
  ],
  [
    'Barcode,Other code 1\nPHONE,X1\nSOAP,X1',
    {code: 'duplicateKey', value: 'X1', detail: '2'},
  ],
  [
    'Barcode,Special price 1\nSOAP,90',
    {code: 'missingValue', field: 'ruleMinQty'},
  ],
  [
    'Barcode,Special price 1 list\nSOAP,Hotel',
    {code: 'missingValue', field: 'rulePrice'},
  ],
  [
    'Barcode,MRP,Special price 1 list,Special price 1\nSOAP,120,Hotel,125',
    {code: 'priceAboveMrp', value: '125'},
  ],
  ['Barcode,Track stock\nSOAP,Lots', {code: 'notATrackingMode', value: 'Lots'}],
  [
    'Barcode,Warranty months\nPHONE,1.5',
    {code: 'notWholeMonths', value: '1.5'},
  ],
  [
    `Barcode,${[1, 2, 3, 4].map(number => `Pack ${number} unit,Pack ${number} quantity`)}\nSOAP,bag,2,set,3,pair,4,dozen,5`,
    {code: 'tooManyEntries', detail: '5'},
  ],
])('skips a row of %j', async (content, expectedIssue) => {
  expect((await importFile(shop.owner, content)).skippedRows).toMatchObject([
    {issues: [expectedIssue]},
  ]);
});

it.each([
  ['Track stock', 'No', {code: 'stockCleared', value: 'Soap', detail: '50'}],
  ['Unit', 'g', {code: 'unitChanged', value: '50 pcs', detail: '50 g'}],
])(
  'previews what %s "%s" does to the stock',
  async (header, cell, expectedIssue) => {
    const {id, settings} = await uploadFile(
      shop.owner,
      `Barcode,${header}\nSOAP,${cell}\nPHONE,${cell}`,
    );
    const {issueGroups} = await shop.owner.post(
      `/imports/${id}/preview`,
      settings,
    );
    expect(issueGroups).toMatchObject([
      {rowCount: 1, examples: [expectedIssue]},
    ]);
  },
);
