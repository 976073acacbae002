import {expect, it} from 'vitest';
import {compactCode, getCodeKey, getLookupKeys} from '.';

it.each([
  ['0012345678905', '012345678905', 'upc-a'],
  ['012345678905', '0012345678905', 'ean-13'],
  ['042100005264', '04252614', 'upc-e'],
  ['0042100005264', '04252614', 'unknown'],
  ['04252614', '042100005264', 'upc-a'],
  ['96385074', '96385074', 'ean-8'],
  ['9781857982183', '1-85798-218-5', 'unknown'],
  ['9780439655484', '043965548X', 'unknown'],
  ['043965548X', '9780439655484', 'ean-13'],
  ['9780439655484', '978043965548451299', 'unknown'],
  ['PEN-12', 'Pen-12', 'unknown'],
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

it.each([
  ['978-0-439-65548-4', '9780439655484'],
  ['0-439-65548-x', '043965548X'],
  ['0 12345 67890 5', '012345678905'],
  ['9638-5074', '9638-5074'],
  ['marine-s', 'marine-s'],
])('compacts the typed code %s to %s', (code, expected) => {
  expect(compactCode(code)).toBe(expected);
});
