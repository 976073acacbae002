import {
  formatNumberRange,
  type NumberGap,
  type SeriesRow,
  type VoidGapRequest,
} from '@counterfoil/domain/gstReturns';
import {sql} from 'kysely';
import {recordAudit} from '../audit/recordAudit';
import type {StoreTransaction} from '../database';
import {HttpError} from '../http';
import {loadPeriodScope, matchPeriod, type PeriodScope} from './periodScope';
import {matchRegistration} from './sources';

const MAX_VOID_COUNT = 20_000;

export interface NumberRun extends SeriesRow {
  /** The numbers that more than one completed document has. */
  duplicateNumbers: string[];
}

/** Lists the return's runs of consecutive numbers. A void number counts as cancelled until its document arrives. */
export async function listNumberRuns(scope: PeriodScope): Promise<NumberRun[]> {
  const {db, storeId, from, to, filing} = scope;
  const {rows} = await sql<NumberRun>`
    WITH used AS (
      SELECT is_credit_note, number COLLATE "C", is_cancelled FROM gst_document AS document
      WHERE ${matchPeriod(scope)} AND ${matchRegistration('regular')}
      UNION ALL
      SELECT is_credit_note, number, true FROM gst_void_number AS void
      WHERE store_id = ${storeId} AND business_date BETWEEN ${from} AND ${to} AND NOT EXISTS (
        SELECT FROM gst_document
        WHERE store_id = ${storeId} AND is_credit_note = void.is_credit_note AND number = void.number
          AND received_at <= ${filing?.receivedThrough ?? 'infinity'}
        OFFSET 0)
    ), parsed AS (
      SELECT is_credit_note, get_number_series(number) AS series, get_number_sequence(number) AS sequence,
        min(number) AS number, count(*) FILTER (WHERE NOT is_cancelled) AS completed_count
      FROM used GROUP BY 1, 2, 3
    ), ranked AS (
      SELECT *, sequence - row_number() OVER (PARTITION BY is_credit_note, series ORDER BY sequence) AS run_key
      FROM parsed
    )
    SELECT is_credit_note,
      series || lpad(min(sequence)::text, min(length(number)) - length(series), '0') AS first_number,
      series || lpad(max(sequence)::text, max(length(number)) - length(series), '0') AS last_number,
      count(*) AS total_count,
      count(*) FILTER (WHERE completed_count = 0) AS cancelled_count,
      coalesce(array_agg(number) FILTER (WHERE completed_count > 1), '{}') AS duplicate_numbers
    FROM ranked
    GROUP BY is_credit_note, series, run_key
    ORDER BY is_credit_note, series, run_key`.execute(db);
  return rows;
}

/** Compares both ends of each run with the nearest stored number of the series, whatever its date. */
async function listGapsOfKind(
  {db, storeId}: PeriodScope,
  allRuns: readonly SeriesRow[],
  isCreditNote: boolean,
): Promise<NumberGap[]> {
  const runs = allRuns.filter(run => run.isCreditNote === isCreditNote);
  const storedNumbers = isCreditNote
    ? sql`SELECT note_no AS number FROM credit_note WHERE store_id = ${storeId}`
    : sql`SELECT bill_no AS number FROM bill WHERE store_id = ${storeId}`;
  // In byte order, which the ~<~ operators use, ':' follows the digits.
  const seriesNumbers = sql`
    SELECT number FROM (${storedNumbers}) AS stored
    WHERE number ~>=~ (get_number_series(edge) || '0') AND number ~<~ (get_number_series(edge) || ':')
      AND length(number) = length(edge) AND get_number_series(number) = get_number_series(edge)`;
  const {rows} = await sql<NumberGap>`
    WITH neighbors AS (
      SELECT number AS previous_number, edge AS next_number
      FROM unnest(${runs.map(run => run.firstNumber)}::text[]) AS edge,
        LATERAL (${seriesNumbers} AND number ~<~ edge ORDER BY number USING ~>~ LIMIT 1) AS neighbor
      UNION
      SELECT edge, number
      FROM unnest(${runs.map(run => run.lastNumber)}::text[]) AS edge,
        LATERAL (${seriesNumbers} AND number ~>~ edge ORDER BY number USING ~<~ LIMIT 1) AS neighbor
    ), gap AS (
      SELECT ${isCreditNote}::boolean AS is_credit_note,
        add_to_number(previous_number, 1) AS first_number, add_to_number(next_number, -1) AS last_number,
        get_number_sequence(next_number) - get_number_sequence(previous_number) - 1 AS number_count
      FROM neighbors
    )
    SELECT * FROM gap
    WHERE number_count > 0
      AND NOT EXISTS (
        SELECT FROM gst_void_number
        WHERE store_id = ${storeId} AND is_credit_note = gap.is_credit_note AND number = first_number)
      -- A counter's sequence continues when the bill prefix changes.
      AND (is_credit_note OR NOT EXISTS (
        SELECT FROM bill
        WHERE store_id = ${storeId} AND split_part(bill_no, '-', -2) = split_part(first_number, '-', -2)
          AND ltrim(split_part(bill_no, '-', -1), '0') = get_number_sequence(first_number)::text))
    ORDER BY first_number`.execute(db);
  return rows;
}

export async function listNumberGaps(
  scope: PeriodScope,
  runs: readonly SeriesRow[],
): Promise<NumberGap[]> {
  return [
    ...(await listGapsOfKind(scope, runs, false)),
    ...(await listGapsOfKind(scope, runs, true)),
  ];
}

/** Reports a gap's numbers as cancelled. A range that is not a gap, as in a retry, changes nothing. */
export async function voidNumberGap(
  transaction: StoreTransaction,
  {period, isCreditNote, firstNumber, lastNumber, reason}: VoidGapRequest,
): Promise<{voidedCount: number}> {
  const {db, storeId} = transaction;
  const scope = await loadPeriodScope(db, storeId, period);
  if (scope.filing) {
    throw new HttpError(409, 'PERIOD_LOCKED', `period ${period} is locked`);
  }
  const runs = await listNumberRuns(scope);
  const gap = (await listGapsOfKind(scope, runs, isCreditNote)).find(
    candidate =>
      candidate.firstNumber === firstNumber &&
      candidate.lastNumber === lastNumber,
  );
  if (!gap) {
    return {voidedCount: 0};
  }
  if (gap.numberCount > MAX_VOID_COUNT) {
    throw new HttpError(
      400,
      'INVALID_REQUEST',
      `the gap must have at most ${MAX_VOID_COUNT} numbers; it has ${gap.numberCount}`,
    );
  }
  await sql`
    INSERT INTO gst_void_number (store_id, is_credit_note, number, business_date)
    SELECT ${storeId}, ${isCreditNote}, add_to_number(${firstNumber}, increment), ${scope.to}
    FROM generate_series(0, ${gap.numberCount - 1}::integer) AS increment
    ON CONFLICT DO NOTHING`.execute(db);
  await recordAudit(transaction, [
    {
      entity: 'numberGap',
      entityId: firstNumber,
      entityName: formatNumberRange(gap),
      action: 'cancel',
      newValues: {period, reason},
    },
  ]);
  return {voidedCount: gap.numberCount};
}
