import {useCustomerForm} from '@counterfoil/client/features/customers';
import type {Customer} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DecimalField,
  FieldGrid,
  FormDialog,
  SelectField,
  SwitchField,
  TextField,
  useToast,
} from '../../ui';

interface CustomerDialogProps {
  customer?: Customer;
  onClose: () => void;
}

export function CustomerDialog({
  customer,
  onClose,
}: CustomerDialogProps): ReactElement {
  const {t} = useTranslation('customers');
  const showToast = useToast();
  const {fields, ...form} = useCustomerForm(customer, () => {
    showToast(t('saved'));
    onClose();
  });
  return (
    <FormDialog
      title={form.title}
      formState={form}
      errorMessage={form.errorMessage}
      onSubmit={form.submit}
      onClose={onClose}>
      <FieldGrid>
        <TextField {...fields.name} />
        <TextField {...fields.phone} isOptional type="tel" />
      </FieldGrid>
      <SwitchField {...fields.optInOffers} />
      <FieldGrid>
        <TextField
          {...fields.address}
          isOptional
          rows={2}
          className="col-span-full"
        />
        <TextField {...fields.taxId} isOptional />
        {fields.stateCode && (
          <SelectField
            {...fields.stateCode}
            placeholder={t('form.automaticState')}
          />
        )}
        {fields.openingBalance && <DecimalField {...fields.openingBalance} />}
        {fields.creditLimit && <DecimalField {...fields.creditLimit} />}
        {fields.priceList && (
          <SelectField
            {...fields.priceList}
            placeholder={t('form.noPriceList')}
          />
        )}
      </FieldGrid>
    </FormDialog>
  );
}
