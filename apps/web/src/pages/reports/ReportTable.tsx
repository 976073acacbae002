import {
  getCellValue,
  getRowBillFilter,
  STOCK_STATUS_TONES,
  type Report,
  type ReportColumn,
  type ReportRecord,
} from '@counterfoil/client/features/reports';
import type {DateRange} from '@counterfoil/domain/dates';
import {toMoney} from '@counterfoil/domain/money';
import {
  STOCK_REPORT_STATUSES,
  type StockReportStatus,
} from '@counterfoil/domain/reports';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoBarChartOutline} from 'react-icons/io5';
import {useUrlSort} from '../../hooks/urlState';
import {Badge, DataTable, EmptyState, TwoLineCell, type Column} from '../../ui';

const RATE_COLUMN_WIDTH_PX = 116;
const CELL_PADDING_PX = 24;
const DIGIT_WIDTH_PX = 8;
const MAX_SPACIOUS_COLUMN_COUNT = 6;
const SPACIOUS_MIN_WIDTHS_PX = {count: 140, figure: 156};
const DENSE_MIN_WIDTHS_PX = {count: 96, figure: 120};

function createNameColumn(
  {key, kind, label, formatCell}: ReportColumn,
  captionColumn: ReportColumn | undefined,
): Column<ReportRecord> {
  return {
    id: key,
    header: label,
    width: kind === 'percent' ? RATE_COLUMN_WIDTH_PX : undefined,
    renderCell: row =>
      captionColumn ? (
        <TwoLineCell
          primary={formatCell(row)}
          secondary={captionColumn.formatCell(row)}
        />
      ) : (
        <span className="line-clamp-2 font-semibold whitespace-normal">
          {formatCell(row)}
        </span>
      ),
    // Text sorting compares each run of digits as an integer, so rates need equal decimal places.
    getSortValue: row =>
      kind === 'percent'
        ? toMoney(getCellValue(row, key))
        : getCellValue(row, key),
  };
}

function createFigureColumn(
  {key, kind, label, role, isNumeric, formatCell, total}: ReportColumn,
  minWidths: typeof DENSE_MIN_WIDTHS_PX,
): Column<ReportRecord> {
  if (kind === 'stockStatus') {
    return {
      id: key,
      header: label,
      width: minWidths.figure,
      hideBelow: 'sm',
      renderCell: row => (
        <Badge tone={STOCK_STATUS_TONES[row[key] as StockReportStatus]}>
          {formatCell(row)}
        </Badge>
      ),
      getSortValue: row =>
        STOCK_REPORT_STATUSES.indexOf(row[key] as StockReportStatus),
    };
  }
  return {
    id: key,
    header: label,
    isNumeric,
    // The total is the column's longest figure.
    width: Math.max(
      kind === 'count' ? minWidths.count : minWidths.figure,
      CELL_PADDING_PX + DIGIT_WIDTH_PX * (total?.length ?? 0),
    ),
    hideBelow: role === 'detail' ? 'sm' : undefined,
    renderCell: row =>
      role === 'detail' ? (
        formatCell(row)
      ) : (
        <span className="font-semibold">{formatCell(row)}</span>
      ),
    getSortValue: row => getCellValue(row, key),
    total,
  };
}

function createTableColumns(
  columns: readonly ReportColumn[],
  totalLabel: string,
): Column<ReportRecord>[] {
  const captionColumn = columns.find(({role}) => role === 'caption');
  const tableColumns = columns.filter(column => column !== captionColumn);
  const minWidths =
    tableColumns.length <= MAX_SPACIOUS_COLUMN_COUNT
      ? SPACIOUS_MIN_WIDTHS_PX
      : DENSE_MIN_WIDTHS_PX;
  const total = columns.some(column => column.total) ? totalLabel : undefined;
  return tableColumns.map(column =>
    column.role === 'name'
      ? {...createNameColumn(column, captionColumn), total}
      : createFigureColumn(column, minWidths),
  );
}

function getRowPath(row: ReportRecord, range: DateRange): string | undefined {
  if (row.itemId) {
    return `/items/${row.itemId}`;
  }
  const filter = getRowBillFilter(row, range);
  return filter ? `/bills?${new URLSearchParams(filter)}` : undefined;
}

export function ReportTable({
  report,
  range,
}: {
  report: Report;
  range: DateRange;
}): ReactElement {
  const {t} = useTranslation('common');
  const [sort, setSort] = useUrlSort({columnId: '', direction: 'asc'});
  const columns = useMemo(
    () => createTableColumns(report.columns, t('fields.total')),
    [report.columns, t],
  );

  return (
    <DataTable
      label={report.title}
      columns={columns}
      rows={report.rows}
      getRowKey={report.getRowKey}
      getRowLink={row => getRowPath(row, range)}
      sort={sort}
      onSortChange={setSort}
      error={report.error}
      onRetry={report.retry}
      empty={<EmptyState icon={IoBarChartOutline} {...report.emptyState} />}
    />
  );
}
