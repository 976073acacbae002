import {
  BROUGHT_FORWARD_LABEL,
  ENTRY_KIND_LABELS,
  getEntryNumber,
  MAX_STATEMENT_ENTRY_COUNT,
  SETTLEMENT_MODE_LABELS,
  truncateStatement,
  type LedgerEntry,
  type Statement,
  type StatementEntry,
} from '@counterfoil/domain/credit';
import type {CsvCell} from '@counterfoil/domain/csv';
import type {DateRange} from '@counterfoil/domain/dates';
import {
  isNegative,
  negateDecimal,
  subtractDecimals,
  toMoney,
  type Decimal,
} from '@counterfoil/domain/money';
import type {Customer} from '@counterfoil/domain/schemas';
import {sql, type SelectQueryBuilder} from 'kysely';
import {getSurvivingCustomer} from '../customerRecords/mergeCustomers';
import {matchAny, type Db, type StoreScoped, type Tables} from '../database';
import {
  EXPORT_FETCH_SIZE,
  generateCsv,
  type TextChunks,
} from '../exports/download';

declare module '../database/tables' {
  interface Tables {
    customerLedger: StoreScoped<Omit<LedgerEntry, 'balance' | 'isUndone'>> & {
      customerId: string;
    };
  }
}

type LedgerQuery<Row> = SelectQueryBuilder<Tables, 'customerLedger', Row>;

export interface StatementScope extends DateRange {
  db: Db;
  storeId: string;
  customer: Customer;
  /** The customer's id, and those of the customers that were merged into it. */
  customerIds: string[];
}

const CSV_HEADER = [
  'Date',
  'Entry',
  'Number',
  'Payment mode',
  'Note',
  'Debit',
  'Credit',
  'Balance',
];

/** Throws a 404 for an unknown customerId. A merged customer's statement is the surviving customer's. */
export async function loadStatementScope(
  db: Db,
  storeId: string,
  customerId: string,
  range: DateRange,
): Promise<StatementScope> {
  const customer = await getSurvivingCustomer({db, storeId}, customerId);
  const mergedCustomers = await db
    .selectFrom('customer')
    .select('id')
    .where('storeId', '=', storeId)
    .where('mergedIntoId', '=', customer.id)
    .execute();
  const customerIds = [customer, ...mergedCustomers].map(({id}) => id);
  return {...range, db, storeId, customer, customerIds};
}

function selectLedger({
  db,
  storeId,
  customerIds,
}: StatementScope): LedgerQuery<object> {
  return db
    .selectFrom('customerLedger')
    .where('storeId', '=', storeId)
    .where('customerId', '=', matchAny(customerIds));
}

function selectOpeningBalance(
  scope: StatementScope,
): LedgerQuery<{balance: Decimal}> {
  return selectLedger(scope)
    .select(sql<Decimal>`COALESCE(sum(amount), 0.00)`.as('balance'))
    .where('date', '<', scope.from);
}

function selectEntries(
  scope: StatementScope,
  direction: 'asc' | 'desc',
): LedgerQuery<StatementEntry> {
  return selectLedger(scope)
    .select([
      'id',
      'kind',
      'date',
      'createdAt',
      'billId',
      'documentNo',
      'paymentMode',
      'note',
      'amount',
      sql<boolean>`kind = 'payment' AND EXISTS (
        SELECT FROM customer_entry WHERE store_id = ${scope.storeId} AND payment_id = customer_ledger.id
      )`.as('isUndone'),
      sql<Decimal>`${selectOpeningBalance(scope)} + sum(amount) OVER (ORDER BY date, created_at, id)`.as(
        'balance',
      ),
    ])
    .where('date', '>=', scope.from)
    .where('date', '<=', scope.to)
    .orderBy('date', direction)
    .orderBy('createdAt', direction)
    .orderBy('id', direction);
}

/** Prefers firstEntry to a second query, which could see a record that arrived in between. */
async function getOpeningBalance(
  scope: StatementScope,
  firstEntry: StatementEntry | undefined,
): Promise<Decimal> {
  return firstEntry
    ? toMoney(subtractDecimals(firstEntry.balance, firstEntry.amount))
    : (await selectOpeningBalance(scope).executeTakeFirstOrThrow()).balance;
}

export async function getStatement(scope: StatementScope): Promise<Statement> {
  const newestEntries = await selectEntries(scope, 'desc')
    .limit(MAX_STATEMENT_ENTRY_COUNT + 1)
    .execute();
  const entries = newestEntries.reverse();
  const openingBalance = await getOpeningBalance(scope, entries[0]);
  return truncateStatement(
    {
      from: scope.from,
      to: scope.to,
      openingBalance,
      entries,
      closingBalance: entries.at(-1)?.balance ?? openingBalance,
      isTruncated: false,
    },
    MAX_STATEMENT_ENTRY_COUNT,
  );
}

function getEntryCells(entry: StatementEntry): CsvCell[] {
  const {date, kind, paymentMode, note, amount, balance} = entry;
  return [
    date,
    ENTRY_KIND_LABELS[kind],
    getEntryNumber(entry),
    paymentMode && SETTLEMENT_MODE_LABELS[paymentMode],
    note,
    ...(isNegative(amount)
      ? ['', toMoney(negateDecimal(amount))]
      : [amount, '']),
    balance,
  ];
}

async function getOpeningCells(
  scope: StatementScope,
  firstEntry?: StatementEntry,
): Promise<CsvCell[]> {
  const blankCells = CSV_HEADER.slice(2, -1).fill('');
  return [
    scope.from,
    BROUGHT_FORWARD_LABEL,
    ...blankCells,
    await getOpeningBalance(scope, firstEntry),
  ];
}

async function* generateCsvRows(
  scope: StatementScope,
): AsyncGenerator<CsvCell[]> {
  let hasEntries = false;
  for await (const entry of selectEntries(scope, 'asc').stream(
    EXPORT_FETCH_SIZE,
  )) {
    if (!hasEntries) {
      hasEntries = true;
      yield getOpeningCells(scope, entry);
    }
    yield getEntryCells(entry);
  }
  if (!hasEntries) {
    yield getOpeningCells(scope);
  }
}

/** Unlike getStatement, it lists every entry. */
export function generateStatementCsv(scope: StatementScope): TextChunks {
  return generateCsv(CSV_HEADER, generateCsvRows(scope), cells => cells);
}
