import {isValidGtin, type ScannedCode} from '@counterfoil/domain/barcodes';
import {hasCapability} from '@counterfoil/domain/capabilities';
import {findSerialNumberWarning} from '@counterfoil/domain/cart';
import {getItemCodeFromScan, isValidImei} from '@counterfoil/domain/scanning';
import type {AppThunk, RootState} from '../../../store';
import {selectIsOnline} from '../../../sync';
import {selectItemById, selectScannedItem, selectStore} from '../../catalog';
import {
  addScannedItem,
  addSerialNumber,
  findSerialNumberError,
  selectLinesMissingSerialNumbers,
  type AddResult,
} from './addScannedItem';
import {
  lookUpSerialNumber,
  selectSerialNumberHistory,
  selectSerialNumberLookup,
} from './serialNumberLookups';

const SERIAL_NUMBER_PATTERN = /^(?=.*\d)[a-z\d/-]{5,40}$/i;

/** Null unless result added serialNumber and its history gives a warning. */
function selectWarningResult(
  state: RootState,
  result: AddResult,
  serialNumber: string,
): AddResult | null {
  if (!('line' in result)) {
    return null;
  }
  const {line} = result;
  const history = selectSerialNumberHistory(state, serialNumber);
  const warning = findSerialNumberWarning(line.itemId, history);
  const lastEvent = history.events.at(-1);
  return warning && {code: 'addedWithWarning', line, warning, lastEvent};
}

/** Checks a serial number that result added: against the server in the background or, offline, against the device. */
function verifySerialNumber(
  result: AddResult,
  serialNumber: string,
): AppThunk<AddResult> {
  return (dispatch, getState) => {
    const findWarning = (): AddResult | null =>
      selectWarningResult(getState(), result, serialNumber);
    const canLookUp = 'line' in result && selectIsOnline(getState());
    return canLookUp
      ? {
          ...result,
          update: dispatch(lookUpSerialNumber(serialNumber)).then(
            () =>
              (selectSerialNumberLookup(getState(), serialNumber) &&
                findWarning()) ??
              null,
          ),
        }
      : (findWarning() ?? result);
  };
}

function addItemFromHistory(serialNumber: string): AppThunk<AddResult> {
  return (dispatch, getState) => {
    const {events, isComplete} = selectSerialNumberHistory(
      getState(),
      serialNumber,
    );
    const lastEvent = events.at(-1);
    const item = lastEvent && selectItemById(getState(), lastEvent.itemId);
    if (item) {
      const result = dispatch(addScannedItem({item, pack: null, serialNumber}));
      return selectWarningResult(getState(), result, serialNumber) ?? result;
    }
    return isValidImei(serialNumber)
      ? {code: isComplete ? 'imeiNotFound' : 'lookupFailed'}
      : {code: 'unknown', itemCode: serialNumber};
  };
}

/** Returns at once. An answer that arrives after the cart was completed, held or cleared adds nothing. */
function addItemBySerialNumber(serialNumber: string): AppThunk<AddResult> {
  return (dispatch, getState) =>
    selectIsOnline(getState())
      ? {
          code: 'lookingUp',
          update: dispatch(lookUpSerialNumber(serialNumber)).then(() =>
            selectSerialNumberLookup(getState(), serialNumber)
              ? dispatch(addItemFromHistory(serialNumber))
              : {code: 'lookupOutdated'},
          ),
        }
      : dispatch(addItemFromHistory(serialNumber));
}

/** Unless text is a product barcode, it is a serial number: of the line that needs one, or else of an item to find. */
function addUnmatchedCode(text: string): AppThunk<AddResult> {
  return (dispatch, getState) => {
    const store = selectStore(getState());
    const isSerialNumber =
      store &&
      hasCapability(store, 'serialNumbers') &&
      SERIAL_NUMBER_PATTERN.test(text) &&
      !isValidGtin(text);
    if (!isSerialNumber) {
      return {code: 'unknown', itemCode: getItemCodeFromScan(text, store)};
    }
    const [line] = selectLinesMissingSerialNumbers(getState());
    return (
      findSerialNumberError(getState(), text) ??
      dispatch(
        line
          ? verifySerialNumber(dispatch(addSerialNumber(line, text)), text)
          : addItemBySerialNumber(text),
      )
    );
  };
}

export function addScannedCode(code: ScannedCode): AppThunk<AddResult> {
  return (dispatch, getState) => {
    const scannedItem = selectScannedItem(getState(), code);
    if (!scannedItem) {
      return dispatch(addUnmatchedCode(code.value.trim()));
    }
    const result = dispatch(addScannedItem(scannedItem));
    return scannedItem.serialNumber
      ? dispatch(verifySerialNumber(result, scannedItem.serialNumber))
      : result;
  };
}

/** When code resolves to the item, its weight, batch or serial number goes on the line. */
export function addItemToCart(
  itemId: string,
  code?: ScannedCode,
): AppThunk<AddResult> {
  return (dispatch, getState) => {
    const scannedItem = code && selectScannedItem(getState(), code);
    if (scannedItem?.item.id === itemId) {
      return dispatch(addScannedItem(scannedItem));
    }
    const item = selectItemById(getState(), itemId);
    return item
      ? dispatch(addScannedItem({item, pack: null}))
      : {code: 'unknown'};
  };
}
