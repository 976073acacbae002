import type * as z from 'zod';
import {isIndianStore, isValidGstin} from '../india';
import {normalizePhone} from '../phone';
import {phoneSchema, taxIdSchema} from '../schemas';
import {describeRule} from '../validation';

type OptionalTextSchema = z.ZodType<string | null | undefined>;

/** The rules for typed values that depend on the store's country. A push is more lenient, so that no sale is refused. */
export function createCustomerFieldSchemas(store: {
  currency: string;
}): Record<'phone' | 'taxId', OptionalTextSchema> {
  return {
    phone: phoneSchema
      .transform(phone => normalizePhone(phone, store))
      .refine(
        phone => phone !== null,
        describeRule('phone', 'must be a valid phone number'),
      )
      .nullish(),
    taxId: taxIdSchema
      .refine(
        taxId => !isIndianStore(store) || isValidGstin(taxId),
        describeRule('gstin', 'must be a valid GSTIN'),
      )
      .nullish(),
  };
}
