import {isTaxAccount, type Account} from '@counterfoil/domain/accounting';
import {sql} from 'kysely';
import {matchAny} from '../../database';
import type {PeriodSum} from '../vouchers/balances';
import type {Condition} from '../vouchers/repository';

/** For the accounts that only some documents of a kind post to. */
const AMOUNT_CONDITIONS: Partial<Record<Account, Condition>> = {
  cash: sql`(cash_amount <> 0 OR kind IN ('cashIn', 'cashOut', 'expense', 'cashDifference'))`,
  bank: sql`bank_amount <> 0`,
  card: sql`card_amount <> 0`,
  upi: sql`upi_amount <> 0`,
  customers: sql`party_amount <> 0`,
  roundOff: sql`round_off <> 0`,
};

/**
 * Matches every voucher that posts to account, and few others, so that SQL skips the rest.
 * The kinds and states that do post to it are read from the posted sums.
 */
export function matchAccount(
  account: Account,
  sums: readonly PeriodSum[],
): Condition {
  const accountSums = sums.filter(({postings}) =>
    postings.some(posting => posting.account === account),
  );
  const kinds = new Set(accountSums.map(sum => sum.kind));
  const stateCodes = new Set(accountSums.map(sum => sum.stateCode ?? ''));
  const hasAmount = isTaxAccount(account)
    ? sql`tax_total <> 0 AND coalesce(state_code, '') = ${matchAny([...stateCodes])}`
    : (AMOUNT_CONDITIONS[account] ?? sql`true`);
  return sql`kind = ${matchAny([...kinds])} AND ${hasAmount}`;
}
