import clsx from 'clsx';
import type {ReactNode} from 'react';

export interface Column<Row> {
  id: string;
  header: ReactNode;
  renderCell: (row: Row) => ReactNode;
  /** In pixels. Columns without a width share the remaining space. */
  width?: number;
  /** Aligns right with tabular figures, and sorts as decimals. */
  isNumeric?: boolean;
  /** Hides the column when the table is narrower than 480 (sm), 720 (md) or 960 (lg) pixels. */
  hideBelow?: keyof typeof TABLE_BREAKPOINTS_PX;
  /** Hides the column from that width on, for one that stands in for hidden columns. */
  hideFrom?: keyof typeof TABLE_BREAKPOINTS_PX;
  /** Makes the column sortable in the browser. */
  getSortValue?: (row: Row) => string | number | null | undefined;
  /** Makes the column sortable by the caller, who receives `onSortChange`. */
  isSortable?: boolean;
  /** The column's cell in the totals row. */
  total?: ReactNode;
}

const TABLE_BREAKPOINTS_PX = {sm: 480, md: 720, lg: 960};
const MIN_TEXT_COLUMN_WIDTH_PX = 140;
const MIN_NUMERIC_COLUMN_WIDTH_PX = 120;

export function getVisibleColumns<Row>(
  columns: readonly Column<Row>[],
  tableWidth: number,
): Column<Row>[] {
  return columns.filter(
    ({hideBelow, hideFrom}) =>
      (!hideBelow || tableWidth >= TABLE_BREAKPOINTS_PX[hideBelow]) &&
      (!hideFrom || tableWidth < TABLE_BREAKPOINTS_PX[hideFrom]),
  );
}

/** Below this width the table scrolls sideways. */
export function getMinTableWidth<Row>(columns: readonly Column<Row>[]): number {
  return columns.reduce(
    (sum, {width, isNumeric}) =>
      sum +
      (width ??
        (isNumeric ? MIN_NUMERIC_COLUMN_WIDTH_PX : MIN_TEXT_COLUMN_WIDTH_PX)),
    0,
  );
}

/** Text is truncated. An amount wraps instead, because a truncated amount reads as another amount. */
export function getCellClasses<Row>({isNumeric}: Column<Row>): string {
  return clsx(
    'px-2 first:pl-4 last:pr-4 sm:px-3 sm:first:pl-5 sm:last:pr-5',
    isNumeric ? 'text-right wrap-anywhere tabular-nums' : 'truncate text-left',
  );
}
