import {
  calculateLineTotals,
  getChargedTaxPercent,
  getStockUnitQty,
  type LinePricing,
} from '../billing';
import {hasCapability} from '../capabilities';
import type {IsoDate} from '../dates';
import {compareDecimals, isZero, sumDecimals, type Decimal} from '../money';
import type {BatchQty, Item, Store} from '../schemas';
import {allocateBatches, isBatchExpired} from './allocateBatches';
import type {CartLine, LineWarning, PricedLine} from './cart';
import {findRulePrice, getListPrice, scaleToPack} from './listPrice';

export interface PricingContext {
  store: Store;
  priceList: string | null;
  today: IsoDate;
}

function getLineStockQty({qty, pack}: CartLine): Decimal {
  return getStockUnitQty({qty, packSize: pack?.size});
}

function listWarnings(
  item: Item,
  totalQty: Decimal,
  batches: BatchQty[],
  today: IsoDate,
): LineWarning[] {
  const warnings: LineWarning[] = item.active ? [] : ['inactiveItem'];
  if (
    item.stockTracking !== 'none' &&
    compareDecimals(totalQty, item.stockQty) > 0
  ) {
    warnings.push('negativeStock');
  }
  if (batches.some(batch => isBatchExpired(batch, today))) {
    warnings.push('expiredBatch');
  }
  return warnings;
}

function priceLine(
  cartLine: CartLine,
  item: Item,
  listPrice: Decimal,
  taxPercent: Decimal,
): Omit<PricedLine, 'zeroTaxKind' | 'requiredSerialCount' | 'warnings'> {
  const {id, qty, pack, priceOverride, discount} = cartLine;
  const pricing: LinePricing = {
    qty,
    unitPrice: priceOverride ?? listPrice,
    priceIncludesTax: item.priceIncludesTax,
    taxPercent,
    discountPercent: discount?.kind === 'percent' ? discount.value : undefined,
    discountAmount: discount?.kind === 'amount' ? discount.value : undefined,
  };
  return {
    id,
    cartLine,
    item,
    listPrice,
    itemId: item.id,
    name: item.name,
    unit: pack?.unit ?? item.unit,
    packSize: pack?.size,
    stockUnit: pack ? item.unit : undefined,
    mrp: item.mrp && scaleToPack(item.mrp, pack),
    hsn: item.hsn,
    stockTracking: item.stockTracking,
    warrantyMonths: item.warrantyMonths,
    ...pricing,
    ...calculateLineTotals(pricing),
  };
}

/** Prices all lines of one item together, because quantity breaks, batches and stock depend on their total. */
export function priceItemLines(
  cartLines: readonly CartLine[],
  item: Item,
  ratePercent: Decimal,
  {store, priceList, today}: PricingContext,
): PricedLine[] {
  const requests = cartLines.map(line => ({
    stockUnitQty: getLineStockQty(line),
    batch: line.batch,
  }));
  const totalQty = sumDecimals(requests.map(request => request.stockUnitQty));
  const rulePrice = hasCapability(store, 'packUnits')
    ? findRulePrice(item, totalQty, priceList)
    : undefined;
  const taxPercent = getChargedTaxPercent(store, ratePercent);
  const allocations =
    item.stockTracking === 'batch'
      ? allocateBatches(item, requests, today)
      : [];
  const hasSerialNumbers =
    item.stockTracking === 'serial' && hasCapability(store, 'serialNumbers');

  return cartLines.map((line, index) => {
    const batches = allocations[index] ?? [];
    const listPrice = getListPrice(line, item, {
      rulePrice,
      priceList,
      taxPercent,
    });
    return {
      ...priceLine(line, item, listPrice, taxPercent),
      // An item keeps its zeroTaxKind when a rate change or an import moves it to a taxed rate.
      zeroTaxKind: isZero(ratePercent) ? item.zeroTaxKind : undefined,
      batches: batches.length > 0 ? batches : undefined,
      serialNumbers: hasSerialNumbers ? line.serialNumbers : undefined,
      requiredSerialCount: hasSerialNumbers
        ? Math.ceil(Number(getLineStockQty(line)))
        : 0,
      warnings: listWarnings(item, totalQty, batches, today),
    };
  });
}
