import {setImmediate} from 'node:timers/promises';
import {expect, it} from 'vitest';
import {MAX_SMALL_WORKBOOK_BYTES, WorkbookQueue} from './WorkbookQueue';

const LARGE_SIZE = MAX_SMALL_WORKBOOK_BYTES + 1;

/** Returns the store ids in the order in which their tasks finished. The first task takes longest. */
async function runUploads(uploads) {
  const queue = new WorkbookQueue();
  const finishedStoreIds = [];
  await Promise.all(
    uploads.map(([storeId, expandedSize], index) =>
      queue.runTask(storeId, expandedSize, async () => {
        if (index === 0) {
          await setImmediate();
        }
        finishedStoreIds.push(storeId);
      }),
    ),
  );
  return finishedStoreIds;
}

it.each([MAX_SMALL_WORKBOOK_BYTES, LARGE_SIZE])(
  'reads workbooks of %i bytes one at a time',
  async size => {
    expect(
      await runUploads([
        ['A', size],
        ['B', size],
      ]),
    ).toEqual(['A', 'B']);
  },
);

it("reads a small workbook while another store's large one is being read", async () => {
  expect(
    await runUploads([
      ['A', LARGE_SIZE],
      ['B', MAX_SMALL_WORKBOOK_BYTES],
    ]),
  ).toEqual(['B', 'A']);
});

it("reads another store's workbook before a store's second one", async () => {
  expect(
    await runUploads([
      ['A', LARGE_SIZE],
      ['A', LARGE_SIZE],
      ['B', LARGE_SIZE],
    ]),
  ).toEqual(['A', 'B', 'A']);
});
