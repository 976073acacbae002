import {parseBillSearch} from '@counterfoil/domain/bills';
import type {
  CreditNoteFilter,
  ListedCreditNote,
} from '@counterfoil/domain/returns';
import {creditNoteSchema} from '@counterfoil/domain/schemas';
import {sql} from 'kysely';
import type * as z from 'zod';
import {
  matchBillFilter,
  matchDatesAndCounter,
  matchDocumentNumber,
  type Condition,
} from '../bills/billConditions';
import type {Db} from '../database';
import {CREDIT_NOTE_FIELDS} from '../sales/creditNoteRepository';

export const creditNoteKeySchema = creditNoteSchema.pick({
  businessDate: true,
  createdAt: true,
  id: true,
});

interface CreditNoteListRequest {
  filter: CreditNoteFilter;
  lastKey: z.infer<typeof creditNoteKeySchema> | undefined;
  limit: number;
}

async function matchSearch(
  db: Db,
  storeId: string,
  search: string,
): Promise<Condition> {
  const isMatchingBill = await matchBillFilter(db, storeId, {search});
  return sql`(${matchDocumentNumber('note_no', parseBillSearch(search))}
    OR EXISTS (SELECT FROM bill WHERE bill.id = credit_note.bill_id AND ${isMatchingBill}))`;
}

export async function listCreditNotes(
  db: Db,
  storeId: string,
  {filter, lastKey, limit}: CreditNoteListRequest,
): Promise<ListedCreditNote[]> {
  const notes = db
    .selectFrom('creditNote')
    .select(CREDIT_NOTE_FIELDS)
    .where(matchDatesAndCounter(storeId, filter))
    .where(
      filter.search
        ? await matchSearch(db, storeId, filter.search)
        : sql<boolean>`true`,
    )
    .where(
      lastKey
        ? sql<boolean>`(business_date, created_at, id) < (${lastKey.businessDate}, ${lastKey.createdAt}, ${lastKey.id})`
        : sql<boolean>`true`,
    )
    .orderBy(sql`business_date DESC, created_at DESC, id DESC`)
    .limit(limit);
  return db
    .selectFrom(notes.as('note'))
    .innerJoin('bill', 'bill.id', 'note.billId')
    .selectAll('note')
    .select([
      'bill.billNo',
      sql<string | null>`bill.buyer ->> 'name'`.as('customerName'),
    ])
    .where('bill.storeId', '=', storeId)
    .orderBy(sql`note.business_date DESC, note.created_at DESC, note.id DESC`)
    .execute();
}
