import {MEGABYTE} from '@counterfoil/domain/importing';
import pLimit from 'p-limit';
import {KeyedQueue} from '../scheduling/KeyedQueue';

/** About 10,000 rows of nine columns. */
export const MAX_SMALL_WORKBOOK_BYTES = 4 * MEGABYTE;

/**
 * Runs one small and one large workbook at a time, because the reader takes four to five times
 * expandedSize in memory. A store has at most one task in those queues, so stores alternate.
 */
export class WorkbookQueue {
  private readonly storeQueue = new KeyedQueue();
  private readonly runSmallTask = pLimit(1);
  private readonly runLargeTask = pLimit(1);

  runTask<Result>(
    storeId: string,
    expandedSize: number,
    task: () => Promise<Result>,
  ): Promise<Result> {
    return this.storeQueue.runTask(storeId, () =>
      expandedSize > MAX_SMALL_WORKBOOK_BYTES
        ? this.runLargeTask(task)
        : this.runSmallTask(task),
    );
  }
}
