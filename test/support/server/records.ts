import {randomUUID} from 'node:crypto';
import {createStockMoves} from '@counterfoil/domain/billing';
import {calculateReturn} from '@counterfoil/domain/returns';
import type {TestStore, TestUser} from './accounts';

let lastNoteSequence = 0;

/** Returns a push that returns qty of the sale's first line, refunded in refundMode. */
export function buildReturnPush(
  {bill, lines},
  {
    qty = '1',
    refundMode = 'cash',
    serialNumbers = undefined,
    ...overrides
  } = {},
) {
  const calculated = calculateReturn(
    {
      billLines: lines,
      earlierNotes: [],
      selections: [{billLineId: lines[0].id, qty, serialNumbers}],
    },
    randomUUID,
  );
  lastNoteSequence += 1;
  const note = {
    id: randomUUID(),
    counterId: bill.counterId,
    billId: bill.id,
    customerId: bill.customerId,
    noteNo: `CN-A-${lastNoteSequence}`,
    createdAt: new Date().toISOString(),
    refunds: [{mode: refundMode, amount: calculated.grandTotal}],
    ...calculated,
    ...overrides,
  };
  const source = {
    reason: 'saleReturn',
    refId: note.id,
    at: note.createdAt,
  } as const;
  return {
    creditNotes: [note],
    stockMoves: createStockMoves(note.lines, source, randomUUID),
  };
}

export async function pullRow(
  {owner}: TestStore,
  table: string,
  {id}: {id: string},
) {
  return (await owner.pull())[table].find(row => row.id === id);
}

export async function getStockQty(shop: TestStore, item: {id: string}) {
  return (await pullRow(shop, 'items', item)).stockQty;
}

export async function getNoticeDetails({owner}: TestStore) {
  return (await owner.get('/notices')).rows.map(notice => notice.details);
}

/** Pushes rows and returns the codes of the rejections. */
export async function pushForRejectionCodes(user: TestUser, rows: object) {
  return (await user.post('/sync/push', rows)).rejected.map(({code}) => code);
}
