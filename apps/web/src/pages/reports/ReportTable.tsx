import {
  getCellValue,
  STOCK_STATUS_TONES,
  type Report,
  type ReportColumn,
  type ReportRecord,
} from '@counterfoil/client/features/reports';
import type {DateRange} from '@counterfoil/domain/dates';
import {
  STOCK_REPORT_STATUSES,
  type StockReportStatus,
} from '@counterfoil/domain/reports';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoBarChartOutline} from 'react-icons/io5';
import {useUrlSort} from '../../hooks/urlState';
import {Badge, DataTable, EmptyState, type Column} from '../../ui';

const COUNT_COLUMN_WIDTH_PX = 110;

function createTableColumn(
  {key, kind, label, role, isNumeric, formatCell, total}: ReportColumn,
  totalLabel: string | undefined,
): Column<ReportRecord> {
  if (kind === 'stockStatus') {
    return {
      id: key,
      header: label,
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
    width: kind === 'count' ? COUNT_COLUMN_WIDTH_PX : undefined,
    hideBelow: role === 'detail' ? 'sm' : undefined,
    renderCell: row =>
      role === 'detail' ? (
        formatCell(row)
      ) : (
        <span className="font-semibold">{formatCell(row)}</span>
      ),
    getSortValue: row => getCellValue(row, key),
    total: role === 'name' ? totalLabel : total,
  };
}

/** Returns the path of the bills that a row adds up, if the bill list has a filter for them. */
function getBillsPath(
  {date, counterId, mode, customerId}: ReportRecord,
  {from, to}: DateRange,
): string | undefined {
  const query =
    (date && `from=${date}&to=${date}`) ||
    (counterId && `from=${from}&to=${to}&counterId=${counterId}`) ||
    (mode && `from=${from}&to=${to}&paymentMode=${mode}`) ||
    (customerId && `customerId=${customerId}`);
  return query ? `/bills?${query}` : undefined;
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
  const columns = useMemo(() => {
    const totalLabel = report.columns.some(column => column.total)
      ? t('fields.total')
      : undefined;
    return report.columns.map(column => createTableColumn(column, totalLabel));
  }, [report.columns, t]);

  return (
    <DataTable
      label={report.title}
      columns={columns}
      rows={report.rows}
      getRowKey={report.getRowKey}
      getRowLink={row => getBillsPath(row, range)}
      sort={sort}
      onSortChange={setSort}
      error={report.error}
      onRetry={report.retry}
      empty={<EmptyState icon={IoBarChartOutline} {...report.emptyState} />}
    />
  );
}
