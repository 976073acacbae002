import Big from 'big.js';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {
  addDecimals,
  compareDecimals,
  isNegative,
  isPositive,
  isZero,
  toDecimal,
} from './decimal';

const EDGE_CASES = [
  '0',
  '-0',
  '0.00',
  '-0.0',
  '007',
  '1',
  '1.0',
  '-1',
  '-0.5',
  '1e3',
  '999999999999999',
  '9007199254740992',
  '9007199254740993',
  '0.1',
  '0.10000000000000000001',
];
const decimalArbitrary = fc.stringMatching(/^-?\d{1,18}(\.\d{1,4})?$/);

function expectSameAsBig(left, right) {
  const value = new Big(left);
  expect(toDecimal(left)).toBe(value.toFixed());
  expect(addDecimals(left, right)).toBe(value.plus(right).toFixed());
  for (const source of [left, value]) {
    expect(compareDecimals(source, right)).toBe(value.cmp(right));
    expect([isNegative(source), isZero(source), isPositive(source)]).toEqual([
      value.lt(0),
      value.eq(0),
      value.gt(0),
    ]);
  }
}

it('agrees with big.js at the limits of a float', () => {
  EDGE_CASES.forEach(left =>
    EDGE_CASES.forEach(right => expectSameAsBig(left, right)),
  );
});

it('agrees with big.js on any two decimals', () => {
  fc.assert(fc.property(decimalArbitrary, decimalArbitrary, expectSameAsBig), {
    seed: 1,
    numRuns: 500,
  });
});

it.each([
  '',
  ' ',
  ' 1',
  '1\n',
  '+1',
  '0x10',
  '0b1',
  'Infinity',
  'NaN',
  '1,5',
  '-',
  null,
  undefined,
])('throws on the invalid decimal %j, like big.js', text => {
  const operations = [
    () => compareDecimals(text, '2'),
    () => compareDecimals('2', text),
    () => compareDecimals(text, text),
    () => addDecimals(text, '2'),
    () => addDecimals('2', text),
    ...[toDecimal, isNegative, isZero, isPositive].map(
      operation => () => operation(text),
    ),
  ];
  operations.forEach(operation => expect(operation).toThrow('Invalid number'));
});
