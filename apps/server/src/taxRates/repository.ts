import type {TaxRate} from '@counterfoil/domain/schemas';
import type {Db} from '../database';

const TAX_RATE_FIELDS = ['id', 'label', 'percent'] as const;

export function listTaxRates(db: Db, storeId: string): Promise<TaxRate[]> {
  return db
    .selectFrom('taxRate')
    .select(TAX_RATE_FIELDS)
    .where('storeId', '=', storeId)
    .orderBy('percent')
    .orderBy('label')
    .execute();
}

export function findTaxRate(
  db: Db,
  storeId: string,
  id: string,
): Promise<TaxRate | undefined> {
  return db
    .selectFrom('taxRate')
    .select(TAX_RATE_FIELDS)
    .where('storeId', '=', storeId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function upsertTaxRate(
  db: Db,
  storeId: string,
  {id, ...fields}: TaxRate,
): Promise<void> {
  await db
    .insertInto('taxRate')
    .values({storeId, id, ...fields})
    .onConflict(conflict =>
      conflict.columns(['storeId', 'id']).doUpdateSet(fields),
    )
    .execute();
}
