import type {Customer, Item} from '@counterfoil/domain/schemas';
import {useCallback, useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../store';
import {DEFAULT_RESULT_LIMIT, type SearchSelector} from './createListSelector';
import {selectCustomerSearchResults} from './customerSelectors';
import {selectItemSearchResults} from './itemSelectors';

export interface PagedSearchOptions<Row> {
  /** Must keep its identity between renders. */
  filter?: (row: Row) => boolean;
  pageSize?: number;
}

export interface PagedSearch<Row> {
  rows: Row[];
  hasMore: boolean;
  loadMore: () => void;
}

function useSearch<Row>(
  selectResults: SearchSelector<Row>,
  query: string,
  {filter, pageSize = DEFAULT_RESULT_LIMIT}: PagedSearchOptions<Row>,
): PagedSearch<Row> {
  const [paging, setPaging] = useState({query, pageCount: 1});
  const pageCount = paging.query === query ? paging.pageCount : 1;
  const rowCount = pageCount * pageSize;
  const results = useAppSelector(
    state => selectResults(state, query, {limit: rowCount + 1, filter}),
    shallowEqual,
  );
  const hasMore = results.length > rowCount;
  const rows = useMemo(() => results.slice(0, rowCount), [results, rowCount]);
  const loadMore = useCallback(() => {
    if (hasMore) {
      setPaging({query, pageCount: pageCount + 1});
    }
  }, [hasMore, pageCount, query]);
  return {rows, hasMore, loadMore};
}

/** An empty query lists the items by name. */
export function useItemSearch(
  query: string,
  options: PagedSearchOptions<Item> = {},
): PagedSearch<Item> {
  return useSearch(selectItemSearchResults, query, options);
}

export function useCustomerSearch(
  query: string,
  options: PagedSearchOptions<Customer> = {},
): PagedSearch<Customer> {
  return useSearch(selectCustomerSearchResults, query, options);
}
