import {z} from 'zod';
import {
  createTextSchema,
  idSchema,
  positiveAmountSchema,
  signedAmountSchema,
} from '../validation';
import {counterRecordSchema} from './bill';

/** The modes in which money changes hands. */
export const SETTLEMENT_MODES = ['cash', 'card', 'upi'] as const;
export type SettlementMode = (typeof SETTLEMENT_MODES)[number];

const entryFieldsSchema = counterRecordSchema.extend({
  counterId: idSchema.nullish(),
  customerId: idSchema,
  note: createTextSchema(200).nullish(),
});

/** A change of balance without a sale. "opening" (owner only) adds its amount; "payment" subtracts it. */
export const customerEntrySchema = z.discriminatedUnion('kind', [
  entryFieldsSchema.extend({
    kind: z.literal('opening'),
    amount: signedAmountSchema,
  }),
  entryFieldsSchema.extend({
    kind: z.literal('payment'),
    amount: positiveAmountSchema,
    paymentMode: z.enum(SETTLEMENT_MODES),
  }),
]);
export type CustomerEntry = z.infer<typeof customerEntrySchema>;
