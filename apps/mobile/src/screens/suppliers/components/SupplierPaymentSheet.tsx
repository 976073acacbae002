import {useFormatters} from '@counterfoil/client/features/formatting';
import {useSupplierPaymentForm} from '@counterfoil/client/features/suppliers';
import type {Supplier} from '@counterfoil/domain/suppliers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DateField,
  DecimalField,
  FormSheet,
  SelectField,
  TextField,
} from '../../../components';

interface SupplierPaymentSheetProps {
  supplier: Supplier;
  onClose: () => void;
}

export function SupplierPaymentSheet({
  supplier,
  onClose,
}: SupplierPaymentSheetProps): ReactElement {
  const {t} = useTranslation(['purchases', 'common']);
  const {currencySymbol} = useFormatters();
  const form = useSupplierPaymentForm(supplier, onClose);
  const {control} = form;
  return (
    <FormSheet
      title={t('suppliers.recordPayment')}
      form={form}
      onClose={onClose}>
      <DecimalField
        control={control}
        name="amount"
        label={t('common:fields.amount')}
        prefix={currencySymbol}
      />
      <SelectField
        control={control}
        name="kind"
        label={t('suppliers.direction')}
        options={form.kindOptions}
      />
      <SelectField
        control={control}
        name="paymentMode"
        label={t('form.paymentMode')}
        options={form.paymentModeOptions}
      />
      <DateField
        control={control}
        name="date"
        label={t('common:fields.date')}
      />
      <TextField
        optional
        control={control}
        name="note"
        label={t('common:fields.note')}
      />
    </FormSheet>
  );
}
