import {
  getBillPaymentFields,
  getExchangeRefunds,
  limitRefunds,
  type PricedLine,
} from '@counterfoil/domain/cart';
import type {Decimal} from '@counterfoil/domain/money';
import type {Payment} from '@counterfoil/domain/schemas';
import type {AppThunk, RootState} from '../../../store';
import {
  commitBill,
  commitCreditNote,
  type BillDraft,
  type CreditNoteDraft,
} from '../../outbox';
import {selectCartCustomer, selectPricedCart} from './cartSelectors';
import {cartCleared, selectCart, type PendingReturn} from './cartSlice';
import {selectCartError, selectSettlement} from './checkoutSelectors';
import {
  saleWriteEnded,
  saleWriteStarted,
  selectHasLateEdit,
  selectIsSalePending,
} from './pendingSale';

export interface CompletedSale {
  billId: string;
  /** True when the cart was edited while the bill was being stored. The edit is not on the bill. */
  hasLateEdit?: boolean;
  exchange?: {
    creditNoteId: string;
    noteNo: string;
    returnTotal: Decimal;
    /** The money that the customer paid or got back, without the offset part. */
    payments: Payment[];
    refunds: Payment[];
  };
}

function toLineDraft({
  id,
  cartLine,
  item,
  listPrice,
  requiredSerialCount,
  warnings,
  ...line
}: PricedLine): BillDraft['lines'][number] {
  return line;
}

function selectBillDraft(state: RootState): BillDraft | null {
  if (selectCartError(state)) {
    return null;
  }
  return {
    lines: selectPricedCart(state).lines.map(toLineDraft),
    customerId: selectCartCustomer(state)?.id,
    placeOfSupply: selectCart(state).placeOfSupply ?? undefined,
    ...getBillPaymentFields(selectSettlement(state)),
  };
}

function selectCreditNoteDraft(state: RootState): CreditNoteDraft | null {
  const creditNote = selectCart(state).pendingReturn?.creditNote;
  return creditNote && !selectCartError(state)
    ? {
        ...creditNote,
        refunds: getExchangeRefunds(
          creditNote.refunds,
          selectSettlement(state),
        ),
      }
    : null;
}

/** Fixes a draft at its value in state. A change of store while the write waits drops it. */
function freezeDraft<Draft>(
  selectDraft: (state: RootState) => Draft | null,
  state: RootState,
): (writeState: RootState) => Draft | null {
  const draft = selectDraft(state);
  return writeState => (selectIsSalePending(writeState) ? draft : null);
}

function completePlainSale(): AppThunk<Promise<CompletedSale | null>> {
  return async (dispatch, getState) => {
    const bill = await dispatch(
      commitBill({
        selectDraft: freezeDraft(selectBillDraft, getState()),
        actions: [cartCleared()],
      }),
    );
    return bill && {billId: bill.id};
  };
}

function completeExchange({
  creditNote,
}: PendingReturn): AppThunk<Promise<CompletedSale | null>> {
  return async (dispatch, getState) => {
    const {payments, refundDue} = selectSettlement(getState());
    const documents = await dispatch(
      commitCreditNote({
        selectDraft: freezeDraft(selectCreditNoteDraft, getState()),
        selectExchangeDraft: freezeDraft(selectBillDraft, getState()),
        actions: [cartCleared()],
      }),
    );
    if (!documents?.exchangeBill) {
      return null;
    }
    return {
      billId: documents.exchangeBill.id,
      exchange: {
        creditNoteId: documents.creditNote.id,
        noteNo: documents.creditNote.noteNo,
        returnTotal: creditNote.grandTotal,
        payments,
        refunds: limitRefunds(creditNote.refunds, refundDue),
      },
    };
  };
}

/**
 * Stores the cart as it is at the call, with the credit note of an exchange, and clears it in the same write.
 * Resolves to null when the cart has an error or an earlier call is pending.
 * Rejects when the write fails; the cart is then unchanged.
 */
export function completeSale(): AppThunk<Promise<CompletedSale | null>> {
  return async (dispatch, getState) => {
    if (selectIsSalePending(getState())) {
      return null;
    }
    const {pendingReturn} = selectCart(getState());
    dispatch(saleWriteStarted());
    try {
      const sale = await dispatch(
        pendingReturn ? completeExchange(pendingReturn) : completePlainSale(),
      );
      return sale && {...sale, hasLateEdit: selectHasLateEdit(getState())};
    } finally {
      dispatch(saleWriteEnded());
    }
  };
}
