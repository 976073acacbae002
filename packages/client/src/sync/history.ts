import {DAY_MS} from '@counterfoil/domain/dates';
import type {PullQuery} from '@counterfoil/domain/schemas';
import {
  getAllRows,
  getRow,
  updateTable,
  type HistoryEntry,
  type LedgerRecord,
  type OutboxEntry,
  type ReplicaData,
  type Table,
} from '../replica';
import type {PulledChanges} from './fetchChanges';

const HISTORY_RETENTION_MS = 3 * DAY_MS;
/** A device that is new, or has been away, fetches only the bills of this period. */
const BILL_PULL_WINDOW_MS = DAY_MS;
/** A bill that is dated earlier than this before its shift must not make a device pull years of bills. */
const MAX_CLOCK_ERROR_MS = 14 * DAY_MS;
/** Bounds the storage and start-up time of a device in a store with many counters. */
const MAX_OTHER_DEVICE_BILLS = 300;

function subtractDuration(time: string, durationMs: number): string {
  return new Date(Date.parse(time) - durationMs).toISOString();
}

function listShiftBillTimes(data: ReplicaData, shiftId: string): string[] {
  return [...getAllRows(data.history), ...getAllRows(data.outbox)].flatMap(
    ({kind, row}) =>
      kind === 'bill' && row.shiftId === shiftId ? row.createdAt : [],
  );
}

/**
 * Returns the start of the pull window or, if earlier, the time of a document whose server version
 * must arrive: a bill of the open shift may be cancelled, and a queued credit note may be void.
 */
function getBillsFrom(data: ReplicaData, now: string): string {
  const windowStart = subtractDuration(now, BILL_PULL_WINDOW_MS);
  const {latestShift} = data.installation;
  const opening = latestShift?.isOpen ? latestShift.openingEntry : null;
  const earliestTime = subtractDuration(
    opening?.createdAt ?? now,
    MAX_CLOCK_ERROR_MS,
  );
  const noteTimes = getAllRows(data.outbox).flatMap(({kind, row}) =>
    kind === 'creditNote' ? row.createdAt : [],
  );
  return [
    ...(opening ? listShiftBillTimes(data, opening.shiftId) : []),
    ...noteTimes,
  ]
    .filter(time => time >= earliestTime)
    .reduce((first, time) => (time < first ? time : first), windowStart);
}

/**
 * A held bill's cancellation must arrive whatever the bill's date, so billsFrom is
 * omitted while any entry is retained. The last pull is then at most that old.
 */
export function createPullQuery(
  data: ReplicaData,
  since: string | null,
  now: string,
): PullQuery {
  const billsFrom = getBillsFrom(data, now);
  if (!since) {
    return {billsFrom};
  }
  const retentionStart = subtractDuration(now, HISTORY_RETENTION_MS);
  const isRecent =
    since >= billsFrom ||
    getAllRows(data.history).some(({syncedAt}) => syncedAt >= retentionStart);
  return isRecent ? {since} : {since, billsFrom};
}

function getLedgerRecords({kind, row}: OutboxEntry): LedgerRecord[] {
  if (kind === 'item' || kind === 'customer') {
    return [];
  }
  return [{kind: kind === 'cancellation' ? 'bill' : kind, row} as LedgerRecord];
}

function pruneHistory(
  history: Table<HistoryEntry>,
  retainedShiftId: string | undefined,
  now: string,
): Table<HistoryEntry> {
  const retentionStart = subtractDuration(now, HISTORY_RETENTION_MS);
  const entries = getAllRows(history);
  const isRetained = ({row, syncedAt}: HistoryEntry): boolean => {
    // Without its credit notes, a bill could be refunded twice.
    const billEntry = 'billId' in row && getRow(history, row.billId);
    return (
      syncedAt >= retentionStart ||
      Boolean(
        retainedShiftId && 'shiftId' in row && row.shiftId === retainedShiftId,
      ) ||
      Boolean(billEntry && isRetained(billEntry))
    );
  };
  const expiredEntries = entries.filter(entry => !isRetained(entry));
  const excessBills = entries
    .flatMap(entry => (entry.kind === 'bill' && !entry.isOwn ? entry.row : []))
    .sort((left, right) => (left.createdAt < right.createdAt ? 1 : -1))
    .slice(MAX_OTHER_DEVICE_BILLS);
  const removedIds = [...expiredEntries, ...excessBills].map(({id}) => id);
  return updateTable(history, [], removedIds);
}

/** Adds the acknowledged entries and the pulled documents to the history, and prunes it. */
export function updateHistory(
  data: ReplicaData,
  acknowledgedEntries: OutboxEntry[],
  {bills, creditNotes, serverTime}: PulledChanges,
): Table<HistoryEntry> {
  // A later record replaces an earlier one with its id, so the server's versions go last.
  const records: LedgerRecord[] = [
    ...[...acknowledgedEntries]
      .sort((left, right) => left.sequence - right.sequence)
      .flatMap(getLedgerRecords),
    ...bills.map(row => ({kind: 'bill', row}) as const),
    ...creditNotes.map(row => ({kind: 'creditNote', row}) as const),
  ];
  const entries = records.map((record): HistoryEntry => {
    const {id} = record.row;
    const held = getRow(data.history, id);
    return {
      ...record,
      id,
      isOwn: held?.isOwn ?? getRow(data.outbox, id) !== undefined,
      syncedAt: serverTime,
    };
  });
  return pruneHistory(
    updateTable(data.history, entries),
    data.installation.latestShift?.openingEntry.shiftId,
    serverTime,
  );
}
