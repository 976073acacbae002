import type {Discount} from '@counterfoil/domain/billing';
import {
  countMissingSerialNumbers,
  isSamePack,
  type CartLine,
  type PricedLine,
} from '@counterfoil/domain/cart';
import {
  positiveAmountSchema,
  priceSchema,
  qtySchema,
} from '@counterfoil/domain/validation';
import * as z from 'zod';
import {BLANK_DISCOUNT, discountSchema} from './discountFields';

export interface LineFormValues {
  qty: string;
  /** Typing it sets qty. It is not stored. */
  amount: string;
  /** An index into listLinePacks; -1 selects the item's own unit. */
  packIndex: string;
  /** Blank for the list price, which then follows qty and pack. */
  priceOverride: string;
  discount: Discount;
  /** Separated by commas or spaces. */
  serialNumbers: string;
}

export function splitSerialNumbers(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

export const lineFieldsSchema = z.object({
  qty: qtySchema,
  amount: positiveAmountSchema.optional(),
  packIndex: z.coerce.number(),
  priceOverride: priceSchema.optional(),
  discount: discountSchema,
  serialNumbers: z.string().transform(splitSerialNumbers).optional(),
});

/** Returns the item's packs, and the line's own when that has since been resized or removed. */
export function listLinePacks({
  cartLine: {pack},
  item,
}: PricedLine): NonNullable<CartLine['pack']>[] {
  const packs = (item.packs ?? []).map(({unit, size}) => ({unit, size}));
  return !pack || packs.some(other => isSamePack(other, pack))
    ? packs
    : [...packs, pack];
}

export function getLineFormValues(line: PricedLine): LineFormValues {
  const {cartLine} = line;
  return {
    qty: cartLine.qty,
    amount: '',
    packIndex: String(
      listLinePacks(line).findIndex(pack => isSamePack(pack, cartLine.pack)),
    ),
    priceOverride: cartLine.priceOverride ?? '',
    discount: cartLine.discount ?? BLANK_DISCOUNT,
    // A trailing separator lets the next number be typed directly.
    serialNumbers: [
      ...(cartLine.serialNumbers ?? []),
      ...(countMissingSerialNumbers(line) > 0 ? [''] : []),
    ].join(', '),
  };
}

export function applyLineFields(
  line: PricedLine,
  {
    qty,
    packIndex,
    priceOverride,
    discount,
    serialNumbers,
  }: z.output<typeof lineFieldsSchema>,
): CartLine {
  const {cartLine} = line;
  const pack = listLinePacks(line)[packIndex];
  return {
    ...cartLine,
    ...(!isSamePack(pack, cartLine.pack) && {
      quote: undefined,
      labelPrice: undefined,
    }),
    qty,
    pack,
    priceOverride,
    discount,
    serialNumbers,
  };
}
