import type {BillFilter, BillListTotals} from '@counterfoil/domain/bills';
import type {Bill} from '@counterfoil/domain/schemas';
import {sql} from 'kysely';
import {matchAny, type Db} from '../database';
import {BILL_FIELDS, toBill} from '../sales/billRepository';
import {matchDatesAndCounter, type Condition} from './billConditions';

export type BillPosition = Pick<Bill, 'businessDate' | 'createdAt' | 'id'>;

/** Lists bills from the newest, starting after position. */
export async function findBills(
  db: Db,
  condition: Condition,
  position: BillPosition | undefined,
  limit: number,
): Promise<Bill[]> {
  const rows = await db
    .selectFrom('bill')
    .select(BILL_FIELDS)
    .where(condition)
    .where(
      position
        ? sql<boolean>`(business_date, created_at, id) < (${position.businessDate}, ${position.createdAt}, ${position.id})`
        : sql<boolean>`true`,
    )
    .orderBy('businessDate', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(toBill);
}

export async function findReturnedBillIds(
  db: Db,
  storeId: string,
  bills: readonly Bill[],
): Promise<Set<string>> {
  const notes = await db
    .selectFrom('creditNote')
    .select('billId')
    .where('storeId', '=', storeId)
    .where('billId', '=', matchAny(bills.map(({id}) => id)))
    .execute();
  return new Set(notes.map(({billId}) => billId));
}

/** Adds up the bills themselves. Its cost grows with the number of bills that match condition. */
export function sumBills(
  db: Db,
  condition: Condition,
  {status = 'completed', paymentMode}: BillFilter,
): Promise<BillListTotals> {
  const amount = paymentMode
    ? sql`coalesce((
        SELECT sum(part.amount)
        FROM jsonb_to_recordset(nullif(payments, 'null')) AS part (mode text, amount numeric(30, 2))
        WHERE part.mode = ${paymentMode}), grand_total)`
    : sql`grand_total`;
  return db
    .selectFrom('bill')
    .select([
      db.fn.countAll<number>().as('billCount'),
      sql<string>`coalesce(sum(${amount}), 0.00)`.as('amount'),
    ])
    .where(condition)
    .where('status', '=', status)
    .executeTakeFirstOrThrow();
}

/** Adds up completed bills from the daily summaries, which cover only dates, counter and payment mode. */
export function sumBillSummaries(
  db: Db,
  storeId: string,
  filter: BillFilter,
): Promise<BillListTotals> {
  const summary = filter.paymentMode
    ? sql`(SELECT * FROM payment_summary WHERE mode = ${filter.paymentMode})`
    : sql`(SELECT *, grand_total AS amount FROM sales_summary)`;
  return db
    .selectFrom(summary.as('summary'))
    .select([
      sql<number>`coalesce(sum(document_count), 0)`.as('billCount'),
      sql<string>`coalesce(sum(amount), 0.00)`.as('amount'),
    ])
    .where(matchDatesAndCounter(storeId, filter))
    .where(sql<boolean>`NOT is_return`)
    .executeTakeFirstOrThrow();
}
