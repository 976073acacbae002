import * as z from 'zod';
import {createTextSchema, idSchema, timestampSchema} from '../validation';
import {MAX_DOCUMENT_SEQUENCE} from './store';

export const createCounterSchema = z.object({
  id: idSchema,
  name: createTextSchema(60).min(1),
});

export const counterSchema = createCounterSchema.extend({
  /** The letters that start each of this counter's series codes: A, B, … AA. */
  code: z.string(),
  active: z.boolean(),
  lastSeenAt: timestampSchema.nullable(),
});
export type Counter = z.infer<typeof counterSchema>;

export const updateCounterSchema = counterSchema
  .pick({name: true, active: true})
  .partial();

const sequenceSchema = z.int().min(1).max(MAX_DOCUMENT_SEQUENCE);

export const counterSeriesSchema = z.object({
  counterCode: z.string().regex(/^[A-Z][A-Z0-9]{0,5}$/),
  nextBillSeq: sequenceSchema,
  nextCreditNoteSeq: sequenceSchema,
});
export type CounterSeries = z.infer<typeof counterSeriesSchema>;

/** After a database restore, a device also sends the series that it holds, to register it again. */
export const claimCounterSchema = counterSeriesSchema
  .partial()
  .extend({installationId: createTextSchema(100).min(1)});
export type ClaimCounterRequest = z.infer<typeof claimCounterSchema>;
