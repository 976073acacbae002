import {
  getUndonePaymentId,
  omitVoidNotes,
  type BillWithLines,
  type ShiftEntry,
} from '@counterfoil/domain/schemas';
import {createSelector} from '@reduxjs/toolkit';
import {
  getAllRows,
  getCancellationEntryId,
  getRow,
  isReverted,
  type LedgerRecord,
  type RecordRow,
  type ReplicaData,
} from '../../replica';
import type {RootState} from '../../store';

type RecordTables = Pick<ReplicaData, 'outbox' | 'history'>;
type CounterRecordKind = Exclude<LedgerRecord['kind'], 'adjustment'>;
type CounterRecord = RecordRow<CounterRecordKind>;

/** A cancellation that the server has not refused stands in place of its bill. */
function findRecord<Kind extends CounterRecordKind>(
  {outbox, history}: RecordTables,
  kind: Kind,
  id: string,
): RecordRow<Kind> | undefined {
  const cancellation =
    kind === 'bill' ? getRow(outbox, getCancellationEntryId(id)) : undefined;
  if (cancellation && !isReverted(cancellation)) {
    return cancellation.row as RecordRow<Kind>;
  }
  const queued = getRow(outbox, id);
  const entry = queued && !isReverted(queued) ? queued : getRow(history, id);
  return entry?.kind === kind ? (entry.row as RecordRow<Kind>) : undefined;
}

function getSortKey(record: CounterRecord): string {
  return `${record.createdAt} ${'billNo' in record ? record.billNo : record.id}`;
}

function createRecordListSelector<Kind extends CounterRecordKind>(
  kind: Kind,
): (state: RootState) => RecordRow<Kind>[] {
  return createSelector(
    [
      (state: RootState) => state.replica.data.outbox,
      (state: RootState) => state.replica.data.history,
    ],
    (outbox, history) => {
      const entries = [...getAllRows(outbox), ...getAllRows(history)];
      return Array.from(new Set(entries.map(({row}) => row.id)))
        .flatMap(
          id =>
            findRecord<CounterRecordKind>({outbox, history}, kind, id) ?? [],
        )
        .map(record => ({record, sortKey: getSortKey(record)}))
        .sort((left, right) => (left.sortKey < right.sortKey ? 1 : -1))
        .map(({record}) => record as RecordRow<Kind>);
    },
  );
}

export function selectRecordById<Kind extends CounterRecordKind>(
  state: RootState,
  kind: Kind,
  id: string | null | undefined,
): RecordRow<Kind> | undefined {
  return id ? findRecord(state.replica.data, kind, id) : undefined;
}

export function selectLocalBillById(
  state: RootState,
  billId: string | null | undefined,
): BillWithLines | undefined {
  return selectRecordById(state, 'bill', billId);
}

// Each list holds what is on the device, synced or not, newest first.
export const selectLocalBills = createRecordListSelector('bill');
export const selectLocalCreditNotes = createRecordListSelector('creditNote');
export const selectLocalCustomerEntries =
  createRecordListSelector('customerEntry');
const selectLocalShiftEntries = createRecordListSelector('shiftEntry');

/** Returns the local credit notes that count in stock, balances and totals. */
export const selectPostedCreditNotes = createSelector(
  [selectLocalCreditNotes],
  notes => omitVoidNotes(notes),
);

export function selectHasLocalUndo(
  state: RootState,
  paymentId: string,
): boolean {
  return selectLocalCustomerEntries(state).some(
    entry => getUndonePaymentId(entry) === paymentId,
  );
}

/** Returns the "open" entry of the shift in progress. */
export function selectOpenShift(state: RootState): ShiftEntry | null {
  const {latestShift} = state.replica.data.installation;
  return latestShift?.isOpen ? latestShift.openingEntry : null;
}

/** The records are complete for this device's latest shift, open or closed, and in time order. */
export const selectShiftRecords = createSelector(
  [
    selectLocalBills,
    selectLocalCreditNotes,
    selectLocalCustomerEntries,
    selectLocalShiftEntries,
    (_state: RootState, shiftId: string) => shiftId,
  ],
  (bills, creditNotes, customerEntries, shiftEntries, shiftId) => {
    const filterRecords = <Row extends CounterRecord>(rows: Row[]): Row[] =>
      rows.filter(row => row.shiftId === shiftId).reverse();
    return {
      bills: filterRecords(bills),
      creditNotes: filterRecords(creditNotes),
      customerEntries: filterRecords(customerEntries),
      shiftEntries: filterRecords(shiftEntries),
      allVoidNotes: creditNotes.filter(note => note.isVoid),
    };
  },
);
