import {describeValidationError} from '@counterfoil/domain/validation';
import type * as z from 'zod';
import {requireSameFields, RowError} from './rejections';

const MAX_ECHOED_ID_LENGTH = 100;

/** Reads a text field of a row that has not been validated. Returns '' when it is not text. */
export function readTextField(row: unknown, field: string): string {
  const value = (row as Record<string, unknown> | null)?.[field];
  return typeof value === 'string' ? value.slice(0, MAX_ECHOED_ID_LENGTH) : '';
}

export function parseRow<Row>(
  schema: z.ZodType<Row>,
  row: unknown,
  messagePrefix = '',
): Row {
  const result = schema.safeParse(row);
  if (!result.success) {
    throw new RowError(
      'INVALID_ROW',
      messagePrefix + describeValidationError(result.error),
    );
  }
  return result.data;
}

/** Parses a document's lines or moves. A row that the request repeats unchanged counts once. */
export function parseChildRows<Row extends {id: string}>(
  schema: z.ZodType<Row>,
  rows: readonly unknown[],
  listName: string,
): Row[] {
  const rowsById = new Map<string, Row>();
  for (const [index, row] of rows.entries()) {
    const parsed = parseRow(schema, row, `${listName}.${index}.`);
    const earlier = rowsById.get(parsed.id);
    if (earlier) {
      requireSameFields(earlier, parsed);
    }
    rowsById.set(parsed.id, parsed);
  }
  return [...rowsById.values()];
}
