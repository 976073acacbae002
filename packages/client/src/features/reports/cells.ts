import {isEqualDecimal, toDecimal, toMoney} from '@counterfoil/domain/money';
import type {StockReportStatus} from '@counterfoil/domain/reports';
import type {PaymentMode} from '@counterfoil/domain/schemas';
import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters, type Formatters} from '../formatting';

export type CellKind =
  | 'text'
  | 'date'
  | 'money'
  | 'qty'
  | 'count'
  | 'percent'
  | 'unit'
  | 'paymentMode'
  | 'stockStatus';

/** A row of any report. */
export type ReportRecord = Record<string, string | number | boolean | null>;

export interface ReportFormatters extends Formatters {
  t: TFunction<['reports', 'common']>;
}

export function useReportFormatters(): ReportFormatters {
  const {t} = useTranslation(['reports', 'common']);
  const formatters = useFormatters();
  return useMemo(() => ({...formatters, t}), [formatters, t]);
}

/** Returns the empty string for a cell without a value. */
export function getCellValue(row: ReportRecord, key: string): string {
  return String(row[key] ?? '');
}

export function formatCell(
  row: ReportRecord,
  {key, kind}: {key: string; kind: CellKind},
  formatters: ReportFormatters,
): string {
  const value = getCellValue(row, key);
  switch (value && kind) {
    case 'date':
      return formatters.formatDate(value);
    case 'money':
      return formatters.formatMoney(value);
    case 'qty':
      return formatters.formatQty(value, getCellValue(row, 'unit'));
    case 'count':
      return formatters.formatCount(Number(value));
    case 'percent':
      return `${toDecimal(value)}%`;
    case 'paymentMode':
      return formatters.t(`common:paymentModes.${value as PaymentMode}`);
    case 'stockStatus':
      return formatters.t(`stockStatus.${value as StockReportStatus}`);
    default:
      return value;
  }
}

/** Leaves numbers and dates without symbols or grouping, so that a spreadsheet can calculate with them. */
export function formatCsvCell(
  row: ReportRecord,
  column: {key: string; kind: CellKind},
  formatters: ReportFormatters,
): string {
  const value = getCellValue(row, column.key);
  switch (value && column.kind) {
    case 'money':
      // A GST half keeps its third decimal place.
      return isEqualDecimal(value, toMoney(value)) ? toMoney(value) : value;
    case 'qty':
    case 'percent':
      return toDecimal(value);
    case 'paymentMode':
    case 'stockStatus':
      return formatCell(row, column, formatters);
    default:
      return value;
  }
}
