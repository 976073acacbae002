import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import readWorkbook from 'read-excel-file/node';
import {expect, it} from 'vitest';
import {waitUntil} from '../../../../test/support/server/waitUntil';
import {createXlsxStream} from './createXlsxStream';

function buildSheet(rowCount, onFinish = () => {}) {
  async function* generateRows() {
    try {
      for (let number = 1; number <= rowCount; number += 1) {
        yield number;
      }
    } finally {
      onFinish();
    }
  }
  return {
    title: 'Book',
    columns: [['Qty', 'number', String]],
    rows: generateRows(),
  };
}

it('continues in another worksheet at the row limit', async () => {
  const bytes = await buffer(createXlsxStream(buildSheet(4), 3));

  expect(await readWorkbook(bytes)).toEqual([
    {sheet: 'Book', data: [['Qty'], [1], [2]]},
    {sheet: 'Book 2', data: [['Qty'], [3], [4]]},
  ]);
});

it('stops reading rows when the stream is destroyed', async () => {
  let isFinished = false;
  const stream = createXlsxStream(
    buildSheet(Infinity, () => {
      isFinished = true;
    }),
  );
  await once(stream, 'readable');
  expect(isFinished).toBe(false);

  stream.destroy();

  await waitUntil(() => isFinished);
});
