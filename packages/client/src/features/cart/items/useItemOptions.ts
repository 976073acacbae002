import {getCatalogPrice, isMeasuredUnit} from '@counterfoil/domain/cart';
import {isPositive} from '@counterfoil/domain/money';
import type {ScannedItem} from '@counterfoil/domain/scanning';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {useAppSelector, useAppStore} from '../../../store';
import {selectItemSearchResults, selectScannedItem} from '../../catalog';
import {useFormatters} from '../../formatting';

interface ItemOptionText {
  name: string;
  price: string;
  details: string;
}

/** Returns the search results. An item whose code equals query comes first, with the data in that code. */
export function useItemOptions(query: string, limit: number): ScannedItem[] {
  const appStore = useAppStore();
  const value = query.trim();
  const items = useAppSelector(
    state => (value ? selectItemSearchResults(state, value, {limit}) : []),
    shallowEqual,
  );

  return useMemo(() => {
    const exactMatch = value
      ? selectScannedItem(appStore.getState(), {value, symbology: 'unknown'})
      : null;
    const otherMatches = items
      .filter(item => item.id !== exactMatch?.item.id)
      .map(item => ({item, pack: null}));
    return exactMatch ? [exactMatch, ...otherMatches] : otherMatches;
  }, [appStore, items, value]);
}

export function useItemOptionText({item, pack}: ScannedItem): ItemOptionText {
  const {t} = useTranslation('billing');
  const {formatMoney, formatQty} = useFormatters();
  const stock = isPositive(item.stockQty)
    ? t('search.inStock', {qty: formatQty(item.stockQty, item.unit)})
    : t('search.outOfStock');
  const price = formatMoney(getCatalogPrice(item, pack ?? undefined));
  return {
    name: item.name,
    price: !pack && isMeasuredUnit(item.unit) ? `${price}/${item.unit}` : price,
    details: [
      pack && formatQty('1', pack.unit),
      item.author ?? item.brand,
      item.stockTracking !== 'none' && stock,
      pack?.code ?? item.code,
    ]
      .filter(Boolean)
      .join(' · '),
  };
}
