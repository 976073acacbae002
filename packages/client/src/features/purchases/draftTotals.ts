import {
  calculateLineTotals,
  type LineTotals,
} from '@counterfoil/domain/billing';
import {
  calculatePurchaseTotals,
  hasExcessSerialNumbers,
  purchaseLineInputSchema,
  type DraftLine,
  type PurchaseLineInput,
} from '@counterfoil/domain/purchases';
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {selectPurchaseDraft} from './draftSlice';

/** Returns null while the line is incomplete or invalid. */
export const parseDraftLine = weakMapMemoize(
  (line: DraftLine): PurchaseLineInput | null => {
    const {data} = purchaseLineInputSchema.safeParse({
      ...line,
      batchNo: line.batchNo.trim() || null,
      expiryDate: line.expiryDate || null,
    });
    return data && !hasExcessSerialNumbers(data) ? data : null;
  },
);

export function calculateDraftLineTotals(
  line: DraftLine,
  priceIncludesTax = false,
): LineTotals | null {
  const input = parseDraftLine(line);
  return (
    input &&
    calculateLineTotals({...input, unitPrice: input.cost, priceIncludesTax})
  );
}

/** Adds up the lines that are valid. */
export const selectDraftTotals = createSelector(
  [selectPurchaseDraft],
  ({header, lines}) =>
    calculatePurchaseTotals(
      lines.flatMap(
        line => calculateDraftLineTotals(line, header.costIncludesTax) ?? [],
      ),
      header.isTotalRounded ?? false,
    ),
);
