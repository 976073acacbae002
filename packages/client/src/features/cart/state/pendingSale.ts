import {createSlice} from '@reduxjs/toolkit';
import {registerSlice, type RootState} from '../../../store';
import {isCartEdit} from './cartSlice';

const IDLE_STATE = {isPending: false, hasLateEdit: false};

/** Tracks the completeSale call that waits for storage. It resets when the store changes. */
const pendingSaleSlice = createSlice({
  name: 'pendingSale',
  initialState: IDLE_STATE,
  reducers: {
    saleWriteStarted: () => ({isPending: true, hasLateEdit: false}),
    saleWriteEnded: () => IDLE_STATE,
  },
  extraReducers: builder =>
    builder.addMatcher(isCartEdit, sale => {
      sale.hasLateEdit = sale.isPending;
    }),
});

export const {saleWriteStarted, saleWriteEnded} = pendingSaleSlice.actions;
const selectPendingSale = registerSlice(pendingSaleSlice, 'memory');

/** While true, a cart that is held would also be sold, and one that is resumed would be cleared. */
export function selectIsSalePending(state: RootState): boolean {
  return selectPendingSale(state).isPending;
}

export function selectHasLateEdit(state: RootState): boolean {
  return selectPendingSale(state).hasLateEdit;
}
