import type {RootState} from '../../store';
import {selectNoticeCount} from '../catalog';
import {selectRejectedEntries} from '../outbox';
import {selectIsOwner} from '../session';

export function selectRejectedCount(state: RootState): number {
  return selectRejectedEntries(state).length;
}

/** The stored count may be an owner's who used the device before this member. */
export function selectOwnNoticeCount(state: RootState): number {
  return selectIsOwner(state) ? selectNoticeCount(state) : 0;
}

export function selectAttentionCount(state: RootState): number {
  return selectRejectedCount(state) + selectOwnNoticeCount(state);
}
