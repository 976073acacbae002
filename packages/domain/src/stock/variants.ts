import type {Variant} from '../schemas';
import {sortSizes} from './sizeOrder';
import {getNamedVariant, type NamedItem} from './variantOrder';

export const MAX_VARIANT_COUNT = 100;

export type VariantOptions = Pick<Variant, 'size' | 'colour'>;

/** Splits a comma-separated list, dropping blanks and repeats in any letter case. */
function parseOptionList(text: string): string[] {
  const options = text
    .split(',')
    .map(option => option.trim())
    .filter(Boolean);
  const keys = options.map(option => option.toLowerCase());
  return options.filter(
    (option, index) => keys.indexOf(option.toLowerCase()) === index,
  );
}

/** Returns every combination of two comma-separated lists, with the sizes in order. Either list may be empty. */
export function createVariantGrid(
  sizesText: string,
  coloursText: string,
): VariantOptions[] {
  const sizes = sortSizes(parseOptionList(sizesText));
  const colours = parseOptionList(coloursText);
  if (colours.length === 0) {
    return sizes.map(size => ({size}));
  }
  return colours.flatMap(colour =>
    sizes.length === 0 ? [{colour}] : sizes.map(size => ({size, colour})),
  );
}

export function formatVariantOptions({size, colour}: VariantOptions): string {
  return [size, colour].filter(Boolean).join(' / ');
}

export function formatVariantName(variant: Variant): string {
  return `${variant.productName} (${formatVariantOptions(variant)})`;
}

/** Separates the size and colour from the end of a variant's name, so that a truncated baseName cannot hide them. */
export function splitVariantName(item: NamedItem): {
  baseName: string;
  options: string | null;
} {
  const {name} = item;
  const variant = getNamedVariant(item);
  if (!variant) {
    return {baseName: name, options: null};
  }
  // An imported name has no parentheses around its options.
  const suffix = name.slice(variant.productName.length + 1);
  return {
    baseName: variant.productName,
    options: suffix.replace(/^\((.*)\)$/, '$1'),
  };
}
