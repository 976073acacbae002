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

interface SortKey {
  text: string;
  number: number;
}

/** Conversion to Number preserves order, so only a tie needs the slower exact comparison. */
function compareNumbers(left: SortKey, right: SortKey): number {
  return (
    left.number - right.number ||
    (left.text === right.text ? 0 : compareDecimals(left.text, right.text))
  );
}

function compareTexts(left: SortKey, right: SortKey): number {
  return collator.compare(left.text, right.text);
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
  const compareKeys = isNumeric ? compareNumbers : compareTexts;
  const sign = direction === 'asc' ? 1 : -1;
  return rows
    .map(row => {
      const text = String(getSortValue(row) ?? '');
      return {row, text, number: Number(text)};
    })
    .sort((left, right) =>
      left.text && right.text
        ? sign * compareKeys(left, right)
        : Number(!left.text) - Number(!right.text),
    )
    .map(({row}) => row);
}
