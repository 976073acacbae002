import type {TaxRate} from '@counterfoil/domain/schemas';
import type {
  TaxRateChange,
  TaxRateChangeResult,
} from '@counterfoil/domain/stock';
import {sql} from 'kysely';
import {recordAudit} from '../audit/recordAudit';
import {matchAny, type StoreTransaction} from '../database';
import {requireFound} from '../http';
import {findTaxRate} from '../taxRates/repository';

async function getTaxRate(
  {db, storeId}: StoreTransaction,
  id: string,
): Promise<TaxRate> {
  return requireFound(await findTaxRate(db, storeId, id), 'tax rate', id);
}

/** Moves items from one rate to another. Bills keep the rate that they stored. */
export async function changeTaxRate(
  transaction: StoreTransaction,
  {fromTaxRateId, toTaxRateId, itemIds}: TaxRateChange,
): Promise<TaxRateChangeResult> {
  const {db, storeId, changedAt, now} = transaction;
  const fromRate = await getTaxRate(transaction, fromTaxRateId);
  const toRate = await getTaxRate(transaction, toTaxRateId);
  const movedItems = await db
    .updateTable('item')
    .set({
      taxRateId: toRate.id,
      changedAt,
      // A strictly later updatedAt keeps a replay of the item's last edit from restoring the old rate.
      updatedAt: sql`GREATEST(${now}, updated_at + interval '1 millisecond')`,
    })
    .where('storeId', '=', storeId)
    .where('taxRateId', '=', fromRate.id)
    .where('taxRateId', '<>', toRate.id)
    .$call(query =>
      itemIds ? query.where('id', '=', matchAny(itemIds)) : query,
    )
    .returning(['id', 'name'])
    .execute();
  await recordAudit(
    transaction,
    movedItems.map(({id, name}) => ({
      entity: 'item',
      entityId: id,
      entityName: name,
      action: 'update',
      oldValues: {taxRateId: fromRate.id, taxPercent: fromRate.percent},
      newValues: {taxRateId: toRate.id, taxPercent: toRate.percent},
    })),
  );
  return {movedItemCount: movedItems.length};
}
