import type {DateRange} from '@counterfoil/domain/dates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToday} from '../session';
import {
  DATE_RANGE_PRESETS,
  getPresetRange,
  type DateRangePreset,
} from './presets';

export type DateRangeChoice = DateRangePreset | 'custom';

export interface DateRangePresetGroup {
  options: {value: DateRangeChoice; label: string}[];
  value: DateRangeChoice;
  onChange(choice: DateRangeChoice): void;
}

const CHOICES: DateRangeChoice[] = [...DATE_RANGE_PRESETS, 'custom'];

/** Returns the preset options of a date range control, and the option that matches range. */
export function useDateRangePresets(
  range: DateRange,
  onRangeChange: (range: DateRange) => void,
): DateRangePresetGroup {
  const {t} = useTranslation('common');
  const today = useToday();
  // Two presets can give the same range, such as today and thisMonth on the 1st.
  const [lastChoice, setLastChoice] = useState<DateRangeChoice>('today');

  function matchesRange(choice: DateRangeChoice): boolean {
    const {from, to} =
      choice === 'custom' ? range : getPresetRange(choice, today);
    return from === range.from && to === range.to;
  }

  return {
    options: CHOICES.map(value => ({value, label: t(`dateRange.${value}`)})),
    value: [lastChoice, ...DATE_RANGE_PRESETS].find(matchesRange) ?? 'custom',
    onChange: choice => {
      setLastChoice(choice);
      if (choice !== 'custom') {
        onRangeChange(getPresetRange(choice, today));
      }
    },
  };
}
