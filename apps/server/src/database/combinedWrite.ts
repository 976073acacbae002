import {getFieldNames} from './rows';
import {prepareStatement, STORE_ID, type PreparedStatement} from './statements';
import type {StoreSnapshot, StoreTransaction} from './storeTransaction';
import type {Db} from './tables';

/** StoreTransaction.changedAt, for a WriteStep. */
export const CHANGED_AT = '$2::timestamptz';
/** StoreTransaction.now, for a WriteStep. */
export const NOW = '$3::timestamptz';

/** Returns the WITH queries that write the JSON array in rowsParameter. They may use STORE_ID, CHANGED_AT and NOW. */
export type WriteStep = (rowsParameter: string) => string;

export type RowsByStep<Name extends string> = Record<Name, readonly object[]>;

/**
 * Means "column IS NOT NULL", but the planner expects only one row of a JSON array to satisfy it.
 * It then joins those rows to a table by key lookups, instead of scanning all of the store's rows.
 */
export function formatKeyCondition(column: string): string {
  return `num_nulls(${column}) = 0`;
}

/**
 * Prepares one statement for each combination of steps that have rows, because PostgreSQL
 * opens the tables and indexes of an empty step too. The rows follow leadingParameters.
 */
function prepareSteps<Name extends string, Result>(
  steps: Record<Name, WriteStep>,
  formatStatement: (stepQueries: string) => string,
  formatRows = (parameter: string): string => parameter,
): (
  db: Db,
  leadingParameters: unknown[],
  rowsByStep: RowsByStep<Name>,
) => Promise<Result[]> {
  const statements = new Map<string, PreparedStatement<Result>>();

  return async (db, leadingParameters, rowsByStep) => {
    const names = getFieldNames(steps).filter(
      name => rowsByStep[name].length > 0,
    );
    if (names.length === 0) {
      return [];
    }
    let execute = statements.get(names.join());
    if (!execute) {
      const queries = names.map((name, index) =>
        steps[name](formatRows(`$${leadingParameters.length + index + 1}`)),
      );
      execute = prepareStatement<Result>(formatStatement(queries.join()));
      statements.set(names.join(), execute);
    }
    return execute(db, [
      ...leadingParameters,
      ...names.map(name => JSON.stringify(rowsByStep[name])),
    ]);
  };
}

/**
 * Declares one statement that runs every step, since a round trip costs more than a small write.
 * The steps do not see each other's changes, and no two may update the same row.
 * resultQuery may read only a step that always has rows.
 */
export function prepareCombinedWrite<Name extends string, Result = never>(
  steps: Record<Name, WriteStep>,
  resultQuery = 'SELECT',
): (
  transaction: StoreTransaction,
  rowsByStep: RowsByStep<Name>,
) => Promise<Result[]> {
  // The first query gives a type to the parameters that no step uses.
  const execute = prepareSteps<Name, Result>(
    steps,
    stepQueries => `
      WITH parameter AS (SELECT ${STORE_ID}, ${CHANGED_AT}, ${NOW}), ${stepQueries}
      ${resultQuery}`,
  );
  return ({db, storeId, changedAt, now}, rowsByStep) =>
    execute(db, [storeId, changedAt, now], rowsByStep);
}

/**
 * Like prepareCombinedWrite, but the statement is a whole transaction. It locks and advances the
 * store's clock if that still has the snapshot's value. Otherwise it writes nothing and returns false.
 */
export function prepareConditionalWrite<Name extends string>(
  steps: Record<Name, WriteStep>,
): (snapshot: StoreSnapshot, rowsByStep: RowsByStep<Name>) => Promise<boolean> {
  const execute = prepareSteps<Name, object>(
    steps,
    stepQueries => `
      WITH clock AS (
        UPDATE store_clock SET changed_at = ${CHANGED_AT} WHERE store_id = $1 AND changed_at = $4 RETURNING ${NOW}
      ), ${stepQueries}
      SELECT FROM clock`,
    parameter => `(SELECT ${parameter}::json FROM clock)`,
  );
  return async ({db, storeId, changedAt, now, lastChangedAt}, rowsByStep) => {
    const parameters = [storeId, changedAt, now, lastChangedAt];
    return (await execute(db, parameters, rowsByStep)).length > 0;
  };
}
