import type {HsnCorrection} from '@counterfoil/domain/gstReturns';
import {sql, type RawBuilder} from 'kysely';
import {recordAudit} from '../audit/recordAudit';
import type {StoreTransaction} from '../database';
import {loadItems} from '../stock/loadItems';
import {loadPeriodScope, type PeriodScope} from './periodScope';
import {requireUnlockedDate} from './requireUnlockedDate';

/** Selects item_id and hsn. In a quarter, the correction of the latest month applies. */
export function selectHsnCorrections({
  storeId,
  from,
  to,
}: PeriodScope): RawBuilder<unknown> {
  return sql`
    SELECT DISTINCT ON (item_id) item_id, hsn FROM gst_hsn_correction
    WHERE store_id = ${storeId} AND to_date BETWEEN ${from} AND ${to}
    ORDER BY item_id, to_date DESC`;
}

/** Changes only the period's return, not the item or its bills. A retry changes nothing. */
export async function correctHsn(
  transaction: StoreTransaction,
  {period, itemId, hsn}: HsnCorrection,
): Promise<void> {
  const {db, storeId, store} = transaction;
  const {to: toDate} = await loadPeriodScope(db, storeId, period);
  requireUnlockedDate(store, toDate);
  const getItem = await loadItems(db, storeId, [{itemId}]);
  const {name} = getItem(itemId);
  const changedRow = await db
    .insertInto('gstHsnCorrection')
    .values({storeId, toDate, itemId, hsn})
    .onConflict(conflict =>
      conflict
        .columns(['storeId', 'toDate', 'itemId'])
        .doUpdateSet({hsn})
        .where('gstHsnCorrection.hsn', '<>', hsn),
    )
    .returning('itemId')
    .executeTakeFirst();
  if (changedRow) {
    await recordAudit(transaction, [
      {
        entity: 'gstPeriod',
        entityId: period,
        entityName: period,
        action: 'update',
        newValues: {name, hsn},
      },
    ]);
  }
}
