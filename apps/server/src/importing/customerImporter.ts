import {hasSameOwnerFields} from '@counterfoil/domain/customers';
import {
  parseCustomerRow,
  type CustomerRowValues,
} from '@counterfoil/domain/importing';
import {isEqualDecimal, isZero} from '@counterfoil/domain/money';
import type {CustomerEdit, CustomerEntry} from '@counterfoil/domain/schemas';
import {v7 as createId} from 'uuid';
import {findChangedFields} from '../audit/compareValues';
import {findCustomers} from '../customerRecords/repository';
import {upsertCustomers} from '../customerRecords/upsertCustomers';
import {indexById, matchAny} from '../database';
import {pushCustomerEntries} from '../sync/push/pushEntries';
import {
  createSavedResult,
  createSkippedResult,
  getStoredIds,
  hasErrors,
  IDENTITY_FETCH_SIZE,
  type Importer,
  type ImportScope,
} from './Importer';

async function findCustomerIdsWithEntries(
  {db, storeId}: ImportScope,
  ids: string[],
): Promise<Set<string>> {
  const rows = await db
    .selectFrom('customerEntry')
    .select('customerId')
    .distinct()
    .where('storeId', '=', storeId)
    .where('customerId', '=', matchAny(ids))
    .execute();
  return new Set(rows.map(row => row.customerId));
}

export const customerImporter: Importer<CustomerRowValues> = {
  async *listIdentities({db, storeId}) {
    const customers = db
      .selectFrom('customer')
      .select(['id', 'name', 'phoneKey'])
      .where('storeId', '=', storeId)
      .where('mergedIntoId', 'is', null)
      .orderBy('id');
    for await (const {id, name, phoneKey} of customers.stream(
      IDENTITY_FETCH_SIZE,
    )) {
      yield {id, name, keys: phoneKey ? [phoneKey] : []};
    }
  },

  async createParser({store}) {
    return reader => parseCustomerRow(reader, store);
  },

  async calculateChanges(scope, rows) {
    const {db, storeId, now} = scope;
    const storedIds = getStoredIds(rows);
    const storedCustomers = indexById(
      await findCustomers(db, storeId, storedIds),
    );
    const idsWithEntries = await findCustomerIdsWithEntries(scope, storedIds);
    const customers: CustomerEdit[] = [];
    const entries: CustomerEntry[] = [];

    const results = rows.map(row => {
      if (hasErrors(row.issues)) {
        return createSkippedResult(row);
      }
      const {fields, openingBalance} = row.values;
      const stored = storedCustomers.get(row.id);
      const customer = {
        id: row.id,
        name: '',
        optInOffers: false,
        ...stored,
        ...fields,
        updatedAt: now,
      };
      let isChanged =
        !stored ||
        findChangedFields(stored, fields, Object.keys(fields)).length > 0;
      if (isChanged) {
        customers.push({
          ...customer,
          keepsOwnerFields: hasSameOwnerFields(customer, stored),
        });
      }

      // Only a customer without bills or payments takes the file's balance, so importing again never undoes one.
      let balance = stored?.balance ?? '0';
      if (openingBalance && !isEqualDecimal(openingBalance, balance)) {
        if (
          stored?.visitCount ||
          idsWithEntries.has(row.id) ||
          !isZero(balance)
        ) {
          row.issues.push({
            code: 'balanceKept',
            value: openingBalance,
            detail: balance,
          });
        } else {
          entries.push({
            id: createId(),
            kind: 'opening',
            customerId: row.id,
            amount: openingBalance,
            createdAt: now,
          });
          balance = openingBalance;
          isChanged = true;
        }
      }
      return createSavedResult(row, isChanged, {
        name: customer.name,
        phone: customer.phone,
        openingBalance: balance,
      });
    });

    return {
      results,
      save: async transaction => {
        await upsertCustomers(transaction, customers);
        await pushCustomerEntries(transaction, entries);
      },
    };
  },
};
