import {isUtf8} from 'node:buffer';
import {Readable} from 'node:stream';
import {
  compareHeaderRows,
  findHeaderRow,
  HEADER_SEARCH_ROW_COUNT,
  type ImportKind,
} from '@counterfoil/domain/importing';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {HttpError} from '../http';
import {iterateWithoutBlocking} from '../scheduling/iterateWithoutBlocking';
import {createUnreadableFileError} from './errors';
import type {Sheet} from './Sheet';

const ENCODINGS = [
  'ascii',
  'utf-8',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'windows-1252',
];
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 128 * 1024;
const SLICE_LENGTH = 16 * 1024;

async function decodeText(bytes: Buffer): Promise<string> {
  // Detection takes more than ten times the file's size in memory. UTF-16 and binary files contain NUL.
  if (isUtf8(bytes) && !bytes.includes(0)) {
    return iconv.decode(bytes, 'utf-8');
  }
  // Loaded on demand, because its models stay in the heap.
  const {chardet} = await import('jschardet');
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
function chooseDelimiter(
  kind: ImportKind,
  text: string,
): {delimiter: string; firstRows: string[][]} | undefined {
  return DELIMITERS.map(delimiter => {
    const {data} = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return {delimiter, firstRows: data, ...findHeaderRow(kind, data)};
  }).sort(compareHeaderRows)[0];
}

function* sliceText(text: string): Generator<string> {
  for (let offset = 0; offset < text.length; offset += SLICE_LENGTH) {
    yield text.slice(offset, offset + SLICE_LENGTH);
  }
}

function parseRows(
  text: string,
  delimiter: string | undefined,
  addRow: (cells: string[]) => void,
): Promise<void> {
  let rowNumber = 0;
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(
      Readable.from(iterateWithoutBlocking(sliceText(text))),
      {
        delimiter,
        newline: '\n',
        step: ({data: cells, errors}) => {
          rowNumber += 1;
          if (errors.length > 0) {
            throw new HttpError(
              400,
              'UNBALANCED_QUOTE',
              `row ${rowNumber} has an unbalanced quotation mark`,
            );
          }
          addRow(cells);
        },
        complete: () => resolve(),
        error: reject,
      },
    );
  });
}

export async function readCsv(kind: ImportKind, bytes: Buffer): Promise<Sheet> {
  const text = (await decodeText(bytes)).replace(/\r\n?/g, '\n');
  const {delimiter, firstRows = []} = chooseDelimiter(kind, text) ?? {};
  return {
    name: null,
    firstRows,
    readRows: addRow => parseRows(text, delimiter, addRow),
  };
}
