import {compareDecimals, isNegative, isZero} from '../money';
import type {Item} from '../schemas';

export type StockStatus =
  'untracked' | 'negative' | 'out' | 'low' | 'available';

export function getStockStatus({
  stockQty,
  reorderLevel,
  stockTracking,
}: Pick<Item, 'stockQty' | 'reorderLevel' | 'stockTracking'>): StockStatus {
  if (stockTracking === 'none') {
    return 'untracked';
  }
  if (compareDecimals(stockQty, reorderLevel) > 0) {
    return 'available';
  }
  if (isZero(stockQty)) {
    return 'out';
  }
  return isNegative(stockQty) ? 'negative' : 'low';
}
