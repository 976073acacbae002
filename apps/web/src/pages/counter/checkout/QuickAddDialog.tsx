import {useQuickAddCustomer} from '@counterfoil/client/features/cart';
import type {Customer} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  FieldGrid,
  FormDialog,
  SwitchField,
  TextField,
} from '../../../ui';

interface QuickAddDialogProps {
  query: string;
  onSelect: (customer: Customer) => void;
  onClose: () => void;
}

export function QuickAddDialog({
  query,
  onSelect,
  onClose,
}: QuickAddDialogProps): ReactElement {
  const {t} = useTranslation(['billing', 'common']);
  const customerForm = useQuickAddCustomer(query, onSelect);
  const {control, duplicateMessage} = customerForm;
  return (
    <FormDialog
      title={t('customer.add')}
      formState={customerForm}
      submitLabel={customerForm.submitLabel}
      errorMessage={customerForm.errorMessage}
      onSubmit={customerForm.submit}
      onClose={onClose}>
      <FieldGrid>
        <TextField
          control={control}
          name="name"
          label={t('common:fields.name')}
        />
        <TextField
          isOptional
          control={control}
          name="phone"
          type="tel"
          label={t('common:fields.phone')}
        />
      </FieldGrid>
      {duplicateMessage && <Banner>{duplicateMessage}</Banner>}
      {customerForm.hasGstinField && (
        <TextField
          isOptional
          control={control}
          name="taxId"
          label={t('customer.gstin')}
          hint={t('customer.gstinHint')}
        />
      )}
      {customerForm.hasAddressField && (
        <TextField
          isOptional
          control={control}
          name="address"
          label={t('common:fields.address')}
        />
      )}
      <SwitchField
        control={control}
        name="optInOffers"
        label={t('customer.optIn')}
      />
    </FormDialog>
  );
}
