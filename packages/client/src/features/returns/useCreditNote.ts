import type {BillDetail} from '@counterfoil/domain/bills';
import type {CreditNote} from '@counterfoil/domain/schemas';
import {useAppSelector} from '../../store';
import {useBill} from '../bills';
import {selectRecordById} from '../outbox';
import {returnsApi} from './returnsApi';

export interface CreditNoteDetail {
  creditNote: CreditNote;
  bill: BillDetail;
}

interface CreditNoteQuery {
  detail: CreditNoteDetail | undefined;
  error: unknown;
  retry: () => void;
}

/** Reads a credit note and its bill from the device or the server. */
export function useCreditNote(id: string): CreditNoteQuery {
  const localNote = useAppSelector(state =>
    selectRecordById(state, 'creditNote', id),
  );
  const noteQuery = returnsApi.useGetCreditNoteQuery(id, {
    skip: localNote !== undefined,
  });
  const creditNote = localNote ?? noteQuery.currentData;
  const {bill, error, retry} = useBill(creditNote?.billId);
  return creditNote
    ? {detail: bill && {creditNote, bill}, error, retry}
    : {
        detail: undefined,
        error: noteQuery.error,
        retry: () => void noteQuery.refetch(),
      };
}
