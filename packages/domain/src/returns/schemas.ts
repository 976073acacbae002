import * as z from 'zod';
import {billFilterSchema} from '../bills';
import {creditNoteSchema} from '../schemas';

/** search matches a credit note's number, or its bill as in GET /bills. */
export const creditNoteFilterSchema = billFilterSchema.pick({
  from: true,
  to: true,
  search: true,
});
export type CreditNoteFilter = z.infer<typeof creditNoteFilterSchema>;

export const listedCreditNoteSchema = creditNoteSchema
  .omit({lines: true})
  .extend({billNo: z.string(), customerName: z.string().nullable()});
export type ListedCreditNote = z.infer<typeof listedCreditNoteSchema>;

/** The apps require a reason. POST /sync/push also accepts a credit note without one. */
export const returnReasonSchema = z.object({
  reason: creditNoteSchema.shape.reason.unwrap().unwrap(),
});
