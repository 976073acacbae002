import type {Page} from '@counterfoil/domain/paging';
import type {
  Supplier,
  SupplierEntry,
  SupplierPayment,
  SupplierProfile,
} from '@counterfoil/domain/suppliers';
import {api, LIVE_TAG} from '../../services';
import {CURSOR_PAGING} from '../paging';

export const suppliersApi = api.injectEndpoints({
  endpoints: build => ({
    listSuppliers: build.query<{rows: Supplier[]}, void>({
      query: () => ({url: '/suppliers'}),
      providesTags: [LIVE_TAG],
    }),
    getSupplier: build.query<Supplier, string>({
      query: supplierId => ({url: `/suppliers/${supplierId}`}),
      providesTags: [LIVE_TAG],
    }),
    listSupplierEntries: build.infiniteQuery<
      Page<SupplierEntry>,
      string,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({queryArg: supplierId, pageParam}) => ({
        url: `/suppliers/${supplierId}/entries`,
        params: {cursor: pageParam},
      }),
      providesTags: [LIVE_TAG],
    }),
    saveSupplier: build.mutation<Supplier, SupplierProfile & {id: string}>({
      query: ({id, ...data}) => ({
        url: `/suppliers/${id}`,
        method: 'PUT',
        data,
      }),
      invalidatesTags: [LIVE_TAG],
    }),
    createSupplierPayment: build.mutation<
      Supplier,
      SupplierPayment & {supplierId: string}
    >({
      query: ({supplierId, ...data}) => ({
        url: `/suppliers/${supplierId}/payments`,
        method: 'POST',
        data,
      }),
      invalidatesTags: [LIVE_TAG],
    }),
  }),
});
