import type {
  ReportName,
  ReportRow,
  SalesFigures,
} from '@counterfoil/domain/reports';
import type reportStrings from '../../locales/en/reports.json';
import type {CellKind} from './cells';

export interface ColumnDefinition<Key = string> {
  key: Key;
  label: keyof typeof reportStrings.columns;
  kind: CellKind;
  isSummed?: boolean;
  /** Leaves the column out of the screen and the export when it is zero in every row. */
  isOptional?: boolean;
  /** The column that holds this figure less returns. */
  netKey?: Key;
}

export interface ReportDefinition<Key = string> {
  idKey: Key;
  /** The first column names the row. */
  columns: [ColumnDefinition<Key>, ...ColumnDefinition<Key>[]];
  /** The main figure of a row. */
  valueKey: Key;
  chartKind: 'timeline' | 'bars' | 'donut';
  /** The figure that the chart plots. It defaults to valueKey. */
  chartKey?: Key;
  hasDateRange: boolean;
  emptyState: keyof typeof reportStrings.empty;
}

const NET_SALES_COLUMNS = [
  {key: 'returnTotal', label: 'returnTotal', kind: 'money', isSummed: true},
  {key: 'netTotal', label: 'netTotal', kind: 'money', isSummed: true},
] as const;

const SALES_COLUMNS: ColumnDefinition<keyof SalesFigures>[] = [
  {key: 'billCount', label: 'billCount', kind: 'count', isSummed: true},
  {key: 'discountTotal', label: 'discountTotal', kind: 'money', isSummed: true},
  {key: 'subtotal', label: 'subtotal', kind: 'money', isSummed: true},
  {key: 'taxTotal', label: 'tax', kind: 'money', isSummed: true},
  {key: 'roundOff', label: 'roundOff', kind: 'money', isSummed: true},
  {
    key: 'grandTotal',
    label: 'sales',
    kind: 'money',
    isSummed: true,
    netKey: 'netTotal',
  },
  ...NET_SALES_COLUMNS,
];

const TAX_AMOUNT_COLUMNS = [
  {key: 'taxableAmount', netKey: 'netTaxableAmount'},
  {key: 'taxAmount', netKey: 'netTaxAmount'},
  {key: 'returnedTaxableAmount'},
  {key: 'returnedTaxAmount'},
  {key: 'netTaxableAmount'},
  {key: 'netTaxAmount'},
  {key: 'cgstAmount', isOptional: true},
  {key: 'sgstAmount', isOptional: true},
  {key: 'utgstAmount', isOptional: true},
  {key: 'igstAmount', isOptional: true},
] as const;

const ITEM_COLUMNS = [
  {key: 'name', label: 'item', kind: 'text'},
  {key: 'code', label: 'code', kind: 'text'},
  {key: 'unit', label: 'unit', kind: 'unit'},
] as const;

const TOP_ITEMS: ReportDefinition<keyof ReportRow<'top-items'>> = {
  idKey: 'itemId',
  columns: [
    ...ITEM_COLUMNS,
    {key: 'stockQty', label: 'stockQty', kind: 'qty'},
    {key: 'qty', label: 'qty', kind: 'qty', netKey: 'netQty'},
    {key: 'returnedQty', label: 'returnedQty', kind: 'qty'},
    {key: 'netQty', label: 'netQty', kind: 'qty'},
    {key: 'netTotal', label: 'netTotal', kind: 'money'},
  ],
  valueKey: 'netQty',
  chartKind: 'bars',
  hasDateRange: true,
  emptyState: 'sales',
};

/** The one description of each report, for the phone, the web and the CSV export. */
export const REPORT_DEFINITIONS: {
  [Name in ReportName]: ReportDefinition<keyof ReportRow<Name>>;
} = {
  'sales-by-day': {
    idKey: 'date',
    columns: [{key: 'date', label: 'date', kind: 'date'}, ...SALES_COLUMNS],
    valueKey: 'netTotal',
    chartKind: 'timeline',
    hasDateRange: true,
    emptyState: 'sales',
  },
  'sales-by-counter': {
    idKey: 'counterId',
    columns: [{key: 'name', label: 'counter', kind: 'text'}, ...SALES_COLUMNS],
    valueKey: 'netTotal',
    chartKind: 'bars',
    hasDateRange: true,
    emptyState: 'sales',
  },
  'payment-modes': {
    idKey: 'mode',
    columns: [
      {key: 'mode', label: 'mode', kind: 'paymentMode'},
      {key: 'billCount', label: 'paymentCount', kind: 'count', isSummed: true},
      {
        key: 'amount',
        label: 'sales',
        kind: 'money',
        isSummed: true,
        netKey: 'netTotal',
      },
      ...NET_SALES_COLUMNS,
    ],
    valueKey: 'netTotal',
    chartKind: 'donut',
    chartKey: 'amount',
    hasDateRange: true,
    emptyState: 'sales',
  },
  'tax-summary': {
    idKey: 'taxPercent',
    columns: [
      {key: 'taxPercent', label: 'taxPercent', kind: 'percent'},
      ...TAX_AMOUNT_COLUMNS.map(
        column =>
          ({
            ...column,
            label: column.key,
            kind: 'money',
            isSummed: true,
          }) as const,
      ),
    ],
    valueKey: 'netTaxAmount',
    chartKind: 'bars',
    hasDateRange: true,
    emptyState: 'sales',
  },
  stock: {
    idKey: 'itemId',
    columns: [
      ...ITEM_COLUMNS,
      {key: 'status', label: 'status', kind: 'stockStatus'},
      {key: 'stockQty', label: 'stockQty', kind: 'qty'},
      {key: 'reorderLevel', label: 'reorderLevel', kind: 'qty'},
      {key: 'stockValue', label: 'stockValue', kind: 'money', isSummed: true},
    ],
    valueKey: 'stockQty',
    chartKind: 'donut',
    hasDateRange: false,
    emptyState: 'items',
  },
  'top-items': TOP_ITEMS,
  // The slowest items have usually sold nothing, so the chart shows their unsold stock.
  'slow-items': {...TOP_ITEMS, chartKey: 'stockQty', emptyState: 'items'},
  'regular-customers': {
    idKey: 'customerId',
    columns: [
      {key: 'name', label: 'customer', kind: 'text'},
      {key: 'phone', label: 'phone', kind: 'text'},
      {key: 'lastVisitDate', label: 'lastVisitDate', kind: 'date'},
      {key: 'visitCount', label: 'visitCount', kind: 'count', isSummed: true},
      {key: 'totalSpent', label: 'totalSpent', kind: 'money', isSummed: true},
    ],
    valueKey: 'totalSpent',
    chartKind: 'bars',
    chartKey: 'visitCount',
    hasDateRange: false,
    emptyState: 'customers',
  },
};
