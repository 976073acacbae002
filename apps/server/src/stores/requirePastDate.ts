import {getLocalDate, type IsoDate} from '@counterfoil/domain/dates';
import type {StoreTransaction} from '../database';
import {HttpError} from '../http';

/** Throws a 400 when date is after today in the store's time zone. */
export function requirePastDate(
  {store, now}: StoreTransaction,
  date: IsoDate,
): void {
  const today = getLocalDate(now, store.timeZone);
  if (date > today) {
    throw new HttpError(
      400,
      'FUTURE_DATE',
      `date must not be after ${today}; received ${date}`,
    );
  }
}
