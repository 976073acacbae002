import {
  AGEING_COLUMNS,
  type AgeingAmounts,
  type AgeingColumn,
  type AgeingRow,
} from '@counterfoil/domain/credit';
import {addDaysToDate, type IsoDate} from '@counterfoil/domain/dates';
import type {Decimal} from '@counterfoil/domain/money';
import {sql, type SelectQueryBuilder} from 'kysely';
import type {Db, Tables} from '../database';
import {
  EXPORT_FETCH_SIZE,
  generateCsv,
  type TextChunks,
} from '../exports/download';

export interface AgeingScope {
  db: Db;
  storeId: string;
  today: IsoDate;
}

interface AgeingKey {
  sortAmount: Decimal;
  customerId: string;
}

const CSV_FIELDS_BY_HEADER: Record<string, keyof AgeingRow> = {
  Customer: 'name',
  Phone: 'phone',
  '0-30 days': 'days0To30',
  '31-60 days': 'days31To60',
  '61-90 days': 'days61To90',
  'Over 90 days': 'daysOver90',
  Advance: 'advance',
  Balance: 'balance',
};

/**
 * Payments settle the oldest debt first, so a balance consists of the newest debts, and no
 * sale older than 90 days needs to be read. A return reduces the debt of its own bill. A
 * customer's opening entries are one debt, as old as the first of them. A refund entry undoes
 * payments; only what exceeds them is a debt, as old as the latest refund entry.
 */
function selectAgeing({
  db,
  storeId,
  today,
}: AgeingScope): SelectQueryBuilder<
  Tables & {ageing: AgeingRow},
  'ageing',
  object
> {
  const getDateOfAge = (dayCount: number): IsoDate =>
    addDaysToDate(today, -dayCount);
  const ageing = sql<AgeingRow>`(
    WITH merged AS (
      SELECT id AS customer_id, merged_into_id FROM customer WHERE store_id = ${storeId} AND merged_into_id IS NOT NULL
    ), refund AS (
      SELECT bill_id, sum(credit_amount) AS amount
      FROM credit_note WHERE store_id = ${storeId} AND credit_amount > 0 GROUP BY bill_id
    ), debt AS (
      SELECT COALESCE(merged_into_id, customer_id) AS id, business_date AS date,
        GREATEST(credit_amount - COALESCE(refund.amount, 0), 0) AS amount
      FROM bill LEFT JOIN merged USING (customer_id) LEFT JOIN refund ON refund.bill_id = bill.id
      WHERE store_id = ${storeId} AND status = 'completed' AND credit_amount > 0
        AND business_date >= ${getDateOfAge(90)}
      UNION ALL
      SELECT COALESCE(merged_into_id, customer_id), min(business_date), GREATEST(sum(amount), 0)
      FROM customer_entry LEFT JOIN merged USING (customer_id)
      WHERE store_id = ${storeId} AND kind = 'opening' GROUP BY 1
      UNION ALL
      SELECT payee.id, payee.date, GREATEST(sum(CASE WHEN is_settlement THEN amount ELSE LEAST(amount, 0) END), 0)
      FROM (
        SELECT COALESCE(merged_into_id, customer_id) AS id, max(business_date) AS date
        FROM customer_entry LEFT JOIN merged USING (customer_id)
        WHERE store_id = ${storeId} AND kind = 'refund' AND business_date >= ${getDateOfAge(90)} GROUP BY 1
      ) AS payee, LATERAL (
        SELECT payment_mode IS NOT NULL AS is_settlement, sum(amount) AS amount FROM customer_ledger
        WHERE store_id = ${storeId}
          AND customer_id = ANY(ARRAY(SELECT customer_id FROM merged WHERE merged_into_id = payee.id) || payee.id)
        GROUP BY 1, bill_id
      ) AS ledger
      GROUP BY 1, 2
    ), recent_debt AS (
      SELECT id,
        sum(amount) FILTER (WHERE date >= ${getDateOfAge(30)}) AS within30,
        sum(amount) FILTER (WHERE date >= ${getDateOfAge(60)}) AS within60,
        sum(amount) FILTER (WHERE date >= ${getDateOfAge(90)}) AS within90
      FROM debt GROUP BY id
    ), unpaid AS (
      SELECT id, name, phone, balance, GREATEST(balance, 0.00) AS total,
        LEAST(GREATEST(balance, 0), COALESCE(within30, 0))::numeric(30, 2) AS within30,
        LEAST(GREATEST(balance, 0), COALESCE(within60, 0))::numeric(30, 2) AS within60,
        LEAST(GREATEST(balance, 0), COALESCE(within90, 0))::numeric(30, 2) AS within90
      FROM customer LEFT JOIN recent_debt USING (id)
      WHERE store_id = ${storeId} AND balance <> 0
    )
    SELECT id AS customer_id, name, phone, balance,
      within30 AS days0_to30,
      within60 - within30 AS days31_to60,
      within90 - within60 AS days61_to90,
      total - within90 AS days_over90,
      balance - total AS advance
    FROM unpaid
  )`;
  return db.selectFrom(ageing.as('ageing'));
}

export function sumAgeing(scope: AgeingScope): Promise<AgeingAmounts> {
  return selectAgeing(scope)
    .select(
      AGEING_COLUMNS.map(column =>
        sql<Decimal>`COALESCE(sum(${sql.ref(column)}), 0.00)`.as(column),
      ),
    )
    .executeTakeFirstOrThrow();
}

/** Lists the customers with an amount in column, largest first. */
export function listAgeingRows(
  scope: AgeingScope,
  {
    column,
    lastKey,
    limit,
  }: {column: AgeingColumn; lastKey: AgeingKey | undefined; limit: number},
): Promise<(AgeingRow & AgeingKey)[]> {
  const sortAmount = sql<Decimal>`abs(${sql.ref(column)})`;
  const isAfterLastKey = lastKey
    ? sql<boolean>`(${sortAmount}, customer_id) < (${lastKey.sortAmount}, ${lastKey.customerId})`
    : sql.lit(true);
  return selectAgeing(scope)
    .selectAll()
    .select(sortAmount.as('sortAmount'))
    .where(column, '<>', '0')
    .where(isAfterLastKey)
    .orderBy('sortAmount', 'desc')
    .orderBy('customerId', 'desc')
    .limit(limit)
    .execute();
}

export function generateAgeingCsv(scope: AgeingScope): TextChunks {
  const fields = Object.values(CSV_FIELDS_BY_HEADER);
  return generateCsv(
    Object.keys(CSV_FIELDS_BY_HEADER),
    selectAgeing(scope)
      .selectAll()
      .orderBy('balance', 'desc')
      .orderBy('customerId')
      .stream(EXPORT_FETCH_SIZE),
    row => fields.map(field => row[field]),
  );
}
