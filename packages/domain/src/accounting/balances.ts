import {
  isNegative,
  isPositive,
  isZero,
  negateDecimal,
  subtractDecimals,
  sumDecimals,
  toMoney,
  type Decimal,
} from '../money';
import type {Account} from './accounts';
import type {Posting} from './createPostings';
import type {Balance} from './schemas';

/** Returns debits minus credits of the given accounts. */
export function sumPostings(
  postings: readonly Posting[],
  ...accounts: Account[]
): Decimal {
  return sumDecimals(
    postings
      .filter(({account}) => accounts.includes(account))
      .map(({amount}) => amount),
  );
}

/** Sums signed amounts into a debit and a credit, both positive. */
export function sumSides(
  amounts: readonly Decimal[],
): Pick<Balance, 'debit' | 'credit'> {
  return {
    debit: sumDecimals(amounts.filter(isPositive)),
    credit: negateDecimal(sumDecimals(amounts.filter(isNegative))),
  };
}

export function calculateBalance(
  account: Account,
  earlierPostings: readonly Posting[],
  periodPostings: readonly Posting[],
): Balance {
  const opening = sumPostings(earlierPostings, account);
  const amounts = periodPostings
    .filter(posting => posting.account === account)
    .map(({amount}) => amount);
  return {
    opening,
    ...sumSides(amounts),
    closing: sumDecimals([opening, ...amounts]),
  };
}

export function isEmptyBalance({opening, debit, credit}: Balance): boolean {
  return [opening, debit, credit].every(isZero);
}

/** For a format with 2 decimal places: rounds each GST half away from zero, and posts the difference to roundOff. */
export function roundPostings(postings: readonly Posting[]): Posting[] {
  const rounded = postings
    .filter(({account}) => account !== 'roundOff')
    .map(({account, amount}) => ({account, amount: toMoney(amount)}));
  const roundOff = subtractDecimals(
    sumDecimals(postings.map(({amount}) => amount)),
    sumDecimals(rounded.map(({amount}) => amount)),
  );
  return isZero(roundOff)
    ? rounded
    : [...rounded, {account: 'roundOff', amount: toMoney(roundOff)}];
}
