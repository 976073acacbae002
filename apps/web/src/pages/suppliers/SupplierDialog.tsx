import {useSupplierForm} from '@counterfoil/client/features/suppliers';
import type {Supplier} from '@counterfoil/domain/suppliers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DecimalField,
  FieldGrid,
  FormDialog,
  SelectField,
  TextField,
} from '../../ui';

interface SupplierDialogProps {
  supplier?: Supplier;
  onClose: () => void;
}

export function SupplierDialog({
  supplier,
  onClose,
}: SupplierDialogProps): ReactElement {
  const {t} = useTranslation(['purchases', 'common']);
  const form = useSupplierForm(supplier, onClose);
  const {control, stateOptions} = form;
  return (
    <FormDialog
      title={t(supplier ? 'suppliers.edit' : 'suppliers.add')}
      formState={form}
      errorMessage={form.errorMessage}
      onSubmit={form.submit}
      onClose={onClose}>
      <FieldGrid>
        <TextField
          control={control}
          name="name"
          label={t('common:fields.name')}
          className="col-span-full"
        />
        <TextField
          isOptional
          control={control}
          name="phone"
          label={t('common:fields.phone')}
          type="tel"
        />
        <TextField
          isOptional
          control={control}
          name="taxId"
          label={form.taxIdLabel}
        />
        <TextField
          isOptional
          control={control}
          name="address"
          label={t('common:fields.address')}
          className="col-span-full"
        />
        <DecimalField
          control={control}
          name="openingBalance"
          label={t('suppliers.openingBalance')}
          hint={t('suppliers.openingBalanceHint')}
          placeholder="0"
        />
        {stateOptions && (
          <SelectField
            isOptional
            control={control}
            name="stateCode"
            label={t('suppliers.state')}
            placeholder=""
            options={stateOptions}
          />
        )}
      </FieldGrid>
    </FormDialog>
  );
}
