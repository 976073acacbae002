import type {Page} from '@counterfoil/domain/paging';
import type {
  CreditNoteFilter,
  ListedCreditNote,
} from '@counterfoil/domain/returns';
import type {CreditNote} from '@counterfoil/domain/schemas';
import {api, LIVE_TAG} from '../../services';
import {CURSOR_PAGING} from '../paging';

export const returnsApi = api.injectEndpoints({
  endpoints: build => ({
    listCreditNotes: build.infiniteQuery<
      Page<ListedCreditNote>,
      CreditNoteFilter,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({queryArg, pageParam}) => ({
        url: '/credit-notes',
        params: {...queryArg, cursor: pageParam},
      }),
      providesTags: [LIVE_TAG],
    }),
    // A credit note never changes, so it has no tag.
    getCreditNote: build.query<CreditNote, string>({
      query: id => ({url: `/credit-notes/${encodeURIComponent(id)}`}),
    }),
  }),
});
