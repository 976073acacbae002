import {
  isEqualDecimal,
  isZero,
  roundToUnit,
  sumDecimals,
} from '@counterfoil/domain/money';
import {
  formatCell,
  getCellValue,
  type CellKind,
  type ReportFormatters,
  type ReportRecord,
} from './cells';
import type {ColumnDefinition, ReportDefinition} from './definitions';

const NUMERIC_KINDS: CellKind[] = ['money', 'qty', 'count'];

export interface ReportColumn {
  key: string;
  kind: CellKind;
  label: string;
  /** "name" identifies the row, "caption" is its code or phone number, and "value" is its main figure. */
  role: 'name' | 'caption' | 'value' | 'detail';
  isNumeric: boolean;
  formatCell: (row: ReportRecord) => string;
  /** False for a cell that is empty, zero or equal to its figure less returns. */
  isInformative: (row: ReportRecord) => boolean;
  /** The formatted sum, if the column has one. */
  total: string | undefined;
}

function getColumnRole(
  {key, kind}: ColumnDefinition,
  {columns, valueKey}: ReportDefinition,
): ReportColumn['role'] {
  if (key === columns[0].key) {
    return 'name';
  }
  if (kind === 'text') {
    return 'caption';
  }
  return key === valueKey ? 'value' : 'detail';
}

function isCellInformative(
  row: ReportRecord,
  {key, kind, netKey}: ColumnDefinition,
): boolean {
  const value = getCellValue(row, key);
  if (value === '' || (NUMERIC_KINDS.includes(kind) && isZero(value))) {
    return false;
  }
  return !netKey || !isEqualDecimal(value, getCellValue(row, netKey));
}

export function listUsedColumns(
  {columns}: ReportDefinition,
  rows: readonly ReportRecord[],
): ColumnDefinition[] {
  return columns.filter(
    ({key, isOptional}) =>
      !isOptional || rows.some(row => !isZero(getCellValue(row, key))),
  );
}

/** Returns the columns that a screen shows. The unit has no column there, because it follows each quantity. */
export function createReportColumns(
  definition: ReportDefinition,
  rows: readonly ReportRecord[],
  formatters: ReportFormatters,
): ReportColumn[] {
  return listUsedColumns(definition, rows)
    .filter(({kind}) => kind !== 'unit')
    .map(column => {
      const {key, kind, label, isSummed} = column;
      const values =
        isSummed || kind === 'money'
          ? rows.map(row => getCellValue(row, key)).filter(Boolean)
          : [];
      // One amount with a fraction gives the whole column two decimal places, so that its digits align.
      const fixed = values.some(
        value => !isEqualDecimal(value, roundToUnit(value)),
      );
      const columnFormatters: ReportFormatters = {
        ...formatters,
        formatMoney: amount => formatters.formatMoney(amount, {fixed}),
      };
      const formatColumnCell = (row: ReportRecord): string =>
        formatCell(row, column, columnFormatters);
      return {
        key,
        kind,
        label: formatters.t(`columns.${label}`),
        role: getColumnRole(column, definition),
        isNumeric: NUMERIC_KINDS.includes(kind),
        formatCell: formatColumnCell,
        isInformative: row => isCellInformative(row, column),
        total:
          isSummed && values.length > 0
            ? formatColumnCell({[key]: sumDecimals(values)})
            : undefined,
      };
    });
}
