import {
  ACCOUNT_NAMES,
  sumSides,
  type Posting,
  type VoucherHeader,
} from '@counterfoil/domain/accounting';
import {sql} from 'kysely';
import {readPage} from '../../http/readPage';
import {
  generateVouchers,
  listPostings,
  listVouchers,
  matchDates,
  sumVouchers,
  voucherKeySchema,
} from '../vouchers/repository';
import {listSideColumns, VOUCHER_COLUMNS, type Book} from './Book';

/** Its file has one row for each posting. */
export const dayBook: Book<'day-book', Partial<VoucherHeader> & Posting> = {
  title: 'Day book',

  async readPage(query, cursor) {
    const page = await readPage(cursor, voucherKeySchema, (lastKey, limit) =>
      listVouchers(query, sql`true`, lastKey, limit),
    );
    const sums = await sumVouchers(query, {condition: matchDates(query)});
    const totals = sumSides(listPostings(sums).map(({amount}) => amount));
    return {...page, totals};
  },

  listColumns: () => [
    ...VOUCHER_COLUMNS,
    ['Account', 'text', row => ACCOUNT_NAMES[row.account]],
    ...listSideColumns<Posting>(['Debit', 'Credit'], row => row.amount),
    ['Note', 'text', row => row.note],
  ],

  async *generateRows(query) {
    for await (const voucher of generateVouchers(query)) {
      const {date, kind, number, party, note} = voucher;
      for (const {account, amount} of voucher.postings) {
        yield {date, kind, number, party, note, account, amount};
      }
    }
  },
};
