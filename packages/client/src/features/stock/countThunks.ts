import {getStockUnitQty} from '@counterfoil/domain/billing';
import {getLocalDate} from '@counterfoil/domain/dates';
import {addDecimals, type Decimal} from '@counterfoil/domain/money';
import type {ScannedItem} from '@counterfoil/domain/scanning';
import type {Item} from '@counterfoil/domain/schemas';
import {
  convertQtyToDelta,
  createAdjustmentMoves,
  getEnteredQty,
  getRecordedQty,
  type Adjustment,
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
): Adjustment | undefined {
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

/** A count that continues an earlier entry keeps that entry's time, so a sale between two scans still applies. */
export function createAdjustment(
  reason: CountReason,
  {id: itemId, stockQty}: Pick<Item, 'id' | 'stockQty'>,
  qty: Decimal,
  earlier?: Adjustment,
): AppThunk<Adjustment> {
  return dispatch => {
    const recordedQty = (earlier && getRecordedQty(earlier)) ?? stockQty;
    return {
      ...earlier,
      itemId,
      delta: convertQtyToDelta(reason, qty, recordedQty),
      ...(reason === 'count' && {
        countedQty: qty,
        at: earlier?.at ?? dispatch(getCurrentTime()),
      }),
    };
  };
}

/** Adds a scanned unit, pack or weight to the open list, and returns the item's new qty there. */
export function addScanToCount({
  item,
  pack,
  qty = '1',
  batch,
}: ScannedItem): AppThunk<Decimal> {
  return (dispatch, getState) => {
    const {reason} = selectCount(getState());
    const previous = selectCountEntry(getState(), reason, item.id);
    const totalQty = addDecimals(
      previous ? getEnteredQty(previous) : '0',
      getStockUnitQty({qty, packSize: pack?.size}),
    );
    const entry = dispatch(createAdjustment(reason, item, totalQty, previous));
    dispatch(countEntrySet({reason, entry: {...entry, ...batch}}));
    return totalQty;
  };
}

/** Queues the moves of changes. The same write removes the count entries of clearedItemIds, so none applies twice. */
export function saveAdjustments(
  reason: CountReason,
  changes: readonly Adjustment[],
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
        ? createAdjustmentMoves(item, {...change, reason}, today)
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
