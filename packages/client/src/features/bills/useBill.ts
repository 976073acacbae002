import type {BillDetail} from '@counterfoil/domain/bills';
import type {BillWithLines} from '@counterfoil/domain/schemas';
import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {toApiError} from '../../services';
import {useAppSelector} from '../../store';
import {selectLocalBillById, selectLocalCreditNotes} from '../outbox';
import {selectMember} from '../session';
import {billsApi} from './billsApi';
import {pickCurrentBill} from './mergeBills';

export interface BillQuery {
  bill: BillDetail | undefined;
  isNotFound: boolean;
  error: unknown;
  retry: () => void;
}

/** Reads a bill and its credit notes from the server and the device. Either source is enough. */
export function useBill(billId: string | undefined): BillQuery {
  const {
    currentData: serverBill,
    error,
    refetch,
  } = billsApi.useGetBillQuery(billId ?? skipToken, {
    refetchOnMountOrArgChange: true,
  });
  const localBill = useAppSelector(state => selectLocalBillById(state, billId));
  const localNotes = useAppSelector(selectLocalCreditNotes);
  const member = useAppSelector(selectMember);

  const bill = useMemo(() => {
    const currentBill = serverBill
      ? pickCurrentBill<BillWithLines>(serverBill, localBill)
      : localBill;
    const serverNotes = serverBill?.creditNotes ?? [];
    const deviceNotes = localNotes.filter(
      note =>
        note.billId === billId && !serverNotes.some(({id}) => id === note.id),
    );
    const createdByEmail =
      member && member.userId === currentBill?.createdBy
        ? member.email
        : serverBill?.createdByEmail;
    return currentBill
      ? {
          ...currentBill,
          createdByEmail,
          creditNotes: [...serverNotes, ...deviceNotes],
        }
      : undefined;
  }, [billId, serverBill, localBill, localNotes, member]);

  const status = error ? toApiError(error).status : null;
  return {
    bill,
    isNotFound: status === 400 || status === 404,
    error,
    retry: () => void refetch(),
  };
}
