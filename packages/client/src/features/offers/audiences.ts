import {compareDecimals, isPositive} from '@counterfoil/domain/money';
import {findOfferRefusal} from '@counterfoil/domain/offers';
import type {Customer} from '@counterfoil/domain/schemas';

export const AUDIENCES = [
  'all',
  'regular',
  'highestSpend',
  'inactive',
] as const;
export type Audience = (typeof AUDIENCES)[number];

const HIGHEST_SPEND_COUNT = 50;

interface AudienceCriteria {
  regularCustomerIds: ReadonlySet<string>;
  /** An ISO time in UTC. A customer whose last visit is earlier is inactive. */
  activeSince: string;
}

export function canReceiveOffers(customer: Customer): boolean {
  return findOfferRefusal(customer) === null;
}

/** Returns only customers who opted in and have a phone number. */
export function listAudience(
  allCustomers: readonly Customer[],
  audience: Audience,
  {regularCustomerIds, activeSince}: AudienceCriteria,
): Customer[] {
  const customers = allCustomers.filter(canReceiveOffers);
  switch (audience) {
    case 'all':
      return customers;
    case 'regular':
      return customers.filter(({id}) => regularCustomerIds.has(id));
    case 'highestSpend':
      return customers
        .filter(({totalSpent}) => isPositive(totalSpent))
        .sort((first, second) =>
          compareDecimals(second.totalSpent, first.totalSpent),
        )
        .slice(0, HIGHEST_SPEND_COUNT);
    case 'inactive':
      return customers.filter(
        ({lastVisitAt}) => lastVisitAt !== null && lastVisitAt < activeSince,
      );
  }
}
