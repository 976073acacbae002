import type {Item, Variant} from '../schemas';
import {getSizeSortKey} from './sizeOrder';

export type NamedItem = Pick<Item, 'name' | 'variant'>;

/** Returns null once the item's name no longer starts with its productName. */
export function getNamedVariant({name, variant}: NamedItem): Variant | null {
  return variant && name.startsWith(`${variant.productName} `) ? variant : null;
}

/** Returns a variant's product and its order within that product. An imported file can have the size as its second option. */
export function getVariantGroup(
  item: NamedItem,
): {name: string; sortKey: string} | null {
  const variant = getNamedVariant(item);
  return (
    variant && {
      name: variant.productName,
      sortKey: `${getSizeSortKey(variant.size ?? '')}  ${getSizeSortKey(variant.colour ?? '')}`,
    }
  );
}

/** Returns text that sorts items by name, and the variants of a product by size. */
export function getItemSortName(item: NamedItem): string {
  const group = getVariantGroup(item);
  return group ? `${group.name}  ${group.sortKey}` : item.name;
}
