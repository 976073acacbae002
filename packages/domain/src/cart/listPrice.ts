import Big from 'big.js';
import {convertUnitPrice, PRICE_DECIMAL_PLACES} from '../billing';
import {
  compareDecimals,
  getMinDecimal,
  toDecimal,
  type Decimal,
} from '../money';
import type {Item} from '../schemas';
import {isSamePack, type CartLine} from './cart';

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

/** The names are typed and imported separately for items and customers, so letter case is ignored. */
export function isSamePriceList(left: string, right: string | null): boolean {
  return left.toLowerCase() === right?.toLowerCase();
}

/** Returns the lowest price of the rules that apply, if any does. Only a price list can exceed the item's price. */
export function findRulePrice(
  item: Item,
  stockUnitQty: Decimal,
  priceList: string | null,
): Decimal | undefined {
  return item.priceRules
    ?.filter(
      rule =>
        (rule.priceList
          ? isSamePriceList(rule.priceList, priceList)
          : compareDecimals(rule.price, item.price) < 0) &&
        compareDecimals(stockUnitQty, rule.minQty) >= 0,
    )
    .map(rule => rule.price)
    .sort(compareDecimals)[0];
}

export function getCatalogPrice(
  item: Item,
  pack: CartLine['pack'],
  rulePrice?: Decimal,
  labelPrice?: Decimal,
): Decimal {
  const scaledPrice = scaleToPack(rulePrice ?? item.price, pack);
  const fixedPrice =
    labelPrice ??
    item.packs?.find(itemPack => isSamePack(itemPack, pack))?.price;
  if (fixedPrice == null) {
    return scaledPrice;
  }
  return rulePrice ? getMinDecimal(fixedPrice, scaledPrice) : fixedPrice;
}

export function getListPrice(
  {pack, qty, quote, labelPrice}: CartLine,
  item: Item,
  {
    rulePrice,
    priceList,
    taxPercent,
  }: {
    rulePrice: Decimal | undefined;
    priceList: string | null;
    taxPercent: Decimal;
  },
): Decimal {
  const catalogPrice = getCatalogPrice(item, pack, rulePrice, labelPrice);
  if (
    !quote ||
    compareDecimals(qty, quote.qty) < 0 ||
    (quote.priceList && !isSamePriceList(quote.priceList, priceList))
  ) {
    return catalogPrice;
  }
  const {price: unitPrice, priceIncludesTax = item.priceIncludesTax} = quote;
  return getMinDecimal(
    convertUnitPrice(
      {unitPrice, priceIncludesTax, taxPercent},
      item.priceIncludesTax,
    ),
    catalogPrice,
  );
}
