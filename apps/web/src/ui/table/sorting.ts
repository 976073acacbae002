import {compareDecimals} from '@counterfoil/domain/money';
import type {Column} from './columns';

export interface Sort {
  columnId: string;
  direction: 'asc' | 'desc';
}

const collator = new Intl.Collator(undefined, {
  numeric: true,
  sensitivity: 'base',
});

/** The first click shows the largest figure, or the first name, at the top; the next reverses it. */
export function getNextSort<Row>(
  column: Column<Row>,
  sort: Sort | undefined,
): Sort {
  const isDescending =
    sort?.columnId === column.id ? sort.direction === 'asc' : column.isNumeric;
  return {columnId: column.id, direction: isDescending ? 'desc' : 'asc'};
}

/** Conversion to Number preserves order, so only a tie needs the slower exact comparison. */
function compareNumericText(left: string, right: string): number {
  return left === right
    ? 0
    : Number(left) - Number(right) || compareDecimals(left, right);
}

/** Rows without a value go last in both directions. */
export function sortRows<Row>(
  rows: readonly Row[],
  {getSortValue, isNumeric}: Pick<Column<Row>, 'getSortValue' | 'isNumeric'>,
  direction: Sort['direction'],
): readonly Row[] {
  if (!getSortValue) {
    return rows;
  }
  const compareValues = isNumeric ? compareNumericText : collator.compare;
  const sign = direction === 'asc' ? 1 : -1;
  return rows
    .map(row => ({row, value: String(getSortValue(row) ?? '')}))
    .sort((left, right) =>
      left.value && right.value
        ? sign * compareValues(left.value, right.value)
        : Number(!left.value) - Number(!right.value),
    )
    .map(({row}) => row);
}
