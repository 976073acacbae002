import {
  matchesBillFilter,
  matchesDocumentNumber,
  parseBillSearch,
} from '@counterfoil/domain/bills';
import type {Page} from '@counterfoil/domain/paging';
import type {
  CreditNoteFilter,
  ListedCreditNote,
} from '@counterfoil/domain/returns';
import type {Bill, CreditNote} from '@counterfoil/domain/schemas';
import {getSortKey} from '../bills';

export interface CreditNoteRow extends Omit<ListedCreditNote, 'billNo'> {
  /** Null for a note on the device whose bill is not on it. */
  billNo: string | null;
  isUnsynced: boolean;
}

export interface DeviceCreditNote {
  note: CreditNote;
  bill: Bill | undefined;
  isUnsynced: boolean;
}

function matchesFilter(
  {note, bill}: DeviceCreditNote,
  {from, to, search}: CreditNoteFilter,
): boolean {
  return (
    (!from || note.businessDate >= from) &&
    (!to || note.businessDate <= to) &&
    (!search ||
      matchesDocumentNumber(note.noteNo, parseBillSearch(search)) ||
      (bill !== undefined && matchesBillFilter(bill, {search})))
  );
}

/** Adds the credit notes that the device holds to the pages that the server returned. */
export function mergeCreditNotes(
  pages: readonly Page<ListedCreditNote>[],
  deviceNotes: readonly DeviceCreditNote[],
  filter: CreditNoteFilter,
): CreditNoteRow[] {
  const serverNotes = pages.flatMap(page => page.rows);
  const serverNoteIds = new Set(serverNotes.map(note => note.id));
  const lastServerNote = serverNotes.at(-1);
  // An older note waits for its page, unless the server does not have it.
  const minSortKey =
    pages.at(-1)?.nextCursor && lastServerNote
      ? getSortKey(lastServerNote)
      : '';
  const deviceRows = deviceNotes
    .filter(deviceNote => matchesFilter(deviceNote, filter))
    .map(({note, bill, isUnsynced}) => ({
      ...note,
      billNo: bill?.billNo ?? null,
      customerName: bill?.buyer?.name ?? null,
      isUnsynced,
    }))
    .filter(
      row =>
        !serverNoteIds.has(row.id) &&
        (row.isUnsynced || getSortKey(row) > minSortKey),
    );
  return [
    ...serverNotes.map(note => ({...note, isUnsynced: false})),
    ...deviceRows,
  ].sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
}
