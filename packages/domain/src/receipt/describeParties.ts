import {isIndianStore} from '../india';
import {parsePhone} from '../phone';
import type {Buyer, Seller} from '../schemas';
import type {DocumentParty} from './documentContent';
import {removeEmpty} from './format';

export function isGstRegistered(seller: Seller): boolean {
  return isIndianStore(seller) && seller.registration !== 'unregistered';
}

export function formatPhone(phone: string, store: {currency: string}): string {
  return parsePhone(phone, store)?.formatInternational() ?? phone;
}

export function describeBuyer(
  {name, address, phone, taxId}: Buyer,
  seller: Pick<Seller, 'currency'>,
): DocumentParty {
  return {
    name,
    details: removeEmpty([
      address?.replace(/,?\s*\n\s*/g, ', '),
      phone && `Phone: ${formatPhone(phone, seller)}`,
      taxId && `${isIndianStore(seller) ? 'GSTIN' : 'Tax ID'}: ${taxId}`,
    ]),
  };
}

export function describeSeller(seller: Seller): DocumentParty {
  const isTaxIdVisible = !isIndianStore(seller) || isGstRegistered(seller);
  return describeBuyer(
    {
      ...seller,
      address: seller.address || seller.state,
      taxId: isTaxIdVisible ? seller.taxId : null,
    },
    seller,
  );
}
