import type * as z from 'zod';
import {HttpError} from './errors';

/** Encodes a keyset position as an opaque `nextCursor`. */
export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Reverses encodeCursor. Throws a 400 when cursor does not match schema. */
export function decodeCursor<Position>(
  cursor: string,
  schema: z.ZodType<Position>,
): Position {
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new HttpError(
      400,
      'INVALID_REQUEST',
      'cursor must be a nextCursor value from this route',
    );
  }
}
