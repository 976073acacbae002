import {createSelector} from '@reduxjs/toolkit';
import {
  getAllRows,
  getCancellationEntryId,
  getOutboxIndex,
  getRow,
  isUnsynced,
  type OutboxEntry,
  type Table,
} from '../../replica';
import type {RootState} from '../../store';

export type RejectedEntry = OutboxEntry &
  Required<Pick<OutboxEntry, 'rejection'>>;

function selectOutbox(state: RootState): Table<OutboxEntry> {
  return state.replica.data.outbox;
}

function selectRowEntries(state: RootState, rowId: string): OutboxEntry[] {
  return [rowId, getCancellationEntryId(rowId)].flatMap(
    entryId => getRow(selectOutbox(state), entryId) ?? [],
  );
}

/** Counts the bills whose syncState is "local", rejected ones included. */
export function selectUnsyncedBillCount(state: RootState): number {
  return getOutboxIndex(selectOutbox(state)).unsyncedEntryCountsByBillId.size;
}

export function selectUnsyncedCount(state: RootState): number {
  const {unsyncedOtherCount} = getOutboxIndex(selectOutbox(state));
  return selectUnsyncedBillCount(state) + unsyncedOtherCount;
}

export function selectIsRecordUnsynced(
  state: RootState,
  rowId: string,
): boolean {
  return selectRowEntries(state, rowId).some(isUnsynced);
}

/** Returns why the server refused the row or, for a bill, its cancellation. */
export function selectRejection(
  state: RootState,
  rowId: string,
): OutboxEntry['rejection'] {
  return selectRowEntries(state, rowId).find(entry => entry.rejection)
    ?.rejection;
}

/** Includes the entries that wait for a row that the server does not know yet. */
export const selectRejectedEntries = createSelector([selectOutbox], outbox =>
  getAllRows(outbox)
    .filter((entry): entry is RejectedEntry => entry.rejection !== undefined)
    .sort((left, right) => left.sequence - right.sequence),
);
