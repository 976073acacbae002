import {sql, type RawBuilder} from 'kysely';

/** Wraps a value for a jsonb column; pg would send a bare array as a PostgreSQL array. */
export function toJsonb<Value>(value: Value): RawBuilder<Value> {
  return sql`${value == null ? null : JSON.stringify(value)}::jsonb`;
}

/** For `where(column, '=', matchAny(values))`. Unlike IN, it is one parameter and accepts an empty list. */
export function matchAny(values: readonly string[]): RawBuilder<string> {
  return sql`ANY(${values})`;
}
