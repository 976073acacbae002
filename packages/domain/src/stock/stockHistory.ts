import * as z from 'zod';
import {stockMoveSchema} from '../schemas';
import {idSchema} from '../validation';

/** A stock move with the document that caused it. */
export const stockHistoryRowSchema = stockMoveSchema
  .pick({
    id: true,
    delta: true,
    reason: true,
    adjustmentReason: true,
    batchNo: true,
    countedQty: true,
    at: true,
  })
  .extend({
    /** For a sales return, the bill that it was made against. */
    billId: idSchema.nullable(),
    purchaseId: idSchema.nullable(),
    /** The bill number, the credit note number or the supplier's name. */
    reference: z.string().nullable(),
  });
export type StockHistoryRow = z.infer<typeof stockHistoryRowSchema>;
