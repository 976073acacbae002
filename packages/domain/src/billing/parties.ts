import {
  findIndianState,
  getGstinStateCode,
  isIndianStore,
  isValidGstin,
} from '../india';
import {compareDecimals, isPositive, sumMoney, type Decimal} from '../money';
import type {Bill, BillLine, Buyer, Seller} from '../schemas';
import {getLineNet} from './calculateBillTotals';

/** CGST Rule 46(e). */
const MIN_TAXABLE_VALUE_FOR_ADDRESS = '50000';

export type BillParties = Pick<Bill, 'seller' | 'buyer' | 'placeOfSupply'>;

function findGstinStateCode(
  taxId: string | null | undefined,
): string | undefined {
  return taxId && isValidGstin(taxId) ? getGstinStateCode(taxId) : undefined;
}

export function getSellerStateCode(seller: Seller): string | undefined {
  return (
    findIndianState(seller.state)?.code ?? findGstinStateCode(seller.taxId)
  );
}

/** Returns the buyer's state, else the state of their GSTIN, else the shop's. Null outside India. */
function getDefaultPlaceOfSupply(
  seller: Seller,
  buyer?: Buyer | null,
): string | null {
  if (!isIndianStore(seller)) {
    return null;
  }
  return (
    buyer?.stateCode ??
    findGstinStateCode(buyer?.taxId) ??
    getSellerStateCode(seller) ??
    null
  );
}

function copySeller({
  name,
  taxId,
  state,
  currency,
  address,
  phone,
  registration,
}: Seller): Seller {
  return {name, taxId, state, currency, address, phone, registration};
}

function copyBuyer({name, phone, address, taxId, stateCode}: Buyer): Buyer {
  return {name, phone, address, taxId, stateCode};
}

/** Copies what a bill keeps of its store and customer, so that later edits do not change it. */
export function createBillParties(
  store: Seller,
  customer?: Buyer | null,
): BillParties {
  return {
    seller: copySeller(store),
    buyer: customer ? copyBuyer(customer) : null,
    placeOfSupply: getDefaultPlaceOfSupply(store, customer),
  };
}

export function isInterStateSupply({
  seller,
  placeOfSupply,
}: BillParties): boolean {
  const sellerStateCode = getSellerStateCode(seller);
  return (
    placeOfSupply != null &&
    sellerStateCode !== undefined &&
    placeOfSupply !== sellerStateCode
  );
}

/** Composition and unregistered stores in India must not collect tax. */
export function canChargeTax(
  seller: Pick<Seller, 'currency' | 'registration'>,
): boolean {
  return !isIndianStore(seller) || seller.registration === 'regular';
}

/** True when a tax invoice must show the name and address of a buyer without a GSTIN, and has no address. */
export function isBuyerAddressMissing(
  {seller, buyer}: BillParties,
  lines: readonly Pick<BillLine, 'taxPercent' | 'taxAmount' | 'lineTotal'>[],
): boolean {
  if (!isIndianStore(seller) || buyer?.taxId || buyer?.address) {
    return false;
  }
  const taxableValue = sumMoney(
    lines.filter(line => isPositive(line.taxPercent)).map(getLineNet),
  );
  return compareDecimals(taxableValue, MIN_TAXABLE_VALUE_FOR_ADDRESS) >= 0;
}

export function getChargedTaxPercent(
  seller: Pick<Seller, 'currency' | 'registration'>,
  ratePercent: Decimal,
): Decimal {
  return canChargeTax(seller) ? ratePercent : '0';
}
