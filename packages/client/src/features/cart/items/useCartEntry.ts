import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {
  countMissingSerialNumbers,
  isMeasuredUnit,
} from '@counterfoil/domain/cart';
import type {ScannedItem} from '@counterfoil/domain/scanning';
import type {Item} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useAppStore} from '../../../store';
import {useFormatters} from '../../formatting';
import type {ScanResult} from '../../scanner';
import {
  addScannedCode,
  addScannedItem,
  type AddResult,
} from '../state/addToCart';
import {selectCart} from '../state/cartSlice';

interface CartEntry {
  addCode(code: ScannedCode): ScanResult;
  addItem(scannedItem: ScannedItem): ScanResult;
  /** Adds one unit of a counted item. For a measured item it calls askQty with the item's line, which it adds if needed. */
  pickItem(item: Item, askQty: (lineId: string) => void): ScanResult | null;
}

export function useCartEntry(): CartEntry {
  const {t} = useTranslation('billing');
  const {formatQty} = useFormatters();
  const {dispatch, getState} = useAppStore();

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

  function pickItem(
    item: Item,
    askQty: (lineId: string) => void,
  ): ScanResult | null {
    const findMeasuredLineId = (): string | undefined =>
      isMeasuredUnit(item.unit)
        ? selectCart(getState()).lines.find(
            line => line.itemId === item.id && !line.isWeighed && !line.pack,
          )?.id
        : undefined;
    const result = findMeasuredLineId() ? null : addItem({item, pack: null});
    const lineId = findMeasuredLineId();
    if (lineId) {
      askQty(lineId);
    }
    return result;
  }

  function addItem(scannedItem: ScannedItem): ScanResult {
    return describeResult(dispatch(addScannedItem(scannedItem)));
  }

  return {
    addCode: code => describeResult(dispatch(addScannedCode(code))),
    addItem,
    pickItem,
  };
}
