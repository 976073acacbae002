import {useBook} from '@counterfoil/client/features/accounting';
import {useFormatters} from '@counterfoil/client/features/formatting';
import {
  calculateMarginPercent,
  PROFIT_PERIODS,
  type ProfitFigures,
} from '@counterfoil/domain/accounting';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUrlChoice} from '../../hooks/urlState';
import {SegmentedControl, Toolbar, type Column} from '../../ui';
import {BookLayout} from './BookLayout';
import {useBookColumns} from './useBookColumns';
import {useBookRange} from './useBookRange';
import {useItemBook} from './useItemBook';

const GROUPINGS = ['item', ...PROFIT_PERIODS] as const;
const AMOUNT_WIDTH_PX = 156;
const MARGIN_WIDTH_PX = 108;

interface ProfitViewProps {
  groupingControl: ReactElement;
}

function formatMargin(figures: ProfitFigures): string | null {
  const percent = calculateMarginPercent(figures);
  return percent && `${percent}%`;
}

function useProfitColumns(
  totals: ProfitFigures | undefined,
  isSortable: boolean,
): Column<ProfitFigures>[] {
  const {t} = useTranslation('accounting');
  const {createAmountColumn} = useBookColumns([], totals);
  const amountColumns = [
    createAmountColumn('salesAmount', row => row.salesAmount, {
      hideBelow: 'md',
      isSortable,
    }),
    createAmountColumn('costOfSales', row => row.costOfSales, {
      hideBelow: 'md',
    }),
    createAmountColumn('grossProfit', row => row.grossProfit, {
      isEmphasized: true,
      isSortable,
    }),
  ];
  return [
    ...amountColumns.map(column => ({...column, width: AMOUNT_WIDTH_PX})),
    {
      id: 'margin',
      header: t('columns.margin'),
      isNumeric: true,
      width: MARGIN_WIDTH_PX,
      hideBelow: 'sm',
      renderCell: formatMargin,
      total: totals && formatMargin(totals),
    },
  ];
}

function ProfitByItem({groupingControl}: ProfitViewProps): ReactElement {
  const {t} = useTranslation('accounting');
  const book = useItemBook('profit-by-item', 'grossProfit');
  const profitColumns = useProfitColumns(book.totals, true);
  return (
    <BookLayout
      {...book.layoutProps}
      label={t('tabs.gross-profit')}
      columns={[
        book.nameColumn,
        book.createQtyColumn('soldQty'),
        ...profitColumns,
      ]}>
      <Toolbar>
        {groupingControl}
        {book.searchInput}
      </Toolbar>
      {book.warningBanner}
    </BookLayout>
  );
}

function ProfitByPeriod({
  period,
  groupingControl,
}: ProfitViewProps & {period: (typeof PROFIT_PERIODS)[number]}): ReactElement {
  const {t} = useTranslation('accounting');
  const {formatDate, formatMonth} = useFormatters();
  const filter = {...useBookRange().range, period};
  const {list, firstPage} = useBook('profit-by-period', filter);
  const profitColumns = useProfitColumns(firstPage?.totals, false);
  const formatPeriod = period === 'day' ? formatDate : formatMonth;
  return (
    <BookLayout
      {...list}
      name="profit-by-period"
      filter={filter}
      label={t('tabs.gross-profit')}
      columns={[
        {
          id: 'period',
          header: t(`columns.${period}`),
          renderCell: row => (
            <span className="font-semibold">
              {formatPeriod(row.periodStart)}
            </span>
          ),
          total: t('columns.total'),
        },
        ...profitColumns,
      ]}
      getRowKey={row => row.periodStart}>
      <Toolbar>{groupingControl}</Toolbar>
    </BookLayout>
  );
}

export function GrossProfitPage(): ReactElement {
  const {t} = useTranslation('accounting');
  const [grouping, setGrouping] = useUrlChoice('by', GROUPINGS);
  const groupingControl = (
    <SegmentedControl
      label={t('tabs.gross-profit')}
      options={GROUPINGS.map(value => ({
        value,
        label: t(`groupings.${value}`),
      }))}
      value={grouping}
      onChange={setGrouping}
    />
  );
  return grouping === 'item' ? (
    <ProfitByItem groupingControl={groupingControl} />
  ) : (
    <ProfitByPeriod period={grouping} groupingControl={groupingControl} />
  );
}
