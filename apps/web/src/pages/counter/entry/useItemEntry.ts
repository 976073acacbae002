import {addItemToCart, useCartEntry} from '@counterfoil/client/features/cart';
import {
  reportScanResult,
  type ScanResult,
} from '@counterfoil/client/features/scanner';
import {useAppDispatch} from '@counterfoil/client/store';
import type {ScannedCode} from '@counterfoil/domain/barcodes';
import type {ScannedItem} from '@counterfoil/domain/scanning';
import type {Item} from '@counterfoil/domain/schemas';
import {useState} from 'react';
import {playErrorTone} from './playErrorTone';

export interface ItemEntry {
  /** The outcome of the latest scan or search selection. */
  result: ScanResult | undefined;
  /** Set when the latest code matched no item. */
  unknownCode: string | undefined;
  isCreatingItem: boolean;
  addCode(code: ScannedCode): void;
  addItem(scannedItem: ScannedItem): void;
  rejectCode(message: string): void;
  clearResult(): void;
  startItemCreation(): void;
  /** Adds createdItem, if there is one, to the bill. */
  finishItemCreation(createdItem?: Item): void;
}

export function useItemEntry(): ItemEntry {
  const dispatch = useAppDispatch();
  const {addCode, addItem} = useCartEntry();
  const [{result, code}, setLatestEntry] = useState<{
    result?: ScanResult;
    code?: ScannedCode;
  }>({});
  const [isCreatingItem, setIsCreatingItem] = useState(false);
  const clearResult = (): void => setLatestEntry({});

  function reportResult(nextResult: ScanResult, nextCode?: ScannedCode): void {
    setLatestEntry({result: nextResult, code: nextCode});
    if (nextResult.status !== 'accepted' && nextResult.status !== 'pending') {
      playErrorTone();
    }
  }

  return {
    result,
    unknownCode:
      result?.status === 'unknown'
        ? (result.itemCode ?? code?.value)
        : undefined,
    isCreatingItem,
    addCode: scannedCode =>
      reportScanResult(addCode(scannedCode), nextResult =>
        reportResult(nextResult, scannedCode),
      ),
    addItem: scannedItem => reportResult(addItem(scannedItem)),
    rejectCode: message => reportResult({status: 'rejected', message}),
    clearResult,
    startItemCreation: () => setIsCreatingItem(true),
    finishItemCreation(createdItem) {
      setIsCreatingItem(false);
      if (createdItem) {
        dispatch(addItemToCart(createdItem.id, code));
        clearResult();
      }
    },
  };
}
