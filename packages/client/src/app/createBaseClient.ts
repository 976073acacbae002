import type {i18n as I18n} from 'i18next';
import {createMutex} from '../concurrency';
import type {BaseClientServices, Unsubscribe} from '../platform';
import {selectBootStatus, type AppStore} from '../store';
import {bootStatusChanged} from '../store/bootSlice';
import {createAppStore} from './createAppStore';
import {loadState} from './loadState';
import {retryFailedLoads} from './retryFailedLoads';
import {startListeners} from './startListeners';

export interface Client {
  store: AppStore;
  i18n: I18n;
  /** Loads the stored state and starts the sync loop. Call it again to retry after a storage error. */
  start(): Promise<void>;
  /** Stops the sync loop, finishes pending writes and refuses later ones. */
  stop(): Promise<void>;
  /** Finishes pending writes and continues as a reader, so that the tab can release the writer lock. */
  stopWriting(): Promise<void>;
  /** Syncs once, without timers or a socket, for the operating system's background task. */
  syncOnce(): Promise<boolean>;
}

/** Create one client per storage: two would overwrite each other's sequences. */
export function createBaseClient(services: BaseClientServices): Client {
  const {store, context} = createAppStore(services);
  const {authenticator, i18n, persistence, syncLoop, tabs} = context;
  const runExclusively = createMutex();
  /** Null until the writer lock has been requested. */
  let isWriter: boolean | null = null;
  let isOpen = false;
  let unsubscribes: (Unsubscribe | undefined)[] | null = null;

  function reloadState(nextIsWriter?: boolean): Promise<void> {
    return runExclusively(async () => {
      isWriter = nextIsWriter ?? isWriter;
      if (isOpen) {
        await persistence.saveState();
        await store.dispatch(loadState(isWriter === true));
      }
    });
  }

  async function openState(): Promise<void> {
    if (isOpen && selectBootStatus(store.getState()) === 'ready') {
      return;
    }
    store.dispatch(bootStatusChanged('loading'));
    isWriter ??=
      (await tabs?.requestWriterLock(() => void reloadState(true))) ?? true;
    await store.dispatch(loadState(isWriter));
    isOpen = true;
  }

  return {
    store,
    i18n,
    start: () =>
      runExclusively(async () => {
        await openState();
        unsubscribes ??= [
          startListeners(store, context, services),
          retryFailedLoads(store, context.clock, reloadState),
          tabs?.subscribeToSessionChanges(() => {
            authenticator.resetSession();
            void reloadState();
          }),
        ];
      }),
    stop: () =>
      runExclusively(async () => {
        unsubscribes?.forEach(unsubscribe => unsubscribe?.());
        unsubscribes = null;
        isOpen = false;
        await persistence.close();
      }),
    stopWriting: () => reloadState(false),
    async syncOnce() {
      await runExclusively(openState);
      const isSuccessful = await syncLoop.runSync();
      await persistence.saveState();
      return isSuccessful;
    },
  };
}
