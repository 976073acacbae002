import type {IsoDate} from '@counterfoil/domain/dates';
import type {SmsState} from '@counterfoil/domain/schemas';
import type {DltSettings} from '@counterfoil/domain/sms';
import {sql} from 'kysely';
import {toJsonb, type Db} from '../database';

interface UsageKey {
  storeId: string;
  date: IsoDate;
}

interface UsageRow extends UsageKey {
  segmentCount: number;
}

export interface SmsRequestKey {
  storeId: string;
  key: string;
  /** A value that this key has not had before sends again after a success. */
  resendId?: string;
}

declare module '../database/tables' {
  interface Tables {
    smsSettings: {storeId: string; dlt: DltSettings | null};
    smsUsage: UsageRow;
    smsRequest: {
      storeId: string;
      key: string;
      resendId: string | null;
      state: SmsState;
      attemptedAt: string;
    };
  }
}

export async function findDltSettings(
  db: Db,
  storeId: string,
): Promise<DltSettings | null> {
  const row = await db
    .selectFrom('smsSettings')
    .select('dlt')
    .where('storeId', '=', storeId)
    .executeTakeFirst();
  return row?.dlt ?? null;
}

export async function saveDltSettings(
  db: Db,
  storeId: string,
  settings: DltSettings | null,
): Promise<void> {
  const dlt = settings && toJsonb(settings);
  await db
    .insertInto('smsSettings')
    .values({storeId, dlt})
    .onConflict(conflict => conflict.column('storeId').doUpdateSet({dlt}))
    .execute();
}

export async function getSegmentCount(
  db: Db,
  {storeId, date}: UsageKey,
): Promise<number> {
  const row = await db
    .selectFrom('smsUsage')
    .select('segmentCount')
    .where('storeId', '=', storeId)
    .where('date', '=', date)
    .executeTakeFirst();
  return row?.segmentCount ?? 0;
}

/** Adds segmentCount, which may be negative, and returns the day's new total. */
export async function addSegmentCount(
  db: Db,
  usage: UsageRow,
): Promise<number> {
  const row = await db
    .insertInto('smsUsage')
    .values(usage)
    .onConflict(conflict =>
      conflict.columns(['storeId', 'date']).doUpdateSet({
        segmentCount: sql`sms_usage.segment_count + excluded.segment_count`,
      }),
    )
    .returning('segmentCount')
    .executeTakeFirstOrThrow();
  return row.segmentCount;
}

/** Returns whether the caller may send. A queued attempt from before abandonedBefore is taken over. */
export async function claimSmsRequest(
  db: Db,
  {storeId, key, resendId}: SmsRequestKey,
  {now, abandonedBefore}: {now: Date; abandonedBefore: Date},
): Promise<boolean> {
  const {rows} = await sql`
    INSERT INTO sms_request AS request (store_id, key, resend_id, state, attempted_at)
    VALUES (${storeId}, ${key}, ${resendId ?? null}, 'queued', ${now})
    ON CONFLICT (store_id, key) DO UPDATE
    SET resend_id = excluded.resend_id, state = 'queued', attempted_at = excluded.attempted_at
    WHERE CASE request.state
      WHEN 'failed' THEN true
      WHEN 'queued' THEN request.attempted_at < ${abandonedBefore}
      ELSE excluded.resend_id IS NOT NULL AND excluded.resend_id IS DISTINCT FROM request.resend_id
    END
    RETURNING key`.execute(db);
  return rows.length > 0;
}

export async function getSmsRequestState(
  db: Db,
  {storeId, key}: SmsRequestKey,
): Promise<SmsState> {
  const {state} = await db
    .selectFrom('smsRequest')
    .select('state')
    .where('storeId', '=', storeId)
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  return state;
}

export async function saveSmsRequestState(
  db: Db,
  {storeId, key}: SmsRequestKey,
  state: SmsState,
): Promise<void> {
  await db
    .updateTable('smsRequest')
    .set({state})
    .where('storeId', '=', storeId)
    .where('key', '=', key)
    .execute();
}
