import {formatISO} from 'date-fns/formatISO';
import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {toZonedTime} from 'date-fns-tz/toZonedTime';
import type {IsoDate} from './isoDate';

/** Returns the calendar date of an instant in the store's time zone. */
export function getLocalDate(
  instant: Date | string | number,
  timeZone: string,
): IsoDate {
  return formatISO(toZonedTime(new Date(instant), timeZone), {
    representation: 'date',
  });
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
