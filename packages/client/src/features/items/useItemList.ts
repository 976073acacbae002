import type {Item} from '@counterfoil/domain/schemas';
import {getStockStatus} from '@counterfoil/domain/stock';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector, type RootState} from '../../store';
import {
  selectCategories,
  selectItemCount,
  selectTaxRates,
  useItemSearch,
  type PagedSearch,
} from '../catalog';
import {useFormatters} from '../formatting';
import {selectIsOwner} from '../session';
import type {SelectOption} from '../settings';

export const ITEM_STATUS_FILTERS = ['all', 'lowStock', 'inactive'] as const;
export type ItemStatusFilter = (typeof ITEM_STATUS_FILTERS)[number];

const STATUS_PREDICATES: Record<ItemStatusFilter, (item: Item) => boolean> = {
  all: item => item.active,
  // The filter runs over the catalog after every sale, and decimal comparison is slow.
  lowStock: weakMapMemoize(
    (item: Item) =>
      item.active && ['low', 'out', 'negative'].includes(getStockStatus(item)),
  ),
  inactive: item => !item.active,
};

/** Why the list is empty. An empty store is guided to a tax rate first, then to an item. */
export type EmptyItemListReason =
  'noTaxRate' | 'noItems' | 'noItemsForReader' | 'noMatches';

interface ItemListFilter {
  query: string;
  status: ItemStatusFilter;
  /** Empty for every category. */
  category: string;
  pageSize?: number;
}

export interface ItemList extends PagedSearch<Item> {
  itemCount: number;
  /** Undefined while the store has no items. */
  countLabel: string | undefined;
  emptyReason: EmptyItemListReason;
  statusOptions: SelectOption<ItemStatusFilter>[];
  categories: string[];
}

function selectEmptyReason(state: RootState): EmptyItemListReason {
  if (selectItemCount(state) > 0) {
    return 'noMatches';
  }
  if (!selectIsOwner(state)) {
    return 'noItemsForReader';
  }
  return selectTaxRates(state).length === 0 ? 'noTaxRate' : 'noItems';
}

export function useItemList({
  query,
  status,
  category,
  pageSize,
}: ItemListFilter): ItemList {
  const {t} = useTranslation('items');
  const {formatCount} = useFormatters();
  const itemCount = useAppSelector(selectItemCount);
  const filter = useCallback(
    (item: Item) =>
      (!category || item.category === category) &&
      STATUS_PREDICATES[status](item),
    [category, status],
  );
  return {
    ...useItemSearch(query, {filter, pageSize}),
    itemCount,
    countLabel:
      itemCount > 0
        ? t('count', {count: itemCount, total: formatCount(itemCount)})
        : undefined,
    emptyReason: useAppSelector(selectEmptyReason),
    statusOptions: ITEM_STATUS_FILTERS.map(value => ({
      value,
      label: t(`filters.${value}`),
    })),
    categories: useAppSelector(selectCategories),
  };
}
