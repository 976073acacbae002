import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {isZero} from '@counterfoil/domain/money';
import type {Item} from '@counterfoil/domain/schemas';
import {
  COUNT_REASONS,
  getEnteredQty,
  getRecordedQty,
  type Adjustment,
  type CountReason,
} from '@counterfoil/domain/stock';
import {createSelector} from '@reduxjs/toolkit';
import {useTranslation} from 'react-i18next';
import {getRow} from '../../replica';
import {useAppDispatch, useAppSelector, useAppStore} from '../../store';
import {selectItemTable} from '../catalog';
import {useFormatters, type StatusBadge} from '../formatting';
import {handleItemScan} from '../items';
import type {ScanResult} from '../scanner';
import type {SelectOption} from '../settings';
import {
  countEntriesRemoved,
  countReasonChanged,
  selectCount,
} from './countSlice';
import {addScanToCount, saveCount, selectCountRefusal} from './countThunks';
import {createDeltaBadge} from './createDeltaBadge';
import {useConfirmedWrite, type Feedback} from './useConfirmedWrite';

export interface CountRow extends Adjustment {
  item: Item;
}

export interface StockCount {
  reason: CountReason;
  reasonOptions: SelectOption<CountReason>[];
  setReason(reason: CountReason): void;
  rows: CountRow[];
  describeRow(row: CountRow): {
    stockQty: string;
    qty: string;
    badge: StatusBadge;
  };
  /** Returns the translated reason why item cannot be added, or null. */
  findRefusal(item: Item): string | null;
  scanCode(code: ScannedCode): ScanResult;
  removeItem(itemId: string): void;
  saveRows(): Promise<void>;
  discardRows(): Promise<void>;
  saveError: unknown;
}

const selectCountRows = createSelector(
  [selectCount, selectItemTable],
  ({reason, entriesByReason}, items) =>
    entriesByReason[reason].flatMap(entry => {
      const item = getRow(items, entry.itemId);
      return item ? [{...entry, item}] : [];
    }),
);

/** The lists of counted, damaged, expired and produced items. They are stored on the device until they are saved. */
export function useStockCount(feedback: Feedback): StockCount {
  const {t} = useTranslation(['stock', 'common']);
  const {formatQty} = useFormatters();
  const dispatch = useAppDispatch();
  const {getState} = useAppStore();
  const {reason, entriesByReason} = useAppSelector(selectCount);
  const rows = useAppSelector(selectCountRows);
  const {runWrite, error} = useConfirmedWrite(feedback);

  function findRefusal(item: Item): string | null {
    const refusal = selectCountRefusal(getState(), item);
    return refusal && t(`count.refusals.${refusal}`, {name: item.name});
  }

  function removeItems(itemIds: string[]): void {
    dispatch(countEntriesRemoved({reason, itemIds}));
  }

  return {
    reason,
    reasonOptions: COUNT_REASONS.map(value => {
      const label = t(`reasons.${value}`);
      const entryCount = entriesByReason[value].length;
      return {
        value,
        label: entryCount > 0 ? `${label} (${entryCount})` : label,
      };
    }),
    setReason: nextReason => dispatch(countReasonChanged(nextReason)),
    rows,
    describeRow: ({item: {stockQty, unit}, ...entry}) => ({
      stockQty: formatQty(getRecordedQty(entry) ?? stockQty, unit),
      qty: formatQty(getEnteredQty(entry), unit),
      badge: isZero(entry.delta)
        ? {label: t('count.matches'), tone: 'neutral'}
        : createDeltaBadge(entry.delta, unit),
    }),
    findRefusal,
    scanCode: code =>
      dispatch(
        handleItemScan(code, match => {
          const refusal = findRefusal(match.item);
          if (refusal) {
            return {status: 'rejected', message: refusal};
          }
          const {name, unit} = match.item;
          return {
            status: 'accepted',
            message: `${name}: ${formatQty(dispatch(addScanToCount(match)), unit)}`,
          };
        }),
      ),
    removeItem: itemId => removeItems([itemId]),
    saveRows: () =>
      runWrite(
        {
          title: t('count.saveTitle'),
          message: t('count.saveMessage', {
            count: rows.filter(row => !isZero(row.delta)).length,
          }),
          confirmLabel: t('common:actions.confirm'),
        },
        () => dispatch(saveCount()),
        t('adjust.saved'),
      ),
    discardRows: () =>
      runWrite(
        {
          title: t('count.discardTitle'),
          message: t('count.discardMessage'),
          confirmLabel: t('common:discard.confirm'),
          isDestructive: true,
        },
        () => removeItems(rows.map(row => row.itemId)),
        t('count.discarded'),
      ),
    saveError: error,
  };
}
