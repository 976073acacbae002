import {
  addDecimals,
  isZero,
  negateDecimal,
  type Decimal,
} from '@counterfoil/domain/money';
import type {BatchQty} from '@counterfoil/domain/schemas';
import {addToCount, createTableIndex} from './createTableIndex';
import {getRecordMoves} from './outboxEntries';
import type {OutboxEntry} from './types';

export interface LocalStockChange {
  qty: Decimal;
  batches: BatchQty[];
}

/** Running totals of the outbox, so that a sale costs the same however long the queue is. */
export interface OutboxIndex {
  stockChangesByItemId: Map<string, LocalStockChange>;
  entriesByCustomerId: Map<string, OutboxEntry[]>;
  /** A bill counts once, also when both its sale and its cancellation are unsynced. */
  unsyncedEntryCountsByBillId: Map<string, number>;
  unsyncedOtherCount: number;
}

type Sign = 1 | -1;

/** A rejected sale, return or payment still happened; a rejected cancellation, adjustment or second undo reverts. */
export function isReverted({status, kind, rejection}: OutboxEntry): boolean {
  return (
    status === 'rejected' &&
    (kind === 'cancellation' ||
      kind === 'adjustment' ||
      rejection?.code === 'PAYMENT_UNDONE')
  );
}

export function isUnsynced(entry: OutboxEntry): boolean {
  return entry.status !== 'acknowledged' && !isReverted(entry);
}

export function getEntryCustomerId({row}: OutboxEntry): string | null {
  return 'customerId' in row ? (row.customerId ?? null) : null;
}

/** Adds change to its batch, and omits batches whose qty is zero. */
export function addBatchQty(batches: BatchQty[], change: BatchQty): BatchQty[] {
  const batch = batches.find(({batchNo}) => batchNo === change.batchNo);
  const updatedBatch = {
    batchNo: change.batchNo,
    expiryDate: batch?.expiryDate ?? change.expiryDate,
    qty: addDecimals(batch?.qty ?? '0', change.qty),
  };
  const otherBatches = batches.filter(other => other !== batch);
  return isZero(updatedBatch.qty)
    ? otherBatches
    : [...otherBatches, updatedBatch];
}

function indexMoves(index: OutboxIndex, entry: OutboxEntry, sign: Sign): void {
  for (const {itemId, delta, batchNo, expiryDate} of getRecordMoves(entry)) {
    const qty = sign === 1 ? delta : negateDecimal(delta);
    const previous = index.stockChangesByItemId.get(itemId);
    const batches = previous?.batches ?? [];
    const next = {
      qty: previous ? addDecimals(previous.qty, qty) : qty,
      batches: batchNo
        ? addBatchQty(batches, {batchNo, expiryDate, qty})
        : batches,
    };
    if (next.qty === '0' && next.batches.length === 0) {
      index.stockChangesByItemId.delete(itemId);
    } else {
      index.stockChangesByItemId.set(itemId, next);
    }
  }
}

function indexCustomer(
  {entriesByCustomerId}: OutboxIndex,
  entry: OutboxEntry,
  sign: Sign,
): void {
  const customerId = getEntryCustomerId(entry);
  if (!customerId) {
    return;
  }
  const previous = entriesByCustomerId.get(customerId) ?? [];
  const next =
    sign === 1
      ? [...previous, entry]
      : previous.filter(other => other !== entry);
  if (next.length === 0) {
    entriesByCustomerId.delete(customerId);
  } else {
    entriesByCustomerId.set(customerId, next);
  }
}

function indexStatus(index: OutboxIndex, entry: OutboxEntry, sign: Sign): void {
  if (!isUnsynced(entry) || (entry.isReplay && entry.kind !== 'bill')) {
    return;
  }
  if (entry.kind === 'bill' || entry.kind === 'cancellation') {
    addToCount(index.unsyncedEntryCountsByBillId, entry.row.id, sign);
  } else {
    index.unsyncedOtherCount += sign;
  }
}

function indexEntry(
  index: OutboxIndex,
  entry: OutboxEntry | undefined,
  sign: Sign,
): void {
  if (!entry) {
    return;
  }
  indexStatus(index, entry, sign);
  if (!entry.isReplay && !isReverted(entry)) {
    indexMoves(index, entry, sign);
    indexCustomer(index, entry, sign);
  }
}

export const getOutboxIndex = createTableIndex<OutboxEntry, OutboxIndex>(
  () => ({
    stockChangesByItemId: new Map(),
    entriesByCustomerId: new Map(),
    unsyncedEntryCountsByBillId: new Map(),
    unsyncedOtherCount: 0,
  }),
  (index, previous, next) => {
    indexEntry(index, previous, -1);
    indexEntry(index, next, 1);
  },
);
