import {toDecimal} from '@counterfoil/domain/money';
import {customerInputSchema, type Customer} from '@counterfoil/domain/schemas';
import {amountSchema} from '@counterfoil/domain/validation';
import type * as z from 'zod';

export const customerFormSchema = customerInputSchema
  .omit({id: true, updatedAt: true})
  .extend({openingBalance: amountSchema.default('0')});
export type CustomerFormValues = z.infer<typeof customerFormSchema>;

export function getDefaultValues(
  customer: Partial<Customer> = {},
): CustomerFormValues {
  return {
    name: customer.name ?? '',
    phone: customer.phone ?? '',
    optInOffers: customer.optInOffers ?? false,
    address: customer.address ?? '',
    taxId: customer.taxId ?? '',
    stateCode: customer.stateCode ?? '',
    creditLimit: customer.creditLimit ? toDecimal(customer.creditLimit) : '',
    priceList: customer.priceList ?? '',
    openingBalance: '',
  };
}
