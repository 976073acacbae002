import type {ScannedCode} from '@counterfoil/domain/barcodes';
import type {DraftLine} from '@counterfoil/domain/purchases';
import type {Item} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../store';
import {useFormatters, type LabeledValue} from '../formatting';
import type {ScanResult} from '../scanner';
import {selectPurchaseDraft} from './draftSlice';
import {addItemToDraft, scanIntoDraft, type EntryResult} from './draftThunks';
import {selectDraftTotals} from './draftTotals';

interface PurchaseEntry {
  lines: DraftLine[];
  /** The line count and the running total. */
  summary: LabeledValue;
  addItem(item: Item): EntryResult;
  scanCode(code: ScannedCode): EntryResult | ScanResult;
}

/** Adds items to the purchase in progress, which is stored on the device until it is saved. */
export function usePurchaseEntry(): PurchaseEntry {
  const {t} = useTranslation('purchases');
  const {formatMoney} = useFormatters();
  const dispatch = useAppDispatch();
  const lines = useAppSelector(state => selectPurchaseDraft(state).lines);
  const total = useAppSelector(state => selectDraftTotals(state).total);
  return {
    lines,
    summary: {
      label: t('form.lineCount', {count: lines.length}),
      value: formatMoney(total),
      isTotal: true,
    },
    // Choosing a batch-tracked item again is how a second batch is entered.
    addItem: item =>
      dispatch(
        addItemToDraft(
          {item, pack: null},
          {startsNewLine: item.stockTracking === 'batch'},
        ),
      ),
    scanCode: code => dispatch(scanIntoDraft(code)),
  };
}
