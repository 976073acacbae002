import type {Unsubscribe} from '../../platform';
import {PARTITION_COUNT, type Replica} from '../../replica';
import type {AppThunk} from '../../store';
import {
  getCustomerSearchIndex,
  getItemsByCodeHash,
  getItemSearchIndex,
} from './catalogIndexes';

const PARTITIONS_PER_STEP = 8;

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

const STEPS: Step[] = [
  ...createIndexSteps(({items}, count) => getItemsByCodeHash(items, count)),
  ...createIndexSteps(({items}, count) => getItemSearchIndex(items, count)),
  ({items}) => getItemSearchIndex(items).search('', {limit: 1}),
  ...createIndexSteps(({customers}, count) =>
    getCustomerSearchIndex(customers, count),
  ),
  ({customers}) => getCustomerSearchIndex(customers).search('', {limit: 1}),
];

/** Builds the indexes in short steps, so that neither start-up nor the first scan or keystroke waits for them. */
export function warmUpIndexes(): AppThunk<Unsubscribe> {
  return (_dispatch, getState, {clock}) => {
    let cancelTimer: Unsubscribe | undefined;
    const scheduleStep = (stepIndex: number): void => {
      const runStep = STEPS[stepIndex];
      if (runStep) {
        cancelTimer = clock.setTimer(() => {
          runStep(getState().replica);
          scheduleStep(stepIndex + 1);
        }, 0);
      }
    };
    scheduleStep(0);
    return () => cancelTimer?.();
  };
}
