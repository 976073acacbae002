import type {IsoDate} from '@counterfoil/domain/dates';
import type {StockMove} from '@counterfoil/domain/schemas';
import type {StoreTransaction} from '../../database';
import {
  insertStockMoves,
  type DatedStockMove,
} from '../../stockMoves/insertStockMoves';

interface StockDocument {
  id: string;
  businessDate: IsoDate;
  moves: StockMove[];
}

/** Returns each document's moves on its businessDate, without the fields that only an adjustment may set. */
export function listDocumentMoves(
  documents: readonly StockDocument[],
): DatedStockMove[] {
  return documents.flatMap(({id: refId, businessDate, moves}) =>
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
  );
}

export function insertDocumentMoves(
  transaction: StoreTransaction,
  documents: readonly StockDocument[],
): Promise<void> {
  return insertStockMoves(transaction, listDocumentMoves(documents));
}
