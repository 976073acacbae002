import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null | undefined;

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

// Text that a spreadsheet would evaluate. A negative decimal stays a number.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@]|[\t\r])/;

/** Formats rows, each ended by CRLF. A cell that would be a formula gets a leading apostrophe. */
export function formatCsvRows(rows: CsvCell[][]): string {
  return rows.length === 0
    ? ''
    : `${Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN})}\r\n`;
}

/** Formats a whole file. To stream one, follow `formatCsv(header, [])` with formatCsvRows. */
export function formatCsv(header: string[], rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + formatCsvRows([header, ...rows]);
}

/** Removes the apostrophe that formatCsvRows puts before formula-like text. */
export function unescapeCsvCell(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1))
    ? cell.slice(1)
    : cell;
}
