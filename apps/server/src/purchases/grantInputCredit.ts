import {getSupplyFields} from '@counterfoil/domain/purchases';
import {sql} from 'kysely';
import {recordAudit} from '../audit/recordAudit';
import {matchAny, type StoreTransaction} from '../database';
import type {SupplierRow} from '../suppliers/repository';
import {getAuditSubject} from './auditSubject';

/**
 * Applies supplier.taxId to the purchases that were saved without a GSTIN, and to their returns.
 * A purchase in a locked period is unchanged, so its later returns reverse no credit either.
 */
export async function grantInputCredit(
  transaction: StoreTransaction,
  supplier: SupplierRow,
): Promise<void> {
  const {db, storeId, store} = transaction;
  const purchases = await db
    .selectFrom('purchase')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('supplierId', '=', supplier.id)
    .where('isGstinMissing', '=', true)
    .where('date', '>', store.lockedThrough ?? '-infinity')
    .execute();
  const openIds = new Set(purchases.map(({id}) => id));
  const granted = purchases.filter(({id, linkedPurchaseId}) =>
    openIds.has(linkedPurchaseId ?? id),
  );
  if (granted.length === 0) {
    return;
  }
  const grantedIds = matchAny(granted.map(({id}) => id));
  const supply = getSupplyFields(store, supplier);
  await db
    .updateTable('purchase')
    .set({...supply, hasInputCredit: true, isGstinMissing: false})
    .where('storeId', '=', storeId)
    .where('id', '=', grantedIds)
    .execute();
  await sql`
    INSERT INTO cost_summary_queue (store_id, item_id, from_date, changes_cost)
    SELECT line.store_id, item_id, min(date), true
    FROM purchase JOIN purchase_line AS line ON line.store_id = purchase.store_id AND purchase_id = purchase.id
    WHERE purchase.store_id = ${storeId} AND purchase.id = ${grantedIds}
    GROUP BY 1, 2`.execute(db);
  await recordAudit(
    transaction,
    granted.map(purchase => ({
      ...getAuditSubject(purchase),
      action: 'update',
      oldValues: {taxId: null},
      newValues: {taxId: supply.supplierTaxId},
    })),
  );
}
