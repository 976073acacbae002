import type {Page} from '@counterfoil/domain/paging';
import type {
  CountedItemsQuery,
  CreatePurchaseRequest,
  ItemCount,
  Purchase,
  PurchaseDetail,
  PurchaseFilter,
} from '@counterfoil/domain/purchases';
import {api, LIVE_TAG} from '../../services';
import {CURSOR_PAGING} from '../paging';

export const purchasesApi = api.injectEndpoints({
  endpoints: build => ({
    listPurchases: build.infiniteQuery<
      Page<Purchase>,
      PurchaseFilter,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({queryArg, pageParam}) => ({
        url: '/purchases',
        params: {...queryArg, cursor: pageParam},
      }),
      providesTags: [LIVE_TAG],
    }),
    getPurchase: build.query<PurchaseDetail, string>({
      query: purchaseId => ({url: `/purchases/${purchaseId}`}),
      providesTags: [LIVE_TAG],
    }),
    listItemCounts: build.query<{rows: ItemCount[]}, CountedItemsQuery>({
      query: data => ({url: '/purchases/counted-items', method: 'POST', data}),
      providesTags: [LIVE_TAG],
    }),
    createPurchase: build.mutation<PurchaseDetail, CreatePurchaseRequest>({
      query: data => ({url: '/purchases', method: 'POST', data}),
      invalidatesTags: [LIVE_TAG],
      extraOptions: {awaitsSync: true},
    }),
  }),
});
