import {expect, it} from 'vitest';
import {normalizePhone} from '.';

it.each(['98765 43210', '098765-43210', '+91 9876543210', '919876543210'])(
  'reads %s as one Indian number',
  text => {
    expect(normalizePhone(text, {currency: 'INR'})).toBe('+919876543210');
  },
);

it.each([
  ['12345', 'INR'],
  ['call me', 'INR'],
  ['9876543210', 'EUR'],
])('refuses %s in a store that uses %s', (text, currency) => {
  expect(normalizePhone(text, {currency})).toBeNull();
});
