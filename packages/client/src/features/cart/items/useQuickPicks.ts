import type {Item} from '@counterfoil/domain/schemas';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../../store';
import {selectCategories, selectItemSearchResults} from '../../catalog';
import {
  selectHasItemsWithoutBarcode,
  selectItemsWithoutBarcode,
} from './quickPickSelectors';

const PAGE_SIZE = 24;

// A category is trimmed and not empty, so it never equals either of these.
const NO_BARCODE_GROUP = '';
const ALL_ITEMS_GROUP = ' ';

interface QuickPicks {
  groups: {value: string; label: string}[];
  group: string;
  setGroup(group: string): void;
  items: readonly Item[];
  hasMore: boolean;
  loadMore(): void;
}

/** Starts with the items that cannot be scanned or, when there are none, with all items. */
export function useQuickPicks(): QuickPicks {
  const {t} = useTranslation(['billing', 'common']);
  const categories = useAppSelector(selectCategories);
  const hasItemsWithoutBarcode = useAppSelector(selectHasItemsWithoutBarcode);
  const [{group, limit}, setSelection] = useState({
    group: hasItemsWithoutBarcode ? NO_BARCODE_GROUP : ALL_ITEMS_GROUP,
    limit: PAGE_SIZE,
  });
  const filter = useCallback(
    (item: Item) =>
      item.active && (group === ALL_ITEMS_GROUP || item.category === group),
    [group],
  );
  const matches = useAppSelector(
    state =>
      group === NO_BARCODE_GROUP
        ? selectItemsWithoutBarcode(state, limit + 1)
        : selectItemSearchResults(state, '', {limit: limit + 1, filter}),
    shallowEqual,
  );

  return {
    groups: [
      ...(hasItemsWithoutBarcode
        ? [{value: NO_BARCODE_GROUP, label: t('quickPick.noBarcode')}]
        : []),
      {value: ALL_ITEMS_GROUP, label: t('common:all')},
      ...categories.map(category => ({value: category, label: category})),
    ],
    group,
    setGroup: nextGroup => setSelection({group: nextGroup, limit: PAGE_SIZE}),
    items: matches.slice(0, limit),
    hasMore: matches.length > limit,
    loadMore() {
      if (matches.length > limit) {
        setSelection({group, limit: limit + PAGE_SIZE});
      }
    },
  };
}
