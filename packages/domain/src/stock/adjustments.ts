import {calculateStockChanges, type StockChange} from '../billing';
import {allocateBatches} from '../cart/allocateBatches';
import type {IsoDate} from '../dates';
import {
  getAbsoluteDecimal,
  getMaxDecimal,
  getMinDecimal,
  isNegative,
  isPositive,
  isZero,
  multiplyDecimals,
  negateDecimal,
  subtractDecimals,
  type Decimal,
} from '../money';
import type {Item, ItemInput, StockMove} from '../schemas';

/** The adjustment reasons that an owner chooses; "opening" belongs to the item form. */
export const COUNT_REASONS = [
  'count',
  'damage',
  'expiry',
  'production',
] as const;
export type CountReason = (typeof COUNT_REASONS)[number];

/** A count also has the qty that was on the shelf, and the time of that. */
export type Adjustment = StockChange &
  Partial<Pick<StockMove, 'countedQty' | 'at'>>;

/** No batch has expired by this date, so allocateBatches orders them by expiry date alone. */
const EARLIEST_DATE = '0001-01-01';

/** Converts an entered qty to a change of stock. For a count, stockQty is the stock at the time of the count. */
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

/** Returns the qty that was entered for the adjustment. */
export function getEnteredQty({countedQty, delta}: Adjustment): Decimal {
  return countedQty ?? getAbsoluteDecimal(delta);
}

/** Returns the stock in the records when the count was entered, or undefined for another adjustment. */
export function getRecordedQty({
  countedQty,
  delta,
}: Adjustment): Decimal | undefined {
  return countedQty ? subtractDecimals(countedQty, delta) : undefined;
}

/** Takes a loss from the item's batches as a sale on saleDate would. A gain goes to the given batch. */
function splitAdjustmentByBatch(
  item: Item,
  {delta, batchNo, expiryDate}: Omit<StockChange, 'itemId'>,
  saleDate = EARLIEST_DATE,
): StockChange[] {
  const itemId = item.id;
  if (!isNegative(delta)) {
    return isZero(delta)
      ? []
      : [{itemId, delta, batchNo: batchNo ?? expiryDate, expiryDate}];
  }
  const qty = negateDecimal(delta);
  const [batches] = allocateBatches(item, [{stockUnitQty: qty}], saleDate);
  return calculateStockChanges([{itemId, qty, batches}], 'sale');
}

/** Splits adjustment by batch. A count always has a move, and its last move carries countedQty. */
export function createAdjustmentMoves(
  item: Item,
  {countedQty, at, reason, ...change}: Adjustment & {reason: CountReason},
  today: IsoDate,
): Adjustment[] {
  // Damage is to goods that were still for sale. Other losses take the expired batches first.
  const changes = splitAdjustmentByBatch(
    item,
    change,
    reason === 'damage' ? today : EARLIEST_DATE,
  );
  if (!countedQty) {
    return changes;
  }
  const lastChange = changes.at(-1) ?? {itemId: item.id, delta: '0'};
  return [...changes.slice(0, -1), {...lastChange, countedQty}].map(move => ({
    ...move,
    at,
  }));
}

/** Splits the correction of a count by batch. It first reverses countChanges, the count's net change of each batch. */
export function splitCountCorrection(
  item: Item,
  delta: Decimal,
  countChanges: readonly Omit<StockChange, 'itemId'>[],
): StockChange[] {
  const reversals: StockChange[] = [];
  let remainingDelta = delta;
  for (const change of countChanges) {
    const limitQty = isPositive(delta) ? getMinDecimal : getMaxDecimal;
    const qty = limitQty(remainingDelta, negateDecimal(change.delta));
    if (isPositive(multiplyDecimals(qty, delta))) {
      reversals.push({...change, itemId: item.id, delta: qty});
      remainingDelta = subtractDecimals(remainingDelta, qty);
    }
  }
  return [
    ...reversals,
    ...splitAdjustmentByBatch(item, {delta: remainingDelta}),
  ];
}

/** Returns the count that empties an item that no longer keeps stock, or null when none is needed. */
export function createClosingCount(
  {stockTracking}: Pick<ItemInput, 'stockTracking'>,
  stockQty: Decimal,
): Pick<StockMove, 'delta' | 'countedQty' | 'adjustmentReason'> | null {
  return stockTracking === 'none' && !isZero(stockQty)
    ? {
        delta: negateDecimal(stockQty),
        countedQty: '0',
        adjustmentReason: 'count',
      }
    : null;
}
