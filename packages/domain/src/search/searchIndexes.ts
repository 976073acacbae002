import {getItemCodes} from '../barcodes';
import {parseUnit} from '../importing/parseUnit';
import type {Customer, Item} from '../schemas';
import {SearchIndex, type SearchOptions} from './SearchIndex';
import {tokenizeText} from './tokenizeText';

export function createItemSearchIndex(): SearchIndex<Item> {
  return new SearchIndex({
    getKeywords: item =>
      [item.brand, item.author, ...getItemCodes(item)].join(' '),
  });
}

/** Searches for query and, when nothing matches, again with "500gm" as "500g" and "and" as "&". */
function searchWithRespelling(
  index: SearchIndex<Item>,
  query: string,
  options: SearchOptions<Item>,
): Item[] {
  const rows = index.search(query, options);
  const respelledQuery = query
    .replace(
      /(\d ?)([a-z]+)/gi,
      (_match, digit: string, word: string) => digit + parseUnit(word),
    )
    .replace(/ and /gi, ' & ');
  return rows.length === 0 && respelledQuery !== query
    ? index.search(respelledQuery, options)
    : rows;
}

function hasSizeInTokens({variant}: Item, tokens: string[]): boolean {
  const sizeTokens = tokenizeText(variant?.size ?? '');
  return (
    sizeTokens.length > 0 && sizeTokens.every(token => tokens.includes(token))
  );
}

/** Variants whose size is in query rank first, because "shirt s" matches every size of "Shirt". */
export function searchItems(
  index: SearchIndex<Item>,
  query: string,
  {limit, filter}: SearchOptions<Item>,
): Item[] {
  const rows = searchWithRespelling(index, query, {limit, filter});
  const tokens = rows.some(item => item.variant) ? tokenizeText(query) : [];
  if (tokens.length < 2) {
    return rows;
  }
  const sizeMatches = index.search(query, {
    limit,
    filter: item => hasSizeInTokens(item, tokens) && (filter?.(item) ?? true),
  });
  return [...new Set([...sizeMatches, ...rows])].slice(0, limit);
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
