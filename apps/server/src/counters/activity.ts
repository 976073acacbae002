import {parseBillNumber} from '@counterfoil/domain/billing';
import {MAX_DOCUMENT_SEQUENCE, type Counter} from '@counterfoil/domain/schemas';
import type {ServerContext} from '../context';
import {
  formatKeyCondition,
  NOW,
  prepareCombinedWrite,
  prepareStatement,
  STORE_ID,
  type StoreTransaction,
  type WriteStep,
} from '../database';

// Counter.lastSeenAt is written at most once per this interval.
const LAST_SEEN_PRECISION_MS = 60_000;

type NumberedDocument = {counterId: string} & (
  {billNo: string} | {noteNo: string}
);

/** Takes rows from describeIssuedNumber. */
export const formatIssuedNumberWrite: WriteStep = rowsParameter => `
  issued AS (
    SELECT "counterId" AS counter_id, "counterCode" AS counter_code,
      max("nextBillSeq") AS next_bill_seq, max("nextCreditNoteSeq") AS next_credit_note_seq
    FROM json_to_recordset(${rowsParameter}) AS document (
      "counterId" uuid, "counterCode" text, "nextBillSeq" integer, "nextCreditNoteSeq" integer)
    WHERE ${formatKeyCondition('"counterId"')}
    GROUP BY 1, 2
  ), seen_counter AS (
    UPDATE counter SET last_seen_at = ${NOW}
    WHERE store_id = ${STORE_ID} AND id = ANY(ARRAY(SELECT counter_id FROM issued))
      AND COALESCE(last_seen_at < ${NOW} - interval '${LAST_SEEN_PRECISION_MS} ms', true)
  ), updated_series AS (
    UPDATE counter_series AS series SET
      next_bill_seq = GREATEST(series.next_bill_seq, issued.next_bill_seq),
      next_credit_note_seq = GREATEST(series.next_credit_note_seq, issued.next_credit_note_seq)
    FROM issued
    WHERE series.store_id = ${STORE_ID} AND series.counter_code = issued.counter_code
  )`;

const raiseSequences = prepareCombinedWrite({numbers: formatIssuedNumberWrite});

const updateLastSeen = prepareStatement(
  'UPDATE counter SET last_seen_at = $3 WHERE store_id = $1 AND id = $2',
);

export function describeIssuedNumber(document: NumberedDocument): object {
  const isBill = 'billNo' in document;
  const parts = parseBillNumber(isBill ? document.billNo : document.noteNo);
  return {
    counterId: document.counterId,
    counterCode: parts?.counterCode,
    [isBill ? 'nextBillSeq' : 'nextCreditNoteSeq']:
      parts && Math.min(parts.sequence + 1, MAX_DOCUMENT_SEQUENCE),
  };
}

/** Moves each series past the documents' numbers, so a repeated claim cannot reissue them, and marks the counters seen. */
export async function recordIssuedNumbers(
  transaction: StoreTransaction,
  documents: readonly NumberedDocument[],
): Promise<void> {
  await raiseSequences(transaction, {
    numbers: documents.map(describeIssuedNumber),
  });
}

/** Sets counter.lastSeenAt to now, also in the database, unless it is recent. */
export async function markCounterSeen(
  {db, clock}: ServerContext,
  storeId: string,
  counter: Counter,
): Promise<void> {
  const now = clock.now();
  const ageMs = now.getTime() - new Date(counter.lastSeenAt ?? 0).getTime();
  if (ageMs > LAST_SEEN_PRECISION_MS) {
    counter.lastSeenAt = now.toISOString();
    await updateLastSeen(db, [storeId, counter.id, counter.lastSeenAt]);
  }
}
