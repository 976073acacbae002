import {
  listCounterEvents,
  type SerialNumberEvent,
} from '@counterfoil/domain/stock';
import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {useAppSelector} from '../../store';
import {selectIsOnline} from '../../sync';
import {selectLocalBills, selectPostedCreditNotes} from '../outbox';
import {stockApi} from './stockApi';

export interface SerialNumberEvents {
  /** Oldest first. Undefined while loading. */
  events: SerialNumberEvent[] | undefined;
  /** True when the server did not answer, so events come from the device's recent bills and returns. */
  isDeviceOnly: boolean;
  /** Undefined while offline. */
  retry: (() => void) | undefined;
}

export function useSerialNumberEvents(
  serialNumber: string | undefined,
): SerialNumberEvents {
  const isOnline = useAppSelector(selectIsOnline);
  const bills = useAppSelector(selectLocalBills);
  const creditNotes = useAppSelector(selectPostedCreditNotes);
  const {currentData, isError, refetch} =
    stockApi.useListSerialNumberEventsQuery(
      isOnline && serialNumber ? serialNumber : skipToken,
    );
  const deviceEvents = useMemo(
    () =>
      serialNumber ? listCounterEvents(serialNumber, bills, creditNotes) : [],
    [serialNumber, bills, creditNotes],
  );
  const isDeviceOnly = !isOnline || isError;
  return {
    events: isDeviceOnly || !serialNumber ? deviceEvents : currentData?.rows,
    isDeviceOnly,
    retry: isError ? () => void refetch() : undefined,
  };
}
