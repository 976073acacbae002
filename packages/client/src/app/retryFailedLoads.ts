import type {Clock, Unsubscribe} from '../platform';
import type {AppStore} from '../store';
import {watchState} from './watchState';

const RETRY_INTERVAL_MS = 5000;

/** Calls reloadState at intervals while the boot status is "storageError". */
export function retryFailedLoads(
  store: AppStore,
  clock: Clock,
  reloadState: () => Promise<void>,
): Unsubscribe {
  let cancelTimer: Unsubscribe | undefined;
  const scheduleRetry = (): void => {
    cancelTimer = clock.setTimer(() => {
      scheduleRetry();
      void reloadState();
    }, RETRY_INTERVAL_MS);
  };
  return watchState(
    store,
    ({boot}) => ({hasFailed: boot.status === 'storageError'}),
    ({hasFailed}) => {
      if (hasFailed) {
        scheduleRetry();
      }
      return () => cancelTimer?.();
    },
  );
}
