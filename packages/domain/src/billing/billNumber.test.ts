import {expect, it} from 'vitest';
import {
  formatBillNumber,
  formatCounterCode,
  formatCounterLetters,
  parseBillNumber,
} from '.';

it('joins prefix, counter code and padded sequence', () => {
  expect(
    formatBillNumber({prefix: 'INV', counterCode: 'A', sequence: 42}),
  ).toBe('INV-A-00042');
});

it('omits the prefix to stay within 16 characters', () => {
  expect(
    formatBillNumber({
      prefix: 'INV',
      counterCode: 'AB1234',
      sequence: 999_999_999,
    }),
  ).toBe('AB1234-999999999');
});

it('parses a formatted number', () => {
  expect(parseBillNumber('INV-A2-100000')).toEqual({
    prefix: 'INV',
    counterCode: 'A2',
    sequence: 100_000,
  });
});

it('continues counter letters past Z', () => {
  expect([0, 25, 26, 701, 702].map(formatCounterLetters)).toEqual([
    'A',
    'Z',
    'AA',
    'ZZ',
    'AAA',
  ]);
});

it('numbers each series of a counter after the first', () => {
  expect(
    [1, 2].map(seriesNumber => formatCounterCode('A', seriesNumber)),
  ).toEqual(['A', 'A2']);
});
