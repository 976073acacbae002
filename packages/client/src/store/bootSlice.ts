import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type BootStatus = 'loading' | 'ready' | 'storageError';

export interface BootState {
  status: BootStatus;
  /** False in a browser tab that does not hold the writer lock. */
  isWriter: boolean;
  /** True while the state holds changes that storage refused. */
  hasWriteError: boolean;
}

const initialState: BootState = {
  status: 'loading',
  isWriter: true,
  hasWriteError: false,
};

export const bootSlice = createSlice({
  name: 'boot',
  initialState,
  reducers: {
    bootStatusChanged(state, {payload}: PayloadAction<BootStatus>) {
      state.status = payload;
    },
    writerChanged(state, {payload}: PayloadAction<boolean>) {
      state.isWriter = payload;
    },
    writeErrorChanged(state, {payload}: PayloadAction<boolean>) {
      state.hasWriteError = payload;
    },
  },
  selectors: {
    selectBootStatus: state => state.status,
    selectIsWriter: state => state.isWriter,
    selectHasWriteError: state => state.hasWriteError,
  },
});

export const {bootStatusChanged, writerChanged, writeErrorChanged} =
  bootSlice.actions;
export const {selectBootStatus, selectIsWriter, selectHasWriteError} =
  bootSlice.selectors;
