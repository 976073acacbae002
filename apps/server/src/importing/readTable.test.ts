import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {
  MAX_IMPORT_ROWS,
  MAX_WORKBOOK_EXPANDED_BYTES,
} from '@counterfoil/domain/importing';
import {zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {expect, it} from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import {ZipFile} from 'yazl';
import {readTable} from './readTable';

const CLEAN_FILE = 'Barcode,Name,Price\n054028367911,Ching’s Café,20.50\n';
const CLEAN_TABLE = [
  ['Barcode', 'Name', 'Price'],
  ['054028367911', 'Ching’s Café', '20.50'],
];

async function readRows(content) {
  const table = await readTable('items', Buffer.from(content));
  return {
    ...table,
    rows: table.getChunks().flatMap(chunk => JSON.parse(chunk)),
  };
}

async function readCells(content) {
  const {headers, rows} = await readRows(content);
  return [headers, ...rows.map(row => row.cells)];
}

it.each([
  ['no change', CLEAN_FILE],
  ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
  ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['CR', CLEAN_FILE.replaceAll('\n', '\r')],
  ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
  ["Excel's separator hint", `sep=;\n${CLEAN_FILE.replaceAll(',', ';')}`],
  ['Windows-1252', iconv.encode(CLEAN_FILE, 'windows-1252')],
  ['UTF-16 and tabs', iconv.encode(CLEAN_FILE.replaceAll(',', '\t'), 'utf-16')],
  ['a title and empty rows', `Item list, January\n\n${CLEAN_FILE},,\n\n`],
  ['spaces around cells', CLEAN_FILE.replaceAll(',', '\u00A0, ')],
  ['a line of dashes', `${CLEAN_FILE}-----,-----\n`],
  ['a repeated header', `${CLEAN_FILE}Barcode,Name,Price\n`],
])('reads a file with %s as the clean file', async (_change, content) => {
  expect(await readCells(content)).toEqual(CLEAN_TABLE);
});

it('keeps doubled quotation marks and Devanagari', async () => {
  const table = await readCells('Name,Price\n"Scale 12"" steel",40\nचावल,60');
  expect(table.map(([name]) => name)).toEqual([
    'Name',
    'Scale 12" steel',
    'चावल',
  ]);
});

it('numbers rows as a spreadsheet does', async () => {
  const {rows} = await readRows('Title\n\nName,Price\n\nTea,10');
  expect(rows).toEqual([{rowNumber: 5, cells: ['Tea', '10']}]);
});

it("reads a workbook's numbers without binary error or exponent", async () => {
  const bytes = await writeWorkbook([
    ['Barcode', 'Name', 'Price'],
    [8901234567890, 'Tea', 0.1 + 0.2],
  ]).toBuffer();
  expect((await readCells(bytes))[1]).toEqual(['8901234567890', 'Tea', '0.3']);
});

it('reads the sheet that has the most known headers', async () => {
  const bytes = await writeWorkbook([
    {sheet: 'Read me', data: [['Fill in the next sheet']]},
    {sheet: 'Stock', data: CLEAN_TABLE},
  ]).toBuffer();
  expect(await readTable('items', bytes)).toMatchObject({
    sheetName: 'Stock',
    headers: CLEAN_TABLE[0],
  });
});

it('refuses a workbook that expands past the limit', async () => {
  const sheet = new Uint8Array(MAX_WORKBOOK_EXPANDED_BYTES + 1);
  const bytes = zipSync({'xl/worksheets/sheet1.xml': sheet}, {level: 1});
  await expect(readCells(bytes)).rejects.toMatchObject({
    code: 'WORKBOOK_TOO_LARGE',
  });
});

it('refuses a workbook that expands past its declared size and the limit', async () => {
  const zip = new ZipFile();
  const block = Buffer.alloc(MAX_WORKBOOK_EXPANDED_BYTES / 100);
  zip.addReadStream(
    Readable.from(Array(330).fill(block)),
    'xl/worksheets/sheet1.xml',
    {compressionLevel: 1},
  );
  zip.end();
  const bytes = await buffer(zip.outputStream);
  // The uncompressed size is at offset 24 of the central directory header.
  bytes.writeUInt32LE(1000, bytes.lastIndexOf('PK\x01\x02') + 24);
  await expect(readCells(bytes)).rejects.toMatchObject({
    code: 'WORKBOOK_TOO_LARGE',
  });
});

it.each([
  ['EMPTY_FILE', 'no bytes', ''],
  ['EMPTY_FILE', 'only a header', 'Name,Price\n'],
  [
    'UNREADABLE_FILE',
    'an old Excel file',
    Buffer.from(`d0cf11e0a1b11ae1${'00'.repeat(500)}`, 'hex'),
  ],
  [
    'UNREADABLE_FILE',
    'a ZIP archive that is no workbook',
    zipSync({'a.txt': new Uint8Array(1)}),
  ],
  ['TOO_MANY_COLUMNS', '300 columns', `Name${',x'.repeat(300)}\nTea`],
  [
    'TOO_MANY_ROWS',
    'one row too many',
    `Name\n${'a\n'.repeat(MAX_IMPORT_ROWS + 1)}`,
  ],
])('answers %s to %s', async (code, _description, content) => {
  await expect(readCells(content)).rejects.toMatchObject({code});
});

it('names the row of an unbalanced quotation mark', async () => {
  await expect(
    readCells('Name,Price\nTea,10\n"Rice,20\nDal,30'),
  ).rejects.toThrow(/^row 3 /);
});

it('samples a column whose first value comes after 10,000 rows', async () => {
  const {sample, rows} = await readRows(
    `Name,Brand\n${'Tea\n'.repeat(10_199)}Ghee,Amul`,
  );
  expect([sample.length, sample.at(-1), rows.length]).toEqual([
    10_001,
    ['Ghee', 'Amul'],
    10_200,
  ]);
});
