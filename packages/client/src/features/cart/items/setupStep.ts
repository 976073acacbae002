import type {RootState} from '../../../store';
import {selectItemCount, selectTaxRates} from '../../catalog';
import {selectIsOwner} from '../../session';

export type SetupStep = 'taxRate' | 'item' | 'askOwner';

/** Returns what a new store needs before its first bill, or null once it has an item. */
export function selectSetupStep(state: RootState): SetupStep | null {
  if (selectItemCount(state) > 0) {
    return null;
  }
  if (!selectIsOwner(state)) {
    return 'askOwner';
  }
  return selectTaxRates(state).length === 0 ? 'taxRate' : 'item';
}
