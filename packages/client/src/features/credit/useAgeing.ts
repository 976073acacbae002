import {
  AGE_BUCKETS,
  AGEING_COLUMNS,
  type AgeingAmounts,
  type AgeingColumn,
  type AgeingRow,
} from '@counterfoil/domain/credit';
import {sumMoney, type Decimal} from '@counterfoil/domain/money';
import {useTranslation} from 'react-i18next';
import type {RequestArgs} from '../../services';
import {useAppSelector} from '../../store';
import {selectUnsyncedCount} from '../outbox';
import {usePagedRows, type PagedRows} from '../paging';
import type {SelectOption} from '../settings';
import {creditApi} from './creditApi';

export const AGEING_CSV_REQUEST: RequestArgs = {url: '/customers/ageing/csv'};

export interface AgeingTotals extends AgeingAmounts {
  /** The balance without advances. */
  dues: Decimal;
}

interface Ageing {
  /** Its error and onRetry cover totals too. */
  list: PagedRows<AgeingRow>;
  /** Of all customers, whatever the column. Undefined while loading. */
  totals: AgeingTotals | undefined;
  columnOptions: SelectOption<AgeingColumn>[];
  notice: string | null;
  emptyTitle: string;
}

/** Lists the customers with an amount in column, largest first. */
export function useAgeing(column: AgeingColumn): Ageing {
  const {t} = useTranslation(['credit', 'common']);
  const hasUnsyncedRecords = useAppSelector(selectUnsyncedCount) > 0;
  const {data, error, refetch} = creditApi.useGetAgeingTotalsQuery();
  const list = usePagedRows(creditApi.useListAgeingRowsInfiniteQuery(column));
  return {
    totals: data && {
      ...data,
      dues: sumMoney(AGE_BUCKETS.map(bucket => data[bucket])),
    },
    columnOptions: AGEING_COLUMNS.map(value => ({
      value,
      label:
        value === 'balance' ? t('common:all') : t(`ageing.columns.${value}`),
    })),
    notice: hasUnsyncedRecords ? t('ageing.unsynced') : null,
    emptyTitle: t(column === 'balance' ? 'ageing.empty' : 'ageing.emptyColumn'),
    list: {
      ...list,
      error: list.error ?? error,
      onRetry() {
        list.onRetry();
        void refetch();
      },
    },
  };
}
