import Big from 'big.js';
import {isPositive, type Decimal} from '../money';
import type {ProfitFigures} from './schemas';

/** Returns grossProfit as a percentage of salesAmount, or null when there are no net sales. */
export function calculateMarginPercent({
  grossProfit,
  salesAmount,
}: ProfitFigures): Decimal | null {
  return isPositive(salesAmount)
    ? new Big(grossProfit).times(100).div(salesAmount).round(1).toFixed(1)
    : null;
}
