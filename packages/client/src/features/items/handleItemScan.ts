import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {
  getItemCodeFromScan,
  resolveScannedCode,
  type ScannedItem,
} from '@counterfoil/domain/scanning';
import type {AppThunk} from '../../store';
import {selectItemByCode, selectStore} from '../catalog';
import type {ScanResult} from '../scanner';

/** Passes the item of code to onMatch, or reports the code as unknown. */
export function handleItemScan(
  code: ScannedCode,
  onMatch: (match: ScannedItem) => ScanResult,
): AppThunk<ScanResult> {
  return (_dispatch, getState) => {
    const store = selectStore(getState());
    const match =
      store &&
      resolveScannedCode(code, store, candidate =>
        selectItemByCode(getState(), candidate),
      );
    return match
      ? onMatch(match)
      : {status: 'unknown', itemCode: getItemCodeFromScan(code.value, store)};
  };
}
