import {hasSameOwnerFields} from '@counterfoil/domain/customers';
import {getUpdatedAt} from '@counterfoil/domain/dates';
import type {CustomerEdit, CustomerInput} from '@counterfoil/domain/schemas';
import {findChangedFields} from '../audit/compareValues';

/** Returns the edit that applies changes to stored, or null if stored already has them. */
export function createCustomerEdit(
  stored: CustomerInput,
  changes: Partial<CustomerInput>,
  now: string,
): CustomerEdit | null {
  const edited = {...stored, ...changes};
  return findChangedFields(stored, edited).length === 0
    ? null
    : {
        ...edited,
        updatedAt: getUpdatedAt(now, stored),
        keepsOwnerFields: hasSameOwnerFields(edited, stored),
      };
}
