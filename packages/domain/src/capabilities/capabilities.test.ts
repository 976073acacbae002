import {expect, it} from 'vitest';
import {CAPABILITIES, SHOP_TYPES} from '../schemas';
import {getDefaultCapabilities, hasCapability} from './capabilities';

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
