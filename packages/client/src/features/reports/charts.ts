import {
  addDaysToDate,
  countDaysBetween,
  getStartOfMonth,
  type DateRange,
} from '@counterfoil/domain/dates';
import {
  addDecimals,
  sumDecimals,
  type Decimal,
} from '@counterfoil/domain/money';
import {
  STOCK_REPORT_STATUSES,
  type ReportRow,
  type StockReportStatus,
} from '@counterfoil/domain/reports';
import type {PaymentMode} from '@counterfoil/domain/schemas';
import {darkColors} from '../../theme';
import {
  formatCell,
  getCellValue,
  type ReportFormatters,
  type ReportRecord,
} from './cells';
import type {ColumnDefinition, ReportDefinition} from './definitions';

const MAX_BAR_COUNT = 8;
const MAX_DAILY_POINT_COUNT = 92;

type ChartTone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

/** For both themes: the light theme's warning and danger shades are too alike as fills. */
export const CHART_COLORS: Record<ChartTone, string> = {
  accent: darkColors.accent,
  success: darkColors.successText,
  warning: darkColors.warningText,
  danger: darkColors.dangerText,
  neutral: darkColors.secondaryText,
};

export interface ChartPoint {
  key: string;
  label: string;
  /** An approximation for the chart's geometry. Users read `text`. */
  value: number;
  text: string;
  tone: ChartTone;
}

export interface Chart {
  kind: ReportDefinition['chartKind'];
  title: string;
  points: ChartPoint[];
  /** The sum over all rows, also those without a point, if the figure can be summed. */
  total?: string;
}

export const STOCK_STATUS_TONES: Record<StockReportStatus, ChartTone> = {
  negative: 'danger',
  out: 'neutral',
  low: 'warning',
  available: 'success',
};

const PAYMENT_MODE_TONES: Record<PaymentMode, ChartTone> = {
  cash: 'success',
  card: 'warning',
  upi: 'accent',
  credit: 'danger',
};

function getChartColumn({
  columns,
  valueKey,
  chartKey = valueKey,
}: ReportDefinition): ColumnDefinition {
  return columns.find(({key}) => key === chartKey) ?? columns[0];
}

function formatTotal(
  column: ColumnDefinition,
  rows: readonly ReportRecord[],
  formatters: ReportFormatters,
): string | undefined {
  if (!column.isSummed) {
    return undefined;
  }
  const sum = sumDecimals(rows.map(row => getCellValue(row, column.key)));
  return formatCell({[column.key]: sum}, column, formatters);
}

/** Plots the first rows of a report, one point for each. */
export function createRowChart(
  definition: ReportDefinition,
  rows: readonly ReportRecord[],
  formatters: ReportFormatters,
): Chart {
  const [nameColumn] = definition.columns;
  const column = getChartColumn(definition);
  const plottedRows = rows
    .filter(row => getCellValue(row, column.key))
    .slice(0, MAX_BAR_COUNT);
  return {
    kind: definition.chartKind,
    title: formatters.t(`columns.${column.label}`),
    total: formatTotal(column, rows, formatters),
    points: plottedRows.map(row => ({
      key: getCellValue(row, definition.idKey),
      label: formatCell(row, nameColumn, formatters),
      value: Number(row[column.key]),
      text: formatCell(row, column, formatters),
      tone:
        nameColumn.kind === 'paymentMode'
          ? PAYMENT_MODE_TONES[row[nameColumn.key] as PaymentMode]
          : 'accent',
    })),
  };
}

/** Plots rows that are ordered by date: every day of a short range, or every month from the first row to the last. */
export function createTimelineChart(
  definition: ReportDefinition,
  rows: readonly ReportRecord[],
  range: DateRange,
  formatters: ReportFormatters,
): Chart {
  const {t, formatMoney, formatMonth, formatShortDate} = formatters;
  const column = getChartColumn(definition);
  const amountsByDate = new Map(
    rows.map(row => [
      getCellValue(row, definition.idKey),
      getCellValue(row, column.key),
    ]),
  );
  const isMonthly =
    countDaysBetween(range.from, range.to) >= MAX_DAILY_POINT_COUNT;
  const dates = isMonthly ? [...amountsByDate.keys()] : [range.from, range.to];
  const lastDate = dates.at(-1) ?? '';

  const amountsByPeriod = new Map<string, Decimal>();
  for (
    let date = dates[0];
    date && date <= lastDate;
    date = addDaysToDate(date, 1)
  ) {
    const period = isMonthly ? getStartOfMonth(date) : date;
    amountsByPeriod.set(
      period,
      addDecimals(
        amountsByPeriod.get(period) ?? '0',
        amountsByDate.get(date) ?? '0',
      ),
    );
  }

  const label = t(`columns.${column.label}`);
  return {
    kind: 'timeline',
    title: isMonthly ? t('byMonth', {label}) : label,
    total: formatTotal(column, rows, formatters),
    points: [...amountsByPeriod].map(([period, amount]) => ({
      key: period,
      label: isMonthly ? formatMonth(period) : formatShortDate(period),
      value: Number(amount),
      text: formatMoney(amount),
      tone: 'accent',
    })),
  };
}

/** Plots the number of items in each stock status. */
export function createStockChart(
  rows: readonly ReportRow<'stock'>[],
  {t, formatCount}: ReportFormatters,
): Chart {
  return {
    kind: 'donut',
    title: t('columns.itemCount'),
    total: formatCount(rows.length),
    points: STOCK_REPORT_STATUSES.map(status => {
      const itemCount = rows.filter(row => row.status === status).length;
      return {
        key: status,
        label: t(`stockStatus.${status}`),
        value: itemCount,
        text: formatCount(itemCount),
        tone: STOCK_STATUS_TONES[status],
      };
    }),
  };
}
