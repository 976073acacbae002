import {
  parseBillSearch,
  type BillFilter,
  type BillSearchTerms,
} from '@counterfoil/domain/bills';
import {sql, type RawBuilder} from 'kysely';
import {matchAny, toJsonb, type Db} from '../database';

export type Condition = RawBuilder<boolean>;
type OptionalCondition = RawBuilder<unknown> | '' | false | null | undefined;

function joinConditions(
  operator: 'AND' | 'OR',
  conditions: OptionalCondition[],
): Condition {
  return sql`(${sql.join(conditions.filter(Boolean), sql.raw(` ${operator} `))})`;
}

/** Matches the bills of the customers that satisfy condition, and of customers merged into those. */
async function matchCustomers(
  db: Db,
  storeId: string,
  condition: Condition,
): Promise<Condition> {
  // The ids are read first, so that PostgreSQL chooses the bill index by their number.
  const {rows} = await sql<{id: string}>`
    WITH matched AS (SELECT id FROM customer WHERE store_id = ${storeId} AND ${condition})
    SELECT id FROM matched
    UNION
    SELECT id FROM customer
    WHERE store_id = ${storeId} AND merged_into_id IN (SELECT id FROM matched)`.execute(
    db,
  );
  return rows.length > 0
    ? sql`customer_id = ${matchAny(rows.map(({id}) => id))}`
    : sql`false`;
}

export function matchDocumentNumber(
  column: 'bill_no' | 'note_no',
  {billNo, sequence, billNoSuffix}: BillSearchTerms,
): Condition {
  const documentNo = sql.ref(column);
  return joinConditions('OR', [
    sql`${documentNo} = ${billNo}`,
    // The first expression is that of the index bill_by_sequence.
    sequence &&
      sql`(ltrim(split_part(${documentNo}, '-', -1), '0') = ${sequence} AND ${documentNo} LIKE ${`%${billNoSuffix}`})`,
  ]);
}

async function matchSearch(
  db: Db,
  storeId: string,
  search: string,
): Promise<Condition> {
  const terms = parseBillSearch(search);
  const {namePart, phoneDigits} = terms;
  const isMatchingCustomer = joinConditions('OR', [
    sql`strpos(lower(name), ${namePart}) > 0`,
    phoneDigits && sql`strpos(phone_key, ${phoneDigits}) > 0`,
  ]);
  return joinConditions('OR', [
    matchDocumentNumber('bill_no', terms),
    await matchCustomers(db, storeId, isMatchingCustomer),
  ]);
}

/** Matches on the columns that the bill table shares with the daily summaries. */
export function matchDatesAndCounter(
  storeId: string,
  {from, to, counterId}: BillFilter,
): Condition {
  return joinConditions('AND', [
    sql`store_id = ${storeId}`,
    from && sql`business_date >= ${from}`,
    to && sql`business_date <= ${to}`,
    counterId && sql`counter_id = ${counterId}`,
  ]);
}

/** Returns filter as a condition on the bill table. */
export async function matchBillFilter(
  db: Db,
  storeId: string,
  filter: BillFilter,
): Promise<Condition> {
  const {status, paymentMode, customerId, search} = filter;
  return joinConditions('AND', [
    matchDatesAndCounter(storeId, filter),
    status && sql`status = ${status}`,
    paymentMode &&
      sql`(payment_mode = ${paymentMode} OR payments @> ${toJsonb([{mode: paymentMode}])})`,
    customerId && (await matchCustomers(db, storeId, sql`id = ${customerId}`)),
    search && (await matchSearch(db, storeId, search)),
  ]);
}
