import {useSupplierPaymentForm} from '@counterfoil/client/features/suppliers';
import type {Supplier} from '@counterfoil/domain/suppliers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DateField,
  DecimalField,
  FieldGrid,
  FormDialog,
  SelectField,
  TextField,
} from '../../ui';

interface SupplierPaymentDialogProps {
  supplier: Supplier;
  onClose: () => void;
}

export function SupplierPaymentDialog({
  supplier,
  onClose,
}: SupplierPaymentDialogProps): ReactElement {
  const {t} = useTranslation(['purchases', 'common']);
  const form = useSupplierPaymentForm(supplier, onClose);
  const {control} = form;
  return (
    <FormDialog
      title={t('suppliers.recordPayment')}
      description={supplier.name}
      formState={form}
      errorMessage={form.errorMessage}
      onSubmit={form.submit}
      onClose={onClose}>
      <FieldGrid>
        <DecimalField
          control={control}
          name="amount"
          label={t('common:fields.amount')}
        />
        <SelectField
          control={control}
          name="paymentMode"
          label={t('form.paymentMode')}
          options={form.paymentModeOptions}
        />
        <SelectField
          control={control}
          name="kind"
          label={t('suppliers.direction')}
          options={form.kindOptions}
        />
        <DateField
          control={control}
          name="date"
          label={t('common:fields.date')}
        />
      </FieldGrid>
      <TextField
        isOptional
        control={control}
        name="note"
        label={t('common:fields.note')}
      />
    </FormDialog>
  );
}
