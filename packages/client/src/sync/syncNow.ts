import type {AppThunk} from '../store';

/** Tries even when the device reports no network. Resolves to whether the sync succeeded, and never rejects. */
export function syncNow(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, {syncLoop}) => syncLoop.runSync();
}
