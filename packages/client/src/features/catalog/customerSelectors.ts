import type {Customer} from '@counterfoil/domain/schemas';
import {
  normalizeCustomerQuery,
  type SearchOptions,
} from '@counterfoil/domain/search';
import {getRow, type Table} from '../../replica';
import type {RootState} from '../../store';
import {getCustomersByPhone, getCustomerSearchIndex} from './catalogIndexes';
import {createListSelector, createSearchSelector} from './createListSelector';

function selectCustomerTable(state: RootState): Table<Customer> {
  return state.replica.customers;
}

function searchCustomers(
  customers: Table<Customer>,
  query: string,
  {limit, filter}: SearchOptions<Customer>,
): Customer[] {
  return getCustomerSearchIndex(customers).search(
    normalizeCustomerQuery(query),
    {
      limit,
      filter: customer =>
        !customer.mergedIntoId && (filter?.(customer) ?? true),
    },
  );
}

/** For a merged customer, returns the one that they were merged into. */
export function selectCustomerById(
  state: RootState,
  customerId: string | null | undefined,
): Customer | undefined {
  const customer = customerId
    ? getRow(selectCustomerTable(state), customerId)
    : undefined;
  return customer?.mergedIntoId
    ? (selectCustomerById(state, customer.mergedIntoId) ?? customer)
    : customer;
}

/** phone is in E.164 form. */
export function selectCustomerByPhone(
  state: RootState,
  phone: string | null | undefined,
): Customer | undefined {
  return phone
    ? getCustomersByPhone(selectCustomerTable(state)).get(phone)?.[0]
    : undefined;
}

export const selectCustomerSearchResults = createSearchSelector(
  selectCustomerTable,
  searchCustomers,
);

export const selectAllCustomers = createListSelector(
  [selectCustomerTable],
  customers => searchCustomers(customers, '', {}),
);
