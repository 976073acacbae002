import {expect, it} from 'vitest';
import {sortSizes} from './sizeOrder';

it.each([
  ['letters', '3XS, XXS, XS, S, M, L, XL, XXL, 3XL, XXXXL, 10XL'],
  ['digits and repeats in any case', 'xl, 2xl, XXXL, 4XL'],
  ['words', 'Extra Small, Small, Medium, Large, X-Large, XX-Large, 3X Large'],
  ['letters with a suffix', 'S (36), S/M, M Tall, L-40, XL/XXL'],
  ['numbers', '6, 7, 7.5, 8, 10, 28, 100'],
  ['numbers with text', '32B, 32C, 34A, UK 9, UK 10'],
  ['waists and lengths', '30x32, 32x30, 32x32'],
  [
    'ages',
    'Newborn, 0-3M, 3-6 months, 9-12M, 1Y, 18M-2Y, 2-3Y, 4T, 10 to 11 yrs',
  ],
  ['mixed kinds', '12-13Y, S, XL, 32, Free size, Long, Standard'],
])('orders %s', (_kind, list) => {
  const sizes = list.split(', ');
  expect(sortSizes([...sizes].sort())).toEqual(sizes);
  expect(sortSizes([...sizes].reverse())).toEqual(sizes);
});
