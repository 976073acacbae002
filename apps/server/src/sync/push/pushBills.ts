import type {Rejection} from '@counterfoil/domain/schemas';
import {indexById, type StoreTransaction} from '../../database';
import {addNotices} from '../../notices/repository';
import {findBillsWithLines} from '../../sales/billRepository';
import {cancelBills} from './cancelBills';
import {
  checkNewBill,
  checkReplayedBill,
  type NewBill,
  type StoredBill,
} from './checkBills';
import {flagBills} from './flagBills';
import type {PushedBill} from './parsePush';
import {loadReferences} from './references';
import {checkRows} from './rejections';
import {saveBills} from './saveBills';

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
            moves: pushed.moves.filter(move => move.reason === 'cancel'),
          }
        : null;
    },
  );

  await saveBills(transaction, references, newBills);
  await addNotices(transaction, flagBills(transaction, references, newBills));
  const refusals = await cancelBills(transaction, references, [
    ...indexById(cancellations).values(),
  ]);
  return {newBills, rejections: [...rejections, ...refusals]};
}
