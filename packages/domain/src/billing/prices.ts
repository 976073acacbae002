import Big from 'big.js';
import {
  calculatePercentage,
  compareDecimals,
  roundMoney,
  toDecimal,
  type Decimal,
} from '../money';
import type {LinePricing} from './calculateBillTotals';

export const PRICE_DECIMAL_PLACES = 4;

export type UnitPricing = Pick<
  LinePricing,
  'unitPrice' | 'taxPercent' | 'priceIncludesTax'
>;

function calculateGrossUnitPrice({
  unitPrice,
  taxPercent,
  priceIncludesTax,
}: UnitPricing): Big {
  return priceIncludesTax
    ? new Big(unitPrice)
    : calculatePercentage(unitPrice, taxPercent).plus(unitPrice);
}

/** MRP includes tax, so a tax-exclusive price is compared with its tax added. */
export function isPriceAboveMrp(
  pricing: UnitPricing,
  mrp: Decimal | null | undefined,
): boolean {
  return (
    mrp != null &&
    compareDecimals(
      roundMoney(calculateGrossUnitPrice(pricing)),
      roundMoney(mrp),
    ) > 0
  );
}

/** Returns the qty, to 3 decimal places, that amount buys including tax, or null when it buys none. */
export function calculateQtyForAmount(
  pricing: UnitPricing,
  amount: Decimal,
): Decimal | null {
  const grossUnitPrice = calculateGrossUnitPrice(pricing);
  if (grossUnitPrice.eq(0)) {
    return null;
  }
  const qty = new Big(amount).div(grossUnitPrice).round(3, Big.roundHalfUp);
  return qty.gt(0) ? toDecimal(qty) : null;
}

/** Returns the unit price, to 4 decimal places, at which qty costs amount including tax. */
export function calculateUnitPriceForAmount(
  terms: Omit<UnitPricing, 'unitPrice'>,
  amount: Decimal,
  qty: Decimal,
): Decimal {
  return toDecimal(
    new Big(amount)
      .div(calculateGrossUnitPrice({...terms, unitPrice: qty}))
      .round(PRICE_DECIMAL_PLACES, Big.roundHalfUp),
  );
}

/** Restates a unit price with or without its tax, as priceIncludesTax says. */
export function convertUnitPrice(
  pricing: UnitPricing,
  priceIncludesTax: boolean,
): Decimal {
  return calculateUnitPriceForAmount(
    {...pricing, priceIncludesTax},
    toDecimal(calculateGrossUnitPrice(pricing)),
    '1',
  );
}
