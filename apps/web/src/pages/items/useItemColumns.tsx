import {selectTaxRates} from '@counterfoil/client/features/catalog';
import {
  joinDetails,
  useFormatters,
} from '@counterfoil/client/features/formatting';
import {useTaxRateOptions} from '@counterfoil/client/features/items';
import {useAppSelector} from '@counterfoil/client/store';
import type {Item} from '@counterfoil/domain/schemas';
import {getItemSortName, splitVariantName} from '@counterfoil/domain/stock';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {TwoLineCell, type Column} from '../../ui';
import {StockBadge} from './StockBadge';

// The table sorts every row again when getSortValue changes its identity.
const getCategory = (item: Item): Item['category'] => item.category;
const getPrice = (item: Item): string => item.price;
const getStockQty = (item: Item): string | null =>
  item.stockTracking === 'none' ? null : item.stockQty;

export function useItemColumns(): Column<Item>[] {
  const {t} = useTranslation('items');
  const {formatMoney} = useFormatters();
  const taxRateOptions = useTaxRateOptions();
  const taxRates = useAppSelector(selectTaxRates);
  const getTaxPercent = useCallback(
    (item: Item) => taxRates.find(({id}) => id === item.taxRateId)?.percent,
    [taxRates],
  );
  return [
    {
      id: 'name',
      header: t('fields.item'),
      getSortValue: getItemSortName,
      renderCell: item => {
        const {baseName, options} = splitVariantName(item);
        return (
          <TwoLineCell
            primary={baseName}
            secondary={
              <>
                <span className="mr-2 sm:hidden">
                  {formatMoney(item.price)}
                </span>
                {joinDetails([options, item.code])}
              </>
            }
          />
        );
      },
    },
    {
      id: 'category',
      header: t('fields.category'),
      getSortValue: getCategory,
      width: 170,
      hideBelow: 'lg',
      renderCell: item => item.category,
    },
    {
      id: 'taxRate',
      header: t('fields.taxRate'),
      getSortValue: getTaxPercent,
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
      getSortValue: getPrice,
      width: 140,
      isNumeric: true,
      hideBelow: 'sm',
      renderCell: item => formatMoney(item.price, {fixed: true}),
    },
    {
      id: 'stock',
      header: t('fields.stock'),
      getSortValue: getStockQty,
      width: 160,
      isNumeric: true,
      renderCell: item => <StockBadge item={item} />,
    },
  ];
}
