import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {getChargedTaxPercent} from '@counterfoil/domain/billing';
import {resolvePriceLabel} from '@counterfoil/domain/cart';
import {
  resolveScannedCode,
  type ScannedItem,
} from '@counterfoil/domain/scanning';
import type {RootState} from '../../store';
import {selectItemByCode} from './itemSelectors';
import {selectStore, selectTaxRateById} from './settingsSelectors';

/** Finds the item of a barcode, scale label or GS1 code, with the data that the code carries. */
export function selectScannedItem(
  state: RootState,
  code: ScannedCode,
): ScannedItem | null {
  const store = selectStore(state);
  const scanned =
    store &&
    resolveScannedCode(code, store, itemCode =>
      selectItemByCode(state, itemCode),
    );
  if (!scanned) {
    return null;
  }
  const ratePercent =
    selectTaxRateById(state, scanned.item.taxRateId)?.percent ?? '0';
  return resolvePriceLabel(scanned, getChargedTaxPercent(store, ratePercent));
}
