import type {Bill, Store} from '../schemas';

export type CancellationBlocker = 'hasReturn' | 'periodLocked';

/** Returns the reason why a completed bill cannot be cancelled, or null when it can. */
export function findCancellationBlocker(
  bill: Pick<Bill, 'businessDate'>,
  creditNoteCount: number,
  {lockedThrough}: Pick<Store, 'lockedThrough'>,
): CancellationBlocker | null {
  if (creditNoteCount > 0) {
    return 'hasReturn';
  }
  return lockedThrough && bill.businessDate <= lockedThrough
    ? 'periodLocked'
    : null;
}
