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
import {readWorkbook} from './readWorkbook';
import {CHUNK_ROW_COUNT} from './repository';
import type {Sheet} from './Sheet';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
// A spreadsheet can save every one of its empty rows.
const MAX_SPREADSHEET_ROWS = 1_048_576;
const SAMPLE_ROW_COUNT = 10_000;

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

async function readSheets(
  storeId: string,
  kind: ImportKind,
  bytes: Buffer,
): Promise<Sheet[]> {
  if (bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    return readWorkbook(storeId, bytes);
  }
  return bytes.length === 0 ? [] : [await readCsv(kind, bytes)];
}

function encodeChunk(rows: SourceRow[]): Buffer {
  return Buffer.from(JSON.stringify(rows));
}

/** Collects the filled rows below a sheet's header. It keeps them as JSON, which takes a fraction of the memory. */
class SourceTable {
  rowCount = 0;
  /** The first rows, and each later row that is the first to fill a column. */
  readonly sample: string[][] = [];
  private readonly filledColumns = new Set<number>();
  private readonly fullChunks: Buffer[] = [];
  private lastChunk: SourceRow[] = [];
  private rowNumber = 0;

  constructor(
    readonly sheetName: string | null,
    readonly headers: string[],
    private readonly headerRowNumber: number,
  ) {}

  addRow(rawCells: string[]): void {
    if (rawCells.length > MAX_IMPORT_COLUMNS && rawCells.some(Boolean)) {
      throw new HttpError(
        413,
        'TOO_MANY_COLUMNS',
        `the file must have at most ${MAX_IMPORT_COLUMNS} columns`,
      );
    }
    this.rowNumber += 1;
    const cells = cleanRow(rawCells);
    if (
      this.rowNumber > this.headerRowNumber &&
      isDataRow(cells, this.headers)
    ) {
      this.addDataRow(cells);
    }
    if (
      this.rowCount > MAX_IMPORT_ROWS ||
      this.rowNumber > MAX_SPREADSHEET_ROWS
    ) {
      throw createTooManyRowsError();
    }
  }

  /** Returns the rows as JSON arrays of CHUNK_ROW_COUNT. */
  getChunks(): Buffer[] {
    return [...this.fullChunks, encodeChunk(this.lastChunk)];
  }

  private addDataRow(cells: string[]): void {
    if (this.lastChunk.length === CHUNK_ROW_COUNT) {
      this.fullChunks.push(encodeChunk(this.lastChunk));
      this.lastChunk = [];
    }
    this.lastChunk.push({rowNumber: this.rowNumber, cells});
    this.rowCount += 1;

    const filledColumnCount = this.filledColumns.size;
    cells.forEach((cell, index) => cell && this.filledColumns.add(index));
    if (
      this.rowCount <= SAMPLE_ROW_COUNT ||
      this.filledColumns.size > filledColumnCount
    ) {
      this.sample.push(cells);
    }
  }
}

/** Reads the header and the filled rows of a CSV file, or of the workbook's sheet with the most known headers. */
export async function readTable(
  storeId: string,
  kind: ImportKind,
  bytes: Buffer,
): Promise<SourceTable> {
  const [{name = null, firstRows = [], rowIndex = 0, readRows} = {}] = (
    await readSheets(storeId, kind, bytes)
  )
    .map(sheet => ({...sheet, ...findHeaderRow(kind, sheet.firstRows)}))
    .sort(compareHeaderRows);
  const headers = (firstRows[rowIndex] ?? []).map(cleanCell);
  const table = new SourceTable(name, headers, rowIndex + 1);
  await readRows?.(cells => table.addRow(cells));
  if (table.rowCount === 0) {
    throw new HttpError(
      400,
      'EMPTY_FILE',
      'the file must have a header and at least one row',
    );
  }
  return table;
}
