import {isPositive} from '@counterfoil/domain/money';
import {
  SUPPLIER_PAYMENT_MODES,
  supplierPaymentSchema,
  type Supplier,
  type SupplierPayment,
} from '@counterfoil/domain/suppliers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCreateId} from '../../store';
import {useSubmitForm, type SubmitForm} from '../forms';
import {useToday} from '../session';
import type {SelectOption} from '../settings';
import {suppliersApi} from './suppliersApi';
import {usePastDateSchema} from './usePastDateSchema';

interface SupplierPaymentForm extends SubmitForm<SupplierPayment> {
  kindOptions: SelectOption[];
  paymentModeOptions: SelectOption[];
}

export function useSettlementOptions(): SelectOption[] {
  const {t} = useTranslation('purchases');
  return SUPPLIER_PAYMENT_MODES.map(value => ({
    value,
    label: t(`paymentModes.${value}`),
  }));
}

export function useSupplierPaymentForm(
  {id: supplierId, balance}: Supplier,
  onSaved: () => void,
): SupplierPaymentForm {
  const {t} = useTranslation('purchases');
  const [id] = useState(useCreateId());
  const [createPayment] = suppliersApi.useCreateSupplierPaymentMutation();
  const submitForm = useSubmitForm<SupplierPayment>({
    schema: supplierPaymentSchema.extend({date: usePastDateSchema()}),
    defaultValues: {
      id,
      kind: 'payment',
      amount: isPositive(balance) ? balance : '',
      paymentMode: 'cash',
      date: useToday(),
      note: '',
    },
    async onSubmit(payment) {
      await createPayment({...payment, supplierId}).unwrap();
      onSaved();
    },
  });
  return {
    ...submitForm,
    kindOptions: (['payment', 'refund'] as const).map(value => ({
      value,
      label: t(`suppliers.directions.${value}`),
    })),
    paymentModeOptions: useSettlementOptions(),
  };
}
