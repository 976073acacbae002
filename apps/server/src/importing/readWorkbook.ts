import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_WORKBOOK_EXPANDED_BYTES,
} from '@counterfoil/domain/importing';
import {toDecimal} from '@counterfoil/domain/money';
import {unzipSync} from 'fflate';
import {WORKBOOK_WORKER_PATH} from '../paths';
import {iterateWithoutBlocking} from '../scheduling/iterateWithoutBlocking';
import {createUnreadableFileError, createWorkbookTooLargeError} from './errors';
import type {Sheet} from './Sheet';

// These bound a workbook whose declared sizes are false, or that has one cell far from A1.
const WORKER_HEAP_MB = 512;
/** An inflated file is held in pieces and whole, beside the archive. */
const MAX_BUFFER_BYTES = 3 * MAX_WORKBOOK_EXPANDED_BYTES;
const WORKER_TIMEOUT_MS = 120_000;
const MAX_CELL_COUNT = 10_000_000;

const WORKER_YOUNG_GENERATION_MB = 6;
const SPREADSHEET_PRECISION = 15;

interface WorkerSheet {
  sheet: string;
  data: (string | number | boolean | Date | null)[][];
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

function formatCell(value: WorkerSheet['data'][number][number]): string {
  if (value instanceof Date) {
    return (value.toJSON() ?? '').slice(0, 10);
  }
  return typeof value === 'number' ? formatNumber(value) : String(value ?? '');
}

/** Reads only the archive's directory. */
function getExpandedSize(bytes: Buffer): number {
  let expandedSize = 0;
  try {
    unzipSync(bytes, {
      filter: ({originalSize}) => {
        expandedSize += originalSize;
        return false;
      },
    });
  } catch {
    throw createUnreadableFileError();
  }
  return expandedSize;
}

/** Resolves to null when the workbook exceeds the worker's limits. */
async function parseInWorker(bytes: Buffer): Promise<WorkerSheet[] | null> {
  const worker = new Worker(WORKBOOK_WORKER_PATH, {
    workerData: {
      bytes,
      maxBufferBytes: MAX_BUFFER_BYTES,
      maxCellCount: MAX_CELL_COUNT,
    },
    resourceLimits: {
      maxOldGenerationSizeMb: WORKER_HEAP_MB,
      maxYoungGenerationSizeMb: WORKER_YOUNG_GENERATION_MB,
    },
    execArgv: [],
  });
  try {
    const [sheets] = await once(worker, 'message', {
      signal: AbortSignal.timeout(WORKER_TIMEOUT_MS),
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
export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const sheets =
    getExpandedSize(bytes) > MAX_WORKBOOK_EXPANDED_BYTES
      ? null
      : await parseInWorker(bytes);
  if (!sheets) {
    throw createWorkbookTooLargeError();
  }
  return sheets.map(({sheet, data}) => ({
    name: sheets.length > 1 ? sheet : null,
    firstRows: data
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map(cells => cells.map(formatCell)),
    async readRows(addRow) {
      for await (const cells of iterateWithoutBlocking(data)) {
        addRow(cells.map(formatCell));
      }
    },
  }));
}
