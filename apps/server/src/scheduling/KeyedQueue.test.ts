import {setTimeout as sleep} from 'node:timers/promises';
import {expect, it} from 'vitest';
import {KeyedQueue} from './KeyedQueue';

it('runs the tasks of one key in order, and those of another key meanwhile', async () => {
  const queue = new KeyedQueue();
  const events = [];
  await Promise.all([
    queue.runTask('a', async () => events.push(await sleep(1, 'a1'))),
    queue.runTask('a', async () => events.push('a2')),
    queue.runTask('b', async () => events.push('b1')),
  ]);
  expect(events).toEqual(['b1', 'a1', 'a2']);
});

it('runs the next task after one fails', async () => {
  const queue = new KeyedQueue();
  const failing = queue.runTask('a', () => Promise.reject(new Error('failed')));
  const next = queue.runTask('a', async () => 'result');
  await expect(failing).rejects.toThrow('failed');
  expect(await next).toBe('result');
});
