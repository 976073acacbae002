import type {RootState} from '../../../store';
import {
  selectCounters,
  selectItemCount,
  selectStore,
  selectTaxRates,
} from '../../catalog';
import {selectLocalBills} from '../../outbox';
import {selectIsOwner, selectSeries} from '../../session';

export type SetupStep = 'taxRate' | 'item' | 'bill' | 'askOwner';

/** True while this device holds the first series of the store's only counter, and has not used it. */
function selectIsFirstBill(state: RootState): boolean {
  const [counter, secondCounter] = selectCounters(state);
  const series = selectSeries(state);
  return (
    !secondCounter &&
    series?.counterCode === counter?.code &&
    series?.nextBillSeq === selectStore(state)?.nextBillSeq &&
    selectLocalBills(state).length === 0
  );
}

/** Returns a new store's next step, or null when it needs no guidance. */
export function selectSetupStep(state: RootState): SetupStep | null {
  const hasItems = selectItemCount(state) > 0;
  if (!selectIsOwner(state)) {
    return hasItems ? null : 'askOwner';
  }
  if (hasItems) {
    return selectIsFirstBill(state) ? 'bill' : null;
  }
  return selectTaxRates(state).length === 0 ? 'taxRate' : 'item';
}
