import type {
  Counter,
  InviteMemberRequest,
  Member,
  Store,
  TaxRate,
  UpdateStoreRequest,
} from '@counterfoil/domain/schemas';
import {api, LIVE_TAG} from '../../services';
import {useCurrentStore} from '../catalog';

const AWAITS_SYNC = {extraOptions: {awaitsSync: true}};

export const settingsApi = api.injectEndpoints({
  endpoints: build => ({
    updateStore: build.mutation<Store, UpdateStoreRequest & {id: string}>({
      query: ({id, ...data}) => ({url: `/stores/${id}`, method: 'PATCH', data}),
      ...AWAITS_SYNC,
    }),
    createTaxRate: build.mutation<TaxRate, TaxRate>({
      query: data => ({url: '/tax-rates', method: 'POST', data}),
      ...AWAITS_SYNC,
    }),
    updateTaxRate: build.mutation<TaxRate, TaxRate>({
      query: ({id, ...data}) => ({
        url: `/tax-rates/${id}`,
        method: 'PATCH',
        data,
      }),
      ...AWAITS_SYNC,
    }),
    createCounter: build.mutation<Counter, Pick<Counter, 'id' | 'name'>>({
      query: data => ({url: '/counters', method: 'POST', data}),
      ...AWAITS_SYNC,
    }),
    updateCounter: build.mutation<
      Counter,
      Pick<Counter, 'id' | 'name' | 'active'>
    >({
      query: ({id, ...data}) => ({
        url: `/counters/${id}`,
        method: 'PATCH',
        data,
      }),
      ...AWAITS_SYNC,
    }),
    getMembers: build.query<{rows: Member[]}, void>({
      query: () => ({url: '/members'}),
      providesTags: [LIVE_TAG],
    }),
    inviteMember: build.mutation<Member, InviteMemberRequest>({
      query: data => ({url: '/members', method: 'POST', data}),
      invalidatesTags: [LIVE_TAG],
    }),
    removeMember: build.mutation<void, string>({
      query: id => ({url: `/members/${id}`, method: 'DELETE'}),
      invalidatesTags: [LIVE_TAG],
    }),
  }),
});

/** Returns a function that saves store fields and resolves once the catalog shows them. */
export function useUpdateStore(): (
  changes: UpdateStoreRequest,
) => Promise<Store> {
  const {id} = useCurrentStore();
  const [updateStore] = settingsApi.useUpdateStoreMutation();
  return changes => updateStore({...changes, id}).unwrap();
}
