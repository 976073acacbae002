import * as z from 'zod';

export interface Page<Row> {
  rows: Row[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
});

export function createPageSchema<RowSchema extends z.ZodType>(
  rowSchema: RowSchema,
): z.ZodObject<{
  rows: z.ZodArray<RowSchema>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    rows: z.array(rowSchema),
    nextCursor: z.string().nullable(),
  });
}
