import type {
  CreateStoreRequest,
  CreateStoreResponse,
  Member,
} from '@counterfoil/domain/schemas';
import {shallowEqual} from 'react-redux';
import type {AppThunk} from '../../store';
import {selectEmail, selectMember} from './selectors';
import {signedIn} from './sessionSlice';
import {endSession} from './signOut';

function startSession(
  email: string,
  member: Member | null,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {persistence, tabs}) => {
    await persistence.changeSession(signedIn({email, member}));
    tabs?.announceSessionChange();
  };
}

export function requestCode(email: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {authenticator}) =>
    authenticator.requestCode(email);
}

export function verifyCode({
  email,
  code,
}: {
  email: string;
  code: string;
}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {authenticator}) => {
    const {member} = await authenticator.verifyCode(email, code);
    await dispatch(startSession(member?.email ?? email, member));
  };
}

export function createStore(
  request: CreateStoreRequest,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {authenticator, http, syncLoop}) => {
    try {
      const {data} = await http.post<CreateStoreResponse>(
        '/stores',
        request,
        authenticator.getTransportConfig(),
      );
      await authenticator.saveTokens(data);
      await dispatch(startSession(data.member.email, data.member));
    } catch (error) {
      // If the store was created and only the response was lost, a refresh returns the new membership.
      await authenticator.getAccessToken(await authenticator.getAccessToken());
      if (!selectMember(getState())) {
        throw error;
      }
    }
    await syncLoop.runSync();
  };
}

/** Applies the membership that the server reports. Leaving the session's store ends the session. */
export function updateMember(member: Member | null): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const currentMember = selectMember(getState());
    if (
      selectEmail(getState()) === null ||
      shallowEqual(member, currentMember)
    ) {
      return;
    }
    if (
      !member ||
      (currentMember && currentMember.storeId !== member.storeId)
    ) {
      await dispatch(endSession('removed'));
    } else {
      await dispatch(startSession(member.email, member));
    }
  };
}
