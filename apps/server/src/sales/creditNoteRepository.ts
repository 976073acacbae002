import type {CreditNote, CreditNoteLine} from '@counterfoil/domain/schemas';
import {
  getFieldNames,
  groupBy,
  matchAny,
  prepareBulkInsert,
  type Db,
} from '../database';
import {
  DERIVED_DOCUMENT_COLUMNS,
  DOCUMENT_COLUMNS,
  DOCUMENT_LINE_COLUMNS,
} from './columns';

const CREDIT_NOTE_COLUMNS = {
  ...DOCUMENT_COLUMNS,
  noteNo: 'text',
  billId: 'uuid',
  reason: 'text',
  refunds: 'jsonb',
  isVoid: 'boolean',
} satisfies Record<Exclude<keyof CreditNote, 'lines' | 'businessDate'>, string>;

const CREDIT_NOTE_LINE_COLUMNS = {
  ...DOCUMENT_LINE_COLUMNS,
  billLineId: 'uuid',
} satisfies Record<keyof CreditNoteLine, string>;

/** The columns to select for attachCreditNoteLines. */
export const STORED_CREDIT_NOTE_COLUMNS = {
  ...CREDIT_NOTE_COLUMNS,
  businessDate: 'date',
};
export const CREDIT_NOTE_FIELDS = getFieldNames(STORED_CREDIT_NOTE_COLUMNS);

export const insertCreditNotes = prepareBulkInsert('credit_note', {
  ...CREDIT_NOTE_COLUMNS,
  ...DERIVED_DOCUMENT_COLUMNS,
});

export const insertCreditNoteLines = prepareBulkInsert('credit_note_line', {
  ...CREDIT_NOTE_LINE_COLUMNS,
  creditNoteId: 'uuid',
  lineIndex: 'integer',
});

export async function attachCreditNoteLines(
  db: Db,
  storeId: string,
  notes: readonly Omit<CreditNote, 'lines'>[],
): Promise<CreditNote[]> {
  if (notes.length === 0) {
    return [];
  }
  const rows = await db
    .selectFrom('creditNoteLine')
    .select(['creditNoteId', ...getFieldNames(CREDIT_NOTE_LINE_COLUMNS)])
    .where('storeId', '=', storeId)
    .where('creditNoteId', '=', matchAny(notes.map(note => note.id)))
    .orderBy('lineIndex')
    .execute();
  const rowsByNoteId = groupBy(rows, row => row.creditNoteId);
  return notes.map(note => ({
    ...note,
    lines:
      rowsByNoteId.get(note.id)?.map(({creditNoteId, ...line}) => line) ?? [],
  }));
}

/** Returns the notes whose field, by default the id, is one of values, oldest first. */
export async function findCreditNotes(
  db: Db,
  storeId: string,
  values: readonly string[],
  field: 'id' | 'billId' | 'noteNo' = 'id',
): Promise<CreditNote[]> {
  const notes = await db
    .selectFrom('creditNote')
    .select(CREDIT_NOTE_FIELDS)
    .where('storeId', '=', storeId)
    .where(field, '=', matchAny(values))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return attachCreditNoteLines(db, storeId, notes);
}

export function findCreditNotesOfBills(
  db: Db,
  storeId: string,
  billIds: readonly string[],
): Promise<CreditNote[]> {
  return findCreditNotes(db, storeId, billIds, 'billId');
}
