import type {BillDetail} from '@counterfoil/domain/bills';
import type {AppThunk, RootState} from '../../../store';
import {selectCustomerById} from '../../catalog';
import {selectCartCustomer} from './cartSelectors';
import {
  cartCleared,
  exchangeStarted,
  selectCart,
  type PendingReturn,
} from './cartSlice';
import {moveCartToHeldBills} from './heldBills';

function selectIsUnrelatedCart(state: RootState, bill: BillDetail): boolean {
  const {order, pendingReturn} = selectCart(state);
  if (pendingReturn) {
    return pendingReturn.creditNote.billId !== bill.id;
  }
  const customer = selectCartCustomer(state);
  return (
    order !== null ||
    (customer !== null &&
      customer.id !== selectCustomerById(state, bill.customerId)?.id)
  );
}

/**
 * Attaches a return to the open cart. Its credit note is stored only when the sale completes.
 * A cart that holds an order, another customer or another bill's return is held first.
 */
export function startExchange(
  bill: BillDetail,
  creditNote: PendingReturn['creditNote'],
): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectIsUnrelatedCart(getState(), bill)) {
      dispatch(moveCartToHeldBills());
      // A cart with only a customer is not held.
      dispatch(cartCleared());
    }
    dispatch(
      exchangeStarted({
        billNo: bill.billNo,
        creditNote,
        earlierNoteIds: bill.creditNotes.map(({id}) => id),
      }),
    );
  };
}
