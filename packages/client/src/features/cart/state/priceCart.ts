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
import {
  MAX_LINES_PER_BILL,
  type DocumentTotals,
} from '@counterfoil/domain/schemas';
import {weakMapMemoize} from '@reduxjs/toolkit';

export interface PricedCart extends DocumentTotals {
  lines: PricedLine[];
}

// Without maxSize, a completed bill's lines would keep their summaries for as long as the device holds the bill.
const addLineToCachedSummary = weakMapMemoize(addLineToSummary, {
  maxSize: MAX_LINES_PER_BILL,
});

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
