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

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** Returns an INSERT of the JSON array in parameter $2 for the store id in parameter $1. */
export function formatBulkInsert(
  table: string,
  columnTypes: ColumnTypes,
): string {
  const columns = Object.keys(columnTypes).map(toColumnName);
  const definitions = Object.entries(columnTypes).map(
    ([field, type]) => `"${field}" ${type}`,
  );
  return `
    INSERT INTO ${table} (store_id, ${columns.join(', ')})
    SELECT $1::uuid, * FROM jsonb_to_recordset($2) AS source (${definitions.join(', ')})`;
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
