import {expect, it} from 'vitest';
import {formatMoney} from '.';

it.each([
  ['105450.00', 'INR', {}, '₹1,05,450'],
  ['123456789.5', 'INR', {}, '₹12,34,56,789.50'],
  ['7.625', 'INR', {}, '₹7.625'],
  ['-0.01', 'INR', {}, '-₹0.01'],
  ['118', 'INR', {fixed: true, symbol: 'Rs '}, 'Rs 118.00'],
  ['1234567', 'KES', {}, 'KES 1,234,567'],
  ['90071992547409.93', 'USD', {}, '$90,071,992,547,409.93'],
])('formats %s %s with %j as %s', (amount, currency, options, expected) => {
  expect(formatMoney(amount, currency, options)).toBe(expected);
});
