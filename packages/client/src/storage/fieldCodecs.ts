import {
  createTable,
  createTableFromPartitions,
  diffTables,
  getPartition,
  PARTITION_COUNT,
  type Table,
  type TableRow,
} from '../replica';
import type {JsonEntries} from './JsonNamespace';

/** Maps one field of the state to stored parts, so that a change rewrites only its own part. */
interface FieldCodec<Value> {
  getChangedParts(
    previous: Value | undefined,
    next: Value | undefined,
  ): JsonEntries;
  joinParts(parts: JsonEntries): Value;
}

export type StoredFields = Record<string, unknown>;

const PART_SEPARATOR = '/';

const singleValueCodec: FieldCodec<unknown> = {
  getChangedParts: (_previous, next) => new Map([['value', next]]),
  joinParts: parts => parts.get('value'),
};

const propertyCodec: FieldCodec<StoredFields> = {
  getChangedParts: (previous = {}, next = {}) =>
    new Map(
      Object.keys({...previous, ...next})
        .filter(name => previous[name] !== next[name])
        .map(name => [name, next[name]]),
    ),
  joinParts: parts => Object.fromEntries(parts),
};

const rowCodec: FieldCodec<Table<TableRow>> = {
  getChangedParts(previous, next) {
    const parts: JsonEntries = new Map();
    diffTables(previous, next, (previousRow, nextRow) =>
      parts.set(((nextRow ?? previousRow) as TableRow).id, nextRow),
    );
    return parts;
  },
  joinParts: parts => createTable(parts.values() as Iterable<TableRow>),
};

const partitionCodec: FieldCodec<Table<TableRow>> = {
  getChangedParts(previous, next) {
    const parts: JsonEntries = new Map();
    for (let index = 0; index < PARTITION_COUNT; index += 1) {
      const rows = getPartition(next, index);
      if (rows !== getPartition(previous, index)) {
        parts.set(String(index), rows.length > 0 ? rows : undefined);
      }
    }
    return parts;
  },
  joinParts: parts =>
    createTableFromPartitions(
      index => parts.get(String(index)) as TableRow[] | undefined,
    ),
};

const CODECS_BY_FIELD: Record<string, FieldCodec<unknown>> = {
  _persist: propertyCodec,
  slices: propertyCodec,
  outbox: rowCodec,
  history: rowCodec,
  pulledItems: partitionCodec,
  pulledCustomers: partitionCodec,
};

function getCodec(field: string): FieldCodec<unknown> {
  return CODECS_BY_FIELD[field] ?? singleValueCodec;
}

/** Returns the entries that turn the stored form of previous into that of next. */
export function encodeChanges(
  previous: StoredFields,
  next: StoredFields,
): JsonEntries {
  const entries: JsonEntries = new Map();
  propertyCodec.getChangedParts(previous, next).forEach((value, field) =>
    getCodec(field)
      .getChangedParts(previous[field], value)
      .forEach((part, partName) =>
        entries.set(`${field}${PART_SEPARATOR}${partName}`, part),
      ),
  );
  return entries;
}

export function decodeFields(entries: JsonEntries): StoredFields {
  const partsByField = new Map<string, JsonEntries>();
  entries.forEach((part, key) => {
    const field = key.slice(0, key.indexOf(PART_SEPARATOR));
    const parts = partsByField.get(field) ?? new Map();
    partsByField.set(field, parts.set(key.slice(field.length + 1), part));
  });
  return Object.fromEntries(
    Array.from(partsByField, ([field, parts]) => [
      field,
      getCodec(field).joinParts(parts),
    ]),
  );
}
