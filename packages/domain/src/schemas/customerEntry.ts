import * as z from 'zod';
import {negateDecimal, type Decimal} from '../money';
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

const settlementFieldsSchema = entryFieldsSchema.extend({
  amount: positiveAmountSchema,
  paymentMode: z.enum(SETTLEMENT_MODES),
});

/**
 * A change of balance without a sale. "payment" subtracts its amount. "opening", and
 * "refund" for money that is paid back, add theirs, and only an owner may make them.
 */
export const customerEntrySchema = z.discriminatedUnion('kind', [
  entryFieldsSchema.extend({
    kind: z.literal('opening'),
    amount: signedAmountSchema,
  }),
  settlementFieldsSchema.extend({kind: z.literal('payment')}),
  settlementFieldsSchema.extend({
    kind: z.literal('refund'),
    /** The payment that this undoes in full. A payment can be undone once. */
    paymentId: idSchema.nullish(),
  }),
]);
export type CustomerEntry = z.infer<typeof customerEntrySchema>;
export type SettlementKind = Exclude<CustomerEntry['kind'], 'opening'>;

/** Positive when the customer owes more. */
export function getBalanceChange({kind, amount}: CustomerEntry): Decimal {
  return kind === 'payment' ? negateDecimal(amount) : amount;
}

export function isOwnerOnlyEntry({kind}: CustomerEntry): boolean {
  return kind !== 'payment';
}

export function getUndonePaymentId(entry: CustomerEntry): string | null {
  return (entry.kind === 'refund' && entry.paymentId) || null;
}
