import {
  ACCOUNT_NAMES,
  isPartyAccount,
  sumPostings,
  type Account,
  type Balance,
  type BookRow,
} from '@counterfoil/domain/accounting';
import {
  addDecimals,
  isPositive,
  isZero,
  type Decimal,
} from '@counterfoil/domain/money';
import * as z from 'zod';
import {readPage} from '../../http/readPage';
import type {BookQuery} from '../bookQuery';
import {getParty} from '../parties';
import {
  calculateSumsBalance,
  matchParties,
  sumThroughPeriod,
  type PartySelection,
} from '../vouchers/balances';
import {
  generateVouchers,
  listVouchers,
  voucherKeySchema,
  type Condition,
  type Voucher,
} from '../vouchers/repository';
import {listSideColumns, VOUCHER_COLUMNS, type Book} from './Book';
import {matchAccount} from './ledgerCondition';

type LedgerRow = BookRow<'ledger'>;
type SheetRow = Partial<LedgerRow> &
  Pick<LedgerRow, 'amount' | 'balance'> & {particulars: string};

interface OpenedLedger {
  partyName: string | null;
  totals: Balance;
  condition: Condition;
}

const ledgerKeySchema = voucherKeySchema.extend({
  balance: z.string().regex(/^-?\d{1,40}(\.\d{1,3})?$/),
});

/** Returns the party that the query narrows its ledger to. Throws a 404 for an unknown partyId. */
export async function findLedgerParty(
  query: BookQuery,
): Promise<(PartySelection & {name: string}) | undefined> {
  const {account, partyId} = query;
  if (!partyId || !isPartyAccount(account)) {
    return undefined;
  }
  const {name, documentPartyIds} = await getParty(query, account, partyId);
  return {account, name, ids: documentPartyIds};
}

async function openLedger(query: BookQuery): Promise<OpenedLedger> {
  const party = await findLedgerParty(query);
  const sums = await sumThroughPeriod(query, party);
  return {
    partyName: party?.name ?? null,
    totals: calculateSumsBalance(query.account, sums),
    condition: party ? matchParties(party) : matchAccount(query.account, sums),
  };
}

/** Returns a function that converts consecutive vouchers to rows with a running balance. */
function createRowBuilder(
  account: Account,
  initialBalance: Decimal,
): (voucher: Voucher) => Voucher & LedgerRow {
  let balance = initialBalance;
  return voucher => {
    const amount = sumPostings(voucher.postings, account);
    const isDebit = isPositive(amount);
    const oppositeAccounts = voucher.postings
      .filter(posting => isPositive(posting.amount) !== isDebit)
      .map(posting => posting.account);
    balance = addDecimals(balance, amount);
    return Object.assign(voucher, {amount, balance, oppositeAccounts});
  };
}

export const ledger: Book<'ledger', SheetRow> = {
  title: 'Ledger',

  async readPage(query, cursor) {
    const {partyName, totals, condition} = await openLedger(query);
    const page = await readPage(
      cursor,
      ledgerKeySchema,
      async (lastKey, limit) => {
        const vouchers = await listVouchers(query, condition, lastKey, limit);
        return vouchers.map(
          createRowBuilder(query.account, lastKey?.balance ?? totals.opening),
        );
      },
    );
    const rows = page.rows.filter(row => !isZero(row.amount));
    return {...page, rows, partyName, totals};
  },

  listColumns: () => [
    ...VOUCHER_COLUMNS,
    ['Particulars', 'text', row => row.particulars],
    ...listSideColumns<SheetRow>(['Debit', 'Credit'], row => row.amount),
    ...listSideColumns<SheetRow>(
      ['Debit balance', 'Credit balance'],
      row => row.balance,
    ),
    ['Note', 'text', row => row.note],
  ],

  async *generateRows(query) {
    const {partyName, totals, condition} = await openLedger(query);
    yield {
      date: query.from,
      particulars: `Opening balance of ${partyName ?? ACCOUNT_NAMES[query.account]}`,
      amount: '0',
      balance: totals.opening,
    };
    const buildRow = createRowBuilder(query.account, totals.opening);
    for await (const voucher of generateVouchers(query, condition)) {
      const row = buildRow(voucher);
      if (!isZero(row.amount)) {
        const names = row.oppositeAccounts.map(
          account => ACCOUNT_NAMES[account],
        );
        yield Object.assign(row, {particulars: names.join(', ')});
      }
    }
  },
};
