import type {AppThunk} from '../../store';
import {selectEmail} from './selectors';
import {logoutCompleted, signedOut, type SignOutReason} from './sessionSlice';

/** Revokes the refresh token of a session that has ended. After a failure, it stays pending for the next reconnect or start. */
export function completeLogout(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {authenticator}) => {
    if (getState().session.isLogoutPending) {
      await authenticator.revokeRefreshToken().then(
        () => dispatch(logoutCompleted()),
        () => undefined,
      );
    }
  };
}

export function endSession(
  reason: SignOutReason | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {authenticator, persistence, tabs}) => {
    if (selectEmail(getState()) === null) {
      return;
    }
    await persistence.changeSession(signedOut(reason));
    authenticator.resetSession();
    tabs?.announceSessionChange();
    void dispatch(completeLogout());
  };
}

/** Works offline. The store's unsynced rows stay in storage for its next member to sign in. */
export function signOut(): AppThunk<Promise<void>> {
  return endSession(null);
}
