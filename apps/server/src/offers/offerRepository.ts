import type {OfferSummary} from '@counterfoil/domain/offers';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../database';
import type {OfferKey, OfferRow} from './tables';

async function selectSummaries(
  db: Db,
  storeId: string,
  condition: RawBuilder<unknown>,
  limit: number,
): Promise<OfferSummary[]> {
  const {rows} = await sql<OfferSummary>`
    SELECT id, text, message, created_at, pause_reason, totals.sent_at,
      CASE WHEN queued > 0 THEN 'queued' WHEN failed > 0 OR sent = 0 THEN 'failed' ELSE 'sent' END AS state,
      to_jsonb(totals) - 'sent_at' AS recipient_counts
    FROM offer, LATERAL (
      SELECT max(attempted_at) FILTER (WHERE state = 'sent') AS sent_at,
        count(*) FILTER (WHERE state = 'sent') AS sent,
        count(*) FILTER (WHERE state IN ('queued', 'sending')) AS queued,
        count(*) FILTER (WHERE state = 'failed') AS failed,
        count(*) FILTER (WHERE state = 'skipped') AS skipped,
        count(*) FILTER (WHERE state = 'unconfirmed') AS unconfirmed
      FROM offer_recipient
      WHERE store_id = offer.store_id AND offer_id = offer.id
    ) AS totals
    WHERE store_id = ${storeId} AND ${condition}
    ORDER BY created_at DESC, id DESC
    LIMIT ${limit}`.execute(db);
  return rows;
}

export async function findOfferSummary(
  db: Db,
  {storeId, offerId}: OfferKey,
): Promise<OfferSummary | undefined> {
  const [summary] = await selectSummaries(db, storeId, sql`id = ${offerId}`, 1);
  return summary;
}

/** Lists the newest offers first, starting after the one with afterId. */
export function listOffers(
  db: Db,
  storeId: string,
  afterId: string | undefined,
  limit: number,
): Promise<OfferSummary[]> {
  const condition = afterId
    ? sql`(created_at, id) < (SELECT created_at, id FROM offer WHERE store_id = ${storeId} AND id = ${afterId})`
    : sql`true`;
  return selectSummaries(db, storeId, condition, limit);
}

/** Returns false when the id is taken. */
export async function insertOffer(db: Db, offer: OfferRow): Promise<boolean> {
  const row = await db
    .insertInto('offer')
    .values(offer)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export function updateOffer(
  db: Db,
  {storeId, offerId}: OfferKey,
  changes: Partial<OfferRow>,
): Promise<OfferRow> {
  return db
    .updateTable('offer')
    .set(changes)
    .where('storeId', '=', storeId)
    .where('id', '=', offerId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Ends the offer's schedule, unless a recipient still has no result. */
export async function finishOffer(
  db: Db,
  {storeId, offerId}: OfferKey,
): Promise<void> {
  await sql`
    UPDATE offer SET resume_at = NULL
    WHERE store_id = ${storeId} AND id = ${offerId} AND NOT EXISTS (
      SELECT FROM offer_recipient
      WHERE store_id = ${storeId} AND offer_id = ${offerId} AND state IN ('queued', 'sending')
    )`.execute(db);
}

export function listDueOffers(db: Db, now: Date): Promise<OfferKey[]> {
  return db
    .selectFrom('offer')
    .select(['storeId', 'id as offerId'])
    .where('resumeAt', '<=', now.toISOString())
    .execute();
}
