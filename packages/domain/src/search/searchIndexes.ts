import {getItemCodes} from '../barcodes';
import {parseUnit} from '../importing/parseUnit';
import type {Customer, Item} from '../schemas';
import {getVariantGroup} from '../stock/variantOrder';
import {SearchIndex, type SearchOptions} from './SearchIndex';

export function createItemSearchIndex(): SearchIndex<Item> {
  return new SearchIndex<Item>({
    getKeywords: item =>
      [item.brand, item.author, ...getItemCodes(item)].join(' '),
    getGroup: getVariantGroup,
  });
}

/**
 * Searches for query and, when nothing matches, again with "500gm" as "500g".
 * The tokenizer cannot fold units, because "7 u" and "5 no" also start "7 Up" and "5 Notebooks".
 */
export function searchItems(
  index: SearchIndex<Item>,
  query: string,
  options: SearchOptions<Item>,
): Item[] {
  const rows = index.search(query, options);
  const respelledQuery = query.replace(
    /(\d ?)([a-z]+)/gi,
    (_match, digit: string, word: string) => digit + parseUnit(word),
  );
  return rows.length === 0 && respelledQuery !== query
    ? index.search(respelledQuery, options)
    : rows;
}

export function createCustomerSearchIndex(): SearchIndex<Customer> {
  return new SearchIndex({
    getKeywords: customer => customer.phone?.replace(/\D/g, '') ?? '',
    matchesInsideNumbers: true,
  });
}

/** Reduces a typed phone number to its digits without the trunk prefix 0. Other queries are unchanged. */
export function normalizeCustomerQuery(query: string): string {
  return /^[\d\s()+-]+$/.test(query)
    ? query.replace(/\D/g, '').replace(/^0(?=\d{5})/, '')
    : query;
}
