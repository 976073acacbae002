import type {DateRange} from '@counterfoil/domain/dates';
import {
  DEFAULT_RANKED_ITEM_COUNT,
  MAX_RANKED_ITEM_COUNT,
  type ReportName,
} from '@counterfoil/domain/reports';
import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {sendRequest} from '../../services';
import {useAppDispatch, useAppSelector} from '../../store';
import {useToday} from '../session';
import {getCellValue, useReportFormatters, type ReportRecord} from './cells';
import {
  createRowChart,
  createStockChart,
  createTimelineChart,
  type Chart,
} from './charts';
import {createReportColumns, type ReportColumn} from './columns';
import {REPORT_DEFINITIONS, type ReportDefinition} from './definitions';
import {formatReportCsv} from './reportCsv';
import {reportsApi, type ReportResponse} from './reportsApi';
import {selectStockRows} from './selectStockRows';
import {useReportNotice} from './useReportNotice';
import type {StockFilter} from './useStockFilterOptions';

export interface Report {
  title: string;
  description: string;
  hasDateRange: boolean;
  columns: ReportColumn[];
  /** Undefined until the report has loaded. */
  rows: ReportRecord[] | undefined;
  getRowKey: (row: ReportRecord) => string;
  /** Null when no point has a value to draw. */
  chart: Chart | null;
  emptyState: {title: string; message: string};
  /** The reason why the figures may be incomplete. */
  notice: string | null;
  /** Set when rows holds only the start of a ranking. */
  truncationNote: string | null;
  error: unknown;
  retry: () => void;
  /** Formats every row, also those beyond a truncated ranking. */
  createCsvFile: () => Promise<{fileName: string; text: string}>;
}

export function useReport(
  name: ReportName,
  selectedRange: DateRange,
  stockFilter: StockFilter,
): Report {
  const definition: ReportDefinition = REPORT_DEFINITIONS[name];
  const dispatch = useAppDispatch();
  const formatters = useReportFormatters();
  const notice = useReportNotice();
  const today = useToday();
  const {t, formatCount} = formatters;
  const {from, to} = definition.hasDateRange
    ? selectedRange
    : {from: today, to: today};

  const stockRows = useAppSelector(state =>
    name === 'stock' ? selectStockRows(state) : undefined,
  );
  const query = reportsApi.useGetReportQuery(
    stockRows ? skipToken : {name, from, to},
    {refetchOnMountOrArgChange: true},
  );
  const serverRows = query.currentData?.rows;
  const rows = useMemo(() => {
    if (stockRows) {
      return stockRows.filter(
        row => stockFilter === 'all' || row.status === stockFilter,
      );
    }
    // Screens show the newest day first. The chart and the export keep the server's order.
    return serverRows && definition.chartKind === 'timeline'
      ? [...serverRows].reverse()
      : serverRows;
  }, [definition, stockRows, stockFilter, serverRows]);
  const columns = useMemo(
    () => createReportColumns(definition, rows ?? [], formatters),
    [definition, rows, formatters],
  );
  const chart = useMemo(() => {
    if (stockRows) {
      return createStockChart(stockRows, formatters);
    }
    return definition.chartKind === 'timeline'
      ? createTimelineChart(
          definition,
          serverRows ?? [],
          {from, to},
          formatters,
        )
      : createRowChart(definition, serverRows ?? [], formatters);
  }, [definition, stockRows, serverRows, from, to, formatters]);

  const isTruncated =
    definition.idKey === 'itemId' &&
    serverRows?.length === DEFAULT_RANKED_ITEM_COUNT;
  const emptyState = stockRows?.length ? 'stockStatus' : definition.emptyState;

  async function loadAllRows(): Promise<ReportRecord[]> {
    const params = {from, to, limit: MAX_RANKED_ITEM_COUNT};
    return isTruncated
      ? (
          await dispatch(
            sendRequest<ReportResponse>({url: `/reports/${name}`, params}),
          )
        ).rows
      : (serverRows ?? rows ?? []);
  }

  return {
    title: t(`names.${name}`),
    description: t(`descriptions.${name}`),
    hasDateRange: definition.hasDateRange,
    columns,
    rows,
    getRowKey: row => getCellValue(row, definition.idKey),
    chart: chart.points.some(point => point.value > 0) ? chart : null,
    emptyState: {
      title: t(`empty.${emptyState}.title`),
      message: t(`empty.${emptyState}.message`),
    },
    notice: serverRows ? notice : null,
    truncationNote: isTruncated
      ? t('truncated', {rowCount: formatCount(DEFAULT_RANKED_ITEM_COUNT)})
      : null,
    error: query.error,
    retry: () => void query.refetch(),
    createCsvFile: async () => ({
      fileName:
        from === to ? `${name}-${to}.csv` : `${name}-${from}-to-${to}.csv`,
      text: formatReportCsv(definition, await loadAllRows(), formatters),
    }),
  };
}
