// Runs in a worker thread, which Node loads without the build's TypeScript step.
import {parentPort, workerData} from 'node:worker_threads';
import readExcelFile from 'read-excel-file/node';

const MEMORY_CHECK_INTERVAL_MS = 20;

const {bytes, maxBufferBytes, maxCellCount} = workerData;
// The archive is inflated into Buffers, which resourceLimits does not bound.
setInterval(() => {
  if (process.memoryUsage().arrayBuffers > maxBufferBytes) {
    parentPort.postMessage(null);
  }
}, MEMORY_CHECK_INTERVAL_MS).unref();

const sheets = await readExcelFile(Buffer.from(bytes));
const cellCount = sheets.reduce(
  (sum, {data}) => sum + data.length * (data[0]?.length ?? 0),
  0,
);
parentPort.postMessage(cellCount > maxCellCount ? null : sheets);
