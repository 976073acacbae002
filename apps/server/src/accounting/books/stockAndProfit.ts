import {
  calculateMarginPercent,
  calculateRegisterFigures,
  REGISTERS,
  type BookRow,
  type ItemBookName,
  type ProfitFigures,
} from '@counterfoil/domain/accounting';
import type {IsoDate} from '@counterfoil/domain/dates';
import {
  isZero,
  subtractDecimals,
  sumDecimals,
  type Decimal,
} from '@counterfoil/domain/money';
import {sql} from 'kysely';
import {groupBy, matchAny} from '../../database';
import type {SheetColumn} from '../../spreadsheets/Sheet';
import type {BookQuery} from '../bookQuery';
import {listPostings, matchDates, sumVouchers} from '../vouchers/repository';
import type {Book} from './Book';
import {generateItemRows, readItemPage} from './itemFigures';

type ItemRow = BookRow<ItemBookName>;
type PeriodRow = BookRow<'profit-by-period'>;

const PROFIT_COLUMNS: SheetColumn<ProfitFigures>[] = [
  ['Net sales', 'amount', row => row.salesAmount],
  ['Cost of sales', 'amount', row => row.costOfSales],
  ['Gross profit', 'amount', row => row.grossProfit],
  ['Margin %', 'number', calculateMarginPercent],
];

function createItemBook(
  name: ItemBookName,
  title: string,
  figureColumns: SheetColumn<ItemRow>[],
): Book<ItemBookName, ItemRow> {
  return {
    title,
    readPage: (query, cursor) => readItemPage(name, query, cursor),
    listColumns: () => [
      ['Item', 'text', row => row.name],
      ['Code', 'text', row => row.code],
      ['Unit', 'text', row => row.unit],
      ...figureColumns,
    ],
    generateRows: query => generateItemRows(name, query),
  };
}

export const stockValuation = createItemBook(
  'stock-valuation',
  'Stock valuation',
  [
    ['Opening value', 'amount', row => row.openingValue],
    ['Purchases', 'amount', row => row.purchaseValue],
    ['Adjustments', 'amount', row => row.adjustmentValue],
    ['Cost of sales', 'amount', row => row.soldValue],
    ['Closing qty', 'number', row => row.stockQty],
    ['Average cost', 'number', row => row.unitCost],
    ['Closing value', 'amount', row => row.stockValue],
  ],
);

export const profitByItem = createItemBook(
  'profit-by-item',
  'Gross profit by item',
  [['Qty sold', 'number', row => row.soldQty], ...PROFIT_COLUMNS],
);

function calculateProfit(
  salesAmount: Decimal,
  costOfSales: Decimal,
): ProfitFigures {
  return {
    salesAmount,
    costOfSales,
    grossProfit: subtractDecimals(salesAmount, costOfSales),
  };
}

/** cost_summary has a row for every date with a sale. */
async function listPeriodRows(query: BookQuery): Promise<PeriodRow[]> {
  const periodStart = sql<IsoDate>`date_trunc(${query.period}, date::timestamp)::date`;
  const sums = await sumVouchers(query, {
    key: periodStart,
    condition: sql`${matchDates(query)} AND kind = ${matchAny(REGISTERS['sales-register'].kinds)} AND subtotal <> 0`,
  });
  const sumsByPeriod = groupBy(sums, ({key}) => key);
  const costs = await query.db
    .selectFrom('costSummary')
    .select(({fn}) => [
      periodStart.as('periodStart'),
      fn.sum<Decimal>('costOfSales').as('costOfSales'),
    ])
    .where('storeId', '=', query.store.id)
    .where(matchDates(query))
    .groupBy('periodStart')
    .orderBy('periodStart')
    .execute();
  return costs
    .map(row => {
      const postings = listPostings(sumsByPeriod.get(row.periodStart) ?? []);
      const {netAmount} = calculateRegisterFigures('sales-register', postings);
      return {...row, ...calculateProfit(netAmount, row.costOfSales)};
    })
    .filter(row => ![row.salesAmount, row.costOfSales].every(isZero));
}

export const profitByPeriod: Book<'profit-by-period', PeriodRow> = {
  title: 'Gross profit by period',

  async readPage(query) {
    const rows = await listPeriodRows(query);
    const totals = calculateProfit(
      sumDecimals(rows.map(row => row.salesAmount)),
      sumDecimals(rows.map(row => row.costOfSales)),
    );
    return {rows, nextCursor: null, totals};
  },

  listColumns: ({period}) => [
    period === 'day'
      ? ['Date', 'date', row => row.periodStart]
      : ['Month', 'text', row => row.periodStart.slice(0, 7)],
    ...PROFIT_COLUMNS,
  ],

  async *generateRows(query) {
    yield* await listPeriodRows(query);
  },
};
