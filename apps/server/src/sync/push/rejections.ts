import type {
  PushTable,
  Rejection,
  RejectionCode,
} from '@counterfoil/domain/schemas';
import {findChangedFields} from '../../audit/compareValues';

/** Rejects the row that checkRows is checking, and no other. */
export class RowError extends Error {
  constructor(
    readonly code: RejectionCode,
    message: string,
  ) {
    super(message);
  }
}

export interface CheckedRows<Result> {
  results: Result[];
  rejections: Rejection[];
}

/** Maps rows through check. A RowError becomes a rejection, and null skips a row that needs no work. */
export function checkRows<Row extends {id: string}, Result>(
  table: PushTable,
  rows: readonly Row[],
  check: (row: Row) => Result | null,
): CheckedRows<Result> {
  const checked: CheckedRows<Result> = {results: [], rejections: []};
  for (const row of rows) {
    try {
      const result = check(row);
      if (result !== null) {
        checked.results.push(result);
      }
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      checked.rejections.push({
        table,
        id: row.id,
        code: error.code,
        message: error.message,
      });
    }
  }
  return checked;
}

export function rejectOnMismatch(
  code: RejectionCode,
  mismatch: string | null,
): void {
  if (mismatch) {
    throw new RowError(code, mismatch);
  }
}

export function requireReference<Target>(
  targets: ReadonlyMap<string, Target>,
  field: string,
  id: string,
): Target {
  const target = targets.get(id);
  if (target === undefined) {
    throw new RowError(
      'UNKNOWN_REFERENCE',
      `${field} ${id} does not exist in the store`,
    );
  }
  return target;
}

/** Rejects a row that reuses an id unless its fields, by default all, are unchanged. */
export function requireSameFields(
  earlier: object,
  pushed: object,
  fields?: readonly string[],
): void {
  const changedFields = findChangedFields(earlier, pushed, fields);
  if (changedFields.length > 0) {
    throw new RowError(
      'ID_CONFLICT',
      `id is already used by a row with different ${changedFields.join(', ')}`,
    );
  }
}
