import {
  customerEntrySchema,
  getUndonePaymentId,
  shiftEntrySchema,
  type CustomerEntry,
  type SettlementKind,
  type SettlementMode,
  type ShiftEntry,
} from '@counterfoil/domain/schemas';
import {ClientError} from '../../services';
import type {AppThunk} from '../../store';
import {getCounterFields} from './counterRecords';
import {parseRow, queueRecords} from './queueRecords';
import {
  selectHasLocalUndo,
  selectOpenShift,
  selectRecordById,
} from './recordSelectors';

type EntryDraft = {id?: string} & Pick<ShiftEntry, 'amount' | 'note'>;

export type CustomerEntryDraft = EntryDraft &
  Pick<CustomerEntry, 'customerId'> &
  (
    | {kind: 'opening'}
    | {kind: SettlementKind; paymentMode: SettlementMode; paymentId?: string}
  );

export type ShiftEntryDraft = EntryDraft & Pick<ShiftEntry, 'kind'>;

/** A repeated draft.id resolves to the first entry. */
export function addCustomerEntry(
  draft: CustomerEntryDraft,
): AppThunk<Promise<CustomerEntry>> {
  return queueRecords(transaction => {
    const held = selectRecordById(transaction.state, 'customerEntry', draft.id);
    if (held) {
      return held;
    }
    const row = parseRow(customerEntrySchema, {
      ...draft,
      ...getCounterFields(transaction),
      id: draft.id ?? transaction.createId(),
    });
    const paymentId = getUndonePaymentId(row);
    if (paymentId && selectHasLocalUndo(transaction.state, paymentId)) {
      throw new ClientError(
        'PAYMENT_UNDONE',
        `Payment ${paymentId} is already undone`,
      );
    }
    transaction.records.push({kind: 'customerEntry', row});
    return row;
  });
}

/** "open" starts a shift and "close" ends it. A repeated draft.id resolves to the first entry. */
export function addShiftEntry(
  draft: ShiftEntryDraft,
): AppThunk<Promise<ShiftEntry>> {
  return queueRecords(transaction => {
    const {state, createId} = transaction;
    const held = selectRecordById(state, 'shiftEntry', draft.id);
    if (held) {
      return held;
    }
    const openingEntry = selectOpenShift(state);
    if (openingEntry && draft.kind === 'open') {
      throw new ClientError('SHIFT_OPEN', 'A shift is already open');
    }
    if (!openingEntry && draft.kind !== 'open') {
      throw new ClientError('NO_SHIFT', `"${draft.kind}" needs an open shift`);
    }
    const row = parseRow(shiftEntrySchema, {
      ...draft,
      ...getCounterFields(transaction),
      id: draft.id ?? createId(),
      shiftId: openingEntry?.shiftId ?? createId(),
    });
    transaction.records.push({kind: 'shiftEntry', row});
    transaction.installation = {
      ...transaction.installation,
      latestShift: {
        openingEntry: openingEntry ?? row,
        isOpen: row.kind !== 'close',
      },
    };
    return row;
  });
}
