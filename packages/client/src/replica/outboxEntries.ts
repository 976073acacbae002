import {createStockMoves} from '@counterfoil/domain/billing';
import {
  isOwnerOnlyEntry,
  type BillWithLines,
  type CreditNote,
  type Role,
  type StockMove,
} from '@counterfoil/domain/schemas';
import {updateTable} from './table';
import type {OutboxEntry, OutboxRecord, ReplicaData} from './types';

export function getCancellationEntryId(billId: string): string {
  return `cancel-${billId}`;
}

/** A cancellation has its own entry, so that a biller can still upload the sale and a refusal reverts only the cancellation. */
export function getEntryId({kind, row}: OutboxRecord): string {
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
    outbox: updateTable(data.outbox, entries),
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
