import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {preferencesSlice} from '../features/preferences/preferencesSlice';
import {sessionSlice} from '../features/session/sessionSlice';
import {replicaReducer} from '../replica';
import {api} from '../services/api';
import {syncSlice} from '../sync/syncSlice';
import {bootSlice} from './bootSlice';
import {registeredSlicesReducer} from './registeredSlices';
import type {RootState} from './types';

export const rootReducer: Reducer<RootState> = combineReducers({
  api: api.reducer,
  boot: bootSlice.reducer,
  preferences: preferencesSlice.reducer,
  replica: replicaReducer,
  session: sessionSlice.reducer,
  slices: registeredSlicesReducer,
  sync: syncSlice.reducer,
});
