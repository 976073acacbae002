import Papa from 'papaparse';
import {expect, it} from 'vitest';
import {formatCsv, formatCsvRows, unescapeCsvCell} from '.';

it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1', '=1\n2'])(
  'writes %j as text, reversibly',
  text => {
    const [[cell]] = Papa.parse(formatCsvRows([[text]]), {
      delimiter: ',',
      newline: '\r\n',
    }).data;
    expect(cell).toBe(`'${text}`);
    expect(unescapeCsvCell(cell)).toBe(text);
  },
);

it('keeps amounts as plain numbers', () => {
  expect(formatCsv(['Total', 'Round-off'], [['105450.00', '-0.01']])).toBe(
    '\uFEFFTotal,Round-off\r\n105450.00,-0.01\r\n',
  );
});
