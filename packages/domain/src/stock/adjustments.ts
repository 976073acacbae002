import {calculateStockChanges, type StockChange} from '../billing';
import {allocateBatches} from '../cart/allocateBatches';
import type {IsoDate} from '../dates';
import {
  addDecimals,
  isNegative,
  isZero,
  negateDecimal,
  subtractDecimals,
  type Decimal,
} from '../money';
import type {Item} from '../schemas';

/** The adjustment reasons that an owner chooses; "opening" belongs to the item form. */
export const COUNT_REASONS = [
  'count',
  'damage',
  'expiry',
  'production',
] as const;
export type CountReason = (typeof COUNT_REASONS)[number];

/** No batch has expired by this date, so allocateBatches orders them by expiry date alone. */
const EARLIEST_DATE = '0001-01-01';

/**
 * Converts an entered qty to a change of stock. A count is kept as its difference
 * from the stock at that moment, so that sales after it still reduce the stock.
 */
export function convertQtyToDelta(
  reason: CountReason,
  qty: Decimal,
  stockQty: Decimal,
): Decimal {
  if (reason === 'count') {
    return subtractDecimals(qty, stockQty);
  }
  return reason === 'production' ? qty : negateDecimal(qty);
}

/** Reverses convertQtyToDelta. For a count, the result is what should be on the shelf now. */
export function convertDeltaToQty(
  reason: CountReason,
  delta: Decimal,
  stockQty: Decimal,
): Decimal {
  return reason === 'count'
    ? addDecimals(stockQty, delta)
    : convertQtyToDelta(reason, delta, stockQty);
}

/** Takes a loss from the item's batches as a sale would. An expiry takes the expired batches first. A gain goes to the given batch. */
export function splitAdjustmentByBatch(
  item: Item,
  {
    reason,
    delta,
    batchNo,
    expiryDate,
  }: Omit<StockChange, 'itemId'> & {reason: CountReason},
  today: IsoDate,
): StockChange[] {
  const itemId = item.id;
  if (!isNegative(delta)) {
    return isZero(delta)
      ? []
      : [{itemId, delta, batchNo: batchNo ?? expiryDate, expiryDate}];
  }
  const qty = negateDecimal(delta);
  const [batches] = allocateBatches(
    item,
    [{stockUnitQty: qty}],
    reason === 'expiry' ? EARLIEST_DATE : today,
  );
  return calculateStockChanges([{itemId, qty, batches}], 'sale');
}
