import {
  findAmountMismatch,
  findStockMoveMismatch,
  sumLineTotals,
} from '@counterfoil/domain/billing';
import {
  compareDecimals,
  divideMoney,
  multiplyDecimals,
  roundMoney,
  sumMoney,
} from '@counterfoil/domain/money';
import type {NoticeDetails} from '@counterfoil/domain/notices';
import {
  getReturnableLines,
  isOverReturn,
  sumLooseQty,
} from '@counterfoil/domain/returns';
import type {
  BillLine,
  BillWithLines,
  CreditNoteInput,
  CreditNoteLine,
} from '@counterfoil/domain/schemas';
import {findChangedFields} from '../../audit/compareValues';
import {indexById} from '../../database';
import type {PushedCreditNote} from './parsePush';
import {rejectOnMismatch, RowError} from './rejections';

const FIELDS_FROM_BILL_LINE = ['itemId', 'taxPercent', 'stockTracking'];

// A device rounds against the earlier returns that it knows of, which the server cannot tell.
// So amounts are checked against bounds, in currency units, and not recalculated.
const LINE_AMOUNT_TOLERANCE = 1;
const ROUND_OFF_TOLERANCE = 2;

function checkSoldUnits(
  line: CreditNoteLine,
  index: number,
  billLine: BillLine,
): void {
  const soldQty = sumLooseQty([billLine]);
  const returnedQty = sumLooseQty([line]);
  if (compareDecimals(returnedQty, soldQty) > 0) {
    throw new RowError(
      'INVALID_ROW',
      `lines.${index}.qty must be at most ${soldQty} in the item's unit; received ${returnedQty}`,
    );
  }
  const soldSerialNumbers = new Set(billLine.serialNumbers);
  const soldBatchNos = new Set(billLine.batches?.map(({batchNo}) => batchNo));
  if (
    line.serialNumbers?.some(
      serialNumber => !soldSerialNumbers.has(serialNumber),
    ) ||
    line.batches?.some(({batchNo}) => !soldBatchNos.has(batchNo))
  ) {
    throw new RowError(
      'INVALID_ROW',
      `lines.${index}.serialNumbers and batches must be among the bill line's`,
    );
  }
}

function checkLine(
  line: CreditNoteLine,
  index: number,
  billLine: BillLine | undefined,
): void {
  if (!billLine) {
    throw new RowError(
      'INVALID_ROW',
      `lines.${index}.billLineId must name a line of the bill, once`,
    );
  }
  // A line without packSize returns loose units of the packs that were sold.
  const [changedField] = findChangedFields(
    billLine,
    line,
    line.packSize
      ? [...FIELDS_FROM_BILL_LINE, 'packSize']
      : FIELDS_FROM_BILL_LINE,
  );
  if (changedField) {
    throw new RowError(
      'INVALID_ROW',
      `lines.${index}.${changedField} must equal the bill line's`,
    );
  }
  checkSoldUnits(line, index, billLine);
  for (const field of ['lineTotal', 'taxAmount'] as const) {
    const share = divideMoney(
      multiplyDecimals(billLine[field], sumLooseQty([line])),
      sumLooseQty([billLine]),
    );
    if (share.minus(line[field]).abs().gt(LINE_AMOUNT_TOLERANCE)) {
      throw new RowError(
        'TOTALS_MISMATCH',
        `lines.${index}.${field} must be about ${share.toFixed(2)}; received ${line[field]}`,
      );
    }
  }
}

function checkTotals(note: CreditNoteInput, earlierNoteCount: number): void {
  const maxRoundOff = ROUND_OFF_TOLERANCE + earlierNoteCount;
  if (roundMoney(note.roundOff).abs().gt(maxRoundOff)) {
    throw new RowError(
      'TOTALS_MISMATCH',
      `roundOff must be within ±${maxRoundOff}; received ${note.roundOff}`,
    );
  }
  rejectOnMismatch(
    'TOTALS_MISMATCH',
    findAmountMismatch(sumLineTotals(note.lines, note.grandTotal), note) ??
      findAmountMismatch(
        {'sum of refunds': note.grandTotal},
        {'sum of refunds': sumMoney(note.refunds.map(refund => refund.amount))},
      ),
  );
}

export function checkNewCreditNote(
  note: PushedCreditNote,
  bill: BillWithLines,
  earlierNoteCount: number,
): void {
  const unusedBillLines = indexById(bill.lines);
  for (const [index, line] of note.lines.entries()) {
    checkLine(line, index, unusedBillLines.get(line.billLineId));
    unusedBillLines.delete(line.billLineId);
  }
  checkTotals(note, earlierNoteCount);
  rejectOnMismatch(
    'MOVES_MISMATCH',
    findStockMoveMismatch(note.lines, note.moves, 'saleReturn'),
  );
}

function describeNoticeSubject(
  note: CreditNoteInput,
  bill: BillWithLines,
): Record<'creditNoteId' | 'noteNo' | 'billId' | 'billNo', string> {
  return {
    creditNoteId: note.id,
    noteNo: note.noteNo,
    billId: bill.id,
    billNo: bill.billNo,
  };
}

export function flagVoidCreditNote(
  note: CreditNoteInput,
  bill: BillWithLines,
  counterName: string,
): NoticeDetails {
  return {
    kind: 'voidCreditNote',
    ...describeNoticeSubject(note, bill),
    refundTotal: note.grandTotal,
    counterName,
  };
}

/** A refund that happened is kept even if another device got there first. Yields what the owner should check. */
export function* flagCreditNote(
  note: CreditNoteInput,
  bill: BillWithLines,
  earlierNotes: CreditNoteInput[],
  usedNumbers: ReadonlySet<string>,
  isLate: boolean,
): Generator<NoticeDetails> {
  const subject = describeNoticeSubject(note, bill);
  if (usedNumbers.has(note.noteNo)) {
    yield {kind: 'duplicateCreditNoteNumber', ...subject};
  }
  if (isLate) {
    yield {kind: 'lateCreditNote', ...subject};
  }
  const linesByBillLineId = new Map(
    note.lines.map(line => [line.billLineId, line]),
  );
  const overReturned = getReturnableLines(bill.lines, earlierNotes).find(
    returnable => {
      const line = linesByBillLineId.get(returnable.line.id);
      return line && isOverReturn(returnable, line);
    },
  );
  if (overReturned) {
    yield {kind: 'overReturn', ...subject, itemName: overReturned.line.name};
  }
}
