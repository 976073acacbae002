import {
  applyBillDiscount,
  calculateBillTotals,
  sumLineTotals,
  type Discount,
} from '../billing';
import type {DocumentTotals} from '../schemas';
import type {PricedLine} from './cart';

export interface PricedCart extends DocumentTotals {
  lines: PricedLine[];
}

/** Without a bill discount the line objects are reused, so screens render only the lines that changed. */
export function priceCart(
  lines: PricedLine[],
  discount: Discount | null,
): PricedCart {
  return discount
    ? calculateBillTotals(applyBillDiscount(lines, discount))
    : {lines, ...sumLineTotals(lines)};
}
