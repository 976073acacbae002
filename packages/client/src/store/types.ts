import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {AxiosInstance} from 'axios';
import type {i18n as I18n} from 'i18next';
import type {PreferencesState} from '../features/preferences/preferencesSlice';
import type {SessionState} from '../features/session/sessionSlice';
import type {ClientServices, Clock} from '../platform';
import type {Replica} from '../replica';
import type {ApiState} from '../services/api';
import type {Authenticator} from '../services/Authenticator';
import type {Persistence} from '../storage/Persistence';
import type {SyncLoop} from '../sync/SyncLoop';
import type {SyncState} from '../sync/syncSlice';
import type {BootState} from './bootSlice';
import type {RegisteredSlicesState} from './registeredSlices';

export interface RootState {
  api: ApiState;
  boot: BootState;
  preferences: PreferencesState;
  replica: Replica;
  session: SessionState;
  slices: RegisteredSlicesState;
  sync: SyncState;
}

/** The third argument of every thunk. */
export interface ThunkContext extends Pick<
  ClientServices,
  'crashReporter' | 'secretStore' | 'tabs' | 'loadTranslations'
> {
  clock: Clock;
  createId: () => string;
  i18n: I18n;
  /** Sends the access token, refreshes it when needed and rejects with ClientError. */
  http: AxiosInstance;
  authenticator: Authenticator;
  persistence: Persistence;
  syncLoop: SyncLoop;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};
