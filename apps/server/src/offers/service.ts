import {
  composeOffer,
  findOfferRefusal,
  type CreateOfferRequest,
  type OfferMessage,
} from '@counterfoil/domain/offers';
import {normalizePhone} from '@counterfoil/domain/phone';
import type {Store} from '@counterfoil/domain/schemas';
import type {ServerContext} from '../context';
import type {Db} from '../database';
import {HttpError, requireFound, type Actor} from '../http';
import {loadSmsSender} from '../sms/sendSms';
import {SmsError} from '../sms/SmsError';
import {createLease, enqueueOfferBatch} from './jobs';
import {findOfferSummary, insertOffer, updateOffer} from './offerRepository';
import {
  findConsents,
  insertRecipients,
  listRecipients,
  updateRecipients,
  type RecipientResult,
} from './recipientRepository';
import {sendToNextRecipient, type OutgoingOffer} from './sendToNextRecipient';
import type {OfferKey} from './tables';

export async function getOffer(db: Db, key: OfferKey): Promise<OfferMessage> {
  const summary = await findOfferSummary(db, key);
  const recipients = await listRecipients(db, key);
  return {
    ...requireFound(summary, 'offer', key.offerId),
    storeId: key.storeId,
    customerIds: recipients
      .filter(recipient => recipient.state !== 'skipped')
      .map(recipient => recipient.customerId),
    recipients,
  };
}

async function prepareOffer(
  context: ServerContext,
  key: OfferKey,
  text: string,
): Promise<OutgoingOffer> {
  const sender = await loadSmsSender(context, key.storeId);
  const {message, refusal} = composeOffer(text, sender.store, sender.dlt);
  if (refusal) {
    throw new SmsError(refusal);
  }
  return {key, sender, message};
}

/** Customers who share a phone number get one message between them. */
async function prepareRecipients(
  db: Db,
  store: Store,
  customerIds: string[],
): Promise<(RecipientResult & {customerId: string})[]> {
  const consents = await findConsents(db, store.id, customerIds);
  const consentsById = new Map(consents.map(consent => [consent.id, consent]));
  const queuedPhones = new Set<string>();
  const recipients = [...new Set(customerIds)].map(customerId => {
    const consent = requireFound(
      consentsById.get(customerId),
      'customer',
      customerId,
    );
    const phone = normalizePhone(consent.phone ?? '', store) ?? customerId;
    const errorCode =
      findOfferRefusal(consent) ??
      (queuedPhones.has(phone) ? 'SMS_DUPLICATE_PHONE' : null);
    if (!errorCode) {
      queuedPhones.add(phone);
    }
    return {
      customerId,
      state: errorCode ? 'skipped' : 'queued',
      errorCode,
    } as const;
  });
  if (queuedPhones.size === 0) {
    throw new SmsError('SMS_NO_RECIPIENTS');
  }
  return recipients;
}

/** Sends the first message in the request, so that the owner sees a gateway failure at once. A job sends the rest. */
async function startSending(
  context: ServerContext,
  offer: OutgoingOffer,
): Promise<void> {
  let state = await sendToNextRecipient(context, offer);
  while (state === 'skipped') {
    state = await sendToNextRecipient(context, offer);
  }
  if (state === 'failed') {
    await updateRecipients(
      context.db,
      {...offer.key, state: 'queued'},
      {state, errorCode: 'SMS_GATEWAY_FAILED'},
    );
    throw new SmsError('SMS_GATEWAY_FAILED');
  }
  if (state === 'sent') {
    await enqueueOfferBatch(context.db, offer.key);
  }
}

/** Sends again to the recipients that failed, and to no others. */
export async function retryOffer(
  context: ServerContext,
  key: OfferKey,
): Promise<OfferMessage> {
  const summary = await findOfferSummary(context.db, key);
  const {text} = requireFound(summary, 'offer', key.offerId);
  const offer = await prepareOffer(context, key, text);
  const hasFailures = await context.db.transaction().execute(async db => {
    const failureCount = await updateRecipients(
      db,
      {...key, state: 'failed'},
      {state: 'queued', errorCode: null},
    );
    if (failureCount > 0) {
      const lease = createLease(context.clock.now());
      await updateOffer(db, key, {...lease, message: offer.message});
    }
    return failureCount > 0;
  });
  if (hasFailures) {
    await startSending(context, offer);
  }
  return getOffer(context.db, key);
}

/** A repeated request acts as a retry. */
export async function createOffer(
  context: ServerContext,
  {storeId, userId}: Actor,
  {id, text, customerIds}: CreateOfferRequest,
): Promise<OfferMessage> {
  const key = {storeId, offerId: id};
  const existing = await findOfferSummary(context.db, key);
  if (existing && existing.text !== text) {
    throw new HttpError(409, 'CONFLICT', `offer ${id} exists with other text`);
  }
  if (existing) {
    return retryOffer(context, key);
  }
  const offer = await prepareOffer(context, key, text);
  const recipients = await prepareRecipients(
    context.db,
    offer.sender.store,
    customerIds,
  );
  const now = context.clock.now();
  const isCreated = await context.db.transaction().execute(async db => {
    const isInserted = await insertOffer(db, {
      storeId,
      id,
      text,
      message: offer.message,
      createdBy: userId,
      createdAt: now.toISOString(),
      ...createLease(now),
    });
    if (isInserted) {
      await insertRecipients(db, key, recipients);
    }
    return isInserted;
  });
  if (isCreated) {
    await startSending(context, offer);
  }
  return getOffer(context.db, key);
}

/** Skips the recipients that are still queued. */
export async function stopOffer(db: Db, key: OfferKey): Promise<OfferMessage> {
  const stoppedCount = await updateRecipients(
    db,
    {...key, state: 'queued'},
    {state: 'skipped', errorCode: 'SMS_OFFER_STOPPED'},
  );
  if (stoppedCount > 0) {
    await updateOffer(db, key, {pauseReason: null});
  }
  return getOffer(db, key);
}
