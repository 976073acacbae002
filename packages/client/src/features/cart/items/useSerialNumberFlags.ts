import {
  findSerialNumberWarning,
  type PricedLine,
} from '@counterfoil/domain/cart';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {useAppDispatch, useAppSelector} from '../../../store';
import {selectIsOnline} from '../../../sync';
import {
  lookUpNewSerialNumbers,
  selectSerialNumberHistory,
} from '../state/serialNumberLookups';

const SUFFIX_LENGTH = 4;

/** Returns a label for each of the line's serial numbers that is not in stock. It also looks up typed and restored ones. */
export function useSerialNumberFlags({
  itemId,
  serialNumbers,
}: PricedLine): string[] {
  const {t} = useTranslation('billing');
  const dispatch = useAppDispatch();
  const checkableSerialNumbers = useAppSelector(state =>
    selectIsOnline(state) ? serialNumbers : undefined,
  );
  useEffect(() => {
    if (checkableSerialNumbers) {
      void dispatch(lookUpNewSerialNumbers(checkableSerialNumbers));
    }
  }, [checkableSerialNumbers, dispatch]);

  return useAppSelector(
    state =>
      (serialNumbers ?? []).flatMap(serialNumber => {
        const warning = findSerialNumberWarning(
          itemId,
          selectSerialNumberHistory(state, serialNumber),
        );
        const suffix = serialNumber.slice(-SUFFIX_LENGTH);
        return warning ? [t(`serialNumberFlags.${warning}`, {suffix})] : [];
      }),
    shallowEqual,
  );
}
