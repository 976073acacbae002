import type {SerialNumberHistory} from '@counterfoil/domain/cart';
import type {BillWithLines, CreditNote} from '@counterfoil/domain/schemas';
import {
  listCounterEvents,
  type SerialNumberEvent,
} from '@counterfoil/domain/stock';
import {
  createSlice,
  weakMapMemoize,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {sendRequest} from '../../../services';
import {registerSlice, type AppThunk, type RootState} from '../../../store';
import {selectLocalBills, selectPostedCreditNotes} from '../../outbox';
import {cartCleared} from './cartSlice';

const LOOKUP_TIMEOUT_MS = 5000;

interface SerialNumberLookup {
  serialNumber: string;
  /** Null until the server has answered. */
  serverEvents: SerialNumberEvent[] | null;
}

/** The lookups that were started for the open cart. */
const lookupsSlice = createSlice({
  name: 'serialNumberLookups',
  initialState: [] as SerialNumberLookup[],
  reducers: {
    lookupStarted: (lookups, {payload}: PayloadAction<string>) => [
      ...lookups.filter(({serialNumber}) => serialNumber !== payload),
      {serialNumber: payload, serverEvents: null},
    ],
    lookupAnswered: (lookups, {payload}: PayloadAction<SerialNumberLookup>) =>
      lookups.map(lookup =>
        lookup.serialNumber === payload.serialNumber ? payload : lookup,
      ),
  },
  extraReducers: builder => builder.addCase(cartCleared, () => []),
});

const {lookupStarted, lookupAnswered} = lookupsSlice.actions;
const selectLookups = registerSlice(lookupsSlice, 'memory');

export function selectSerialNumberLookup(
  state: RootState,
  serialNumber: string,
): SerialNumberLookup | undefined {
  return selectLookups(state).find(
    lookup => lookup.serialNumber === serialNumber,
  );
}

/** Never rejects: after a failure, the history stays incomplete. */
export function lookUpSerialNumber(
  serialNumber: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(lookupStarted(serialNumber));
    const serverEvents = await dispatch(
      sendRequest<{rows: SerialNumberEvent[]}>({
        url: '/serial-numbers',
        params: {serialNumber},
        timeout: LOOKUP_TIMEOUT_MS,
      }),
    ).then(
      ({rows}) => rows,
      () => null,
    );
    dispatch(lookupAnswered({serialNumber, serverEvents}));
  };
}

/** Sends one request at a time, and none for a serial number that the open cart has looked up. */
export function lookUpNewSerialNumbers(
  serialNumbers: readonly string[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const serialNumber of serialNumbers) {
      if (!selectSerialNumberLookup(getState(), serialNumber)) {
        await dispatch(lookUpSerialNumber(serialNumber));
      }
    }
  };
}

/** The server does not know of the device's unsynced sales, returns and cancellations. */
const mergeHistory = weakMapMemoize(
  (
    bills: readonly BillWithLines[],
    creditNotes: readonly CreditNote[],
    serverEvents: SerialNumberEvent[] | null,
    serialNumber: string,
  ): SerialNumberHistory => {
    const syncedEvents = (serverEvents ?? []).filter(
      ({documentId}) =>
        bills.find(({id}) => id === documentId)?.status !== 'cancelled',
    );
    const unsyncedEvents = listCounterEvents(
      serialNumber,
      bills,
      creditNotes,
    ).filter(
      ({documentId, documentNo}) =>
        !syncedEvents.some(
          event =>
            event.documentId === documentId && event.documentNo === documentNo,
        ),
    );
    return {
      events: [...syncedEvents, ...unsyncedEvents],
      isComplete: serverEvents !== null,
    };
  },
);

export function selectSerialNumberHistory(
  state: RootState,
  serialNumber: string,
): SerialNumberHistory {
  return mergeHistory(
    selectLocalBills(state),
    selectPostedCreditNotes(state),
    selectSerialNumberLookup(state, serialNumber)?.serverEvents ?? null,
    serialNumber,
  );
}
