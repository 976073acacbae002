export const DAY_MS = 86_400_000;

/** A calendar date as YYYY-MM-DD. */
export type IsoDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function getStartOfMonth(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}
