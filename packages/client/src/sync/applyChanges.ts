import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {
  createTable,
  getAllRows,
  getRow,
  updateTable,
  type OutboxEntry,
  type ReplicaData,
  type Table,
  type TableRow,
} from '../replica';
import type {PulledChanges} from './fetchChanges';
import {updateHistory} from './history';

export function findMissingRows<Row extends TableRow>(
  heldRows: Row[],
  pulledRows: Row[],
): Row[] {
  const pulledIds = new Set(pulledRows.map(({id}) => id));
  return heldRows.filter(({id}) => !pulledIds.has(id));
}

/** Returns the replays that another device has already sent. A biller cannot send them, and they would hide later changes. */
function findRedundantReplays(
  entries: OutboxEntry[],
  changes: PulledChanges,
): OutboxEntry[] {
  const replays = entries.filter(entry => entry.isReplay);
  if (replays.length === 0) {
    return [];
  }
  const items = createTable(changes.items);
  const bills = createTable(changes.bills);
  return replays.filter(({kind, row}) =>
    kind === 'item'
      ? row.updatedAt <= (getRow(items, row.id)?.updatedAt ?? '')
      : kind === 'cancellation' &&
        getRow(bills, row.id)?.status === 'cancelled',
  );
}

/**
 * Returns an equal row that shares its unchanged strings with heldRow. Indexes and React
 * keep earlier versions of a row, and each would otherwise have its own copy of every string.
 */
function shareStrings<Row extends TableRow>(
  row: Row,
  heldRow: Row | undefined,
): Row {
  if (!heldRow) {
    return row;
  }
  const sharedRow = {...row};
  for (const field of Object.keys(row) as (keyof Row)[]) {
    if (row[field] === heldRow[field]) {
      sharedRow[field] = heldRow[field];
    }
  }
  return sharedRow;
}

/**
 * Applies a complete pull. Its figures include every acknowledged entry, so
 * those leave the outbox in the same step. Unchanged fields keep their
 * references, and are therefore not written again.
 */
export function applyChanges(
  data: ReplicaData,
  changes: PulledChanges,
): ReplicaData {
  const applyRows = <Row extends TableRow>(
    table: Table<Row>,
    rows: Row[],
  ): Table<Row> =>
    changes.isSnapshot
      ? createTable(rows)
      : updateTable(
          table,
          rows.map(row => shareStrings(row, getRow(table, row.id))),
        );
  // The server deletes no counter or tax rate. One that a restore lost stays usable until an owner uploads it.
  const addMissingRows = <Row extends TableRow>(
    heldRows: Row[],
    rows: Row[],
  ): Row[] => [...rows, ...findMissingRows(heldRows, rows)];
  const entries = getAllRows(data.outbox);
  const acknowledgedEntries = entries.filter(
    entry => entry.status === 'acknowledged',
  );
  const removedIds = [
    ...acknowledgedEntries,
    ...findRedundantReplays(entries, changes),
  ].map(({id}) => id);
  return {
    ...data,
    settings: copyWithStructuralSharing(data.settings, {
      store: changes.store,
      counters: addMissingRows(data.settings.counters, changes.counters),
      taxRates: addMissingRows(data.settings.taxRates, changes.taxRates),
      noticeCount: changes.noticeCount,
    }),
    checkpoint: copyWithStructuralSharing(data.checkpoint, {
      since: changes.nextSince,
      databaseEpoch: changes.databaseEpoch,
      role: changes.member.role,
    }),
    pulledItems: applyRows(data.pulledItems, changes.items),
    pulledCustomers: applyRows(data.pulledCustomers, changes.customers),
    outbox: updateTable(data.outbox, [], removedIds),
    history: updateHistory(data, acknowledgedEntries, changes),
  };
}
