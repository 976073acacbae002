import {randomUUID} from 'node:crypto';
import {createStockMoves, formatBillNumber} from '@counterfoil/domain/billing';
import {calculateReturn, getDefaultRefunds} from '@counterfoil/domain/returns';

let lastNoteSequence = 0;

/** Returns the push of a sale's first credit note, for qty of its line at lineIndex. */
export function buildCreditNotePush(
  {bill, lines},
  {
    lineIndex = 0,
    qty = '1',
    serialNumbers = undefined,
    refundMode = undefined,
    ...overrides
  } = {},
) {
  const totals = calculateReturn(
    {
      billLines: lines,
      earlierNotes: [],
      selections: [{billLineId: lines[lineIndex].id, qty, serialNumbers}],
    },
    randomUUID,
  );
  lastNoteSequence += 1;
  const creditNote = {
    id: randomUUID(),
    noteNo: formatBillNumber({
      prefix: 'CN',
      counterCode: 'T',
      sequence: lastNoteSequence,
    }),
    billId: bill.id,
    counterId: bill.counterId,
    customerId: bill.customerId,
    createdAt: new Date().toISOString(),
    refunds: refundMode
      ? [{mode: refundMode, amount: totals.grandTotal}]
      : getDefaultRefunds(bill, [], totals.grandTotal),
    ...totals,
    ...overrides,
  };
  const moveSource = {
    reason: 'saleReturn',
    refId: creditNote.id,
    at: creditNote.createdAt,
  } as const;
  return {
    creditNotes: [creditNote],
    stockMoves: createStockMoves(totals.lines, moveSource, randomUUID),
  };
}
