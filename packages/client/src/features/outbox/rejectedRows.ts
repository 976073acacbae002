import type {RejectionCode} from '@counterfoil/domain/schemas';
import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {
  addOutboxRecords,
  getRow,
  isReverted,
  replicaUpdated,
  updateTable,
  type OutboxEntry,
  type RecordKind,
  type ReplicaData,
} from '../../replica';
import {
  useAppSelector,
  useAppStore,
  type AppThunk,
  type RootState,
} from '../../store';
import {selectCustomerById, selectItemById} from '../catalog';
import {selectRejectedEntries, type RejectedEntry} from './outboxSelectors';

export interface RejectedRow {
  /** The argument of retryRejectedRow and discardRejectedRow. */
  id: string;
  kind: RecordKind;
  rowId: string;
  code: RejectionCode;
  title: string;
  /** Tells apart the entries of one customer, whose titles are equal. */
  customerEntry: {amount: string; createdAt: string} | null;
  reason: string;
  advice: string;
  canDiscard: boolean;
}

/** Only a change that leaves nothing unrecorded can be dropped: never a sale, a return, a payment or a new row. */
function canDiscardEntry(data: ReplicaData, entry: OutboxEntry): boolean {
  const pulledRow =
    getRow(data.pulledItems, entry.id) ??
    getRow(data.pulledCustomers, entry.id);
  return (
    isReverted(entry) ||
    (entry.rejection !== undefined && pulledRow !== undefined)
  );
}

function selectEntryName(state: RootState, {kind, row}: OutboxEntry): string {
  switch (kind) {
    case 'item':
    case 'customer':
      return row.name;
    case 'bill':
    case 'cancellation':
      return row.billNo;
    case 'creditNote':
      return row.noteNo;
    case 'customerEntry':
      return selectCustomerById(state, row.customerId)?.name ?? '';
    case 'adjustment':
      return selectItemById(state, row.itemId)?.name ?? '';
    case 'shiftEntry':
      return '';
  }
}

function describeEntry(
  state: RootState,
  entry: RejectedEntry,
  t: TFunction<'sync'>,
): RejectedRow {
  const {id, kind, row, rejection} = entry;
  return {
    id,
    kind,
    rowId: row.id,
    code: rejection.code,
    title: t(`records.${kind}`, {name: selectEntryName(state, entry)}),
    customerEntry: entry.kind === 'customerEntry' ? entry.row : null,
    reason: t(`rejections.${rejection.code}.reason`),
    advice: t(`rejections.${rejection.code}.advice`),
    canDiscard: canDiscardEntry(state.replica.data, entry),
  };
}

/** Returns the rows that the server refused, in the user's language. */
export function useRejectedRows(): RejectedRow[] {
  const {t} = useTranslation('sync');
  const store = useAppStore();
  const entries = useAppSelector(selectRejectedEntries, shallowEqual);
  return useMemo(
    () => entries.map(entry => describeEntry(store.getState(), entry, t)),
    [entries, store, t],
  );
}

/** Queues the row again, and resolves after the sync that sends it. */
export function retryRejectedRow(entryId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {persistence, syncLoop}) => {
    await persistence.commit(({replica: {data}}) => {
      const entry = getRow(data.outbox, entryId);
      const records = entry?.rejection
        ? [{...entry, rejection: undefined}]
        : [];
      return [replicaUpdated(addOutboxRecords(data, records))];
    });
    await syncLoop.runSync();
  };
}

/** Does nothing unless the row's canDiscard is true. */
export function discardRejectedRow(entryId: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {persistence}) =>
    persistence.commit(({replica: {data}}) => {
      const entry = getRow(data.outbox, entryId);
      const removedIds = entry && canDiscardEntry(data, entry) ? [entryId] : [];
      const outbox = updateTable(data.outbox, [], removedIds);
      return [replicaUpdated({...data, outbox})];
    });
}
