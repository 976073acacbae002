import {findLowerBound} from '@counterfoil/domain/search';

export const PARTITION_COUNT = 256;

export interface TableRow {
  id: string;
}

/**
 * An immutable map from uuid to row. An update copies only the partitions that
 * it touches, so storage and indexes find the changes by comparing references.
 */
export interface Table<Row extends TableRow> {
  /** Shared by every version of one table. Indexes are cached under it. */
  readonly cacheKey: object;
  /** Each is sorted by id. */
  readonly partitions: readonly (readonly Row[])[];
}

/** previous is undefined for an added row, and next for a removed one. */
export type RowChangeListener<Row> = (
  previous: Row | undefined,
  next: Row | undefined,
) => void;

const EMPTY_PARTITION: readonly never[] = [];

/** The last two hexadecimal digits are evenly distributed in every uuid version. */
function getPartitionIndex(id: string): number {
  return Math.abs(parseInt(id.slice(-2), 16)) || 0;
}

/** Returns the index of the row with id or, if there is none, the index at which to insert it. */
function findRowIndex(rows: readonly TableRow[], id: string): number {
  return findLowerBound(rows, 'id', id);
}

function compareIds(left: TableRow, right: TableRow): number {
  return left.id < right.id ? -1 : 1;
}

export function getPartition<Row extends TableRow>(
  table: Table<Row> | undefined,
  partitionIndex: number,
): readonly Row[] {
  return table?.partitions[partitionIndex] ?? EMPTY_PARTITION;
}

/** getRows may return its rows in any order. */
export function createTableFromPartitions<Row extends TableRow>(
  getRows: (partitionIndex: number) => readonly Row[] | undefined,
): Table<Row> {
  return {
    cacheKey: {},
    partitions: Array.from(
      {length: PARTITION_COUNT},
      (_value, index) =>
        getRows(index)?.slice().sort(compareIds) ?? EMPTY_PARTITION,
    ),
  };
}

export function createTable<Row extends TableRow>(
  rows: Iterable<Row> = [],
): Table<Row> {
  return updateTable(
    createTableFromPartitions<Row>(() => undefined),
    rows,
  );
}

export function getRow<Row extends TableRow>(
  table: Table<Row>,
  id: string,
): Row | undefined {
  const rows = getPartition(table, getPartitionIndex(id));
  const row = rows[findRowIndex(rows, id)];
  return row?.id === id ? row : undefined;
}

export function getAllRows<Row extends TableRow>(table: Table<Row>): Row[] {
  return ([] as Row[]).concat(...table.partitions);
}

export function countRows(table: Table<TableRow>): number {
  return table.partitions.reduce((count, rows) => count + rows.length, 0);
}

/** Inserts or replaces upsertedRows, then deletes removedIds. Returns table itself when both are empty. */
export function updateTable<Row extends TableRow>(
  table: Table<Row>,
  upsertedRows: Iterable<Row>,
  removedIds: Iterable<string> = [],
): Table<Row> {
  const drafts = new Map<number, Row[]>();
  const getDraft = (id: string): Row[] => {
    const index = getPartitionIndex(id);
    let draft = drafts.get(index);
    if (!draft) {
      draft = getPartition(table, index).slice();
      drafts.set(index, draft);
    }
    return draft;
  };
  for (const row of upsertedRows) {
    const draft = getDraft(row.id);
    const index = findRowIndex(draft, row.id);
    if (draft[index]?.id === row.id) {
      draft[index] = row;
    } else {
      draft.splice(index, 0, row);
    }
  }
  for (const id of removedIds) {
    const draft = getDraft(id);
    const index = findRowIndex(draft, id);
    if (draft[index]?.id === id) {
      draft.splice(index, 1);
    }
  }
  if (drafts.size === 0) {
    return table;
  }
  const partitions = table.partitions.slice();
  drafts.forEach((draft, index) => {
    partitions[index] = draft;
  });
  return {cacheKey: table.cacheKey, partitions};
}

export function diffPartitions<Row extends TableRow>(
  previousRows: readonly Row[],
  nextRows: readonly Row[],
  onChange: RowChangeListener<Row>,
): void {
  if (previousRows === nextRows) {
    return;
  }
  let previousIndex = 0;
  let nextIndex = 0;
  while (previousIndex < previousRows.length || nextIndex < nextRows.length) {
    const previous = previousRows[previousIndex];
    const next = nextRows[nextIndex];
    if (previous === next || previous?.id === next?.id) {
      if (previous !== next) {
        onChange(previous, next);
      }
      previousIndex += 1;
      nextIndex += 1;
    } else if (previous && (!next || previous.id < next.id)) {
      onChange(previous, undefined);
      previousIndex += 1;
    } else {
      onChange(undefined, next);
      nextIndex += 1;
    }
  }
}

export function diffTables<Row extends TableRow>(
  previous: Table<Row> | undefined,
  next: Table<Row> | undefined,
  onChange: RowChangeListener<Row>,
): void {
  for (let index = 0; index < PARTITION_COUNT; index += 1) {
    diffPartitions(
      getPartition(previous, index),
      getPartition(next, index),
      onChange,
    );
  }
}
