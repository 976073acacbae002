import {formatCsv} from '@counterfoil/domain/csv';
import {formatCsvCell, type ReportFormatters, type ReportRecord} from './cells';
import type {ReportDefinition} from './definitions';

export function formatReportCsv(
  {columns}: ReportDefinition,
  rows: readonly ReportRecord[],
  formatters: ReportFormatters,
): string {
  return formatCsv(
    columns.map(({label}) => formatters.t(`columns.${label}`)),
    rows.map(row =>
      columns.map(column => formatCsvCell(row, column, formatters)),
    ),
  );
}
