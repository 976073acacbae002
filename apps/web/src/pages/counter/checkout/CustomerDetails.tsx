import {useCustomerDetails} from '@counterfoil/client/features/cart';
import type {Customer} from '@counterfoil/domain/schemas';

export function CustomerDetails({customer}: {customer: Customer}): string {
  return useCustomerDetails(customer);
}
