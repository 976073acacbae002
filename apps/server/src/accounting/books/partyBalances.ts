import {
  isEmptyBalance,
  type Balance,
  type PartyAccount,
  type PartyBookName,
} from '@counterfoil/domain/accounting';
import {idSchema} from '@counterfoil/domain/validation';
import * as z from 'zod';
import {groupBy} from '../../database';
import {readPage} from '../../http/readPage';
import type {RangeQuery} from '../bookQuery';
import {generatePartyBatches, getParty, type Party} from '../parties';
import {calculateSumsBalance, sumThroughPeriod} from '../vouchers/balances';
import {BALANCE_COLUMNS, getTaxIdHeader, type Book} from './Book';

type PartyBalance = Party & Balance;

/** Yields, by name, the parties that have a balance or a posting in the period. */
export async function* generatePartyBalances(
  query: RangeQuery & {search?: string},
  account: PartyAccount,
  lastParty?: Party,
): AsyncGenerator<PartyBalance> {
  for await (const parties of generatePartyBatches(query, account, lastParty)) {
    const ids = parties.flatMap(party => party.documentPartyIds);
    const sumsByPartyId = groupBy(
      await sumThroughPeriod(query, {account, ids}),
      ({key}) => key.partyId,
    );
    for (const party of parties) {
      const sums = party.documentPartyIds.flatMap(
        id => sumsByPartyId.get(id) ?? [],
      );
      const balance = calculateSumsBalance(account, sums);
      if (!isEmptyBalance(balance)) {
        yield {...party, ...balance};
      }
    }
  }
}

/** Its totals are those of the whole account, whatever the search. */
function createPartyBook(
  account: PartyAccount,
  title: string,
): Book<PartyBookName, PartyBalance> {
  return {
    title,

    async readPage(query, cursor) {
      const page = await readPage(
        cursor,
        z.object({id: idSchema}),
        async (lastKey, limit) => {
          const lastParty =
            lastKey && (await getParty(query, account, lastKey.id));
          const rows: PartyBalance[] = [];
          for await (const row of generatePartyBalances(
            query,
            account,
            lastParty,
          )) {
            if (rows.push(row) === limit) {
              break;
            }
          }
          return rows;
        },
      );
      const sums = await sumThroughPeriod(query);
      return {...page, totals: calculateSumsBalance(account, sums)};
    },

    listColumns: query => [
      ['Name', 'text', row => row.name],
      ['Phone', 'text', row => row.phone],
      [getTaxIdHeader(query), 'text', row => row.taxId],
      ...BALANCE_COLUMNS,
    ],

    generateRows: query => generatePartyBalances(query, account),
  };
}

export const customerBalances = createPartyBook(
  'customers',
  'Customer balances',
);
export const supplierBalances = createPartyBook(
  'suppliers',
  'Supplier balances',
);
