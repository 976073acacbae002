import {formatPhone} from '@counterfoil/domain/receipt';
import type {Customer} from '@counterfoil/domain/schemas';
import {useCurrentStore} from '../../catalog';
import {useCreditText} from './useCreditText';

export function useCustomerDetails(customer: Customer | null): string {
  const store = useCurrentStore();
  const phone = customer?.phone && formatPhone(customer.phone, store);
  return [phone, useCreditText(customer)].filter(Boolean).join(' · ');
}
