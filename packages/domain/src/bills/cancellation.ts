import * as z from 'zod';
import type {IsoDate} from '../dates';
import {billInputSchema, type Bill, type Store} from '../schemas';

/** The apps require a reason. POST /sync/push also accepts a cancellation without one. */
export const cancellationSchema = z.object({
  cancelReason: billInputSchema.shape.cancelReason.unwrap().unwrap(),
});
export type Cancellation = z.infer<typeof cancellationSchema>;

export type CancellationBlocker = 'hasReturn' | 'periodLocked';

export function isDateLocked(
  date: IsoDate,
  {lockedThrough}: Pick<Store, 'lockedThrough'>,
): boolean {
  return lockedThrough != null && date <= lockedThrough;
}

/** Returns the reason why a completed bill cannot be cancelled, or null when it can. */
export function findCancellationBlocker(
  bill: Pick<Bill, 'businessDate'>,
  creditNoteCount: number,
  store: Pick<Store, 'lockedThrough'>,
): CancellationBlocker | null {
  if (creditNoteCount > 0) {
    return 'hasReturn';
  }
  return isDateLocked(bill.businessDate, store) ? 'periodLocked' : null;
}
