import {createMutex} from './createMutex';

/**
 * Runs task one call at a time. Calls that wait together share one run, so each
 * caller gets the result of a run that started after its call.
 */
export function coalesceCalls<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  const runExclusively = createMutex();
  let queuedRun: Promise<Result> | null = null;
  return () => {
    queuedRun ??= runExclusively(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
