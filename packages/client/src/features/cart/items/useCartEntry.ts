import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {
  countMissingSerialNumbers,
  isMeasuredUnit,
  type CartLine,
} from '@counterfoil/domain/cart';
import type {ScannedItem} from '@counterfoil/domain/scanning';
import type {Item} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useAppStore} from '../../../store';
import {useFormatters} from '../../formatting';
import type {ScanResult} from '../../scanner';
import {addScannedItem, type AddResult} from '../state/addScannedItem';
import {addScannedCode} from '../state/addToCart';
import {selectCart} from '../state/cartSlice';

type AskQty = (lineId: string, addedLine?: CartLine) => void;

interface CartEntry {
  addCode(code: ScannedCode): ScanResult;
  addItem(scannedItem: ScannedItem): ScanResult;
  /** Adds one unit of a counted item. For a measured item it calls askQty with the item's line, which it adds if needed. */
  pickItem(item: Item, askQty: AskQty): ScanResult | null;
}

export function useCartEntry(): CartEntry {
  const {t} = useTranslation('billing');
  const {formatQty} = useFormatters();
  const {dispatch, getState} = useAppStore();

  function describeResult(result: AddResult): ScanResult {
    return {
      ...describeOutcome(result),
      update: result.update?.then(update => update && describeResult(update)),
    };
  }

  function describeOutcome(result: AddResult): ScanResult {
    if (result.code === 'addedWithWarning') {
      const {line, warning, lastEvent} = result;
      return {
        status: 'warning',
        message: t(`serialNumberWarnings.${warning}`, {
          name: line.name,
          billNo: lastEvent?.documentNo,
          otherName: lastEvent?.itemName,
        }),
      };
    }
    if ('line' in result && result.line.warnings.includes('expiredBatch')) {
      return {
        status: 'warning',
        message: t('scan.expiredBatch', {name: result.line.name}),
      };
    }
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
      : {
          status: result.code === 'lookingUp' ? 'pending' : 'rejected',
          message: t(`scan.${result.code}`),
        };
  }

  function pickItem(item: Item, askQty: AskQty): ScanResult | null {
    const findMeasuredLine = (): CartLine | undefined =>
      isMeasuredUnit(item.unit)
        ? selectCart(getState()).lines.find(
            line => line.itemId === item.id && !line.isWeighed && !line.pack,
          )
        : undefined;
    const result = findMeasuredLine() ? null : addItem({item, pack: null});
    const line = findMeasuredLine();
    if (line) {
      askQty(line.id, result ? line : undefined);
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
