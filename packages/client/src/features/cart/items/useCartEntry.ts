import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {countMissingSerialNumbers} from '@counterfoil/domain/cart';
import type {ScannedItem} from '@counterfoil/domain/scanning';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../../store';
import {useFormatters} from '../../formatting';
import type {ScanResult} from '../../scanner';
import {
  addScannedCode,
  addScannedItem,
  type AddResult,
} from '../state/addToCart';

interface CartEntry {
  addCode(code: ScannedCode): ScanResult;
  addItem(scannedItem: ScannedItem): ScanResult;
}

export function useCartEntry(): CartEntry {
  const {t} = useTranslation('billing');
  const {formatQty} = useFormatters();
  const dispatch = useAppDispatch();

  function describeResult(result: AddResult): ScanResult {
    if ('line' in result) {
      const {code, line} = result;
      const key =
        code === 'added' && countMissingSerialNumbers(line) > 0
          ? 'needsSerialNumber'
          : code;
      return {
        status: 'accepted',
        message: t(`scan.${key}`, {
          name: line.name,
          qty: formatQty(line.qty, line.unit),
        }),
      };
    }
    return result.code === 'unknown'
      ? {status: 'unknown', itemCode: result.itemCode}
      : {status: 'rejected', message: t(`scan.${result.code}`)};
  }

  return {
    addCode: code => describeResult(dispatch(addScannedCode(code))),
    addItem: scannedItem =>
      describeResult(dispatch(addScannedItem(scannedItem))),
  };
}
