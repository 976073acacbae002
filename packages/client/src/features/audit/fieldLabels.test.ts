import {
  customerInputSchema,
  itemInputSchema,
  storeProfileSchema,
} from '@counterfoil/domain/schemas';
import {
  supplierPaymentSchema,
  supplierProfileSchema,
} from '@counterfoil/domain/suppliers';
import {expect, it} from 'vitest';
import texts from '../../locales/en/audit.json';

it('has a label for every field of the audited records', () => {
  const fields = [
    itemInputSchema.omit({updatedAt: true, taxRateId: true}),
    customerInputSchema.omit({updatedAt: true}),
    storeProfileSchema,
    supplierProfileSchema,
    supplierPaymentSchema,
  ].flatMap(schema => Object.keys(schema.shape));

  expect(fields.filter(field => !(field in texts.fields))).toEqual([]);
});
