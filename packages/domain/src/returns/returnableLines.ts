import {
  getMaxDecimal,
  isPositive,
  subtractDecimals,
  sumDecimals,
  type Decimal,
} from '../money';
import type {
  BatchQty,
  BillLine,
  CreditNoteInput,
  CreditNoteLine,
} from '../schemas';

export interface ReturnableLine {
  line: BillLine;
  /** This line's part of each earlier credit note. */
  returnedLines: CreditNoteLine[];
  remainingQty: Decimal;
  remainingSerialNumbers: string[];
  remainingBatches: BatchQty[];
}

function getRemainingBatches(
  line: BillLine,
  returnedLines: CreditNoteLine[],
): BatchQty[] {
  const returnedBatches = returnedLines.flatMap(
    returned => returned.batches ?? [],
  );
  return (line.batches ?? [])
    .map(batch => {
      const returnedQty = sumDecimals(
        returnedBatches
          .filter(({batchNo}) => batchNo === batch.batchNo)
          .map(({qty}) => qty),
      );
      return {...batch, qty: subtractDecimals(batch.qty, returnedQty)};
    })
    .filter(batch => isPositive(batch.qty));
}

/** Returns what is left of each bill line after the bill's earlier credit notes. */
export function getReturnableLines(
  lines: readonly BillLine[],
  earlierNotes: readonly Pick<CreditNoteInput, 'lines'>[],
): ReturnableLine[] {
  const noteLines = earlierNotes.flatMap(note => note.lines);
  return lines.map(line => {
    const returnedLines = noteLines.filter(
      noteLine => noteLine.billLineId === line.id,
    );
    const returnedQty = sumDecimals(returnedLines.map(({qty}) => qty));
    const returnedSerialNumbers = new Set(
      returnedLines.flatMap(returned => returned.serialNumbers ?? []),
    );
    return {
      line,
      returnedLines,
      // Two offline devices can return the same unit, so returnedQty can exceed qty.
      remainingQty: getMaxDecimal(subtractDecimals(line.qty, returnedQty), '0'),
      remainingSerialNumbers: (line.serialNumbers ?? []).filter(
        serialNumber => !returnedSerialNumbers.has(serialNumber),
      ),
      remainingBatches: getRemainingBatches(line, returnedLines),
    };
  });
}
