import * as z from 'zod';
import {
  billSchema,
  billWithLinesSchema,
  creditNoteSchema,
  PAYMENT_MODES,
} from '../schemas';
import {createTextSchema, dateSchema, idSchema} from '../validation';

export const MAX_BILL_SEARCH_LENGTH = 100;

export const billFilterSchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    counterId: idSchema,
    customerId: idSchema,
    status: billSchema.shape.status,
    /** Also matches a split payment that has a part in this mode. */
    paymentMode: z.enum(PAYMENT_MODES),
    /** A bill number, its sequence, or part of a customer's name or phone number. */
    search: createTextSchema(MAX_BILL_SEARCH_LENGTH),
  })
  .partial();
export type BillFilter = z.infer<typeof billFilterSchema>;

/** Covers the completed bills of a filter, unless its status is "cancelled". */
const billListTotalsSchema = z.object({
  billCount: z.int(),
  /** The sum of grandTotal or, with a paymentMode filter, of the parts paid in that mode. */
  amount: z.string(),
});
export type BillListTotals = z.infer<typeof billListTotalsSchema>;

const listedBillSchema = billSchema.extend({hasReturn: z.boolean()});
export type ListedBill = z.infer<typeof listedBillSchema>;

export const billPageSchema = z.object({
  rows: z.array(listedBillSchema),
  nextCursor: z.string().nullable(),
  totals: billListTotalsSchema.nullable(),
});
export type BillPage = z.infer<typeof billPageSchema>;

export const billDetailSchema = billWithLinesSchema.extend({
  creditNotes: z.array(creditNoteSchema),
  /** The email address of createdBy, who may have left the store. */
  createdByEmail: z.string().optional(),
});
export type BillDetail = z.infer<typeof billDetailSchema>;
