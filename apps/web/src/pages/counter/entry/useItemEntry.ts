import {addItemToCart, useCartEntry} from '@counterfoil/client/features/cart';
import {
  reportScanResult,
  type ScanResult,
} from '@counterfoil/client/features/scanner';
import {useAppDispatch} from '@counterfoil/client/store';
import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {
  classifyQuery,
  type NewItemFields,
  type ScannedItem,
} from '@counterfoil/domain/scanning';
import type {Item} from '@counterfoil/domain/schemas';
import {useState} from 'react';
import {useStableCallback} from '../../../hooks/useStableCallback';
import {playErrorTone} from './playErrorTone';

interface CodeSource {
  code: ScannedCode;
  isTyped: boolean;
}

export interface ItemEntry {
  /** The outcome of the latest scan or search selection. */
  result: ScanResult | undefined;
  /** Set when the latest code matched no item. */
  unknownCode: string | undefined;
  isCreatingItem: boolean;
  newItemFields: NewItemFields;
  addCode(code: ScannedCode): void;
  /** Looks typed text up as a code. */
  submitQuery(query: string): void;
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
  const [{result, code, isTyped}, setLatestEntry] = useState<
    Partial<CodeSource & {result: ScanResult}>
  >({});
  const [isCreatingItem, setIsCreatingItem] = useState(false);
  const clearResult = (): void => setLatestEntry({});

  function reportResult(nextResult: ScanResult, source?: CodeSource): void {
    setLatestEntry({result: nextResult, ...source});
    if (nextResult.status !== 'accepted' && nextResult.status !== 'pending') {
      playErrorTone();
    }
  }

  function enterCode(source: CodeSource): void {
    reportScanResult(addCode(source.code), nextResult =>
      reportResult(nextResult, source),
    );
  }

  const unknownCode =
    result?.status === 'unknown' ? (result.itemCode ?? code?.value) : undefined;
  return {
    result,
    unknownCode,
    isCreatingItem,
    newItemFields:
      unknownCode && isTyped ? classifyQuery(unknownCode) : {code: unknownCode},
    addCode: scannedCode => enterCode({code: scannedCode, isTyped: false}),
    submitQuery: useStableCallback(value =>
      enterCode({code: {value, symbology: 'unknown'}, isTyped: true}),
    ),
    addItem: useStableCallback(scannedItem =>
      reportResult(addItem(scannedItem)),
    ),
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
