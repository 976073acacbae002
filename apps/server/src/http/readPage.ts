import type {Page} from '@counterfoil/domain/paging';
import type * as z from 'zod';
import {decodeCursor, encodeCursor} from './cursor';

export const PAGE_SIZE = 50;

/** Reads one page of a keyset list. keySchema names the fields of a row that fix its position. */
export async function readPage<Key, Row extends Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
  listRows: (lastKey: Key | undefined, limit: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  const lastKey = cursor ? decodeCursor(cursor, keySchema) : undefined;
  const rows = await listRows(lastKey, PAGE_SIZE + 1);
  return {
    rows: rows.slice(0, PAGE_SIZE),
    nextCursor:
      rows.length > PAGE_SIZE
        ? encodeCursor(keySchema.parse(rows[PAGE_SIZE - 1]))
        : null,
  };
}
