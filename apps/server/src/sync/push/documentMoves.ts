import type {IsoDate} from '@counterfoil/domain/dates';
import type {StockMove} from '@counterfoil/domain/schemas';
import type {StoreTransaction} from '../../database';
import {insertStockMoves} from '../../stockMoves/insertStockMoves';

/** Inserts each document's moves on its businessDate, without the fields that only an adjustment may set. */
export function insertDocumentMoves(
  transaction: StoreTransaction,
  documents: readonly {id: string; businessDate: IsoDate; moves: StockMove[]}[],
): Promise<void> {
  return insertStockMoves(
    transaction,
    documents.flatMap(({id: refId, businessDate, moves}) =>
      moves.map(({id, itemId, delta, reason, at, batchNo, expiryDate}) => ({
        id,
        itemId,
        delta,
        reason,
        at,
        batchNo,
        expiryDate,
        refId,
        businessDate,
      })),
    ),
  );
}
