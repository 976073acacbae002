import * as z from 'zod';
import {addDaysToDate, type DateRange, type IsoDate} from '../dates';

/** A month, "2025-11", or a quarter of the financial year that starts in April 2025, "2025-Q3". */
export type ReturnPeriod = string;

export const RETURN_FREQUENCIES = ['monthly', 'quarterly'] as const;
export type ReturnFrequency = (typeof RETURN_FREQUENCIES)[number];

export const PERIOD_STATUSES = [
  'running',
  'awaitingEarlierPeriod',
  'lockable',
  'locked',
] as const;
export type PeriodStatus = (typeof PERIOD_STATUSES)[number];

/** GSTR-1 has had its present format, with two HSN tables, since May 2025. */
const FIRST_SUPPORTED_DATE = '2025-05-01';
const PERIOD_PATTERN = /^2\d{3}-(0[1-9]|1[0-2]|Q[1-4])$/;
const APRIL_INDEX = 3;
const MONTHS_PER_QUARTER = 3;

export function getPeriodFrequency(period: ReturnPeriod): ReturnFrequency {
  return period.includes('Q') ? 'quarterly' : 'monthly';
}

/** A monthIndex above 11 continues into the next year. */
function getMonthStart(year: number, monthIndex: number): IsoDate {
  return new Date(Date.UTC(year, monthIndex)).toISOString().slice(0, 10);
}

export function getPeriodRange(period: ReturnPeriod): DateRange {
  const year = Number(period.slice(0, 4));
  const periodIndex = Number(period.slice(5).replace('Q', '')) - 1;
  const [monthIndex, monthCount] =
    getPeriodFrequency(period) === 'monthly'
      ? [periodIndex, 1]
      : [APRIL_INDEX + periodIndex * MONTHS_PER_QUARTER, MONTHS_PER_QUARTER];
  return {
    from: getMonthStart(year, monthIndex),
    to: addDaysToDate(getMonthStart(year, monthIndex + monthCount), -1),
  };
}

export function getPeriodOfDate(
  date: IsoDate,
  frequency: ReturnFrequency,
): ReturnPeriod {
  const month = date.slice(0, 7);
  if (frequency === 'monthly') {
    return month;
  }
  const shiftedMonth = new Date(month);
  shiftedMonth.setUTCMonth(shiftedMonth.getUTCMonth() - APRIL_INDEX);
  const quarter =
    Math.floor(shiftedMonth.getUTCMonth() / MONTHS_PER_QUARTER) + 1;
  return `${shiftedMonth.getUTCFullYear()}-Q${quarter}`;
}

export function getPreviousPeriod(period: ReturnPeriod): ReturnPeriod {
  return getPeriodOfDate(
    addDaysToDate(getPeriodRange(period).from, -1),
    getPeriodFrequency(period),
  );
}

function isSupportedPeriod(period: ReturnPeriod): boolean {
  return getPeriodRange(period).to >= FIRST_SUPPORTED_DATE;
}

/** Returns every supported period up to the one that holds today, newest first. */
export function listPeriods(
  today: IsoDate,
  frequency: ReturnFrequency,
): ReturnPeriod[] {
  const periods = [];
  let period = getPeriodOfDate(today, frequency);
  while (isSupportedPeriod(period)) {
    periods.push(period);
    period = getPreviousPeriod(period);
  }
  return periods;
}

/** After the first lock, periods are locked in order, as the portal requires returns to be filed. */
export function getPeriodStatus(
  period: ReturnPeriod,
  lockedThrough: IsoDate | null | undefined,
  today: IsoDate,
): PeriodStatus {
  const {from, to} = getPeriodRange(period);
  if (lockedThrough && to <= lockedThrough) {
    return 'locked';
  }
  if (to >= today) {
    return 'running';
  }
  return lockedThrough && from > addDaysToDate(lockedThrough, 1)
    ? 'awaitingEarlierPeriod'
    : 'lockable';
}

export const returnPeriodSchema = z
  .string()
  .regex(PERIOD_PATTERN, {
    abort: true,
    message: 'must be a month such as 2025-11 or a quarter such as 2025-Q3',
  })
  .refine(isSupportedPeriod, `must not end before ${FIRST_SUPPORTED_DATE}`)
  .meta({
    description: 'A month, or a quarter of the year that starts in April',
    examples: ['2025-11', '2025-Q3'],
  });
