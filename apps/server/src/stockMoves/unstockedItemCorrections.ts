import type {StockMove} from '@counterfoil/domain/schemas';
import {createClosingCount} from '@counterfoil/domain/stock';
import {v7 as createId} from 'uuid';
import type {StoreTransaction} from '../database';
import {findItems} from '../items/repository';
import type {CountedItem} from './countCorrections';

/** Returns the moves that empty each item that keeps no stock and has some, from a document that was made as if it did. */
export async function createUnstockedItemCorrections(
  {db, storeId, now}: StoreTransaction,
  countedItems: readonly CountedItem[],
): Promise<StockMove[]> {
  const itemIds = countedItems.map(row => row.itemId);
  return (await findItems(db, storeId, itemIds)).flatMap(item => {
    const count = createClosingCount(item, item.stockQty);
    // Without countedQty, because the move that it offsets can be dated seconds after now.
    return count
      ? {
          id: createId(),
          itemId: item.id,
          delta: count.delta,
          reason: 'adjust',
          adjustmentReason: 'countCorrection',
          at: now,
        }
      : [];
  });
}
