import type {Page} from '@counterfoil/domain/paging';
import type {
  SerialNumberEvent,
  StockHistoryRow,
  TaxRateChange,
  TaxRateChangeResult,
} from '@counterfoil/domain/stock';
import {api, LIVE_TAG} from '../../services';
import {CURSOR_PAGING} from '../paging';

export const stockApi = api.injectEndpoints({
  endpoints: build => ({
    listStockMoves: build.infiniteQuery<
      Page<StockHistoryRow>,
      string,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({queryArg: itemId, pageParam}) => ({
        url: `/items/${itemId}/stock-moves`,
        params: {cursor: pageParam},
      }),
      providesTags: [LIVE_TAG],
    }),
    listSerialNumberEvents: build.query<{rows: SerialNumberEvent[]}, string>({
      query: serialNumber => ({url: '/serial-numbers', params: {serialNumber}}),
      providesTags: [LIVE_TAG],
    }),
    changeItemTaxRate: build.mutation<TaxRateChangeResult, TaxRateChange>({
      query: data => ({url: '/items/tax-rate-changes', method: 'POST', data}),
      extraOptions: {awaitsSync: true},
    }),
  }),
});
