import {createSelector} from '@reduxjs/toolkit';
import {useAppSelector, type RootState} from '../../store';
import {selectStore, selectTimeZone} from '../catalog';
import {selectLanguage} from '../preferences';
import {createFormatters, type Formatters} from './createFormatters';

const DEFAULT_CURRENCY = 'INR';

const selectFormatters = createSelector(
  [
    selectLanguage,
    (state: RootState) => selectStore(state)?.currency ?? DEFAULT_CURRENCY,
    selectTimeZone,
  ],
  createFormatters,
);

/** Returns formatters for the store's currency and time zone and the user's language. */
export function useFormatters(): Formatters {
  return useAppSelector(selectFormatters);
}
