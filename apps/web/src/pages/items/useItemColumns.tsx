import {useFormatters} from '@counterfoil/client/features/formatting';
import {useTaxRateOptions} from '@counterfoil/client/features/items';
import type {Item} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {TwoLineCell, type Column} from '../../ui';
import {StockBadge} from './StockBadge';

export function useItemColumns(): Column<Item>[] {
  const {t} = useTranslation('items');
  const {formatMoney} = useFormatters();
  const taxRateOptions = useTaxRateOptions();
  return [
    {
      id: 'name',
      header: t('fields.item'),
      renderCell: item => (
        <TwoLineCell
          primary={item.name}
          secondary={
            <>
              <span className="mr-2 sm:hidden">{formatMoney(item.price)}</span>
              {item.code}
            </>
          }
        />
      ),
    },
    {
      id: 'category',
      header: t('fields.category'),
      width: 170,
      hideBelow: 'lg',
      renderCell: item => item.category,
    },
    {
      id: 'taxRate',
      header: t('fields.taxRate'),
      width: 140,
      hideBelow: 'md',
      renderCell: item => (
        <TwoLineCell
          primary={
            taxRateOptions.find(({value}) => value === item.taxRateId)?.label
          }
          secondary={!item.priceIncludesTax && t('detail.plusTax')}
        />
      ),
    },
    {
      id: 'price',
      header: t('fields.price'),
      width: 140,
      isNumeric: true,
      hideBelow: 'sm',
      renderCell: item => formatMoney(item.price, {fixed: true}),
    },
    {
      id: 'stock',
      header: t('fields.stock'),
      width: 160,
      isNumeric: true,
      renderCell: item => <StockBadge item={item} />,
    },
  ];
}
