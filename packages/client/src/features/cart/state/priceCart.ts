import {
  applyBillDiscount,
  calculateBillTotals,
  sumLineTotals,
  type Discount,
} from '@counterfoil/domain/billing';
import {
  addLineToSummary,
  EMPTY_LINE_SUMMARY,
  type LineSummary,
  type PricedLine,
  type SaleLine,
} from '@counterfoil/domain/cart';
import type {DocumentTotals} from '@counterfoil/domain/schemas';
import {weakMapMemoize} from '@reduxjs/toolkit';

export interface PricedCart extends DocumentTotals {
  lines: PricedLine[];
}

const addLineToCachedSummary = weakMapMemoize(addLineToSummary);

/** The summary of each prefix of lines is cached, so appending a line does no arithmetic on the others. */
export function summarizeLines(lines: readonly SaleLine[]): LineSummary {
  return lines.reduce(
    (summary, line) => addLineToCachedSummary(summary, line),
    EMPTY_LINE_SUMMARY,
  );
}

/** Without a bill discount the line objects are reused, so screens render only the lines that changed. */
export function priceCart(
  undiscountedLines: PricedLine[],
  discount: Discount | null,
): PricedCart {
  return discount
    ? calculateBillTotals(applyBillDiscount(undiscountedLines, discount))
    : {
        lines: undiscountedLines,
        ...sumLineTotals(summarizeLines(undiscountedLines).rateTotals),
      };
}
