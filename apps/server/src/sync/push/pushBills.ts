import type {Rejection} from '@counterfoil/domain/schemas';
import {recordIssuedNumbers} from '../../counters/activity';
import {changeCustomerFigures} from '../../customerRecords/figures';
import {indexById, type StoreTransaction} from '../../database';
import {addNotices} from '../../notices/repository';
import {
  findBillsWithLines,
  insertBillLines,
  insertBills,
} from '../../sales/billRepository';
import {getCreditAmount} from '../../sales/creditAmount';
import {cancelBills} from './cancelBills';
import {
  checkNewBill,
  checkReplayedBill,
  type NewBill,
  type StoredBill,
} from './checkBills';
import {insertDocumentMoves} from './documentMoves';
import {flagBills} from './flagBills';
import type {PushedBill} from './parsePush';
import {loadReferences} from './references';
import {checkRows} from './rejections';

async function saveBills(
  transaction: StoreTransaction,
  bills: NewBill[],
): Promise<void> {
  const {changedAt} = transaction;
  const rows = bills.map(({lines, moves, ...bill}) => ({
    ...bill,
    changedAt,
    creditAmount: getCreditAmount(bill),
  }));
  await insertBills(transaction, rows);
  await insertBillLines(
    transaction,
    bills.flatMap(bill =>
      bill.lines.map((line, lineIndex) => ({...line, lineIndex})),
    ),
  );
  await insertDocumentMoves(transaction, bills);
  await changeCustomerFigures(
    transaction,
    rows.map(row => ({
      customerId: row.customerId,
      visitCount: 1,
      totalSpent: row.grandTotal,
      balance: row.creditAmount,
      lastVisitAt: row.createdAt,
    })),
  );
  await recordIssuedNumbers(transaction, bills);
}

/** Stores the new sales, then applies the cancellations, so a refused cancellation keeps its sale. */
export async function pushBills(
  transaction: StoreTransaction,
  pushedBills: PushedBill[],
): Promise<{newBills: NewBill[]; rejections: Rejection[]}> {
  if (pushedBills.length === 0) {
    return {newBills: [], rejections: []};
  }
  const references = await loadReferences(transaction, pushedBills);
  const knownIds = pushedBills
    .map(bill => bill.id)
    .filter(id => references.bills.has(id));
  const storedBills = indexById<StoredBill>(
    await findBillsWithLines(transaction.db, transaction.storeId, knownIds),
  );
  const newBills: NewBill[] = [];

  const {results: cancellations, rejections} = checkRows(
    'bills',
    pushedBills,
    pushed => {
      let stored = storedBills.get(pushed.id);
      if (stored) {
        checkReplayedBill(references, stored, pushed);
      } else {
        const newBill = checkNewBill(transaction, references, pushed);
        newBills.push(newBill);
        storedBills.set(newBill.id, newBill);
        stored = newBill;
      }
      return pushed.status === 'cancelled' && stored.status === 'completed'
        ? {
            ...stored,
            cancelReason: pushed.cancelReason,
            isNew: !knownIds.includes(pushed.id),
            moves: pushed.moves.filter(move => move.reason === 'cancel'),
          }
        : null;
    },
  );

  await saveBills(transaction, newBills);
  await addNotices(transaction, flagBills(transaction, references, newBills));
  const refusals = await cancelBills(transaction, references, [
    ...indexById(cancellations).values(),
  ]);
  return {newBills, rejections: [...rejections, ...refusals]};
}
