import {isDateLocked} from '@counterfoil/domain/bills';
import type {IsoDate} from '@counterfoil/domain/dates';
import type {StoreRow} from '../database';
import {HttpError} from '../http';

/** Throws a 409 when date is in a locked period. */
export function requireUnlockedDate(store: StoreRow, date: IsoDate): void {
  if (isDateLocked(date, store)) {
    throw new HttpError(
      409,
      'PERIOD_LOCKED',
      `date must be after lockedThrough ${store.lockedThrough}; received ${date}`,
    );
  }
}
