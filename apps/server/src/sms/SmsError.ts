import {MAX_SMS_SEGMENTS, type SmsErrorCode} from '@counterfoil/domain/sms';
import {HttpError} from '../http';

const RESPONSES: Record<SmsErrorCode, [statusCode: number, message: string]> = {
  SMS_UNAVAILABLE: [409, 'the server has no SMS_GATEWAY_URL'],
  SMS_DISABLED: [409, 'smsEnabled is false for this store'],
  SMS_NO_PHONE: [409, 'there is no customer with a phone number'],
  SMS_INVALID_PHONE: [409, "the customer's phone is not a valid number"],
  SMS_COUNTRY_NOT_ALLOWED: [
    409,
    "the customer's phone is outside SMS_ALLOWED_COUNTRIES",
  ],
  SMS_TEMPLATE_MISSING: [
    409,
    'the store has a DLT sender but no template for this kind of message',
  ],
  SMS_TOO_LONG: [
    400,
    `text must fit ${MAX_SMS_SEGMENTS} SMS segments and the variables of the DLT template`,
  ],
  SMS_DAILY_LIMIT: [429, 'the store has reached SMS_DAILY_LIMIT'],
  SMS_GATEWAY_FAILED: [502, 'the SMS gateway did not accept the message'],
  SMS_BILL_CANCELLED: [409, 'the bill is cancelled'],
  SMS_NOTHING_DUE: [409, "the customer's balance is not above 0"],
  SMS_NOT_OPTED_IN: [409, 'optInOffers is false for this customer'],
  SMS_DUPLICATE_PHONE: [409, 'another recipient has the same phone number'],
  SMS_OFFER_STOPPED: [409, 'the owner stopped the offer'],
  SMS_NO_RECIPIENTS: [
    409,
    'customerIds has no customer with optInOffers and a phone number',
  ],
};

export class SmsError extends HttpError {
  constructor(override readonly code: SmsErrorCode) {
    const [statusCode, message] = RESPONSES[code];
    super(statusCode, code, message);
  }
}
