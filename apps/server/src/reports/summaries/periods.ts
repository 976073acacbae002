import {
  addDaysToDate,
  countDaysBetween,
  getStartOfMonth,
  type DateRange,
  type IsoDate,
} from '@counterfoil/domain/dates';

/** The periods of item_summary, coarsest first. Each is a date_trunc unit. */
export const GRAINS = ['year', 'month', 'day'] as const;
type Grain = (typeof GRAINS)[number];

export interface SignedPeriod {
  grain: Grain;
  start: IsoDate;
  sign: 1 | -1;
}

function getPeriod(grain: Grain, date: IsoDate): DateRange {
  switch (grain) {
    case 'year':
      return {
        from: `${date.slice(0, 4)}-01-01`,
        to: `${date.slice(0, 4)}-12-31`,
      };
    case 'month': {
      const from = getStartOfMonth(date);
      const nextMonthStart = getStartOfMonth(addDaysToDate(from, 31));
      return {from, to: addDaysToDate(nextMonthStart, -1)};
    }
    case 'day':
      return {from: date, to: date};
  }
}

/** Counts the days of range that can hold sales. */
function countElapsedDays({from, to}: DateRange, today: IsoDate): number {
  return Math.max(0, countDaysBetween(from, to < today ? to : today) + 1);
}

function negatePeriod(period: SignedPeriod): SignedPeriod {
  return {...period, sign: period.sign === 1 ? -1 : 1};
}

/**
 * Returns few periods whose signed sum is exactly range. A period that range
 * mostly covers is added whole, and its uncovered ends are subtracted:
 * 3 January to 31 December is one year minus two days.
 */
export function splitIntoPeriods(
  range: DateRange,
  today: IsoDate,
  [grain = 'day', ...finerGrains]: readonly Grain[] = GRAINS,
): SignedPeriod[] {
  const splitSubrange = (from: IsoDate, to: IsoDate): SignedPeriod[] =>
    splitIntoPeriods({from, to}, today, finerGrains);
  const periods: SignedPeriod[] = [];
  let {from} = range;
  while (from <= range.to) {
    const period = getPeriod(grain, from);
    const to = period.to < range.to ? period.to : range.to;
    if (
      2 * countElapsedDays({from, to}, today) >=
      countElapsedDays(period, today)
    ) {
      periods.push(
        {grain, start: period.from, sign: 1},
        ...splitSubrange(period.from, addDaysToDate(from, -1)).map(
          negatePeriod,
        ),
        ...splitSubrange(addDaysToDate(to, 1), period.to).map(negatePeriod),
      );
    } else {
      periods.push(...splitSubrange(from, to));
    }
    from = addDaysToDate(to, 1);
  }
  return periods;
}
