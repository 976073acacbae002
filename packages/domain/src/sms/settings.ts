import * as z from 'zod';
import {createTextSchema, describeRule} from '../validation';
import {
  listTemplateVariables,
  TEMPLATE_VARIABLES,
  type SmsKind,
} from './templates';

const MAX_TEMPLATE_LENGTH = 500;
const OFFER_LIMIT_SHARE = 0.9;

const dltIdSchema = z
  .string()
  .trim()
  .refine(
    id => /^\d{10,25}$/.test(id),
    describeRule('dltId', 'must have 10 to 25 digits'),
  );

const senderIdSchema = z
  .string()
  .trim()
  .refine(
    id => /^[A-Za-z0-9]{3,11}$/.test(id),
    describeRule('smsSender', 'must be 3 to 11 letters or digits'),
  );

function hasValidVariables(template: string, kind: SmsKind): boolean {
  const names = listTemplateVariables(template);
  const allowedNames: readonly string[] = TEMPLATE_VARIABLES[kind];
  return (
    names.every(name => allowedNames.includes(name)) &&
    (kind !== 'offer' || names.includes('offer'))
  );
}

function createTemplateSchema(
  kind: SmsKind,
): z.ZodObject<{id: z.ZodString; text: z.ZodString}> {
  const variables = TEMPLATE_VARIABLES[kind].join(', ');
  return z.object({
    id: dltIdSchema,
    text: createTextSchema(MAX_TEMPLATE_LENGTH)
      .min(1)
      .refine(
        text => hasValidVariables(text, kind),
        describeRule(
          'smsTemplate',
          `must use the variables ${variables} and no others`,
        ),
      ),
  });
}

/** A store's registration with India's DLT platform. */
export const dltSettingsSchema = z.object({
  senderId: senderIdSchema,
  entityId: dltIdSchema,
  templates: z.object({
    bill: createTemplateSchema('bill').optional(),
    reminder: createTemplateSchema('reminder').optional(),
    offer: createTemplateSchema('offer').optional(),
  }),
});
export type DltSettings = z.infer<typeof dltSettingsSchema>;

export const updateSmsSettingsSchema = z.object({
  dlt: dltSettingsSchema.nullable(),
});
export type UpdateSmsSettingsRequest = z.infer<typeof updateSmsSettingsSchema>;

export const smsSettingsSchema = z.object({
  dlt: dltSettingsSchema.nullable(),
  dailySegmentLimit: z.int(),
  segmentCountToday: z.int(),
  /** ISO 3166 codes of the countries that the server sends to. */
  allowedCountries: z.array(z.string()),
});
export type SmsSettings = z.infer<typeof smsSettingsSchema>;

/** Offers stop short of the daily limit, so that bills can still be sent. */
export function getSegmentLimit(
  dailySegmentLimit: number,
  kind: SmsKind,
): number {
  return dailySegmentLimit * (kind === 'offer' ? OFFER_LIMIT_SHARE : 1);
}
