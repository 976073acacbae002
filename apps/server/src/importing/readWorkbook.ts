import {once} from 'node:events';
import {deserialize} from 'node:v8';
import {Worker} from 'node:worker_threads';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_WORKBOOK_EXPANDED_BYTES,
  MEGABYTE,
} from '@counterfoil/domain/importing';
import {toDecimal} from '@counterfoil/domain/money';
import {unzipSync} from 'fflate';
import {WORKBOOK_WORKER_PATH} from '../paths';
import {iterateWithoutBlocking} from '../scheduling/iterateWithoutBlocking';
import {createUnreadableFileError, createWorkbookTooLargeError} from './errors';
import type {Sheet} from './Sheet';
import {WorkbookQueue} from './WorkbookQueue';

// These bound a workbook whose declared sizes are false, or that has one cell far from A1.
const WORKER_HEAP_MB = 512;
const BASE_TIMEOUT_MS = 15_000;
const TIMEOUT_MS_PER_MEGABYTE = 1000;
const MAX_CELL_COUNT = 10_000_000;

const WORKER_YOUNG_GENERATION_MB = 3;
const SPREADSHEET_PRECISION = 15;

const queue = new WorkbookQueue();

type CellValue = string | number | boolean | Date | null;

interface WorkerSheet {
  name: string;
  /** Serialized arrays of rows, which take a fraction of the rows' memory. */
  batches: Uint8Array[];
}

function formatNumber(value: number): string {
  if (
    Math.abs(value) >= 10 ** SPREADSHEET_PRECISION ||
    !Number.isFinite(value)
  ) {
    return value.toExponential();
  }
  const text = toDecimal(value.toPrecision(SPREADSHEET_PRECISION));
  // A numeric cell is never ambiguous. A fourth decimal place keeps 1.125 from also reading as 1,125.
  return /\.\d{3}$/.test(text) ? `${text}0` : text;
}

function formatCell(value: CellValue): string {
  if (value instanceof Date) {
    return (value.toJSON() ?? '').slice(0, 10);
  }
  return typeof value === 'number' ? formatNumber(value) : String(value ?? '');
}

function* decodeRows(
  batches: Uint8Array[],
  maxRowCount = Infinity,
): Generator<string[]> {
  let rowCount = 0;
  for (const batch of batches) {
    for (const cells of deserialize(batch) as CellValue[][]) {
      yield cells.map(formatCell);
      rowCount += 1;
      if (rowCount === maxRowCount) {
        return;
      }
    }
  }
}

/** Reads only the archive's directory. */
function getExpandedSize(bytes: Buffer): number {
  let expandedSize = 0;
  try {
    unzipSync(bytes, {
      filter: ({size, originalSize}) => {
        // An uncompressed file is copied by its stored size.
        expandedSize += Math.max(size, originalSize);
        return false;
      },
    });
  } catch {
    throw createUnreadableFileError();
  }
  return expandedSize;
}

/** Resolves to null when the workbook exceeds the worker's limits. */
async function parseInWorker(
  bytes: Buffer,
  expandedSize: number,
): Promise<WorkerSheet[] | null> {
  const timeoutMs =
    BASE_TIMEOUT_MS +
    Math.ceil(expandedSize / MEGABYTE) * TIMEOUT_MS_PER_MEGABYTE;
  const worker = new Worker(WORKBOOK_WORKER_PATH, {
    workerData: {bytes, maxCellCount: MAX_CELL_COUNT},
    resourceLimits: {
      maxOldGenerationSizeMb: WORKER_HEAP_MB,
      maxYoungGenerationSizeMb: WORKER_YOUNG_GENERATION_MB,
    },
    execArgv: [],
  });
  try {
    const [sheets] = await once(worker, 'message', {
      signal: AbortSignal.timeout(timeoutMs),
    });
    return sheets as WorkerSheet[] | null;
  } catch (error) {
    const {code} = error as NodeJS.ErrnoException;
    if (code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR') {
      return null;
    }
    throw createUnreadableFileError();
  } finally {
    await worker.terminate();
  }
}

/** Parses off the main thread, so that pushes are answered meanwhile. */
export async function readWorkbook(
  storeId: string,
  bytes: Buffer,
): Promise<Sheet[]> {
  const expandedSize = getExpandedSize(bytes);
  const sheets =
    expandedSize > MAX_WORKBOOK_EXPANDED_BYTES
      ? null
      : await queue.runTask(storeId, expandedSize, () =>
          parseInWorker(bytes, expandedSize),
        );
  if (!sheets) {
    throw createWorkbookTooLargeError();
  }
  return sheets.map(({name, batches}) => ({
    name: sheets.length > 1 ? name : null,
    firstRows: [...decodeRows(batches, HEADER_SEARCH_ROW_COUNT)],
    async readRows(addRow) {
      for await (const cells of iterateWithoutBlocking(decodeRows(batches))) {
        addRow(cells);
      }
    },
  }));
}
