import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundTaskScheduler} from './types';

/** The shortest interval that Android and iOS allow. */
const FETCH_INTERVAL_MINUTES = 15;

async function runAndFinish(
  task: () => Promise<unknown>,
  taskId: string,
): Promise<void> {
  try {
    await task();
  } finally {
    // The operating system throttles an app that leaves a task unfinished.
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundTaskScheduler: BackgroundTaskScheduler = {
  async schedule(task) {
    // On iOS, configure rejects when the user has switched Background App Refresh off.
    if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
      return;
    }
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runAndFinish(task, taskId),
      taskId => BackgroundFetch.finish(taskId),
    );
  },
};

/** Runs task on Android after the app has been terminated. Call it from the entry module. */
export function registerHeadlessTask(task: () => Promise<unknown>): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runAndFinish(task, taskId),
  );
}
