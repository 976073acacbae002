import {getFieldNames} from './rows';
import {prepareStatement, STORE_ID} from './statements';
import type {StoreTransaction} from './storeTransaction';

/** StoreTransaction.changedAt, for a WriteStep. */
export const CHANGED_AT = '$2::timestamptz';
/** StoreTransaction.now, for a WriteStep. */
export const NOW = '$3::timestamptz';

/** Returns the WITH queries that write the JSON array in rowsParameter. They may use STORE_ID, CHANGED_AT and NOW. */
export type WriteStep = (rowsParameter: string) => string;

/**
 * Means "column IS NOT NULL", but the planner expects only one row of a JSON array to satisfy it.
 * It then joins those rows to a table by key lookups, instead of scanning all of the store's rows.
 */
export function formatKeyCondition(column: string): string {
  return `num_nulls(${column}) = 0`;
}

/**
 * Declares one statement that runs every step, since a round trip costs more than a small write.
 * The steps do not see each other's changes, and no two may update the same row.
 */
export function prepareCombinedWrite<Name extends string, Result = never>(
  steps: Record<Name, WriteStep>,
  resultQuery = 'SELECT',
): (
  transaction: StoreTransaction,
  rowsByStep: Record<Name, readonly object[]>,
) => Promise<Result[]> {
  const names = getFieldNames(steps);
  // The first query gives a type to the parameters that no step uses.
  const execute = prepareStatement<Result>(`
    WITH parameter AS (SELECT ${STORE_ID}, ${CHANGED_AT}, ${NOW}),
    ${names.map((name, index) => steps[name](`$${index + 4}`)).join(',')}
    ${resultQuery}`);

  return async ({db, storeId, changedAt, now}, rowsByStep) => {
    const rowLists = names.map(name => rowsByStep[name]);
    if (rowLists.every(rows => rows.length === 0)) {
      return [];
    }
    return execute(db, [
      storeId,
      changedAt,
      now,
      ...rowLists.map(rows => JSON.stringify(rows)),
    ]);
  };
}
