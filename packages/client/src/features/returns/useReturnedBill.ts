import type {BillDetail} from '@counterfoil/domain/bills';
import {findReturnBlocker} from '@counterfoil/domain/returns';
import {useTranslation} from 'react-i18next';
import {isNetworkError} from '../../services';
import {useBill} from '../bills';

interface ReturnedBill {
  /** Defined when the bill has something left to return. */
  bill: BillDetail | undefined;
  /** Says why there is no bill to return against. */
  blocker: {title: string; message: string} | null;
  error: unknown;
  /** Defined when the bill could not be read. */
  retry: (() => void) | undefined;
}

export function useReturnedBill(billId: string): ReturnedBill {
  const {t} = useTranslation('returns');
  const {bill, error, retry} = useBill(billId);
  const isUnreachable = Boolean(error) && isNetworkError(error);
  const blockerName = bill
    ? findReturnBlocker(bill)
    : isUnreachable && ('notOnDevice' as const);
  return {
    bill: blockerName ? undefined : bill,
    blocker: blockerName
      ? {
          title: t(`blockers.${blockerName}.title`),
          message: t(`blockers.${blockerName}.message`, {billNo: bill?.billNo}),
        }
      : null,
    error,
    retry: !bill && error ? retry : undefined,
  };
}
