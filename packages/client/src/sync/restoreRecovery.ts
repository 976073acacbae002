import {hasSameOwnerFields} from '@counterfoil/domain/customers';
import {getUpdatedAt} from '@counterfoil/domain/dates';
import {
  addOutboxRecords,
  createBillRecord,
  createCancellationRecord,
  createCreditNoteRecord,
  createTable,
  getAllRows,
  getEntryId,
  getRow,
  type HistoryEntry,
  type OutboxRecord,
  type ReplicaData,
  type Table,
} from '../replica';
import type {AppThunk} from '../store';
import {applyChanges, findMissingRows} from './applyChanges';
import type {PulledChanges} from './fetchChanges';

/** A cancellation follows its bill and precedes the credit note that it made void. */
const REPLAY_RANKS: Partial<Record<OutboxRecord['kind'], number>> = {
  bill: 0,
  cancellation: 1,
};

function findNewerRows<Row extends {id: string; updatedAt: string}>(
  held: Table<Row>,
  restored: Table<Row>,
): Row[] {
  return getAllRows(held).filter(
    ({id, updatedAt}) => updatedAt > (getRow(restored, id)?.updatedAt ?? ''),
  );
}

/** The edit that restored a customer may have been a biller's, or have kept the owner fields. */
function findLostOwnerFields(
  held: ReplicaData,
  restored: ReplicaData,
): OutboxRecord[] {
  return getAllRows(held.pulledCustomers)
    .filter(
      row => !hasSameOwnerFields(row, getRow(restored.pulledCustomers, row.id)),
    )
    .map(row => ({
      kind: 'customer',
      row,
      isOwnerOnly: true,
      isSuperseded: true,
    }));
}

/** A queued edit omits a cost that it did not change, and may already have reached the restored database without it. */
function createCostRecords({outbox, pulledItems}: ReplicaData): OutboxRecord[] {
  return getAllRows(outbox).flatMap(({kind, row}) => {
    const cost = getRow(pulledItems, row.id)?.cost;
    if (kind !== 'item' || row.cost !== undefined || !cost) {
      return [];
    }
    const updatedAt = getUpdatedAt(row.updatedAt, row);
    return {kind, row: {...row, cost, updatedAt}};
  });
}

/** The history keeps no moves. The server applies a document's moves once, whatever their ids. */
function createHistoryRecords(
  entry: HistoryEntry,
  createId: () => string,
): OutboxRecord[] {
  const {id, isOwn, syncedAt, ...record} = entry;
  if (record.kind === 'creditNote') {
    return [createCreditNoteRecord(record.row, createId)];
  }
  if (record.kind !== 'bill') {
    return [record];
  }
  const sale = createBillRecord(
    {
      ...record.row,
      status: 'completed',
      cancelReason: null,
      syncState: 'local',
    },
    createId,
  );
  return record.row.status === 'cancelled'
    ? [sale, createCancellationRecord(record.row, syncedAt, createId)]
    : [sale];
}

/** Returns the held records that the restored database may lack. A replay of one that it has changes nothing. */
function findLostRecords(
  held: ReplicaData,
  restored: ReplicaData,
  changes: PulledChanges,
  createId: () => string,
): OutboxRecord[] {
  const bills = createTable(changes.bills);
  const creditNotes = createTable(changes.creditNotes);
  const isOnServer = ({kind, row: {id}}: OutboxRecord): boolean =>
    kind === 'cancellation'
      ? getRow(bills, id)?.status === 'cancelled'
      : (getRow(bills, id) ?? getRow(creditNotes, id)) !== undefined;
  const records: OutboxRecord[] = [
    ...findNewerRows(held.pulledItems, restored.pulledItems).map(
      row => ({kind: 'item', row}) as const,
    ),
    ...findNewerRows(held.pulledCustomers, restored.pulledCustomers).map(
      row => ({kind: 'customer', row}) as const,
    ),
    ...(changes.member.role === 'owner'
      ? findLostOwnerFields(held, restored)
      : []),
    ...getAllRows(held.history).flatMap(entry =>
      createHistoryRecords(entry, createId),
    ),
    ...getAllRows(held.outbox).filter(({status}) => status === 'acknowledged'),
  ];
  const getRank = ({kind}: OutboxRecord): number => REPLAY_RANKS[kind] ?? 2;
  return records
    .filter(
      record =>
        !isOnServer(record) && !getRow(restored.outbox, getEntryId(record)),
    )
    .sort((left, right) => getRank(left) - getRank(right));
}

/** Applies the snapshot of a database that was restored from a backup, and queues what it lost. */
export function applyRestoredSnapshot(
  held: ReplicaData,
  changes: PulledChanges,
  createId: () => string,
): ReplicaData {
  const restored = applyChanges(held, changes);
  return addOutboxRecords(
    {
      ...restored,
      installation: {
        ...held.installation,
        unregisteredCounterIds: Object.keys(
          held.installation.seriesByCounterId,
        ),
      },
    },
    [
      ...findLostRecords(held, restored, changes, createId),
      ...createCostRecords(held),
    ].map(record => ({...record, isReplay: true})),
  );
}

/** Creates the counters and tax rates that the device holds and a restored database lacks. */
export function uploadLostSettings(
  changes: PulledChanges,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {http}) => {
    if (changes.member.role !== 'owner') {
      return;
    }
    const {counters, taxRates} = getState().replica.data.settings;
    for (const {id, name} of findMissingRows(counters, changes.counters)) {
      await http.post('/counters', {id, name});
    }
    for (const taxRate of findMissingRows(taxRates, changes.taxRates)) {
      await http.post('/tax-rates', taxRate);
    }
  };
}
