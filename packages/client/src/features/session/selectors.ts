import type {
  Counter,
  CounterSeries,
  Member,
  Role,
} from '@counterfoil/domain/schemas';
import type {RootState} from '../../store';
import type {SignOutReason} from './sessionSlice';

export type SessionStage =
  'signedOut' | 'needsStore' | 'needsCounter' | 'ready';

export function selectEmail(state: RootState): string | null {
  return state.session.email;
}

export function selectMember(state: RootState): Member | null {
  return state.session.member;
}

export function selectRole(state: RootState): Role | null {
  return selectMember(state)?.role ?? null;
}

export function selectIsOwner(state: RootState): boolean {
  return selectRole(state) === 'owner';
}

export function selectSignOutReason(state: RootState): SignOutReason | null {
  return state.session.signOutReason;
}

export function selectCounterId(state: RootState): string | null {
  return state.replica.data.installation.counterId;
}

export function selectCurrentCounter(state: RootState): Counter | null {
  const {counters} = state.replica.data.settings;
  return counters.find(({id}) => id === selectCounterId(state)) ?? null;
}

export function selectSeries(state: RootState): CounterSeries | null {
  const {counterId, seriesByCounterId} = state.replica.data.installation;
  return counterId ? (seriesByCounterId[counterId] ?? null) : null;
}

export function selectSessionStage(state: RootState): SessionStage {
  if (selectEmail(state) === null) {
    return 'signedOut';
  }
  if (!selectMember(state)) {
    return 'needsStore';
  }
  return selectSeries(state) && selectCurrentCounter(state)?.active
    ? 'ready'
    : 'needsCounter';
}
