import {
  addDecimals,
  getMinDecimal,
  isPositive,
  negateDecimal,
  sumDecimals,
  type Decimal,
} from '../money';

/** A move that has isWholeBatch. */
export interface WriteOff {
  batchNo: string;
  /** The qty that it removed, less earlier corrections. */
  lossQty: Decimal;
  /** The sum of the batch's moves up to and including the write-off. */
  batchQty: Decimal;
  /** The same sum for the item. */
  stockQty: Decimal;
}

/**
 * Returns, with a delta, those of one item's writeOffs that removed more than was left at
 * their time. writeOffs must be in time order, because a correction changes the later sums.
 */
export function calculateWriteOffCorrections<Row extends WriteOff>(
  writeOffs: readonly Row[],
): (Row & {delta: Decimal})[] {
  const corrections: (Row & {delta: Decimal})[] = [];
  const sumDeltas = (rows: typeof corrections): Decimal =>
    sumDecimals(rows.map(row => row.delta));
  for (const writeOff of writeOffs) {
    const {batchNo, lossQty, batchQty, stockQty} = writeOff;
    const batchCorrections = corrections.filter(row => row.batchNo === batchNo);
    // A sale that names no batch shows only in stockQty.
    const remainingQty = getMinDecimal(
      addDecimals(batchQty, sumDeltas(batchCorrections)),
      addDecimals(stockQty, sumDeltas(corrections)),
    );
    const delta = getMinDecimal(negateDecimal(remainingQty), lossQty);
    if (isPositive(delta)) {
      corrections.push({...writeOff, delta});
    }
  }
  return corrections;
}
