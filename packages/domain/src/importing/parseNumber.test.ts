import {expect, it} from 'vitest';
import {
  inferDecimalSeparator,
  isScientificNotation,
  parseNumber,
} from './parseNumber';

it.each([
  ['₹1,05,450.00', '105450'],
  ['Rs. 20/-', '20'],
  ['INR 99.5', '99.5'],
  ['Rs.1,250', '1250'],
  ['$1,234,567.89', '1234567.89'],
  ['1.234,50', '1234.5'],
  ['1 234,50', '1234.5'],
  ['12,5', '12.5'],
  ['.5', '0.5'],
  ['(12)', '-12'],
  ['12-', '-12'],
  ['(-)12', '-12'],
  ['−3', '-3'],
])('reads %s only as %s', (cell, expected) => {
  const readings = Object.values(parseNumber(cell)).filter(Boolean);
  expect(new Set(readings)).toEqual(new Set([expected]));
});

it('gives both readings of 1,250', () => {
  expect(parseNumber('1,250')).toEqual({'.': '1250', ',': '1.25'});
});

it.each(['variable', '12 to 15', '1.2.3', '5-Jan', '9.78E+12', '9'.repeat(41)])(
  'does not read %s',
  cell => {
    expect(parseNumber(cell)).toEqual({'.': null, ',': null});
  },
);

it.each([
  [['1,250', '10.5'], '.'],
  [['1,250', '10,5'], ','],
  [['1,250', '20'], null],
  [['10,5', '10.5'], null],
])('infers from %j the separator %s', (cells, expected) => {
  expect(inferDecimalSeparator(cells)).toBe(expected);
});

it.each([
  ['9.78E+12', true],
  ['9,78043902348e+12', true],
  ['9E+12', true],
  ['1E5', false],
])('classifies %s as scientific notation: %s', (cell, expected) => {
  expect(isScientificNotation(cell)).toBe(expected);
});
