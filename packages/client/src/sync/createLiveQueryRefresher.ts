import {coalesceCalls} from '../concurrency';
import type {Clock} from '../platform';
import {api, LIVE_TAG} from '../services';
import type {AppDispatch} from '../store';

const MIN_REFRESH_PAUSE_MS = 200;
const MAX_REFRESH_PAUSE_MS = 10_000;
/** In a busy store, a page's queries then run for at most a third of the time. */
const PAUSE_TO_DURATION_RATIO = 2;

/** Returns a function that refetches the LIVE_TAG queries: at once when idle, and once for all calls during a pause. */
export function createLiveQueryRefresher(
  dispatch: AppDispatch,
  clock: Clock,
): () => Promise<void> {
  return coalesceCalls(async () => {
    const startedAt = clock.now();
    dispatch(api.util.invalidateTags([LIVE_TAG]));
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    const pauseMs = (clock.now() - startedAt) * PAUSE_TO_DURATION_RATIO;
    await new Promise<void>(resolve =>
      clock.setTimer(
        resolve,
        Math.min(Math.max(pauseMs, MIN_REFRESH_PAUSE_MS), MAX_REFRESH_PAUSE_MS),
      ),
    );
  });
}
