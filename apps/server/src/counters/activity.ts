import {parseBillNumber} from '@counterfoil/domain/billing';
import {MAX_DOCUMENT_SEQUENCE} from '@counterfoil/domain/schemas';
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
import type {Actor} from '../http';

// Counter.lastSeenAt is written at most once per this interval.
const LAST_SEEN_PRECISION = "interval '1 minute'";

type NumberedDocument = {counterId: string} & (
  {billNo: string} | {noteNo: string}
);

/** Takes rows from describeIssuedNumber. */
export const formatIssuedNumberWrite: WriteStep = rowsParameter => `
  issued AS (
    SELECT "counterId" AS counter_id, "counterCode" AS counter_code,
      max("nextBillSeq") AS next_bill_seq, max("nextCreditNoteSeq") AS next_credit_note_seq
    FROM jsonb_to_recordset(${rowsParameter}) AS document (
      "counterId" uuid, "counterCode" text, "nextBillSeq" integer, "nextCreditNoteSeq" integer)
    WHERE ${formatKeyCondition('"counterId"')}
    GROUP BY 1, 2
  ), seen_counter AS (
    UPDATE counter SET last_seen_at = ${NOW}
    WHERE store_id = ${STORE_ID} AND id = ANY(ARRAY(SELECT counter_id FROM issued))
      AND COALESCE(last_seen_at < ${NOW} - ${LAST_SEEN_PRECISION}, true)
  ), updated_series AS (
    UPDATE counter_series AS series SET
      next_bill_seq = GREATEST(series.next_bill_seq, issued.next_bill_seq),
      next_credit_note_seq = GREATEST(series.next_credit_note_seq, issued.next_credit_note_seq)
    FROM issued
    WHERE series.store_id = ${STORE_ID} AND series.counter_code = issued.counter_code
  )`;

const raiseSequences = prepareCombinedWrite({numbers: formatIssuedNumberWrite});

const markClaimedCounterSeen = prepareStatement(`
  UPDATE counter SET last_seen_at = $3
  WHERE store_id = $1 AND last_seen_at < $3::timestamptz - ${LAST_SEEN_PRECISION} AND id = (
    SELECT counter_id FROM counter_series
    WHERE store_id = $1 AND installation_id = $2 ORDER BY claimed_at DESC LIMIT 1)`);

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

/** Marks the counter that the actor's installation claimed last as seen. */
export async function recordInstallationSync(
  {db, clock}: ServerContext,
  {storeId, installationId}: Actor,
): Promise<void> {
  if (installationId) {
    await markClaimedCounterSeen(db, [storeId, installationId, clock.now()]);
  }
}
