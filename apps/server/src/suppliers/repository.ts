import type {IsoDate} from '@counterfoil/domain/dates';
import type {Decimal} from '@counterfoil/domain/money';
import type {
  Supplier,
  SupplierEntry,
  SupplierPayment,
} from '@counterfoil/domain/suppliers';
import {sql} from 'kysely';
import type {Db, StoreScoped, StoreTransaction} from '../database';

export type SupplierRow = StoreScoped<Omit<Supplier, 'balance'>>;

export interface NewSupplierPayment extends SupplierPayment {
  supplierId: string;
  purchaseId?: string | null;
}

declare module '../database/tables' {
  interface Tables {
    supplier: SupplierRow & {addedDate: IsoDate};
    supplierPayment: StoreScoped<NewSupplierPayment> & {
      createdBy: string;
      receivedAt: string;
    };
    supplierEntry: StoreScoped<Omit<SupplierEntry, 'balance'>> & {
      supplierId: string;
      receivedAt: string;
    };
  }
}

const BALANCE = sql<Decimal>`opening_balance + (
  SELECT COALESCE(sum(amount), 0) FROM supplier_entry
  WHERE store_id = supplier.store_id AND supplier_id = supplier.id
)`.as('balance');

// A purchase and the payment that settles it share received_at; the purchase has no payment_mode.
const ENTRY_WINDOW = sql`OVER (ORDER BY date, received_at, payment_mode NULLS FIRST, id)`;

export function listSuppliers(db: Db, storeId: string): Promise<Supplier[]> {
  return db
    .selectFrom('supplier')
    .selectAll()
    .select(BALANCE)
    .where('storeId', '=', storeId)
    .orderBy(sql`lower(name)`)
    .execute();
}

export function findSupplier(
  db: Db,
  storeId: string,
  id: string,
): Promise<Supplier | undefined> {
  return db
    .selectFrom('supplier')
    .selectAll()
    .select(BALANCE)
    .where('storeId', '=', storeId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findSupplierByName(
  db: Db,
  storeId: string,
  name: string,
): Promise<SupplierRow | undefined> {
  return db
    .selectFrom('supplier')
    .selectAll()
    .where('storeId', '=', storeId)
    .where(sql`lower(name)`, '=', sql`lower(${name})`)
    .executeTakeFirst();
}

export async function upsertSupplier(
  db: Db,
  {storeId, id, ...fields}: SupplierRow,
  today: IsoDate,
): Promise<void> {
  await db
    .insertInto('supplier')
    .values({storeId, id, ...fields, addedDate: today})
    .onConflict(conflict =>
      conflict.columns(['storeId', 'id']).doUpdateSet(fields),
    )
    .execute();
}

/** Returns the newest entries first. position counts from the supplier's oldest entry. */
export function listSupplierEntries(
  db: Db,
  storeId: string,
  {
    supplierId,
    beforePosition,
    limit,
  }: {supplierId: string; beforePosition: number | undefined; limit: number},
): Promise<(SupplierEntry & {position: number})[]> {
  const entries = db
    .selectFrom('supplierEntry as entry')
    .select([
      'id',
      'kind',
      'date',
      'reference',
      'paymentMode',
      'amount',
      sql<number>`row_number() ${ENTRY_WINDOW}`.as('position'),
      sql<Decimal>`sum(amount) ${ENTRY_WINDOW} + (
        SELECT opening_balance FROM supplier WHERE store_id = ${storeId} AND id = ${supplierId}
      )`.as('balance'),
    ])
    .where('storeId', '=', storeId)
    .where('supplierId', '=', supplierId);
  return db
    .selectFrom(entries.as('entry'))
    .selectAll()
    .where('position', '<', beforePosition ?? Number.MAX_SAFE_INTEGER)
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();
}

export function findSupplierPayment(
  db: Db,
  storeId: string,
  id: string,
): Promise<NewSupplierPayment | undefined> {
  return db
    .selectFrom('supplierPayment')
    .select([
      'id',
      'supplierId',
      'kind',
      'amount',
      'paymentMode',
      'date',
      'note',
    ])
    .where('storeId', '=', storeId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function insertSupplierPayment(
  {db, storeId, actor, changedAt}: StoreTransaction,
  payment: NewSupplierPayment,
): Promise<void> {
  await db
    .insertInto('supplierPayment')
    .values({
      ...payment,
      storeId,
      createdBy: actor.userId,
      receivedAt: changedAt,
    })
    .execute();
}
