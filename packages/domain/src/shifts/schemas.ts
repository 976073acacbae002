import * as z from 'zod';
import {billFilterSchema} from '../bills';
import {billSchema, PAYMENT_MODES, shiftEntrySchema} from '../schemas';
import {dateSchema, idSchema, timestampSchema} from '../validation';

const shiftModeTotalsSchema = z.object({
  mode: z.enum(PAYMENT_MODES),
  sales: z.string(),
  refunds: z.string(),
  collections: z.string(),
  /** Customer entries of kind "refund". refunds are those of credit notes. */
  balanceRefunds: z.string(),
  /** What the shift took for cancelled bills, as far as void credit notes paid it back. */
  retainedPayments: z.string(),
  /** What the shift paid out on void credit notes. */
  voidRefunds: z.string(),
  /** sales − refunds + collections − balanceRefunds + retainedPayments − voidRefunds */
  net: z.string(),
});
export type ShiftModeTotals = z.infer<typeof shiftModeTotalsSchema>;

const shiftSummarySchema = z.object({
  billCount: z.int(),
  salesTotal: z.string(),
  refundTotal: z.string(),
  modeTotals: z.array(shiftModeTotalsSchema),
  openingCash: z.string(),
  cashIn: z.string(),
  cashOut: z.string(),
  expenses: z.string(),
  expectedCash: z.string(),
  /** Null while the shift is open. */
  countedCash: z.string().nullable(),
  /** countedCash − expectedCash; negative for a shortage. */
  cashDifference: z.string().nullable(),
});
export type ShiftSummary = z.infer<typeof shiftSummarySchema>;

/** from and to apply to the day on which a shift was opened. */
export const shiftFilterSchema = billFilterSchema.pick({
  from: true,
  to: true,
  counterId: true,
});
export type ShiftFilter = z.infer<typeof shiftFilterSchema>;

export const shiftSchema = shiftSummarySchema.extend({
  id: idSchema,
  counterId: idSchema,
  businessDate: dateSchema,
  openedAt: timestampSchema,
  /** Null on a device, when another member opened the shift. */
  openedByEmail: z.string().nullable(),
  closedAt: timestampSchema.nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;

export const shiftDetailSchema = shiftSchema.extend({
  /** In time order. */
  entries: z.array(shiftEntrySchema),
  cancelledBills: z.array(
    billSchema.pick({id: true, billNo: true, grandTotal: true}),
  ),
});
export type ShiftDetail = z.infer<typeof shiftDetailSchema>;
