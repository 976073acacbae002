import {
  getSerialNumberStatus,
  type SerialNumberEvent,
} from '../stock/serialNumberHistory';

export type SerialNumberWarning =
  'sold' | 'returnedToSupplier' | 'otherItem' | 'notPurchased';

export interface SerialNumberHistory {
  /** Oldest first. */
  events: readonly SerialNumberEvent[];
  /** False when events come from the device alone, which holds no purchases. */
  isComplete: boolean;
}

/** Returns why the serial number with this history is not in the stock of itemId. */
export function findSerialNumberWarning(
  itemId: string,
  {events, isComplete}: SerialNumberHistory,
): SerialNumberWarning | null {
  const lastEvent = events.filter(event => event.itemId === itemId).at(-1);
  if (lastEvent) {
    const status = getSerialNumberStatus(lastEvent);
    return status === 'inStock' ? null : status;
  }
  if (!isComplete) {
    return null;
  }
  return events.length > 0 ? 'otherItem' : 'notPurchased';
}
