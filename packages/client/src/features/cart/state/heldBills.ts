import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {registerSlice, type AppThunk} from '../../../store';
import {getCurrentTime} from '../../session';
import {getToday} from './addScannedItem';
import {selectCartCustomer, selectPricedCart} from './cartSelectors';
import {
  cartCleared,
  cartRestored,
  selectCart,
  selectHasOpenBill,
  type Cart,
} from './cartSlice';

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

/** Moves the open cart, if there is one, to the held bills. Returns false when they are full. */
export function holdCart(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    if (
      JSON.stringify([selectHeldBills(state), selectCart(state)]).length >
      MAX_SERIALIZED_LENGTH
    ) {
      return false;
    }
    dispatch(moveCartToHeldBills());
    return true;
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
    if (heldBill) {
      dispatch(moveCartToHeldBills());
      dispatch(
        cartRestored({...heldBill.cart, pricingDate: dispatch(getToday())}),
      );
      dispatch(heldBillRemoved(id));
    }
  };
}
