import type {StockChange} from '../billing';
import {listBatchesInStock} from '../cart/batchesInStock';
import {
  addDecimals,
  getMaxDecimal,
  getMinDecimal,
  isNegative,
  isPositive,
  negateDecimal,
  subtractDecimals,
  sumDecimals,
  type Decimal,
} from '../money';
import type {BatchQty, StockMove} from '../schemas';

export interface RecordedBatch extends BatchQty {
  /** The qty that has been written off as expired, less corrections. */
  writtenOffQty: Decimal;
}

type BatchChange = Omit<StockChange, 'itemId'>;
type BatchCorrection = BatchChange & Pick<StockMove, 'refId' | 'at'>;

function isWriteOff({adjustmentReason, batchNo, delta}: StockMove): boolean {
  return adjustmentReason === 'expiry' && !!batchNo && isNegative(delta);
}

/** True for a write-off and for new stock. A cancellation, a return or a correction only undoes an earlier move. */
export function needsBatchCorrection(move: StockMove): boolean {
  const {reason, adjustmentReason, delta} = move;
  const addsNewStock =
    reason === 'purchase' ||
    (reason === 'adjust' &&
      adjustmentReason !== 'opening' &&
      adjustmentReason !== 'countCorrection' &&
      adjustmentReason !== 'batchCorrection');
  return isWriteOff(move) || (addsNewStock && isPositive(delta));
}

function isWrittenOffAgain(
  {batchNo, writtenOffQty}: RecordedBatch,
  moves: readonly StockMove[],
): boolean {
  const newCount = moves.filter(
    move => move.batchNo === batchNo && isWriteOff(move),
  ).length;
  return newCount >= (isPositive(writtenOffQty) ? 1 : 2);
}

/** Returns the part of a batch's write-offs that takes it below 0. */
function calculateRepeatedQty(
  {batchNo, qty, writtenOffQty}: RecordedBatch,
  moves: readonly StockMove[],
): Decimal {
  const batchMoves = moves.filter(move => move.batchNo === batchNo);
  return getMinDecimal(
    negateDecimal(addDecimals(qty, sumDeltas(batchMoves))),
    subtractDecimals(writtenOffQty, sumDeltas(batchMoves.filter(isWriteOff))),
  );
}

/** Returns the part of an oversold batch's shortfall that moves cover. */
function calculateRefilledQty(
  {batchNo, qty}: RecordedBatch,
  moves: readonly StockMove[],
): Decimal {
  const addedQty = sumDeltas(moves.filter(move => move.batchNo === batchNo));
  return getMaxDecimal(getMinDecimal(negateDecimal(qty), addedQty), '0');
}

function sumDeltas(moves: readonly StockMove[]): Decimal {
  return sumDecimals(moves.map(move => move.delta));
}

/**
 * Returns the changes to store with one item's new moves. stockQty and batches are from before those moves.
 * What the batches hold beyond stockQty leaves them, so that new stock cannot refill a used-up batch.
 * A batch that several devices wrote off returns to 0. A change takes the time of its batch's
 * last write-off among moves or, without one, of the last move for which needsBatchCorrection is true.
 */
export function calculateBatchCorrections(
  stockQty: Decimal,
  batches: RecordedBatch[],
  moves: readonly StockMove[],
): BatchCorrection[] {
  const repeatedBatches = batches.filter(batch =>
    isWrittenOffAgain(batch, moves),
  );
  // A shortfall that is corrected below, or that moves refill, must not come out of other batches.
  const negativeQty = sumDecimals(
    batches.map(batch =>
      repeatedBatches.includes(batch)
        ? getMinDecimal(batch.qty, '0')
        : negateDecimal(calculateRefilledQty(batch, moves)),
    ),
  );
  const batchesInStock = listBatchesInStock({
    stockTracking: 'batch',
    stockQty: subtractDecimals(stockQty, negativeQty),
    batches,
  });
  const causes = moves.filter(needsBatchCorrection).reverse();
  return batches.flatMap(batch => {
    const {batchNo, expiryDate} = batch;
    const {id: refId, at} = (causes.find(
      move => move.batchNo === batchNo && isWriteOff(move),
    ) ?? causes[0]) as StockMove;
    const qty =
      batchesInStock.find(other => other.batchNo === batchNo)?.qty ??
      getMinDecimal(batch.qty, '0');
    const excessQty = subtractDecimals(batch.qty, qty);
    const repeatedQty = repeatedBatches.includes(batch)
      ? calculateRepeatedQty({...batch, qty}, moves)
      : '0';
    const changes: BatchChange[] = [];
    if (isPositive(excessQty)) {
      changes.push(
        {batchNo, expiryDate, delta: negateDecimal(excessQty)},
        {delta: excessQty},
      );
    }
    if (isPositive(repeatedQty)) {
      changes.push({batchNo, expiryDate, delta: repeatedQty});
    }
    return changes.map(change => ({...change, refId, at}));
  });
}
