import {
  countMissingSerialNumbers,
  type CartLine,
  type PricedLine,
  type SerialNumberWarning,
} from '@counterfoil/domain/cart';
import {getLocalDate, type IsoDate} from '@counterfoil/domain/dates';
import {isPositive} from '@counterfoil/domain/money';
import {
  isValidSerialNumber,
  type ScannedItem,
} from '@counterfoil/domain/scanning';
import {MAX_LINES_PER_BILL} from '@counterfoil/domain/schemas';
import type {SerialNumberEvent} from '@counterfoil/domain/stock';
import type {AppThunk, RootState} from '../../../store';
import {selectStore} from '../../catalog';
import {getCurrentTime} from '../../session';
import {selectCartLinesNewestFirst} from './cartSelectors';
import {lineAdded, lineReplaced, selectCart} from './cartSlice';

type AddOutcome =
  | {code: 'added' | 'serialNumberAdded'; line: PricedLine}
  | {
      code: 'addedWithWarning';
      line: PricedLine;
      warning: SerialNumberWarning;
      lastEvent: SerialNumberEvent | undefined;
    }
  | {code: 'unknown'; itemCode?: string}
  | {
      code:
        | 'inactive'
        | 'emptyLabel'
        | 'tooManyLines'
        | 'invalidImei'
        | 'duplicateSerialNumber'
        | 'lookingUp'
        | 'lookupFailed'
        | 'lookupOutdated'
        | 'imeiNotFound';
    };

export type AddResult = AddOutcome & {
  /** Resolves after a serial number lookup, to null when the outcome stands. */
  update?: Promise<AddResult | null>;
};

export function getToday(): AppThunk<IsoDate> {
  return (dispatch, getState) =>
    getLocalDate(
      dispatch(getCurrentTime()),
      selectStore(getState())?.timeZone ?? 'UTC',
    );
}

export function findSerialNumberError(
  state: RootState,
  serialNumber: string,
): AddResult | null {
  if (!isValidSerialNumber(serialNumber)) {
    return {code: 'invalidImei'};
  }
  return selectCart(state).lines.some(line =>
    line.serialNumbers?.includes(serialNumber),
  )
    ? {code: 'duplicateSerialNumber'}
    : null;
}

export function selectLinesMissingSerialNumbers(
  state: RootState,
): PricedLine[] {
  return selectCartLinesNewestFirst(state).filter(
    line => countMissingSerialNumbers(line) > 0,
  );
}

export function addSerialNumber(
  line: PricedLine,
  serialNumber: string,
): AppThunk<AddResult> {
  return dispatch => {
    dispatch(
      lineReplaced({
        ...line.cartLine,
        serialNumbers: [...(line.serialNumbers ?? []), serialNumber],
      }),
    );
    return {code: 'serialNumberAdded', line};
  };
}

export function addScannedItem({
  item,
  pack,
  qty,
  labelPrice,
  batch,
  serialNumber,
}: ScannedItem): AppThunk<AddResult> {
  return (dispatch, getState, {createId}) => {
    const state = getState();
    if (!item.active) {
      return {code: 'inactive'};
    }
    if (serialNumber) {
      const error = findSerialNumberError(state, serialNumber);
      if (error) {
        return error;
      }
      const openLine = selectLinesMissingSerialNumbers(state).find(
        ({itemId}) => itemId === item.id,
      );
      if (openLine) {
        return dispatch(addSerialNumber(openLine, serialNumber));
      }
    }
    if (selectCart(state).lines.length >= MAX_LINES_PER_BILL) {
      return {code: 'tooManyLines'};
    }
    const line: CartLine = {
      id: createId(),
      itemId: item.id,
      qty: qty ?? '1',
      pack: pack ? {unit: pack.unit, size: pack.size} : undefined,
      batch,
      serialNumbers: serialNumber ? [serialNumber] : undefined,
      isWeighed: qty !== undefined,
      labelPrice,
    };

    if (!isPositive(line.qty)) {
      return {code: 'emptyLabel'};
    }
    dispatch(lineAdded({line, today: dispatch(getToday())}));
    const [addedLine] = selectCartLinesNewestFirst(getState());
    return addedLine?.itemId === item.id
      ? {code: 'added', line: addedLine}
      : {code: 'unknown'};
  };
}
