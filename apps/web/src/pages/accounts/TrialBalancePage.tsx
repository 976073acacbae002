import {useBook} from '@counterfoil/client/features/accounting';
import {sumSides, type Balance} from '@counterfoil/domain/accounting';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BookLayout} from './BookLayout';
import {useBookColumns} from './useBookColumns';
import {useBookRange} from './useBookRange';

export function TrialBalancePage(): ReactElement {
  const {t} = useTranslation('accounting');
  const {range, getTabPath} = useBookRange();
  const {list, firstPage} = useBook('trial-balance', range);
  const rows = list.rows?.map(row => {
    const {debit, credit} = sumSides([row.closing]);
    return {...row, closingDebit: debit, closingCredit: credit};
  });
  const {createAmountColumn} = useBookColumns(rows, firstPage?.totals);
  const {createAmountColumn: createColumnWithoutTotal} =
    useBookColumns<Balance>(rows);
  const closingDebitColumn = createAmountColumn(
    'closingDebit',
    row => row.closingDebit,
    {hideBelow: 'sm'},
  );

  return (
    <BookLayout
      {...list}
      rows={rows}
      name="trial-balance"
      filter={range}
      label={t('tabs.trial-balance')}
      columns={[
        {
          id: 'account',
          header: t('columns.account'),
          renderCell: ({account}) => t(`accounts.${account}`),
          total: t('columns.total'),
        },
        createColumnWithoutTotal('opening', row => row.opening, {
          isBalance: true,
          hideBelow: 'md',
        }),
        createAmountColumn('debit', row => row.debit, {hideBelow: 'md'}),
        createAmountColumn('credit', row => row.credit, {hideBelow: 'md'}),
        closingDebitColumn,
        createAmountColumn('closingCredit', row => row.closingCredit, {
          hideBelow: 'sm',
        }),
        {
          ...createColumnWithoutTotal('closing', row => row.closing, {
            isBalance: true,
            hideFrom: 'sm',
          }),
          total: closingDebitColumn.total,
        },
      ]}
      getRowKey={row => row.account}
      getRowLink={({account}) => getTabPath('ledgers', {account})}
    />
  );
}
