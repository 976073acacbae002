import type {Page} from '@counterfoil/domain/paging';
import type {Shift, ShiftDetail, ShiftFilter} from '@counterfoil/domain/shifts';
import {api, LIVE_TAG} from '../../services';
import {CURSOR_PAGING, usePagedRows, type PagedRows} from '../paging';

const shiftsApi = api.injectEndpoints({
  endpoints: build => ({
    listShifts: build.infiniteQuery<Page<Shift>, ShiftFilter, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({queryArg, pageParam}) => ({
        url: '/shifts',
        params: {...queryArg, cursor: pageParam},
      }),
      providesTags: [LIVE_TAG],
    }),
    getShift: build.query<ShiftDetail, string>({
      query: id => ({url: `/shifts/${encodeURIComponent(id)}`}),
      providesTags: [LIVE_TAG],
    }),
  }),
});

interface ShiftQuery {
  shift: ShiftDetail | undefined;
  error: unknown;
  retry: () => void;
}

export function useShiftList(filter: ShiftFilter): PagedRows<Shift> {
  return usePagedRows(shiftsApi.useListShiftsInfiniteQuery(filter));
}

export function useShift(id: string): ShiftQuery {
  const {currentData, error, refetch} = shiftsApi.useGetShiftQuery(id);
  return {shift: currentData, error, retry: () => void refetch()};
}
