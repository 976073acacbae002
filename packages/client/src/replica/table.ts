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
  readonly partitions: readonly (readonly Row[])[];
}

/** previous is undefined for an added row, and next for a removed one. */
export type RowChangeListener<Row> = (
  previous: Row | undefined,
  next: Row | undefined,
) => void;

const EMPTY_PARTITION: readonly never[] = [];
const rowMaps = new WeakMap<readonly TableRow[], Map<string, TableRow>>();

/** The last two hexadecimal digits are evenly distributed in every uuid version. */
function getPartitionIndex(id: string): number {
  return Math.abs(parseInt(id.slice(-2), 16)) || 0;
}

function getRowMap<Row extends TableRow>(
  partition: readonly Row[],
): ReadonlyMap<string, Row> {
  let rowMap = rowMaps.get(partition);
  if (!rowMap) {
    rowMap = new Map();
    for (const row of partition) {
      rowMap.set(row.id, row);
    }
    rowMaps.set(partition, rowMap);
  }
  return rowMap as Map<string, Row>;
}

export function getPartition<Row extends TableRow>(
  table: Table<Row> | undefined,
  partitionIndex: number,
): readonly Row[] {
  return table?.partitions[partitionIndex] ?? EMPTY_PARTITION;
}

export function createTableFromPartitions<Row extends TableRow>(
  getRows: (partitionIndex: number) => readonly Row[] | undefined,
): Table<Row> {
  return {
    cacheKey: {},
    partitions: Array.from(
      {length: PARTITION_COUNT},
      (_value, index) => getRows(index) ?? EMPTY_PARTITION,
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
  return getRowMap(getPartition(table, getPartitionIndex(id))).get(id);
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
  const drafts = new Map<number, Map<string, Row>>();
  const getDraft = (id: string): Map<string, Row> => {
    const index = getPartitionIndex(id);
    let draft = drafts.get(index);
    if (!draft) {
      draft = new Map(getRowMap(getPartition(table, index)));
      drafts.set(index, draft);
    }
    return draft;
  };
  for (const row of upsertedRows) {
    getDraft(row.id).set(row.id, row);
  }
  for (const id of removedIds) {
    getDraft(id).delete(id);
  }
  if (drafts.size === 0) {
    return table;
  }
  const partitions = table.partitions.slice();
  drafts.forEach((draft, index) => {
    const partition = Array.from(draft.values());
    rowMaps.set(partition, draft);
    partitions[index] = partition;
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
  const previousById = getRowMap(previousRows);
  for (const next of nextRows) {
    const previous = previousById.get(next.id);
    if (previous !== next) {
      onChange(previous, next);
    }
  }
  for (const previous of previousRows) {
    if (!getRowMap(nextRows).has(previous.id)) {
      onChange(previous, undefined);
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
