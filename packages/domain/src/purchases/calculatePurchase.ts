import Big from 'big.js';
import {
  calculateLineTotals,
  canChargeTax,
  createBillParties,
  getLineNet,
  getStockUnitQty,
  isInterStateSupply,
  sumLineTotals,
  type BillParties,
  type LineTotals,
} from '../billing';
import {isIndianStore} from '../india';
import {sumMoney, toDecimal, type Decimal} from '../money';
import type {Item, Seller} from '../schemas';
import type {SupplierProfile} from '../suppliers';
import type {Purchase, PurchaseLine, PurchaseLineInput} from './purchase';

const COST_DECIMAL_PLACES = 4;

export type PurchaseTotals = Pick<
  Purchase,
  'subtotal' | 'taxTotal' | 'roundOff' | 'total'
>;
export type PurchasedItem = Pick<Item, 'name' | 'unit' | 'hsn' | 'zeroTaxKind'>;

/** Copies what a line keeps of its item, and calculates its tax as a bill does. */
export function createPurchaseLine(
  input: PurchaseLineInput,
  item: PurchasedItem,
  costIncludesTax: boolean,
): PurchaseLine {
  const {id, itemId, qty, cost, taxPercent, pack, batchNo, expiryDate} = input;
  return {
    id,
    itemId,
    purchaseLineId: null,
    name: item.name,
    hsn: item.hsn ?? null,
    zeroTaxKind: item.zeroTaxKind ?? null,
    unit: pack?.unit ?? item.unit,
    stockUnit: item.unit,
    packSize: pack?.size ?? null,
    qty,
    cost,
    taxPercent,
    ...calculateLineTotals({
      qty,
      unitPrice: cost,
      taxPercent,
      priceIncludesTax: costIncludesTax,
    }),
    // Stock is kept per batchNo, so goods that carry only an expiry date use it as their number.
    batchNo: batchNo ?? expiryDate ?? null,
    expiryDate: expiryDate ?? null,
    serialNumbers: input.serialNumbers ?? [],
  };
}

/** total defaults to the sum of the lines, rounded to the unit. */
export function sumPurchaseLines(
  lines: readonly LineTotals[],
  total?: Decimal,
): PurchaseTotals {
  const {grandTotal, ...totals} = sumLineTotals(lines, total);
  return {...totals, total: grandTotal};
}

export function calculatePurchaseTotals(
  lines: readonly LineTotals[],
  isTotalRounded: boolean,
): PurchaseTotals {
  return sumPurchaseLines(
    lines,
    isTotalRounded ? undefined : sumMoney(lines.map(line => line.lineTotal)),
  );
}

export function divideCost(amount: Decimal, qty: Decimal): Decimal {
  return toDecimal(
    new Big(amount).div(qty).round(COST_DECIMAL_PLACES, Big.roundHalfUp),
  );
}

/** Returns the cost of one of the item's own units, before tax. */
export function calculateStockUnitCost(line: PurchaseLine): Decimal {
  return divideCost(getLineNet(line), getStockUnitQty(line));
}

/**
 * Returns parties for isInterStateSupply and calculateTaxSplit. Those compare only the two
 * states, so the supplier takes the buyer's position. An invoiceTaxId that is not the
 * supplier's own is another registration, whose state comes from the GSTIN.
 */
function createPurchaseParties(
  store: Seller,
  supplier: Pick<SupplierProfile, 'name' | 'taxId' | 'stateCode'>,
  invoiceTaxId?: string | null,
): BillParties {
  return createBillParties(
    store,
    invoiceTaxId && invoiceTaxId !== supplier.taxId
      ? {name: supplier.name, taxId: invoiceTaxId}
      : supplier,
  );
}

/** Input credit needs a registered supplier's tax invoice (CGST Act, section 16(2)). */
export function needsSupplierGstin(store: Seller): boolean {
  return isIndianStore(store) && canChargeTax(store);
}

type SupplyFields = Pick<
  Purchase,
  'supplierTaxId' | 'supplierStateCode' | 'isInterState'
>;

export function getSupplyFields(
  store: Seller,
  supplier: Pick<SupplierProfile, 'name' | 'taxId' | 'stateCode'>,
  invoiceTaxId?: string | null,
): SupplyFields {
  const parties = createPurchaseParties(store, supplier, invoiceTaxId);
  return {
    supplierTaxId: invoiceTaxId || supplier.taxId || null,
    supplierStateCode: parties.placeOfSupply ?? null,
    isInterState: isInterStateSupply(parties),
  };
}
