import * as z from 'zod';
import {amountSchema, createTextSchema, idSchema} from '../validation';
import {counterRecordSchema} from './bill';

export const SHIFT_ENTRY_KINDS = [
  'open',
  'cashIn',
  'cashOut',
  'expense',
  'close',
] as const;
export type ShiftEntryKind = (typeof SHIFT_ENTRY_KINDS)[number];

/** A shift is the records that share its shiftId. "open" holds the opening cash and "close" the counted cash. */
export const shiftEntrySchema = counterRecordSchema.extend({
  shiftId: idSchema,
  kind: z.enum(SHIFT_ENTRY_KINDS),
  amount: amountSchema,
  note: createTextSchema(200).nullish(),
});
export type ShiftEntry = z.infer<typeof shiftEntrySchema>;
