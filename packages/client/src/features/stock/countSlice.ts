import type {Adjustment, CountReason} from '@counterfoil/domain/stock';
import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import {registerSlice} from '../../store';

/** Keeps the stored slice under the 1 MB limit of one value. */
export const MAX_COUNT_ENTRY_COUNT = 4000;

interface CountState {
  reason: CountReason;
  /** Newest first. */
  entriesByReason: Record<CountReason, Adjustment[]>;
}

const initialState: CountState = {
  reason: 'count',
  entriesByReason: {count: [], damage: [], expiry: [], production: []},
};

const countSlice = createSlice({
  name: 'stockCount',
  initialState,
  reducers: {
    countReasonChanged(state, {payload}: PayloadAction<CountReason>) {
      state.reason = payload;
    },
    countEntrySet(
      {entriesByReason},
      {
        payload: {reason, entry},
      }: PayloadAction<{reason: CountReason; entry: Adjustment}>,
    ) {
      entriesByReason[reason] = [
        entry,
        // current avoids creating a draft for every entry on each scan.
        ...current(entriesByReason)[reason].filter(
          ({itemId}) => itemId !== entry.itemId,
        ),
      ];
    },
    countEntriesRemoved(
      {entriesByReason},
      {
        payload: {reason, itemIds},
      }: PayloadAction<{reason: CountReason; itemIds: string[]}>,
    ) {
      const removedIds = new Set(itemIds);
      entriesByReason[reason] = entriesByReason[reason].filter(
        ({itemId}) => !removedIds.has(itemId),
      );
    },
  },
});

export const {countReasonChanged, countEntrySet, countEntriesRemoved} =
  countSlice.actions;
export const selectCount = registerSlice(countSlice, 'store');
