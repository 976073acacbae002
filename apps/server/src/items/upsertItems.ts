import type {ItemInput, Rejection} from '@counterfoil/domain/schemas';
import {pickFields} from '../audit/compareValues';
import {recordAudit} from '../audit/recordAudit';
import {indexById, type StoreTransaction} from '../database';
import {addNotices} from '../notices/repository';
import {selectWinningEdits} from '../sync/lastWriterWins';
import {checkRows, requireReference} from '../sync/push/rejections';
import {listTaxRates} from '../taxRates/repository';
import {assignCodes, getCodeKeys} from './assignCodes';
import {
  deleteItemCodes,
  findCodeHolders,
  findItems,
  insertItemCodes,
  saveItems,
} from './repository';

function getReleasedCodeKeys(
  item: ItemInput,
  stored: ItemInput | undefined,
): string[] {
  if (!stored) {
    return [];
  }
  const currentKeys = getCodeKeys(item);
  return getCodeKeys(stored).filter(key => !currentKeys.includes(key));
}

/** Saves items by last writer wins. An item loses a code that another item holds, and the owner gets a notice. */
export async function upsertItems(
  transaction: StoreTransaction,
  inputs: readonly ItemInput[],
): Promise<Rejection[]> {
  if (inputs.length === 0) {
    return [];
  }
  const {db, storeId, changedAt} = transaction;
  const taxRates = indexById(await listTaxRates(db, storeId));
  const storedItems = indexById(
    await findItems(
      db,
      storeId,
      inputs.map(item => item.id),
    ),
  );
  const {results: edits, rejections} = checkRows('items', inputs, item => {
    requireReference(taxRates, 'taxRateId', item.taxRateId);
    // A catalog that a biller pulled has no costs, so only an explicit null clears one.
    return item.cost === undefined
      ? {...item, cost: storedItems.get(item.id)?.cost}
      : item;
  });
  const winners = await selectWinningEdits(
    transaction,
    'item',
    edits,
    storedItems,
  );

  // Release first, so that two items can swap codes in one call.
  await deleteItemCodes(
    db,
    storeId,
    winners.flatMap(item =>
      getReleasedCodeKeys(item, storedItems.get(item.id)),
    ),
  );
  const holders = await findCodeHolders(
    db,
    storeId,
    winners.flatMap(getCodeKeys),
  );
  const {items, newHolders, notices} = assignCodes(winners, holders);
  await saveItems(
    transaction,
    items.map(item => ({...item, changedAt})),
  );
  await insertItemCodes(transaction, newHolders);
  // Logs the codes that an item lost.
  await recordAudit(
    transaction,
    items.flatMap((item, index) =>
      item === winners[index]
        ? []
        : {
            entity: 'item',
            entityId: item.id,
            entityName: item.name,
            action: 'update',
            oldValues: winners[index],
            newValues: pickFields(item, ['code', 'extraCodes', 'packs']),
          },
    ),
  );
  await addNotices(transaction, notices);
  return rejections;
}
