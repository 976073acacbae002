import type {Customer, CustomerInput} from '@counterfoil/domain/schemas';
import {getFieldNames, matchAny, prepareBulkUpsert, type Db} from '../database';

const CUSTOMER_COLUMNS = {
  id: 'uuid',
  name: 'text',
  phone: 'text',
  optInOffers: 'boolean',
  updatedAt: 'timestamptz',
  address: 'text',
  taxId: 'text',
  stateCode: 'text',
  creditLimit: 'numeric',
  priceList: 'text',
} satisfies Record<keyof CustomerInput, string>;

export const STORED_CUSTOMER_COLUMNS = {
  ...CUSTOMER_COLUMNS,
  visitCount: 'integer',
  totalSpent: 'numeric',
  lastVisitAt: 'timestamptz',
  balance: 'numeric',
  mergedIntoId: 'uuid',
} satisfies Record<keyof Customer, string>;

export interface PhoneHolder {
  id: string;
  name: string;
  phoneKey: string | null;
}

export const saveCustomers = prepareBulkUpsert('customer', {
  ...CUSTOMER_COLUMNS,
  phoneKey: 'text',
  changedAt: 'timestamptz',
});

export function findCustomers(
  db: Db,
  storeId: string,
  ids: readonly string[],
): Promise<Customer[]> {
  return db
    .selectFrom('customer')
    .select(getFieldNames(STORED_CUSTOMER_COLUMNS))
    .where('storeId', '=', storeId)
    .where('id', '=', matchAny(ids))
    .execute();
}

export function findPhoneHolders(
  db: Db,
  storeId: string,
  phoneKeys: readonly string[],
): Promise<PhoneHolder[]> {
  return db
    .selectFrom('customer')
    .select(['id', 'name', 'phoneKey'])
    .where('storeId', '=', storeId)
    .where('phoneKey', '=', matchAny(phoneKeys))
    .where('mergedIntoId', 'is', null)
    .execute();
}
