import {
  ACCOUNT_NAMES,
  ACCOUNTS,
  isEmptyBalance,
  sumSides,
  type BookRow,
} from '@counterfoil/domain/accounting';
import {sumDecimals} from '@counterfoil/domain/money';
import type {RangeQuery} from '../bookQuery';
import {calculateSumsBalance, sumThroughPeriod} from '../vouchers/balances';
import {BALANCE_COLUMNS, type Book} from './Book';

type AccountBalance = BookRow<'trial-balance'>;

/** Returns a row for every account. */
export async function listAccountBalances(
  query: RangeQuery,
): Promise<AccountBalance[]> {
  const sums = await sumThroughPeriod(query);
  return ACCOUNTS.map(account => ({
    account,
    ...calculateSumsBalance(account, sums),
  }));
}

async function listUsedAccounts(query: RangeQuery): Promise<AccountBalance[]> {
  const balances = await listAccountBalances(query);
  return balances.filter(balance => !isEmptyBalance(balance));
}

export const trialBalance: Book<'trial-balance', AccountBalance> = {
  title: 'Trial balance',

  async readPage(query) {
    const rows = await listUsedAccounts(query);
    const closing = sumSides(rows.map(row => row.closing));
    const totals = {
      debit: sumDecimals(rows.map(row => row.debit)),
      credit: sumDecimals(rows.map(row => row.credit)),
      closingDebit: closing.debit,
      closingCredit: closing.credit,
    };
    return {rows, nextCursor: null, totals};
  },

  listColumns: () => [
    ['Account', 'text', row => ACCOUNT_NAMES[row.account]],
    ...BALANCE_COLUMNS,
  ],

  async *generateRows(query) {
    yield* await listUsedAccounts(query);
  },
};
