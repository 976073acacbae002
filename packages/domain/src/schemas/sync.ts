import * as z from 'zod';
import {timestampSchema} from '../validation';
import {billInputSchema, billLineSchema, billSchema} from './bill';
import {counterSchema} from './counter';
import {creditNoteInputSchema, creditNoteSchema} from './creditNote';
import {customerEditSchema, customerSchema} from './customer';
import {customerEntrySchema} from './customerEntry';
import {itemInputSchema, itemSchema} from './item';
import {memberSchema} from './member';
import {shiftEntrySchema} from './shiftEntry';
import {stockMoveSchema} from './stockMove';
import {storeSchema} from './store';
import {taxRateSchema} from './taxRate';

export const MAX_PUSH_BYTES = 10 * 1024 * 1024;
export const MAX_PUSH_ROWS = {
  bills: 500,
  items: 5000,
  customers: 5000,
  creditNotes: 500,
  customerEntries: 5000,
  shiftEntries: 5000,
} as const;

/** The server validates each row separately, so that an invalid row is rejected alone. */
export const pushRequestSchema = z
  .object({
    items: z.array(itemInputSchema),
    customers: z.array(customerEditSchema),
    bills: z.array(billInputSchema),
    billLines: z.array(billLineSchema),
    stockMoves: z.array(stockMoveSchema),
    creditNotes: z.array(creditNoteInputSchema),
    customerEntries: z.array(customerEntrySchema),
    shiftEntries: z.array(shiftEntrySchema),
  })
  .partial();
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushTable = keyof PushRequest;

/** Only UNKNOWN_REFERENCE and FORBIDDEN are retried automatically. The last two refuse a cancellation, never a sale. */
export const REJECTION_CODES = [
  'INVALID_ROW',
  'TOTALS_MISMATCH',
  'MOVES_MISMATCH',
  'ID_CONFLICT',
  'UNKNOWN_REFERENCE',
  'FORBIDDEN',
  'BILL_HAS_RETURN',
  'PERIOD_LOCKED',
  'PAYMENT_UNDONE',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

const rejectionSchema = z.object({
  table: pushRequestSchema.keyof(),
  id: z.string(),
  code: z.enum(REJECTION_CODES),
  message: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

export const pushResponseSchema = z.object({
  acceptedIds: z.array(z.string()),
  rejected: z.array(rejectionSchema),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  /** Kept as text, because a Date drops microseconds. */
  since: z.iso.datetime({offset: true}).optional(),
  cursor: z.string().max(1000).optional(),
  billsFrom: timestampSchema.optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullResponseSchema = z.object({
  store: storeSchema,
  member: memberSchema,
  counters: z.array(counterSchema),
  taxRates: z.array(taxRateSchema),
  items: z.array(itemSchema),
  customers: z.array(customerSchema),
  bills: z.array(billSchema),
  /** Every line of the bills on this page, in line order. */
  billLines: z.array(billLineSchema),
  creditNotes: z.array(creditNoteSchema),
  /** The owner's unresolved notices; 0 for other roles. */
  noticeCount: z.int(),
  /** Changes when the database is restored from a backup. */
  databaseEpoch: z.string(),
  nextCursor: z.string().nullable(),
  nextSince: z.string(),
  serverTime: timestampSchema,
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

/** The socket.io event that follows each committed write to a store. Connect with `auth: {token}`. */
export const STORE_CHANGED_EVENT = 'store:changed';
