import {useMemo, useRef, type ReactElement, type ReactNode} from 'react';
import {useElementWidth} from '../../hooks/useElementWidth';
import {
  getCellClasses,
  getMinTableWidth,
  getVisibleColumns,
  type Column,
} from './columns';
import type {Sort} from './sorting';
import {TableHead} from './TableHead';
import {TableRow} from './TableRow';
import {useRowWindow} from './useRowWindow';

const END_THRESHOLD_PX = 600;

export interface VirtualTableProps<Row> {
  label: string;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  /** The first cell becomes this link, and a click anywhere in the row follows it. */
  getRowLink?: (row: Row) => string | undefined;
  onRowClick?: (row: Row) => void;
  sort: Sort | undefined;
  onSortChange: (sort: Sort) => void;
  onScrollNearEnd: () => void;
  afterRows: ReactNode;
}

/** Renders only the rows in view, between two spacer rows. */
export function VirtualTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
  getRowLink,
  onRowClick,
  sort,
  onSortChange,
  onScrollNearEnd,
  afterRows,
}: VirtualTableProps<Row>): ReactElement {
  const scrollRef = useRef<HTMLDivElement>(null);
  const width = useElementWidth(scrollRef);
  const visibleColumns = useMemo(
    () => getVisibleColumns(columns, width),
    [columns, width],
  );
  const {startIndex, endIndex, heightAbove, heightBelow, measureRow} =
    useRowWindow(scrollRef, rows.length);
  const hasTotals = columns.some(column => column.total !== undefined);
  const ariaRowCount = rows.length + (hasTotals ? 2 : 1);

  return (
    <div
      ref={scrollRef}
      role="group"
      aria-label={label}
      tabIndex={0}
      onScroll={({currentTarget: {scrollHeight, scrollTop, clientHeight}}) => {
        if (scrollHeight - scrollTop - clientHeight < END_THRESHOLD_PX) {
          onScrollNearEnd();
        }
      }}
      className="relative max-h-[80dvh] min-h-0 scroll-py-12 overflow-auto rounded-[inherit] [overflow-anchor:none] focus-visible:-outline-offset-2 lg:in-data-[layout=fill]:max-h-dvh">
      <table
        aria-label={label}
        aria-rowcount={ariaRowCount}
        style={{minWidth: getMinTableWidth(visibleColumns)}}
        className="w-full table-fixed border-separate border-spacing-0">
        <colgroup>
          {visibleColumns.map(({id, width}) => (
            <col key={id} style={{width}} />
          ))}
        </colgroup>
        <TableHead
          columns={visibleColumns}
          sort={sort}
          onSortChange={onSortChange}
        />
        <tbody>
          <tr aria-hidden style={{height: heightAbove}} />
          {rows.slice(startIndex, endIndex).map((row, offset) => (
            <TableRow
              key={getRowKey(row)}
              ref={measureRow}
              row={row}
              index={startIndex + offset}
              columns={visibleColumns}
              link={getRowLink?.(row)}
              onClick={onRowClick}
            />
          ))}
          <tr aria-hidden style={{height: heightBelow}} />
        </tbody>
        {hasTotals && (
          <tfoot className="sticky bottom-0 z-10 bg-raised font-extrabold">
            <tr aria-rowindex={ariaRowCount} className="h-11">
              {visibleColumns.map(column => (
                <td key={column.id} className={getCellClasses(column)}>
                  {column.total}
                </td>
              ))}
            </tr>
          </tfoot>
        )}
      </table>
      {afterRows}
    </div>
  );
}
