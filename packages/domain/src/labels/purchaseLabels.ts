import {getStockUnitQty} from '../billing';
import {isMeasuredUnit} from '../cart/units';
import type {PurchaseDetailLine} from '../purchases';
import {MAX_LABEL_COUNT, type LabelEntry} from './labelFormats';

/** Returns one label for each purchased piece, and one for each line that is weighed or measured. */
export function listPurchaseLabels(
  lines: readonly Pick<
    PurchaseDetailLine,
    'itemId' | 'qty' | 'packSize' | 'stockUnit'
  >[],
): LabelEntry[] {
  const countsByItemId = new Map<string, number>();
  for (const line of lines) {
    const lineCount = isMeasuredUnit(line.stockUnit)
      ? 1
      : Math.ceil(Number(getStockUnitQty(line)));
    countsByItemId.set(
      line.itemId,
      (countsByItemId.get(line.itemId) ?? 0) + lineCount,
    );
  }
  return Array.from(countsByItemId, ([itemId, count]) => ({
    itemId,
    count: Math.min(count, MAX_LABEL_COUNT),
  }));
}
