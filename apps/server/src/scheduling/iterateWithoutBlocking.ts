import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

/** A push waits for at most one slice in each of its four event loop turns. */
const TIME_SLICE_MS = 1;

/** Yields values, and lets other requests run whenever producing and consuming them has taken a time slice. */
export async function* iterateWithoutBlocking<Value>(
  values: AsyncIterable<Value> | Iterable<Value>,
): AsyncGenerator<Value> {
  let deadline = performance.now() + TIME_SLICE_MS;
  for await (const value of values) {
    yield value;
    if (performance.now() > deadline) {
      await yieldToEventLoop();
      deadline = performance.now() + TIME_SLICE_MS;
    }
  }
}
