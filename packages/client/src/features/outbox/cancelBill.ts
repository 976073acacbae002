import {billInputSchema, type BillWithLines} from '@counterfoil/domain/schemas';
import {createCancellationRecord} from '../../replica';
import {ClientError} from '../../services';
import type {AppThunk, RootState} from '../../store';
import {selectStore} from '../catalog';
import {parseRow, queueRecords} from './queueRecords';
import {selectLocalBillById, selectLocalCreditNotes} from './recordSelectors';

function assertCancellable(state: RootState, bill: BillWithLines): void {
  if (selectLocalCreditNotes(state).some(note => note.billId === bill.id)) {
    throw new ClientError(
      'BILL_HAS_RETURN',
      `Bill ${bill.id} has a credit note`,
    );
  }
  const lockedThrough = selectStore(state)?.lockedThrough;
  if (lockedThrough && bill.businessDate <= lockedThrough) {
    throw new ClientError(
      'PERIOD_LOCKED',
      `businessDate ${bill.businessDate} is not after lockedThrough ${lockedThrough}`,
    );
  }
}

/** Cancels a bill that the device holds or has fetched. Cancelling it again changes nothing. */
export function cancelBill(
  bill: BillWithLines,
  reason?: string | null,
): AppThunk<Promise<void>> {
  return queueRecords(({state, now, createId, records}) => {
    const heldBill = selectLocalBillById(state, bill.id);
    if (bill.status === 'cancelled' || heldBill?.status === 'cancelled') {
      return;
    }
    assertCancellable(state, bill);
    const cancelReason = parseRow(
      billInputSchema.shape.cancelReason,
      reason || null,
    );
    records.push(
      createCancellationRecord({...bill, cancelReason}, now, createId),
    );
  });
}
