import * as z from 'zod';
import {
  amountSchema,
  idSchema,
  nameSchema,
  signedAmountSchema,
  timestampSchema,
} from '../validation';
import {labelSchema} from './item';
import {
  addressSchema,
  phoneSchema,
  stateCodeSchema,
  taxIdSchema,
} from './store';

/** The fields of a customer that a member enters. */
export const customerInputSchema = z.object({
  id: idSchema,
  name: nameSchema,
  phone: phoneSchema.nullish(),
  optInOffers: z.boolean().default(false),
  updatedAt: timestampSchema,
  address: addressSchema.nullish(),
  taxId: taxIdSchema.nullish(),
  stateCode: stateCodeSchema.nullish(),
  creditLimit: amountSchema.nullish(),
  priceList: labelSchema.nullish(),
});
export type CustomerInput = z.infer<typeof customerInputSchema>;

/** A customer as a device pushes it. */
export const customerEditSchema = customerInputSchema.extend({
  /** True when the edit did not change creditLimit or priceList. The server then keeps its own. */
  keepsOwnerFields: z.boolean().nullish(),
});
export type CustomerEdit = z.infer<typeof customerEditSchema>;

export const customerSchema = customerInputSchema.extend({
  /** The number of completed bills. */
  visitCount: z.int(),
  /** Completed bills minus credit notes. */
  totalSpent: signedAmountSchema,
  lastVisitAt: timestampSchema.nullable(),
  /** What the customer owes: opening entries + credit sales − credit refunds − payments. */
  balance: signedAmountSchema,
  /** Set once the owner has merged this customer into another, which then holds the figures of both. */
  mergedIntoId: idSchema.nullish(),
});
export type Customer = z.infer<typeof customerSchema>;
