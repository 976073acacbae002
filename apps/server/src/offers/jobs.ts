import {composeOffer} from '@counterfoil/domain/offers';
import {addMilliseconds} from 'date-fns/addMilliseconds';
import {subMilliseconds} from 'date-fns/subMilliseconds';
import type {JobFactory, ServerContext} from '../context';
import type {Db} from '../database';
import {enqueueJob} from '../jobs/enqueueJob';
import {loadSmsSender} from '../sms/sendSms';
import {SMS_ATTEMPT_LEASE_MS} from '../sms/SmsGateway';
import {finishOffer, listDueOffers, updateOffer} from './offerRepository';
import {markAbandonedRecipients, updateRecipients} from './recipientRepository';
import {sendToNextRecipient} from './sendToNextRecipient';
import type {OfferKey, OfferRow} from './tables';

/** Short jobs let sign-in mail, other stores' offers and a shutdown take their turn. */
const BATCH_DURATION_MS = 2000;

/** While a job keeps renewing this lease, resumeDueOffers leaves its offer alone. */
export function createLease(
  now: Date,
): Pick<OfferRow, 'resumeAt' | 'pauseReason'> {
  return {
    resumeAt: addMilliseconds(now, SMS_ATTEMPT_LEASE_MS).toISOString(),
    pauseReason: null,
  };
}

export function enqueueOfferBatch(db: Db, key: OfferKey): Promise<void> {
  return enqueueJob(db, 'sendOfferBatch', key, {
    jobKey: `offer:${key.storeId}:${key.offerId}`,
  });
}

/** Starts a job for each offer whose pause has ended, or whose job was killed or has failed. */
export async function resumeDueOffers({
  db,
  clock,
}: ServerContext): Promise<void> {
  for (const key of await listDueOffers(db, clock.now())) {
    await enqueueOfferBatch(db, key);
  }
}

async function sendOfferBatch(
  context: ServerContext,
  key: OfferKey,
): Promise<void> {
  const {db, clock} = context;
  const now = clock.now();
  const {text} = await updateOffer(db, key, createLease(now));
  const abandonedBefore = subMilliseconds(now, SMS_ATTEMPT_LEASE_MS);
  await markAbandonedRecipients(db, key, abandonedBefore);

  const sender = await loadSmsSender(context, key.storeId);
  const {message, refusal} = composeOffer(text, sender.store, sender.dlt);
  if (refusal) {
    await updateRecipients(
      db,
      {...key, state: 'queued'},
      {state: 'failed', errorCode: refusal},
    );
    return finishOffer(db, key);
  }

  const deadline = performance.now() + BATCH_DURATION_MS;
  while (await sendToNextRecipient(context, {key, sender, message})) {
    if (performance.now() > deadline) {
      return enqueueOfferBatch(db, key);
    }
  }
}

export const createOfferJobs: JobFactory = context => ({
  sendOfferBatch: payload => sendOfferBatch(context, payload as OfferKey),
});
