import {CompiledQuery} from 'kysely';
import type {Db} from './tables';

/** PostgreSQL types by camelCase field name. */
export type ColumnTypes = Record<string, string>;

export type PreparedStatement<Result> = (
  db: Db,
  parameters: unknown[],
) => Promise<Result[]>;

export type BulkInsert = (
  transaction: {db: Db; storeId: string},
  rows: readonly object[],
) => Promise<void>;

/**
 * Parameter $1, hidden from the planner by a subquery. For a store that is newer than the statistics,
 * PostgreSQL would expect no rows, and scan all of the store's rows through any index that starts with store_id.
 */
export const STORE_ID = '(SELECT $1::uuid)';

const statementNames = new Map<string, string>();

export function getStatementName(text: string): string | undefined {
  return statementNames.get(text);
}

/** Declares a statement that each connection parses and plans once. Call it at module level. */
export function prepareStatement<Result = never>(
  text: string,
): PreparedStatement<Result> {
  if (!statementNames.has(text)) {
    statementNames.set(text, `counterfoil_${statementNames.size}`);
  }
  return async (db, parameters) => {
    const {rows} = await db.executeQuery<Result>(
      CompiledQuery.raw(text, parameters),
    );
    return rows;
  };
}

/**
 * Like prepareStatement, for a query of at most one row. The row arrives as one JSON value, which
 * pg reads faster than many columns, so the query must select the API's names and forms.
 */
export function prepareJsonQuery<Result>(
  text: string,
): (db: Db, parameters: unknown[]) => Promise<Result | undefined> {
  const execute = prepareStatement<{value: Result}>(
    `SELECT ${formatJsonObject(text)} AS value`,
  );
  return async (db, parameters) =>
    (await execute(db, parameters))[0]?.value ?? undefined;
}

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

export function formatJsonValue(column: string, type: string): string {
  if (type === 'timestamptz') {
    return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  return type === 'numeric' ? `${column}::text` : column;
}

/** Returns a select list whose rows, converted to JSON by PostgreSQL, have the API's names and forms. */
export function formatJsonFields(columnTypes: ColumnTypes): string {
  return Object.entries(columnTypes)
    .map(
      ([field, type]) =>
        `${formatJsonValue(toColumnName(field), type)} AS "${field}"`,
    )
    .join(', ');
}

/** Returns a subquery that selects the only row of query as a JSON object. */
export function formatJsonObject(query: string): string {
  return `(SELECT to_json(element) FROM (${query}) AS element)`;
}

/** Returns a subquery that selects the rows of query, in order, as one JSON array. */
export function formatJsonArray(query: string): string {
  return `(SELECT coalesce(json_agg(element), '[]') FROM (${query}) AS element)`;
}

/** Returns an INSERT of the JSON array in rowsParameter for the store id in $1. Rows that are read once cost less as json than as jsonb. */
export function formatBulkInsert(
  table: string,
  columnTypes: ColumnTypes,
  rowsParameter = '$2',
): string {
  const columns = Object.keys(columnTypes).map(toColumnName);
  const definitions = Object.entries(columnTypes).map(
    ([field, type]) => `"${field}" ${type}`,
  );
  return `
    INSERT INTO ${table} (store_id, ${columns.join(', ')})
    SELECT $1::uuid, * FROM json_to_recordset(${rowsParameter}) AS source (${definitions.join(', ')})`;
}

function prepareBulkWrite(text: string): BulkInsert {
  const execute = prepareStatement(text);
  return async ({db, storeId}, rows) => {
    if (rows.length > 0) {
      await execute(db, [storeId, JSON.stringify(rows)]);
    }
  };
}

/** Declares one statement that inserts any number of a store's rows. It ignores fields outside columnTypes. */
export function prepareBulkInsert(
  table: string,
  columnTypes: ColumnTypes,
): BulkInsert {
  return prepareBulkWrite(formatBulkInsert(table, columnTypes));
}

/** Like prepareBulkInsert, but overwrites the columns in columnTypes when the id exists. */
export function prepareBulkUpsert(
  table: string,
  columnTypes: ColumnTypes,
): BulkInsert {
  const assignments = Object.keys(columnTypes)
    .filter(field => field !== 'id')
    .map(toColumnName)
    .map(column => `${column} = excluded.${column}`);
  return prepareBulkWrite(`${formatBulkInsert(table, columnTypes)}
    ON CONFLICT (store_id, id) DO UPDATE SET ${assignments.join(', ')}`);
}
