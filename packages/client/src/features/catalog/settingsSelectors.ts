import type {Counter, Store, TaxRate} from '@counterfoil/domain/schemas';
import {createSelector} from '@reduxjs/toolkit';
import {useAppSelector, type RootState} from '../../store';

/** Null before the first pull. */
export function selectStore(state: RootState): Store | null {
  return state.replica.data.settings.store;
}

export function selectIsCatalogLoaded(state: RootState): boolean {
  return selectStore(state) !== null;
}

export function selectTimeZone(state: RootState): string {
  return selectStore(state)?.timeZone ?? 'UTC';
}

/** For screens that render only after the first pull. A screen that is leaving after a sign-out keeps the last store. */
export function useCurrentStore(): Store {
  const store = useAppSelector(
    selectStore,
    (previous, next) => next === null || previous === next,
  );
  if (!store) {
    throw new Error(
      'useCurrentStore requires selectIsCatalogLoaded to be true',
    );
  }
  return store;
}

export function selectCounters(state: RootState): Counter[] {
  return state.replica.data.settings.counters;
}

export const selectActiveCounters = createSelector([selectCounters], counters =>
  counters.filter(counter => counter.active),
);

export function selectTaxRates(state: RootState): TaxRate[] {
  return state.replica.data.settings.taxRates;
}

export function selectTaxRateById(
  state: RootState,
  taxRateId: string,
): TaxRate | undefined {
  return selectTaxRates(state).find(({id}) => id === taxRateId);
}

export function selectNoticeCount(state: RootState): number {
  return state.replica.data.settings.noticeCount;
}
