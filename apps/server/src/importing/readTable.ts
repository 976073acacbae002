import {setImmediate} from 'node:timers/promises';
import {unescapeCsvCell} from '@counterfoil/domain/csv';
import {
  compareHeaderRows,
  findHeaderRow,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  type ImportKind,
  type SourceRow,
} from '@counterfoil/domain/importing';
import {HttpError} from '../http';
import {createTooManyRowsError} from './errors';
import {readCsv} from './readCsv';
import {readWorkbook, type Sheet} from './readWorkbook';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const ROWS_PER_EVENT_LOOP_TURN = 1000;

export interface SourceTable {
  sheetName: string | null;
  headers: string[];
  rows: SourceRow[];
}

function cleanCell(cell: string): string {
  const visibleText = cell.replace(
    /[\0\u200B\u200E\u200F\u202A-\u202E\uD800-\uDFFF]/gu,
    '',
  );
  return unescapeCsvCell(visibleText.normalize().replace(/\s+/g, ' ').trim());
}

function cleanRow(cells: string[]): string[] {
  const cleanCells = cells.map(cell => cell && cleanCell(cell));
  return cleanCells.slice(0, cleanCells.findLastIndex(Boolean) + 1);
}

/** False for an empty row, a line of dashes, and the header where a printed report repeats it. */
function isDataRow(cells: string[], headers: string[]): boolean {
  return cells.some(
    (cell, columnIndex) =>
      cell !== headers[columnIndex] && /[\p{L}\p{N}]/u.test(cell),
  );
}

async function readSheets(kind: ImportKind, bytes: Buffer): Promise<Sheet[]> {
  if (bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    return readWorkbook(bytes);
  }
  return bytes.length === 0
    ? []
    : [{name: null, table: await readCsv(kind, bytes)}];
}

/** Reads the header and the filled rows of a CSV file, or of the workbook's sheet with the most known headers. */
export async function readTable(
  kind: ImportKind,
  bytes: Buffer,
): Promise<SourceTable> {
  const [{name = null, table = [], rowIndex: headerIndex = 0} = {}] = (
    await readSheets(kind, bytes)
  )
    .map(sheet => ({...sheet, ...findHeaderRow(kind, sheet.table)}))
    .sort(compareHeaderRows);

  if (table.some(cells => cells.length > MAX_IMPORT_COLUMNS)) {
    throw new HttpError(
      413,
      'TOO_MANY_COLUMNS',
      `the file must have at most ${MAX_IMPORT_COLUMNS} columns`,
    );
  }
  const headers = (table[headerIndex] ?? []).map(cleanCell);
  const rows: SourceRow[] = [];
  for (let rowIndex = headerIndex + 1; rowIndex < table.length; rowIndex += 1) {
    const cells = cleanRow(table[rowIndex] ?? []);
    if (isDataRow(cells, headers)) {
      rows.push({rowNumber: rowIndex + 1, cells});
    }
    if (rowIndex % ROWS_PER_EVENT_LOOP_TURN === 0) {
      await setImmediate();
    }
  }
  if (rows.length > MAX_IMPORT_ROWS) {
    throw createTooManyRowsError();
  }
  if (rows.length === 0) {
    throw new HttpError(
      400,
      'EMPTY_FILE',
      'the file must have a header and at least one row',
    );
  }
  return {sheetName: name, headers, rows};
}
