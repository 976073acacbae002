import {expect, it} from 'vitest';
import {isValidGstin} from '.';

it.each([
  ['27AAPFU0939F1ZV', true],
  ['27AAPFU0939F1ZW', false],
  ['27AAPFU0993F1ZV', false],
  ['27AAPFU', false],
])('checks %s', (gstin, expected) => {
  expect(isValidGstin(gstin)).toBe(expected);
});
