import type {VariantOptions} from '@counterfoil/domain/stock';
import type {VariantRow} from './itemFormValues';

function isSamePair(left: VariantOptions, right: VariantOptions): boolean {
  return left.size === right.size && left.colour === right.colour;
}

/**
 * Returns one row for each pair of grid. A new pair reuses a row that left the grid and has
 * its size or its colour, so that editing a name keeps the row's price, stock and code.
 */
export function mergeVariantRows(
  rows: VariantRow[],
  grid: VariantOptions[],
  createId: () => string,
): VariantRow[] {
  const removedRows = rows.filter(
    row => !grid.some(pair => isSamePair(row, pair)),
  );

  function takeRemovedRow(pair: VariantOptions): VariantRow | undefined {
    const index = removedRows.findIndex(
      row => row.size === pair.size || row.colour === pair.colour,
    );
    return index < 0 ? undefined : removedRows.splice(index, 1)[0];
  }

  return grid.map(pair => {
    const row = rows.find(candidate => isSamePair(candidate, pair)) ??
      takeRemovedRow(pair) ?? {
        itemId: createId(),
        code: '',
        price: '',
        openingStock: '',
      };
    return {...row, size: pair.size, colour: pair.colour};
  });
}
