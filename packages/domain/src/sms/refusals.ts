import {parsePhone} from '../phone';
import type {Store} from '../schemas';

/** The API's error codes for an SMS that was not sent. */
export const SMS_ERROR_CODES = [
  'SMS_UNAVAILABLE',
  'SMS_DISABLED',
  'SMS_NO_PHONE',
  'SMS_INVALID_PHONE',
  'SMS_COUNTRY_NOT_ALLOWED',
  'SMS_TEMPLATE_MISSING',
  'SMS_TOO_LONG',
  'SMS_DAILY_LIMIT',
  'SMS_GATEWAY_FAILED',
  'SMS_BILL_CANCELLED',
  'SMS_NOTHING_DUE',
  'SMS_NOT_OPTED_IN',
  'SMS_NO_RECIPIENTS',
  'SMS_DUPLICATE_PHONE',
  'SMS_OFFER_STOPPED',
] as const;
export type SmsErrorCode = (typeof SMS_ERROR_CODES)[number];

export function isSmsErrorCode(code: string): code is SmsErrorCode {
  return SMS_ERROR_CODES.some(smsErrorCode => smsErrorCode === code);
}

type SmsStore = Pick<Store, 'smsAvailable' | 'smsEnabled' | 'currency'>;

export function findStoreSmsRefusal(store: SmsStore): SmsErrorCode | null {
  if (!store.smsAvailable) {
    return 'SMS_UNAVAILABLE';
  }
  return store.smsEnabled ? null : 'SMS_DISABLED';
}

/** Returns why the store cannot send to phone. A device and the server can both tell. */
export function findSmsRefusal(
  store: SmsStore,
  phone: string | null | undefined,
): SmsErrorCode | null {
  const storeRefusal = findStoreSmsRefusal(store);
  if (storeRefusal) {
    return storeRefusal;
  }
  if (!phone) {
    return 'SMS_NO_PHONE';
  }
  return parsePhone(phone, store) ? null : 'SMS_INVALID_PHONE';
}
