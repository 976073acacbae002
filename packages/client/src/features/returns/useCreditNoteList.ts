import type {DateRange} from '@counterfoil/domain/dates';
import {createSelector} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {useAppSelector, type RootState} from '../../store';
import {selectIsOnline} from '../../sync';
import {useDebouncedSearch} from '../bills';
import {
  selectIsRecordUnsynced,
  selectLocalBills,
  selectLocalCreditNotes,
} from '../outbox';
import {usePagedRows, type PagedRows} from '../paging';
import {
  mergeCreditNotes,
  type CreditNoteRow,
  type DeviceCreditNote,
} from './mergeCreditNotes';
import {returnsApi} from './returnsApi';

interface CreditNoteList extends Omit<
  PagedRows<CreditNoteRow>,
  'error' | 'onRetry'
> {
  /** True with a search, which applies to all dates. */
  ignoresDates: boolean;
  /** True when the server cannot be read, so that rows holds only this device's notes. */
  isDeviceOnly: boolean;
  /** Defined when a failed request can be repeated. */
  retry: (() => void) | undefined;
}

const selectLocalBillsById = createSelector(
  [selectLocalBills],
  bills => new Map(bills.map(bill => [bill.id, bill])),
);

function selectUnsyncedNoteIds(state: RootState): string[] {
  return selectLocalCreditNotes(state)
    .map(({id}) => id)
    .filter(id => selectIsRecordUnsynced(state, id));
}

function useDeviceCreditNotes(): DeviceCreditNote[] {
  const notes = useAppSelector(selectLocalCreditNotes);
  const billsById = useAppSelector(selectLocalBillsById);
  const unsyncedIds = useAppSelector(selectUnsyncedNoteIds, shallowEqual);
  return useMemo(
    () =>
      notes.map(note => ({
        note,
        bill: billsById.get(note.billId),
        isUnsynced: unsyncedIds.includes(note.id),
      })),
    [notes, billsById, unsyncedIds],
  );
}

export function useCreditNoteList(
  {from, to}: DateRange,
  typedSearch: string,
): CreditNoteList {
  const search = useDebouncedSearch(typedSearch);
  const filter = useMemo(
    () => (search ? {search} : {from, to}),
    [from, to, search],
  );
  const isOnline = useAppSelector(selectIsOnline);
  const deviceNotes = useDeviceCreditNotes();
  const query = returnsApi.useListCreditNotesInfiniteQuery(filter, {
    skip: !isOnline,
    refetchOnMountOrArgChange: true,
  });
  const {hasMore, isLoadingMore, onLoadMore, onRetry} = usePagedRows(query);

  const isDeviceOnly = !isOnline || query.isError;
  const pages = isDeviceOnly ? undefined : query.currentData?.pages;
  const rows = useMemo(
    () => mergeCreditNotes(pages ?? [], deviceNotes, filter),
    [pages, deviceNotes, filter],
  );
  const isLoading = !isDeviceOnly && !pages;
  return {
    rows: isLoading && rows.length === 0 ? undefined : rows,
    ignoresDates: search !== '',
    isDeviceOnly,
    retry: isOnline && query.isError ? onRetry : undefined,
    hasMore: hasMore && !isDeviceOnly,
    isLoadingMore,
    onLoadMore,
  };
}
