import {useBookFormatters} from '@counterfoil/client/features/accounting';
import {useFormatters} from '@counterfoil/client/features/formatting';
import type {ItemAmounts} from '@counterfoil/domain/accounting';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Toolbar} from '../../ui';
import {BookLayout} from './BookLayout';
import {useBookColumns} from './useBookColumns';
import {useItemBook} from './useItemBook';

const UNIT_COST_WIDTH_PX = 124;
const MOVEMENT_FIELDS = [
  'openingValue',
  'purchaseValue',
  'adjustmentValue',
  'soldValue',
] as const;

export function StockValuationPage(): ReactElement {
  const {t} = useTranslation('accounting');
  const {formatDate} = useFormatters();
  const {formatAmount} = useBookFormatters();
  const {layoutProps, totals, ...book} = useItemBook(
    'stock-valuation',
    'stockValue',
  );
  const {createAmountColumn} = useBookColumns<ItemAmounts>(
    layoutProps.rows,
    totals,
  );

  return (
    <BookLayout
      {...layoutProps}
      label={t('tabs.stock-valuation')}
      columns={[
        book.nameColumn,
        ...MOVEMENT_FIELDS.map(field =>
          createAmountColumn(field, row => row[field], {hideBelow: 'lg'}),
        ),
        book.createQtyColumn('stockQty'),
        {
          id: 'unitCost',
          header: t('columns.unitCost'),
          isNumeric: true,
          width: UNIT_COST_WIDTH_PX,
          isSortable: true,
          hideBelow: 'sm',
          renderCell: ({unitCost}) => unitCost && formatAmount(unitCost),
        },
        createAmountColumn('stockValue', row => row.stockValue, {
          isEmphasized: true,
          isSortable: true,
        }),
      ]}>
      <Toolbar>
        {book.searchInput}
        <p className="text-secondary sm:px-2">
          {t('valuationBasis', {date: formatDate(layoutProps.filter.to)})}
        </p>
      </Toolbar>
      {book.warningBanner}
    </BookLayout>
  );
}
