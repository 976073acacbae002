import {
  calculateBalance,
  type Account,
  type Balance,
  type PartyAccount,
} from '@counterfoil/domain/accounting';
import {sql} from 'kysely';
import type {RangeQuery} from '../bookQuery';
import {
  listPostings,
  sumVouchers,
  type Condition,
  type VoucherSum,
} from './repository';

export type PeriodSum = VoucherSum<{
  isEarlier: boolean;
  partyId: string | null;
}>;

export interface PartySelection {
  account: PartyAccount;
  ids: string[];
}

const PARTY_COLUMNS = {
  customers: sql`customer_id`,
  suppliers: sql`supplier_id`,
};

export function matchParties({account, ids}: PartySelection): Condition {
  return sql`${PARTY_COLUMNS[account]} = ANY(${ids}::uuid[]) AND party_amount <> 0`;
}

/** Sums the vouchers before the period and those in it: all of them, or those of each party. */
export function sumThroughPeriod(
  query: RangeQuery,
  parties?: PartySelection,
): Promise<PeriodSum[]> {
  const partyId = parties ? PARTY_COLUMNS[parties.account] : sql`NULL`;
  return sumVouchers(query, {
    key: sql`jsonb_build_object('isEarlier', date < ${query.from}, 'partyId', ${partyId})`,
    condition: sql`date <= ${query.to} AND ${parties ? matchParties(parties) : sql`true`}`,
    isByParty: parties !== undefined,
  });
}

export function calculateSumsBalance(
  account: Account,
  sums: readonly PeriodSum[],
): Balance {
  return calculateBalance(
    account,
    listPostings(sums.filter(({key}) => key.isEarlier)),
    listPostings(sums.filter(({key}) => !key.isEarlier)),
  );
}
