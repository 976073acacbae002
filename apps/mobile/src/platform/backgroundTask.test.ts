import BackgroundFetch from 'react-native-background-fetch';
import {backgroundTaskScheduler, registerHeadlessTask} from './backgroundTask';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  status: jest.fn(),
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);
});

async function scheduleTask(task) {
  await backgroundTaskScheduler.schedule(task);
  const [[options, onEvent, onTimeout]] = BackgroundFetch.configure.mock.calls;
  return {options, onEvent, onTimeout};
}

it('schedules a task that survives termination and a reboot', async () => {
  const {options} = await scheduleTask(jest.fn());
  expect(options).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

it('finishes a task only after it settles, even when it rejects', async () => {
  const {onEvent} = await scheduleTask(() =>
    Promise.reject(new Error('disk full')),
  );
  const pendingRun = onEvent('task-1');
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  await expect(pendingRun).rejects.toThrow('disk full');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('finishes a task on timeout', async () => {
  const {onTimeout} = await scheduleTask(jest.fn());
  onTimeout('task-1');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('schedules nothing when background refresh is denied', async () => {
  BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_DENIED);
  await backgroundTaskScheduler.schedule(jest.fn());
  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

it.each([
  {timeout: false, runCount: 1},
  {timeout: true, runCount: 0},
])(
  'finishes a headless event with timeout $timeout after $runCount runs',
  async ({timeout, runCount}) => {
    const task = jest.fn();
    registerHeadlessTask(task);
    const [[onEvent]] = BackgroundFetch.registerHeadlessTask.mock.calls;
    await onEvent({taskId: 'task-1', timeout});
    expect(task).toHaveBeenCalledTimes(runCount);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  },
);
