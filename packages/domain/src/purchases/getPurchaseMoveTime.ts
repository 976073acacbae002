import {addDaysToDate, getStartOfLocalDate} from '../dates';
import type {PurchaseInput} from './purchase';

/** Returns the `at` of a purchase's or return's stock moves. A stock count at or after that time includes them. */
export function getPurchaseMoveTime(
  {date, isBeforeCount}: Pick<PurchaseInput, 'date' | 'isBeforeCount'>,
  timeZone: string,
  now: string,
): string {
  if (isBeforeCount != null) {
    return isBeforeCount
      ? getStartOfLocalDate(date, timeZone).toISOString()
      : now;
  }
  const nextDayStart = getStartOfLocalDate(addDaysToDate(date, 1), timeZone);
  return new Date(
    Math.min(nextDayStart.getTime() - 1, Date.parse(now)),
  ).toISOString();
}
