import type {Discount} from '@counterfoil/domain/billing';
import {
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
  /** An index into item.packs; -1 selects the item's own unit. */
  packIndex: string;
  /** Blank for the list price, which then follows qty and pack. */
  priceOverride: string;
  discount: Discount;
  /** Separated by commas or spaces. */
  serialNumbers: string;
}

export const lineFieldsSchema = z.object({
  qty: qtySchema,
  amount: positiveAmountSchema.optional(),
  packIndex: z.coerce.number(),
  priceOverride: priceSchema.optional(),
  discount: discountSchema,
  serialNumbers: z
    .string()
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .optional(),
});

export function getLineFormValues({
  cartLine,
  item,
}: PricedLine): LineFormValues {
  return {
    qty: cartLine.qty,
    amount: '',
    packIndex: String(
      (item.packs ?? []).findIndex(pack => isSamePack(pack, cartLine.pack)),
    ),
    priceOverride: cartLine.priceOverride ?? '',
    discount: cartLine.discount ?? BLANK_DISCOUNT,
    serialNumbers: cartLine.serialNumbers?.join(', ') ?? '',
  };
}

export function applyLineFields(
  {cartLine, item}: PricedLine,
  {
    qty,
    packIndex,
    priceOverride,
    discount,
    serialNumbers,
  }: z.output<typeof lineFieldsSchema>,
): CartLine {
  const itemPack = item.packs?.[packIndex];
  const pack = itemPack && {unit: itemPack.unit, size: itemPack.size};
  const quote = isSamePack(pack, cartLine.pack) ? cartLine.quote : undefined;
  return {
    ...cartLine,
    qty,
    pack,
    quote,
    priceOverride,
    discount,
    serialNumbers,
  };
}
