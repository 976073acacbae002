import type {OfferRecipient} from '@counterfoil/domain/offers';
import type {Customer} from '@counterfoil/domain/schemas';
import {sql} from 'kysely';
import {matchAny, toJsonb, type Db} from '../database';
import type {OfferKey, RecipientRow} from './tables';

type Consent = Pick<Customer, 'phone' | 'optInOffers' | 'mergedIntoId'>;
export type ClaimedRecipient = Consent & Pick<RecipientRow, 'recipientIndex'>;
export type RecipientResult = Pick<RecipientRow, 'state' | 'errorCode'>;

interface RecipientFilter extends OfferKey {
  state?: RecipientRow['state'];
  recipientIndex?: number;
}

export function findConsents(
  db: Db,
  storeId: string,
  customerIds: string[],
): Promise<(Consent & {id: string})[]> {
  return db
    .selectFrom('customer')
    .select(['id', 'phone', 'optInOffers', 'mergedIntoId'])
    .where('storeId', '=', storeId)
    .where('id', '=', matchAny(customerIds))
    .execute();
}

export async function insertRecipients(
  db: Db,
  {storeId, offerId}: OfferKey,
  recipients: (RecipientResult & {customerId: string})[],
): Promise<void> {
  await sql`
    INSERT INTO offer_recipient (store_id, offer_id, recipient_index, customer_id, state, error_code)
    SELECT ${storeId}, ${offerId}, ordinality,
      (value ->> 'customerId')::uuid, value ->> 'state', value ->> 'errorCode'
    FROM jsonb_array_elements(${toJsonb(recipients)}) WITH ORDINALITY`.execute(
    db,
  );
}

export async function listRecipients(
  db: Db,
  {storeId, offerId}: OfferKey,
): Promise<OfferRecipient[]> {
  const {rows} = await sql<OfferRecipient>`
    SELECT customer_id, error_code,
      (SELECT name FROM customer WHERE store_id = ${storeId} AND id = customer_id),
      CASE state WHEN 'sending' THEN 'queued' ELSE state END AS state
    FROM offer_recipient
    WHERE store_id = ${storeId} AND offer_id = ${offerId}
    ORDER BY recipient_index`.execute(db);
  return rows;
}

/**
 * Marks one queued recipient as "sending" and returns their current consent. This
 * commits before the gateway request, so no other job can send to them again.
 * Recipients without an attempt go first, so that one bad number cannot block a retry.
 */
export async function claimNextRecipient(
  db: Db,
  {storeId, offerId}: OfferKey,
  now: Date,
): Promise<ClaimedRecipient | undefined> {
  const {rows} = await sql<ClaimedRecipient>`
    WITH claimed AS (
      UPDATE offer_recipient SET state = 'sending', attempted_at = ${now}
      WHERE store_id = ${storeId} AND offer_id = ${offerId} AND recipient_index = (
        SELECT recipient_index FROM offer_recipient
        WHERE store_id = ${storeId} AND offer_id = ${offerId} AND state = 'queued'
        ORDER BY attempted_at NULLS FIRST, recipient_index
        LIMIT 1 FOR UPDATE SKIP LOCKED
      )
      RETURNING recipient_index, customer_id
    )
    SELECT (SELECT recipient_index FROM claimed), phone, opt_in_offers, merged_into_id
    FROM customer
    WHERE store_id = ${storeId} AND id = (SELECT customer_id FROM claimed)`.execute(
    db,
  );
  return rows[0];
}

/** Returns the number of recipients that matched filter. */
export async function updateRecipients(
  db: Db,
  filter: RecipientFilter,
  result: RecipientResult,
): Promise<number> {
  const {numUpdatedRows} = await db
    .updateTable('offerRecipient')
    .set(result)
    .where(builder => builder.and(filter))
    .executeTakeFirst();
  return Number(numUpdatedRows);
}

export async function markAbandonedRecipients(
  db: Db,
  key: OfferKey,
  attemptedBefore: Date,
): Promise<void> {
  await db
    .updateTable('offerRecipient')
    .set({state: 'unconfirmed'})
    .where(builder => builder.and({...key, state: 'sending'}))
    .where('attemptedAt', '<', attemptedBefore.toISOString())
    .execute();
}
