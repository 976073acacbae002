import type {DateRange} from '@counterfoil/domain/dates';
import {negateDecimal} from '@counterfoil/domain/money';
import {PURCHASE_KINDS, type Purchase} from '@counterfoil/domain/purchases';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../formatting';
import {usePagedRows, type PagedRows} from '../paging';
import type {SelectOption} from '../settings';
import {purchasesApi} from './purchasesApi';

export const PURCHASE_KIND_FILTERS = ['all', ...PURCHASE_KINDS] as const;
export type PurchaseKindFilter = (typeof PURCHASE_KIND_FILTERS)[number];

interface PurchaseList extends PagedRows<Purchase> {
  kindOptions: SelectOption<PurchaseKindFilter>[];
  emptyState: {title: string; message: string};
  /** A return's amount is negative. */
  formatAmount(purchase: Purchase, field: 'taxTotal' | 'total'): string;
}

export function usePurchaseList(
  query: string,
  kind: PurchaseKindFilter,
  range?: DateRange,
): PurchaseList {
  const {t} = useTranslation(['purchases', 'common']);
  const {formatMoney} = useFormatters();
  const filter = {
    search: query.trim() || undefined,
    kind: kind === 'all' ? undefined : kind,
    from: range?.from || undefined,
    to: range?.to || undefined,
  };
  const isFiltered = Boolean(filter.search ?? filter.kind ?? filter.from);
  return {
    ...usePagedRows(purchasesApi.useListPurchasesInfiniteQuery(filter)),
    kindOptions: PURCHASE_KIND_FILTERS.map(value => ({
      value,
      label: t(`filters.${value}`),
    })),
    emptyState: isFiltered
      ? {title: t('common:states.noMatches'), message: t('noMatchesMessage')}
      : {title: t('emptyTitle'), message: t('emptyMessage')},
    formatAmount: (purchase, field) =>
      formatMoney(
        purchase.kind === 'return'
          ? negateDecimal(purchase[field])
          : purchase[field],
        {fixed: true},
      ),
  };
}
