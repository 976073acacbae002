import {coalesceCalls} from '../concurrency';
import type {Clock, CrashReporter, Unsubscribe} from '../platform';
import {redactError, toApiError} from '../services';
import {selectIsWriter, type AppStore, type AppThunk} from '../store';
import {createLiveQueryRefresher} from './createLiveQueryRefresher';
import {limitEventSyncs, type EventSyncLimiter} from './limitEventSyncs';
import {synchronize} from './synchronize';
import {syncCompleted, syncFailed, syncStarted} from './syncSlice';

const SYNC_INTERVAL_MS = 60_000;
const RETRY_DELAYS_MS = [5000, 30_000, 300_000];

export type AfterSyncTask = () => AppThunk<Promise<unknown>>;

interface SyncLoopOptions {
  store: Pick<AppStore, 'dispatch' | 'getState'>;
  clock: Clock;
  crashReporter: CrashReporter;
  afterSyncTasks: AfterSyncTask[];
}

/** Runs one sync at a time and schedules the next. */
export class SyncLoop {
  private readonly refreshLiveQueries: () => Promise<void>;
  private readonly eventSyncLimiter: EventSyncLimiter;
  private isStarted = false;
  private failureCount = 0;
  private hasRefreshedSinceSync = false;
  private isRetryRequested = false;
  private cancelTimer: Unsubscribe | null = null;

  constructor(private readonly options: SyncLoopOptions) {
    this.refreshLiveQueries = createLiveQueryRefresher(
      options.store.dispatch,
      options.clock,
    );
    this.eventSyncLimiter = limitEventSyncs(() => {
      if (this.isStarted && this.failureCount === 0) {
        void this.queueSync();
      }
    }, options.clock);
  }

  /** Resolves to whether a sync that started after the call succeeded. It never rejects. */
  runSync(): Promise<boolean> {
    this.isRetryRequested = true;
    return this.queueSync();
  }

  /** Starts a sync unless the device is offline. */
  requestSync(): void {
    if (this.isStarted && this.options.store.getState().sync.isOnline) {
      void this.runSync();
    }
  }

  /**
   * Refreshes the open pages without waiting for the sync. Every push causes this
   * event, so retrying a failed sync or a deferred entry here would never pause.
   */
  handleStoreChanged(): void {
    this.hasRefreshedSinceSync = true;
    void this.refreshLiveQueries();
    this.eventSyncLimiter.requestSync();
  }

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
    this.cancelTimer?.();
  }

  private readonly queueSync = coalesceCalls(async () => {
    const {boot, replica} = this.options.store.getState();
    if (boot.status !== 'ready' || !replica.storeId) {
      return false;
    }
    this.cancelTimer?.();
    this.eventSyncLimiter.cancelDelayedSync();
    const isSuccessful = await this.attemptSync();
    this.failureCount = isSuccessful ? 0 : this.failureCount + 1;
    this.scheduleNextSync();
    return isSuccessful;
  });

  private async attemptSync(): Promise<boolean> {
    const {dispatch, getState} = this.options.store;
    const {checkpoint} = getState().replica.data;
    const {hasRefreshedSinceSync} = this;
    const retriesDeferred = this.isRetryRequested || this.failureCount > 0;
    this.hasRefreshedSinceSync = false;
    this.isRetryRequested = false;
    dispatch(syncStarted());
    try {
      const acceptedCount = await dispatch(synchronize({retriesDeferred}));
      const hasChanged = getState().replica.data.checkpoint !== checkpoint;
      dispatch(syncCompleted());
      const areQueriesStale =
        acceptedCount > 0 ||
        this.failureCount > 0 ||
        (hasChanged && !hasRefreshedSinceSync);
      if (this.isStarted && areQueriesStale) {
        void this.refreshLiveQueries();
      }
    } catch (error) {
      const {code} = toApiError(error);
      if (code !== getState().sync.failureCode) {
        this.reportError('Sync', error);
      }
      dispatch(syncFailed({code}));
      return false;
    }
    await this.runAfterSyncTasks();
    return true;
  }

  private async runAfterSyncTasks(): Promise<void> {
    const {store, afterSyncTasks} = this.options;
    for (const task of selectIsWriter(store.getState()) ? afterSyncTasks : []) {
      await store
        .dispatch(task())
        .catch(error => this.reportError('An after-sync task', error));
    }
  }

  private reportError(operation: string, error: unknown): void {
    if (toApiError(error).code !== 'SIGNED_OUT') {
      this.options.crashReporter.recordError(redactError(operation, error));
    }
  }

  private scheduleNextSync(): void {
    if (!this.isStarted) {
      return;
    }
    const {store, clock} = this.options;
    const retryIndex = Math.min(this.failureCount, RETRY_DELAYS_MS.length) - 1;
    const retryDelayMs = RETRY_DELAYS_MS[retryIndex];
    this.cancelTimer = clock.setTimer(() => {
      if (retryDelayMs || store.getState().sync.isForeground) {
        this.requestSync();
      }
    }, retryDelayMs ?? SYNC_INTERVAL_MS);
  }
}
