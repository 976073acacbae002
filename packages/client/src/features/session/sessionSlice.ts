import type {Member} from '@counterfoil/domain/schemas';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type SignOutReason = 'expired' | 'removed';

export interface SessionState {
  /** Null while signed out. */
  email: string | null;
  /** Null while signed out, and for a user without a store. */
  member: Member | null;
  /** Null unless the server ended the last session. */
  signOutReason: SignOutReason | null;
  /** True from a sign-out until the refresh token has been revoked. */
  isLogoutPending: boolean;
  /** Also kept in the SecretStore. The two differ when this state was restored onto another device. */
  deviceMarker: string | null;
}

const initialState: SessionState = {
  email: null,
  member: null,
  signOutReason: null,
  isLogoutPending: false,
  deviceMarker: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionLoaded: (_state, {payload}: PayloadAction<SessionState>) => payload,
    signedIn: (
      {deviceMarker},
      {payload}: PayloadAction<{email: string; member: Member | null}>,
    ) => ({...initialState, ...payload, deviceMarker}),
    signedOut: (
      {deviceMarker},
      {payload}: PayloadAction<SignOutReason | null>,
    ) => ({
      ...initialState,
      signOutReason: payload,
      isLogoutPending: true,
      deviceMarker,
    }),
    logoutCompleted(state) {
      state.isLogoutPending = false;
    },
    deviceMarked: (_state, {payload}: PayloadAction<string>) => ({
      ...initialState,
      deviceMarker: payload,
    }),
  },
});

export const {
  sessionLoaded,
  signedIn,
  signedOut,
  logoutCompleted,
  deviceMarked,
} = sessionSlice.actions;
