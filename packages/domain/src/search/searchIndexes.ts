import {getItemCodes} from '../barcodes';
import type {Customer, Item} from '../schemas';
import {SearchIndex} from './SearchIndex';

export function createItemSearchIndex(): SearchIndex<Item> {
  return new SearchIndex({
    getKeywords: item =>
      [item.brand, item.author, ...getItemCodes(item)].join(' '),
  });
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
