import Big from 'big.js';
import {
  divideMoney,
  isZero,
  sumDecimals,
  toMoney,
  type Decimal,
  type DecimalSource,
} from './decimal';

/**
 * Splits total in proportion to weights, in whole hundredths. Each share is the
 * difference of two rounded running totals, so the shares sum to exactly total.
 */
export function allocateMoney(
  total: DecimalSource,
  weights: readonly DecimalSource[],
): Decimal[] {
  const weightTotal = sumDecimals(weights);
  if (isZero(weightTotal)) {
    return weights.map(() => '0.00');
  }
  let cumulativeWeight = new Big(0);
  let allocated = new Big(0);
  return weights.map(weight => {
    cumulativeWeight = cumulativeWeight.plus(weight);
    const share = divideMoney(cumulativeWeight.times(total), weightTotal).minus(
      allocated,
    );
    allocated = allocated.plus(share);
    return toMoney(share);
  });
}
