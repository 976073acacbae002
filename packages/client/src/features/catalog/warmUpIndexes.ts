import type {Unsubscribe} from '../../platform';
import {PARTITION_COUNT, type Replica} from '../../replica';
import type {AppThunk} from '../../store';
import {
  getCategoryCounts,
  getCustomerSearchIndex,
  getItemsByCodeHash,
  getItemSearchIndex,
} from './catalogIndexes';

/** Without it, the steps would take turns with the rendering of the first screen. */
export const WARM_UP_DELAY_MS = 1000;
const PARTITIONS_PER_STEP = 8;
const PARTITIONS_PER_SORT = 32;

type Step = (replica: Replica) => unknown;

function createIndexSteps(
  buildIndex: (replica: Replica, partitionCount: number) => unknown,
): Step[] {
  return Array.from(
    {length: PARTITION_COUNT / PARTITIONS_PER_STEP},
    (_value, index): Step =>
      replica =>
        buildIndex(replica, (index + 1) * PARTITIONS_PER_STEP),
  );
}

function createSearchIndexSteps(
  getIndex: (
    replica: Replica,
    partitionCount: number,
  ) => {applyChanges(): void},
): Step[] {
  return createIndexSteps((replica, partitionCount) => {
    const index = getIndex(replica, partitionCount);
    if (partitionCount % PARTITIONS_PER_SORT === 0) {
      index.applyChanges();
    }
  });
}

const STEPS: Step[] = [
  ...createIndexSteps(({items}, count) => getItemsByCodeHash(items, count)),
  ...createSearchIndexSteps(({items}, count) =>
    getItemSearchIndex(items, count),
  ),
  ...createSearchIndexSteps(({customers}, count) =>
    getCustomerSearchIndex(customers, count),
  ),
  ...createIndexSteps(({items}, count) => getCategoryCounts(items, count)),
];

/** Builds the indexes in short steps, so that neither start-up nor the first scan or keystroke waits for them. */
export function warmUpIndexes(): AppThunk<Unsubscribe> {
  return (_dispatch, getState, {clock}) => {
    let cancelTimer: Unsubscribe | undefined;
    const scheduleStep = (stepIndex: number, delayMs = 0): void => {
      const runStep = STEPS[stepIndex];
      if (runStep) {
        cancelTimer = clock.setTimer(() => {
          runStep(getState().replica);
          scheduleStep(stepIndex + 1);
        }, delayMs);
      }
    };
    scheduleStep(0, WARM_UP_DELAY_MS);
    return () => cancelTimer?.();
  };
}
