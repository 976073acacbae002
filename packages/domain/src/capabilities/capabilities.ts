import type {Capability, ScaleLabelLayout, ShopType} from '../schemas';

const CAPABILITIES_BY_SHOP_TYPE: Record<ShopType, readonly Capability[]> = {
  grocery: ['scaleLabels', 'extraCodes', 'batches'],
  books: ['extraCodes'],
  bakery: ['scaleLabels', 'batches', 'openOrders'],
  mobilePhones: ['serialNumbers', 'untrackedItems'],
  garments: ['variants'],
  hotel: ['untrackedItems', 'openOrders'],
  stationery: ['packUnits'],
  toys: ['extraCodes', 'variants'],
  wholesale: ['packUnits', 'openOrders'],
};

/** Prefix 21 carries a weight in grams; prefix 23 carries a price in hundredths. */
export const DEFAULT_SCALE_LABEL_LAYOUTS: ScaleLabelLayout[] = [
  {prefix: '21', itemDigitCount: 5, valueKind: 'weight', decimalPlaces: 3},
  {prefix: '23', itemDigitCount: 5, valueKind: 'price', decimalPlaces: 2},
];

/** Returns the capabilities that a shop type enables. The owner can change them afterwards. */
export function getDefaultCapabilities(
  shopType: ShopType | null | undefined,
): Capability[] {
  return shopType ? [...CAPABILITIES_BY_SHOP_TYPE[shopType]] : [];
}

export function hasCapability(
  store: {capabilities: readonly Capability[]},
  capability: Capability,
): boolean {
  return store.capabilities.includes(capability);
}

/** Returns the in-store prefixes (20 to 29, and 2) that overlap with none of the layouts. */
export function getAvailableScalePrefixes(
  layouts: readonly Pick<ScaleLabelLayout, 'prefix'>[],
): string[] {
  const twoDigitPrefixes = Array.from({length: 10}, (_, digit) => `2${digit}`);
  return [...twoDigitPrefixes, '2'].filter(candidate =>
    layouts.every(
      ({prefix}) =>
        !prefix.startsWith(candidate) && !candidate.startsWith(prefix),
    ),
  );
}
