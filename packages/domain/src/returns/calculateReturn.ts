import {
  getLineNet,
  getStockUnitQty,
  sumLineTotals,
  type LineTotals,
} from '../billing';
import {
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
import {
  getReturnableLines,
  isOverReturn,
  sumLooseQty,
  type ReturnableLine,
} from './returnableLines';

export interface ReturnSelection {
  billLineId: string;
  qty: Decimal;
  /** The item's own unit, when qty counts loose units of a line that sold packs. */
  looseUnit?: string;
  /** The batch that takes the stock first. It defaults to the line's first batch. */
  batchNo?: string;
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
  returned: Pick<CreditNoteLine, 'qty' | 'packSize'>,
): LineTotals {
  const soldQty = sumLooseQty([line]);
  const cumulativeQty = sumLooseQty([...returnedLines, returned]);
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
        divideMoney(multiplyDecimals(line[field], cumulativeQty), soldQty),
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

function allocateToBatches(
  batches: BatchQty[],
  stockUnitQty: Decimal,
  firstBatchNo: string | undefined,
): BatchQty[] {
  let unassignedQty = stockUnitQty;
  return [
    ...batches.filter(({batchNo}) => batchNo === firstBatchNo),
    ...batches.filter(({batchNo}) => batchNo !== firstBatchNo),
  ].flatMap(batch => {
    const qty = getMinDecimal(batch.qty, unassignedQty);
    unassignedQty = subtractDecimals(unassignedQty, qty);
    return isPositive(qty) ? [{...batch, qty}] : [];
  });
}

function createCreditNoteLine(
  returnable: ReturnableLine,
  {qty, looseUnit, batchNo, serialNumbers}: ReturnSelection,
  id: string,
): CreditNoteLine {
  const {line, remainingQty, remainingLooseQty, remainingBatches} = returnable;
  const returned = {
    qty,
    unit: looseUnit ?? line.unit,
    packSize: looseUnit ? undefined : line.packSize,
    serialNumbers,
  };
  if (!isPositive(qty) || isOverReturn(returnable, returned)) {
    throw new RangeError(
      `billLineId ${line.id} needs unreturned serialNumbers and a qty greater than 0 and at most ${looseUnit ? remainingLooseQty : remainingQty}; received ${qty}`,
    );
  }
  const {itemId, name, taxPercent, hsn, zeroTaxKind, stockTracking} = line;
  return {
    id,
    billLineId: line.id,
    itemId,
    name,
    ...returned,
    taxPercent,
    ...calculateReturnedTotals(returnable, returned),
    hsn,
    zeroTaxKind,
    stockTracking,
    batches:
      line.batches &&
      allocateToBatches(remainingBatches, getStockUnitQty(returned), batchNo),
  };
}

/**
 * Calculates a credit note from the bill's stored amounts. grandTotal is the
 * total returned so far, rounded to the unit, minus earlier refunds.
 * Throws RangeError when a selection exceeds what is left of its line.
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
