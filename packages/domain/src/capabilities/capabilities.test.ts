import {expect, it} from 'vitest';
import {CAPABILITIES, SHOP_TYPES} from '../schemas';
import {
  getAvailableScalePrefixes,
  getDefaultCapabilities,
  hasCapability,
} from './capabilities';

it('enables no capability for a store without a shop type', () => {
  expect(getDefaultCapabilities(null)).toEqual([]);
});

it('enables every capability for at least one shop type', () => {
  expect(new Set(SHOP_TYPES.flatMap(getDefaultCapabilities))).toEqual(
    new Set(CAPABILITIES),
  );
});

it('enables variants but not batches for a garment shop', () => {
  const store = {capabilities: getDefaultCapabilities('garments')};
  expect(hasCapability(store, 'variants')).toBe(true);
  expect(hasCapability(store, 'batches')).toBe(false);
});

it('offers no scale prefix that overlaps with one in use', () => {
  expect(
    getAvailableScalePrefixes([{prefix: '21'}, {prefix: '23'}]).join(' '),
  ).toBe('20 22 24 25 26 27 28 29');
  expect(getAvailableScalePrefixes([{prefix: '2'}])).toEqual([]);
});
