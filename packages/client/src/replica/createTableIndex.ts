import {
  diffPartitions,
  getPartition,
  PARTITION_COUNT,
  type Table,
  type TableRow,
} from './table';

interface CachedIndex<Row extends TableRow, Index> {
  index: Index;
  indexedPartitions: (readonly Row[])[];
  indexedTable: Table<Row> | null;
}

/** A partitionCount below PARTITION_COUNT indexes only that many partitions, to spread a first build over time. */
export type IndexGetter<Row extends TableRow, Index> = (
  table: Table<Row>,
  partitionCount?: number,
) => Index;

/**
 * Memoizes a mutable index of a table. Each call applies only the rows that
 * differ from the previous call's version, so a result is valid until the next call.
 */
export function createTableIndex<Row extends TableRow, Index>(
  createIndex: () => Index,
  applyChange: (
    index: Index,
    previous: Row | undefined,
    next: Row | undefined,
  ) => void,
): IndexGetter<Row, Index> {
  const cache = new WeakMap<object, CachedIndex<Row, Index>>();
  return (table, partitionCount = PARTITION_COUNT) => {
    const cached = cache.get(table.cacheKey) ?? {
      index: createIndex(),
      indexedPartitions: [],
      indexedTable: null,
    };
    if (cached.indexedTable !== table) {
      for (let index = 0; index < partitionCount; index += 1) {
        const partition = getPartition(table, index);
        diffPartitions(
          cached.indexedPartitions[index] ?? [],
          partition,
          (previous, next) => applyChange(cached.index, previous, next),
        );
        cached.indexedPartitions[index] = partition;
      }
      cached.indexedTable = partitionCount === PARTITION_COUNT ? table : null;
      cache.set(table.cacheKey, cached);
    }
    return cached.index;
  };
}

/** Adds delta to the count of key, and deletes a key whose count reaches 0. */
export function addToCount(
  counts: Map<string, number>,
  key: string,
  delta: number,
): void {
  const count = (counts.get(key) ?? 0) + delta;
  if (count === 0) {
    counts.delete(key);
  } else {
    counts.set(key, count);
  }
}
