import {MAX_PUSH_ROWS, type PushTable} from '@counterfoil/domain/schemas';
import {HttpError} from '../../http';
import type {RawPush} from './parsePush';

// More valid lines or moves than this cannot fit in MAX_PUSH_BYTES.
const MAX_CHILD_ROWS = 75_000;

const ROW_LIMITS: Record<PushTable, number> = {
  ...MAX_PUSH_ROWS,
  billLines: MAX_CHILD_ROWS,
  stockMoves: MAX_CHILD_ROWS,
};

/** Checks the request as a whole, without reading its rows. */
export function checkPushLimits(body: unknown): RawPush {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw new HttpError(400, 'INVALID_REQUEST', 'body must be a JSON object');
  }
  for (const [table, limit] of Object.entries(ROW_LIMITS)) {
    const rows: unknown = Reflect.get(body, table) ?? [];
    if (!Array.isArray(rows)) {
      throw new HttpError(400, 'INVALID_REQUEST', `${table} must be an array`);
    }
    if (rows.length > limit) {
      throw new HttpError(
        413,
        'PAYLOAD_TOO_LARGE',
        `${table} must have at most ${limit} rows; received ${rows.length}`,
      );
    }
  }
  return body;
}
