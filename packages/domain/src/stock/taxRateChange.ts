import * as z from 'zod';
import {idSchema} from '../validation';

export const MAX_SELECTED_ITEM_COUNT = 20_000;

export const taxRateChangeSchema = z.object({
  fromTaxRateId: idSchema,
  toTaxRateId: idSchema,
  /** Absent, every item on fromTaxRateId moves. */
  itemIds: z.array(idSchema).max(MAX_SELECTED_ITEM_COUNT).optional(),
});
export type TaxRateChange = z.infer<typeof taxRateChangeSchema>;

export const taxRateChangeResultSchema = z.object({movedItemCount: z.int()});
export type TaxRateChangeResult = z.infer<typeof taxRateChangeResultSchema>;
