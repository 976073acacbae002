import type {AuditEntry, AuditFilter} from '@counterfoil/domain/audit';
import type {Page} from '@counterfoil/domain/paging';
import {api} from '../../services';
import {CURSOR_PAGING, usePagedRows, type PagedRows} from '../paging';

const auditApi = api.injectEndpoints({
  endpoints: build => ({
    listAuditEntries: build.infiniteQuery<
      Page<AuditEntry>,
      AuditFilter,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      keepUnusedDataFor: 0,
      query: ({queryArg, pageParam}) => ({
        url: '/audit',
        params: {...queryArg, cursor: pageParam},
      }),
    }),
  }),
});

export function useAuditLog(filter: AuditFilter): PagedRows<AuditEntry> {
  return usePagedRows(auditApi.useListAuditEntriesInfiniteQuery(filter));
}
