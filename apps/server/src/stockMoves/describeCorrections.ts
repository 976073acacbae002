import {sumDecimals} from '@counterfoil/domain/money';
import type {StockMove} from '@counterfoil/domain/schemas';
import type {AuditEvent} from '../audit/recordAudit';
import {groupBy, type StoreTransaction} from '../database';
import {findItems} from '../items/repository';

/** Returns an audit event for each item of corrections, which must share an adjustmentReason and not be inserted yet. */
export async function describeCorrections(
  {db, storeId}: StoreTransaction,
  corrections: readonly StockMove[],
): Promise<AuditEvent[]> {
  const movesByItemId = groupBy(corrections, move => move.itemId);
  const items = await findItems(db, storeId, [...movesByItemId.keys()]);
  return items.map(({id, name, stockQty}) => {
    const moves = movesByItemId.get(id) ?? [];
    return {
      entity: 'item',
      entityId: id,
      entityName: name,
      action: 'adjust',
      oldValues: {stockQty},
      newValues: {
        stockQty: sumDecimals([stockQty, ...moves.map(move => move.delta)]),
        adjustmentReason: moves[0]?.adjustmentReason,
      },
    };
  });
}
