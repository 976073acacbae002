import type {TaxRate} from '@counterfoil/domain/schemas';
import {recordAudit} from '../audit/recordAudit';
import type {StoreTransaction} from '../database';
import {requireFound} from '../http';
import {findTaxRate, upsertTaxRate} from './repository';

async function saveTaxRate(
  transaction: StoreTransaction,
  taxRate: TaxRate,
  oldValues?: TaxRate,
): Promise<TaxRate> {
  const {id, ...newValues} = taxRate;
  await upsertTaxRate(transaction.db, transaction.storeId, taxRate);
  await recordAudit(transaction, [
    {
      entity: 'taxRate',
      entityId: id,
      entityName: taxRate.label,
      action: oldValues ? 'update' : 'create',
      oldValues,
      newValues,
    },
  ]);
  return taxRate;
}

/** A retry returns the stored rate and changes nothing. */
export async function createTaxRate(
  transaction: StoreTransaction,
  taxRate: TaxRate,
): Promise<TaxRate> {
  const stored = await findTaxRate(
    transaction.db,
    transaction.storeId,
    taxRate.id,
  );
  return stored ?? saveTaxRate(transaction, taxRate);
}

export async function updateTaxRate(
  transaction: StoreTransaction,
  id: string,
  changes: Partial<TaxRate>,
): Promise<TaxRate> {
  const stored = requireFound(
    await findTaxRate(transaction.db, transaction.storeId, id),
    'tax rate',
    id,
  );
  return saveTaxRate(transaction, {...stored, ...changes}, stored);
}
