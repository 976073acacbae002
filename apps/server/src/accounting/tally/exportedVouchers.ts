import type {DocumentKind} from '@counterfoil/domain/accounting';
import type {IsoDate} from '@counterfoil/domain/dates';
import {sql} from 'kysely';
import {matchAny, toJsonb} from '../../database';
import type {RangeQuery} from '../bookQuery';
import {sumVouchers} from '../vouchers/repository';

export interface ExportedVoucher {
  id: string;
  kind: DocumentKind;
  date: IsoDate;
}

/** A voucher of these kinds is derived, and ceases to exist when its amount becomes zero. */
export const REMOVABLE_KINDS: readonly DocumentKind[] = [
  'cashDifference',
  'openingStock',
  'supplierOpening',
];

export async function saveExportedVouchers(
  {db, store}: RangeQuery,
  vouchers: readonly ExportedVoucher[],
): Promise<void> {
  await sql`
    INSERT INTO tally_voucher (store_id, date, voucher_id, kind)
    SELECT ${store.id}::uuid, date, id, kind
    FROM jsonb_to_recordset(${toJsonb(vouchers)}) AS voucher (id uuid, kind text, date date)
    EXCEPT SELECT store_id, date, voucher_id, kind FROM tally_voucher WHERE store_id = ${store.id}`.execute(
    db,
  );
}

/** Lists the period's vouchers that an earlier export held, and that now exist neither in currentVouchers nor on another date. */
export async function listRemovedVouchers(
  query: RangeQuery,
  currentVouchers: readonly ExportedVoucher[],
): Promise<ExportedVoucher[]> {
  const {db, store, from, to} = query;
  const {rows: absentVouchers} = await sql<ExportedVoucher>`
    SELECT DISTINCT ON (voucher_id) voucher_id AS id, kind, date FROM tally_voucher
    WHERE store_id = ${store.id} AND date BETWEEN ${from} AND ${to}
      AND voucher_id <> ALL(${currentVouchers.map(({id}) => id)}::uuid[])
    ORDER BY voucher_id, date`.execute(db);
  if (absentVouchers.length === 0) {
    return [];
  }
  const movedVouchers = await sumVouchers(query, {
    key: sql<string>`id`,
    condition: sql`kind = ${matchAny(REMOVABLE_KINDS)} AND id = ${matchAny(absentVouchers.map(({id}) => id))}`,
  });
  const movedIds = new Set(movedVouchers.map(({key}) => key));
  return absentVouchers.filter(({id}) => !movedIds.has(id));
}
