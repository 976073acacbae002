import {configureStore, type UnknownAction} from '@reduxjs/toolkit';
import {v7 as createUuid} from 'uuid';
import {languageChanged} from '../features/preferences/preferencesSlice';
import {endSession, selectEmail, updateMember} from '../features/session';
import {createI18n, matchLanguage} from '../locales';
import type {BaseClientServices} from '../platform';
import {api} from '../services';
import {Authenticator} from '../services/Authenticator';
import {createAuthorizedHttp} from '../services/createAuthorizedHttp';
import {createHttp} from '../services/createHttp';
import {Persistence} from '../storage/Persistence';
import type {AppDispatch, AppStore, ThunkContext} from '../store';
import {rootReducer} from '../store/rootReducer';
import {SyncLoop} from '../sync/SyncLoop';
import {AFTER_SYNC_TASKS} from './afterSyncTasks';
import {systemClock} from './systemClock';

type StoreApi = Pick<AppStore, 'dispatch' | 'getState'>;

function createThunkContext(
  services: BaseClientServices,
  store: StoreApi,
): ThunkContext {
  const {clock = systemClock, crashReporter, secretStore, tabs} = services;
  const authenticator = new Authenticator({
    http: createHttp(services),
    clock,
    secretStore,
    tabs,
    isSignedIn: () => selectEmail(store.getState()) !== null,
    onMemberRefreshed: member => store.dispatch(updateMember(member)),
    onSessionEnded: reason => store.dispatch(endSession(reason)),
  });
  return {
    authenticator,
    clock,
    crashReporter,
    // Time-ordered ids keep inserts at one end of the server's indexes.
    createId: services.createId ?? (() => createUuid()),
    http: createAuthorizedHttp(
      services,
      authenticator,
      () => store.getState().replica.data.installation.id,
    ),
    i18n: createI18n(services.defaultTranslations),
    loadTranslations: services.loadTranslations,
    persistence: new Persistence(services.storage, store),
    secretStore,
    syncLoop: new SyncLoop({
      store,
      clock,
      crashReporter,
      afterSyncTasks: AFTER_SYNC_TASKS,
    }),
    tabs,
  };
}

export function createAppStore(services: BaseClientServices): {
  store: AppStore;
  context: ThunkContext;
} {
  // The context and the store need each other, so the context gets functions that forward to the store.
  const context = createThunkContext(services, {
    dispatch: ((action: UnknownAction) =>
      store.dispatch(action)) as AppDispatch,
    getState: () => store.getState(),
  });
  const store: AppStore = configureStore({
    reducer: rootReducer,
    // Each of these tools would traverse the whole catalog on every action.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  store.dispatch(languageChanged(matchLanguage(services.deviceLanguage)));
  return {store, context};
}
