import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {
  compareHeaderRows,
  findHeaderRow,
  HEADER_SEARCH_ROW_COUNT,
  MAX_IMPORT_ROWS,
  type ImportKind,
} from '@counterfoil/domain/importing';
import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import Papa from 'papaparse';
import {HttpError} from '../http';
import {createTooManyRowsError, createUnreadableFileError} from './errors';

const ENCODINGS = [
  'ascii',
  'utf-8',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'windows-1252',
];
const DELIMITERS = [',', ';', '\t', '|'];
const SLICE_LENGTH = 128 * 1024;
// A spreadsheet can save every one of its empty rows.
const MAX_SPREADSHEET_ROWS = 1_048_576;

function decodeText(bytes: Buffer): string {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding) {
    throw createUnreadableFileError();
  }
  return iconv.decode(bytes, encoding);
}

/** Papa Parse guesses from field counts, which a title row or decimal commas mislead. Known headers do not. */
function chooseDelimiter(kind: ImportKind, text: string): string | undefined {
  return DELIMITERS.map(delimiter => {
    const {data} = Papa.parse<string[]>(text.slice(0, SLICE_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return {delimiter, ...findHeaderRow(kind, data)};
  }).sort(compareHeaderRows)[0]?.delimiter;
}

/** Yields to the event loop between slices, so that pushes are answered meanwhile. */
async function* sliceText(text: string): AsyncGenerator<string> {
  for (let offset = 0; offset < text.length; offset += SLICE_LENGTH) {
    yield await setImmediate(text.slice(offset, offset + SLICE_LENGTH));
  }
}

export function readCsv(kind: ImportKind, bytes: Buffer): Promise<string[][]> {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const input = Readable.from(sliceText(text));
  const table: string[][] = [];
  let filledRowCount = 0;

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(input, {
      delimiter: chooseDelimiter(kind, text),
      newline: '\n',
      step: ({data: cells, errors}) => {
        if (errors.length > 0) {
          throw new HttpError(
            400,
            'UNBALANCED_QUOTE',
            `row ${table.length + 1} has an unbalanced quotation mark`,
          );
        }
        const isFilled = cells.some(Boolean);
        filledRowCount += Number(isFilled);
        if (
          filledRowCount > MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT ||
          table.length > MAX_SPREADSHEET_ROWS
        ) {
          throw createTooManyRowsError();
        }
        table.push(isFilled ? cells : []);
      },
      complete: () => resolve(table),
      error: reject,
    });
  });
}
