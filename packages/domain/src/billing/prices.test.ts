import {expect, it} from 'vitest';
import {calculateQtyForAmount, isPriceAboveMrp} from '.';

const exclusivePricing = {
  unitPrice: '100',
  taxPercent: '18',
  priceIncludesTax: false,
};

it.each([
  ['117.99', true],
  ['118', false],
  [null, false],
])('compares 100 plus 18%% with an MRP of %s', (mrp, expected) => {
  expect(isPriceAboveMrp(exclusivePricing, mrp)).toBe(expected);
});

it.each([
  ['69', true, '0.29'],
  ['100', false, '0.169'],
  ['0', true, null],
  ['100000', true, null],
])(
  'finds the qty that 20 buys at %s (priceIncludesTax %s)',
  (unitPrice, priceIncludesTax, expected) => {
    expect(
      calculateQtyForAmount(
        {unitPrice, taxPercent: '18', priceIncludesTax},
        '20',
      ),
    ).toBe(expected);
  },
);
