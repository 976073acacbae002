import {getLocalDate} from '@counterfoil/domain/dates';
import {
  isValidSupplierTaxId,
  type Supplier,
  type SupplierProfile,
} from '@counterfoil/domain/suppliers';
import {v7 as createId} from 'uuid';
import {findChangedFields} from '../audit/compareValues';
import {recordAudit} from '../audit/recordAudit';
import type {Db, StoreTransaction} from '../database';
import {HttpError, requireFound} from '../http';
import {grantInputCredit} from '../purchases/grantInputCredit';
import {requirePastDate} from '../stores/requirePastDate';
import {
  findSupplier,
  findSupplierByName,
  findSupplierPayment,
  insertSupplierPayment,
  upsertSupplier,
  type NewSupplierPayment,
  type SupplierRow,
} from './repository';

export async function getSupplier(
  db: Db,
  storeId: string,
  id: string,
): Promise<Supplier> {
  return requireFound(await findSupplier(db, storeId, id), 'supplier', id);
}

async function writeSupplier(
  transaction: StoreTransaction,
  {
    id,
    name,
    phone,
    taxId,
    stateCode,
    address,
    openingBalance,
  }: Omit<Supplier, 'balance'>,
  oldValues: SupplierProfile | undefined,
): Promise<SupplierRow> {
  const newValues = {
    name,
    phone: phone || null,
    taxId: taxId || null,
    stateCode: stateCode ?? null,
    address: address || null,
    openingBalance,
  };
  const row = {storeId: transaction.storeId, id, ...newValues};
  const today = getLocalDate(transaction.now, transaction.store.timeZone);
  await upsertSupplier(transaction.db, row, today);
  await recordAudit(transaction, [
    {
      entity: 'supplier',
      entityId: id,
      entityName: name,
      action: oldValues ? 'update' : 'create',
      oldValues,
      newValues,
    },
  ]);
  if (row.taxId) {
    await grantInputCredit(transaction, row);
  }
  return row;
}

function requireValidTaxId(
  {store}: StoreTransaction,
  taxId: SupplierProfile['taxId'],
): void {
  if (!isValidSupplierTaxId(taxId, store)) {
    throw new HttpError(
      400,
      'INVALID_REQUEST',
      `the supplier's tax ID must be a valid GSTIN; received ${JSON.stringify(taxId)}`,
    );
  }
}

export async function saveSupplier(
  transaction: StoreTransaction,
  id: string,
  profile: SupplierProfile,
): Promise<Supplier> {
  const {db, storeId} = transaction;
  requireValidTaxId(transaction, profile.taxId);
  const nameOwner = await findSupplierByName(db, storeId, profile.name);
  if (nameOwner && nameOwner.id !== id) {
    throw new HttpError(
      409,
      'SUPPLIER_NAME_TAKEN',
      `name is already used by supplier ${nameOwner.id}`,
    );
  }
  await writeSupplier(
    transaction,
    {...profile, id},
    await findSupplier(db, storeId, id),
  );
  return getSupplier(db, storeId, id);
}

/** An existing supplier takes taxId only when they have none. */
export async function findOrCreateSupplier(
  transaction: StoreTransaction,
  {name, taxId}: Pick<SupplierProfile, 'name' | 'taxId'>,
): Promise<SupplierRow> {
  requireValidTaxId(transaction, taxId);
  const stored = await findSupplierByName(
    transaction.db,
    transaction.storeId,
    name,
  );
  if (stored && (stored.taxId || !taxId)) {
    return stored;
  }
  const supplier = stored ?? {id: createId(), name, openingBalance: '0'};
  return writeSupplier(transaction, {...supplier, taxId}, stored);
}

export async function recordSupplierPayment(
  transaction: StoreTransaction,
  supplierName: string,
  payment: NewSupplierPayment,
): Promise<void> {
  const {id, supplierId, purchaseId, ...newValues} = payment;
  await insertSupplierPayment(transaction, payment);
  await recordAudit(transaction, [
    {
      entity: 'supplierPayment',
      entityId: id,
      entityName: supplierName,
      action: 'create',
      newValues,
    },
  ]);
}

/** Returns the supplier with the new balance. A retry changes nothing. */
export async function createSupplierPayment(
  transaction: StoreTransaction,
  payment: NewSupplierPayment,
): Promise<Supplier> {
  const {db, storeId} = transaction;
  const {name} = await getSupplier(db, storeId, payment.supplierId);
  const stored = await findSupplierPayment(db, storeId, payment.id);
  if (!stored) {
    requirePastDate(transaction, payment.date);
    await recordSupplierPayment(transaction, name, payment);
  } else if (findChangedFields(stored, payment).length > 0) {
    throw new HttpError(
      409,
      'ID_CONFLICT',
      `payment ${payment.id} exists with different content`,
    );
  }
  return getSupplier(db, storeId, payment.supplierId);
}
