import type {Role, ShopType} from '@counterfoil/domain/schemas';

/** Members of the grocery store, which is the main demo store. */
export const STAFF: {email: string; role: Role}[] = [
  {email: 'biller@example.com', role: 'biller'},
  {email: 'accountant@example.com', role: 'accountant'},
];

export function getOwnerEmail(shopType: ShopType): string {
  return `${shopType === 'grocery' ? 'owner' : shopType.toLowerCase()}@example.com`;
}
