import {getLocalDate} from '@counterfoil/domain/dates';
import {
  CREDIT_NOTE_PREFIX,
  creditNoteSchema,
  type BillWithLines,
  type CreditNote,
  type CreditNoteInput,
  type CreditNoteLine,
  type DocumentTotals,
} from '@counterfoil/domain/schemas';
import type {UnknownAction} from '@reduxjs/toolkit';
import {createCreditNoteRecord} from '../../replica';
import {ClientError} from '../../services';
import type {AppThunk, RootState} from '../../store';
import {addBill, type BillDraft} from './commitBill';
import {
  getCounterFields,
  requireStore,
  allocateDocumentNumber,
} from './counterRecords';
import {parseRow, queueRecords, type OutboxTransaction} from './queueRecords';
import {selectLocalBillById, selectRecordById} from './recordSelectors';

export interface CreditNoteDraft
  extends
    DocumentTotals,
    Pick<CreditNoteInput, 'billId' | 'customerId' | 'reason' | 'refunds'> {
  /** With one id per form, a double tap makes one credit note. */
  id?: string;
  lines: Omit<CreditNoteLine, 'id'>[];
}

export interface CommitCreditNoteOptions {
  selectDraft: (state: RootState) => CreditNoteDraft | null;
  /** The bill for the goods given in exchange. It is stored in the same write. */
  selectExchangeDraft?: (state: RootState) => BillDraft | null;
  actions?: readonly UnknownAction[];
}

export interface CommittedReturn {
  creditNote: CreditNote;
  exchangeBill: BillWithLines | null;
}

function addCreditNote(
  transaction: OutboxTransaction,
  draft: CreditNoteDraft,
): CreditNote {
  const {state, now, createId} = transaction;
  if (selectLocalBillById(state, draft.billId)?.status === 'cancelled') {
    throw new ClientError(
      'BILL_CANCELLED',
      `Bill ${draft.billId} is cancelled`,
    );
  }
  const creditNote = parseRow(creditNoteSchema, {
    ...draft,
    ...getCounterFields(transaction),
    id: draft.id ?? createId(),
    noteNo: allocateDocumentNumber(
      transaction,
      'nextCreditNoteSeq',
      CREDIT_NOTE_PREFIX,
    ),
    businessDate: getLocalDate(now, requireStore(transaction).timeZone),
    lines: draft.lines.map(line => ({...line, id: createId()})),
  });
  transaction.records.push(createCreditNoteRecord(creditNote, createId));
  return creditNote;
}

/** Resolves once the return is durable, or to null when there is no draft or its id is already stored. */
export function commitCreditNote({
  selectDraft,
  selectExchangeDraft,
  actions,
}: CommitCreditNoteOptions): AppThunk<Promise<CommittedReturn | null>> {
  return queueRecords(transaction => {
    const {state} = transaction;
    const draft = selectDraft(state);
    if (!draft || selectRecordById(state, 'creditNote', draft.id)) {
      return null;
    }
    const exchangeDraft = selectExchangeDraft?.(state);
    return {
      creditNote: addCreditNote(transaction, draft),
      exchangeBill: exchangeDraft ? addBill(transaction, exchangeDraft) : null,
    };
  }, actions);
}
