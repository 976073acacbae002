import {
  addDaysToDate,
  getLocalDate,
  getStartOfLocalDate,
} from '@counterfoil/domain/dates';
import {
  findNextPromotionalStart,
  findOfferRefusal,
  type OfferPauseReason,
} from '@counterfoil/domain/offers';
import {parsePhone} from '@counterfoil/domain/phone';
import type {ServerContext} from '../context';
import {sendSms, type SmsSender} from '../sms/sendSms';
import {SmsError} from '../sms/SmsError';
import {finishOffer, updateOffer} from './offerRepository';
import {
  claimNextRecipient,
  updateRecipients,
  type ClaimedRecipient,
  type RecipientResult,
} from './recipientRepository';
import type {OfferKey} from './tables';

export interface OutgoingOffer {
  key: OfferKey;
  sender: SmsSender;
  message: string;
}

interface Attempt extends RecipientResult {
  pause?: {reason: OfferPauseReason; until: Date};
}

function createPause(reason: OfferPauseReason, until: Date): Attempt {
  return {state: 'queued', errorCode: null, pause: {reason, until}};
}

function getStartOfTomorrow(now: Date, timeZone: string): Date {
  const tomorrow = addDaysToDate(getLocalDate(now, timeZone), 1);
  return getStartOfLocalDate(tomorrow, timeZone);
}

async function attemptSend(
  context: ServerContext,
  {sender, message}: OutgoingOffer,
  recipient: ClaimedRecipient,
): Promise<Attempt> {
  const refusal = findOfferRefusal(recipient);
  if (refusal) {
    return {state: 'skipped', errorCode: refusal};
  }
  const {phone} = recipient;
  const now = context.clock.now();
  const promotionalStart = findNextPromotionalStart(now);
  if (
    promotionalStart &&
    parsePhone(phone ?? '', sender.store)?.country === 'IN'
  ) {
    return createPause('promotionalHours', promotionalStart);
  }
  try {
    await sendSms(context, sender, {kind: 'offer', phone, text: message});
    return {state: 'sent', errorCode: null};
  } catch (error) {
    if (!(error instanceof SmsError)) {
      throw error;
    }
    if (error.code === 'SMS_DAILY_LIMIT') {
      return createPause(
        'dailyLimit',
        getStartOfTomorrow(now, sender.store.timeZone),
      );
    }
    const state = error.code === 'SMS_GATEWAY_FAILED' ? 'failed' : 'skipped';
    return {state, errorCode: error.code};
  }
}

/** Returns the recipient's new state, or null when the offer has finished or paused. */
export async function sendToNextRecipient(
  context: ServerContext,
  offer: OutgoingOffer,
): Promise<RecipientResult['state'] | null> {
  const {db, clock} = context;
  const recipient = await claimNextRecipient(db, offer.key, clock.now());
  if (!recipient) {
    await finishOffer(db, offer.key);
    return null;
  }
  const {pause, ...result} = await attemptSend(context, offer, recipient);
  const {recipientIndex} = recipient;
  await updateRecipients(db, {...offer.key, recipientIndex}, result);
  if (pause) {
    await updateOffer(db, offer.key, {
      pauseReason: pause.reason,
      resumeAt: pause.until.toISOString(),
    });
    return null;
  }
  return result.state;
}
