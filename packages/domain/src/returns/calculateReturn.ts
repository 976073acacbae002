import {
  getLineNet,
  getStockUnitQty,
  sumLineTotals,
  type LineTotals,
} from '../billing';
import {
  compareDecimals,
  divideMoney,
  getMaxDecimal,
  getMinDecimal,
  isPositive,
  multiplyDecimals,
  roundToUnit,
  subtractDecimals,
  sumDecimals,
  sumMoney,
  toMoney,
  type Decimal,
} from '../money';
import type {
  BatchQty,
  BillLine,
  CreditNoteInput,
  CreditNoteLine,
  DocumentTotals,
} from '../schemas';
import {getReturnableLines, type ReturnableLine} from './returnableLines';

export interface ReturnSelection {
  billLineId: string;
  qty: Decimal;
  serialNumbers?: string[];
}

export interface CalculatedReturn extends DocumentTotals {
  lines: CreditNoteLine[];
}

export interface ReturnRequest {
  billLines: readonly BillLine[];
  earlierNotes: readonly Pick<CreditNoteInput, 'lines' | 'grandTotal'>[];
  selections: readonly ReturnSelection[];
}

/** Each amount is its share for everything returned so far, less earlier returns, so the parts add up exactly. */
function calculateReturnedTotals(
  {line, returnedLines}: ReturnableLine,
  qty: Decimal,
): LineTotals {
  const cumulativeQty = sumDecimals([
    qty,
    ...returnedLines.map(returned => returned.qty),
  ]);
  const subtractReturned = (
    amount: Decimal,
    getAmount: (totals: LineTotals) => Decimal,
  ): Decimal =>
    getMaxDecimal(
      subtractDecimals(amount, sumDecimals(returnedLines.map(getAmount))),
      '0',
    );
  const calculateShare = (field: keyof LineTotals): Decimal =>
    subtractReturned(
      toMoney(
        divideMoney(multiplyDecimals(line[field], cumulativeQty), line.qty),
      ),
      totals => totals[field],
    );

  const lineTotal = calculateShare('lineTotal');
  // The two shares round independently. These bounds keep the net between 0 and the net that is left.
  const minTaxAmount = subtractDecimals(
    lineTotal,
    subtractReturned(getLineNet(line), getLineNet),
  );
  const taxAmount = getMinDecimal(
    getMaxDecimal(calculateShare('taxAmount'), minTaxAmount),
    lineTotal,
  );
  return {lineTotal: toMoney(lineTotal), taxAmount: toMoney(taxAmount)};
}

function takeFromBatches(
  batches: BatchQty[],
  stockUnitQty: Decimal,
): BatchQty[] {
  let unassignedQty = stockUnitQty;
  return batches.flatMap(batch => {
    const qty = getMinDecimal(batch.qty, unassignedQty);
    unassignedQty = subtractDecimals(unassignedQty, qty);
    return isPositive(qty) ? [{...batch, qty}] : [];
  });
}

function createCreditNoteLine(
  returnable: ReturnableLine,
  {qty, serialNumbers}: ReturnSelection,
  id: string,
): CreditNoteLine {
  const {line, remainingQty, remainingBatches} = returnable;
  if (!isPositive(qty) || compareDecimals(qty, remainingQty) > 0) {
    throw new RangeError(
      `qty for billLineId ${line.id} must be greater than 0 and at most ${remainingQty}; received ${qty}`,
    );
  }
  const {
    itemId,
    name,
    unit,
    taxPercent,
    hsn,
    zeroTaxKind,
    stockTracking,
    packSize,
  } = line;
  return {
    id,
    billLineId: line.id,
    itemId,
    name,
    unit,
    qty,
    taxPercent,
    ...calculateReturnedTotals(returnable, qty),
    hsn,
    zeroTaxKind,
    stockTracking,
    packSize,
    serialNumbers,
    batches:
      line.batches &&
      takeFromBatches(remainingBatches, getStockUnitQty({qty, packSize})),
  };
}

/**
 * Calculates a credit note from the bill's stored amounts. grandTotal is the
 * total returned so far, rounded to the unit, minus earlier refunds.
 * Throws RangeError when a selection's qty exceeds its line's remainingQty.
 */
export function calculateReturn(
  {billLines, earlierNotes, selections}: ReturnRequest,
  createId: () => string,
): CalculatedReturn {
  const selectionsByLineId = new Map(
    selections.map(selection => [selection.billLineId, selection]),
  );
  const lines = getReturnableLines(billLines, earlierNotes).flatMap(
    returnable => {
      const selection = selectionsByLineId.get(returnable.line.id);
      return selection
        ? [createCreditNoteLine(returnable, selection, createId())]
        : [];
    },
  );
  const returnedTotal = sumMoney(
    [...earlierNotes.flatMap(note => note.lines), ...lines].map(
      line => line.lineTotal,
    ),
  );
  const refundedTotal = sumMoney(earlierNotes.map(note => note.grandTotal));
  return {
    lines,
    ...sumLineTotals(
      lines,
      getMaxDecimal(
        subtractDecimals(roundToUnit(returnedTotal), refundedTotal),
        '0',
      ),
    ),
  };
}
