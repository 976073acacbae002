export {getCellValue, useReportFormatters, type ReportRecord} from './cells';
export {
  CHART_COLORS,
  createRowChart,
  STOCK_STATUS_TONES,
  type Chart,
  type ChartPoint,
} from './charts';
export * from './chartScale';
export type {ReportColumn} from './columns';
export {REPORT_DEFINITIONS} from './definitions';
export {getRowBillFilter} from './getRowBillFilter';
export {useReport, type Report} from './useReport';
export {useReportNotice} from './useReportNotice';
export * from './useStockFilterOptions';
export {useReportExport} from './useReportExport';
