import {listLedgerEntries} from '@counterfoil/domain/credit';
import {createSelector} from '@reduxjs/toolkit';
import {getOutboxIndex, getRow, isUnsynced} from '../../replica';
import type {RootState} from '../../store';
import {selectTimeZone} from '../catalog';
import {
  selectLocalBills,
  selectPostedCreditNotes,
  selectLocalCustomerEntries,
} from '../outbox';

/** Returns the entries that this device holds, newest first. They have no running balance, because others are missing. */
export const selectLocalLedger = createSelector(
  [
    selectLocalBills,
    selectPostedCreditNotes,
    selectLocalCustomerEntries,
    (state: RootState) => state.replica.customers,
    selectTimeZone,
    (_state: RootState, customerId: string) => customerId,
  ],
  (bills, creditNotes, customerEntries, customers, timeZone, id) => {
    const isOfCustomer = ({
      customerId,
    }: {
      customerId?: string | null;
    }): boolean =>
      customerId != null &&
      (getRow(customers, customerId)?.mergedIntoId ?? customerId) === id;
    return listLedgerEntries(
      {
        bills: bills.filter(isOfCustomer),
        creditNotes: creditNotes.filter(isOfCustomer),
        customerEntries: customerEntries.filter(isOfCustomer),
      },
      timeZone,
    );
  },
);

export function selectHasUnsyncedRecords(
  state: RootState,
  customerId: string,
): boolean {
  const {entriesByCustomerId} = getOutboxIndex(state.replica.data.outbox);
  return entriesByCustomerId.get(customerId)?.some(isUnsynced) ?? false;
}
