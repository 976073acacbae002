import * as z from 'zod';
import {
  isNegative,
  isPositive,
  negateDecimal,
  sumMoney,
  type Decimal,
} from '../money';
import {dateSchema, signedAmountSchema} from '../validation';
import {ledgerEntrySchema} from './ledger';

export const MAX_STATEMENT_ENTRY_COUNT = 1000;

const statementEntrySchema = ledgerEntrySchema.extend({
  balance: signedAmountSchema,
});
export type StatementEntry = z.infer<typeof statementEntrySchema>;

export const statementSchema = z.object({
  from: dateSchema,
  to: dateSchema,
  /** The balance before the first entry. */
  openingBalance: signedAmountSchema,
  /** Oldest first. */
  entries: z.array(statementEntrySchema),
  closingBalance: signedAmountSchema,
  /** True when openingBalance includes entries of the requested dates. from is then the first listed entry's date. */
  isTruncated: z.boolean(),
});
export type Statement = z.infer<typeof statementSchema>;

/** Keeps the newest maxEntryCount entries, and moves the others into openingBalance. */
export function truncateStatement(
  statement: Statement,
  maxEntryCount: number,
): Statement {
  const lastOmittedEntry = statement.entries.at(-maxEntryCount - 1);
  if (!lastOmittedEntry) {
    return statement;
  }
  const entries = statement.entries.slice(-maxEntryCount);
  return {
    ...statement,
    from: entries[0]?.date ?? statement.from,
    openingBalance: lastOmittedEntry.balance,
    entries,
    isTruncated: true,
  };
}

/** Neither sum is negative: closingBalance = openingBalance + debit − credit. */
export function sumStatement({
  entries,
}: Statement): Record<'debit' | 'credit', Decimal> {
  const amounts = entries.map(entry => entry.amount);
  return {
    debit: sumMoney(amounts.filter(isPositive)),
    credit: sumMoney(amounts.filter(isNegative).map(negateDecimal)),
  };
}
