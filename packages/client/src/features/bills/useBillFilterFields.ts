import {billSchema, PAYMENT_MODES} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {selectCounters} from '../catalog';

export interface BillFilterField {
  name: 'counterId' | 'paymentMode' | 'status';
  label: string;
  /** The label of the option that applies no filter. */
  emptyLabel: string;
  options: {value: string; label: string}[];
}

export function useBillFilterFields(): BillFilterField[] {
  const {t} = useTranslation(['bills', 'common']);
  const counters = useAppSelector(selectCounters);
  return [
    {
      name: 'counterId',
      label: t('fields.counter'),
      emptyLabel: t('filters.allCounters'),
      options: counters.map(({id, name}) => ({value: id, label: name})),
    },
    {
      name: 'paymentMode',
      label: t('fields.payment'),
      emptyLabel: t('filters.allPayments'),
      options: PAYMENT_MODES.map(value => ({
        value,
        label: t(`common:paymentModes.${value}`),
      })),
    },
    {
      name: 'status',
      label: t('fields.status'),
      emptyLabel: t('filters.allStatuses'),
      options: billSchema.shape.status.options.map(value => ({
        value,
        label: t(`status.${value}`),
      })),
    },
  ];
}
