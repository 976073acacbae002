import type {
  AgeingAmounts,
  AgeingColumn,
  AgeingRow,
  Statement,
} from '@counterfoil/domain/credit';
import type {DateRange} from '@counterfoil/domain/dates';
import type {Page} from '@counterfoil/domain/paging';
import {api, LIVE_TAG} from '../../services';
import {CURSOR_PAGING} from '../paging';

export const creditApi = api.injectEndpoints({
  endpoints: build => ({
    getStatement: build.query<Statement, DateRange & {customerId: string}>({
      query: ({customerId, ...params}) => ({
        url: `/customers/${customerId}/statement`,
        params,
      }),
      providesTags: [LIVE_TAG],
    }),
    getAgeingTotals: build.query<AgeingAmounts, void>({
      query: () => ({url: '/customers/ageing/totals'}),
      providesTags: [LIVE_TAG],
    }),
    listAgeingRows: build.infiniteQuery<
      Page<AgeingRow>,
      AgeingColumn,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({queryArg: column, pageParam: cursor}) => ({
        url: '/customers/ageing',
        params: {column, cursor},
      }),
      providesTags: [LIVE_TAG],
    }),
  }),
});
