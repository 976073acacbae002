import {expect, it} from 'vitest';
import {sortRows} from './sorting';

const getSortValue = value => value;

it('sorts amounts as exact decimals', () => {
  const amounts = [
    '9007199254740993',
    '10.5',
    '-2',
    '10.25',
    '9007199254740992',
  ];
  expect(sortRows(amounts, {getSortValue, isNumeric: true}, 'asc')).toEqual([
    '-2',
    '10.25',
    '10.5',
    '9007199254740992',
    '9007199254740993',
  ]);
});

it('sorts names without regard to case, and their numbers by value', () => {
  expect(
    sortRows(['Tea 100 g', 'tea 50 g', 'Rice'], {getSortValue}, 'asc'),
  ).toEqual(['Rice', 'tea 50 g', 'Tea 100 g']);
});

it.each([
  ['asc', [0, 5, null]],
  ['desc', [5, 0, null]],
] as const)('puts a missing value last in %s order', (direction, expected) => {
  expect(
    sortRows([null, 5, 0], {getSortValue, isNumeric: true}, direction),
  ).toEqual(expected);
});
