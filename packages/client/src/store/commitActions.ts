import type {UnknownAction} from '@reduxjs/toolkit';
import type {AppThunk} from './types';

/** Applies actions once storage holds their result. If the write fails, it rejects and applies none. */
export function commitActions(
  actions: readonly UnknownAction[],
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {persistence}) =>
    persistence.commit(() => actions);
}
