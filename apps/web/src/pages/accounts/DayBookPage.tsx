import {
  useBook,
  useBookFormatters,
} from '@counterfoil/client/features/accounting';
import {
  sumSides,
  type BookRow,
  type Posting,
} from '@counterfoil/domain/accounting';
import {isNegative, isPositive, isZero} from '@counterfoil/domain/money';
import clsx from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TwoLineCell, type Column} from '../../ui';
import {BookLayout} from './BookLayout';
import {
  getAmountWidth,
  getVoucherKey,
  getVoucherPath,
  useBookColumns,
} from './useBookColumns';
import {useBookRange} from './useBookRange';

type Voucher = BookRow<'day-book'>;

/** Renders one line for each posting, debits first, so that the cells of a row line up. */
function renderPostings(
  {postings}: Voucher,
  renderLine: (posting: Posting) => ReactNode,
): ReactNode {
  return [
    ...postings.filter(({amount}) => isPositive(amount)),
    ...postings.filter(({amount}) => isNegative(amount)),
  ].map(posting => (
    <div key={posting.account} className="h-5.5 leading-5.5 whitespace-nowrap">
      {renderLine(posting)}
    </div>
  ));
}

export function DayBookPage(): ReactElement {
  const {t} = useTranslation('accounting');
  const {formatAmount, formatBalance} = useBookFormatters();
  const {range} = useBookRange();
  const {list, firstPage} = useBook('day-book', range);
  const {voucherColumn} = useBookColumns();

  function createSideColumn(side: 'debit' | 'credit'): Column<Voucher> {
    const total = firstPage && formatAmount(firstPage.totals[side]);
    return {
      id: side,
      header: t(`columns.${side}`),
      isNumeric: true,
      width: getAmountWidth([total ?? '']),
      hideBelow: 'sm',
      total,
      renderCell: row =>
        renderPostings(row, posting => {
          const amount = sumSides([posting.amount])[side];
          return !isZero(amount) && formatAmount(amount);
        }),
    };
  }

  const columns: Column<Voucher>[] = [
    {
      ...voucherColumn,
      id: 'compact',
      hideFrom: 'sm',
      total:
        firstPage &&
        `${t('columns.total')}: ${formatAmount(firstPage.totals.debit)}`,
      renderCell: row => (
        <>
          {voucherColumn.renderCell(row)}
          {renderPostings(row, ({account, amount}) => (
            <div className="flex justify-between gap-3 font-normal tabular-nums">
              <span className="truncate">{t(`accounts.${account}`)}</span>
              {formatBalance(amount)}
            </div>
          ))}
        </>
      ),
    },
    {...voucherColumn, hideBelow: 'sm', total: t('columns.total')},
    {
      id: 'party',
      header: t('columns.party'),
      hideBelow: 'md',
      renderCell: ({party, note}) => (
        <TwoLineCell primary={party?.name} secondary={note} />
      ),
    },
    {
      id: 'account',
      header: t('columns.account'),
      hideBelow: 'sm',
      renderCell: row =>
        renderPostings(row, ({account, amount}) => (
          <div className={clsx('truncate', isNegative(amount) && 'pl-4')}>
            {t(`accounts.${account}`)}
          </div>
        )),
    },
    createSideColumn('debit'),
    createSideColumn('credit'),
  ];

  return (
    <BookLayout
      {...list}
      name="day-book"
      filter={range}
      label={t('tabs.day-book')}
      columns={columns}
      getRowKey={getVoucherKey}
      getRowLink={getVoucherPath}
    />
  );
}
