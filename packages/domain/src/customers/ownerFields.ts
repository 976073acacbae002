import {isEqualDecimal} from '../money';
import type {CustomerInput} from '../schemas';

/** The fields of a customer that only an owner sets. */
export type OwnerFields = Pick<CustomerInput, 'creditLimit' | 'priceList'>;

export function pickOwnerFields({
  creditLimit,
  priceList,
}: OwnerFields = {}): OwnerFields {
  return {creditLimit, priceList};
}

export function hasSameOwnerFields(
  left: OwnerFields,
  right: OwnerFields = {},
): boolean {
  const hasSameLimit =
    left.creditLimit && right.creditLimit
      ? isEqualDecimal(left.creditLimit, right.creditLimit)
      : !left.creditLimit && !right.creditLimit;
  return hasSameLimit && (left.priceList ?? '') === (right.priceList ?? '');
}
