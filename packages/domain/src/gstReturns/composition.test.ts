import {expect, it} from 'vitest';
import {calculateCompositionTax} from './composition';

const TURNOVER = {sales: '105100.00', returns: '5000.00', untaxed: '20000.00'};

it.each([
  ['trader', '80100.00', '401.00'],
  ['manufacturer', '100100.00', '501.00'],
  ['restaurant', '100100.00', '2503.00'],
  ['service', '100100.00', '3003.00'],
])(
  'taxes a %s on %s, with halves of %s',
  (trade, taxableAmount, halfAmount) => {
    expect(calculateCompositionTax(TURNOVER, trade)).toEqual({
      taxableAmount,
      igstAmount: '0.00',
      cgstAmount: halfAmount,
      sgstAmount: halfAmount,
    });
  },
);
