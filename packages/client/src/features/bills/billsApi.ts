import type {BillDetail, BillFilter, BillPage} from '@counterfoil/domain/bills';
import {api, LIVE_TAG} from '../../services';
import {CURSOR_PAGING} from '../paging';

export const billsApi = api.injectEndpoints({
  endpoints: build => ({
    listBills: build.infiniteQuery<BillPage, BillFilter, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({queryArg, pageParam}) => ({
        url: '/bills',
        params: pageParam
          ? {...queryArg, cursor: pageParam}
          : {...queryArg, includeTotals: true},
      }),
      providesTags: [LIVE_TAG],
    }),
    getBill: build.query<BillDetail, string>({
      query: billId => ({url: `/bills/${encodeURIComponent(billId)}`}),
      providesTags: [LIVE_TAG],
    }),
  }),
});
