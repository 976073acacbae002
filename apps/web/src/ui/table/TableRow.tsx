import clsx from 'clsx';
import {
  memo,
  type MouseEvent,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {Link} from 'react-router';
import {getCellClasses, type Column} from './columns';

const ROW_ACTION_CLASSES =
  'block w-full truncate text-left font-semibold outline-none';

interface TableRowProps<Row> {
  ref: Ref<HTMLTableRowElement>;
  row: Row;
  index: number;
  columns: readonly Column<Row>[];
  link: string | undefined;
  onClick: ((row: Row) => void) | undefined;
}

/** Extends the first cell's link or button to the whole row, except for the row's other controls. */
function forwardClickToRowAction({
  target,
  currentTarget,
}: MouseEvent<HTMLElement>): void {
  const isPlainCellClick =
    target instanceof Element &&
    currentTarget.contains(target) &&
    !target.closest('a, button, input, select, label');
  if (isPlainCellClick && !getSelection()?.toString()) {
    currentTarget.querySelector<HTMLElement>('[data-row-action]')?.click();
  }
}

function TableRowContent<Row>({
  ref,
  row,
  index,
  columns,
  link,
  onClick,
}: TableRowProps<Row>): ReactElement {
  function wrapInRowAction(content: ReactNode): ReactNode {
    if (link) {
      return (
        <Link data-row-action to={link} className={ROW_ACTION_CLASSES}>
          {content}
        </Link>
      );
    }
    if (onClick) {
      return (
        <button
          data-row-action
          type="button"
          onClick={() => onClick(row)}
          className={ROW_ACTION_CLASSES}>
          {content}
        </button>
      );
    }
    return content;
  }

  return (
    <tr
      ref={ref}
      data-index={index}
      aria-rowindex={index + 2}
      onClick={forwardClickToRowAction}
      className={clsx(
        'h-12.25 -outline-offset-2 outline-accent-text has-[[data-row-action]:focus-visible]:outline-2',
        (link || onClick) &&
          'cursor-pointer hover:bg-background/60 active:bg-background',
      )}>
      {columns.map((column, columnIndex) => (
        <td
          key={column.id}
          className={clsx(
            getCellClasses(column),
            'py-1.5',
            index > 0 && 'border-t border-secondary/15',
          )}>
          {columnIndex === 0
            ? wrapInRowAction(column.renderCell(row))
            : column.renderCell(row)}
        </td>
      ))}
    </tr>
  );
}

// memo drops the type parameter.
export const TableRow = memo(TableRowContent) as typeof TableRowContent;
