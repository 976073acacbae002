import {expect, it} from 'vitest';
import {getStockStatus, getWarrantyEndDate} from '.';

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
