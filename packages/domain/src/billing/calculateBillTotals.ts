import Big from 'big.js';
import {
  addDecimals,
  calculatePercentage,
  divideMoney,
  roundMoney,
  roundToUnit,
  subtractDecimals,
  sumMoney,
  toMoney,
  type Decimal,
} from '../money';
import type {BillLine, DocumentTotals} from '../schemas';

export type LinePricing = Pick<
  BillLine,
  | 'unitPrice'
  | 'qty'
  | 'taxPercent'
  | 'priceIncludesTax'
  | 'discountPercent'
  | 'discountAmount'
  | 'billDiscountAmount'
>;
export type LineTotals = Pick<BillLine, 'taxAmount' | 'lineTotal'>;

export interface BillTotals<Line> extends DocumentTotals {
  lines: (Line & LineTotals)[];
}

/** Returns unitPrice × qty less every discount, unrounded and never below zero. */
export function calculateLineAmount(line: LinePricing): Big {
  let amount = new Big(line.unitPrice).times(line.qty);
  if (line.discountPercent) {
    amount = amount.minus(calculatePercentage(amount, line.discountPercent));
  }
  if (line.discountAmount) {
    amount = amount.minus(line.discountAmount);
  }
  if (line.billDiscountAmount) {
    amount = amount.minus(line.billDiscountAmount);
  }
  return amount.lt(0) ? new Big(0) : amount;
}

export function calculateLineTotals(line: LinePricing): LineTotals {
  const amount = calculateLineAmount(line);
  if (line.priceIncludesTax) {
    const includedTax = divideMoney(
      amount.times(line.taxPercent),
      addDecimals('100', line.taxPercent),
    );
    return {taxAmount: toMoney(includedTax), lineTotal: toMoney(amount)};
  }
  const addedTax = roundMoney(calculatePercentage(amount, line.taxPercent));
  return {
    taxAmount: toMoney(addedTax),
    lineTotal: toMoney(roundMoney(amount).plus(addedTax)),
  };
}

export function getLineNet(line: LineTotals): Decimal {
  return toMoney(subtractDecimals(line.lineTotal, line.taxAmount));
}

/** Adds up calculated lines. grandTotal defaults to their sum, rounded to the unit. */
export function sumLineTotals(
  lines: readonly LineTotals[],
  grandTotal?: Decimal,
): DocumentTotals {
  const lineTotal = sumMoney(lines.map(line => line.lineTotal));
  const taxAmount = sumMoney(lines.map(line => line.taxAmount));
  const payable = grandTotal ?? roundToUnit(lineTotal);
  return {
    subtotal: getLineNet({lineTotal, taxAmount}),
    taxTotal: taxAmount,
    roundOff: toMoney(subtractDecimals(payable, lineTotal)),
    grandTotal: toMoney(payable),
  };
}

export function calculateBillTotals<Line extends LinePricing>(
  pricedLines: readonly Line[],
): BillTotals<Line> {
  const lines = pricedLines.map(line => ({
    ...line,
    ...calculateLineTotals(line),
  }));
  return {lines, ...sumLineTotals(lines)};
}
