import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import type {IsoDate} from './isoDate';

/** Returns the calendar date of an instant in the store's time zone. */
export function getLocalDate(
  instant: Date | string | number,
  timeZone: string,
): IsoDate {
  return formatInTimeZone(new Date(instant), timeZone, 'yyyy-MM-dd');
}

export function getStartOfLocalDate(date: IsoDate, timeZone: string): Date {
  return fromZonedTime(`${date}T00:00:00`, timeZone);
}

/** Accepts IANA names only: PostgreSQL reads an offset such as "+05:30" with the opposite sign. */
export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone});
    return timeZone === 'UTC' || timeZone.includes('/');
  } catch {
    return false;
  }
}
