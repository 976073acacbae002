import Big from 'big.js';
import {
  compareDecimals,
  getMinDecimal,
  toDecimal,
  type Decimal,
} from '../money';
import type {Item} from '../schemas';
import {isSamePack, type CartLine} from './cart';

const PRICE_DECIMAL_PLACES = 4;

/** Converts a price per stock unit to a price per sold unit. */
export function scaleToPack(price: Decimal, pack: CartLine['pack']): Decimal {
  return pack
    ? toDecimal(
        new Big(price)
          .times(pack.size)
          .round(PRICE_DECIMAL_PLACES, Big.roundHalfUp),
      )
    : price;
}

/** Returns the lowest price of the rules that apply to stockUnitQty and priceList, if any does. */
export function findRulePrice(
  item: Item,
  stockUnitQty: Decimal,
  priceList: string | null,
): Decimal | undefined {
  return item.priceRules
    ?.filter(
      rule =>
        (!rule.priceList || rule.priceList === priceList) &&
        compareDecimals(stockUnitQty, rule.minQty) >= 0,
    )
    .map(rule => rule.price)
    .sort(compareDecimals)[0];
}

export function getCatalogPrice(
  item: Item,
  pack: CartLine['pack'],
  rulePrice?: Decimal,
): Decimal {
  const scaledPrice = scaleToPack(rulePrice ?? item.price, pack);
  const packPrice = item.packs?.find(itemPack =>
    isSamePack(itemPack, pack),
  )?.price;
  if (packPrice == null) {
    return scaledPrice;
  }
  return rulePrice ? getMinDecimal(packPrice, scaledPrice) : packPrice;
}

export function getListPrice(
  {pack, qty, quote}: CartLine,
  item: Item,
  rulePrice: Decimal | undefined,
): Decimal {
  const catalogPrice = getCatalogPrice(item, pack, rulePrice);
  return quote && compareDecimals(qty, quote.qty) >= 0
    ? getMinDecimal(quote.price, catalogPrice)
    : catalogPrice;
}
