import {
  findIndianState,
  getGstinStateCode,
  isIndianStore,
  isValidGstin,
} from '../india';
import type {Decimal} from '../money';
import type {Bill, Buyer, Seller} from '../schemas';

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
export function getDefaultPlaceOfSupply(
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

export function getChargedTaxPercent(
  seller: Pick<Seller, 'currency' | 'registration'>,
  ratePercent: Decimal,
): Decimal {
  return canChargeTax(seller) ? ratePercent : '0';
}
