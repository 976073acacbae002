import {getLocalDate, type IsoDate} from '@counterfoil/domain/dates';
import type {StoreTransaction} from '../database';

/** Returns the store's local date of createdAt, a UTC ISO time, or today's if createdAt is in the future. */
export function getBusinessDate(
  {store, now}: StoreTransaction,
  createdAt: string,
): IsoDate {
  return getLocalDate(createdAt < now ? createdAt : now, store.timeZone);
}
