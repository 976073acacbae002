import type {
  BookFilter,
  BookName,
  BookPage,
  BookRow,
} from '@counterfoil/domain/accounting';
import type {Page} from '@counterfoil/domain/paging';
import {api} from '../../services';
import {CURSOR_PAGING, usePagedRows, type PagedRows} from '../paging';

export interface Book<Name extends BookName> {
  list: PagedRows<BookRow<Name>>;
  /** It holds the totals. Undefined until it has loaded. */
  firstPage: BookPage<Name> | undefined;
}

// A book is read anew each time it is opened, and does not shift under its reader after each sale.
const booksApi = api.injectEndpoints({
  endpoints: build => ({
    readBook: build.infiniteQuery<
      Page<unknown>,
      BookFilter & {name: BookName},
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      keepUnusedDataFor: 0,
      query: ({queryArg: {name, ...filter}, pageParam}) => ({
        url: `/accounts/${name}`,
        params: {...filter, cursor: pageParam},
      }),
    }),
  }),
});

export function useBook<Name extends BookName>(
  name: Name,
  filter: BookFilter,
): Book<Name> {
  const query = booksApi.useReadBookInfiniteQuery({name, ...filter});
  return {
    list: usePagedRows(query),
    firstPage: query.currentData?.pages[0],
  } as Book<Name>;
}
