// Runs in a worker thread, which Node loads without the build's TypeScript step.
import {serialize} from 'node:v8';
import {parentPort, workerData} from 'node:worker_threads';
import {unzipSync, zipSync} from 'fflate';
import readExcelFile from 'read-excel-file/universal';

const BATCH_ROW_COUNT = 500;

/**
 * Returns an uncompressed archive of the XML files, each cut off at its declared size.
 * Given compressed files, the reader starts a thread for each large one, and its Node entry point inflates without a limit.
 */
function inflateArchive(bytes) {
  const files = unzipSync(bytes, {
    filter: ({name}) => /\.(xml|rels)$/.test(name),
  });
  return zipSync(files, {level: 0});
}

function serializeRows(rows) {
  const batches = [];
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    batches.push(serialize(rows.slice(index, index + BATCH_ROW_COUNT)));
  }
  return batches;
}

const {bytes, maxCellCount} = workerData;
const sheets = await readExcelFile(inflateArchive(bytes));
const cellCount = sheets.reduce(
  (sum, {data}) => sum + data.length * (data[0]?.length ?? 0),
  0,
);
parentPort.postMessage(
  cellCount > maxCellCount
    ? null
    : sheets.map(({sheet, data}) => ({
        name: sheet,
        batches: serializeRows(data),
      })),
);
