import {type BillFilter, type ListedBill} from '@counterfoil/domain/bills';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {selectIsOnline} from '../../sync';
import {useFormatters} from '../formatting';
import {selectLocalBills, selectLocalCreditNotes} from '../outbox';
import {selectRole} from '../session';
import {billsApi} from './billsApi';
import {markReturns, mergeBills} from './mergeBills';
import {useDebouncedSearch} from './useDebouncedSearch';

export interface BillList {
  /** Undefined while there is nothing to show and the first page loads. */
  rows: ListedBill[] | undefined;
  /** Null for a biller, who may not read sales totals, and while the first page loads. */
  totals: {label: string; amount: string} | null;
  /** True with a search or a customer, which apply to all dates. */
  ignoresDates: boolean;
  /** True when the server cannot be read, so that rows holds only this device's bills. */
  isDeviceOnly: boolean;
  /** Defined when a failed request can be repeated. */
  retry: (() => void) | undefined;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

function useRequestFilter({
  from,
  to,
  counterId,
  customerId,
  status,
  paymentMode,
  search: typedSearch = '',
}: BillFilter): BillFilter {
  const search = useDebouncedSearch(typedSearch) || undefined;
  return useMemo(
    () => ({
      ...(search || customerId ? {} : {from, to}),
      counterId,
      customerId,
      status,
      paymentMode,
      search,
    }),
    [from, to, counterId, customerId, status, paymentMode, search],
  );
}

export function useBillList(selectedFilter: BillFilter): BillList {
  const {t} = useTranslation(['bills', 'common']);
  const {formatCount, formatMoney} = useFormatters();
  const filter = useRequestFilter(selectedFilter);
  const isOnline = useAppSelector(selectIsOnline);
  const isBiller = useAppSelector(selectRole) === 'biller';
  const localBills = useAppSelector(selectLocalBills);
  const localNotes = useAppSelector(selectLocalCreditNotes);
  const query = billsApi.useListBillsInfiniteQuery(filter, {
    skip: !isOnline,
    refetchOnMountOrArgChange: true,
    // With isFetching, the page would render before each live refresh sends its request.
    selectFromResult: ({currentData, isError, isFetchingNextPage}) => ({
      currentData,
      isError,
      isFetchingNextPage,
    }),
  });

  const isDeviceOnly = !isOnline || query.isError;
  const pages = isDeviceOnly ? undefined : query.currentData?.pages;
  const isLoading = !isDeviceOnly && !pages;
  const hasMore = Boolean(pages?.at(-1)?.nextCursor);
  const {rows, totals} = useMemo(() => {
    const merged = mergeBills(pages ?? [], localBills, filter);
    return {...merged, rows: markReturns(merged.rows, pages ?? [], localNotes)};
  }, [pages, localBills, localNotes, filter]);

  function formatTotalsLabel(count: number): string {
    const countLabel = t(
      filter.status === 'cancelled'
        ? 'totals.cancelledCount'
        : 'totals.billCount',
      {count, formattedCount: formatCount(count)},
    );
    return filter.paymentMode
      ? `${countLabel} · ${t(`common:paymentModes.${filter.paymentMode}`)}`
      : countLabel;
  }

  return {
    rows: isLoading && rows.length === 0 ? undefined : rows,
    totals:
      totals && !isLoading && !isBiller
        ? {
            label: formatTotalsLabel(totals.billCount),
            amount: formatMoney(totals.amount),
          }
        : null,
    ignoresDates: Boolean(filter.search || filter.customerId),
    isDeviceOnly,
    retry: isOnline && query.isError ? () => void query.refetch() : undefined,
    hasMore,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (hasMore) {
        void query.fetchNextPage();
      }
    },
  };
}
