import {normalizePhone} from '@counterfoil/domain/phone';
import type {Customer, CustomerInput} from '@counterfoil/domain/schemas';
import {
  getFieldNames,
  matchAny,
  prepareBulkUpsert,
  prepareStatement,
  type Db,
  type StoreRow,
} from '../database';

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

export type CustomerRow = CustomerInput &
  Pick<Customer, 'mergedIntoId'> & {
    /** The updatedAt of the edit that last set creditLimit and priceList. */
    ownerFieldsUpdatedAt: string;
  };

export interface PhoneHolder {
  id: string;
  name: string;
  phoneKey: string | null;
}

export const saveCustomers = prepareBulkUpsert('customer', {
  ...CUSTOMER_COLUMNS,
  phoneKey: 'text',
  ownerFieldsUpdatedAt: 'timestamptz',
  changedAt: 'timestamptz',
});

// A new customer's false is the form's default, not an answer.
const selectLatestConsent = prepareStatement<{optInOffers: boolean}>(`
  SELECT (new_values -> 'optInOffers')::boolean AS opt_in_offers FROM audit_entry
  WHERE store_id = $1 AND entity_id = ANY($2::text[])
    AND (action = 'update' AND new_values ? 'optInOffers' OR action = 'create' AND new_values -> 'optInOffers' = 'true')
  ORDER BY LEAST(edited_at, at) DESC, id DESC LIMIT 1`);

export function getPhoneKey(
  {phone}: CustomerInput,
  store: StoreRow,
): string | null {
  return phone ? (normalizePhone(phone, store) ?? phone) : null;
}

/** Returns the latest optInOffers that any of the customers stated, according to the audit log. */
export async function findLatestConsent(
  db: Db,
  storeId: string,
  ids: readonly string[],
): Promise<boolean | undefined> {
  const [entry] = await selectLatestConsent(db, [storeId, ids]);
  return entry?.optInOffers;
}

export function findCustomerRows(
  db: Db,
  storeId: string,
  ids: readonly string[],
): Promise<CustomerRow[]> {
  return db
    .selectFrom('customer')
    .select(getFieldNames(CUSTOMER_COLUMNS))
    .select(({fn}) => [
      'mergedIntoId',
      fn
        .coalesce('ownerFieldsUpdatedAt', 'updatedAt')
        .as('ownerFieldsUpdatedAt'),
    ])
    .where('storeId', '=', storeId)
    .where('id', '=', matchAny(ids))
    .execute();
}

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
