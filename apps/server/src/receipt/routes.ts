import {
  describeBill,
  describeCreditNote,
  documentContentSchema,
} from '@counterfoil/domain/receipt';
import type {BillWithLines} from '@counterfoil/domain/schemas';
import type {RoutePlugin} from '../context';
import type {Db} from '../database';
import {idParamsSchema, requireFound} from '../http';
import {findBillsWithLines} from '../sales/billRepository';
import {findCreditNotes} from '../sales/creditNoteRepository';
import {getStoreRow} from '../stores/repository';
import {sendDocumentPdf} from './sendDocumentPdf';

async function loadBill(
  db: Db,
  storeId: string,
  billId: string,
): Promise<{bill: BillWithLines; timeZone: string}> {
  const [bill] = await findBillsWithLines(db, storeId, [billId]);
  const {timeZone} = await getStoreRow(db, storeId);
  return {bill: requireFound(bill, 'bill', billId), timeZone};
}

export const receiptRoutes: RoutePlugin = async (app, {context: {db}}) => {
  app.get(
    '/bills/:id/pdf',
    {
      config: {access: 'member'},
      schema: {summary: 'Get a bill as an A4 PDF', params: idParamsSchema},
    },
    async ({actor, params}, reply) => {
      const {bill, timeZone} = await loadBill(db, actor.storeId, params.id);
      const content = describeBill(bill, timeZone);
      return sendDocumentPdf(reply, `${bill.billNo}.pdf`, content);
    },
  );

  app.get(
    '/credit-notes/:id/pdf',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Get a credit note as an A4 PDF',
        params: idParamsSchema,
      },
    },
    async ({actor, params}, reply) => {
      const [row] = await findCreditNotes(db, actor.storeId, [params.id]);
      const note = requireFound(row, 'credit note', params.id);
      const {bill, timeZone} = await loadBill(db, actor.storeId, note.billId);
      const content = describeCreditNote(note, bill, timeZone);
      return sendDocumentPdf(reply, `${note.noteNo}.pdf`, content);
    },
  );

  app.post(
    '/documents/pdf',
    {
      config: {access: 'billing'},
      schema: {
        summary: 'Lay out a quotation, statement or summary as an A4 PDF',
        body: documentContentSchema,
      },
    },
    ({body}, reply) => sendDocumentPdf(reply, 'document.pdf', body),
  );
};
