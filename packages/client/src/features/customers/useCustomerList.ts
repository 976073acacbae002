import {isPositive} from '@counterfoil/domain/money';
import {
  REGULAR_CUSTOMER_MIN_VISITS,
  REGULAR_CUSTOMER_WINDOW_DAYS,
} from '@counterfoil/domain/reports';
import type {Customer} from '@counterfoil/domain/schemas';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../store';
import {useCustomerSearch} from '../catalog';
import {useFormatters} from '../formatting';
import {canReceiveOffers} from '../offers/audiences';
import {reportsApi} from '../reports/reportsApi';
import {selectRole, useToday} from '../session';
import type {SelectOption} from '../settings';
import {selectCustomerTotals} from './customerTotals';
import {sortCustomers, type CustomerSort} from './sortCustomers';

export const CUSTOMER_FILTERS = ['all', 'dues', 'regular', 'offers'] as const;
export type CustomerFilter = (typeof CUSTOMER_FILTERS)[number];

// The filter runs over every customer after a sale, and decimal comparison is slow.
const hasDues = weakMapMemoize((customer: Customer) =>
  isPositive(customer.balance),
);

interface CustomerListOptions {
  query: string;
  filter: CustomerFilter;
  sort: CustomerSort;
}

interface CustomerList {
  /** Undefined until the server has listed the regular customers. */
  rows: Customer[] | undefined;
  hasMore: boolean;
  onLoadMore(): void;
  error: unknown;
  onRetry(): void;
  hasCustomers: boolean;
  countLabel: string | undefined;
  /** Null when nobody owes anything, and for a biller, who may not read the store's totals. */
  dues: {amount: string; countLabel: string} | null;
  filterOptions: SelectOption<CustomerFilter>[];
  emptyState: {title: string; message: string};
}

interface RegularCustomers extends Pick<CustomerList, 'error' | 'onRetry'> {
  /** Undefined until loaded. */
  isRegular: ((customer: Customer) => boolean) | undefined;
}

function useRegularCustomers(isEnabled: boolean): RegularCustomers {
  const today = useToday();
  const {currentData, error, refetch} = reportsApi.useGetReportQuery(
    {name: 'regular-customers', from: today, to: today},
    {skip: !isEnabled},
  );
  const isRegular = useMemo(() => {
    const ids = new Set(currentData?.rows.map(row => row.customerId));
    return currentData && ((customer: Customer) => ids.has(customer.id));
  }, [currentData]);
  return {isRegular, error, onRetry: () => void refetch()};
}

function useEmptyState({
  query,
  filter,
}: CustomerListOptions): CustomerList['emptyState'] {
  const {t} = useTranslation(['customers', 'common']);
  return query.trim()
    ? {
        title: t('common:states.noMatches'),
        message: t('common:states.noMatchesHint'),
      }
    : {
        title: t(`empty.${filter}.title`),
        message: t(`empty.${filter}.message`, {
          visitCount: REGULAR_CUSTOMER_MIN_VISITS,
          dayCount: REGULAR_CUSTOMER_WINDOW_DAYS,
        }),
      };
}

export function useCustomerList(options: CustomerListOptions): CustomerList {
  const {query, filter} = options;
  const {key, direction} = options.sort;
  const {t} = useTranslation('customers');
  const {formatCount, formatMoney} = useFormatters();
  const canReadReports = useAppSelector(selectRole) !== 'biller';
  const {customerCount, debtorCount, dues} = useAppSelector(
    selectCustomerTotals,
    shallowEqual,
  );
  const {isRegular, ...request} = useRegularCustomers(filter === 'regular');
  const predicates = {
    all: undefined,
    dues: hasDues,
    regular: isRegular,
    offers: canReceiveOffers,
  };
  const {rows, hasMore, loadMore} = useCustomerSearch(query, {
    filter: predicates[filter],
    // Any order but the search index's own needs every match.
    pageSize: key === 'name' && direction === 'asc' ? undefined : Infinity,
  });
  const sortedRows = useMemo(
    () => sortCustomers(rows, {key, direction}),
    [rows, key, direction],
  );
  const formatCustomerCount = (count: number): string =>
    t('count', {count, total: formatCount(count)});

  return {
    ...request,
    rows: filter === 'regular' && !isRegular ? undefined : sortedRows,
    hasMore,
    onLoadMore: loadMore,
    hasCustomers: customerCount > 0,
    countLabel:
      customerCount > 0 ? formatCustomerCount(customerCount) : undefined,
    dues:
      canReadReports && debtorCount > 0
        ? {
            amount: formatMoney(dues),
            countLabel: formatCustomerCount(debtorCount),
          }
        : null,
    filterOptions: CUSTOMER_FILTERS.filter(
      value => canReadReports || value !== 'regular',
    ).map(value => ({
      value,
      label: t(`filters.${value}`),
    })),
    emptyState: useEmptyState(options),
  };
}
