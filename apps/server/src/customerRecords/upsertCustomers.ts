import type {NoticeDetails} from '@counterfoil/domain/notices';
import {normalizePhone} from '@counterfoil/domain/phone';
import type {Customer, CustomerInput} from '@counterfoil/domain/schemas';
import {
  groupBy,
  indexById,
  type StoreRow,
  type StoreTransaction,
} from '../database';
import {addNotices} from '../notices/repository';
import {selectWinningEdits} from '../sync/lastWriterWins';
import {
  findCustomers,
  findPhoneHolders,
  saveCustomers,
  type PhoneHolder,
} from './repository';

function getPhoneKey({phone}: CustomerInput, store: StoreRow): string | null {
  return phone ? (normalizePhone(phone, store) ?? phone) : null;
}

function preserveOwnerFields(
  customer: CustomerInput,
  stored: Customer | undefined,
): CustomerInput {
  return {
    ...customer,
    creditLimit: stored?.creditLimit,
    priceList: stored?.priceList,
  };
}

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

/** Saves customers by last writer wins. A biller's edit leaves creditLimit and priceList as they are. */
export async function upsertCustomers(
  transaction: StoreTransaction,
  inputs: readonly CustomerInput[],
): Promise<void> {
  if (inputs.length === 0) {
    return;
  }
  const {db, storeId, store, actor, changedAt} = transaction;
  const storedCustomers = indexById(
    await findCustomers(
      db,
      storeId,
      inputs.map(customer => customer.id),
    ),
  );
  const edits =
    actor.role === 'owner'
      ? inputs
      : inputs.map(customer =>
          preserveOwnerFields(customer, storedCustomers.get(customer.id)),
        );
  const winners = await selectWinningEdits(
    transaction,
    'customer',
    edits,
    storedCustomers,
  );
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
}
