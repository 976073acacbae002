import {formatBillNumber} from '@counterfoil/domain/billing';
import {
  calculateSettlement,
  findBillDiscountError,
  findCreditLimitError,
  findDiscountLimitError,
  findLineError,
  findPaymentError,
  type CartError,
  type Settlement,
  type Tender,
} from '@counterfoil/domain/cart';
import type {Decimal} from '@counterfoil/domain/money';
import {PAYMENT_MODES} from '@counterfoil/domain/schemas';
import {createDecimalSchema} from '@counterfoil/domain/validation';
import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../../store';
import {selectStore} from '../../catalog';
import {selectLocalBillById, selectLocalCreditNotes} from '../../outbox';
import {selectIsOwner, selectSeries} from '../../session';
import {
  selectCartCustomer,
  selectCartGrandTotal,
  selectLinesOfCart,
  selectMaxDiscountPercent,
  selectPricedCart,
} from './cartSelectors';
import {selectCart, type Cart} from './cartSlice';

// maxValue is below any UPC-A or EAN-13, so a code typed into an amount field is refused.
const paymentAmountSchema = createDecimalSchema({
  decimalPlaces: 2,
  maxValue: 1e9,
  sign: 'nonNegative',
});

function parsePaymentAmount(text: string | undefined): Decimal | undefined {
  return text?.trim() ? paymentAmountSchema.safeParse(text).data : undefined;
}

export function isInvalidPaymentAmount(text: string): boolean {
  return text.trim() !== '' && parsePaymentAmount(text) === undefined;
}

function parseTender({paymentMode, paymentAmounts}: Cart): Tender {
  return {
    mode: paymentMode,
    amounts: Object.fromEntries(
      PAYMENT_MODES.map(mode => [
        mode,
        parsePaymentAmount(paymentAmounts[mode]),
      ]),
    ),
  };
}

export const selectSettlement: (state: RootState) => Settlement =
  createSelector([selectCart, selectCartGrandTotal], (cart, grandTotal) =>
    calculateSettlement(
      grandTotal,
      cart.pendingReturn?.creditNote.grandTotal ?? '0',
      parseTender(cart),
    ),
  );

export function selectNextBillNo(state: RootState): string | undefined {
  const prefix = selectStore(state)?.billPrefix;
  const series = selectSeries(state);
  return prefix && series
    ? formatBillNumber({
        prefix,
        counterCode: series.counterCode,
        sequence: series.nextBillSeq,
      })
    : undefined;
}

/** cart may be a proposed edit of the open cart. */
export function selectDiscountError(
  state: RootState,
  cart: Cart,
): CartError | null {
  const lines = selectLinesOfCart(state, cart);
  const maxPercent = selectMaxDiscountPercent(state);
  return (
    findBillDiscountError(lines, cart.discount) ??
    (maxPercent === null
      ? null
      : findDiscountLimitError(lines, cart.discount, maxPercent))
  );
}

export function selectCreditLimitError(state: RootState): CartError | null {
  return findCreditLimitError(
    selectSettlement(state),
    selectCartCustomer(state),
  );
}

/** The pending return's amounts are wrong once its bill is cancelled or gets another return. */
function selectIsReturnOutdated(state: RootState): boolean {
  const {pendingReturn} = selectCart(state);
  if (!pendingReturn) {
    return false;
  }
  const {billId} = pendingReturn.creditNote;
  return (
    selectLocalBillById(state, billId)?.status === 'cancelled' ||
    selectLocalCreditNotes(state).some(
      note =>
        note.billId === billId &&
        !pendingReturn.earlierNoteIds.includes(note.id),
    )
  );
}

/** Returns the first reason why the open cart cannot be completed. */
export function selectCartError(state: RootState): CartError | null {
  const cart = selectCart(state);
  const {lines} = selectPricedCart(state);
  if (lines.length === 0) {
    return {code: 'empty'};
  }
  if (selectIsReturnOutdated(state)) {
    return {code: 'returnOutdated'};
  }
  if (Object.values(cart.paymentAmounts).some(isInvalidPaymentAmount)) {
    return {code: 'invalidAmount'};
  }
  return (
    lines.map(findLineError).find(Boolean) ??
    selectDiscountError(state, cart) ??
    findPaymentError(selectSettlement(state), selectCartCustomer(state)) ??
    (selectIsOwner(state) ? null : selectCreditLimitError(state))
  );
}
