import type {Item} from '@counterfoil/domain/schemas';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../../store';
import {selectCategories, selectItemSearchResults} from '../../catalog';
import {
  selectHasQuickPickItems,
  selectQuickPickItems,
} from './quickPickSelectors';

const PAGE_SIZE = 24;

// A category is trimmed and not empty, so it never equals either of these.
const QUICK_PICK_GROUP = '';
const ALL_ITEMS_GROUP = ' ';

interface QuickPicks {
  groups: {value: string; label: string}[];
  group: string;
  setGroup(group: string): void;
  items: readonly Item[];
  hasMore: boolean;
  loadMore(): void;
}

/** Starts with the quick-pick items or, when there are none, with all items. */
export function useQuickPicks(): QuickPicks {
  const {t} = useTranslation(['billing', 'common']);
  const categories = useAppSelector(selectCategories);
  const hasQuickPickItems = useAppSelector(selectHasQuickPickItems);
  const [{group, limit}, setSelection] = useState({
    group: hasQuickPickItems ? QUICK_PICK_GROUP : ALL_ITEMS_GROUP,
    limit: PAGE_SIZE,
  });
  const filter = useCallback(
    (item: Item) =>
      item.active && (group === ALL_ITEMS_GROUP || item.category === group),
    [group],
  );
  const matches = useAppSelector(
    state =>
      group === QUICK_PICK_GROUP
        ? selectQuickPickItems(state, limit + 1)
        : selectItemSearchResults(state, '', {limit: limit + 1, filter}),
    shallowEqual,
  );

  return {
    groups: [
      ...(hasQuickPickItems
        ? [{value: QUICK_PICK_GROUP, label: t('quickPick.title')}]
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
