import type {StockChange} from '@counterfoil/domain/billing';
import {getLocalDate} from '@counterfoil/domain/dates';
import {addDecimals, type Decimal} from '@counterfoil/domain/money';
import type {ScannedItem} from '@counterfoil/domain/scanning';
import type {Item} from '@counterfoil/domain/schemas';
import {
  convertDeltaToQty,
  convertQtyToDelta,
  splitAdjustmentByBatch,
  type CountReason,
} from '@counterfoil/domain/stock';
import type {AppThunk, RootState} from '../../store';
import {selectItemById, selectTimeZone} from '../catalog';
import {adjustStock} from '../outbox';
import {getCurrentTime} from '../session';
import {
  countEntriesRemoved,
  countEntrySet,
  MAX_COUNT_ENTRY_COUNT,
  selectCount,
} from './countSlice';

export function selectCountEntry(
  state: RootState,
  reason: CountReason,
  itemId: string,
): StockChange | undefined {
  return selectCount(state).entriesByReason[reason].find(
    entry => entry.itemId === itemId,
  );
}

/** Returns why item cannot join the open list, or null when it can. */
export function selectCountRefusal(
  state: RootState,
  item: Item,
): 'untracked' | 'full' | null {
  if (item.stockTracking === 'none') {
    return 'untracked';
  }
  const {reason, entriesByReason} = selectCount(state);
  const isFull =
    Object.values(entriesByReason).flat().length >= MAX_COUNT_ENTRY_COUNT;
  return isFull && !selectCountEntry(state, reason, item.id) ? 'full' : null;
}

/** Adds a scanned unit, pack or weight to the open list, and returns the item's new qty there. */
export function addScanToCount({
  item,
  pack,
  qty,
  batch,
}: ScannedItem): AppThunk<Decimal> {
  return (dispatch, getState) => {
    const {reason} = selectCount(getState());
    const previous = selectCountEntry(getState(), reason, item.id);
    const totalQty = addDecimals(
      previous ? convertDeltaToQty(reason, previous.delta, item.stockQty) : '0',
      qty ?? pack?.size ?? '1',
    );
    const delta = convertQtyToDelta(reason, totalQty, item.stockQty);
    dispatch(
      countEntrySet({
        reason,
        entry: {...previous, ...batch, itemId: item.id, delta},
      }),
    );
    return totalQty;
  };
}

/** Queues the moves of changes. The same write removes the count entries of clearedItemIds, so none applies twice. */
export function saveAdjustments(
  reason: CountReason,
  changes: readonly StockChange[],
  clearedItemIds: string[],
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = getState();
    const today = getLocalDate(
      dispatch(getCurrentTime()),
      selectTimeZone(state),
    );
    const moves = changes.flatMap(change => {
      const item = selectItemById(state, change.itemId);
      return item
        ? splitAdjustmentByBatch(item, {...change, reason}, today)
        : [];
    });
    return dispatch(
      adjustStock(
        moves.map(move => ({...move, adjustmentReason: reason})),
        [countEntriesRemoved({reason, itemIds: clearedItemIds})],
      ),
    );
  };
}

export function saveCount(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const {reason, entriesByReason} = selectCount(getState());
    const entries = entriesByReason[reason];
    return dispatch(
      saveAdjustments(
        reason,
        entries,
        entries.map(entry => entry.itemId),
      ),
    );
  };
}
