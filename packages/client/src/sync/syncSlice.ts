import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'failed';

export interface SyncState {
  /** What the operating system reports. The server may still be unreachable. */
  isOnline: boolean;
  isForeground: boolean;
  isSyncing: boolean;
  /** The code of the error that ended the last sync, or null if it succeeded. */
  failureCode: string | null;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
}

const initialState: SyncState = {
  isOnline: true,
  isForeground: true,
  isSyncing: false,
  failureCode: null,
  clockOffsetMs: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    networkChanged(state, {payload}: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    foregroundChanged(state, {payload}: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    clockCorrected(state, {payload}: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncCompleted(state) {
      state.isSyncing = false;
      state.failureCode = null;
    },
    syncFailed(state, {payload}: PayloadAction<{code: string}>) {
      state.isSyncing = false;
      state.failureCode = payload.code;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectSyncStatus({isOnline, isSyncing, failureCode}): SyncStatus {
      if (!isOnline || failureCode === 'NETWORK') {
        return 'offline';
      }
      if (isSyncing) {
        return 'syncing';
      }
      return failureCode ? 'failed' : 'idle';
    },
  },
});

export const {
  networkChanged,
  foregroundChanged,
  clockCorrected,
  syncStarted,
  syncCompleted,
  syncFailed,
} = syncSlice.actions;
export const {selectIsOnline, selectSyncStatus} = syncSlice.selectors;
