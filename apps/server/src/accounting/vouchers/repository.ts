import type {Posting, VoucherHeader} from '@counterfoil/domain/accounting';
import {dateSchema, idSchema} from '@counterfoil/domain/validation';
import {
  sql,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import * as z from 'zod';
import {formatChangedAt, type Tables} from '../../database';
import {EXPORT_FETCH_SIZE} from '../../exports/download';
import type {RangeQuery, StoreQuery} from '../bookQuery';
import {AMOUNT_FIELDS, postVoucher, type VoucherAmounts} from './postVoucher';
import {SUMMARIZED_VOUCHERS, VOUCHERS} from './sources';

/** A condition on the columns of VOUCHERS. */
export type Condition = RawBuilder<SqlBool>;

/** A voucher's position. A cancellation directly follows its sale. */
export const voucherKeySchema = z.object({
  date: dateSchema,
  exactTime: z.iso.datetime().refine(time => time >= '1'),
  id: idSchema,
  isCancellation: z.boolean(),
});
type VoucherKey = z.infer<typeof voucherKeySchema>;

type VoucherRow = VoucherKey &
  VoucherHeader &
  VoucherAmounts & {partyTaxId: string | null};
export type Voucher = VoucherRow & {postings: Posting[]};
export type VoucherSum<Key> = VoucherAmounts & {key: Key; postings: Posting[]};

const IS_CANCELLATION = sql`kind = 'cancellation'`;
const KEY_COLUMNS = sql`date, at, id, ${IS_CANCELLATION}`;

// A merged customer's documents belong to the customer that they were merged into.
const PARTY = sql`CASE
  WHEN customer_id IS NOT NULL THEN (
    SELECT json_build_object('id', target.id, 'name', target.name)
    FROM customer JOIN customer AS target
      ON target.store_id = customer.store_id AND target.id = coalesce(customer.merged_into_id, customer.id)
    WHERE customer.store_id = voucher.store_id AND customer.id = customer_id)
  WHEN supplier_id IS NOT NULL THEN (
    SELECT json_build_object('id', id, 'name', name)
    FROM supplier WHERE store_id = voucher.store_id AND id = supplier_id)
  END`;

export function matchDates({from, to}: RangeQuery): Condition {
  return sql`date BETWEEN ${from} AND ${to}`;
}

function matchPosted({store}: StoreQuery, condition: Condition): Condition {
  return sql`store_id = ${store.id} AND is_posted AND ${condition}`;
}

function selectVouchers(
  query: RangeQuery,
  condition: Condition,
): SelectQueryBuilder<Tables & {voucher: unknown}, 'voucher', VoucherRow> {
  return query.db
    .selectFrom(VOUCHERS.as('voucher'))
    .selectAll()
    .select([
      PARTY.as('party'),
      IS_CANCELLATION.as('isCancellation'),
      sql.raw(formatChangedAt('at')).as('exactTime'),
    ])
    .where(matchPosted(query, sql`${matchDates(query)} AND ${condition}`))
    .orderBy(KEY_COLUMNS)
    .$castTo<VoucherRow>();
}

function addPostings<Row extends VoucherAmounts>(
  {store}: StoreQuery,
  row: Row,
): Row & {postings: Posting[]} {
  return Object.assign(row, {postings: postVoucher(store, row)});
}

export async function listVouchers(
  query: RangeQuery,
  condition: Condition,
  lastKey: VoucherKey | undefined,
  limit: number,
): Promise<Voucher[]> {
  let select = selectVouchers(query, condition).limit(limit);
  if (lastKey) {
    const {date, exactTime, id, isCancellation} = lastKey;
    const indexKey = sql`${date}::date, ${exactTime}::timestamptz, ${id}::uuid`;
    // The first comparison is the one that the indexes serve.
    select = select.where(
      sql<SqlBool>`(date, at, id) >= (${indexKey}) AND (${KEY_COLUMNS}) > (${indexKey}, ${isCancellation})`,
    );
  }
  return (await select.execute()).map(row => addPostings(query, row));
}

export async function* generateVouchers(
  query: RangeQuery,
  condition: Condition = sql`true`,
): AsyncGenerator<Voucher> {
  const select = selectVouchers(query, condition);
  for await (const row of select.stream(EXPORT_FETCH_SIZE)) {
    yield addPostings(query, row);
  }
}

interface SumOptions<Key> {
  condition: Condition;
  key?: RawBuilder<Key>;
  /** Set it when condition or key reads customer_id or supplier_id. */
  isByParty?: boolean;
}

/** Sums vouchers in SQL and posts the sums. Amounts of opposite sign stay apart, so debits and credits do too. */
export async function sumVouchers<Key = null>(
  query: StoreQuery,
  {condition, key = sql`NULL`, isByParty = false}: SumOptions<Key>,
): Promise<VoucherSum<Key>[]> {
  const sums = AMOUNT_FIELDS.map(
    field => sql`sum(${sql.ref(field)}) AS ${sql.ref(field)}`,
  );
  const {rows} = await sql<VoucherAmounts & {key: Key}>`
    SELECT ${key} AS key, kind, state_code, supply, ${sql.join(sums)}
    FROM ${isByParty ? VOUCHERS : SUMMARIZED_VOUCHERS} AS voucher
    WHERE ${matchPosted(query, condition)}
    GROUP BY 1, 2, 3, 4, total < 0, round_off < 0`.execute(query.db);
  return rows.map(row => addPostings(query, row));
}

export function listPostings(
  sums: readonly {postings: Posting[]}[],
): Posting[] {
  return sums.flatMap(({postings}) => postings);
}
