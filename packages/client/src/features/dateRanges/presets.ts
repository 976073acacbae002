import {
  addDaysToDate,
  getStartOfMonth,
  type DateRange,
  type IsoDate,
} from '@counterfoil/domain/dates';

export const DATE_RANGE_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
] as const;
export type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

function getMonthToDate(date: IsoDate): DateRange {
  return {from: getStartOfMonth(date), to: date};
}

export function getPresetRange(
  preset: DateRangePreset,
  today: IsoDate,
): DateRange {
  switch (preset) {
    case 'today':
      return {from: today, to: today};
    case 'yesterday':
      return getPresetRange('today', addDaysToDate(today, -1));
    case 'last7Days':
      return {from: addDaysToDate(today, -6), to: today};
    case 'last30Days':
      return {from: addDaysToDate(today, -29), to: today};
    case 'thisMonth':
      return getMonthToDate(today);
    case 'lastMonth':
      return getMonthToDate(addDaysToDate(getMonthToDate(today).from, -1));
  }
}
