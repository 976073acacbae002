import {getBillPayments, listPaymentParts} from '@counterfoil/domain/billing';
import type {Bill} from '@counterfoil/domain/schemas';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {selectCounters} from '../catalog';

export interface BillSummary {
  customerName: string;
  counterName: string;
  paymentModes: string;
}

/** Returns a function that gives the texts that identify a bill in a list. */
export function useBillSummarizer(): (bill: Bill) => BillSummary {
  const {t} = useTranslation(['bills', 'common']);
  const counters = useAppSelector(selectCounters);
  return useCallback(
    bill => ({
      customerName: bill.buyer?.name ?? t('walkIn'),
      counterName: counters.find(({id}) => id === bill.counterId)?.name ?? '',
      paymentModes: listPaymentParts(getBillPayments(bill))
        .map(({mode}) => t(`common:paymentModes.${mode}`))
        .join(' + '),
    }),
    [t, counters],
  );
}
