import {expect, it} from 'vitest';
import {
  createAdjustmentMoves,
  getStockStatus,
  getWarrantyEndDate,
  splitVariantName,
} from '.';

it.each([
  ['-1', null, 'negative'],
  ['0', null, 'out'],
  ['5', null, 'low'],
  ['5.001', null, 'available'],
  ['-1', 'none', 'untracked'],
])(
  'classifies stockQty %s with stockTracking %s as %s',
  (stockQty, stockTracking, expected) => {
    expect(getStockStatus({stockQty, stockTracking, reorderLevel: '5'})).toBe(
      expected,
    );
  },
);

it.each([
  ['2027-01-07', 12, '2028-01-07'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2027-01-07', null, null],
])(
  'ends a warranty from %s of %s months on %s',
  (date, warrantyMonths, expected) => {
    expect(getWarrantyEndDate({date, warrantyMonths})).toBe(expected);
  },
);

it.each([
  ['count', 'EXPIRED'],
  ['expiry', 'EXPIRED'],
  ['damage', 'FRESH'],
])('takes a loss for the reason %s from batch %s', (reason, batchNo) => {
  const batches = [
    {batchNo: 'FRESH', expiryDate: '2027-02-01', qty: '5'},
    {batchNo: 'EXPIRED', expiryDate: '2027-01-01', qty: '5'},
  ];
  const item = {stockTracking: 'batch', stockQty: '10', batches};
  expect(
    createAdjustmentMoves(item, {reason, delta: '-5'}, '2027-01-15'),
  ).toMatchObject([{batchNo, delta: '-5'}]);
});

it.each([
  ['Shirt (M / Navy)', 'Shirt', 'M / Navy'],
  ['Shirt m navy', 'Shirt', 'm navy'],
  ['Renamed (M / Navy)', 'Renamed (M / Navy)', null],
])('splits the variant name %s', (name, baseName, options) => {
  const variant = {productName: 'Shirt', size: 'M', colour: 'Navy'};
  expect(splitVariantName({name, variant})).toEqual({baseName, options});
});
