import type {Clock, Unsubscribe} from '../platform';

const BURST_SYNC_COUNT = 10;
const SUSTAINED_SYNC_INTERVAL_MS = 2000;

export interface EventSyncLimiter {
  requestSync(): void;
  /** Call it when any sync starts, since that sync covers the earlier events. */
  cancelDelayedSync(): void;
}

/**
 * Limits the syncs that store:changed starts, with a token bucket. Otherwise a store's pulls grow with
 * the square of its counters. The calls that find the bucket empty share one delayed sync.
 */
export function limitEventSyncs(
  sync: () => void,
  clock: Clock,
): EventSyncLimiter {
  let tokenCount = BURST_SYNC_COUNT;
  let refilledAt = clock.now();
  let cancelTimer: Unsubscribe | null = null;

  function requestSync(): void {
    if (cancelTimer) {
      return;
    }
    const now = clock.now();
    const refillCount =
      Math.max(now - refilledAt, 0) / SUSTAINED_SYNC_INTERVAL_MS;
    // The lower bound keeps the delay within one interval when the device's clock is set back.
    tokenCount =
      Math.max(Math.min(tokenCount + refillCount, BURST_SYNC_COUNT), 0) - 1;
    refilledAt = now;
    if (tokenCount >= 0) {
      return sync();
    }
    cancelTimer = clock.setTimer(() => {
      cancelTimer = null;
      sync();
    }, -tokenCount * SUSTAINED_SYNC_INTERVAL_MS);
  }

  function cancelDelayedSync(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  return {requestSync, cancelDelayedSync};
}
