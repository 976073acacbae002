import Big from 'big.js';
import type {BillDetail} from '../bills';
import {
  compareDecimals,
  getMaxDecimal,
  isPositive,
  multiplyDecimals,
  subtractDecimals,
  sumDecimals,
  toDecimal,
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
  /** In the unit of line. */
  remainingQty: Decimal;
  /** In the item's own unit. It differs from remainingQty when line sold packs. */
  remainingLooseQty: Decimal;
  remainingSerialNumbers: string[];
  remainingBatches: BatchQty[];
}

type PackedQty = Pick<BillLine, 'qty' | 'packSize'>;

/** Sums quantities in the item's own unit, unrounded, so that packs and loose units can be compared. */
export function sumLooseQty(lines: readonly PackedQty[]): Decimal {
  return sumDecimals(
    lines.map(({qty, packSize}) => multiplyDecimals(qty, packSize ?? '1')),
  );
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
    // Two offline devices can return the same unit, so the difference can be negative.
    const remainingLooseQty = getMaxDecimal(
      subtractDecimals(sumLooseQty([line]), sumLooseQty(returnedLines)),
      '0',
    );
    const returnedSerialNumbers = new Set(
      returnedLines.flatMap(returned => returned.serialNumbers ?? []),
    );
    return {
      line,
      returnedLines,
      remainingQty: toDecimal(
        new Big(remainingLooseQty)
          .div(line.packSize ?? '1')
          .round(3, Big.roundDown),
      ),
      remainingLooseQty,
      remainingSerialNumbers: (line.serialNumbers ?? []).filter(
        serialNumber => !returnedSerialNumbers.has(serialNumber),
      ),
      remainingBatches: getRemainingBatches(line, returnedLines),
    };
  });
}

/** True when returned holds more than is left of the line, or a serial number that is not left. */
export function isOverReturn(
  {remainingLooseQty, remainingSerialNumbers}: ReturnableLine,
  returned: Pick<CreditNoteLine, 'qty' | 'packSize' | 'serialNumbers'>,
): boolean {
  return (
    compareDecimals(sumLooseQty([returned]), remainingLooseQty) > 0 ||
    (returned.serialNumbers ?? []).some(
      serialNumber => !remainingSerialNumbers.includes(serialNumber),
    )
  );
}

export type ReturnBlocker = 'cancelled' | 'fullyReturned';

/** Returns the reason why nothing of a bill can be returned, or null when something can. */
export function findReturnBlocker({
  status,
  lines,
  creditNotes,
}: BillDetail): ReturnBlocker | null {
  if (status === 'cancelled') {
    return 'cancelled';
  }
  return getReturnableLines(lines, creditNotes).some(({remainingLooseQty}) =>
    isPositive(remainingLooseQty),
  )
    ? null
    : 'fullyReturned';
}
