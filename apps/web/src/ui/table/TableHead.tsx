import clsx from 'clsx';
import type {ReactElement} from 'react';
import {IoArrowDown, IoArrowUp, IoSwapVertical} from 'react-icons/io5';
import {getCellClasses, type Column} from './columns';
import {getNextSort, type Sort} from './sorting';

const ARIA_SORT = {asc: 'ascending', desc: 'descending'} as const;
const SORT_ICONS = {asc: IoArrowUp, desc: IoArrowDown};

interface TableHeadProps<Row> {
  columns: readonly Column<Row>[];
  sort: Sort | undefined;
  onSortChange: (sort: Sort) => void;
}

export function TableHead<Row>({
  columns,
  sort,
  onSortChange,
}: TableHeadProps<Row>): ReactElement {
  return (
    <thead className="sticky top-0 z-10 bg-card shadow-[0_1px_var(--color-border)]">
      <tr aria-rowindex={1} className="h-11">
        {columns.map(column => {
          const direction =
            sort?.columnId === column.id ? sort.direction : undefined;
          const SortIcon = direction ? SORT_ICONS[direction] : IoSwapVertical;
          return (
            <th
              key={column.id}
              scope="col"
              aria-sort={direction && ARIA_SORT[direction]}
              className={clsx(
                getCellClasses(column),
                'caption whitespace-normal',
                direction ? 'text-accent-text' : 'text-secondary',
              )}>
              {column.isSortable || column.getSortValue ? (
                <button
                  type="button"
                  onClick={() => onSortChange(getNextSort(column, sort))}
                  className={clsx(
                    'inline-flex min-h-11 max-w-full items-center gap-1 [text-align:inherit] uppercase hover:text-foreground focus-visible:-outline-offset-2',
                    column.isNumeric && 'flex-row-reverse',
                  )}>
                  {column.header}
                  <SortIcon
                    aria-hidden
                    className={clsx(
                      'size-3.5 shrink-0',
                      !direction && 'opacity-50',
                    )}
                  />
                </button>
              ) : (
                column.header
              )}
            </th>
          );
        })}
      </tr>
    </thead>
  );
}
