import {pickOwnerFields} from '@counterfoil/domain/customers';
import type {NoticeDetails} from '@counterfoil/domain/notices';
import type {CustomerEdit} from '@counterfoil/domain/schemas';
import {findChangedFields, pickFields} from '../audit/compareValues';
import {recordAudit} from '../audit/recordAudit';
import {groupBy, indexById, type StoreTransaction} from '../database';
import {addNotices} from '../notices/repository';
import {AUDITED_FIELDS, selectWinningEdits} from '../sync/lastWriterWins';
import {createCustomerEdit} from './createCustomerEdit';
import {
  findCustomerRows,
  findPhoneHolders,
  getPhoneKey,
  saveCustomers,
  type CustomerRow,
  type PhoneHolder,
} from './repository';
import {resolveOwnerFields} from './resolveOwnerFields';

/** newHolders are saved customers whose phone is new. Returns a notice for each that shares it with an earlier one. */
async function findDuplicatePhones(
  {db, storeId}: StoreTransaction,
  newHolders: PhoneHolder[],
): Promise<NoticeDetails[]> {
  const newHoldersById = indexById(newHolders);
  const holders = await findPhoneHolders(
    db,
    storeId,
    newHolders.flatMap(holder => holder.phoneKey ?? []),
  );
  const holdersByPhone = groupBy(
    [
      ...holders.filter(holder => !newHoldersById.has(holder.id)),
      ...newHolders,
    ],
    holder => holder.phoneKey,
  );
  return newHolders.flatMap(({id, name, phoneKey}) => {
    const first = holdersByPhone.get(phoneKey)?.[0];
    return phoneKey && first && first.id !== id
      ? {
          kind: 'duplicateCustomerPhone',
          phone: phoneKey,
          customerId: id,
          customerName: name,
          otherCustomerId: first.id,
          otherCustomerName: first.name,
        }
      : [];
  });
}

/** Returns the rows to save, and audits them. */
async function selectWinningRows(
  transaction: StoreTransaction,
  inputs: readonly CustomerEdit[],
  storedCustomers: ReadonlyMap<string, CustomerRow>,
): Promise<CustomerRow[]> {
  const {edits, updatedRows} = resolveOwnerFields(
    transaction,
    inputs,
    storedCustomers,
  );
  await recordAudit(
    transaction,
    Array.from(updatedRows.values(), row => ({
      entity: 'customer',
      entityId: row.id,
      entityName: row.name,
      action: 'update',
      oldValues: storedCustomers.get(row.id),
      newValues: pickOwnerFields(row),
    })),
  );
  const winners = await selectWinningEdits(
    transaction,
    'customer',
    edits,
    new Map([...storedCustomers, ...updatedRows]),
  );
  return [...indexById([...updatedRows.values(), ...winners]).values()];
}

/** Returns the edits that repeat the changes to merged customers on the customers that they were merged into. */
async function createSurvivorEdits(
  {db, storeId, now}: StoreTransaction,
  rows: readonly CustomerRow[],
  storedCustomers: ReadonlyMap<string, CustomerRow>,
): Promise<CustomerEdit[]> {
  const changesBySurvivorId = new Map<string, Partial<CustomerEdit>>();
  for (const row of rows) {
    const stored = storedCustomers.get(row.id);
    if (stored?.mergedIntoId) {
      changesBySurvivorId.set(stored.mergedIntoId, {
        ...changesBySurvivorId.get(stored.mergedIntoId),
        ...pickFields(
          row,
          findChangedFields(stored, row, AUDITED_FIELDS.customer),
        ),
      });
    }
  }
  if (changesBySurvivorId.size === 0) {
    return [];
  }
  const survivors = await findCustomerRows(db, storeId, [
    ...changesBySurvivorId.keys(),
  ]);
  return survivors.flatMap(
    row =>
      createCustomerEdit(row, changesBySurvivorId.get(row.id) ?? {}, now) ?? [],
  );
}

/** Saves customers by last writer wins. A biller's edit leaves creditLimit and priceList as they are. */
export async function upsertCustomers(
  transaction: StoreTransaction,
  inputs: readonly CustomerEdit[],
): Promise<void> {
  if (inputs.length === 0) {
    return;
  }
  const {db, storeId, store, changedAt} = transaction;
  const storedCustomers = indexById(
    await findCustomerRows(
      db,
      storeId,
      inputs.map(customer => customer.id),
    ),
  );
  const winners = await selectWinningRows(transaction, inputs, storedCustomers);
  const rows = winners.map(customer => ({
    ...customer,
    phoneKey: getPhoneKey(customer, store),
    changedAt,
  }));
  await saveCustomers(transaction, rows);

  const newHolders = rows.filter(({id, phoneKey}) => {
    const stored = storedCustomers.get(id);
    return (
      !stored ||
      (!stored.mergedIntoId && getPhoneKey(stored, store) !== phoneKey)
    );
  });
  await addNotices(
    transaction,
    await findDuplicatePhones(transaction, newHolders),
  );
  await upsertCustomers(
    transaction,
    await createSurvivorEdits(transaction, rows, storedCustomers),
  );
}
