import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {
  getItemCodeFromScan,
  type ScannedItem,
} from '@counterfoil/domain/scanning';
import type {AppThunk} from '../../store';
import {selectScannedItem, selectStore} from '../catalog';
import type {ScanResult} from '../scanner';

/** Passes the item of code to onMatch, or reports the code as unknown. */
export function handleItemScan<MatchResult extends ScanResult>(
  code: ScannedCode,
  onMatch: (match: ScannedItem) => MatchResult,
): AppThunk<MatchResult | ScanResult> {
  return (_dispatch, getState) => {
    const store = selectStore(getState());
    const match = selectScannedItem(getState(), code);
    return match
      ? onMatch(match)
      : {status: 'unknown', itemCode: getItemCodeFromScan(code.value, store)};
  };
}
