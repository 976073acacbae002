import type {Decimal} from '../money';

/** GST rates in force since 1 February 2026; 3% applies to gold. */
export const CURRENT_GST_PERCENTS: readonly Decimal[] = [
  '0',
  '3',
  '5',
  '18',
  '40',
];

/** A store that bills in rupees is in India, and its tax is GST. */
export function isIndianStore(store: {currency: string}): boolean {
  return store.currency === 'INR';
}
