import type {Item, Variant} from '@counterfoil/domain/schemas';
import {
  createVariantGrid,
  formatVariantOptions,
  sortSizes,
  type VariantOptions,
} from '@counterfoil/domain/stock';
import type {RootState} from '../../store';
import {selectItemTable} from '../catalog';
import {createLookupIndex} from '../catalog/catalogIndexes';

const getItemsByProductName = createLookupIndex<Item>(({variant}) =>
  variant ? [variant.productName] : [],
);

/** Includes inactive items. */
function selectProductVariants(
  state: RootState,
  productName: string,
): Variant[] {
  const items =
    getItemsByProductName(selectItemTable(state)).get(productName) ?? [];
  return items.flatMap(({variant}) => variant ?? []);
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
    sortSizes([
      ...new Set(variants.flatMap(variant => variant[option] || [])),
    ]).join(', ');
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
