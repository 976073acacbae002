import {getLocalDate} from '@counterfoil/domain/dates';
import type {ShiftEntry} from '@counterfoil/domain/schemas';
import {summarizeShift, type ShiftDetail} from '@counterfoil/domain/shifts';
import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {selectStore, selectTimeZone} from '../catalog';
import {selectOpenShift, selectShiftRecords} from '../outbox';
import {selectMember} from '../session';

function selectShiftsEnabled(state: RootState): boolean {
  return selectStore(state)?.shiftsEnabled ?? false;
}

export function selectNeedsShift(state: RootState): boolean {
  return selectShiftsEnabled(state) && selectOpenShift(state) === null;
}

/** A shift that was open when the owner switched shifts off can still be closed. */
export function selectHasCashDrawer(state: RootState): boolean {
  return selectShiftsEnabled(state) || selectOpenShift(state) !== null;
}

function selectLatestOpeningEntry(state: RootState): ShiftEntry | undefined {
  return state.replica.data.installation.latestShift?.openingEntry;
}

/** Returns this device's open or last closed shift, from the records that the device holds. */
export const selectLatestShift = createSelector(
  [
    selectLatestOpeningEntry,
    (state: RootState) =>
      selectShiftRecords(state, selectLatestOpeningEntry(state)?.shiftId ?? ''),
    selectMember,
    selectTimeZone,
  ],
  (openingEntry, records, member, timeZone): ShiftDetail | null => {
    if (!openingEntry) {
      return null;
    }
    const {shiftId, counterId, createdAt, createdBy} = openingEntry;
    const {shiftEntries: entries, bills} = records;
    return {
      ...summarizeShift(records),
      id: shiftId,
      counterId,
      businessDate: getLocalDate(createdAt, timeZone),
      openedAt: createdAt,
      openedByEmail:
        member && member.userId === createdBy ? member.email : null,
      closedAt: entries.find(({kind}) => kind === 'close')?.createdAt ?? null,
      entries,
      cancelledBills: bills.filter(({status}) => status === 'cancelled'),
    };
  },
);
