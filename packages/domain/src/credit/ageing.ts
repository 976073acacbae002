import * as z from 'zod';
import {idSchema, signedAmountSchema} from '../validation';

export const AGE_BUCKETS = [
  'days0To30',
  'days31To60',
  'days61To90',
  'daysOver90',
] as const;

export const AGEING_COLUMNS = ['balance', ...AGE_BUCKETS, 'advance'] as const;
export type AgeingColumn = (typeof AGEING_COLUMNS)[number];

/** balance is the sum of the other amounts. advance is zero or negative. */
export const ageingAmountsSchema = z.object({
  days0To30: signedAmountSchema,
  days31To60: signedAmountSchema,
  days61To90: signedAmountSchema,
  daysOver90: signedAmountSchema,
  advance: signedAmountSchema,
  balance: signedAmountSchema,
});
export type AgeingAmounts = z.infer<typeof ageingAmountsSchema>;

export const ageingRowSchema = ageingAmountsSchema.extend({
  customerId: idSchema,
  name: z.string(),
  phone: z.string().nullable(),
});
export type AgeingRow = z.infer<typeof ageingRowSchema>;
