import {expect, it} from 'vitest';
import {buildItem} from '../../../../test/support/builders';
import {resolvePriceLabel} from './priceLabel';

it.each([
  ['10.01', {unit: 'kg', price: '69'}, '0.145', '69'],
  ['100', {unit: 'kg', price: '900'}, '0.112', '892.8571'],
  [
    '118',
    {unit: 'kg', price: '900', priceIncludesTax: false},
    '0.112',
    '892.8571',
  ],
  ['500', {unit: 'pcs', price: '450'}, '1', '500'],
  ['60', {unit: 'pcs', price: '20'}, '3', '20'],
  ['75', {unit: 'kg', price: '0'}, '1', '75'],
  ['0', {unit: 'kg', price: '80'}, '0', undefined],
])(
  'sells a label of %s for %j as %s at %s',
  (amount, fields, qty, labelPrice) => {
    const scanned = {item: buildItem(fields), pack: null, amount};
    expect(resolvePriceLabel(scanned, '18')).toEqual({
      ...scanned,
      qty,
      labelPrice,
    });
  },
);
