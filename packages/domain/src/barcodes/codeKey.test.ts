import {expect, it} from 'vitest';
import {getCodeKey, getLookupKeys} from '.';

it.each([
  ['0012345678905', '012345678905', 'upc-a'],
  ['012345678905', '0012345678905', 'ean-13'],
  ['042100005264', '04252614', 'upc-e'],
  ['0042100005264', '04252614', 'unknown'],
  ['04252614', '042100005264', 'upc-a'],
  ['96385074', '96385074', 'ean-8'],
  ['9781857982183', '1-85798-218-5', 'unknown'],
  ['9780439655484', '043965548X', 'unknown'],
  ['54028367911', '054028367911', 'upc-a'],
  ['54028367911', '0054028367911', 'ean-13'],
])('finds the stored code %s from %s (%s)', (storedCode, value, symbology) => {
  expect(getLookupKeys({value, symbology})).toContain(getCodeKey(storedCode));
});

it.each(['00123', 'marine-s', '012345678900'])(
  'keeps %s, which is not a GTIN, unchanged',
  code => {
    expect(getCodeKey(code)).toBe(code);
  },
);
