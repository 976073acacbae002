import {expect, it, onTestFinished, vi} from 'vitest';
import {iterateWithoutBlocking} from './iterateWithoutBlocking';

it.each([
  [0, ['a', 'b']],
  [5, ['a', 'other task', 'b']],
])('with %i ms of work per value, gives %j', async (durationMs, expected) => {
  vi.useFakeTimers({toFake: ['performance']});
  onTestFinished(() => void vi.useRealTimers());
  const events = [];
  setImmediate(() => events.push('other task'));

  for await (const value of iterateWithoutBlocking(['a', 'b'])) {
    events.push(value);
    vi.advanceTimersByTime(durationMs);
  }
  expect(events).toEqual(expected);
});
