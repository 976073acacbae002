import type {SearchOptions} from '@counterfoil/domain/search';
import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Table, TableRow} from '../../replica';
import type {RootState} from '../../store';

export const DEFAULT_RESULT_LIMIT = 50;
/** The number of lists that can use one search selector at once without evicting each other. */
const CACHE_SIZE = 4;

/** Creates a selector that returns the previous array while its elements are the same. */
export const createListSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: shallowEqual},
});

export type SearchSelector<Row> = (
  state: RootState,
  query: string,
  options?: SearchOptions<Row>,
) => Row[];

/** createSelector's default cache would keep the result of every query ever typed. */
export function createSearchSelector<Row extends TableRow>(
  selectTable: (state: RootState) => Table<Row>,
  searchTable: (
    table: Table<Row>,
    query: string,
    options: SearchOptions<Row>,
  ) => Row[],
): SearchSelector<Row> {
  const getResults = lruMemoize(
    (
      table: Table<Row>,
      query: string,
      limit: number,
      filter: SearchOptions<Row>['filter'],
    ) => searchTable(table, query, {limit, filter}),
    {maxSize: CACHE_SIZE, resultEqualityCheck: shallowEqual},
  );
  return (state, query, {limit = DEFAULT_RESULT_LIMIT, filter} = {}) =>
    getResults(selectTable(state), query, limit, filter);
}
