import {listBatchesInStock} from '@counterfoil/domain/cart';
import {negateDecimal} from '@counterfoil/domain/money';
import type {AppThunk} from '../../store';
import {selectItemById} from '../catalog';
import {adjustStock} from '../outbox';

/** Writes off all that is left of the batch. It reads the qty itself, because a sale can arrive while a confirmation is open. */
export function writeOffBatch(
  itemId: string,
  batchNo: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const item = selectItemById(getState(), itemId);
    const batch =
      item &&
      listBatchesInStock(item).find(candidate => candidate.batchNo === batchNo);
    if (batch) {
      await dispatch(
        adjustStock([
          {
            itemId,
            batchNo,
            expiryDate: batch.expiryDate,
            delta: negateDecimal(batch.qty),
            adjustmentReason: 'expiry',
            isWholeBatch: true,
          },
        ]),
      );
    }
  };
}
