import {
  MAX_IMPORT_ROWS,
  MAX_WORKBOOK_EXPANDED_BYTES,
} from '@counterfoil/domain/importing';
import {strToU8, unzipSync, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {expect, it} from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import {readTable} from './readTable';

const STORE_ID = 'store';
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const CLEAN_FILE = 'Barcode,Name,Price\n054028367911,Ching’s Café,20.50\n';
const CLEAN_TABLE = [
  ['Barcode', 'Name', 'Price'],
  ['054028367911', 'Ching’s Café', '20.50'],
];

async function readRows(content) {
  const table = await readTable(STORE_ID, 'items', Buffer.from(content));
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

it("reads a workbook's dates, formula results and rich text", async () => {
  const bytes = await writeWorkbook([
    ['Name', 'Barcode', 'Price', 'Expiry'],
    [
      'name',
      'barcode',
      'price',
      {value: new Date('2027-03-31'), format: 'dd/mm/yyyy'},
    ],
  ]).toBuffer();
  const files = unzipSync(bytes);
  files[SHEET_PATH] = strToU8(
    Buffer.from(files[SHEET_PATH])
      .toString()
      .replace(
        /<c r="A2".*(?=<c r="D2")/,
        `<c r="A2" t="inlineStr"><is><r><t>चावल </t></r><r><t>&amp; dal</t></r></is></c>
      <c r="B2" t="str"><f>"0"&amp;54028367911</f><v>054028367911</v></c>
      <c r="C2"><f>41/2</f><v>20.5</v></c>`,
      ),
  );
  expect((await readCells(zipSync(files)))[1]).toEqual([
    'चावल & dal',
    '054028367911',
    '20.5',
    '2027-03-31',
  ]);
});

it('reads every row of long workbooks that are uploaded together', async () => {
  const tables = ['Tea', 'Rice'].map(name => [
    ['Name', 'Price'],
    ...Array.from({length: 1200}, (_, index) => [`${name} ${index}`, '10']),
  ]);
  const workbooks = await Promise.all(
    tables.map(table => writeWorkbook(table).toBuffer()),
  );
  expect(await Promise.all(workbooks.map(readCells))).toEqual(tables);
});

it('reads the sheet that has the most known headers', async () => {
  const bytes = await writeWorkbook([
    {sheet: 'Read me', data: [['Fill in the next sheet']]},
    {sheet: 'Stock', data: CLEAN_TABLE},
  ]).toBuffer();
  expect(await readTable(STORE_ID, 'items', bytes)).toMatchObject({
    sheetName: 'Stock',
    headers: CLEAN_TABLE[0],
  });
});

it('refuses a workbook that expands past the limit', async () => {
  const sheet = new Uint8Array(MAX_WORKBOOK_EXPANDED_BYTES + 1);
  const bytes = zipSync({[SHEET_PATH]: sheet}, {level: 1});
  await expect(readCells(bytes)).rejects.toMatchObject({
    code: 'WORKBOOK_TOO_LARGE',
  });
});

/** Overwrites the uncompressed size, which is at offset 24 of the file's central directory header. */
function setDeclaredSize(bytes, path, size) {
  const headerOffset = bytes.lastIndexOf('PK\x01\x02', bytes.lastIndexOf(path));
  bytes.writeUInt32LE(size, headerOffset + 24);
  return bytes;
}

it('refuses a sheet that expands past its declared size, even at the end of a row', async () => {
  const bytes = await writeWorkbook([
    ...CLEAN_TABLE,
    CLEAN_TABLE[1],
  ]).toBuffer();
  const xml = Buffer.from(unzipSync(bytes)[SHEET_PATH]);
  await expect(
    readCells(setDeclaredSize(bytes, SHEET_PATH, xml.lastIndexOf('<row'))),
  ).rejects.toMatchObject({code: 'UNREADABLE_FILE'});
});

it('refuses an uncompressed file above the limit that declares a small size', async () => {
  const sheet = new Uint8Array(MAX_WORKBOOK_EXPANDED_BYTES + 1);
  const bytes = Buffer.from(zipSync({[SHEET_PATH]: sheet}, {level: 0}));
  await expect(
    readCells(setDeclaredSize(bytes, SHEET_PATH, 1000)),
  ).rejects.toMatchObject({code: 'WORKBOOK_TOO_LARGE'});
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
