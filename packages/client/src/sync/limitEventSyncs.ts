import type {Clock} from '../platform';

const BURST_SYNC_COUNT = 10;
const SUSTAINED_SYNC_INTERVAL_MS = 2000;

/**
 * Limits the syncs that store:changed starts, with a token bucket. Otherwise a store's pulls grow with
 * the square of its counters. The calls that find the bucket empty share one delayed sync.
 */
export function limitEventSyncs(sync: () => void, clock: Clock): () => void {
  let tokenCount = BURST_SYNC_COUNT;
  let refilledAt = clock.now();
  let isDelayed = false;

  return () => {
    if (isDelayed) {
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
    isDelayed = true;
    clock.setTimer(() => {
      isDelayed = false;
      sync();
    }, -tokenCount * SUSTAINED_SYNC_INTERVAL_MS);
  };
}
