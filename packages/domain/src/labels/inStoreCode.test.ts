import fc from 'fast-check';
import {expect, it} from 'vitest';
import {createInStoreCode} from '.';
import {isValidGtin} from '../barcodes';

it('creates a valid EAN-13 outside the scale label prefixes', () => {
  fc.assert(
    fc.property(fc.uuid(), itemId => {
      const code = createInStoreCode(itemId, () => false);
      expect(code).toMatch(/^04\d{11}$/);
      expect(isValidGtin(code)).toBe(true);
    }),
    {seed: 20270107},
  );
});

it('skips a code that is taken', () => {
  const itemId = '00000000-0000-4000-8000-000000000001';
  expect(createInStoreCode(itemId, code => code === '0400000000015')).toBe(
    '0400000000022',
  );
});
