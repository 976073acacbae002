import {
  getMaxDecimal,
  getMinDecimal,
  isPositive,
  subtractDecimals,
} from '../money';
import type {BatchQty, Item} from '../schemas';

const LATEST_DATE = '9999-12-31';

function compareExpiryDates(left: BatchQty, right: BatchQty): number {
  return (left.expiryDate ?? LATEST_DATE).localeCompare(
    right.expiryDate ?? LATEST_DATE,
  );
}

/**
 * Returns the batches on the shelf, earliest expiry first. item.batches can sum to more than stockQty,
 * after an oversold batch or a sale without one. The excess comes out of the earliest batches.
 */
export function listBatchesInStock({
  stockTracking,
  stockQty,
  batches,
}: Pick<Item, 'stockTracking' | 'stockQty' | 'batches'>): BatchQty[] {
  if (stockTracking !== 'batch' || !batches) {
    return [];
  }
  let unassignedQty = stockQty;
  return [...batches]
    .sort(compareExpiryDates)
    .reverse()
    .map(batch => {
      const qty = getMaxDecimal(getMinDecimal(batch.qty, unassignedQty), '0');
      unassignedQty = subtractDecimals(unassignedQty, qty);
      return {...batch, qty};
    })
    .filter(batch => isPositive(batch.qty))
    .reverse();
}
