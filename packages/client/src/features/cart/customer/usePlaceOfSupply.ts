import {canChargeTax} from '@counterfoil/domain/billing';
import {INDIAN_STATES} from '@counterfoil/domain/india';
import {useAppDispatch, useAppSelector} from '../../../store';
import {selectCartParties} from '../state/cartSelectors';
import {placeOfSupplyChanged} from '../state/cartSlice';

const STATE_OPTIONS = INDIAN_STATES.map(({code, name}) => ({
  value: code,
  label: `${name} (${code})`,
})).sort((left, right) => (left.label < right.label ? -1 : 1));

interface PlaceOfSupplySelect {
  value: string;
  options: typeof STATE_OPTIONS;
  onChange(stateCode: string | null): void;
}

/** Returns null unless the store charges GST and the buyer has a state, a GSTIN or an address. */
export function usePlaceOfSupply(): PlaceOfSupplySelect | null {
  const dispatch = useAppDispatch();
  const parties = useAppSelector(selectCartParties);
  if (
    !parties?.placeOfSupply ||
    !canChargeTax(parties.seller) ||
    !(
      parties.buyer?.stateCode ||
      parties.buyer?.taxId ||
      parties.buyer?.address
    )
  ) {
    return null;
  }
  return {
    value: parties.placeOfSupply,
    options: STATE_OPTIONS,
    onChange: stateCode => dispatch(placeOfSupplyChanged(stateCode)),
  };
}
