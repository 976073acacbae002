import {getLocalDate} from '@counterfoil/domain/dates';
import {parsePhone} from '@counterfoil/domain/phone';
import type {Store} from '@counterfoil/domain/schemas';
import {
  countSmsSegments,
  findSmsRefusal,
  getSegmentLimit,
  MAX_SMS_SEGMENTS,
  type DltSettings,
  type SmsKind,
} from '@counterfoil/domain/sms';
import type {ServerContext} from '../context';
import {getStoreRow, toStore} from '../stores/repository';
import {getSmsLimits} from './limits';
import {addSegmentCount, findDltSettings} from './repository';
import {SmsError} from './SmsError';
import type {SmsMessage} from './SmsGateway';

export interface SmsSender {
  store: Store;
  dlt: DltSettings | null;
}

interface SmsDraft {
  kind: SmsKind;
  phone: string | null | undefined;
  /** When the sender has DLT settings, its filled template for this kind. */
  text: string;
}

export async function loadSmsSender(
  context: ServerContext,
  storeId: string,
): Promise<SmsSender> {
  return {
    store: toStore(context, await getStoreRow(context.db, storeId)),
    dlt: await findDltSettings(context.db, storeId),
  };
}

function createMessage(
  {store, dlt}: SmsSender,
  {kind, phone, text}: SmsDraft,
  allowedCountries: string[],
): SmsMessage {
  const refusal = findSmsRefusal(store, phone);
  if (refusal) {
    throw new SmsError(refusal);
  }
  const recipient = parsePhone(phone ?? '', store);
  if (!recipient?.country || !allowedCountries.includes(recipient.country)) {
    throw new SmsError('SMS_COUNTRY_NOT_ALLOWED');
  }
  if (countSmsSegments(text) > MAX_SMS_SEGMENTS) {
    throw new SmsError('SMS_TOO_LONG');
  }
  if (!dlt) {
    return {to: recipient.number, text};
  }
  const {senderId, entityId, templates} = dlt;
  const templateId = templates[kind]?.id;
  if (!templateId) {
    throw new SmsError('SMS_TEMPLATE_MISSING');
  }
  return {to: recipient.number, text, dlt: {senderId, entityId, templateId}};
}

/** Sends one SMS within the operator's limits, or throws an SmsError. Only an accepted message counts towards the limit. */
export async function sendSms(
  {db, clock, smsGateway, settings, log}: ServerContext,
  sender: SmsSender,
  draft: SmsDraft,
): Promise<void> {
  if (!smsGateway) {
    throw new SmsError('SMS_UNAVAILABLE');
  }
  const {allowedCountries, dailySegmentLimit} = getSmsLimits(settings);
  const message = createMessage(sender, draft, allowedCountries);
  const limit = getSegmentLimit(dailySegmentLimit, draft.kind);
  const segmentCount = countSmsSegments(draft.text);
  const day = {
    storeId: sender.store.id,
    date: getLocalDate(clock.now(), sender.store.timeZone),
  };
  const usedSegmentCount = await addSegmentCount(db, {...day, segmentCount});
  try {
    if (usedSegmentCount > limit) {
      throw new SmsError('SMS_DAILY_LIMIT');
    }
    await smsGateway.sendMessage(message).catch(error => {
      log.warn({err: error}, 'the SMS gateway failed');
      throw new SmsError('SMS_GATEWAY_FAILED');
    });
  } catch (error) {
    await addSegmentCount(db, {...day, segmentCount: -segmentCount});
    throw error;
  }
}
