import {expect, it} from 'vitest';
import {
  findColumnIssues,
  findHeaderRow,
  matchColumns,
  mayUseMinorUnit,
} from './matchColumns';

function matchByHeader(row: Record<string, string>, kind = 'items') {
  const headers = Object.keys(row);
  const mapping = matchColumns(kind, headers, [Object.values(row)]);
  return Object.fromEntries(
    Object.entries(mapping).map(([field, index]) => [field, headers[index]]),
  );
}

function fillHeaders(...headers: string[]) {
  return Object.fromEntries(headers.map(header => [header, '1']));
}

it.each([
  [
    'Vyapar',
    {
      name: 'Item name*',
      code: 'Item code',
      price: 'Sale price',
      cost: 'Purchase price',
      taxPercent: 'Tax Rate',
      priceIncludesTax: 'Inclusive Of Tax',
      stockQty: 'Current stock quantity',
    },
  ],
  [
    'Loyverse',
    {
      name: 'Name',
      sku: 'SKU',
      code: 'Barcode',
      price: 'Price [Corner shop]',
      stockQty: 'In stock [Corner shop]',
    },
  ],
  [
    'Zoho',
    {
      name: 'Item Name',
      price: 'Selling Price',
      hsn: 'HSN/SAC',
      taxPercent: 'Intra State Tax Rate',
      stockQty: 'Stock On Hand',
      unit: 'Usage unit',
    },
  ],
  [
    'Shopify',
    {
      productKey: 'Handle',
      name: 'Title',
      size: 'Option1 Value',
      sku: 'Variant SKU',
      price: 'Variant Price',
      stockQty: 'Variant Inventory Qty',
    },
  ],
  [
    'Square',
    {
      name: 'Item Name',
      nameSuffix: 'Variation Name',
      code: 'GTIN',
      price: 'Price',
      stockQty: 'Current Quantity Main Street',
    },
  ],
  [
    'Tally',
    {
      name: 'Particulars',
      category: 'Under',
      unit: 'Units',
      price: 'Rate',
      stockQty: 'Quantity',
    },
  ],
])('matches the headers of %s', (_program, expected) => {
  expect(
    matchByHeader(fillHeaders(...Object.values(expected).reverse())),
  ).toEqual(expected);
});

it("ignores Shopify's product-level size and colour lists", () => {
  const row = fillHeaders(
    'Title',
    'Color (product.metafields.shopify.color-pattern)',
    'Size (product.metafields.shopify.size)',
    'Option1 Value',
  );
  expect(matchByHeader(row)).toEqual({name: 'Title', size: 'Option1 Value'});
});

it('reads a first option named Colour as the colour', () => {
  expect(
    matchByHeader({
      'Option1 Name': 'Colour',
      'Option1 Value': 'Red',
      'Option2 Value': 'M',
    }),
  ).toEqual({colour: 'Option1 Value', size: 'Option2 Value'});
});

it('reads the plain price as the MRP beside a discounted price', () => {
  expect(matchByHeader(fillHeaders('Price', 'Offer Price'))).toEqual({
    price: 'Offer Price',
    mrp: 'Price',
  });
});

it('adds a Quantity column of pack sizes to the name', () => {
  expect(matchByHeader({Name: 'Ghee', Quantity: '500 ml'})).toEqual({
    name: 'Name',
    nameSuffix: 'Quantity',
  });
});

it('says how a bare Quantity column was read', () => {
  expect(
    findColumnIssues(['Name', 'Qty'], [['Ghee', '12']], {name: 0, stockQty: 1}),
  ).toEqual([{code: 'quantityReadAsStock', value: 'Qty'}]);
});

it('does not match a column without values', () => {
  expect(matchByHeader({Name: 'Ghee', Barcode: '', 'Item code': 'G1'})).toEqual(
    {name: 'Name', code: 'Item code'},
  );
});

it('finds the header below a title and an empty row', () => {
  expect(
    findHeaderRow('items', [
      ['Item list', 'as on', '1 Jan', '2027'],
      [],
      ['Name', 'Price'],
      ['Tea', '10'],
    ]).rowIndex,
  ).toBe(2);
});

it('suspects paise only when every price is a multiple of 100', () => {
  const rows = Array.from({length: 25}, (_, index) => [`${index + 1}00`]);
  expect(mayUseMinorUnit(rows, {price: 0})).toBe(true);
  expect(mayUseMinorUnit([...rows, ['45']], {price: 0})).toBe(false);
});
