import type {Variant} from '@counterfoil/domain/schemas';
import {
  createVariantGrid,
  formatVariantOptions,
  type VariantOptions,
} from '@counterfoil/domain/stock';
import type {RootState} from '../../store';
import {selectAllItems} from '../catalog';

/** Includes inactive items. It scans the catalog, so do not call it on each render. */
function selectProductVariants(
  state: RootState,
  productName: string,
): Variant[] {
  return selectAllItems(state).flatMap(({variant}) =>
    variant?.productName === productName ? [variant] : [],
  );
}

function getPairKey(pair: VariantOptions): string {
  return formatVariantOptions(pair).toLowerCase();
}

/** Returns the sizes and the colours of a product as comma-separated lists. */
export function selectProductOptions(
  state: RootState,
  productName: string,
): {sizes: string; colours: string} {
  const variants = selectProductVariants(state, productName);
  const joinValues = (option: keyof VariantOptions): string =>
    [...new Set(variants.map(variant => variant[option]))]
      .filter(Boolean)
      .join(', ');
  return {sizes: joinValues('size'), colours: joinValues('colour')};
}

/** Returns the grid of sizes and colours, without the pairs that productName has in any letter case. */
export function selectNewPairs(
  state: RootState,
  {sizes = '', colours = ''}: {sizes?: string; colours?: string},
  productName: string | null,
): VariantOptions[] {
  const existingKeys = new Set(
    productName
      ? selectProductVariants(state, productName.trim()).map(getPairKey)
      : [],
  );
  return createVariantGrid(sizes, colours).filter(
    pair => !existingKeys.has(getPairKey(pair)),
  );
}
