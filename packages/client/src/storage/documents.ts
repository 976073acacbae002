import type {UnknownAction} from '@reduxjs/toolkit';
import {preferencesLoaded} from '../features/preferences/preferencesSlice';
import {sessionLoaded} from '../features/session/sessionSlice';
import {
  createReplicaData,
  createTable,
  replicaLoaded,
  UNCLAIMED_INSTALLATION,
  type ReplicaData,
} from '../replica';
import {slicesLoaded, type SliceStates} from '../store/registeredSlices';
import type {RootState} from '../store/types';
import {clockCorrected} from '../sync/syncSlice';

export interface DeviceFields extends Pick<
  RootState,
  'session' | 'preferences'
> {
  clockOffsetMs: number;
  slices: SliceStates;
}

export interface StoreFields extends ReplicaData {
  slices: SliceStates;
}

export function selectDeviceFields(state: RootState): DeviceFields {
  return {
    session: state.session,
    preferences: state.preferences,
    clockOffsetMs: state.sync.clockOffsetMs,
    slices: state.slices.device,
  };
}

export function selectStoreFields(state: RootState): StoreFields {
  return {...state.replica.data, slices: state.slices.store};
}

export function createDeviceLoadActions(
  state: RootState,
  storedFields: Partial<DeviceFields>,
): UnknownAction[] {
  const fields = {...selectDeviceFields(state), ...storedFields};
  return [
    sessionLoaded(fields.session),
    preferencesLoaded(fields.preferences),
    clockCorrected(fields.clockOffsetMs),
    slicesLoaded({device: fields.slices}),
  ];
}

export function createStoreLoadActions(
  {session, boot}: RootState,
  {slices = {}, ...storedData}: Partial<StoreFields>,
): UnknownAction[] {
  const data = {...createReplicaData(), ...storedData};
  // The phone that this state was copied from may still issue numbers in its series.
  if (data.installation.deviceMarker !== session.deviceMarker) {
    data.installation = UNCLAIMED_INSTALLATION;
  }
  // The writer tab syncs the outbox, so a copy in this tab would count its moves twice.
  if (!boot.isWriter) {
    data.outbox = createTable();
  }
  return [
    replicaLoaded({storeId: session.member?.storeId ?? null, data}),
    slicesLoaded({store: slices, memory: {}}),
  ];
}
