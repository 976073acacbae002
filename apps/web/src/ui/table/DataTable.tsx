import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {ErrorBanner, ErrorState} from '../ErrorState';
import {SkeletonRows} from '../Skeleton';
import {sortRows, type Sort} from './sorting';
import {VirtualTable, type VirtualTableProps} from './VirtualTable';

interface DataTableProps<Row> extends Pick<
  VirtualTableProps<Row>,
  'label' | 'columns' | 'getRowKey' | 'getRowLink' | 'onRowClick'
> {
  /** Undefined while the first page loads. */
  rows: readonly Row[] | undefined;
  /** Usually an EmptyState. */
  empty: ReactNode;
  error?: unknown;
  onRetry?: () => void;
  /** With `onSortChange` it is the current order; without it, the initial order. */
  sort?: Sort;
  onSortChange?: (sort: Sort) => void;
  hasMore?: boolean;
  isLoadingMore?: boolean;
  onLoadMore?: () => void;
}

/** A sortable, virtualised table with its loading, empty and error states. */
export function DataTable<Row>({
  rows,
  empty,
  error,
  onRetry,
  sort,
  onSortChange,
  hasMore = false,
  isLoadingMore = false,
  onLoadMore,
  ...tableProps
}: DataTableProps<Row>): ReactElement {
  const {t} = useTranslation('web');
  const [localSort, setLocalSort] = useState(sort);
  const activeSort = onSortChange ? sort : localSort;
  const direction = activeSort?.direction ?? 'asc';
  const {getSortValue, isNumeric} =
    tableProps.columns.find(({id}) => id === activeSort?.columnId) ?? {};
  const sortedRows = useMemo(
    () => sortRows(rows ?? [], {getSortValue, isNumeric}, direction),
    [rows, getSortValue, isNumeric, direction],
  );

  function loadMoreAutomatically(): void {
    if (hasMore && !isLoadingMore && !error) {
      onLoadMore?.();
    }
  }

  function renderPlaceholder(): ReactNode {
    if (error) {
      return <ErrorState error={error} onRetry={onRetry} />;
    }
    return rows ? empty : <SkeletonRows />;
  }

  return (
    <div className="flex min-w-0 flex-col overflow-hidden not-in-data-card:rounded-card not-in-data-card:border not-in-data-card:bg-card in-data-[layout=fill]:min-h-64 in-data-[layout=fill]:grow">
      {sortedRows.length === 0 ? (
        renderPlaceholder()
      ) : (
        <>
          {Boolean(error) && (
            <div className="p-3">
              <ErrorBanner error={error} onRetry={onRetry} />
            </div>
          )}
          <VirtualTable
            {...tableProps}
            rows={sortedRows}
            sort={activeSort}
            onSortChange={onSortChange ?? setLocalSort}
            onScrollNearEnd={loadMoreAutomatically}
            afterRows={
              hasMore && (
                <div className="sticky left-0 flex justify-center p-3">
                  <Button
                    isLoading={isLoadingMore}
                    onClick={() => onLoadMore?.()}>
                    {t('loadMore')}
                  </Button>
                </div>
              )
            }
          />
        </>
      )}
    </div>
  );
}
