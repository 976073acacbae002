import {parseSupplierRow} from '@counterfoil/domain/importing';
import type {SupplierProfile} from '@counterfoil/domain/suppliers';
import {findChangedFields} from '../audit/compareValues';
import {indexById, matchAny} from '../database';
import {saveSupplier} from '../suppliers/service';
import {
  createSavedResult,
  createSkippedResult,
  getStoredIds,
  hasErrors,
  IDENTITY_FETCH_SIZE,
  type Importer,
} from './Importer';

export const supplierImporter: Importer<Partial<SupplierProfile>> = {
  async *listIdentities({db, storeId}) {
    const suppliers = db
      .selectFrom('supplier')
      .select(['id', 'name'])
      .where('storeId', '=', storeId);
    for await (const {id, name} of suppliers.stream(IDENTITY_FETCH_SIZE)) {
      yield {id, name, keys: [name.toLowerCase()]};
    }
  },

  async createParser({store}) {
    return reader => parseSupplierRow(reader, store);
  },

  async calculateChanges({db, storeId}, rows) {
    const storedSuppliers = indexById(
      await db
        .selectFrom('supplier')
        .selectAll()
        .where('storeId', '=', storeId)
        .where('id', '=', matchAny(getStoredIds(rows)))
        .execute(),
    );
    const profilesById = new Map<string, SupplierProfile>();

    const results = rows.map(row => {
      if (hasErrors(row.issues)) {
        return createSkippedResult(row);
      }
      const stored = storedSuppliers.get(row.id);
      const profile = {name: '', openingBalance: '0', ...stored, ...row.values};
      const isChanged =
        !stored || findChangedFields(stored, profile).length > 0;
      if (isChanged) {
        profilesById.set(row.id, profile);
      }
      return createSavedResult(row, isChanged, {
        name: profile.name,
        phone: profile.phone,
        openingBalance: profile.openingBalance,
      });
    });

    return {
      results,
      save: async transaction => {
        for (const [id, profile] of profilesById) {
          await saveSupplier(transaction, id, profile);
        }
      },
    };
  },
};
