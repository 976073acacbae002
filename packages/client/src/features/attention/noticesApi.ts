import type {
  MergeCustomerRequest,
  NoticeList,
  ResolveNoticesRequest,
} from '@counterfoil/domain/notices';
import type {Customer} from '@counterfoil/domain/schemas';
import {api, LIVE_TAG} from '../../services';

const NOTICE_TAG = 'Notice';

export const noticesApi = api
  .enhanceEndpoints({addTagTypes: [NOTICE_TAG]})
  .injectEndpoints({
    endpoints: build => ({
      getNotices: build.query<NoticeList, void>({
        query: () => ({url: '/notices'}),
        providesTags: [NOTICE_TAG, LIVE_TAG],
      }),
      resolveNotices: build.mutation<void, ResolveNoticesRequest>({
        query: data => ({url: '/notices/resolve', method: 'POST', data}),
        invalidatesTags: [NOTICE_TAG],
        extraOptions: {awaitsSync: true},
      }),
      mergeCustomer: build.mutation<
        Customer,
        MergeCustomerRequest & {customerId: string}
      >({
        query: ({customerId, ...data}) => ({
          url: `/customers/${customerId}/merge`,
          method: 'POST',
          data,
        }),
        invalidatesTags: [NOTICE_TAG],
        extraOptions: {awaitsSync: true},
      }),
    }),
  });
