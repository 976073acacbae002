import type {Customer} from '@counterfoil/domain/schemas';

// Conversion to Number preserves the order of amounts, and is far quicker than decimal comparison.
const SORT_VALUE_GETTERS = {
  name: (_customer, index) => index,
  visitCount: customer => customer.visitCount,
  totalSpent: customer => Number(customer.totalSpent),
  lastVisitAt: ({lastVisitAt}) => (lastVisitAt ? Date.parse(lastVisitAt) : 0),
  balance: customer => Number(customer.balance),
} satisfies Record<string, (customer: Customer, index: number) => number>;

export interface CustomerSort {
  key: keyof typeof SORT_VALUE_GETTERS;
  direction: 'asc' | 'desc';
}

export function isCustomerSortKey(key: string): key is CustomerSort['key'] {
  return Object.keys(SORT_VALUE_GETTERS).includes(key);
}

/** searchResults are in name order, which also breaks ties. */
export function sortCustomers(
  searchResults: readonly Customer[],
  {key, direction}: CustomerSort,
): Customer[] {
  const sign = direction === 'asc' ? 1 : -1;
  return searchResults
    .map((customer, index) => ({
      customer,
      value: SORT_VALUE_GETTERS[key](customer, index),
    }))
    .sort((left, right) => sign * (left.value - right.value))
    .map(({customer}) => customer);
}
