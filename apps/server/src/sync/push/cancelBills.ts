import {findStockMoveMismatch} from '@counterfoil/domain/billing';
import {findCancellationBlocker, isDateLocked} from '@counterfoil/domain/bills';
import {negateDecimal} from '@counterfoil/domain/money';
import type {Rejection, StockMove} from '@counterfoil/domain/schemas';
import {sql} from 'kysely';
import {recordAudit} from '../../audit/recordAudit';
import {
  changeCustomerFigures,
  refreshLastVisits,
} from '../../customerRecords/figures';
import {groupBy, matchAny, type StoreTransaction} from '../../database';
import {COVERING_FILINGS} from '../../gst/periodScope';
import {markBillsCancelled} from '../../sales/billRepository';
import {getCreditAmount} from '../../sales/creditAmount';
import {findCreditNotesOfBills} from '../../sales/creditNoteRepository';
import type {StoredBill} from './checkBills';
import {insertDocumentMoves} from './documentMoves';
import {resolveSerialNumberNotices} from './flagSerialNumbers';
import {claimReferences, type References} from './references';
import {checkRows, rejectOnMismatch, RowError} from './rejections';

/** A stored bill with the cancelReason and the cancel moves that were pushed. */
type Cancellation = StoredBill & {moves: StockMove[]};

/** Returns the ids of the bills that arrived after their period was filed, and are in no later return yet. */
async function findUnfiledBillIds(
  {db, storeId, store}: StoreTransaction,
  bills: Cancellation[],
): Promise<Set<string>> {
  const ids = bills
    .filter(bill => isDateLocked(bill.businessDate, store))
    .map(bill => bill.id);
  if (ids.length === 0) {
    return new Set();
  }
  const {rows} = await sql<{id: string}>`
    SELECT id FROM bill AS document
    WHERE store_id = ${storeId} AND id = ${matchAny(ids)} AND NOT EXISTS (SELECT FROM ${COVERING_FILINGS})`.execute(
    db,
  );
  return new Set(rows.map(({id}) => id));
}

function checkCancellation(
  {actor, store}: StoreTransaction,
  bill: Cancellation,
  creditNoteCount: number,
  isUnfiled: boolean,
): void {
  if (actor.role !== 'owner') {
    throw new RowError(
      'FORBIDDEN',
      `role "${actor.role}" may not cancel a bill`,
    );
  }
  // A device that was offline during the lock sends a sale, then its cancellation. Neither changes a filed return.
  const blocker = findCancellationBlocker(
    bill,
    creditNoteCount,
    isUnfiled ? {lockedThrough: null} : store,
  );
  if (blocker === 'hasReturn') {
    throw new RowError(
      'BILL_HAS_RETURN',
      `bill ${bill.billNo} has a credit note`,
    );
  }
  if (blocker === 'periodLocked') {
    throw new RowError(
      'PERIOD_LOCKED',
      `businessDate ${bill.businessDate} is not after lockedThrough ${store.lockedThrough}`,
    );
  }
  rejectOnMismatch(
    'MOVES_MISMATCH',
    findStockMoveMismatch(bill.lines, bill.moves, 'cancel'),
  );
}

async function saveCancellations(
  transaction: StoreTransaction,
  bills: Cancellation[],
): Promise<void> {
  await markBillsCancelled(transaction, bills);
  await insertDocumentMoves(transaction, bills);
  await resolveSerialNumberNotices(transaction, bills);
  await changeCustomerFigures(
    transaction,
    bills.map(bill => ({
      customerId: bill.customerId,
      visitCount: -1,
      totalSpent: negateDecimal(bill.grandTotal),
      balance: negateDecimal(getCreditAmount(bill)),
    })),
  );
  await refreshLastVisits(
    transaction,
    bills.flatMap(bill => bill.customerId ?? []),
  );
  await recordAudit(
    transaction,
    bills.map(({id, billNo, cancelReason}) => ({
      entity: 'bill',
      entityId: id,
      entityName: billNo,
      action: 'cancel',
      oldValues: {status: 'completed'},
      newValues: {status: 'cancelled', cancelReason},
    })),
  );
}

/** Cancels completed bills. The change of status guards the moves, so they apply once whatever their ids. */
export async function cancelBills(
  transaction: StoreTransaction,
  references: References,
  cancellations: Cancellation[],
): Promise<Rejection[]> {
  if (cancellations.length === 0) {
    return [];
  }
  const notes = await findCreditNotesOfBills(
    transaction.db,
    transaction.storeId,
    cancellations.map(bill => bill.id),
  );
  const notesByBillId = groupBy(notes, note => note.billId);
  const unfiledIds = await findUnfiledBillIds(transaction, cancellations);
  const {results, rejections} = checkRows('bills', cancellations, bill => {
    checkCancellation(
      transaction,
      bill,
      notesByBillId.get(bill.id)?.length ?? 0,
      unfiledIds.has(bill.id),
    );
    claimReferences(references, {...bill, lines: []});
    return bill;
  });
  await saveCancellations(transaction, results);
  return rejections;
}
