import type {Dashboard} from '@counterfoil/domain/dashboard';
import {api, LIVE_TAG} from '../../services';

// Bills arrive through LIVE_TAG. This refresh follows the clock: midnight, the comparison and last sync times.
const CLOCK_REFRESH_INTERVAL_MS = 60_000;

const dashboardApi = api.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query<Dashboard, void>({
      query: () => ({url: '/dashboard'}),
      providesTags: [LIVE_TAG],
    }),
  }),
});

export interface DashboardQuery {
  dashboard: Dashboard | undefined;
  error: unknown;
  retry: () => void;
}

/** Sends no request while isVisible is false, and keeps the last figures. */
export function useDashboard(isVisible = true): DashboardQuery {
  const {data, error, refetch} = dashboardApi.useGetDashboardQuery(undefined, {
    skip: !isVisible,
    refetchOnMountOrArgChange: true,
    pollingInterval: CLOCK_REFRESH_INTERVAL_MS,
  });
  return {dashboard: data, error, retry: () => void refetch()};
}
