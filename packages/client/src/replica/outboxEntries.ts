import {createStockMoves} from '@counterfoil/domain/billing';
import {
  isOwnerOnlyEntry,
  type BillWithLines,
  type CreditNote,
  type Role,
  type StockMove,
} from '@counterfoil/domain/schemas';
import {getRow, updateTable} from './table';
import type {OutboxEntry, OutboxRecord, ReplicaData} from './types';

export function getCancellationEntryId(billId: string): string {
  return `cancel-${billId}`;
}

export function getOwnerEditEntryId(customerId: string): string {
  return `owner-${customerId}`;
}

/** A cancellation has its own entry, so that a biller can still upload the sale and a refusal reverts only the cancellation. */
export function getEntryId({kind, row, isSuperseded}: OutboxRecord): string {
  if (isSuperseded) {
    return getOwnerEditEntryId(row.id);
  }
  return kind === 'cancellation' ? getCancellationEntryId(row.id) : row.id;
}

export function getRecordMoves(record: OutboxRecord): StockMove[] {
  return record.kind === 'adjustment' ? [record.row] : (record.moves ?? []);
}

export function canRolePush(role: Role | null, record: OutboxRecord): boolean {
  const isOwnerOnly =
    record.isOwnerOnly ||
    record.kind === 'item' ||
    record.kind === 'adjustment' ||
    record.kind === 'cancellation' ||
    (record.kind === 'customerEntry' && isOwnerOnlyEntry(record.row));
  return role === 'owner' || (role === 'biller' && !isOwnerOnly);
}

/** Returns the owner-only entries that entries would replace without their change, under ids of their own. */
function preserveOwnerEdits(
  {outbox}: ReplicaData,
  entries: readonly OutboxEntry[],
): OutboxEntry[] {
  return entries.flatMap(({id, kind, isOwnerOnly}) => {
    const replaced = kind === 'customer' && !isOwnerOnly && getRow(outbox, id);
    return replaced && replaced.isOwnerOnly
      ? {...replaced, isSuperseded: true, id: getOwnerEditEntryId(id)}
      : [];
  });
}

/** Queues records as pending. A record replaces an earlier entry with the same id. */
export function addOutboxRecords(
  data: ReplicaData,
  records: readonly OutboxRecord[],
): ReplicaData {
  const entries = records.map((record, index): OutboxEntry => ({
    ...record,
    id: getEntryId(record),
    sequence: data.nextEntrySequence + index,
    status: 'pending',
  }));
  return {
    ...data,
    outbox: updateTable(data.outbox, [
      ...preserveOwnerEdits(data, entries),
      ...entries,
    ]),
    nextEntrySequence: data.nextEntrySequence + entries.length,
  };
}

export function createBillRecord(
  bill: BillWithLines,
  createId: () => string,
): OutboxRecord {
  const source = {reason: 'sale', refId: bill.id, at: bill.createdAt} as const;
  return {
    kind: 'bill',
    row: bill,
    moves: createStockMoves(bill.lines, source, createId),
  };
}

export function createCancellationRecord(
  bill: BillWithLines,
  cancelledAt: string,
  createId: () => string,
): OutboxRecord {
  const source = {reason: 'cancel', refId: bill.id, at: cancelledAt} as const;
  return {
    kind: 'cancellation',
    row: {...bill, status: 'cancelled', syncState: 'local'},
    moves: createStockMoves(bill.lines, source, createId),
    saleMoves: createBillRecord(bill, createId).moves,
  };
}

export function createCreditNoteRecord(
  creditNote: CreditNote,
  createId: () => string,
): OutboxRecord {
  const {id: refId, createdAt: at, lines} = creditNote;
  return {
    kind: 'creditNote',
    row: creditNote,
    moves: createStockMoves(lines, {reason: 'saleReturn', refId, at}, createId),
  };
}
