import {formatCsv} from '@counterfoil/domain/csv';
import {formatCsvCell, type ReportFormatters, type ReportRecord} from './cells';
import {listUsedColumns} from './columns';
import type {ReportDefinition} from './definitions';

export function formatReportCsv(
  definition: ReportDefinition,
  rows: readonly ReportRecord[],
  formatters: ReportFormatters,
): string {
  const columns = listUsedColumns(definition, rows);
  return formatCsv(
    columns.map(({label}) => formatters.t(`columns.${label}`)),
    rows.map(row =>
      columns.map(column => formatCsvCell(row, column, formatters)),
    ),
  );
}
