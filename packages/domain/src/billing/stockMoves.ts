import Big from 'big.js';
import {
  addDecimals,
  isEqualDecimal,
  isZero,
  negateDecimal,
  subtractDecimals,
  sumDecimals,
  toDecimal,
  type Decimal,
} from '../money';
import type {BillLine, StockMove} from '../schemas';

export type StockedLine = Pick<
  BillLine,
  'itemId' | 'qty' | 'packSize' | 'batches' | 'stockTracking'
>;
export type StockChange = Pick<
  StockMove,
  'itemId' | 'delta' | 'batchNo' | 'expiryDate'
>;
export type LineMoveReason = 'sale' | 'cancel' | 'saleReturn';

/** Returns the line's quantity in the item's own unit. */
export function getStockUnitQty({
  qty,
  packSize,
}: Pick<StockedLine, 'qty' | 'packSize'>): Decimal {
  return packSize
    ? toDecimal(new Big(qty).times(packSize).round(3, Big.roundHalfUp))
    : qty;
}

function splitLineByBatch(line: StockedLine): StockChange[] {
  const {itemId, batches} = line;
  if (!batches) {
    return [{itemId, delta: getStockUnitQty(line)}];
  }
  const remainder = subtractDecimals(
    getStockUnitQty(line),
    sumDecimals(batches.map(batch => batch.qty)),
  );
  const changes = batches.map(({batchNo, expiryDate, qty}) => ({
    itemId,
    batchNo,
    expiryDate,
    delta: qty,
  }));
  return isZero(remainder) ? changes : [...changes, {itemId, delta: remainder}];
}

/** Returns the stock changes that selling, cancelling or returning the lines causes. */
export function calculateStockChanges(
  lines: readonly StockedLine[],
  reason: LineMoveReason,
): StockChange[] {
  const changes = lines
    .filter(line => line.stockTracking !== 'none')
    .flatMap(splitLineByBatch);
  if (reason === 'sale') {
    for (const change of changes) {
      change.delta = negateDecimal(change.delta);
    }
  }
  return changes;
}

export function createStockMoves(
  lines: readonly StockedLine[],
  source: {reason: LineMoveReason; refId: string; at: string},
  createId: () => string,
): StockMove[] {
  return calculateStockChanges(lines, source.reason).map(change => ({
    id: createId(),
    ...change,
    ...source,
  }));
}

/** The key names the item, and the batch if there is one. */
function sumDeltasByKey(changes: readonly StockChange[]): Map<string, Decimal> {
  const sums = new Map<string, Decimal>();
  for (const {itemId, batchNo, delta} of changes) {
    const key = batchNo ? `${itemId}, batchNo ${batchNo}` : itemId;
    const sum = sums.get(key);
    sums.set(key, sum ? addDecimals(sum, delta) : delta);
  }
  return sums;
}

/** Returns a technical message when moves differ from the lines for any item and batch, else null. */
export function findStockMoveMismatch(
  lines: readonly StockedLine[],
  moves: readonly StockChange[],
  reason: LineMoveReason,
): string | null {
  const actualSums = sumDeltasByKey(moves);
  const expectedSums = sumDeltasByKey(calculateStockChanges(lines, reason));
  for (const key of new Set([...actualSums.keys(), ...expectedSums.keys()])) {
    const actual = actualSums.get(key) ?? '0';
    const expected = expectedSums.get(key) ?? '0';
    if (!isEqualDecimal(actual, expected)) {
      return `"${reason}" moves differ from the lines by ${subtractDecimals(actual, expected)} for itemId ${key}`;
    }
  }
  return null;
}
