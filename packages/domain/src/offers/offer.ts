import * as z from 'zod';
import {createPageSchema} from '../paging';
import type {Customer} from '../schemas';
import {SMS_ERROR_CODES, type SmsErrorCode} from '../sms';
import {createTextSchema, idSchema, timestampSchema} from '../validation';

const MAX_OFFER_LENGTH = 1000;
const MAX_OFFER_RECIPIENTS = 20_000;

export const createOfferSchema = z.object({
  id: idSchema,
  text: createTextSchema(MAX_OFFER_LENGTH).min(1),
  customerIds: z.array(idSchema).min(1).max(MAX_OFFER_RECIPIENTS),
});
export type CreateOfferRequest = z.infer<typeof createOfferSchema>;

/**
 * "skipped": the customer cannot be sent offers. "unconfirmed": the server stopped
 * during the gateway request, so the message may have gone and is not sent again.
 */
export const RECIPIENT_STATES = [
  'sent',
  'queued',
  'failed',
  'skipped',
  'unconfirmed',
] as const;
export type RecipientState = (typeof RECIPIENT_STATES)[number];

const offerRecipientSchema = z.object({
  customerId: idSchema,
  name: z.string(),
  state: z.enum(RECIPIENT_STATES),
  errorCode: z.enum(SMS_ERROR_CODES).nullable(),
});
export type OfferRecipient = z.infer<typeof offerRecipientSchema>;

const OFFER_PAUSE_REASONS = ['promotionalHours', 'dailyLimit'] as const;
export type OfferPauseReason = (typeof OFFER_PAUSE_REASONS)[number];

const offerSummarySchema = z.object({
  id: idSchema,
  text: z.string(),
  /** What customers receive: text with the store's name and opt-out wording. */
  message: z.string(),
  /** "queued" until every recipient has a result; then "failed" if any failed or none was sent. */
  state: z.enum(['queued', 'sent', 'failed']),
  createdAt: timestampSchema,
  /** When the gateway last accepted a message. */
  sentAt: timestampSchema.nullable(),
  pauseReason: z.enum(OFFER_PAUSE_REASONS).nullable(),
  recipientCounts: z.record(z.enum(RECIPIENT_STATES), z.int()),
});
export type OfferSummary = z.infer<typeof offerSummarySchema>;

export const offerMessageSchema = offerSummarySchema.extend({
  storeId: idSchema,
  /** The recipients that were not skipped. */
  customerIds: z.array(idSchema),
  recipients: z.array(offerRecipientSchema),
});
export type OfferMessage = z.infer<typeof offerMessageSchema>;

export const offerPageSchema = createPageSchema(offerSummarySchema);
export type OfferPage = z.infer<typeof offerPageSchema>;

/** Returns why the customer may not be sent offers, or null. */
export function findOfferRefusal(
  customer: Pick<Customer, 'optInOffers' | 'phone' | 'mergedIntoId'>,
): SmsErrorCode | null {
  if (!customer.optInOffers || customer.mergedIntoId) {
    return 'SMS_NOT_OPTED_IN';
  }
  return customer.phone ? null : 'SMS_NO_PHONE';
}
