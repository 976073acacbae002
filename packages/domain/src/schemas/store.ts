import * as z from 'zod';
import {isValidTimeZone} from '../dates';
import {
  createTextSchema,
  dateSchema,
  describeRule,
  idSchema,
  nameSchema,
  percentSchema,
  timestampSchema,
} from '../validation';

export const CREDIT_NOTE_PREFIX = 'CN';
export const MAX_DOCUMENT_SEQUENCE = 999_999_999;

export const REGISTRATIONS = [
  'regular',
  'composition',
  'unregistered',
] as const;
export type Registration = (typeof REGISTRATIONS)[number];

export const SHOP_TYPES = [
  'grocery',
  'books',
  'bakery',
  'mobilePhones',
  'garments',
  'hotel',
  'stationery',
  'toys',
  'wholesale',
] as const;
export type ShopType = (typeof SHOP_TYPES)[number];

export const CAPABILITIES = [
  'scaleLabels',
  'extraCodes',
  'batches',
  'variants',
  'serialNumbers',
  'packUnits',
  'untrackedItems',
  'openOrders',
] as const;
export type Capability = (typeof CAPABILITIES)[number];

/** An in-store EAN-13: prefix, item code, value and check digit. The value takes the remaining digits. */
const scaleLabelLayoutSchema = z.object({
  prefix: z.string().regex(/^2\d?$/),
  itemDigitCount: z.int().min(3).max(6),
  valueKind: z.enum(['weight', 'price']),
  decimalPlaces: z.int().min(0).max(3),
});
export type ScaleLabelLayout = z.infer<typeof scaleLabelLayoutSchema>;

export const billPrefixSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    prefix =>
      /^[A-Z1-9][A-Z0-9]{0,2}$/.test(prefix) && prefix !== CREDIT_NOTE_PREFIX,
    describeRule(
      'billPrefix',
      `must be 1 to 3 letters or digits so that billNo fits 16 characters, must not start with 0 and must not be "${CREDIT_NOTE_PREFIX}"`,
    ),
  );

export const addressSchema = createTextSchema(500);
export const phoneSchema = createTextSchema(30);
export const taxIdSchema = createTextSchema(30).toUpperCase();
export const stateCodeSchema = z.string().regex(/^\d{2}$/);

/** The fields that an owner can edit. */
export const storeProfileSchema = z.object({
  name: nameSchema,
  taxId: taxIdSchema.nullish(),
  state: createTextSchema(100).min(1),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/),
  timeZone: z
    .string()
    .max(64)
    .refine(
      isValidTimeZone,
      describeRule('timeZone', 'must be an IANA time zone name'),
    ),
  smsEnabled: z.boolean(),
  billPrefix: billPrefixSchema,
  nextBillSeq: z.int().min(1).max(9_999_999),
  address: addressSchema.nullish(),
  phone: phoneSchema.nullish(),
  upiId: z
    .string()
    .trim()
    .refine(
      id => /^[\w.-]{2,100}@[a-zA-Z][a-zA-Z0-9.]{1,63}$/.test(id),
      describeRule('upiId', 'must have the form name@bank'),
    )
    .nullish(),
  registration: z.enum(REGISTRATIONS),
  maxBillerDiscountPercent: percentSchema,
  shiftsEnabled: z.boolean(),
  shopType: z.enum(SHOP_TYPES).nullish(),
  capabilities: z.array(z.enum(CAPABILITIES)).max(CAPABILITIES.length),
  scaleLabelLayouts: z.array(scaleLabelLayoutSchema).max(10),
});

export const createStoreSchema = storeProfileSchema
  .pick({
    name: true,
    taxId: true,
    state: true,
    currency: true,
    timeZone: true,
    shopType: true,
  })
  .partial({timeZone: true});
export type CreateStoreRequest = z.infer<typeof createStoreSchema>;

export const updateStoreSchema = storeProfileSchema.partial();
export type UpdateStoreRequest = z.infer<typeof updateStoreSchema>;

export const storeSchema = storeProfileSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  /** False when the server has no SMS gateway. */
  smsAvailable: z.boolean(),
  /** The last day of the latest filed period. Bills up to it cannot be cancelled. */
  lockedThrough: dateSchema.nullish(),
});
export type Store = z.infer<typeof storeSchema>;
