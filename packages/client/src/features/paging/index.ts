import type {Page} from '@counterfoil/domain/paging';
import {useMemo} from 'react';

/** The infiniteQueryOptions of a route that answers with a Page. axios omits the null cursor. */
export const CURSOR_PAGING = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

interface InfiniteQueryResult<Row> {
  currentData?: {pages: Page<Row>[]};
  error?: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

export interface PagedRows<Row> {
  /** Undefined until the first page has loaded. */
  rows: Row[] | undefined;
  error: unknown;
  hasMore: boolean;
  isLoadingMore: boolean;
  onLoadMore(): void;
  onRetry(): void;
}

export function usePagedRows<Row>(
  query: InfiniteQueryResult<Row>,
): PagedRows<Row> {
  const pages = query.currentData?.pages;
  return {
    rows: useMemo(() => pages?.flatMap(page => page.rows), [pages]),
    error: query.error,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    onLoadMore: () => {
      if (query.hasNextPage) {
        query.fetchNextPage();
      }
    },
    onRetry: () => {
      query.refetch();
    },
  };
}
