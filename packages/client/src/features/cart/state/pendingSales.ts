import {createSlice} from '@reduxjs/toolkit';
import {registerSlice, type RootState} from '../../../store';

/** Counts the completeSale calls that wait for storage. */
const pendingSalesSlice = createSlice({
  name: 'pendingSales',
  initialState: 0,
  reducers: {
    saleWriteStarted: count => count + 1,
    // The count resets when the store changes.
    saleWriteEnded: count => Math.max(count - 1, 0),
  },
});

export const {saleWriteStarted, saleWriteEnded} = pendingSalesSlice.actions;
const selectPendingSaleCount = registerSlice(pendingSalesSlice, 'memory');

/** While true, a cart that is held would also be sold, and one that is resumed would be cleared. */
export function selectIsSalePending(state: RootState): boolean {
  return selectPendingSaleCount(state) > 0;
}
