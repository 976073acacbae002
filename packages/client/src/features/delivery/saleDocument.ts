import {
  describeBill,
  describeCreditNote,
  type DocumentContent,
} from '@counterfoil/domain/receipt';
import type {
  Bill,
  BillWithLines,
  CreditNoteInput,
} from '@counterfoil/domain/schemas';
import {ClientError, downloadFile, type DownloadedFile} from '../../services';
import {useAppSelector, type AppThunk} from '../../store';
import {syncNow} from '../../sync';
import {selectCustomerById, useCurrentStore} from '../catalog';
import {selectIsRecordUnsynced} from '../outbox';

/** A bill or credit note, whose PDF the server renders from its own copy. */
export interface StoredDocument {
  collection: 'bills' | 'credit-notes';
  id: string;
  documentNo: string;
}

export interface SaleDocument {
  stored: StoredDocument;
  phone: string | null | undefined;
  /** A function, so that Bill done opens without this work. */
  getContent: () => DocumentContent;
}

export interface BillActionsProps {
  bill: BillWithLines;
  /** Prints the bill once, if automatic printing is on. */
  isNewBill?: boolean;
}

export interface CreditNoteActionsProps {
  creditNote: CreditNoteInput;
  bill: Bill;
  isNewNote?: boolean;
}

function useCustomerPhone(bill: Bill): SaleDocument['phone'] {
  return useAppSelector(
    state => selectCustomerById(state, bill.customerId)?.phone,
  );
}

export function useBillDocument(bill: BillWithLines): SaleDocument {
  const {timeZone} = useCurrentStore();
  return {
    stored: {collection: 'bills', id: bill.id, documentNo: bill.billNo},
    phone: useCustomerPhone(bill),
    getContent: () => describeBill(bill, timeZone),
  };
}

export function useCreditNoteDocument(
  note: CreditNoteInput,
  bill: Bill,
): SaleDocument {
  const {timeZone} = useCurrentStore();
  return {
    stored: {collection: 'credit-notes', id: note.id, documentNo: note.noteNo},
    phone: useCustomerPhone(bill),
    getContent: () => describeCreditNote(note, bill, timeZone),
  };
}

/** Syncs first if the server lacks the document or its cancellation, and rejects with NOT_SYNCED if that fails. */
export function downloadStoredPdf({
  collection,
  id,
}: StoredDocument): AppThunk<Promise<DownloadedFile>> {
  return async (dispatch, getState) => {
    if (selectIsRecordUnsynced(getState(), id)) {
      await dispatch(syncNow());
    }
    if (selectIsRecordUnsynced(getState(), id)) {
      throw new ClientError('NOT_SYNCED', `${collection}/${id} is not synced`);
    }
    return dispatch(downloadFile({url: `/${collection}/${id}/pdf`}));
  };
}

export function downloadContentPdf(
  content: DocumentContent,
): AppThunk<Promise<DownloadedFile>> {
  return async dispatch => {
    const file = await dispatch(
      downloadFile({url: '/documents/pdf', method: 'POST', data: content}),
    );
    const baseName = content.title.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
    return {...file, fileName: `${baseName}.pdf`};
  };
}
