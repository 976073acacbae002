import {hasCapability} from '@counterfoil/domain/capabilities';
import type {Item} from '@counterfoil/domain/schemas';
import {getStockStatus} from '@counterfoil/domain/stock';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector, type RootState} from '../../store';
import {
  selectCategories,
  selectItemCount,
  selectTaxRates,
  useCurrentStore,
  useItemSearch,
  type PagedSearch,
} from '../catalog';
import {selectIsOwner} from '../session';
import type {SelectOption} from '../settings';

export const ITEM_STATUS_FILTERS = ['all', 'lowStock', 'inactive'] as const;
export type ItemStatusFilter = (typeof ITEM_STATUS_FILTERS)[number];

const STATUS_PREDICATES: Record<ItemStatusFilter, (item: Item) => boolean> = {
  all: item => item.active,
  lowStock: item =>
    item.active && ['low', 'out', 'negative'].includes(getStockStatus(item)),
  inactive: item => !item.active,
};

/** Why the list is empty. An empty store is guided to a tax rate first, then to an item. */
export type EmptyItemListReason =
  'noTaxRate' | 'noItems' | 'noItemsForReader' | 'noMatches';

export type ItemTool =
  'expiring' | 'serialNumbers' | 'labels' | 'taxRateChange' | 'import';

interface ItemListFilter {
  query: string;
  status: ItemStatusFilter;
  /** Empty for every category. */
  category: string;
}

export interface ItemList extends PagedSearch<Item> {
  itemCount: number;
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
}: ItemListFilter): ItemList {
  const {t} = useTranslation('items');
  const filter = useCallback(
    (item: Item) =>
      (!category || item.category === category) &&
      STATUS_PREDICATES[status](item),
    [category, status],
  );
  return {
    ...useItemSearch(query, {filter}),
    itemCount: useAppSelector(selectItemCount),
    emptyReason: useAppSelector(selectEmptyReason),
    statusOptions: ITEM_STATUS_FILTERS.map(value => ({
      value,
      label: t(`filters.${value}`),
    })),
    categories: useAppSelector(selectCategories),
  };
}

/** Returns the tools that the member's role and the store's capabilities allow. */
export function useItemTools(): ItemTool[] {
  const store = useCurrentStore();
  const isOwner = useAppSelector(selectIsOwner);
  const availability: [ItemTool, boolean][] = [
    ['expiring', hasCapability(store, 'batches')],
    ['serialNumbers', hasCapability(store, 'serialNumbers')],
    ['labels', isOwner],
    ['taxRateChange', isOwner],
    ['import', isOwner],
  ];
  return availability
    .filter(([, isAvailable]) => isAvailable)
    .map(([tool]) => tool);
}
