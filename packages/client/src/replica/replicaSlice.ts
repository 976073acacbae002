import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import {deriveCustomer, deriveItem} from './localRows';
import {getRecordMoves} from './outboxEntries';
import {getEntryCustomerId} from './outboxIndex';
import {
  createTable,
  diffTables,
  getAllRows,
  getRow,
  updateTable,
  type Table,
  type TableRow,
} from './table';
import type {Installation, OutboxEntry, Replica, ReplicaData} from './types';

export const UNCLAIMED_INSTALLATION: Installation = {
  id: null,
  deviceMarker: null,
  counterId: null,
  seriesByCounterId: {},
  unregisteredCounterIds: [],
  latestShift: null,
};

export const replicaLoaded =
  createAction<Pick<Replica, 'storeId' | 'data'>>('replica/loaded');
/** Dispatch it only through Persistence.commit, whose lock keeps the payload's base current. */
export const replicaUpdated = createAction<ReplicaData>('replica/updated');

export function createReplicaData(): ReplicaData {
  return {
    settings: {store: null, counters: [], taxRates: [], noticeCount: 0},
    checkpoint: {since: null, databaseEpoch: null, role: null},
    installation: UNCLAIMED_INSTALLATION,
    pulledItems: createTable(),
    pulledCustomers: createTable(),
    outbox: createTable(),
    nextEntrySequence: 1,
    history: createTable(),
  };
}

function getItemIds(entry: OutboxEntry): string[] {
  return entry.kind === 'item'
    ? [entry.id]
    : getRecordMoves(entry).map(move => move.itemId);
}

/** A document of a merged customer also changes the customer that it was merged into. */
function getCustomerIds(data: ReplicaData, entry: OutboxEntry): string[] {
  const id =
    entry.kind === 'customer' ? entry.row.id : getEntryCustomerId(entry);
  return id ? [id, getRow(data.pulledCustomers, id)?.mergedIntoId ?? id] : [];
}

function deriveRows<Row extends TableRow>(
  table: Table<Row>,
  ids: string[],
  deriveRow: (id: string) => Row | undefined,
): Table<Row> {
  const rows: Row[] = [];
  const removedIds: string[] = [];
  for (const id of new Set(ids)) {
    const row = deriveRow(id);
    if (row) {
      rows.push(row);
    } else {
      removedIds.push(id);
    }
  }
  return updateTable(table, rows, removedIds);
}

/** While a pulled table is unchanged, only the rows of changed entries are derived again. */
function updateReplica(previous: Replica, data: ReplicaData): Replica {
  const changedEntries: OutboxEntry[] = [];
  diffTables(previous.data.outbox, data.outbox, (...versions) =>
    changedEntries.push(...versions.filter(entry => entry !== undefined)),
  );
  const [items, itemEntries] =
    data.pulledItems === previous.data.pulledItems
      ? [previous.items, changedEntries]
      : [data.pulledItems, getAllRows(data.outbox)];
  const [customers, customerEntries] =
    data.pulledCustomers === previous.data.pulledCustomers
      ? [previous.customers, changedEntries]
      : [data.pulledCustomers, getAllRows(data.outbox)];
  return {
    storeId: previous.storeId,
    data,
    items: deriveRows(items, itemEntries.flatMap(getItemIds), id =>
      deriveItem(data, id),
    ),
    customers: deriveRows(
      customers,
      customerEntries.flatMap(entry => getCustomerIds(data, entry)),
      id => deriveCustomer(data, id),
    ),
  };
}

function createReplica(storeId: string | null): Replica {
  const data = createReplicaData();
  return {
    storeId,
    data,
    items: data.pulledItems,
    customers: data.pulledCustomers,
  };
}

/** A plain reducer, because Immer would traverse and freeze every row of the catalog. */
export function replicaReducer(
  replica = createReplica(null),
  action: UnknownAction,
): Replica {
  if (replicaLoaded.match(action)) {
    const {storeId, data} = action.payload;
    return updateReplica(createReplica(storeId), data);
  }
  return replicaUpdated.match(action)
    ? updateReplica(replica, action.payload)
    : replica;
}
