import {
  addDecimals,
  isPositive,
  subtractDecimals,
  type Decimal,
} from '@counterfoil/domain/money';
import type {Customer} from '@counterfoil/domain/schemas';
import {createTableIndex} from '../../replica';
import type {RootState} from '../../store';

interface CustomerTotals {
  customerCount: number;
  debtorCount: number;
  /** Advances do not reduce it. */
  dues: Decimal;
}

function countCustomer(
  totals: CustomerTotals,
  customer: Customer | undefined,
  sign: 1 | -1,
): void {
  if (!customer || customer.mergedIntoId) {
    return;
  }
  totals.customerCount += sign;
  if (isPositive(customer.balance)) {
    const applyBalance = sign === 1 ? addDecimals : subtractDecimals;
    totals.debtorCount += sign;
    totals.dues = applyBalance(totals.dues, customer.balance);
  }
}

// The Customers tab stays mounted during billing, so a sale must not add up every customer again.
const getCustomerTotals = createTableIndex<Customer, CustomerTotals>(
  () => ({customerCount: 0, debtorCount: 0, dues: '0'}),
  (totals, previous, next) => {
    countCustomer(totals, previous, -1);
    countCustomer(totals, next, 1);
  },
);

/** Returns a new object on each call; compare results with shallowEqual. */
export function selectCustomerTotals(state: RootState): CustomerTotals {
  return {...getCustomerTotals(state.replica.customers)};
}
