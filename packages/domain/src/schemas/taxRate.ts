import * as z from 'zod';
import {createTextSchema, idSchema, percentSchema} from '../validation';

export const taxRateSchema = z.object({
  id: idSchema,
  label: createTextSchema(60).min(1),
  percent: percentSchema,
});
export type TaxRate = z.infer<typeof taxRateSchema>;

export const updateTaxRateSchema = taxRateSchema.omit({id: true}).partial();
