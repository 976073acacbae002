import {MAX_PUSH_ROWS, type PushRequest} from '@counterfoil/domain/schemas';
import type {OutboxRecord} from '../replica';

/** At 3 bytes per character this is below MAX_PUSH_BYTES, and a slow network sends it before the timeout. */
const MAX_BATCH_JSON_LENGTH = 1_000_000;

/** The lowest row limit, so that a batch meets every table's. */
export const PUSH_BATCH_SIZE = Math.min(...Object.values(MAX_PUSH_ROWS));

function addRecord(request: PushRequest, record: OutboxRecord): void {
  switch (record.kind) {
    case 'item':
      (request.items ??= []).push(record.row);
      break;
    case 'customer':
      (request.customers ??= []).push(record.row);
      break;
    case 'bill':
    case 'cancellation': {
      const {lines, ...bill} = record.row;
      (request.bills ??= []).push(bill);
      (request.billLines ??= []).push(...lines);
      break;
    }
    case 'creditNote':
      (request.creditNotes ??= []).push(record.row);
      break;
    case 'customerEntry':
      (request.customerEntries ??= []).push(record.row);
      break;
    case 'shiftEntry':
      (request.shiftEntries ??= []).push(record.row);
      break;
    case 'adjustment':
      (request.stockMoves ??= []).push(record.row);
      break;
  }
  if (record.moves) {
    (request.stockMoves ??= []).push(
      ...(record.saleMoves ?? []),
      ...record.moves,
    );
  }
}

export function createPushRequest(
  records: readonly OutboxRecord[],
): PushRequest {
  const request: PushRequest = {};
  records.forEach(record => addRecord(request, record));
  return request;
}

/** Returns the leading records that fit one request, and always the first. */
export function selectPushBatch<Entry extends OutboxRecord>(
  records: readonly Entry[],
  maxRecordCount = PUSH_BATCH_SIZE,
): Entry[] {
  const batch: Entry[] = [];
  let jsonLength = 0;
  for (const record of records.slice(0, maxRecordCount)) {
    jsonLength += JSON.stringify(record).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) {
      break;
    }
    batch.push(record);
  }
  return batch;
}
