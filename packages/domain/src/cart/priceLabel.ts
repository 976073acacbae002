import {
  calculateLineTotals,
  calculateQtyForAmount,
  calculateUnitPriceForAmount,
  type UnitPricing,
} from '../billing';
import {
  addDecimals,
  compareDecimals,
  getMaxDecimal,
  isZero,
  roundToUnit,
  type Decimal,
} from '../money';
import type {ScannedItem} from '../scanning';
import {getCatalogPrice} from './listPrice';
import {isDivisibleUnit} from './units';

const QTY_STEP = '0.001';

function compareTotal(
  pricing: UnitPricing,
  qty: Decimal,
  amount: Decimal,
): number {
  return compareDecimals(
    calculateLineTotals({...pricing, qty}).lineTotal,
    amount,
  );
}

function calculateLabelQty(
  pricing: UnitPricing,
  amount: Decimal,
  unit: string,
): Decimal {
  if (isZero(pricing.unitPrice)) {
    return '1';
  }
  const qty = calculateQtyForAmount(pricing, amount) ?? '0';
  if (!isDivisibleUnit(unit)) {
    return getMaxDecimal(roundToUnit(qty), '1');
  }
  // A smaller qty would need a higher unit price, which could exceed the MRP.
  return compareTotal(pricing, qty, amount) < 0
    ? addDecimals(qty, QTY_STEP)
    : qty;
}

/** Adds the qty and labelPrice at which a price label costs its amount. A scale knows no price rules. */
export function resolvePriceLabel(
  scanned: ScannedItem,
  taxPercent: Decimal,
): ScannedItem {
  const {item, pack, amount} = scanned;
  if (amount === undefined) {
    return scanned;
  }
  if (isZero(amount)) {
    return {...scanned, qty: '0'};
  }
  const pricing = {
    unitPrice: getCatalogPrice(item, pack ?? undefined),
    priceIncludesTax: item.priceIncludesTax,
    taxPercent,
  };
  const qty = calculateLabelQty(pricing, amount, pack?.unit ?? item.unit);
  return {
    ...scanned,
    qty,
    labelPrice:
      compareTotal(pricing, qty, amount) === 0
        ? pricing.unitPrice
        : calculateUnitPriceForAmount(pricing, amount, qty),
  };
}
