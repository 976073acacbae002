import type {Payment, ShiftEntry} from '@counterfoil/domain/schemas';
import {
  shiftSchema,
  type PaymentSource,
  type Shift,
  type ShiftDetail,
  type ShiftFilter,
} from '@counterfoil/domain/shifts';
import {sql, type SelectQueryBuilder} from 'kysely';
import type * as z from 'zod';
import {matchDatesAndCounter} from '../bills/billConditions';
import {matchAny, type Db, type Tables} from '../database';

export const shiftKeySchema = shiftSchema.pick({
  businessDate: true,
  openedAt: true,
  id: true,
});
type ShiftKey = z.infer<typeof shiftKeySchema>;

export type ShiftOpening = ShiftKey &
  Pick<Shift, 'counterId' | 'openedByEmail'>;

export interface PaymentTotal extends Payment {
  shiftId: string;
  source: PaymentSource;
  /** A bill with a split payment counts under its first mode only. */
  billCount: number;
}

interface OpeningListRequest {
  filter: ShiftFilter;
  lastKey: ShiftKey | undefined;
  limit: number;
}

function selectOpenings(
  db: Db,
  storeId: string,
  filter: ShiftFilter = {},
): SelectQueryBuilder<Tables, 'shiftEntry', ShiftOpening> {
  return db
    .selectFrom('shiftEntry')
    .select(({selectFrom}) => [
      'shiftId as id',
      'counterId',
      'businessDate',
      'createdAt as openedAt',
      selectFrom('member')
        .select('email')
        .where('member.storeId', '=', storeId)
        .whereRef('userId', '=', 'shiftEntry.createdBy')
        .as('openedByEmail'),
    ])
    .where(matchDatesAndCounter(storeId, filter))
    .where('kind', '=', sql.lit('open'));
}

export function listOpenings(
  db: Db,
  storeId: string,
  {filter, lastKey, limit}: OpeningListRequest,
): Promise<ShiftOpening[]> {
  return selectOpenings(db, storeId, filter)
    .where(
      lastKey
        ? sql<boolean>`(business_date, created_at, shift_id) < (${lastKey.businessDate}, ${lastKey.openedAt}, ${lastKey.id})`
        : sql<boolean>`true`,
    )
    .orderBy(sql`business_date DESC, created_at DESC, shift_id DESC`)
    .limit(limit)
    .execute();
}

export function findOpening(
  db: Db,
  storeId: string,
  shiftId: string,
): Promise<ShiftOpening | undefined> {
  return selectOpenings(db, storeId)
    .where('shiftId', '=', shiftId)
    .executeTakeFirst();
}

export function listEntries(
  db: Db,
  storeId: string,
  shiftIds: readonly string[],
): Promise<ShiftEntry[]> {
  return db
    .selectFrom('shiftEntry')
    .select([
      'id',
      'shiftId',
      'counterId',
      'createdBy',
      'createdAt',
      'kind',
      'amount',
      'note',
    ])
    .where('storeId', '=', storeId)
    .where('shiftId', '=', matchAny(shiftIds))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** Nothing is stored at closing, so a bill or cancellation that arrives later is counted by the next read. */
export async function sumPayments(
  db: Db,
  storeId: string,
  shiftIds: readonly string[],
): Promise<PaymentTotal[]> {
  const isInShifts = sql`store_id = ${storeId} AND shift_id = ${matchAny(shiftIds)}`;
  const {rows} = await sql<PaymentTotal>`
    -- Grouping first leaves one row for all the bills of a shift that were paid alike.
    WITH sale AS (
      SELECT shift_id, payment_mode, payments, count(*) AS bill_count, sum(grand_total) AS grand_total
      FROM bill WHERE ${isInShifts} AND status = 'completed'
      GROUP BY 1, 2, 3
    )
    SELECT shift_id, coalesce(part.payment ->> 'mode', payment_mode) AS mode, 'sales' AS source,
      sum(coalesce((part.payment ->> 'amount')::numeric * bill_count, grand_total)) AS amount,
      sum(CASE WHEN part.position > 1 THEN 0 ELSE bill_count END)::integer AS bill_count
    FROM sale
    LEFT JOIN jsonb_array_elements(nullif(payments, 'null')) WITH ORDINALITY AS part (payment, position) ON true
    GROUP BY 1, 2
    UNION ALL
    SELECT shift_id, refund.mode, 'refunds', sum(refund.amount), 0
    FROM posted_credit_note, jsonb_to_recordset(refunds) AS refund (mode text, amount numeric)
    WHERE ${isInShifts}
    GROUP BY 1, 2
    UNION ALL
    SELECT shift_id, payment_mode, CASE kind WHEN 'payment' THEN 'collections' ELSE 'balanceRefunds' END, sum(amount), 0
    FROM customer_entry WHERE ${isInShifts} AND kind <> 'opening'
    GROUP BY 1, 2, 3
    UNION ALL
    SELECT shift_id, payment_mode, 'retainedPayments', amount, 0 FROM retained_payment WHERE ${isInShifts}
    UNION ALL
    SELECT shift_id, payment_mode, 'voidRefunds', amount, 0 FROM void_refund WHERE ${isInShifts}`.execute(
    db,
  );
  return rows;
}

export function listCancelledBills(
  db: Db,
  storeId: string,
  shiftId: string,
): Promise<ShiftDetail['cancelledBills']> {
  return db
    .selectFrom('bill')
    .select(['id', 'billNo', 'grandTotal'])
    .where('storeId', '=', storeId)
    .where('shiftId', '=', shiftId)
    .where('status', '=', 'cancelled')
    .orderBy('createdAt')
    .execute();
}
