import type {Item} from '@counterfoil/domain/schemas';
import {indexById, type Db} from '../database';
import {requireFound} from '../http';
import {findItems} from '../items/repository';

/** Reads the items that rows refer to. The returned lookup throws a 404 for an item that does not exist. */
export async function loadItems(
  db: Db,
  storeId: string,
  rows: readonly {itemId: string}[],
): Promise<(itemId: string) => Item> {
  const items = await findItems(
    db,
    storeId,
    rows.map(row => row.itemId),
  );
  const itemsById = indexById(items);
  return itemId => requireFound(itemsById.get(itemId), 'item', itemId);
}
