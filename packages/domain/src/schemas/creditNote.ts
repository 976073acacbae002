import * as z from 'zod';
import {createTextSchema, dateSchema, idSchema} from '../validation';
import {
  billLineSchema,
  counterRecordSchema,
  documentNumberSchema,
  documentTotalsSchema,
  MAX_LINES_PER_BILL,
  PAYMENT_MODES,
  paymentSchema,
} from './bill';

const creditNoteLineSchema = billLineSchema
  .pick({
    id: true,
    itemId: true,
    name: true,
    unit: true,
    qty: true,
    taxPercent: true,
    taxAmount: true,
    lineTotal: true,
    hsn: true,
    zeroTaxKind: true,
    stockTracking: true,
    packSize: true,
    batches: true,
    serialNumbers: true,
  })
  .extend({billLineId: idSchema});
export type CreditNoteLine = z.infer<typeof creditNoteLineSchema>;

/** A sales return. Amounts are positive. The seller, buyer and place of supply are its bill's. */
export const creditNoteInputSchema = counterRecordSchema.extend({
  ...documentTotalsSchema.shape,
  noteNo: documentNumberSchema,
  billId: idSchema,
  customerId: idSchema.nullish(),
  reason: createTextSchema(200).nullish(),
  /** Sums to grandTotal. A "credit" refund lowers the customer's balance. */
  refunds: z.array(paymentSchema).max(PAYMENT_MODES.length),
  lines: z.array(creditNoteLineSchema).min(1).max(MAX_LINES_PER_BILL),
});
export type CreditNoteInput = z.infer<typeof creditNoteInputSchema>;

export const creditNoteSchema = creditNoteInputSchema.extend({
  businessDate: dateSchema,
  /** Set by the server. True when the bill's cancellation arrived first, and so already reversed the sale. */
  isVoid: z.boolean().optional(),
});
export type CreditNote = z.infer<typeof creditNoteSchema>;

/** Returns the notes that count in stock, balances and totals. */
export function omitVoidNotes<Note extends Pick<CreditNote, 'isVoid'>>(
  notes: readonly Note[],
): Note[] {
  return notes.filter(note => !note.isVoid);
}
