import type {SpreadsheetFormat} from '@counterfoil/domain/accounting';
import {padDecimalPlaces} from '@counterfoil/domain/money';
import type {FastifyReply} from 'fastify';
import {CSV_TYPE, generateCsv, sendDownload} from '../exports/download';
import {createXlsxStream} from './createXlsxStream';
import type {Sheet} from './Sheet';
import {XLSX_TYPE} from './xlsxParts';

function generateSheetCsv<Row>({
  columns,
  rows,
}: Sheet<Row>): AsyncGenerator<string> {
  return generateCsv(
    columns.map(([header]) => header),
    rows,
    row =>
      columns.map(([, type, getValue]) => {
        const value = getValue(row);
        return value && type === 'amount' ? padDecimalPlaces(value) : value;
      }),
  );
}

export function sendSpreadsheet<Row>(
  reply: FastifyReply,
  baseName: string,
  format: SpreadsheetFormat,
  sheet: Sheet<Row>,
): FastifyReply {
  const fileName = `${baseName}.${format}`;
  return format === 'csv'
    ? sendDownload(reply, fileName, CSV_TYPE, generateSheetCsv(sheet))
    : sendDownload(reply, fileName, XLSX_TYPE, createXlsxStream(sheet));
}
