import type {Readable} from 'node:stream';
import {countDaysBetween} from '@counterfoil/domain/dates';
import {createZipStream} from '../exports/download';
import {escapeXml, XML_DECLARATION} from '../xml/formatXml';
import type {CellType, Sheet, SheetColumn} from './Sheet';
import {
  formatPackageParts,
  SPREADSHEET_NAMESPACE,
  STYLE_INDEXES,
} from './xlsxParts';

/** Excel's limit, with the header row. */
const MAX_ROWS_PER_WORKSHEET = 1_048_576;
/** The day whose serial number is 0. */
const EXCEL_EPOCH = '1899-12-30';
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const COLUMN_WIDTHS: Record<CellType, number> = {
  text: 26,
  date: 13,
  amount: 17,
  number: 13,
};

type Cell = [type: CellType | 'header', value: string | null | undefined];

function formatCell([type, value]: Cell, reference: string): string {
  if (!value) {
    return '';
  }
  const attributes = `r="${reference}" s="${STYLE_INDEXES[type]}"`;
  if (type === 'text' || type === 'header') {
    // An inline string is never evaluated as a formula.
    return `<c ${attributes} t="inlineStr"><is><t>${escapeXml(value)}</t></is></c>`;
  }
  const number = type === 'date' ? countDaysBetween(EXCEL_EPOCH, value) : value;
  return `<c ${attributes}><v>${number}</v></c>`;
}

function formatRow(cells: Cell[], rowNumber: number): string {
  const content = cells.map((cell, index) =>
    formatCell(cell, COLUMN_LETTERS.charAt(index) + rowNumber),
  );
  return `<row r="${rowNumber}">${content.join('')}</row>`;
}

function formatWorksheetStart<Row>(columns: SheetColumn<Row>[]): string {
  const widths = columns.map(
    ([, type], index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${COLUMN_WIDTHS[type]}" customWidth="1"/>`,
  );
  const headerCells = columns.map(([header]): Cell => ['header', header]);
  return `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${widths.join('')}</cols>
    <sheetData>${formatRow(headerCells, 1)}`;
}

/** Streams a workbook of at most 26 columns. Rows that do not fit in one worksheet continue in the next. */
export function createXlsxStream<Row>(
  {title, columns, rows}: Sheet<Row>,
  maxRowsPerWorksheet = MAX_ROWS_PER_WORKSHEET,
): Readable {
  return createZipStream(async addEntry => {
    const iterator = rows[Symbol.asyncIterator]();
    let nextRow = await iterator.next();

    async function* generateWorksheet(): AsyncGenerator<string> {
      yield formatWorksheetStart(columns);
      let rowCount = 1;
      while (!nextRow.done && rowCount < maxRowsPerWorksheet) {
        const row = nextRow.value;
        rowCount += 1;
        yield formatRow(
          columns.map(([, type, getValue]) => [type, getValue(row)]),
          rowCount,
        );
        nextRow = await iterator.next();
      }
      yield '</sheetData></worksheet>';
    }

    const sheetNames: string[] = [];
    try {
      do {
        const sheetNumber = sheetNames.length + 1;
        sheetNames.push(sheetNumber === 1 ? title : `${title} ${sheetNumber}`);
        await addEntry(
          `xl/worksheets/sheet${sheetNumber}.xml`,
          generateWorksheet(),
        );
      } while (!nextRow.done);
    } finally {
      await iterator.return?.();
    }
    for (const [path, xml] of Object.entries(formatPackageParts(sheetNames))) {
      await addEntry(path, [XML_DECLARATION + xml]);
    }
  });
}
