import {createVariantGrid} from '@counterfoil/domain/stock';
import {expect, it} from 'vitest';
import {mergeVariantRows} from './mergeVariantRows';

// The rows of the first grid have the stock 1, 2, 3 and so on.
it.each([
  [
    'a corrected colour',
    ['S, M', 'Red, Whte'],
    ['S, M', 'Red, White'],
    '1,2,3,4',
  ],
  ['a corrected size', ['S, N', 'Red, Blue'], ['S, M', 'Red, Blue'], '1,2,3,4'],
  ['the first colours', ['S, M', ''], ['S, M', 'Red, Blue'], '1,2,,'],
  ['the first sizes', ['', 'Red, Blue'], ['S, M', 'Red, Blue'], '1,,2,'],
  ['an inserted size', ['S, L', ''], ['S, M, L', ''], '1,,2'],
  ['a removed size', ['S, M, L', 'Red'], ['S, L', 'Red'], '1,3'],
])('keeps the typed stock after %s', (_name, before, after, expectedStock) => {
  const rows = createVariantGrid(before[0], before[1]).map((pair, index) => ({
    ...pair,
    itemId: `item-${index}`,
    openingStock: String(index + 1),
  }));
  const grid = createVariantGrid(after[0], after[1]);

  const mergedRows = mergeVariantRows(rows, grid, () => 'new-item');

  expect(mergedRows).toMatchObject(grid);
  expect(mergedRows.map(row => row.openingStock).join()).toBe(expectedStock);
});
