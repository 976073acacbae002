import Big from 'big.js';
import {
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
  return reason === 'sale'
    ? changes.map(change => ({...change, delta: negateDecimal(change.delta)}))
    : changes;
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

/** Returns a technical message when moves differ from the lines for any item and batch, else null. */
export function findStockMoveMismatch(
  lines: readonly StockedLine[],
  moves: readonly StockChange[],
  reason: LineMoveReason,
): string | null {
  const differences = new Map<string, Big>();
  const addDifference = ({itemId, batchNo}: StockChange, delta: Big): void => {
    const key = batchNo ? `${itemId}, batchNo ${batchNo}` : itemId;
    differences.set(key, differences.get(key)?.plus(delta) ?? delta);
  };
  moves.forEach(move => addDifference(move, new Big(move.delta)));
  calculateStockChanges(lines, reason).forEach(change =>
    addDifference(change, new Big(change.delta).neg()),
  );
  const mismatch = [...differences].find(
    ([, difference]) => !isZero(difference),
  );
  return mismatch
    ? `"${reason}" moves differ from the lines by ${toDecimal(mismatch[1])} for itemId ${mismatch[0]}`
    : null;
}
