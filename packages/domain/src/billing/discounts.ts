import {
  allocateMoney,
  calculatePercentage,
  getMaxDecimal,
  getMinDecimal,
  multiplyDecimals,
  multiplyMoney,
  roundMoney,
  subtractDecimals,
  sumMoney,
  toMoney,
  type Decimal,
} from '../money';
import type {BillLine} from '../schemas';
import {
  calculateLineAmount,
  calculateLineTotals,
  type LinePricing,
} from './calculateBillTotals';

export interface Discount {
  kind: 'percent' | 'amount';
  value: Decimal;
}

/** Spreads a discount over the lines before tax, in proportion to their amounts. It is capped at their sum. */
export function applyBillDiscount<Line extends LinePricing>(
  lines: readonly Line[],
  discount: Discount,
): (Line & LinePricing)[] {
  const amounts = lines.map(line =>
    roundMoney(calculateLineAmount({...line, billDiscountAmount: null})),
  );
  const amountTotal = sumMoney(amounts);
  const requested =
    discount.kind === 'percent'
      ? calculatePercentage(amountTotal, discount.value)
      : discount.value;
  const shares = allocateMoney(
    getMinDecimal(roundMoney(requested), amountTotal),
    amounts,
  );
  return lines.map((line, index) => ({
    ...line,
    billDiscountAmount: shares[index],
  }));
}

/** Returns the line's own discount plus its share of the bill discount, in the terms of unitPrice. */
export function calculateLineDiscount(line: LinePricing): Decimal {
  return toMoney(
    roundMoney(multiplyDecimals(line.unitPrice, line.qty)).minus(
      roundMoney(calculateLineAmount(line)),
    ),
  );
}

/** Returns what the customer saved against MRP or, for a line without one, against its undiscounted total. */
export function calculateSavings(
  lines: readonly (LinePricing & Pick<BillLine, 'mrp' | 'lineTotal'>)[],
): Decimal {
  return sumMoney(
    lines.map(
      ({unitPrice, qty, taxPercent, priceIncludesTax, mrp, lineTotal}) => {
        const listTotal = mrp
          ? multiplyMoney(mrp, qty)
          : calculateLineTotals({unitPrice, qty, taxPercent, priceIncludesTax})
              .lineTotal;
        return getMaxDecimal(subtractDecimals(listTotal, lineTotal), '0');
      },
    ),
  );
}
