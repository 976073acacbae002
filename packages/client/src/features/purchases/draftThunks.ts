import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {
  createDraftLine,
  findMatchingLine,
  MAX_LINES_PER_PURCHASE,
  mergeDraftLines,
} from '@counterfoil/domain/purchases';
import {
  isValidSerialNumber,
  type ScannedItem,
} from '@counterfoil/domain/scanning';
import type {AppThunk, RootState} from '../../store';
import {selectItemById} from '../catalog';
import {handleItemScan, selectRatePercent} from '../items';
import type {ScanResult} from '../scanner';
import {
  draftLineSet,
  draftSerialNumberAdded,
  selectPurchaseDraft,
} from './draftSlice';

const IMEI_FORMAT = /^\d{15}$/;

export type EntryResult =
  | {status: 'accepted'; message: string; lineId: string}
  | {status: 'rejected'; message: string};

function selectSerialNumberRefusal(
  state: RootState,
  serialNumber: string,
): 'invalid' | 'repeated' | null {
  if (!isValidSerialNumber(serialNumber)) {
    return 'invalid';
  }
  return selectPurchaseDraft(state).lines.some(line =>
    line.serialNumbers.includes(serialNumber),
  )
    ? 'repeated'
    : null;
}

export function addSerialNumberToDraft(
  lineId: string,
  text: string,
): AppThunk<EntryResult> {
  return (dispatch, getState, {i18n}) => {
    const serialNumber = text.trim();
    const refusal = selectSerialNumberRefusal(getState(), serialNumber);
    if (refusal) {
      return {
        status: 'rejected',
        message: i18n.t(`purchases:serial.${refusal}`),
      };
    }
    dispatch(draftSerialNumberAdded({lineId, serialNumber}));
    return {
      status: 'accepted',
      message: i18n.t('purchases:serial.added', {serialNumber}),
      lineId,
    };
  };
}

/** Adds to the item's line, unless startsNewLine is set or there is none. */
export function addItemToDraft(
  match: ScannedItem,
  {startsNewLine = false} = {},
): AppThunk<EntryResult> {
  return (dispatch, getState, {createId, i18n}) => {
    const state = getState();
    const {item, pack, serialNumber} = match;
    const {header, lines} = selectPurchaseDraft(state);
    const refusal =
      serialNumber && selectSerialNumberRefusal(state, serialNumber);
    if (refusal) {
      return {
        status: 'rejected',
        message: i18n.t(`purchases:serial.${refusal}`),
      };
    }
    const added = createDraftLine(createId(), match, {
      taxPercent: selectRatePercent(state, item.taxRateId),
      costIncludesTax: header.costIncludesTax ?? false,
    });
    const existing = startsNewLine ? undefined : findMatchingLine(lines, added);
    if (!existing && lines.length >= MAX_LINES_PER_PURCHASE) {
      return {
        status: 'rejected',
        message: i18n.t('purchases:form.tooManyLines', {
          limit: MAX_LINES_PER_PURCHASE,
        }),
      };
    }
    const line = existing ? mergeDraftLines(existing, added) : added;
    dispatch(draftLineSet(line));
    return {
      status: 'accepted',
      message: `${item.name}: ${line.qty} ${pack?.unit ?? item.unit}`,
      lineId: line.id,
    };
  };
}

/** An IMEI that follows a serial-tracked item belongs to that item's line. */
export function scanIntoDraft(
  code: ScannedCode,
): AppThunk<EntryResult | ScanResult> {
  return (dispatch, getState) => {
    const result = dispatch(
      handleItemScan(code, match => dispatch(addItemToDraft(match))),
    );
    const state = getState();
    const {lines, latestLineId} = selectPurchaseDraft(state);
    const line = lines.find(({id}) => id === latestLineId);
    const expectsImei =
      selectItemById(state, line?.itemId)?.stockTracking === 'serial';
    return result.status === 'unknown' &&
      line &&
      expectsImei &&
      IMEI_FORMAT.test(code.value)
      ? dispatch(addSerialNumberToDraft(line.id, code.value))
      : result;
  };
}
