import {addDecimals} from '@counterfoil/domain/money';
import {
  stockMoveSchema,
  type Rejection,
  type StockMove,
} from '@counterfoil/domain/schemas';
import {recordAudit, type AuditEvent} from '../../audit/recordAudit';
import {
  getFieldNames,
  indexById,
  matchAny,
  type StoreTransaction,
} from '../../database';
import {findItems} from '../../items/repository';
import {insertStockMoves} from '../../stockMoves/insertStockMoves';
import {checkRows, requireReference, requireSameFields} from './rejections';

function findMoves(
  {db, storeId}: StoreTransaction,
  ids: string[],
): Promise<StockMove[]> {
  return db
    .selectFrom('stockMove')
    .select(getFieldNames(stockMoveSchema.shape))
    .where('storeId', '=', storeId)
    .where('id', '=', matchAny(ids))
    .execute();
}

export async function pushAdjustments(
  transaction: StoreTransaction,
  moves: StockMove[] = [],
): Promise<Rejection[]> {
  if (moves.length === 0) {
    return [];
  }
  const items = indexById(
    await findItems(
      transaction.db,
      transaction.storeId,
      moves.map(move => move.itemId),
    ),
  );
  const storedMoves = indexById(
    await findMoves(
      transaction,
      moves.map(move => move.id),
    ),
  );
  const events: AuditEvent[] = [];

  const {results, rejections} = checkRows('stockMoves', moves, pushed => {
    const stored = storedMoves.get(pushed.id);
    if (stored) {
      // clampMoveTimes may have replaced at and countedQty.
      const {at, countedQty} = stored.at < pushed.at ? stored : pushed;
      requireSameFields(stored, {
        ...pushed,
        at,
        countedQty,
        cost: pushed.cost ?? stored.cost,
        // A server from before isWholeBatch stored the move without it.
        isWholeBatch: stored.isWholeBatch,
      });
      return null;
    }
    const item = requireReference(items, 'itemId', pushed.itemId);
    const move = {...pushed, cost: pushed.cost ?? item.cost};
    const {delta, adjustmentReason, batchNo} = move;
    const stockQty = addDecimals(item.stockQty, delta);
    events.push({
      entity: 'item',
      entityId: item.id,
      entityName: item.name,
      action: 'adjust',
      oldValues: {stockQty: item.stockQty},
      newValues: {stockQty, adjustmentReason, batchNo},
    });
    items.set(item.id, {...item, stockQty});
    storedMoves.set(move.id, move);
    return move;
  });

  await insertStockMoves(transaction, results);
  await recordAudit(transaction, events);
  return rejections;
}
