import type {OrderedQty} from '@counterfoil/domain/cart';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {registerSlice, type AppThunk} from '../../../store';
import {getCurrentTime} from '../../session';
import {getToday} from './addScannedItem';
import {selectCartCustomer, selectPricedCart} from './cartSelectors';
import {
  cartCleared,
  cartRestored,
  linesTicketed,
  selectCart,
  selectHasOpenBill,
  type Cart,
  type Order,
} from './cartSlice';
import {selectIsSalePending} from './pendingSale';

/** The held bills are one stored value, which must stay under 1 MB at 3 bytes per character. */
const MAX_SERIALIZED_LENGTH = 330_000;

interface HeldBill {
  id: string;
  heldAt: string;
  cart: Cart;
}

const heldBillsSlice = createSlice({
  name: 'heldBills',
  initialState: {bills: [] as HeldBill[]},
  reducers: {
    heldBillAdded(state, {payload}: PayloadAction<HeldBill>) {
      state.bills.unshift(payload);
    },
    heldLinesTicketed(
      state,
      {payload}: PayloadAction<{id: string; lines: OrderedQty[]}>,
    ) {
      state.bills
        .find(({id}) => id === payload.id)
        ?.cart.ticketedLines.push(...payload.lines);
    },
    heldBillRemoved(state, {payload: id}: PayloadAction<string>) {
      state.bills = state.bills.filter(bill => bill.id !== id);
    },
  },
});

export const {heldBillRemoved} = heldBillsSlice.actions;
export const selectHeldBills = registerSlice(heldBillsSlice, 'store');

/** Records the list prices of an open quotation, so that a later price rise does not apply to it. */
export function recordQuotedPrices(): AppThunk<void> {
  return (dispatch, getState) => {
    const cart = selectCart(getState());
    if (cart.order?.kind === 'quotation') {
      const priceList = selectCartCustomer(getState())?.priceList;
      const lines = selectPricedCart(getState()).lines.map(
        ({cartLine, listPrice, qty, priceIncludesTax}) => ({
          ...cartLine,
          quote: {price: listPrice, qty, priceIncludesTax, priceList},
        }),
      );
      dispatch(cartRestored({...cart, lines}));
    }
  };
}

/** Adds lines to the ticketedLines of order's cart, which may have been held while the ticket was printing. */
export function recordTicketedLines(
  order: Order | null,
  lines: OrderedQty[],
): AppThunk<void> {
  return (dispatch, getState) => {
    const heldBill = selectHeldBills(getState()).bills.find(
      ({cart}) => cart.order === order,
    );
    if (selectCart(getState()).order === order) {
      dispatch(linesTicketed(lines));
    } else if (heldBill) {
      dispatch(
        heldBillsSlice.actions.heldLinesTicketed({id: heldBill.id, lines}),
      );
    }
  };
}

type HoldOutcome = 'held' | 'heldBillsFull' | 'salePending';

/** Moves the open cart, if there is one, to the held bills. */
export function holdCart(): AppThunk<HoldOutcome> {
  return (dispatch, getState) => {
    const state = getState();
    if (selectIsSalePending(state)) {
      return 'salePending';
    }
    if (
      JSON.stringify([selectHeldBills(state), selectCart(state)]).length >
      MAX_SERIALIZED_LENGTH
    ) {
      return 'heldBillsFull';
    }
    dispatch(moveCartToHeldBills());
    return 'held';
  };
}

export function moveCartToHeldBills(): AppThunk<void> {
  return (dispatch, getState, {createId}) => {
    if (selectHasOpenBill(getState())) {
      dispatch(recordQuotedPrices());
      dispatch(
        heldBillsSlice.actions.heldBillAdded({
          id: createId(),
          heldAt: dispatch(getCurrentTime()),
          cart: selectCart(getState()),
        }),
      );
      dispatch(cartCleared());
    }
  };
}

/** Opens a held bill. A cart that is already open is held in its place. */
export function resumeHeldBill(id: string): AppThunk<void> {
  return (dispatch, getState) => {
    const heldBill = selectHeldBills(getState()).bills.find(
      bill => bill.id === id,
    );
    if (heldBill && !selectIsSalePending(getState())) {
      dispatch(moveCartToHeldBills());
      dispatch(
        cartRestored({...heldBill.cart, pricingDate: dispatch(getToday())}),
      );
      dispatch(heldBillRemoved(id));
    }
  };
}
